import type { FramingSize } from '../../../data/framing';
import type { Spacing } from '../../shared/commonFields';
import type { WallAreaInputs } from '../../shared/openings';

/** Keyed by code assembly. */
export const WOOL_LOCATIONS = { wall: { name: 'Walls' }, floor: { name: 'Floor' }, attic: { name: 'Ceiling' } };

export interface MineralWoolInputs extends WallAreaInputs {
  location: keyof typeof WOOL_LOCATIONS;
  purpose: 'thermal' | 'acoustic';
  framingSize: FramingSize;
  spacing: Spacing;
  /** The id of a `BattStack` that fits the cavity. */
  stackId: string;
  /** From the bags in hand. The second is for a stack of two different batts. */
  packageAreaSqFt?: number;
  secondPackageAreaSqFt?: number;
  wastePct: number;
  /** Board that the wall has outside its framing. It counts toward the code minimum only. */
  continuousR: number;
  needsKnife: boolean;
}
