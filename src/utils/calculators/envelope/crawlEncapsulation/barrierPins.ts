import type { NumberField } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { LineItem } from '../../estimate';
import { createRowField } from '../../shared/fieldBuilders';
import { createBoxLineItem, createBoxSizeField, type BoxedProduct } from '../../shared/packageSizes';

export interface PinInputs {
  pinSpacingIn: number;
  pinsPerBox: number;
}

/** The spacing and the box are not verified. */
const DEFAULT_PIN_SPACING_IN = 24;
const PINS: BoxedProduct = { productKey: 'barrier-pins', name: 'Barrier wall pins', unit: 'box', stockCount: 100 };

export function createPinFields<Inputs extends PinInputs>(): NumberField<Inputs>[] {
  return [
    createRowField('pinSpacingIn', 'Barrier pin spacing', 'in', {
      hint: 'Along the walls',
      defaultValue: DEFAULT_PIN_SPACING_IN,
      min: 6,
      max: 96,
    }),
    createBoxSizeField('pinsPerBox', 'Pins per box', PINS),
  ];
}

export function createPinLineItem(perimeterFt: number, { pinSpacingIn, pinsPerBox }: PinInputs): LineItem {
  const pinCount = roundUp((perimeterFt * 12) / pinSpacingIn);
  const note = richText`${toQuantity(pinCount, 'number')} pins, one every ${toQuantity(pinSpacingIn, 'in')}`;
  return createBoxLineItem(PINS, pinCount, pinsPerBox, note);
}
