import type { NumberField } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import { createBoxLineItem, createBoxSizeField } from '../../shared/packageSizes';
import { countBays, type Takeoff } from '../../shared/packages';

export interface SupportWireInputs {
  wireSpacingIn: number;
  joistSpanFt: number;
  wiresPerBox: number;
}

/** The spacing, the span and the box size are not verified. */
const DEFAULT_WIRE_SPACING_IN = 18;
const DEFAULT_JOIST_SPAN_FT = 12;
const WIRE_BOX = { unit: 'box', stockCount: 100 } as const;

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
    createBoxSizeField('wiresPerBox', 'Wires per box', WIRE_BOX),
  ];
}

/** A wire springs between two joists, so its stock length is the next of 12, 16 and 24 in that spans the bay. */
export function takeOffSupportWires(
  areaSqFt: number,
  spacingIn: number,
  { wireSpacingIn, joistSpanFt, wiresPerBox }: SupportWireInputs,
): Takeoff & { wireCount: number } {
  const span = toQuantity(joistSpanFt, 'ft');
  const bays = toQuantity(countBays(areaSqFt / joistSpanFt, spacingIn), 'bay');
  const wiresPerBay = roundUp((joistSpanFt * 12) / wireSpacingIn) + 1;
  const wireCount = bays.value * wiresPerBay;
  const wireLengthIn = [12, 16].find(lengthIn => spacingIn <= lengthIn + 0.5) ?? 24;
  const boxes = createBoxLineItem(
    { ...WIRE_BOX, productKey: `support-wire/${wireLengthIn}`, name: `Support wires for ${wireLengthIn} in o.c.` },
    wireCount,
    wiresPerBox,
    richText`${toQuantity(wireCount, 'number')} wires, one every ${toQuantity(wireSpacingIn, 'in')}`,
  );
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
        value: toQuantity(boxes.quantity, 'box'),
        formula: richText`${bays} × ${wiresPerBay} ÷ ${toQuantity(wiresPerBox, 'number')} per box, rounded up`,
      },
    ],
    lineItems: [boxes],
  };
}
