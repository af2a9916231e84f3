import { calculateEstimate, calculateIssue, formatUs } from '../../../../test/support/calculate';
import { createAreaValue } from '../../forms/area';
import { labor } from './labor';

const BY_AREA = { area: createAreaValue(1000), sqFtRateDollars: 0.5, access: 'custom' };

const calculateTotal = (values, context = {}) => formatUs(calculateEstimate(labor, values, context).summary.value);

test('1,000 sq ft × $0.50 × 1.2 is $600', () => {
  expect(calculateTotal({ ...BY_AREA, customAccessFactor: 1.2 })).toBe('$600.00');
});

test('6.5 hours × $85 × 1.5 is $828.75', () => {
  expect(calculateTotal({ basis: 'hour', hours: 6.5, hourRateDollars: 85, access: '1.5' })).toBe('$828.75');
});

test('the 46 bags of the current job × $6 is $276', () => {
  expect(calculateTotal({ basis: 'bag', bagRateDollars: 6 }, { jobBagCount: 46 })).toBe('$276.00');
});

test('pricing by the bag without a job asks for the bags', () => {
  expect(calculateIssue(labor, { basis: 'bag', bagRateDollars: 6 }).path).toBe('bagCount');
});

test.each([0.99, 1.51])('an access factor of %d is a field error', customAccessFactor => {
  expect(calculateIssue(labor, { ...BY_AREA, customAccessFactor }).path).toBe('customAccessFactor');
});
