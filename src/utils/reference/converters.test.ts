import { formatTapeReading, solveBoardFeet } from './converters';

test.each([
  [12 + 6.5 / 12, `12' 6-1/2"`],
  [8, `8' 0"`],
  // 1 m is 39.37 in, and 0.37 in is 5.9 sixteenths.
  [1 / 0.3048, `3' 3-3/8"`],
  [3 / 16 / 12, `0' 0-3/16"`],
  // 11.988 in rounds up to the next foot.
  [0.999, `1' 0"`],
])('%f ft reads %s on a tape', (lengthFt, expectedReading) => {
  expect(formatTapeReading(lengthFt)).toBe(expectedReading);
});

test.each([
  [{ areaSqFt: 200, thicknessIn: 3 }, 600],
  [{ boardFt: 600, thicknessIn: 3 }, 200],
  [{ boardFt: 600, areaSqFt: 200 }, 3],
  [{ boardFt: 600, areaSqFt: 0 }, null],
])('board feet: %j gives %p', (values, expectedValue) => {
  expect(solveBoardFeet(Object.entries(values).map(([key, value]) => ({ key, value })))).toBe(expectedValue);
});
