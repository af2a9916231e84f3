import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/controls/Icon';
import { useColors } from '../../../context/theme/ThemeContext';
import { RADIUS } from '../../../context/theme/tokens';
import { FIBER_COLORS, type Fiber } from '../../../utils/data/looseFillMaterials';

/** A solid tile, because the material colors are too pale for an icon on the light theme. */
export function FiberTile({ fiber }: { fiber: Fiber }): ReactNode {
  return (
    <View style={[styles.tile, { backgroundColor: useColors()[FIBER_COLORS[fiber]] }]}>
      <Icon glyph={Package} color="hatch" size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});
