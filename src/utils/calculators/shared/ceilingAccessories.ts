import { FIXTURE_CLEARANCE_IN, FLUES, type FlueType } from '../../data/flues';
import type { NumberField } from '../../forms/fields';
import { formatText } from '../../units/format';
import { richText, toQuantity, type RichText } from '../../units/quantity';
import type { LineItem, Notice } from '../estimate';
import { createRowField } from './fieldBuilders';

const BAFFLE_LENGTH_FT = 4;
/** IRC R806.3. */
export const MIN_VENT_GAP_IN = 1;

function getClearance(flueType: FlueType): RichText {
  return toQuantity(FLUES[flueType].clearanceIn, 'in');
}

/** Every attic and ceiling result carries these, whether or not any fixtures were counted. */
export const CLEARANCE_NOTICES: Notice[] = [
  {
    tone: 'warning',
    title: richText`Keep ${toQuantity(FIXTURE_CLEARANCE_IN, 'in')} clear of non-IC lights`,
    body: 'Put nothing on top. Only a fixture marked IC may be buried; no mark means non-IC.',
  },
  {
    tone: 'warning',
    title: 'Dam every flue with sheet metal',
    body: richText`Leave ${getClearance('b-vent')} at B-vents and chimneys, ${getClearance('single-wall-gas')} at single-wall gas, ${getClearance('type-l')} at Type L, and ${getClearance('unknown')} at wood, oil or unknown pipe. A larger figure on the label governs.`,
  },
];

export function createVentGapField<Inputs>(): NumberField<Inputs> {
  return {
    kind: 'number',
    key: 'ventGapIn',
    label: 'Vent gap',
    hint: 'Air under the roof deck',
    unit: 'in',
    layout: 'row',
    defaultValue: MIN_VENT_GAP_IN,
    min: MIN_VENT_GAP_IN,
    minMessage: richText`Code needs at least ${toQuantity(MIN_VENT_GAP_IN, 'in')} of air under the deck`,
  };
}

export function createBaffleLengthField<Inputs extends { baffleLengthFt: number }>(): NumberField<Inputs> {
  return createRowField('baffleLengthFt', 'Baffle length', 'ft', { defaultValue: BAFFLE_LENGTH_FT, min: 1, max: 12 });
}

export function createBaffleLineItem(
  count: number,
  spacingIn: number,
  depthIn: number,
  note: RichText,
  type: 'standard' | 'rigid' = 'standard',
): LineItem {
  const depth = formatText(toQuantity(depthIn, 'fractionIn'), 'us');
  return {
    productKey: `${type === 'rigid' ? 'rigid-baffle' : 'baffle'}/${spacingIn}/${depthIn}`,
    name: `${type === 'rigid' ? 'Rigid vent' : 'Vent'} baffle, ${depth} deep, for ${spacingIn} in o.c.`,
    quantity: count,
    unit: 'each',
    note,
  };
}

export function createLightCoverLineItem(count: number): LineItem {
  return {
    productKey: 'light-cover',
    name: 'Recessed light cover',
    quantity: count,
    unit: 'each',
    note: 'One per non-IC light',
  };
}

export function createFlueDamLineItem(count: number, note: RichText = 'One per flue'): LineItem {
  return { productKey: 'flue-dam', name: 'Sheet metal flue dam', quantity: count, unit: 'each', note };
}

export function createHatchKitLineItem(count: number): LineItem {
  return {
    productKey: 'hatch-kit',
    name: 'Attic hatch kit',
    quantity: count,
    unit: 'kit',
    note: 'Dam, cover and weatherstrip',
  };
}
