import type { CalculationContext } from '../calculators/context';
import { findCalculator } from '../calculators/registry';
import type { Area } from '../forms/area';
import type { Field, ParsedInputs } from '../forms/fields';
import { parseForm } from '../forms/parseForm';
import type { SavedCalculation } from '../records/savedCalculation';
import { roundToDecimals } from '../units/rounding';

export interface MeasuredArea {
  label: string;
  areaSqFt: number;
}

export interface BagCount {
  label: string;
  bagCount: number;
}

/** Each offer is a full row under its field, so only the newest are listed. */
const MAX_OFFER_COUNT = 4;

/** Returns the distinct areas in the area fields and installations of `calculations`, newest first. */
export function listMeasuredAreas(calculations: SavedCalculation[], context: CalculationContext): MeasuredArea[] {
  const areas: MeasuredArea[] = [];
  for (const calculation of [...calculations].reverse()) {
    const ownAreas = removeRepeatedAreas(readAreas(calculation, context));
    for (const { label: part, areaSqFt } of ownAreas) {
      areas.push({
        label: ownAreas.length > 1 ? `${calculation.label} (${part.toLowerCase()})` : calculation.label,
        areaSqFt,
      });
    }
    if (removeRepeatedAreas(areas).length >= MAX_OFFER_COUNT) {
      break;
    }
  }
  return removeRepeatedAreas(areas).slice(0, MAX_OFFER_COUNT);
}

/** Returns the bags of the newest calculations, preceded by the whole job's when several calculations have bags. */
export function listBagCounts(calculations: SavedCalculation[]): BagCount[] {
  const counts = calculations
    .map(({ label, lineItems }) => ({
      label,
      bagCount: lineItems.reduce((total, { unit, quantity }) => total + (unit === 'bag' ? quantity : 0), 0),
    }))
    .filter(({ bagCount }) => bagCount > 0)
    .reverse();
  const jobCount = { label: 'the whole job', bagCount: counts.reduce((total, { bagCount }) => total + bagCount, 0) };
  return (counts.length > 1 ? [jobCount, ...counts] : counts).slice(0, MAX_OFFER_COUNT);
}

function readAreas(
  { calculatorKey, values, installations }: SavedCalculation,
  context: CalculationContext,
): MeasuredArea[] {
  const calculator = findCalculator(calculatorKey);
  const fields = calculator?.kind === 'form' ? calculator.fields : [];
  const { inputs } = parseForm(fields, values, context);
  return [...readFieldAreas(fields, inputs), ...installations.map(({ part, areaSqFt }) => ({ label: part, areaSqFt }))];
}

/** An area inside a list row is labeled with the row's title, else with its number. */
function readFieldAreas(fields: Field[], inputs: ParsedInputs): MeasuredArea[] {
  return fields.flatMap(field => {
    if (field.kind === 'area') {
      const area = inputs[field.key] as Area | undefined;
      return area ? [{ label: field.label, areaSqFt: area.areaSqFt }] : [];
    }
    if (field.kind === 'list') {
      const rows = (inputs[field.key] ?? []) as ParsedInputs[];
      return rows.flatMap((row, index) =>
        readFieldAreas(field.fields, row).map(({ areaSqFt }) => ({
          label: field.summarizeRow?.(row)?.title ?? `${field.rowLabel} ${index + 1}`,
          areaSqFt,
        })),
      );
    }
    return [];
  });
}

function removeRepeatedAreas(areas: MeasuredArea[]): MeasuredArea[] {
  const roundedAreas = areas.map(({ areaSqFt }) => roundToDecimals(areaSqFt, 2));
  return areas.filter(({ areaSqFt }, index) => roundedAreas.indexOf(roundToDecimals(areaSqFt, 2)) === index);
}
