import type { Page } from 'playwright-core';
import { createSampleRecords } from '../../../dev/samples/sampleRecords';
import { createAreaValue } from '../../../src/utils/forms/area';
import { createDraftRecord, pressButton, typeText } from '../../browser/support/actions';
import { CAPE_HOUSE, WALL_LAYERS } from '../../cases/performance';
import type { Scene } from '../scene';

const STACK = {
  path: 'calculator/r-value-stack',
  records: createDraftRecord('r-value-stack', { layers: WALL_LAYERS }),
};
const PRO_STACK = {
  ...STACK,
  records: {
    ...STACK.records,
    entitlement: { noAds: true, pro: true },
    'templates/wall': { id: 'wall', name: '2×4 wall with foam', layers: WALL_LAYERS },
    'templates/attic': {
      id: 'attic',
      name: 'Deep cellulose over half-inch drywall, as in the Maple Street houses',
      layers: [{ materialId: 'blown-cellulose', depthIn: 16 }, { materialId: 'drywall' }],
    },
  },
};

async function startDrag(page: Page) {
  await page.getByRole('button', { name: 'Reorder layer 2 of 5' }).hover();
  await page.mouse.down();
  await page.mouse.move(40, 310, { steps: 8 });
}

export const scenes: Scene[] = [
  {
    name: 'attic-compare-targets',
    path: 'calculator/attic-blown-in',
    records: {
      ...createSampleRecords(),
      ...createDraftRecord('attic-blown-in', {
        area: createAreaValue(1200),
        existingType: 'loose-fiberglass',
        existingDepths: [{ depthIn: 8 }],
      }),
    },
    prepare: page => page.getByText('Compare targets').evaluate(heading => heading.scrollIntoView()),
  },
  {
    name: 'r-value-stack-layer-open',
    ...STACK,
    prepare: page => pressButton(page, /Fiberglass batt/),
    isFullLength: true,
  },
  { name: 'r-value-stack-dragging', ...STACK, prepare: startDrag },
  { name: 'templates-locked', ...STACK, prepare: page => pressButton(page, 'Save as template') },
  { name: 'templates-list', ...PRO_STACK, prepare: page => pressButton(page, 'Load a template') },
  {
    name: 'templates-name-taken',
    ...PRO_STACK,
    prepare: async page => {
      await pressButton(page, 'Save as template');
      await typeText(page, 'Template name', '2×4 wall with foam');
      await pressButton(page, /^Save$/);
    },
  },
  {
    name: 'heat-loss-house-full',
    path: 'calculator/heat-loss',
    records: createDraftRecord('heat-loss', CAPE_HOUSE),
    isFullLength: true,
  },
  {
    name: 'heat-loss-zero-r',
    path: 'calculator/heat-loss',
    records: createDraftRecord('heat-loss', { surfaces: [{ area: createAreaValue(1000), rValue: 0 }] }),
    isFullLength: true,
  },
  {
    name: 'cost-per-r-new-price',
    path: 'calculator/cost-per-r',
    records: createDraftRecord('cost-per-r', {
      area: createAreaValue(1000),
      priceRows: [{ materialId: 'fiberglass-batts' }],
    }),
    isFullLength: true,
  },
];
