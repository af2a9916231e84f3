import type { Page } from 'playwright-core';
import { createSampleRecords } from '../../../dev/samples/sampleRecords';
import { createAreaValue } from '../../../src/utils/forms/area';
import {
  chooseOption,
  createDraftRecord,
  getInput,
  pressButton,
  showResult,
  typeText,
} from '../../browser/support/actions';
import type { Scene } from '../scene';

const ATTIC_PATH = 'calculator/attic-blown-in';
const CATHEDRAL_PATH = 'calculator/cathedral-ceiling';
const ZONE_5 = { settings: { zone: '5A', codeEdition: 2018 } };
const CEILING = { ridgeLengthFt: 20, slopeLengthFt: 12 };

const createAtticDraft = (values = {}) =>
  createDraftRecord('attic-blown-in', { area: createAreaValue(1200), ...values });
const createCathedralDraft = (values = {}) => createDraftRecord('cathedral-ceiling', { ...CEILING, ...values });
const answerVermiculite = (page: Page, answer: string) => chooseOption(page, answer, 'Vermiculite?');

async function typeDimensions(page: Page, length: string, width: string) {
  await typeText(page, 'Length', length);
  await typeText(page, 'Width', width);
}

export const scenes: Scene[] = [
  { name: 'home-empty' },
  { name: 'home-current-job', records: createSampleRecords() },
  ...['envelope', 'materials', 'performance', 'business'].map(key => ({
    name: `category-${key}`,
    path: `category/${key}`,
  })),
  { name: 'search-results', path: 'search', prepare: page => typeText(page, 'Search calculators', 'attic') },
  { name: 'search-no-results', path: 'search', prepare: page => typeText(page, 'Search calculators', 'shingles') },
  { name: 'link-not-found', path: 'calculator/unknown' },
  { name: 'storage-loading', switches: { storage: 'slow' } },
  { name: 'storage-unavailable', switches: { storage: 'list fails' } },
  { name: 'storage-unreadable', records: { 'projects/damaged': {}, businessProfile: {} } },
  {
    name: 'storage-full',
    path: ATTIC_PATH,
    switches: { storage: 'disk full' },
    prepare: async page => {
      await typeDimensions(page, '40', '25');
      await page.getByText('not saved').waitFor();
    },
  },
  { name: 'attic-inputs', path: ATTIC_PATH, prepare: page => typeDimensions(page, "40'", `25' 6-1/2"`) },
  {
    name: 'attic-error',
    path: ATTIC_PATH,
    prepare: async page => {
      await typeDimensions(page, `12' 14"`, '25');
      await getInput(page, 'Width').blur();
    },
  },
  {
    name: 'attic-sections',
    path: ATTIC_PATH,
    records: createAtticDraft({
      area: [
        { lengthFt: 40, widthFt: 25 },
        { operation: 'subtract', lengthFt: 8, widthFt: 12 },
      ],
    }),
  },
  {
    name: 'attic-materials',
    path: ATTIC_PATH,
    records: createAtticDraft(),
    prepare: page => chooseOption(page, 'More', 'Material'),
  },
  {
    name: 'attic-more-options',
    path: ATTIC_PATH,
    records: createAtticDraft({ flues: [{}], lightCount: 4, coverageSqFtPerBag: 25 }),
    isFullLength: true,
  },
  {
    name: 'attic-top-up',
    path: ATTIC_PATH,
    records: { ...ZONE_5, ...createAtticDraft({ existingType: 'loose-fiberglass', existingDepths: [{ depthIn: 8 }] }) },
    prepare: showResult,
  },
  {
    name: 'attic-target-met',
    path: ATTIC_PATH,
    records: createAtticDraft({ existingType: 'cellulose', existingDepths: [{ depthIn: 15 }] }),
    prepare: showResult,
  },
  {
    name: 'attic-unsure',
    path: ATTIC_PATH,
    records: createAtticDraft(),
    prepare: async page => {
      await answerVermiculite(page, 'Not sure');
      await chooseOption(page, 'Not sure', 'Knob-and-tube wiring?');
      await page.getByRole('button', { name: 'More options' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'attic-hard-stop',
    path: ATTIC_PATH,
    records: createAtticDraft(),
    prepare: page => answerVermiculite(page, 'Yes'),
  },
  {
    name: 'attic-hard-stop-inline',
    path: ATTIC_PATH,
    records: createAtticDraft(),
    prepare: async page => {
      await answerVermiculite(page, 'Yes');
      await pressButton(page, 'Close');
      await page.getByTestId('hard-stop').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'attic-clearance',
    path: ATTIC_PATH,
    records: createAtticDraft(),
    prepare: async page => {
      await answerVermiculite(page, 'Yes');
      await pressButton(page, 'A professional has cleared it');
      await page.getByText('A licensed professional').click();
    },
  },
  {
    name: 'cathedral-ways',
    path: CATHEDRAL_PATH,
    records: { ...ZONE_5, ...createCathedralDraft() },
    isFullLength: true,
  },
  {
    name: 'cathedral-unvented',
    path: CATHEDRAL_PATH,
    records: {
      ...ZONE_5,
      ...createCathedralDraft({ roofType: 'unvented', deckFoamIn: 3.5, boardType: 'xps', boardThickness: '2' }),
    },
    prepare: showResult,
  },
  {
    name: 'cathedral-refused',
    path: CATHEDRAL_PATH,
    records: { ...ZONE_5, ...createCathedralDraft({ roofType: 'unvented' }) },
    isFullLength: true,
  },
];
