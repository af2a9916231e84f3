import type { FormCalculator } from '../../src/utils/calculators/calculator';
import type { CalculationContext } from '../../src/utils/calculators/context';
import { evaluateCalculator } from '../../src/utils/calculators/evaluateCalculator';
import { findCalculator } from '../../src/utils/calculators/registry';
import { BUNDLED_MATERIALS } from '../../src/utils/data/looseFillMaterials';
import type { FormValues } from '../../src/utils/forms/fields';
import { createPriceIndex } from '../../src/utils/pricing/priceLineItems';
import { createSavedCalculation } from '../../src/utils/projects/savedCalculations';
import type { PriceBookItem } from '../../src/utils/records/priceBookItem';
import { createProject, type Project } from '../../src/utils/records/project';
import type { SavedCalculation } from '../../src/utils/records/savedCalculation';
import type { Records } from './toStorageEntries';

export const SAMPLE_DATE = new Date('2027-01-10T15:00:00Z');

function createSamplePrice(
  id: string,
  name: string,
  unit: string,
  priceDollars: number,
  productKey: string,
): PriceBookItem {
  return { id, name, unit, priceDollars, links: [{ productKey, unitsPerPackage: 1 }] };
}

/** The prices are invented. */
export const SAMPLE_PRICES = [
  createSamplePrice('cellulose', 'Cellulose, 25 lb bag', 'bag', 18.5, 'loose-fill/cellulose/25'),
  createSamplePrice('fiberglass', 'Fiberglass, 27.5 lb bag', 'bag', 52, 'loose-fill/fiberglass/27.5'),
  createSamplePrice('marker', 'Depth marker', 'each', 0.5, 'depth-marker'),
  createSamplePrice('baffle', 'Vent baffle, 16 in', 'each', 2.1, 'baffle/16/1'),
  createSamplePrice('batt', 'R-30 high-density batts', 'bag', 74, 'batt/fiberglass-r30c/15.5'),
];

const SAMPLE_CONTEXT: CalculationContext = {
  materials: BUNDLED_MATERIALS,
  prices: createPriceIndex(SAMPLE_PRICES),
  zone: null,
  codeEdition: 2021,
  today: '2027-01-10',
};

/** Runs a calculator and returns its result as a project would store it. */
export function createSampleCalculation(
  id: string,
  calculatorKey: string,
  values: FormValues,
  context = SAMPLE_CONTEXT,
): SavedCalculation {
  const calculator = findCalculator(calculatorKey) as FormCalculator;
  const evaluation = evaluateCalculator(calculator, values, context);
  if (evaluation.result.kind !== 'estimate') {
    throw new Error(`Sample values for ${calculatorKey} give no estimate: ${JSON.stringify(evaluation.result)}`);
  }
  return createSavedCalculation({
    id,
    label: calculator.title,
    now: SAMPLE_DATE,
    calculator,
    values,
    evaluation,
    estimate: evaluation.result,
    context,
  });
}

/** 69 bags at $18.50, 4 markers at $0.50 and $600 of labor: $1,878.50 of cost, $2,348.13 with 25% markup. */
export function createSampleProject(changes: Partial<Project> = {}): Project {
  return {
    ...createProject('maple', 'Maple Street attic', SAMPLE_DATE),
    customerName: 'Sample Customer',
    jobAddress: '12 Maple Street',
    markupPct: 25,
    calculations: [createSampleCalculation('attic', 'attic-blown-in', { area: [{ lengthFt: 40, widthFt: 25 }] })],
    laborLines: [
      { id: 'blow', label: 'Blow attic', basis: 'sqft', quantity: 1000, rateDollars: 0.5, accessFactor: 1.2 },
    ],
    ...changes,
  };
}

export function createSampleRecords(): Records {
  const sunroom: Project = {
    ...createProject('sunroom', 'Lakeside sunroom', new Date('2027-01-04T15:00:00Z')),
    status: 'won',
    markupPct: 30,
    calculations: [
      createSampleCalculation('ceiling', 'cathedral-ceiling', { ridgeLengthFt: 20, slopeLengthFt: 12, targetR: 30 }),
    ],
  };
  return {
    'projects/maple': createSampleProject(),
    'projects/sunroom': sunroom,
    currentJob: { projectId: 'maple' },
    ...Object.fromEntries(SAMPLE_PRICES.map(price => [`prices/${price.id}`, price])),
  };
}
