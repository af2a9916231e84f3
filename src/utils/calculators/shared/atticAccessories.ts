import { FLUES, type FlueType } from '../../data/flues';
import type { FieldGroup, NumberField } from '../../forms/fields';
import { richText, toQuantity } from '../../units/quantity';
import type { LineItem } from '../estimate';
import {
  createBaffleLineItem,
  createFlueDamLineItem,
  createHatchKitLineItem,
  createLightCoverLineItem,
  MIN_VENT_GAP_IN,
} from './ceilingAccessories';
import { createCountField } from './commonFields';
import { countBays } from './packages';

export interface AtticAccessoryInputs {
  eaveLengthFt?: number;
  lightCount: number;
  hatchCount: number;
  flues: { flueType: FlueType }[];
}

/** The widest spacing that the baffle for 16 in on center still spans. */
const MAX_NARROW_BAFFLE_SPACING_IN = 16.5;

export function createEaveLengthField<Inputs>(): NumberField<Inputs> {
  return {
    kind: 'number',
    key: 'eaveLengthFt',
    label: 'Vented eave length',
    hint: 'All eaves together',
    unit: 'ft',
    layout: 'row',
    isOptional: true,
    min: 0,
  };
}

export function createEaveBaffleLineItem(eaveLengthFt: number, spacingIn: number): LineItem {
  const baffleSpacingIn = spacingIn > MAX_NARROW_BAFFLE_SPACING_IN ? 24 : 16;
  return createBaffleLineItem(
    countBays(eaveLengthFt, spacingIn),
    baffleSpacingIn,
    MIN_VENT_GAP_IN,
    'One per bay at the eaves',
  );
}

export function createAtticAccessoryGroup<Inputs extends AtticAccessoryInputs>(): FieldGroup<Inputs> {
  const flueOptions = Object.entries(FLUES).map(([value, { name, clearanceIn }]) => ({
    value,
    label: name,
    description: richText`${toQuantity(clearanceIn, 'in')} clearance`,
  }));
  return {
    isAdvanced: true,
    title: 'Baffles, lights and flues',
    fields: [
      createEaveLengthField(),
      createCountField('lightCount', 'Non-IC lights'),
      createCountField('hatchCount', 'Attic hatches'),
      {
        kind: 'list',
        key: 'flues',
        label: 'Flues',
        rowLabel: 'flue',
        fields: [
          { kind: 'choice', key: 'flueType', label: 'Flue type', defaultValue: 'unknown', options: flueOptions },
        ],
      },
    ],
  };
}

/** Baffles, light covers, flue dams and hatch kits. */
export function listAtticAccessories(inputs: AtticAccessoryInputs, spacingIn: number): LineItem[] {
  const { eaveLengthFt = 0, flues } = inputs;
  const flueClearanceIn = Math.max(0, ...flues.map(({ flueType }) => FLUES[flueType].clearanceIn));
  return [
    createEaveBaffleLineItem(eaveLengthFt, spacingIn),
    createLightCoverLineItem(inputs.lightCount),
    createFlueDamLineItem(
      flues.length,
      richText`Stands ${flues.length > 1 ? 'up to ' : ''}${toQuantity(flueClearanceIn, 'in')} off the flue`,
    ),
    createHatchKitLineItem(inputs.hatchCount),
  ];
}
