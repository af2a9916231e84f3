import type { NumberField } from '../../forms/fields';
import { formatCount } from '../../units/format';
import { joinRichText, richText, toQuantity, type RichText } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { LineItem } from '../estimate';
import { createIntegerField, createRowField } from './fieldBuilders';
import { createBoxLineItem, createBoxSizeField, type BoxedProduct } from './packageSizes';

export interface StapleInputs {
  stapleSpacingIn: number;
  staplesPerBox: number;
}

export interface BaffleStapleInputs extends StapleInputs {
  staplesPerBaffle: number;
}

/** The box and both rates are not verified. */
const STAPLES: BoxedProduct = { productKey: 'staples', name: 'Staples', unit: 'box', stockCount: 1250 };
const DEFAULT_FLANGE_STAPLE_SPACING_IN = 8;
const DEFAULT_STAPLES_PER_BAFFLE = 10;

export function createStapleBoxField<Inputs extends StapleInputs>(): NumberField<Inputs> {
  return createBoxSizeField('staplesPerBox', 'Staples per box', STAPLES);
}

export function createStapleSpacingField<Inputs extends StapleInputs>(defaultValue: number): NumberField<Inputs> {
  return createRowField('stapleSpacingIn', 'Staple every', 'in', { defaultValue, min: 2, max: 36 });
}

export function createFlangeStapleField<Inputs extends StapleInputs>(): NumberField<Inputs> {
  return { ...createStapleSpacingField<Inputs>(DEFAULT_FLANGE_STAPLE_SPACING_IN), hint: 'Along both flanges' };
}

export function createBaffleStapleField<Inputs extends BaffleStapleInputs>(): NumberField<Inputs> {
  return createIntegerField('staplesPerBaffle', 'Staples per baffle', {
    defaultValue: DEFAULT_STAPLES_PER_BAFFLE,
    min: 0,
    max: 50,
  });
}

function countStaples(areaSqFt: number, framingSpacingIn: number, stapleSpacingIn: number): number {
  return roundUp((areaSqFt * 144) / (framingSpacingIn * stapleSpacingIn));
}

/** Counts the staples that fix a film or foil along every framing member. */
export function createSheetStapleLineItem(
  areaSqFt: number,
  framingSpacingIn: number,
  { stapleSpacingIn, staplesPerBox }: StapleInputs,
): LineItem {
  const count = countStaples(areaSqFt, framingSpacingIn, stapleSpacingIn);
  const note = richText`${toQuantity(count, 'number')}, one every ${toQuantity(stapleSpacingIn, 'in')} of framing`;
  return createBoxLineItem(STAPLES, count, staplesPerBox, note);
}

/** Counts the staples for `facedSqFt` of faced batts and for `baffleCount` baffles. Either may be 0. */
export function createBayStapleLineItem(
  { facedSqFt, spacingIn, baffleCount = 0 }: { facedSqFt: number; spacingIn: number; baffleCount?: number },
  { stapleSpacingIn, staplesPerBox, staplesPerBaffle = 0 }: StapleInputs & Partial<BaffleStapleInputs>,
): LineItem {
  // Two flanges meet on every member, so it takes staples at half the spacing of one flange.
  const flangeStapleCount = countStaples(facedSqFt, spacingIn, stapleSpacingIn / 2);
  const baffleStapleCount = baffleCount * staplesPerBaffle;
  const terms: RichText[] = [];
  if (flangeStapleCount > 0) {
    terms.push(
      richText`${toQuantity(flangeStapleCount, 'number')}, every ${toQuantity(stapleSpacingIn, 'in')} on both flanges`,
    );
  }
  if (baffleStapleCount > 0) {
    terms.push(`${formatCount(baffleCount, 'baffle')} × ${staplesPerBaffle}`);
  }
  return createBoxLineItem(STAPLES, flangeStapleCount + baffleStapleCount, staplesPerBox, joinRichText(terms, ', + '));
}
