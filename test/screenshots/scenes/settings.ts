import { DEFAULT_SETTINGS } from '../../../src/utils/records/settings';
import { chooseOption, getInput, pressButton, typeText } from '../../browser/support/actions';
import type { Scene } from '../scene';

const OWN_MATERIAL = {
  'materials/own': {
    id: 'own',
    name: 'Northside Supply all-borate stabilized cellulose, contractor bag',
    fiber: 'cellulose',
    source: 'user',
    bagWeightLb: 25,
    rPerInch: 3.5,
    settlingPct: 10,
    chart: [
      { rValue: 38, sqFtPerBag: 30, installedDepthIn: 11.5, settledDepthIn: 10.5 },
      { rValue: 49, sqFtPerBag: 25, installedDepthIn: 15, settledDepthIn: 13.5 },
    ],
  },
};

export const scenes: Scene[] = [
  { name: 'settings', path: 'settings', isFullLength: true },
  {
    name: 'settings-pro',
    path: 'settings',
    isFullLength: true,
    records: {
      entitlement: { noAds: true, pro: true },
      settings: { ...DEFAULT_SETTINGS, zone: '5A', county: { stateCode: 'IL', name: '*' } },
    },
  },
  { name: 'settings-licenses', path: 'licenses' },
  { name: 'settings-license-text', path: 'licenses', prepare: page => pressButton(page, /^Barlow/) },
  { name: 'library-empty', path: 'materials' },
  { name: 'library-list', path: 'materials', records: OWN_MATERIAL },
  { name: 'library-bundled', path: 'material/sanctuary' },
  { name: 'library-new', path: 'material' },
  { name: 'library-edit', path: 'material/own', records: OWN_MATERIAL, isFullLength: true },
  {
    name: 'library-errors',
    path: 'material/own',
    records: OWN_MATERIAL,
    isFullLength: true,
    async prepare(page) {
      await chooseOption(page, /^Bags per/);
      await typeText(page, 'Bags', '20');
      await typeText(page, 'Settled depth', '18');
      await getInput(page, 'Settled depth').last().blur();
      await pressButton(page, 'Save material');
    },
  },
  {
    name: 'library-deleted',
    path: 'materials',
    records: OWN_MATERIAL,
    async prepare(page) {
      await pressButton(page, /^Northside/);
      await pressButton(page, 'Delete material');
    },
  },
];
