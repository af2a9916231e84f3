import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { ChoiceOption } from '../../utils/forms/fields';
import { Chips, type Option } from '../controls/Chips';
import { OptionSheet } from '../controls/OptionSheet';
import { Select } from '../controls/Select';
import { useSheet } from '../controls/useSheet';
import { FieldError, FieldTitle } from './FieldText';

const MAX_DEFAULT_CHIP_COUNT = 4;
const MORE = '(more)';

interface ChoiceInputProps {
  label: string;
  options: ChoiceOption[];
  value: string | undefined;
  onChange(value: string): void;
  /** See `ChoiceField.chipCount`. */
  chipCount?: number;
  hint?: string;
  error?: string;
}

/** A titled choice: chips, chips followed by "More", or a select. */
export function ChoiceInput({
  label,
  options: choiceOptions,
  value,
  onChange,
  chipCount,
  hint,
  error,
}: ChoiceInputProps): ReactNode {
  const formatText = useFormatText();
  const sheet = useSheet();
  const options = choiceOptions.map((option): Option => ({
    ...option,
    label: formatText(option.label),
    description: option.description && formatText(option.description),
  }));
  const chips = options.slice(0, chipCount ?? (options.length <= MAX_DEFAULT_CHIP_COUNT ? options.length : 0));
  const overflowOptions = options.slice(chips.length);
  const selectedOverflow = overflowOptions.find(option => option.value === value);
  const moreChip: Option = { label: 'More', ...selectedOverflow, value: MORE };

  return (
    <View style={styles.field}>
      <FieldTitle label={label} hint={hint} />
      {chips.length === 0 ? (
        <Select label={label} options={options} value={value} onChange={onChange} />
      ) : (
        <Chips
          label={label}
          options={overflowOptions.length > 0 ? [...chips, moreChip] : chips}
          value={selectedOverflow ? MORE : value}
          onChange={choice => (choice === MORE ? sheet.open() : onChange(choice))}
        />
      )}
      {chips.length > 0 && overflowOptions.length > 0 && (
        <OptionSheet sheet={sheet} title={label} options={options} value={value} onChange={onChange} />
      )}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
