import type { Figure } from '../calculators/estimate';
import type { FieldView } from '../forms/describeFields';
import { parseNumberField } from '../forms/parseNumberField';
import { formatDateInput } from '../parsing/parseDate';
import { joinRichText, richText, toQuantity, type RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';

/** Returns the value in effect of every visible field, typed or default. A list gives one figure per row. */
export function listAssumptions(views: FieldView[], unitSystem: UnitSystem): Figure[] {
  return views.flatMap((view): Figure[] => {
    const { field, rows = [] } = view;
    if (field.kind === 'list') {
      const rowName = `${field.rowLabel.charAt(0).toUpperCase()}${field.rowLabel.slice(1)}`;
      return rows.map((row, rowIndex) => ({
        label: `${rowName} ${rowIndex + 1}`,
        value: describeRow(listAssumptions(row, unitSystem), rowName),
      }));
    }
    const value = describeValue(view);
    const metricLabel = unitSystem === 'metric' && field.kind === 'number' ? field.metricLabel : undefined;
    return value === undefined ? [] : [{ label: metricLabel ?? field.label, value }];
  });
}

/** Omits a label that `rowName` already states. */
function describeRow(figures: Figure[], rowName: string): RichText {
  return joinRichText(
    figures.map(({ label, value }) => (figures.length > 1 && label !== rowName ? richText`${label}: ${value}` : value)),
    ' · ',
  );
}

/** Returns undefined for an empty optional field. */
function describeValue({ field, value, prefill, options, areaSqFt }: FieldView): RichText | undefined {
  switch (field.kind) {
    case 'number': {
      const parsed = parseNumberField(field, value);
      const number = (parsed.ok ? parsed.value : undefined) ?? prefill;
      return number === undefined ? undefined : toQuantity(number, field.unit);
    }
    case 'choice':
      return options?.find(option => option.value === value)?.label;
    case 'toggle':
      return value ? 'Yes' : 'No';
    case 'text':
    case 'date':
      return typeof value === 'string' && value.trim() !== '' ? formatDateInput(value) : undefined;
    case 'area':
    case 'list':
      return areaSqFt === undefined ? undefined : toQuantity(areaSqFt, 'sqFt');
  }
}
