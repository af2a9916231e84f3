import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Gauge from 'lucide-react-native/icons/gauge';
import HardHat from 'lucide-react-native/icons/hard-hat';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import Receipt from 'lucide-react-native/icons/receipt';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CATEGORY_COLORS } from '../../components/controls/CalculatorRow';
import { Icon, IconTile, type IconGlyph } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { createUseStyles, useFontScale } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import type { CategoryKey } from '../../utils/calculators/calculator';
import { CATEGORIES } from '../../utils/calculators/categories';
import { getCategoryCalculators } from '../../utils/calculators/registry';
import { formatCount } from '../../utils/units/format';

/** Fits the word "Performance" at a font scale of 1. */
const MIN_CATEGORY_TILE_WIDTH = 124;

const CATEGORY_ICONS: Record<CategoryKey, IconGlyph> = {
  envelope: House,
  materials: Layers,
  performance: Gauge,
  business: Receipt,
};

const REFERENCE_TILES = [
  { route: 'RValueChart', label: 'R-values', icon: Table },
  { route: 'ZoneTable', label: 'Zones', icon: MapIcon },
  { route: 'SafetyGuide', label: 'Safety', icon: HardHat },
  { route: 'Converters', label: 'Convert', icon: ArrowLeftRight },
] as const;

export function CategoryTiles({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const fontScale = useFontScale();
  return (
    <View style={[styles.grid, style]}>
      {CATEGORIES.map(({ key, title }) => (
        <Touchable
          key={key}
          onPress={() => navigation.navigate('Category', { categoryKey: key })}
          style={[styles.tile, styles.categoryTile, { minWidth: MIN_CATEGORY_TILE_WIDTH * fontScale }]}
        >
          <IconTile glyph={CATEGORY_ICONS[key]} color={CATEGORY_COLORS[key]} />
          <View>
            <Text variant="strong">{title}</Text>
            <Text variant="caption">{formatCount(getCategoryCalculators(key).length, 'calculator')}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

export function ReferenceTiles(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.grid}>
      {REFERENCE_TILES.map(({ route, label, icon }) => (
        <Touchable key={route} onPress={() => navigation.navigate(route)} style={[styles.tile, styles.referenceTile]}>
          <Icon glyph={icon} color="secondaryText" />
          <Text variant="caption" color="text">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  categoryTile: { flexBasis: '40%', padding: 14, justifyContent: 'space-between', gap: SPACING.md },
  referenceTile: {
    minWidth: '21%',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
    gap: SPACING.xs,
  },
}));
