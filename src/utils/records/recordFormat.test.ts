import { z } from 'zod';
import { decodeRecord } from './recordFormat';

const FORMAT = {
  schema: z.object({ depthIn: z.number() }),
  migrations: [
    { name: 'rename-depth', migrate: ({ depth }) => ({ depthFt: depth }) },
    { name: 'convert-to-inches', migrate: ({ depthFt }) => ({ depthIn: depthFt * 12 }) },
  ],
};

test.each([
  [1, { depth: 2 }],
  [2, { depthFt: 2 }],
  [3, { depthIn: 24 }],
])('a version %d record runs the later migrations in order', (version, data) => {
  expect(decodeRecord(FORMAT, { version, data })).toEqual({ ok: true, data: { depthIn: 24 } });
});

test('a record whose migration throws is corrupt', () => {
  expect(decodeRecord(FORMAT, { version: 1, data: null })).toEqual({ ok: false, reason: 'corrupt' });
});

test('a record above the current version is from a newer version', () => {
  expect(decodeRecord(FORMAT, { version: 4, data: {} })).toEqual({ ok: false, reason: 'newer-version' });
});
