import type { Area } from '../../../forms/area';

export interface AirSealingInputs {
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
  wastePct: number;
}
