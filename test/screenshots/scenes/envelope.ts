import { DEFAULT_SETTINGS } from '../../../src/utils/records/settings';
import { createDraftRecord } from '../../browser/support/actions';
import type { Scene } from '../scene';

const WALL = { area: [{ lengthFt: 40, widthFt: 8 }], framingSize: '2x4' };
const WALL_PATH = 'calculator/wall-batts';

/** The wall calculator's states that its cases do not reach. */
export const scenes: Scene[] = [
  {
    name: 'wall-batts-below-code',
    path: WALL_PATH,
    records: {
      ...createDraftRecord('wall-batts', { ...WALL, targetR: 13, continuousTargetR: 10, packageAreaSqFt: 106.56 }),
      settings: { ...DEFAULT_SETTINGS, zone: '5A' },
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
