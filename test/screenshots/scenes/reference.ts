import type { Page } from 'playwright-core';
import { DEFAULT_SETTINGS } from '../../../src/utils/records/settings';
import { chooseOption, getInput, pressButton, typeText } from '../../browser/support/actions';
import type { Scene } from '../scene';

const TOOL_PATH = 'calculator/climate-zone';
const WAKE_COUNTY = { settings: { ...DEFAULT_SETTINGS, zone: '3A', county: { stateCode: 'NC', name: 'Wake' } } };
const ZONE_5 = { settings: { ...DEFAULT_SETTINGS, zone: '5A' } };

async function openCounties(page: Page) {
  await pressButton(page, /State and county/);
  await typeText(page, 'Search states', 'Illinois');
  await pressButton(page, 'Illinois');
}

async function expandTopics(page: Page, titles: string[]) {
  for (const title of titles) {
    await pressButton(page, title);
  }
}

export const scenes: Scene[] = [
  { name: 'zone-lookup-empty', path: TOOL_PATH },
  { name: 'zone-lookup-attic', path: TOOL_PATH, records: WAKE_COUNTY, isFullLength: true },
  {
    name: 'zone-lookup-wall',
    path: TOOL_PATH,
    records: ZONE_5,
    isFullLength: true,
    prepare: page => chooseOption(page, /^Wall$/),
  },
  {
    name: 'zone-lookup-unverified',
    path: TOOL_PATH,
    records: { settings: { ...DEFAULT_SETTINGS, zone: '4C', codeEdition: 2018 } },
    isFullLength: true,
    prepare: page => chooseOption(page, 'Slab'),
  },
  {
    name: 'zone-lookup-other-assembly',
    path: 'calculator/attic-blown-in',
    records: ZONE_5,
    async prepare(page) {
      await pressButton(page, 'Look up my zone');
      await chooseOption(page, 'Floor');
    },
  },
  {
    name: 'zone-lookup-two-layers',
    path: TOOL_PATH,
    records: ZONE_5,
    async prepare(page) {
      await chooseOption(page, 'Crawl space');
      await chooseOption(page, /^(R-13 \+ R-5|RSI 2\.29 \+ RSI 0\.88)/);
    },
  },
  { name: 'zone-lookup-states', path: TOOL_PATH, prepare: page => pressButton(page, /State and county/) },
  { name: 'zone-lookup-counties', path: TOOL_PATH, prepare: openCounties },
  {
    name: 'zone-lookup-unnamed-county',
    path: TOOL_PATH,
    async prepare(page) {
      await openCounties(page);
      await typeText(page, 'Search counties', 'Cook');
    },
  },
  {
    name: 'zone-lookup-zones',
    path: TOOL_PATH,
    records: WAKE_COUNTY,
    prepare: page => pressButton(page, /Climate zone/),
  },
  { name: 'reference-r-values', path: 'r-values', isFullLength: true },
  { name: 'reference-r-values-empty', path: 'r-values', prepare: page => chooseOption(page, 'Other') },
  { name: 'reference-zones', path: 'zones', records: ZONE_5, isFullLength: true },
  { name: 'reference-converters', path: 'converters', isFullLength: true },
  {
    name: 'reference-converters-typing',
    path: 'converters',
    async prepare(page) {
      await typeText(page, 'Square feet', '0');
      await getInput(page, 'Feet').click({ delay: 100 });
      await typeText(page, 'Feet', `12' 6-1/2"`);
    },
  },
  { name: 'safety-guide', path: 'safety' },
  {
    name: 'safety-guide-hazards',
    path: 'safety?hazard=knobAndTube',
    isFullLength: true,
    prepare: page => expandTopics(page, ['Vermiculite']),
  },
  {
    name: 'safety-guide-clearances',
    path: 'safety',
    isFullLength: true,
    prepare: page => expandTopics(page, ['Recessed lights', 'Flues and chimneys']),
  },
  {
    name: 'safety-guide-practices',
    path: 'safety',
    isFullLength: true,
    prepare: page =>
      expandTopics(page, [
        'Spray foam and foam board',
        'Combustion safety',
        'Protective gear',
        'Working in an attic',
        'Lead paint',
      ]),
  },
];
