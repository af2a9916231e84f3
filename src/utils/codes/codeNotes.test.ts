import { formatText } from '../units/format';
import { getCodeNotes } from './codeNotes';

test.each([
  [2018, 'R-38'],
  [2021, 'R-49'],
] as const)('in %i a raised heel lowers the zone 5 ceiling to %s', (edition, expectedR) => {
  expect(formatText(getCodeNotes('5A', 'attic', edition)[0]!.text, 'us')).toMatch(`${expectedR} is enough`);
});

test('an R-30 ceiling has no reduction', () => {
  expect(getCodeNotes('1A', 'attic', 2021)).toEqual([]);
});

test('the cathedral allowance is verified from 2021 only', () => {
  expect(getCodeNotes('5A', 'attic', 2018)[1]).toMatchObject({ title: 'Cathedral ceilings', isUnverified: true });
  expect(getCodeNotes('5A', 'attic', 2021)[1]).toMatchObject({ title: 'Cathedral ceilings', isUnverified: false });
});

test('the exception for shallow joists ends with the 2018 edition', () => {
  expect(getCodeNotes('6A', 'floor', 2018)).toMatchObject([{ title: 'Shallow joists' }]);
  expect(getCodeNotes('6A', 'floor', 2021)).toEqual([]);
});
