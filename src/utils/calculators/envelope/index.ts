import type { FormCalculator } from '../calculator';
import { atticBatts } from './atticBatts';
import { atticBlownIn } from './atticBlownIn';
import { basementWalls } from './basementWalls';
import { cathedralCeiling } from './cathedralCeiling';
import { crawlEncapsulation } from './crawlEncapsulation';
import { densePack } from './densePack';
import { floorBatts } from './floorBatts';
import { garageBonusRoom } from './garageBonusRoom';
import { rimJoist } from './rimJoist';
import { wallBatts } from './wallBatts';

export const ENVELOPE_CALCULATORS: FormCalculator[] = [
  atticBlownIn,
  cathedralCeiling,
  atticBatts,
  wallBatts,
  floorBatts,
  crawlEncapsulation,
  basementWalls,
  rimJoist,
  densePack,
  garageBonusRoom,
];
