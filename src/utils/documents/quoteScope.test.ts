import { createSampleCalculation } from '../../../dev/samples/sampleRecords';
import { createFullProject } from '../../../test/support/documentSamples';
import { duplicateProject } from '../projects/projectChanges';
import { projectSchema, type Project } from '../records/project';
import { hashQuoteScope, hasScopeChanged } from './quoteScope';

const PROJECT = createFullProject();
const SENT = { ...PROJECT, sentScopeHash: hashQuoteScope(PROJECT) };
const [ATTIC, CEILING] = PROJECT.calculations;

test.each<[string, Partial<Project>]>([
  ['a removed calculation', { calculations: [ATTIC] }],
  [
    'another R-value',
    { calculations: [{ ...ATTIC, installations: [{ ...ATTIC.installations[0], rValue: 38 }] }, CEILING] },
  ],
  ['a removed line item', { calculations: [{ ...ATTIC, lineItems: ATTIC.lineItems.slice(0, -1) }, CEILING] }],
  ['a renamed custom line', { customLines: [{ ...PROJECT.customLines[0], name: 'Permit' }] }],
  ['removed labor', { laborLines: [] }],
  ['another deposit', { quote: { ...PROJECT.quote, depositPct: 50 } }],
  ['other terms', { quote: { ...PROJECT.quote, terms: 'Cash only' } }],
])('%s changes the scope', (_title, changes) => {
  expect(hasScopeChanged({ ...SENT, ...changes })).toBe(true);
});

test.each<[string, Partial<Project>]>([
  ['a private note', { notes: 'Dog in the yard' }],
  ['another order of the calculations', { calculations: [CEILING, ATTIC] }],
  [
    'a saved analysis',
    { calculations: [ATTIC, CEILING, createSampleCalculation('markup', 'markup-margin', { costDollars: 100 })] },
  ],
])('%s does not change the scope', (_title, changes) => {
  expect(hasScopeChanged({ ...SENT, ...changes })).toBe(false);
});

test('the hash survives storage', () => {
  const stored = projectSchema.parse(JSON.parse(JSON.stringify(SENT)));
  expect(hashQuoteScope(stored)).toBe(stored.sentScopeHash);
});

test('a project without a stored hash is never flagged', () => {
  expect(hasScopeChanged({ ...PROJECT, laborLines: [] })).toBe(false);
});

test('a duplicate has no stored hash', () => {
  expect(duplicateProject(SENT, 'copy', new Date(0)).sentScopeHash).toBeUndefined();
});
