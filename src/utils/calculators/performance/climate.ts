import { CLIMATE_STATIONS, type ClimateStation } from '../../data/climateStations';
import { CLIMATE_ZONES, type ClimateZone } from '../../data/climateZones';
import type { ChoiceField, ChoiceOption } from '../../forms/fields';
import type { CalculationContext } from '../context';

export interface ZoneInputs {
  /** "remembered" follows `context.zone`. */
  zone: ClimateZone | 'remembered';
}

const ZONE_OPTIONS: ChoiceOption[] = CLIMATE_ZONES.map(zone => ({
  value: zone,
  label: `Zone ${zone}`,
  description: `Like ${CLIMATE_STATIONS[zone].name}`,
}));

export function createZoneField<Inputs extends ZoneInputs>(): ChoiceField<Inputs> {
  return {
    kind: 'choice',
    key: 'zone',
    label: 'Climate zone',
    defaultValue: 'remembered',
    getOptions: (_inputs, { zone }) => [
      { value: 'remembered', label: zone ? `My zone, ${zone}` : 'Not chosen yet' },
      ...ZONE_OPTIONS,
    ],
  };
}

/** Returns the zone chosen in the form, else the remembered one, else null. */
export function getZone({ zone = 'remembered' }: Partial<ZoneInputs>, context: CalculationContext): ClimateZone | null {
  return zone === 'remembered' ? context.zone : zone;
}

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
