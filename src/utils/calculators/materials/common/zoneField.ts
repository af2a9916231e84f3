import { CLIMATE_ZONES, type ClimateZone } from '../../../data/climateZones';
import type { ChoiceField } from '../../../forms/fields';
import type { CalculationContext } from '../../context';

export interface ZoneInputs {
  /** "saved" follows `context.zone`. */
  zone: ClimateZone | 'saved';
}

const ZONE_OPTIONS = CLIMATE_ZONES.map(zone => ({ value: zone, label: `Zone ${zone}` }));

export function createZoneField<Inputs>(hint?: string): ChoiceField<Inputs> {
  return {
    kind: 'choice',
    key: 'zone',
    label: 'Climate zone',
    hint,
    defaultValue: 'saved',
    getOptions: (_inputs, { zone }) => [
      { value: 'saved', label: zone === null ? 'Not set' : `My zone, ${zone}` },
      ...ZONE_OPTIONS,
    ],
  };
}

/** Returns `context` with the zone chosen in the form, which takes precedence over the saved one. */
export function applyZone({ zone }: ZoneInputs, context: CalculationContext): CalculationContext {
  return zone === 'saved' ? context : { ...context, zone };
}
