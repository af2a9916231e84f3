import { CLIMATE_STATIONS } from '../../data/climateStations';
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
      { value: 'remembered', label: zone ? `Zone ${zone} (default)` : 'Not chosen yet' },
      ...ZONE_OPTIONS,
    ],
  };
}

/** Returns the zone chosen in the form, else the remembered one, else null. */
export function getZone({ zone = 'remembered' }: Partial<ZoneInputs>, context: CalculationContext): ClimateZone | null {
  return zone === 'remembered' ? context.zone : zone;
}
