import type { Area } from '../../../forms/area';

/** The feet of gap around one leak of each counted kind, by field key. Not verified. */
export const GAP_LENGTHS = {
  holeGapFt: { label: 'Each hole', defaultFt: 1 },
  lightGapFt: { label: 'Each light', defaultFt: 4 },
  ventGapFt: { label: 'Each fan or register', defaultFt: 3 },
  chaseGapFt: { label: 'Each chase', defaultFt: 8 },
  flueGapFt: { label: 'Each flue', defaultFt: 10 },
  hatchGapFt: { label: 'Each hatch', defaultFt: 10 },
  windowGapFt: { label: 'Each window', defaultFt: 14 },
  doorGapFt: { label: 'Each door', defaultFt: 17 },
};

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
  foamKind: 'gun-foam' | 'foam-can';
  /** Overrides of the length that one package seals. */
  foamYieldFt?: number;
  caulkYieldFt: number;
  flueSealantYieldFt: number;
  needsFoamGun: boolean;
  chaseCapSqFt: number;
  wastePct: number;
}
