import { createSampleCalculation } from '../../../dev/samples/sampleRecords';
import { createContext } from '../../../test/support/calculate';
import { createAreaValue } from '../forms/area';
import { listBagCounts, listMeasuredAreas } from './jobMeasurements';

function createAttic(label: string, areaSqFt: number) {
  return { ...createSampleCalculation(label, 'attic-blown-in', { area: createAreaValue(areaSqFt) }), label };
}

test('an area is offered once, under the newest label', () => {
  expect(listMeasuredAreas([createAttic('Old', 1000), createAttic('New', 1000)], createContext())).toEqual([
    { label: 'New', areaSqFt: 1000 },
  ]);
});

test('a calculation without an area field offers its installed area', () => {
  const installation = {
    part: 'Ceiling',
    product: 'Batts',
    areaSqFt: 480,
    rValue: 30,
    thicknessIn: 8,
    isFromLabel: true,
  };
  const ceiling = createSampleCalculation('ceiling', 'cathedral-ceiling', { ridgeLengthFt: 20, slopeLengthFt: 12 });
  expect(listMeasuredAreas([{ ...ceiling, installations: [installation] }], createContext())).toEqual([
    { label: 'Cathedral ceiling', areaSqFt: 480 },
  ]);
});

test('the areas inside list rows are offered, by row name or number', () => {
  const heatLoss = createSampleCalculation('loss', 'heat-loss', {
    mode: 'surfaces',
    designF: 0,
    surfaces: [{ area: createAreaValue(900) }, { area: createAreaValue(240), name: 'North wall' }],
  });
  expect(listMeasuredAreas([{ ...heatLoss, label: 'House' }], createContext())).toEqual([
    { label: 'House (surface 1)', areaSqFt: 900 },
    { label: 'House (north wall)', areaSqFt: 240 },
  ]);
});

test('only the four newest areas are offered', () => {
  const calculations = [100, 200, 300, 400, 500].map(areaSqFt => createAttic('Attic', areaSqFt));
  expect(listMeasuredAreas(calculations, createContext()).map(({ areaSqFt }) => areaSqFt)).toEqual([
    500, 400, 300, 200,
  ]);
});

test('69 and 35 bags are offered separately, and as 104 for the whole job', () => {
  expect(listBagCounts([createAttic('Main', 1000), createAttic('Garage', 500)])).toEqual([
    { label: 'the whole job', bagCount: 104 },
    { label: 'Garage', bagCount: 35 },
    { label: 'Main', bagCount: 69 },
  ]);
});
