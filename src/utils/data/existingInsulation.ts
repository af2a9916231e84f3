import type { MaterialColor } from '../colors';

export interface ExistingInsulation {
  name: string;
  recognition: string;
  rPerInch: number;
  densityLbPerCuFt: number;
  color: MaterialColor;
}

/** R per inch from ENERGY STAR. The batt and vermiculite densities are not verified. */
export const EXISTING_INSULATION = {
  'loose-fiberglass': {
    name: 'Loose fiberglass',
    recognition: 'Pink, yellow or white fluff',
    rPerInch: 2.5,
    densityLbPerCuFt: 0.75,
    color: 'fiberglass',
  },
  'fiberglass-batts': {
    name: 'Fiberglass batts',
    recognition: 'Pink or yellow blankets',
    rPerInch: 3.2,
    densityLbPerCuFt: 0.75,
    color: 'fiberglass',
  },
  cellulose: {
    name: 'Cellulose',
    recognition: 'Gray, like shredded newspaper',
    rPerInch: 3.7,
    densityLbPerCuFt: 2.3,
    color: 'cellulose',
  },
  'rock-wool': {
    name: 'Loose rock wool',
    recognition: 'Dense gray or off-white wool',
    rPerInch: 2.8,
    densityLbPerCuFt: 1.7,
    color: 'mineralWool',
  },
  vermiculite: {
    name: 'Vermiculite',
    recognition: 'Gray-brown or silver-gold pebbles',
    rPerInch: 2.7,
    densityLbPerCuFt: 7,
    color: 'vermiculite',
  },
} satisfies Record<string, ExistingInsulation>;

export type ExistingInsulationType = keyof typeof EXISTING_INSULATION;
