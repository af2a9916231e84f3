import type { Field } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { LineItem, Notice } from '../../estimate';
import { getDensePackMaterial } from '../../shared/densePackFields';
import { deductFraming, takeOffDensePack } from '../../shared/densePackTakeoff';
import { createRowField } from '../../shared/fieldBuilders';
import type { AtticLayers } from './planAtticLayers';

export interface LevelingInputs {
  levelingLbPerCuFt: number;
  /** From the bag in hand. */
  levelingBagWeightLb?: number;
}

/** Settled loose cellulose: 0.56 lb per sq ft over 5.3 in, in the R-19 row of the generic chart. */
const DEFAULT_LEVELING_LB_PER_CU_FT = 1.27;

export function createLevelingFields<Inputs extends LevelingInputs>(): Field<Inputs>[] {
  return [
    createRowField('levelingLbPerCuFt', 'Leveling density', 'lbPerCuFt', {
      hint: 'Loose cellulose in the bays',
      defaultValue: DEFAULT_LEVELING_LB_PER_CU_FT,
      min: 0.5,
      max: 4,
    }),
    createRowField('levelingBagWeightLb', 'Leveling bag weight', 'lb', {
      isOptional: true,
      min: 5,
      max: 100,
      getGuidance: (_inputs, context) => ({ prefill: getDensePackMaterial({}, context).bagWeightLb }),
    }),
  ];
}

/** Buys loose cellulose, which pours by hand, for the empty depth under a crosswise layer. */
export function takeOffLeveling(
  { levelingIn }: AtticLayers,
  areaSqFt: number,
  spacingIn: number,
  { levelingLbPerCuFt, levelingBagWeightLb }: LevelingInputs,
  context: CalculationContext,
): { lineItems: LineItem[]; notices: Notice[] } {
  if (levelingIn === 0) {
    return { lineItems: [], notices: [] };
  }
  const bayArea = toQuantity(deductFraming(areaSqFt, spacingIn).areaSqFt, 'sqFt');
  const depth = toQuantity(levelingIn, 'fractionIn');
  const { lineItems } = takeOffDensePack(
    getDensePackMaterial({ bagWeightLb: levelingBagWeightLb }, context),
    bayArea.value,
    levelingIn,
    levelingLbPerCuFt,
  );
  const note = richText`To level the bays: ${bayArea} × ${depth} × ${toQuantity(levelingLbPerCuFt, 'lbPerCuFt')}`;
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
