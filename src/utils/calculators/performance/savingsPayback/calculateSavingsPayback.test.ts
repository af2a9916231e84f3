import { calculateEstimate, calculateIssue, formatUs, getStepValues } from '../../../../../test/support/calculate';
import { createAreaValue } from '../../../forms/area';
import type { FormValues } from '../../../forms/fields';
import { formatText } from '../../../units/format';
import { savingsPayback } from '.';

// The assemblies are, so the work cuts 1,000 × (0.1 − 0.02) = 80 BTU/h·°F.
const JOB = { area: createAreaValue(1000), beforeR: 7.8, afterR: 47.8 };
// 80 × 5,000 × 24 = 9,600,000 BTU a year.
const TYPED_CLIMATE = { ...JOB, heatingDegreeDays: 5000 };
const GAS_JOB = { ...TYPED_CLIMATE, efficiencyPct: 80, fuelPriceDollars: 1.5 };
const getSteps = (values: FormValues) => getStepValues(calculateEstimate(savingsPayback, values));

test('gas: 9,600,000 ÷ 0.8 ÷ 100,000 = 120 therms × $1.50 = $180, and $900 ÷ $180 = 5 years', () => {
  expect(getSteps({ ...GAS_JOB, costDollars: 900 })).toMatchObject({
    'Natural gas saved': '120 therms',
    'Heating saving': '$180.00',
    Payback: '5 years',
  });
});

test('heat pump: 9,600,000 BTU ÷ HSPF 8 = 1,200 kWh × $0.18 = $216', () => {
  expect(getSteps({ ...TYPED_CLIMATE, fuelType: 'heat-pump', hspf: 8 })['Heating saving']).toBe('$216.00');
});

test('the heat pump step shows the unrounded efficiency, which gives exactly 1,200 kWh', () => {
  const { steps } = calculateEstimate(savingsPayback, { ...TYPED_CLIMATE, fuelType: 'heat-pump', hspf: 8 });
  expect(steps.map(({ formula, value }) => `${formatUs(formula)} = ${formatUs(value)}`)).toContain(
    '9,600,000 BTU ÷ (HSPF 8 ÷ 3.412) efficiency ÷ 3,412 BTU per kWh = 1,200 kWh',
  );
});

describe('metric chain', () => {
  const listFormulas = (values: FormValues) =>
    calculateEstimate(savingsPayback, values).steps.map(({ formula }) => formatText(formula, 'metric'));

  test('converts watt-hours to kWh', () => {
    expect(listFormulas(GAS_JOB)).toContain(
      '92.9 m² × (1 ÷ RSI 1.76 − 1 ÷ RSI 8.81) × 2,778 °C·days × 24 h ÷ 1,000 Wh per kWh',
    );
  });

  test('needs no conversion for electricity: 9,600,000 BTU is 2,813.48 kWh', () => {
    expect(listFormulas({ ...TYPED_CLIMATE, fuelType: 'heat-pump', hspf: 8 })).toContain(
      '2,813.48 kWh ÷ (HSPF 8 ÷ 3.412) efficiency',
    );
  });
});

test('oil: 9,600,000 ÷ 0.81 ÷ 138,690 = 85.456 gallons × $3.48 = $297.39', () => {
  expect(getSteps({ ...TYPED_CLIMATE, fuelType: 'oil' })['Heating saving']).toBe('$297.39');
});

test('cooling: 80 × 1,000 × 24 ÷ SEER 16 = 120 kWh × $0.18 = $21.60, added to $180', () => {
  expect(getSteps({ ...GAS_JOB, hasCooling: true, coolingDegreeDays: 1000, seer: 16 })).toMatchObject({
    'Cooling saving': '$21.60',
    'Yearly saving': '$201.60',
  });
});

test('cooling uses the typed electricity price of a heat pump: 120 kWh × $0.30 = $36', () => {
  const values = {
    ...TYPED_CLIMATE,
    fuelType: 'heat-pump',
    fuelPriceDollars: 0.3,
    hasCooling: true,
    coolingDegreeDays: 1000,
    seer: 16,
  };
  expect(getSteps(values)['Cooling saving']).toBe('$36.00');
});

test('zone 5A defaults: 80 × 5,739 × 24 ÷ 0.85 ÷ 100,000 × $1.34 = $173.71', () => {
  expect(getStepValues(calculateEstimate(savingsPayback, JOB, { zone: '5A' }))['Heating saving']).toBe('$173.71');
});

test('a rebate shortens the payback: ($900 − $360) ÷ $180 = 3 years', () => {
  expect(getSteps({ ...GAS_JOB, costDollars: 900, rebateDollars: 360 }).Payback).toBe('3 years');
});

test('an uninsulated attic starts from the bare R-2.2', () => {
  expect(getSteps({ ...GAS_JOB, beforeR: 0 })['Assembly before']).toBe('R-2.2');
});

test.each([7.8, 3])('going from R-7.8 to R-%d shows "No payback"', afterR => {
  const estimate = calculateEstimate(savingsPayback, { ...GAS_JOB, afterR, costDollars: 900 });
  expect(formatUs(estimate.summary.value)).toBe('No payback');
});

test('without a cost the answer is the yearly saving', () => {
  expect(formatUs(calculateEstimate(savingsPayback, GAS_JOB).summary.value)).toBe('$180.00');
});

test('the result carries the statement of 16 CFR 460.19', () => {
  expect(calculateEstimate(savingsPayback, GAS_JOB).notices.map(({ body }) => body)).toContain(
    "Savings vary. Find out why in the seller's fact sheet on R-values. Higher R-values mean greater insulating power.",
  );
});

test.each<[string, FormValues, string]>([
  ['no zone and no degree days', JOB, 'zone'],
  ['cooling with no zone and no degree days', { ...GAS_JOB, hasCooling: true }, 'zone'],
  ['a rebate above the cost', { ...GAS_JOB, costDollars: 100, rebateDollars: 101 }, 'rebateDollars'],
])('%s is a field error', (_title, values, expectedPath) => {
  expect(calculateIssue(savingsPayback, values).path).toBe(expectedPath);
});
