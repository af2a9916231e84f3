import type { ClimateZone } from '../data/climateZones';
import type { CodeEdition } from '../data/codeMinimums';
import type { LooseFillMaterial } from '../data/looseFillMaterials';
import type { PriceIndex } from '../pricing/priceLineItems';

/** Everything a calculator may read besides its inputs. */
export interface CalculationContext {
  /** The bundled materials, followed by the user's own. */
  materials: LooseFillMaterial[];
  prices: PriceIndex;
  zone: ClimateZone | null;
  codeEdition: CodeEdition;
  /** The local calendar date, as "yyyy-MM-dd". */
  today: string;
  /** The bags that the job's calculations buy, when there are any. */
  jobBagCount?: number;
}
