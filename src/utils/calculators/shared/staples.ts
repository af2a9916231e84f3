import { richText, toQuantity } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { LineItem } from '../estimate';

const STAPLES_PER_BOX = 1250;

/** Counts the staples that fix a sheet along every framing member. */
export function createStapleLineItem(areaSqFt: number, framingSpacingIn: number, stapleSpacingIn: number): LineItem {
  const stapleCount = roundUp((areaSqFt * 144) / (framingSpacingIn * stapleSpacingIn));
  return {
    productKey: 'staples',
    name: 'Staples, box of 1,250',
    quantity: roundUp(stapleCount / STAPLES_PER_BOX),
    unit: 'box',
    note: richText`${toQuantity(stapleCount, 'number')}, one every ${toQuantity(stapleSpacingIn, 'in')} of framing`,
  };
}
