import type { NumberField } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { Takeoff } from '../../shared/packages';

/** The spacing and the box size are not verified. */
const DEFAULT_WIRE_SPACING_IN = 18;
const WIRES_PER_BOX = 100;

export function createWireSpacingField<Inputs>(): NumberField<Inputs> {
  return {
    kind: 'number',
    key: 'wireSpacingIn',
    label: 'Wire spacing',
    hint: 'Along each bay',
    unit: 'in',
    layout: 'row',
    defaultValue: DEFAULT_WIRE_SPACING_IN,
    min: 6,
    max: 24,
  };
}

/** A wire springs between two joists, so its stock length is the next of 12, 16 and 24 in that spans the bay. */
export function takeOffSupportWires(
  areaSqFt: number,
  spacingIn: number,
  wireSpacingIn: number,
): Takeoff & { wireCount: number } {
  const bayLength = toQuantity((areaSqFt * 12) / spacingIn, 'ft');
  const wireCount = roundUp((bayLength.value * 12) / wireSpacingIn);
  const wires = toQuantity(wireCount, 'number');
  const boxCount = roundUp(wireCount / WIRES_PER_BOX);
  const wireLengthIn = [12, 16].find(lengthIn => spacingIn <= lengthIn + 0.5) ?? 24;
  return {
    wireCount,
    steps: [
      {
        label: 'Length of all bays',
        value: bayLength,
        formula: richText`${toQuantity(areaSqFt, 'sqFt')} ÷ ${toQuantity(spacingIn, 'in')} spacing`,
      },
      {
        label: 'Support wires',
        value: wires,
        formula: richText`${bayLength} ÷ ${toQuantity(wireSpacingIn, 'in')}, rounded up`,
      },
      {
        label: 'Wires to buy',
        value: toQuantity(boxCount, 'box'),
        formula: richText`${wires} ÷ ${WIRES_PER_BOX} per box, rounded up`,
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
