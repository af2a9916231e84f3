import { createSampleCalculation, createSampleProject } from '../../../dev/samples/sampleRecords';
import { CALCULATOR_CASES } from '../../../test/cases';
import { createContext, formatUs } from '../../../test/support/calculate';
import { createAuditProject, FREE_CONTEXT } from '../../../test/support/documentSamples';
import { getDocumentText, getTableRows } from '../../../test/support/readDocument';
import { DISCLAIMER } from '../data/disclaimer';
import { HAZARD_TEXT } from '../data/hazards';
import type { SavedCalculation } from '../records/savedCalculation';
import { listRecommendedWork } from './auditSections';
import { buildAuditHtml } from './buildAuditHtml';

const { calculations: CALCULATIONS } = createAuditProject();
const [EXISTING_R, , , ATTIC] = CALCULATIONS;

function buildReport(calculations: SavedCalculation[], context = FREE_CONTEXT) {
  return buildAuditHtml(createSampleProject({ calculations }), createContext(), context);
}

function countDiagrams(html: string) {
  return html.split('class="diagram"').length - 1;
}

test('orders the analyses, then the work, whatever order they were saved in', () => {
  expect(getDocumentText(buildReport([...CALCULATIONS].reverse()))).toMatch(
    /Findings.*1\. Existing R.*2\. Heat loss.*3\. Savings.*4\. Recommended: Attic blown-in/,
  );
});

test('draws one diagram per calculation', () => {
  expect(countDiagrams(buildReport(CALCULATIONS))).toBe(4);
});

test('prints every step of every chain', () => {
  const expectedRows = CALCULATIONS.flatMap(({ steps }) => steps).map(({ label, formula, value }) =>
    [label, formula, value].map(text => formatUs(text)),
  );
  expect(getTableRows(buildReport(CALCULATIONS))).toEqual(expect.arrayContaining(expectedRows));
});

test('prints typed measurements and untouched defaults', () => {
  const text = getDocumentText(buildReport([ATTIC]));
  expect(text).toContain('Target R-value R-60');
  expect(text).toMatch(/spacing 24 in/i);
});

test('a metric report labels its assumptions in metric', () => {
  expect(buildReport([EXISTING_R], { ...FREE_CONTEXT, unitSystem: 'metric' })).not.toContain('R per inch');
});

test('prints the notices', () => {
  expect(buildReport([ATTIC])).toContain(formatUs(ATTIC.notices[0].title));
});

test('carries the savings statement of 16 CFR 460.19 and the disclaimer', () => {
  const html = buildReport(CALCULATIONS);
  expect(html).toContain(
    "Savings vary. Find out why in the seller's fact sheet on R-values. Higher R-values mean greater insulating power.",
  );
  expect(html).toContain(DISCLAIMER);
});

test('a cleared hazard keeps its diagram and adds the clearance statement', () => {
  const html = buildReport([{ ...EXISTING_R, hazardAnswers: { vermiculite: 'cleared' } }]);
  expect(countDiagrams(html)).toBe(1);
  expect(html).toContain(HAZARD_TEXT.vermiculite.clearanceStatement);
});

test('an answer that no longer reproduces keeps its chain and loses its diagram', () => {
  const html = buildReport([{ ...ATTIC, summary: { ...ATTIC.summary, value: { value: 999, unit: 'bag' } } }]);
  expect(countDiagrams(html)).toBe(0);
  expect(html).toContain('Bags to buy');
});

test('metric mode leaves no US area or heat flow', () => {
  expect(getDocumentText(buildReport(CALCULATIONS, { ...FREE_CONTEXT, unitSystem: 'metric' }))).not.toMatch(
    /sq ft|BTU\/h|°F/,
  );
});

test('HTML in a label stays text', () => {
  expect(buildReport([{ ...EXISTING_R, label: '<script>' }])).not.toContain('<script');
});

test('no calculator’s recommended work shows a dollar amount', () => {
  const calculations = Object.entries(CALCULATOR_CASES).map(([key, { createValues }]) =>
    createSampleCalculation(key, key, createValues(1)),
  );
  expect(getDocumentText(buildReport(listRecommendedWork(calculations))).match(/.{0,60}\$.{0,20}/g)).toBeNull();
});

test('an unsure hazard is stated with the findings, even from a calculation that the report omits', () => {
  const removal = { ...ATTIC, calculatorKey: 'removal', hazardAnswers: { vermiculite: 'unsure' as const } };
  const [findings] = buildReport([EXISTING_R, removal]).split('<section>');
  expect(findings).toContain(HAZARD_TEXT.vermiculite.unsureTitle);
});
