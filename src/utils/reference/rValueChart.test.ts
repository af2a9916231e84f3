import { BUNDLED_MATERIALS } from '../data/looseFillMaterials';
import { formatText } from '../units/format';
import { listDepthSections } from './rValueChart';

function findRow(targetR: number, name: string) {
  return listDepthSections(targetR, BUNDLED_MATERIALS)
    .flatMap(({ rows }) => rows)
    .find(row => row.name === name)!;
}

test('R-49 of cellulose is 49 ÷ 3.5 = 14 in, blown to 14 ÷ 0.9 = 16 in', () => {
  const row = findRow(49, 'Cellulose');
  expect(row.depthIn).toBe(14);
  expect(formatText(row.note!, 'us')).toBe('blow to 16.0 in');
});

test('R-49 of closed-cell foam is 49 ÷ 6.5 = 7.54, rounded up to 8 in', () => {
  expect(findRow(49, 'Closed-cell foam').depthIn).toBe(8);
});

test('R-20 of fiberglass batts is the stock R-21 batt, 5.5 in thick', () => {
  expect(findRow(20, 'Fiberglass batts').depthIn).toBe(5.5);
});

test('R-49 of XPS is three stock boards: 4 + 4 + 2 = 10 in', () => {
  const row = findRow(49, 'XPS');
  expect(row.depthIn).toBe(10);
  expect(formatText(row.note!, 'us')).toBe('3 layers make R-50');
});

test('an exact multiple adds no layer: R-40 of XPS is 4 + 4 = 8 in', () => {
  expect(findRow(40, 'XPS').depthIn).toBe(8);
});
