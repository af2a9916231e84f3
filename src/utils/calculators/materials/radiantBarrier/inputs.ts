import type { Area } from '../../../forms/area';
import type { ZoneInputs } from '../../shared/zoneField';
import type { Spacing } from '../../shared/commonFields';
import type { StapleInputs } from '../../shared/staples';

/** Common rolls. Not verified. */
export const FOIL_ROLL_WIDTH_FT = 4;
export const FOIL_ROLL_LENGTHS_FT = [125, 250];

export interface RadiantBarrierInputs extends ZoneInputs, StapleInputs {
  area: Area;
  pitch: number;
  gableCount: number;
  /** Defaults to the attic floor's shorter side. */
  spanFt?: number;
  hasAtticDucts: boolean;
  /** In feet, as a choice value. */
  rollLength: string;
  lapIn: number;
  wastePct: number;
  spacing: Spacing;
}
