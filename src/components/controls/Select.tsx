import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { Swatch, type Option } from './Chips';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useSheet } from './useSheet';

interface SelectProps<Value extends string> {
  label: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Shows the chosen option, and opens the others in a sheet. */
export function Select<Value extends string>({ label, options, value, onChange }: SelectProps<Value>): ReactNode {
  const styles = useStyles();
  const sheet = useSheet();
  const selected = options.find(option => option.value === value);
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: selected?.label ?? 'Not chosen' }}
        onPress={sheet.open}
        style={styles.select}
      >
        {selected?.color && <Swatch color={selected.color} />}
        <Text variant="label" color={selected ? 'text' : 'secondaryText'} style={styles.value}>
          {selected?.label ?? 'Choose'}
        </Text>
        <Icon glyph={ChevronDown} color="secondaryText" size={18} />
      </Touchable>
      <OptionSheet sheet={sheet} title={label} options={options} value={value} onChange={onChange} />
    </>
  );
}

const useStyles = createUseStyles(colors => ({
  select: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  value: { flex: 1 },
}));
