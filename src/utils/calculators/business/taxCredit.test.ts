import { calculateEstimate, calculateIssue, getNoticeTitles, getStepValues } from '../../../../test/support/calculate';
import { taxCredit } from './taxCredit';

const calculate = values =>
  calculateEstimate(taxCredit, { materialDollars: 5000, serviceDate: '2025-12-31', ...values });
const calculateCredit = values => getStepValues(calculate(values))['Federal credit'];

test('$5,000 placed in service on 2025-12-31 earns the $1,200 cap', () => {
  expect(calculateCredit({})).toBe('$1,200.00');
});

test('$5,000 placed in service on 2026-01-01 earns nothing', () => {
  expect(calculateCredit({ serviceDate: '2026-01-01' })).toBe('$0.00');
});

test('work from 2026 is pointed to state and utility rebates', () => {
  expect(getNoticeTitles(calculate({ serviceDate: '1/1/2026' }))).toEqual(['Look for state and utility rebates']);
});

test('rebates come off first: ($2,000 − $500) × 30% = $450', () => {
  expect(calculateCredit({ materialDollars: 2000, subsidyDollars: 500 })).toBe('$450.00');
});

test('other credit that year shares the cap: $1,200 − $600', () => {
  expect(calculateCredit({ claimedDollars: 600 })).toBe('$600.00');
});

test('a cap used up by other credit is not labeled eligible', () => {
  expect(calculate({ claimedDollars: 1200 }).summary.badge.text).toBe('Nothing left to claim');
});

test.each([
  [20, '$300.00'],
  [25, '$225.00'],
])('business use of %d%% on $1,000 earns %s', (businessUsePct, expected) => {
  expect(calculateCredit({ materialDollars: 1000, businessUsePct })).toBe(expected);
});

test.each(['isOwner', 'isMainHome', 'isExistingHome'])('failing %s earns nothing', key => {
  expect(calculateCredit({ [key]: false })).toBe('$0.00');
});

test('a date before 2023 is a field error', () => {
  expect(calculateIssue(taxCredit, { materialDollars: 5000, serviceDate: '12/31/2022' }).path).toBe('serviceDate');
});
