import type { Page } from 'playwright-core';
import {
  createSampleCalculation,
  createSampleRecords,
  SAMPLE_DATE,
  SAMPLE_PRICES,
} from '../../../dev/samples/sampleRecords';
import { duplicateProject } from '../../../src/utils/projects/projectChanges';
import { createProject, PROJECT_STATUSES, type Project } from '../../../src/utils/records/project';
import { DEFAULT_QUOTE_OPTIONS } from '../../../src/utils/records/quoteOptions';
import { chooseOption, pressButton, showResult, typeText } from '../../browser/support/actions';
import {
  createAtticDraftRecords,
  createClearedCalculation,
  createFreeLimitRecords,
  createMapleRecords,
  PRO_RECORD,
} from '../../support/projectRecords';
import type { Scene } from '../scene';

const MAPLE = { path: 'project/maple', records: createSampleRecords() };
const CEILING = createSampleCalculation('ceiling', 'cathedral-ceiling', {
  ridgeLengthFt: 20,
  slopeLengthFt: 12,
  spacing: '24',
});

const FULL_RECORDS = {
  ...createMapleRecords({
    name: 'Maple Street attic, bonus room and the garage behind the orchard',
    status: 'done',
    notes: 'Hatch is in the hall closet. Dog in the yard: call ahead.',
    actualCostCents: 215_000,
    calculations: [createClearedCalculation(), CEILING],
    customLines: [{ id: 'blower', name: 'Blower rental', quantity: 2, unit: 'days', unitPriceDollars: 75 }],
    quote: { ...DEFAULT_QUOTE_OPTIONS, discountCents: 10_000, taxPct: 6.5, depositPct: 30 },
  }),
  'prices/cellulose': { ...SAMPLE_PRICES[0], priceDollars: 19.25 },
};

const CHANGED_QUOTE_RECORDS = createMapleRecords({
  status: 'quoted',
  quote: { ...DEFAULT_QUOTE_OPTIONS, number: '1001', issuedOn: '2027-01-10', sentTotalCents: 220_000 },
});

/** The sample project's own total, with the hash of another scope. */
const CHANGED_SCOPE_RECORDS = createMapleRecords({
  status: 'quoted',
  quote: { ...DEFAULT_QUOTE_OPTIONS, number: '1001', issuedOn: '2027-01-10', sentTotalCents: 234_813 },
  sentScopeHash: 0,
});

const MANY_RECORDS = {
  ...createSampleRecords(),
  ...PRO_RECORD,
  ...Object.fromEntries(
    ['Hill Road barn', 'Oak Lane crawl space', 'Cedar Court basement', 'Mill Street duplex'].map((name, index) => [
      `projects/job-${index}`,
      { ...createProject(`job-${index}`, name, new Date(2026, 11, 20 - index)), status: PROJECT_STATUSES[index] },
    ]),
  ),
};

const BLOCKED_COPY = duplicateProject(FULL_RECORDS['projects/maple'] as Project, 'copy', SAMPLE_DATE);

function createSaveScene(name: string, records: object, prepare: (page: Page) => Promise<unknown>): Scene {
  return {
    name,
    path: 'calculator/attic-blown-in',
    records: { ...records, ...createAtticDraftRecords() },
    prepare: async page => {
      await showResult(page);
      await prepare(page);
    },
  };
}

function pressButtons(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) {
      await pressButton(page, name);
      await page.waitForTimeout(250);
    }
  };
}

export const scenes: Scene[] = [
  { name: 'home-long-job', records: FULL_RECORDS },
  { name: 'project-changed-since-sent', path: 'project/maple', records: CHANGED_QUOTE_RECORDS },
  { name: 'quote-changed-since-sent', path: 'project/maple/quote', records: CHANGED_QUOTE_RECORDS },
  { name: 'project-scope-changed', path: 'project/maple', records: CHANGED_SCOPE_RECORDS },
  { name: 'quote-scope-changed', path: 'project/maple/quote', records: CHANGED_SCOPE_RECORDS },
  { name: 'projects-empty', path: 'projects' },
  { name: 'projects-free', path: 'projects', records: createFreeLimitRecords() },
  { name: 'projects-many', path: 'projects', records: MANY_RECORDS },
  {
    name: 'projects-no-match',
    path: 'projects',
    records: MANY_RECORDS,
    prepare: page => typeText(page, 'Search projects', 'elm'),
  },
  {
    name: 'project-editor',
    path: 'project-editor',
    records: createSampleRecords(),
    prepare: pressButtons('Create project'),
  },
  { name: 'project-detail', ...MAPLE },
  { name: 'project-full', path: 'project/maple', records: FULL_RECORDS, isFullLength: true },
  { name: 'project-empty', path: 'project/barn', records: createFreeLimitRecords(), isFullLength: true },
  { name: 'project-on-hold', path: 'project/copy', records: { 'projects/copy': BLOCKED_COPY } },
  { name: 'project-menu', ...MAPLE, prepare: pressButtons('Project options') },
  { name: 'project-status', ...MAPLE, prepare: pressButtons('Status: Draft') },
  { name: 'project-picker', ...MAPLE, prepare: pressButtons('Add a calculation') },
  { name: 'project-calculation-menu', ...MAPLE, prepare: pressButtons('Options for Attic blown-in') },
  { name: 'project-rename', ...MAPLE, prepare: pressButtons('Options for Attic blown-in', 'Rename') },
  { name: 'project-labor-new', ...MAPLE, prepare: pressButtons('Add labor', 'Save') },
  { name: 'project-labor-edit', ...MAPLE, prepare: pressButtons('Blow attic') },
  { name: 'project-custom-line', ...MAPLE, prepare: pressButtons('Add other cost') },
  { name: 'project-calculation-edit', ...MAPLE, prepare: pressButtons(/^Attic blown-in/) },
  createSaveScene('save-first-project', {}, pressButtons('Save to project')),
  createSaveScene('save-to-list', MANY_RECORDS, pressButtons('Add to shopping list')),
  createSaveScene('save-at-limit', createFreeLimitRecords(), async page => {
    await pressButton(page, 'Save to project');
    await chooseOption(page, 'New project');
  }),
  createSaveScene('save-done', createSampleRecords(), pressButtons('Save to project', /^Save$/)),
  createSaveScene('save-again', createSampleRecords(), pressButtons('Save to project', /^Save$/, 'Save to project')),
];
