import { savingsPayback } from '../calculators/performance/savingsPayback';
import { replaceValues } from './applyPatch';

const { fields } = savingsPayback;

test('replacing the values keeps the job assumptions', () => {
  const assumptions = { fuelType: 'oil', fuelPriceDollars: 4, efficiencyPct: 78 };
  expect(replaceValues(fields, assumptions, { afterR: 49 })).toEqual({ ...assumptions, afterR: 49 });
});

test('replacing the values drops the previous cost and rebate', () => {
  expect(replaceValues(fields, { costDollars: 900, rebateDollars: 100 }, { afterR: 49 })).toEqual({ afterR: 49 });
});

test('a new zone drops the degree days typed for the previous one', () => {
  expect(replaceValues(fields, { zone: '7', heatingDegreeDays: 9000 }, { zone: '5A' })).toEqual({ zone: '5A' });
});
