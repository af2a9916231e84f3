import type { FlueType } from '../../../data/flues';
import type { FramingSize } from '../../../data/framing';
import type { Area } from '../../../forms/area';
import type { ExistingInsulationInputs, Spacing } from '../../shared/commonFields';

export type CeilingDrywall = 'half-inch' | 'sag-resistant' | 'five-eighths';

export interface AtticInputs extends ExistingInsulationInputs {
  area: Area;
  targetR: number;
  materialId: string;
  /** Selects the inverse calculation: the R-value that `bagsOnHand` reach. */
  hasBags: boolean;
  bagsOnHand: number;
  usesBagsPerThousand: boolean;
  /** Overrides from the bag in hand. */
  coverageSqFtPerBag?: number;
  bagsPerThousandSqFt?: number;
  bagWeightLb?: number;
  rPerInch?: number;
  wastePct: number;
  joistSize: FramingSize;
  spacing: Spacing;
  drywall: CeilingDrywall;
  eaveLengthFt?: number;
  lightCount: number;
  hatchCount: number;
  flues: { flueType: FlueType }[];
}
