import { readFramedR } from './assemblyR';

test.each([
  ['no insulation is the bare wall', 'vinyl-wall', 0, 4.3],
  ['R-13 is the tabulated 12.0', 'vinyl-wall', 13, 12],
  ['R-15 is 15.4 + (2 ÷ 6) × (21.3 − 15.4)', 'roof', 15, 17.37],
  ['R-26 is 17.2 + (26 − 21)', 'vinyl-wall', 26, 22.2],
  ['R-10 on masonry is 4.4 + 10', 'block-wall', 10, 14.4],
] as const)('%s', (_title, assemblyType, insulationR, expectedR) => {
  expect(readFramedR(assemblyType, insulationR).rValue).toBe(expectedR);
});
