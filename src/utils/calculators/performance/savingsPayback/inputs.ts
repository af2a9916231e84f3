import type { AssemblyType } from '../../../data/assemblies';
import type { FuelType } from '../../../data/fuels';
import type { Area } from '../../../forms/area';
import type { ZoneInputs } from '../../shared/zoneField';

/** An optional number is an override of the default for the zone, the fuel or the assembly. */
export interface SavingsInputs extends ZoneInputs {
  area: Area;
  assemblyType: AssemblyType;
  /** Insulation only. */
  beforeR: number;
  afterR: number;
  /** Without it there is a saving but no payback period. */
  costDollars?: number;
  rebateDollars: number;
  heatingDegreeDays?: number;
  fuelType: FuelType;
  fuelPriceDollars?: number;
  efficiencyPct?: number;
  hspf: number;
  hasCooling: boolean;
  coolingDegreeDays?: number;
  seer: number;
  /** Hidden when the heating fuel is electricity, whose price then serves both. */
  electricityPriceDollars: number;
  allowsForFraming: boolean;
  bareR?: number;
}

export function isElectric(fuelType?: FuelType): boolean {
  return fuelType === 'electric' || fuelType === 'heat-pump';
}
