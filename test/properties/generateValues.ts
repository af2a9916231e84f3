import fc from 'fast-check';
import type { CalculationContext } from '../../src/utils/calculators/context';
import { getSectionFields } from '../../src/utils/forms/area';
import type { Field, FieldValue, FormValues, NumberField } from '../../src/utils/forms/fields';
import { getChoiceOptions, parseForm } from '../../src/utils/forms/parseForm';

/** Returns `baseValues` with a random subset of fields set to random values that each field accepts. */
export function generateValues(
  generate: fc.GeneratorValue,
  fields: Field[],
  baseValues: FormValues,
  context: CalculationContext,
): FormValues {
  const values = { ...baseValues };
  for (const field of fields) {
    const { inputs, issues } = parseForm(fields, values, context);
    const needsValue = issues.some(({ path }) => path.split('.')[0] === field.key);
    if (needsValue || generate(fc.nat, 2) === 0) {
      values[field.key] = generateFieldValue(generate, field, inputs, context);
    }
  }
  return values;
}

function generateFieldValue(
  generate: fc.GeneratorValue,
  field: Field,
  inputs: Record<string, unknown>,
  context: CalculationContext,
): FieldValue {
  const generateRows = (rowFields: Field[], minCount: number) =>
    Array.from({ length: minCount + generate(fc.nat, 2) }, () => generateValues(generate, rowFields, {}, context));
  switch (field.kind) {
    case 'number':
      return generateNumber(generate, field);
    case 'choice': {
      const options = getChoiceOptions(field, inputs, context);
      return options[generate(fc.nat, Math.max(0, options.length - 1))]?.value ?? null;
    }
    case 'toggle':
      return generate(fc.boolean);
    case 'text':
      return generate(fc.string);
    case 'date':
      return `${generate(fc.integer, { min: 2020, max: 2028 })}-06-15`;
    case 'list':
      return generateRows(field.fields, field.minRowCount ?? 0);
    case 'area':
      return generateRows(getSectionFields(field), 1);
  }
}

function generateNumber(generate: fc.GeneratorValue, { min = 0.25, max = 200, isInteger }: NumberField): number {
  const value = min + ((max - min) * generate(fc.nat, 100) ** 2) / 100 ** 2;
  return isInteger ? Math.ceil(value) : value;
}
