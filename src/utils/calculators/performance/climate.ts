import { CLIMATE_STATIONS, type ClimateStation } from '../../data/climateStations';
import type { CalculationContext } from '../context';
import { getZone, type ZoneInputs } from '../shared/zoneField';

export function findStation(inputs: Partial<ZoneInputs>, context: CalculationContext): ClimateStation | undefined {
  const zone = getZone(inputs, context);
  return zone ? CLIMATE_STATIONS[zone] : undefined;
}

/** Says where a climate figure comes from. `typedValue` is the user's override, if any. */
export function describeClimateSource(
  typedValue: number | undefined,
  inputs: ZoneInputs,
  context: CalculationContext,
): string {
  const zone = getZone(inputs, context);
  return typedValue === undefined && zone ? `Zone ${zone} default, from ${CLIMATE_STATIONS[zone].name}` : 'Your figure';
}
