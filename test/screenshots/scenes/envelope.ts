import type { FormValues } from '../../../src/utils/forms/fields';
import { DEFAULT_SETTINGS } from '../../../src/utils/records/settings';
import { createDraftRecord, pressButton, showResult } from '../../browser/support/actions';
import type { Scene } from '../scene';

const WALL = { area: [{ lengthFt: 40, widthFt: 8 }], framingSize: '2x4' };
const WALL_PATH = 'calculator/wall-batts';

const ZONE_5 = { settings: { ...DEFAULT_SETTINGS, zone: '5A' } };

function createCathedralScene(name: string, values: FormValues): Scene {
  const draft = createDraftRecord('cathedral-ceiling', { ridgeLengthFt: 26, slopeLengthFt: 13, ...values });
  return {
    name: `cathedral-${name}`,
    path: 'calculator/cathedral-ceiling',
    records: { ...ZONE_5, ...draft },
    prepare: showResult,
  };
}

function createOptionsScene(key: string, values: FormValues): Scene {
  return {
    name: `${key}-more-options`,
    path: `calculator/${key}`,
    records: { ...ZONE_5, ...createDraftRecord(key, values) },
    prepare: page => pressButton(page, 'More options'),
    isFullLength: true,
  };
}

/** States that the calculators' cases do not reach. */
export const scenes: Scene[] = [
  createOptionsScene('cathedral-ceiling', { roofType: 'unvented', deckFoamIn: 3.5 }),
  createOptionsScene('garage-bonus-room', { floorIncluded: true, slopeIncluded: true, kneeWallIncluded: true }),
  createOptionsScene('wall-batts', { boardType: 'xps' }),
  createOptionsScene('basement-walls', {}),
  createOptionsScene('crawl-encapsulation', {}),
  createOptionsScene('vapor-barrier', {}),
  createOptionsScene('duct-insulation', {}),
  createOptionsScene('soundproofing', { assembly: 'double-stud', area: [{ lengthFt: 16, widthFt: 8 }] }),
  createCathedralScene('partial-batt', { rafterSize: '2x8' }),
  createCathedralScene('partial-foam', { material: 'open-cell', foamDepthIn: 4, rafterSize: '2x12' }),
  createCathedralScene('surplus-foam', { material: 'closed-cell', targetR: 38 }),
  createCathedralScene('foam-and-batt', {
    roofType: 'unvented',
    deckFoamIn: 3.5,
    rafterSize: '2x12',
    furringIn: 0.25,
    boardType: 'xps',
  }),
  {
    name: 'attic-batts-leveled',
    path: 'calculator/attic-batts',
    records: createDraftRecord('attic-batts', {
      area: [{ lengthFt: 40, widthFt: 25 }],
      existingType: 'fiberglass-batts',
      existingDepths: [{ depthIn: 3.5 }],
    }),
    prepare: showResult,
  },
  {
    name: 'wall-batts-below-code',
    path: WALL_PATH,
    records: {
      ...createDraftRecord('wall-batts', { ...WALL, targetR: 13, continuousTargetR: 10, packageAreaSqFt: 106.56 }),
      ...ZONE_5,
    },
    isFullLength: true,
  },
  {
    name: 'wall-batts-too-thick',
    path: WALL_PATH,
    records: createDraftRecord('wall-batts', { ...WALL, battId: 'fiberglass-r30' }),
    isFullLength: true,
  },
];
