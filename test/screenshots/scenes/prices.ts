import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import {
  createSampleCalculation,
  createSampleProject,
  createSampleRecords,
  SAMPLE_DATE,
  SAMPLE_PRICES,
} from '../../../dev/samples/sampleRecords';
import { formatBackup } from '../../../src/utils/backup/backupFile';
import { addAllCalculationsToList, addManualItem } from '../../../src/utils/projects/shoppingList';
import { EMPTY_BUSINESS_PROFILE } from '../../../src/utils/records/businessProfile';
import { DEFAULT_SETTINGS } from '../../../src/utils/records/settings';
import { chooseOption, createDraftRecord, pressButton, typeText } from '../../browser/support/actions';
import type { Scene } from '../scene';

const PRO = { entitlement: { noAds: true, pro: true } };
const RECORDS = {
  ...createSampleRecords(),
  'prices/foam': {
    id: 'foam',
    name: 'Closed-cell spray foam, 55 gallon drum set, winter blend, picked up at the branch',
    unit: 'set',
    priceDollars: 2150,
    sku: 'CC-55-W',
    links: [],
  },
  'prices/r19': { id: 'r19', name: 'R-19 kraft-faced batts', unit: 'MSF', priceDollars: 712.5, sku: 'K19', links: [] },
  'prices/staples': { id: 'staples', name: 'Staples', unit: 'each', priceDollars: 0.0042, links: [] },
};
const ATTIC = { path: 'calculator/attic-blown-in', values: { area: [{ lengthFt: 40, widthFt: 25 }] } };
const ATTIC_DRAFT = createDraftRecord('attic-blown-in', ATTIC.values);
const CEILING_VALUES = { ridgeLengthFt: 20, slopeLengthFt: 12, targetR: 30 };
const MIXED_CSV = `${readFileSync('test/fixtures/price-lists/ambiguous-rows.csv', 'utf8')}"Cellulose, 25 lb bag",bag,19.25\nDepth marker,box,12.00\n`;
const LIST_PATH = 'project/maple/shopping-list';

const BACKUP = formatBackup(
  {
    projects: {
      maple: createSampleProject({ markupPct: 30 }),
      oak: createSampleProject({ id: 'oak', name: 'Oak Avenue' }),
    },
    prices: Object.fromEntries(SAMPLE_PRICES.map(price => [price.id, price])),
    materials: {},
    templates: {},
    settings: { ...DEFAULT_SETTINGS, zone: '5A' },
    businessProfile: { ...EMPTY_BUSINESS_PROFILE, name: 'Sample Insulation' },
    currentJob: { projectId: 'maple' },
  },
  SAMPLE_DATE,
);

function createListRecords(checkedCount: number) {
  const project = createSampleProject();
  project.calculations.push(createSampleCalculation('ceiling', 'cathedral-ceiling', CEILING_VALUES));
  const items = addManualItem(addAllCalculationsToList(project), 'masks', {
    name: 'Dust masks',
    quantity: 2,
    unit: 'box',
  });
  const shoppingItems = items.map((item, index) => ({ ...item, isChecked: index < checkedCount }));
  return { 'projects/maple': { ...project, shoppingItems } };
}

async function chooseFile(page: Page, buttonName: string, name: string, text: string) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

async function importCsv(page: Page, text: string) {
  await pressButton(page, 'More');
  await chooseFile(page, 'Import CSV', 'branch-prices.csv', text);
}

const priceBook = { path: 'price-book', records: { ...RECORDS, ...PRO } };

export const scenes: Scene[] = [
  { name: 'price-book-empty', path: 'price-book' },
  { name: 'price-book-list', ...priceBook },
  { name: 'price-book-no-match', ...priceBook, prepare: page => typeText(page, 'Search prices', 'hemp') },
  { name: 'price-book-menu', path: 'price-book', records: RECORDS, prepare: page => pressButton(page, 'More') },
  {
    name: 'price-book-add-invalid',
    ...priceBook,
    prepare: async page => {
      await pressButton(page, 'Add a price');
      await pressButton(page, 'Save price');
    },
  },
  {
    name: 'price-book-edit-unit',
    ...priceBook,
    prepare: async page => {
      await pressButton(page, /Cellulose/);
      await chooseOption(page, 'roll');
    },
  },
  {
    name: 'price-book-discard',
    ...priceBook,
    prepare: async page => {
      await pressButton(page, 'Add a price');
      await typeText(page, 'Name', 'Tape');
      await page.mouse.click(20, 10);
    },
  },
  { name: 'price-import-preview', ...priceBook, prepare: page => importCsv(page, MIXED_CSV) },
  {
    name: 'price-import-report',
    ...priceBook,
    prepare: async page => {
      await importCsv(
        page,
        `${readFileSync('test/fixtures/price-lists/accounting-export.csv', 'utf8')}Labor,,,Service,65.00,\n`,
      );
      await pressButton(page, 'Import 2 prices');
    },
  },
  { name: 'price-import-refused', ...priceBook, prepare: page => importCsv(page, 'name,unit\nTape,roll\n') },
  {
    name: 'price-lines',
    path: ATTIC.path,
    records: { ...ATTIC_DRAFT, 'prices/cellulose': SAMPLE_PRICES[0] },
    isFullLength: true,
  },
  {
    name: 'price-line-add',
    path: 'calculator/cathedral-ceiling',
    records: { ...createDraftRecord('cathedral-ceiling', CEILING_VALUES), 'prices/r19': RECORDS['prices/r19'] },
    prepare: async page => {
      await pressButton(page, /wide.*Add price/);
      await typeText(page, 'Price', '1.40');
      await chooseOption(page, /^sq ft|m²/);
    },
  },
  {
    name: 'price-line-picker',
    path: ATTIC.path,
    records: { ...RECORDS, ...ATTIC_DRAFT },
    prepare: async page => {
      await pressButton(page, /Depth marker/);
      await pressButton(page, 'Choose from price book');
    },
  },
  {
    name: 'price-line-other-unit',
    path: ATTIC.path,
    records: ATTIC_DRAFT,
    prepare: async page => {
      await pressButton(page, /Cellulose.*Add price/);
      await typeText(page, 'Price', '640');
      await chooseOption(page, 'Other', 'Priced per');
      await typeText(page, 'Unit', 'pallet');
    },
  },
  {
    name: 'price-update',
    path: 'project/maple',
    records: { ...RECORDS, 'prices/cellulose': { ...SAMPLE_PRICES[0], priceDollars: 19.25 } },
    prepare: page => pressButton(page, 'Update prices'),
  },
  { name: 'shopping-list-empty', path: LIST_PATH, records: RECORDS },
  { name: 'shopping-list', path: LIST_PATH, records: createListRecords(2) },
  { name: 'shopping-list-done', path: LIST_PATH, records: createListRecords(Infinity) },
  {
    name: 'shopping-list-add',
    path: LIST_PATH,
    records: createListRecords(2),
    prepare: page => pressButton(page, 'Add an item'),
  },
  { name: 'backup', path: 'backup', records: RECORDS },
  {
    name: 'backup-preview',
    path: 'backup',
    records: { ...RECORDS, settings: { ...DEFAULT_SETTINGS, zone: '4A' } },
    prepare: page => chooseFile(page, 'Choose a backup file', 'depthmark-backup-2027-01-10.json', BACKUP),
  },
  {
    name: 'backup-refused',
    path: 'backup',
    records: RECORDS,
    prepare: page => chooseFile(page, 'Choose a backup file', 'depthmark-backup-2027-01-10.json', BACKUP.slice(0, 900)),
  },
];
