import type { ChoiceOption, NumberField } from '../../../forms/fields';
import type { RichText } from '../../../units/quantity';
import type { Unit } from '../../../units/units';

/** A number with its label beside it. */
export function createRowField<Inputs>(
  key: keyof Inputs & string,
  label: string,
  unit: Unit,
  options: Partial<NumberField<Inputs>> = {},
): NumberField<Inputs> {
  return { kind: 'number', key, label, unit, layout: 'row', ...options };
}

/** One option per entry of a table of named things. */
export function createNamedOptions(
  entries: Record<string, { name: RichText; description?: RichText }>,
): ChoiceOption[] {
  return Object.entries(entries).map(([value, { name, description }]) => ({ value, label: name, description }));
}
