import type { LeakSite } from '../../../diagrams/houseLeaks';
import { roundUp } from '../../../units/rounding';
import type { AirSealingInputs } from './inputs';

export type SealantRole = 'foam' | 'caulk' | 'fire';

export interface Leak {
  site: LeakSite;
  name: string;
  sealant: SealantRole;
  /** A count, or a length in feet when `isLength`. */
  quantity: number;
  isLength?: boolean;
  /** Feet of gap for each one counted, or for each foot measured. */
  gapFt: number;
}

/** Both edges of the partitions and the inner edge of the outside walls, in a typical plan. Not verified. */
const TOP_PLATE_FT_PER_SQ_FT = 0.3;
/** Not verified. */
const SQ_FT_PER_HOLE = 50;

export function estimateTopPlateFt({ area }: Partial<AirSealingInputs>): number | undefined {
  return area && roundUp(area.areaSqFt * TOP_PLATE_FT_PER_SQ_FT);
}

export function estimateHoleCount({ area }: Partial<AirSealingInputs>): number | undefined {
  return area && roundUp(area.areaSqFt / SQ_FT_PER_HOLE);
}

/** Returns the leaks that the job has. */
export function listLeaks(inputs: AirSealingInputs): Leak[] {
  const topPlateFt = inputs.topPlateFt ?? estimateTopPlateFt(inputs) ?? 0;
  const holeCount = inputs.holeCount ?? estimateHoleCount(inputs) ?? 0;
  const leaks: Leak[] = [
    { site: 'top-plates', name: 'Top plates', sealant: 'foam', quantity: topPlateFt, isLength: true, gapFt: 1 },
    { site: 'holes', name: 'Wire and pipe holes', sealant: 'foam', quantity: holeCount, gapFt: inputs.holeGapFt },
    { site: 'lights', name: 'Recessed lights', sealant: 'foam', quantity: inputs.lightCount, gapFt: inputs.lightGapFt },
    { site: 'vents', name: 'Fans and registers', sealant: 'foam', quantity: inputs.ventCount, gapFt: inputs.ventGapFt },
    { site: 'chases', name: 'Open chases', sealant: 'foam', quantity: inputs.chaseCount, gapFt: inputs.chaseGapFt },
    {
      site: 'rim-joist',
      name: 'Rim joist',
      sealant: 'foam',
      quantity: inputs.rimJoistFt,
      isLength: true,
      gapFt: inputs.rimSeamCount,
    },
    { site: 'hatches', name: 'Attic hatches', sealant: 'caulk', quantity: inputs.hatchCount, gapFt: inputs.hatchGapFt },
    { site: 'windows', name: 'Windows', sealant: 'caulk', quantity: inputs.windowCount, gapFt: inputs.windowGapFt },
    { site: 'doors', name: 'Doors', sealant: 'caulk', quantity: inputs.doorCount, gapFt: inputs.doorGapFt },
    {
      site: 'baseboards',
      name: 'Baseboards',
      sealant: 'caulk',
      quantity: inputs.baseboardFt,
      isLength: true,
      gapFt: 1,
    },
    { site: 'flues', name: 'Flues', sealant: 'fire', quantity: inputs.flueCount, gapFt: inputs.flueGapFt },
  ];
  return leaks.filter(({ quantity }) => quantity > 0);
}
