import type { ChoiceOption, Field, NumberField } from '../../forms/fields';
import type { RichText } from '../../units/quantity';
import type { Unit } from '../../units/units';

/** A number with its label beside it. */
export function createRowField<Inputs>(
  key: keyof Inputs & string,
  label: string,
  unit: Unit,
  options: Partial<NumberField<Inputs>> = {},
): NumberField<Inputs> {
  return { kind: 'number', key, label, unit, layout: 'row', ...options };
}

/** A whole number with its label beside it, such as the fasteners that one sheet takes. */
export function createIntegerField<Inputs>(
  key: keyof Inputs & string,
  label: string,
  options: Partial<NumberField<Inputs>>,
): NumberField<Inputs> {
  return createRowField(key, label, 'number', { isInteger: true, min: 1, ...options });
}

/** Shows each of `fields` only while `isVisible` and the field's own condition both hold. */
export function showWhen<Inputs>(
  isVisible: (inputs: Partial<Inputs>) => boolean,
  fields: Field<Inputs>[],
): Field<Inputs>[] {
  return fields.map(field => ({
    ...field,
    isVisible: inputs => isVisible(inputs) && field.isVisible?.(inputs) !== false,
  }));
}

/** One option per entry of a table of named things. */
export function createNamedOptions(
  entries: Record<string, { name: RichText; description?: RichText }>,
): ChoiceOption[] {
  return Object.entries(entries).map(([value, { name, description }]) => ({ value, label: name, description }));
}
