import { useState } from 'react';
import type { NumberInputProps } from '../../components/fields/NumberInput';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { FieldValue, NumberField } from '../../utils/forms/fields';
import { parseNumberField } from '../../utils/forms/parseNumberField';

interface Edit {
  typedValue: FieldValue;
  /** The stored value before the first keystroke. */
  initialValue: number | null;
  /** The stored value after the last keystroke; a different one means that another control changed it. */
  expectedValue: number | null;
}

/**
 * Returns the props of a `NumberInput` that saves as it is typed. Invalid text restores the value from before
 * the edit, so that "150" in a field limited to 90 does not leave 15 stored. `onSave` returns the value that
 * `storedValue` will have.
 */
export function useStoredNumber(
  field: NumberField,
  storedValue: number | null,
  onSave: (value: number | null) => number | null,
): NumberInputProps {
  const formatText = useFormatText();
  const [lastEdit, setLastEdit] = useState<Edit>();
  const edit = lastEdit?.expectedValue === storedValue ? lastEdit : undefined;
  const parsed = edit && parseNumberField(field, edit.typedValue);
  return {
    field,
    value: edit ? edit.typedValue : storedValue,
    error: parsed?.ok === false ? formatText(parsed.message) : undefined,
    onChange: typedValue => {
      const initialValue = edit ? edit.initialValue : storedValue;
      const next = parseNumberField(field, typedValue);
      setLastEdit({ typedValue, initialValue, expectedValue: onSave(next.ok ? (next.value ?? null) : initialValue) });
    },
    onBlur: () => setLastEdit(parsed?.ok === false ? edit : undefined),
  };
}
