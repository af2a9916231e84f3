import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { toQuantity } from '../../utils/units/quantity';
import { Chips } from '../controls/Chips';
import { FieldError, FieldTitle } from './FieldText';
import { NumberInput, type NumberInputProps } from './NumberInput';

const OTHER = 'other';

interface PresetNumberInputProps extends NumberInputProps {
  presets: number[];
  /** Shown beside the title. */
  accessory?: ReactNode;
}

/** A number chosen from chips, or typed after "Other". */
export function PresetNumberInput({ presets, accessory, ...inputProps }: PresetNumberInputProps): ReactNode {
  const { field, value, onChange, hint, error } = inputProps;
  const formatText = useFormatText();
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const effectiveValue = value === undefined ? field.defaultValue : value;
  const preset = presets.find(candidate => candidate === effectiveValue);
  const options = presets.map(candidate => ({
    value: String(candidate),
    label: formatText(toQuantity(candidate, field.unit)),
  }));

  function choose(choice: string): void {
    setHasChosenOther(choice === OTHER);
    if (choice !== OTHER) {
      onChange(Number(choice));
    } else if (preset !== undefined) {
      onChange(null);
    }
  }

  return (
    <View style={styles.field}>
      <FieldTitle label={field.label} hint={hint} accessory={accessory} />
      <Chips
        label={`${field.label} presets`}
        options={[...options, { value: OTHER, label: 'Other' }]}
        value={preset === undefined ? OTHER : String(preset)}
        onChange={choose}
      />
      {preset === undefined ? (
        <NumberInput {...inputProps} field={{ ...field, layout: 'row' }} hint={undefined} autoFocus={hasChosenOther} />
      ) : (
        <FieldError message={error} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
