import type { NumberField } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import { countBays, type Takeoff } from '../../shared/packages';

export interface SupportWireInputs {
  wireSpacingIn: number;
  joistSpanFt: number;
}

/** The spacing, the span and the box size are not verified. */
const DEFAULT_WIRE_SPACING_IN = 18;
const DEFAULT_JOIST_SPAN_FT = 12;
const WIRES_PER_BOX = 100;

export function createSupportWireFields<Inputs extends SupportWireInputs>(): NumberField<Inputs>[] {
  return [
    {
      kind: 'number',
      key: 'wireSpacingIn',
      label: 'Wire spacing',
      hint: 'Along each bay',
      unit: 'in',
      layout: 'row',
      defaultValue: DEFAULT_WIRE_SPACING_IN,
      min: 6,
      max: 24,
    },
    {
      kind: 'number',
      key: 'joistSpanFt',
      label: 'Joist span',
      hint: 'The length of one bay',
      unit: 'ft',
      layout: 'row',
      defaultValue: DEFAULT_JOIST_SPAN_FT,
      min: 2,
      max: 60,
    },
  ];
}

/** A wire springs between two joists, so its stock length is the next of 12, 16 and 24 in that spans the bay. */
export function takeOffSupportWires(
  areaSqFt: number,
  spacingIn: number,
  { wireSpacingIn, joistSpanFt }: SupportWireInputs,
): Takeoff & { wireCount: number } {
  const span = toQuantity(joistSpanFt, 'ft');
  const bays = toQuantity(countBays(areaSqFt / joistSpanFt, spacingIn), 'bay');
  const wiresPerBay = roundUp((joistSpanFt * 12) / wireSpacingIn) + 1;
  const wireCount = bays.value * wiresPerBay;
  const wires = toQuantity(wireCount, 'number');
  const boxCount = roundUp(wireCount / WIRES_PER_BOX);
  const wireLengthIn = [12, 16].find(lengthIn => spacingIn <= lengthIn + 0.5) ?? 24;
  return {
    wireCount,
    steps: [
      {
        label: 'Joist bays',
        value: bays,
        formula: richText`${toQuantity(areaSqFt, 'sqFt')} ÷ ${span} span ÷ ${toQuantity(spacingIn, 'in')}, rounded up`,
      },
      {
        label: 'Wires per bay',
        value: toQuantity(wiresPerBay, 'number'),
        formula: richText`${span} ÷ ${toQuantity(wireSpacingIn, 'in')}, rounded up, + 1 for the far end`,
      },
      {
        label: 'Wires to buy',
        value: toQuantity(boxCount, 'box'),
        formula: richText`${bays} × ${wiresPerBay} ÷ ${WIRES_PER_BOX} per box, rounded up`,
      },
    ],
    lineItems: [
      {
        productKey: `support-wire/${wireLengthIn}`,
        name: `Support wires for ${wireLengthIn} in o.c., box of ${WIRES_PER_BOX}`,
        quantity: boxCount,
        unit: 'box',
        note: richText`${wires} wires, one every ${toQuantity(wireSpacingIn, 'in')}`,
      },
    ],
  };
}
