import type { Area } from '../../../forms/area';

/** The feet of gap around one leak of each counted kind, by field key, with the key of its count. Not verified. */
export const GAP_LENGTHS = {
  holeGapFt: { countKey: 'holeCount', label: 'Each hole', defaultFt: 1 },
  lightGapFt: { countKey: 'lightCount', label: 'Each light', defaultFt: 4 },
  ventGapFt: { countKey: 'ventCount', label: 'Each fan or register', defaultFt: 3 },
  chaseGapFt: { countKey: 'chaseCount', label: 'Each chase', defaultFt: 8 },
  flueGapFt: { countKey: 'flueCount', label: 'Each flue', defaultFt: 10 },
  hatchGapFt: { countKey: 'hatchCount', label: 'Each hatch', defaultFt: 10 },
  windowGapFt: { countKey: 'windowCount', label: 'Each window', defaultFt: 14 },
  doorGapFt: { countKey: 'doorCount', label: 'Each door', defaultFt: 17 },
} as const;

export type GapLengthKey = keyof typeof GAP_LENGTHS;

export interface AirSealingInputs extends Record<GapLengthKey, number> {
  sealsAttic: boolean;
  /** Undefined while the attic is left out. */
  area?: Area;
  /** Both default to an estimate from the attic's area. */
  topPlateFt?: number;
  holeCount?: number;
  lightCount: number;
  ventCount: number;
  chaseCount: number;
  flueCount: number;
  hatchCount: number;
  /** The attic calculator lists the same light covers, flue dams and hatch kits. */
  hasCoversElsewhere: boolean;
  sealsHouse: boolean;
  windowCount: number;
  doorCount: number;
  outletCount: number;
  baseboardFt: number;
  rimJoistFt: number;
  rimSeamCount: number;
  gasketsPerPack: number;
  foamKind: 'gun-foam' | 'foam-can';
  /** Overrides of the length that one package seals. */
  foamYieldFt?: number;
  caulkYieldFt: number;
  flueSealantYieldFt: number;
  needsFoamGun: boolean;
  chaseCapSqFt: number;
  wastePct: number;
}
