import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { LineItem, Notice } from '../../estimate';
import { deductFraming, takeOffDensePack } from '../../shared/densePackTakeoff';
import { getMaterial } from '../../shared/looseFill';
import type { AtticLayers } from './planAtticLayers';

/** Settled loose cellulose: 0.56 lb per sq ft over 5.3 in, in the R-19 row of the generic chart. */
export const LEVELING_LB_PER_CU_FT = 1.27;

/** Buys loose cellulose, which pours by hand, for the empty depth under a crosswise layer. */
export function takeOffLeveling(
  { levelingIn }: AtticLayers,
  areaSqFt: number,
  spacingIn: number,
  context: CalculationContext,
): { lineItems: LineItem[]; notices: Notice[] } {
  if (levelingIn === 0) {
    return { lineItems: [], notices: [] };
  }
  const bayArea = toQuantity(deductFraming(areaSqFt, spacingIn).areaSqFt, 'sqFt');
  const depth = toQuantity(levelingIn, 'fractionIn');
  const { lineItems } = takeOffDensePack(
    getMaterial(context, 'cellulose'),
    bayArea.value,
    levelingIn,
    LEVELING_LB_PER_CU_FT,
  );
  const note = richText`To level the bays: ${bayArea} × ${depth} × ${toQuantity(LEVELING_LB_PER_CU_FT, 'lbPerCuFt')}`;
  return {
    lineItems: lineItems.map(lineItem => ({ ...lineItem, note })),
    notices: [
      {
        tone: 'warning',
        title: 'Level the bays first',
        body: richText`No batt fills the last ${depth} under the crosswise layer, and cold air would run through it. Pour in the loose cellulose listed below; its R is not counted.`,
      },
    ],
  };
}
