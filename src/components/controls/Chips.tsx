import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles, useColors } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  description?: string;
  color?: ColorName;
}

interface ChipsProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice among a few options, all in view. Wraps at large text sizes. */
export function Chips<Value extends string>({ label, options, value, onChange }: ChipsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            {option.color && <Swatch color={option.color} />}
            <Text variant="strong" color={isSelected ? 'background' : 'text'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export const Swatch = memo(function Swatch({ color }: { color: ColorName }): ReactNode {
  return <View style={[useStyles().swatch, { backgroundColor: useColors()[color] }]} />;
});

const useStyles = createUseStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1, textAlign: 'center' },
  swatch: { width: 12, height: 12, borderRadius: 4 },
}));
