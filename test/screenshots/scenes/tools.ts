import { createSampleProject, createSampleRecords } from '../../../dev/samples/sampleRecords';
import { createDraftRecord, pressButton, showResult } from '../../browser/support/actions';
import type { Scene } from '../scene';

const createShoppingItem = (name: string, isChecked: boolean) => ({
  id: name,
  productKey: null,
  name,
  unit: 'each',
  quantities: { manual: 1 },
  isChecked,
});

const RECORDS = {
  ...createSampleRecords(),
  'projects/maple': createSampleProject({
    actualCostCents: 200_000,
    shoppingItems: [createShoppingItem('Tape', true), createShoppingItem('Masks', false)],
  }),
};

function createUnpricedProject() {
  const project = createSampleProject({ actualCostCents: 200_000 });
  const calculations = project.calculations.map(calculation => ({
    ...calculation,
    lineItems: calculation.lineItems.map(lineItem => ({ ...lineItem, unitPriceDollars: null })),
  }));
  return { ...project, calculations };
}

const MATERIAL_ROWS = [
  { itemId: 'cellulose', quantity: 46 },
  { itemId: 'baffle', quantity: 40 },
  { itemId: 'batt', quantity: 3 },
  { itemId: 'unlisted', name: 'Staples', quantity: 1 },
];

export const scenes: Scene[] = [
  ...['customer-quote', 'shopping-list', 'quoted-vs-actual'].flatMap(key => [
    { name: `tool-${key}-empty`, path: `calculator/${key}` },
    { name: `tool-${key}`, path: `calculator/${key}`, records: RECORDS, isFullLength: true },
  ]),
  {
    name: 'tool-quoted-vs-actual-unpriced',
    path: 'calculator/quoted-vs-actual',
    records: { 'projects/maple': createUnpricedProject() },
    isFullLength: true,
  },
  {
    name: 'tool-material-cost-priced',
    path: 'calculator/material-cost',
    records: { ...RECORDS, ...createDraftRecord('material-cost', { rows: MATERIAL_ROWS }) },
    prepare: showResult,
  },
  {
    name: 'tool-material-cost-picker',
    path: 'calculator/material-cost',
    records: RECORDS,
    prepare: page => pressButton(page, 'Price book item'),
  },
];
