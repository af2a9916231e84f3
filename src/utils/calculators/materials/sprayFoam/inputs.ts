import type { FramingSize } from '../../../data/framing';
import type { FoamType } from '../../../data/sprayFoams';
import type { Area } from '../../../forms/area';
import type { Spacing } from '../../shared/commonFields';
import type { FoamSupplyInputs } from '../../shared/sprayFoamTakeoff';

/** Keyed by code assembly. */
export const FOAM_LOCATIONS = {
  wall: { name: 'Walls', part: 'Walls', targetKey: 'wallTargetR', defaultTargetR: 20, presets: [13, 20, 30] },
  attic: { name: 'Roof', part: 'Roof deck', targetKey: 'roofTargetR', defaultTargetR: 38, presets: [30, 38, 49, 60] },
  floor: { name: 'Floor', part: 'Floor', targetKey: 'floorTargetR', defaultTargetR: 19, presets: [13, 19, 30, 38] },
  basement: {
    name: 'Foundation',
    part: 'Foundation walls',
    targetKey: 'foundationTargetR',
    defaultTargetR: 15,
    presets: [10, 15, 19],
  },
} as const;

export type FoamLocation = keyof typeof FOAM_LOCATIONS;
type TargetKey = (typeof FOAM_LOCATIONS)[FoamLocation]['targetKey'];

export interface SprayFoamInputs extends FoamSupplyInputs, Record<TargetKey, number> {
  area: Area;
  location: FoamLocation;
  /** Converts a roof measured in plan to its sloped area. */
  pitch?: number;
  framingSize: FramingSize | 'none';
  foamType: FoamType;
  sizing: 'thickness' | 'target';
  thicknessIn: number;
  /** Board that the wall has outside its framing. It counts toward the code minimum only. */
  continuousR: number;
  /** Overrides from the product's label. */
  rPerInch?: number;
  packageBoardFt?: number;
  maxLiftIn?: number;
  deductsFraming: boolean;
  spacing: Spacing;
  covering: 'drywall' | 'coating';
  coatingSqFtPerPail: number;
  crewCount: number;
}
