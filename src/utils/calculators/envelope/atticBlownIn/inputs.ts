import type { FramingSize } from '../../../data/framing';
import type { Area } from '../../../forms/area';
import type { AtticAccessoryInputs } from '../../shared/atticAccessories';
import type { Drywall } from '../../shared/ceilingLoad';
import type { ExistingInsulationInputs, Spacing } from '../../shared/commonFields';

export interface AtticInputs extends ExistingInsulationInputs, AtticAccessoryInputs {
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
  drywall: Drywall;
}
