import type { Area } from '../../../forms/area';
import type { ExistingInsulationInputs } from '../../shared/commonFields';
import type { ZoneInputs } from '../../shared/zoneField';

/** A 22 × 30 in hatch, and stairs in a 22½ × 54 in opening. */
export const HATCH_AREAS_SQ_FT = { none: 0, hatch: 4.58, stairs: 8.44 };

export interface ExistingRInputs extends ExistingInsulationInputs, ZoneInputs {
  area: Area;
  /** The share of the floor, the hatch aside, that has no insulation. */
  gapPct: number;
  hatchType: keyof typeof HATCH_AREAS_SQ_FT;
  hatchR: number;
  /** Overrides of the reference values. */
  hatchAreaSqFt?: number;
  rPerInch?: number;
  bareR: number;
}
