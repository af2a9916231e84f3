import { calculateEstimate, calculateIssue, formatUs, getStepValues } from '../../../../../test/support/calculate';
import { createLink, createPrice } from '../../../../../test/support/createPrice';
import { createAreaValue } from '../../../forms/area';
import type { FormValues } from '../../../forms/fields';
import { createPriceIndex } from '../../../pricing/priceLineItems';
import { formatText } from '../../../units/format';
import type { Estimate } from '../../estimate';
import { costPerR } from '.';

const JOB = { area: createAreaValue(1000), targetR: 38 };
const CELLULOSE = { 'loose-fill/cellulose/25': 15 };
const XPS = { 'board/xps/2': 48 };

const createPrices = (packagePrices: Record<string, number>) => ({
  prices: createPriceIndex(
    Object.entries(packagePrices).map(([productKey, priceDollars]) =>
      createPrice(productKey, { priceDollars, links: [createLink(productKey)] }),
    ),
  ),
});
const estimateWithPrices = (packagePrices: Record<string, number>, values: FormValues = {}) =>
  calculateEstimate(costPerR, { ...JOB, ...values }, createPrices(packagePrices));
const getAnswer = ({ summary }: Estimate) => formatUs(summary.value);
const getNoticeBody = ({ notices }: Estimate, title: string) =>
  formatUs(notices.find(notice => notice.title === title)?.body);

test('cellulose: 1,000 ÷ 19.6 is 52 bags × $15 = $780', () => {
  expect(getAnswer(estimateWithPrices(CELLULOSE))).toBe('$780.00');
});

test('2 in XPS: 4 layers × 1,100 sq ft ÷ 32 is 138 sheets × $48 = $6,624', () => {
  expect(getAnswer(estimateWithPrices(XPS))).toBe('$6,624.00');
});

test('2 in XPS: $48 ÷ (32 × R-10) = $0.150 per sq ft per R', () => {
  expect(getStepValues(estimateWithPrices(XPS))['XPS board, R-10, 2 in, 4×8']).toBe('$0.150 per sq ft per R');
});

test('foam typed at R-5 per inch: 100 sq ft × 4 in for R-20 ÷ (600 × 80%) is 1 kit, 4 in deep', () => {
  const values = {
    area: createAreaValue(100),
    targetR: 20,
    closedCellRPerInch: 5,
    priceRows: [{ materialId: 'closed-cell', priceDollars: 900 }],
  };
  expect(estimateWithPrices({}, values).steps.map(({ formula }) => formatUs(formula))).toContainEqual(
    expect.stringContaining('100 sq ft × 4 in ÷ (600 board ft'),
  );
});

test('a price per sq ft converts to the package: $1.50 × 32 sq ft × 138 sheets = $6,624', () => {
  const prices = createPriceIndex([
    createPrice('xps', { unit: 'sq ft', priceDollars: 1.5, links: [createLink('board/xps/2', null)] }),
  ]);
  expect(getAnswer(calculateEstimate(costPerR, JOB, { prices }))).toBe('$6,624.00');
});

test('closed-cell foam: 1,000 × 6 in ÷ (600 × 0.8) is 13 kits × $900 = $11,700', () => {
  expect(getAnswer(estimateWithPrices({ 'spray-foam/closed-cell/600': 900 }))).toBe('$11,700.00');
});

test('the metric foam step converts liters to board feet: 92.9 × 152.4 ÷ 2.36 ÷ 480 = 12.5, so 13 kits', () => {
  const { steps } = estimateWithPrices({ 'spray-foam/closed-cell/600': 900 });
  expect(formatText(steps[2].formula, 'metric')).toBe(
    '92.9 m² × 152.4 mm ÷ 2.36 L per board ft ÷ (600 board ft × (1 − 20% yield loss)), rounded up: 13 kits × $900.00',
  );
});

test('of two batts the cheaper job wins: 16 bags × $80 = $1,280 over 2 layers, 17 bags × $90 = $1,530', () => {
  expect(getAnswer(estimateWithPrices({ 'batt/fiberglass-r19/23': 90, 'batt/fiberglass-r38/24': 80 }))).toBe(
    '$1,280.00',
  );
});

test('the cheapest material is the answer', () => {
  expect(formatUs(estimateWithPrices({ ...XPS, ...CELLULOSE }).summary.detail)).toBe('Cheapest: Blown cellulose');
});

// R-30 batts need two layers: 23 bags × $40 = $920, but only $40 ÷ (88 × 30) = $0.0152 against cellulose's $0.0201.
test('the two rankings can differ', () => {
  const { geometry } = estimateWithPrices({ ...CELLULOSE, 'batt/fiberglass-r30/24': 40 });
  expect(costPerR.drawDiagram(geometry, 'us').description).toMatch(
    /Blown cellulose, \$780.00. Fiberglass batts, \$920.00.*Fiberglass batts, \$0.0152.*Blown cellulose, \$0.0201/,
  );
});

test('a typed price replaces the price book: 52 bags × $10 = $520', () => {
  const priceRows = [{ materialId: 'cellulose', priceDollars: 10 }];
  expect(getAnswer(estimateWithPrices(CELLULOSE, { priceRows }))).toBe('$520.00');
});

test('a typed bag of batts: 1,000 ÷ 50 is 20 bags × $60 = $1,200', () => {
  const priceRows = [
    { materialId: 'fiberglass-batts', productKey: 'batt/fiberglass-r38/24', priceDollars: 60, packageAreaSqFt: 50 },
  ];
  expect(getAnswer(estimateWithPrices({}, { priceRows }))).toBe('$1,200.00');
});

test('a 9 in limit rules out cellulose, which is blown to 11 ÷ 0.9 = 12.5 in', () => {
  const estimate = estimateWithPrices({ ...XPS, ...CELLULOSE }, { maxDepthIn: 9 });
  expect(getNoticeBody(estimate, 'Ruled out')).toBe('Blown cellulose: needs 12.5 in.');
});

test('a chart is not extrapolated', () => {
  const estimate = estimateWithPrices({ ...XPS, ...CELLULOSE }, { targetR: 70 });
  expect(getNoticeBody(estimate, 'Ruled out')).toBe('Blown cellulose: its chart ends below the target.');
});

test('unpriced materials are listed apart', () => {
  expect(getNoticeBody(estimateWithPrices(CELLULOSE), 'Not priced, so not ranked')).toMatch(
    /^Blown fiberglass, Blown mineral wool/,
  );
});

test('with no prices the result says so', () => {
  expect(getAnswer(estimateWithPrices({}))).toBe('No prices yet');
});

test('a depth limit that nothing priced fits is a field error', () => {
  expect(calculateIssue(costPerR, { ...JOB, maxDepthIn: 3 }, createPrices(CELLULOSE)).path).toBe('maxDepthIn');
});

test('two prices for one product are a field error', () => {
  const priceRows = [{ priceDollars: 10 }, { priceDollars: 12 }];
  expect(calculateIssue(costPerR, { ...JOB, priceRows }).path).toBe('priceRows.1.priceDollars');
});
