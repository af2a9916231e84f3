import type { FormCalculator } from '../calculator';
import { airSealing } from './airSealing';
import { atticVentilation } from './atticVentilation';
import { ductInsulation } from './ductInsulation';
import { mineralWool } from './mineralWool';
import { pipeInsulation } from './pipeInsulation';
import { radiantBarrier } from './radiantBarrier';
import { rigidFoam } from './rigidFoam';
import { soundproofing } from './soundproofing';
import { sprayFoam } from './sprayFoam';
import { vaporBarrier } from './vaporBarrier';

export const MATERIALS_CALCULATORS: FormCalculator[] = [
  sprayFoam,
  rigidFoam,
  mineralWool,
  radiantBarrier,
  vaporBarrier,
  atticVentilation,
  ductInsulation,
  pipeInsulation,
  soundproofing,
  airSealing,
];
