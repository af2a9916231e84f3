import fc from 'fast-check';
import { calculateEstimate, calculateIssue, getQuantities, getStepValues } from '../../../../../test/support/calculate';
import type { AtticAirflowGeometry } from '../../../diagrams/atticAirflow';
import { createAreaValue } from '../../../forms/area';
import { atticVentilation } from '.';
import { INTAKE_VENTS } from './inputs';

const area = [{ lengthFt: 20, widthFt: 30 }];

test('20 × 30 ft at 1/150 needs 576 sq in, 288 at the ridge', () => {
  expect(getStepValues(calculateEstimate(atticVentilation, { area }))).toMatchObject({
    'Net free area': '576 sq in',
    'Exhaust at the ridge': '288 sq in',
    'Intake at the soffits': '288 sq in',
  });
});

test('288 ÷ 18 = 16 ft of ridge vent, 288 ÷ 50 is 6 soffit vents, and 60 ft ÷ 24 in is 30 baffles', () => {
  expect(getQuantities(calculateEstimate(atticVentilation, { area }))).toEqual({
    'vent/ridge': 4,
    'vent/soffit-8x16': 6,
    'baffle/24/1': 30,
  });
});

test('a vapor retarder halves the area: 600 ÷ 300 × 144 = 288 sq in', () => {
  expect(getStepValues(calculateEstimate(atticVentilation, { area, hasVaporRetarder: true }))['Net free area']).toBe(
    '288 sq in',
  );
});

test('existing vents that exactly meet both halves leave no vents to buy', () => {
  const estimate = calculateEstimate(atticVentilation, { area, existingExhaustSqIn: 288, existingIntakeSqIn: 288 });
  expect(getQuantities(estimate)).toEqual({ 'baffle/24/1': 30 });
});

test('oversized existing exhaust raises the intake: (500 − 100) ÷ 50 = 8 vents', () => {
  const estimate = calculateEstimate(atticVentilation, { area, existingExhaustSqIn: 500, existingIntakeSqIn: 100 });
  expect(getQuantities(estimate)['vent/soffit-8x16']).toBe(8);
});

test('exhaust never exceeds intake', () => {
  const existingArea = fc.integer({ min: 0, max: 3000 });
  const values = fc.record({
    area: fc.integer({ min: 1, max: 9000 }).map(createAreaValue),
    exhaustType: fc.constantFrom('best', 'ridge', 'box'),
    intakeType: fc.constantFrom(...Object.keys(INTAKE_VENTS)),
    hasVaporRetarder: fc.boolean(),
    existingExhaustSqIn: existingArea,
    existingIntakeSqIn: existingArea,
  });
  const property = fc.property(values, formValues => {
    const { exhaust, intake } = calculateEstimate(atticVentilation, formValues).geometry as AtticAirflowGeometry;
    expect(exhaust.freeAreaSqIn).toBeLessThanOrEqual(intake.freeAreaSqIn);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('50 × 40 ft needs 960 ÷ 18 = 54 ft of ridge vent, so the default is 960 ÷ 50 = 20 box vents', () => {
  const estimate = calculateEstimate(atticVentilation, { area: [{ lengthFt: 50, widthFt: 40 }] });
  expect(getQuantities(estimate)).toEqual({ 'vent/box': 20, 'vent/soffit-8x16': 20, 'baffle/24/1': 50 });
});

test('a chosen ridge vent longer than the ridge is an error that offers box vents', () => {
  expect(calculateIssue(atticVentilation, { area, exhaustType: 'ridge', ridgeLengthFt: 10 })).toMatchObject({
    path: 'ridgeLengthFt',
    message: 'This attic needs 16 ft of ridge vent, but the ridge is 10 ft',
    fix: { patch: { exhaustType: 'box' } },
  });
});

test('288 ÷ 9 = 32 ft of strip on 30 ft of eave is an error', () => {
  expect(calculateIssue(atticVentilation, { area, intakeType: 'strip', eaveLengthFt: 30 }).path).toBe('eaveLengthFt');
});
