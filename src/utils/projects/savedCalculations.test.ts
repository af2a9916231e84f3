import { createSampleCalculation } from '../../../dev/samples/sampleRecords';
import { calculateEstimate, createContext, formatUs } from '../../../test/support/calculate';
import type { FormCalculator } from '../calculators/calculator';
import { findCalculator } from '../calculators/registry';
import { BUNDLED_MATERIALS, type LooseFillMaterial } from '../data/looseFillMaterials';
import { createAreaValue } from '../forms/area';
import type { SavedCalculation } from '../records/savedCalculation';
import { restoreContext } from './savedCalculations';

const USER_MATERIAL: LooseFillMaterial = {
  ...BUNDLED_MATERIALS[0]!,
  id: 'own',
  source: 'user',
  chart: [{ rValue: 49, sqFtPerBag: 25 }],
};
const USER_CONTEXT = createContext({ materials: [...BUNDLED_MATERIALS, USER_MATERIAL] });

function recalculateSummary(calculation: SavedCalculation, context = createContext()) {
  const calculator = findCalculator(calculation.calculatorKey) as FormCalculator;
  return formatUs(
    calculateEstimate(calculator, calculation.values, restoreContext(calculation, context)).summary.value,
  );
}

function createUserAttic() {
  return createSampleCalculation(
    'attic',
    'attic-blown-in',
    { area: createAreaValue(1000), materialId: 'own' },
    USER_CONTEXT,
  );
}

test('1,000 ÷ 25 = 40 bags outlives the deletion of its material', () => {
  expect(recalculateSummary(createUserAttic())).toBe('40 bags');
});

test('1,000 ÷ 25 = 40 bags outlives an edit of its material', () => {
  const materials = [...BUNDLED_MATERIALS, { ...USER_MATERIAL, chart: [{ rValue: 49, sqFtPerBag: 10 }] }];
  expect(recalculateSummary(createUserAttic(), createContext({ materials }))).toBe('40 bags');
});

test('a material chosen in a list row is saved', () => {
  const values = { area: createAreaValue(1000), priceRows: [{ materialId: 'own', priceDollars: 20 }] };
  expect(createSampleCalculation('ranking', 'cost-per-r', values, USER_CONTEXT).context.materials).toEqual([
    USER_MATERIAL,
  ]);
});

test('2 × $18.50 = $37.00 outlives the deletion of its price book item', () => {
  const calculation = createSampleCalculation('list', 'material-cost', {
    rows: [{ itemId: 'cellulose', quantity: 2 }],
  });
  expect(recalculateSummary(calculation)).toBe('$37.00');
});
