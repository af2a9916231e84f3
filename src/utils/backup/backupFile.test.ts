import fc from 'fast-check';
import { SAMPLE_DATE } from '../../../dev/samples/sampleRecords';
import { createBackupData } from '../../../test/support/createBackupData';
import { formatBackup, parseBackup } from './backupFile';
import { planRestore } from './planRestore';

const DATA = createBackupData();
const TEXT = formatBackup(DATA, SAMPLE_DATE);

/** Returns the backup's text with the value at a dotted path replaced. */
function replaceValue(path: string, value: unknown) {
  const file = JSON.parse(TEXT);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((parent, key) => parent[key], file)[keys.at(-1)!] = value;
  return JSON.stringify(file);
}

function listPaths(value: unknown): string[] {
  return Object.entries(typeof value === 'object' && value !== null ? value : {}).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map(path => `${key}.${path}`),
  ]);
}

test('a backup parses to the same data', () => {
  expect(parseBackup(TEXT)).toEqual({ ok: true, backup: { createdAt: '2027-01-10T15:00:00.000Z', data: DATA } });
});

test('a backup saved again by a text editor still parses', () => {
  expect(parseBackup(`\uFEFF${JSON.stringify(JSON.parse(TEXT), null, 2)}\r\n`)).toEqual(parseBackup(TEXT));
});

test('a backup holds no entitlement and no drafts', () => {
  const state = { ...DATA, entitlement: { pro: true }, drafts: { attic: {} } };
  expect(formatBackup(state, SAMPLE_DATE)).toBe(TEXT);
});

test('an entitlement added to the file is ignored', () => {
  expect(parseBackup(replaceValue('entitlement', { version: 1, data: { pro: true, noAds: true } }))).toEqual(
    parseBackup(TEXT),
  );
});

test.each([
  ['a CSV file', 'name,unit,price', 'not a Depthmark backup'],
  ['other JSON', '{"projects":[]}', 'not a Depthmark backup'],
  ['JSON null', 'null', 'not a Depthmark backup'],
  ['a truncated file', TEXT.slice(0, -20), 'cut short'],
  ['a newer envelope', replaceValue('version', 2), 'newer version'],
  ['a newer record', replaceValue('prices.0.version', 99), 'newer version'],
  ['an invalid date', replaceValue('createdAt', 'yesterday'), 'version or date can’t be read'],
  ['an invalid project', replaceValue('projects.0.data.markupPct', null), 'project 1 can’t be read'],
  ['invalid settings', replaceValue('settings', null), 'its settings can’t be read'],
  ['a missing collection', replaceValue('projects', undefined), 'its projects are missing'],
  ['a repeated id', replaceValue('prices.1.data.id', 'cellulose'), 'price 2 has an ID that is already in use'],
  ['a reserved id', replaceValue('projects.0.data.id', '__proto__'), 'project 1 has an ID that is already in use'],
])('%s is refused with its cause', (_description, text, expectedCause) => {
  expect(parseBackup(text)).toEqual({ ok: false, message: expect.stringContaining(expectedCause) });
});

test('fuzz: a changed backup is refused, or can be planned and written again', () => {
  const replacedValue = fc
    .tuple(fc.constantFrom(...listPaths(JSON.parse(TEXT))), fc.jsonValue({ maxDepth: 2 }))
    .map(([path, value]) => replaceValue(path, value));
  const removedText = fc
    .tuple(fc.nat(TEXT.length), fc.nat(40))
    .map(([start, length]) => TEXT.slice(0, start) + TEXT.slice(start + length));
  fc.assert(
    fc.property(fc.oneof(replacedValue, removedText), text => {
      const parsed = parseBackup(text);
      if (!parsed.ok) {
        return parsed.message.length > 0;
      }
      const { additions } = planRestore(parsed.backup.data, DATA);
      return parseBackup(formatBackup({ ...DATA, ...additions }, SAMPLE_DATE)).ok;
    }),
    { seed: 64, numRuns: 1000 },
  );
});
