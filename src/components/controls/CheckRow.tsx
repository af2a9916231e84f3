import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../context/theme/tokens';
import { COLORS } from '../../utils/colors';
import { Touchable } from './Touchable';

interface CheckRowProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
  children: ReactNode;
}

/** A checkbox whose whole row is the touch target. */
export function CheckRow({ isChecked, onChange, children }: CheckRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => onChange(!isChecked)} style={styles.row}>
      <View aria-hidden pointerEvents="none">
        {/* The check mark is always white, so the fill is the darker green in both schemes. */}
        <Checkbox
          value={isChecked}
          color={isChecked ? COLORS.light.success : colors.secondaryText}
          style={styles.checkbox}
        />
      </View>
      <View style={styles.content}>{children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  checkbox: { width: 24, height: 24, borderRadius: 6 },
  content: { flex: 1 },
});
