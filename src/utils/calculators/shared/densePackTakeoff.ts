import { FRAMING_THICKNESS_IN } from '../../data/framing';
import type { LooseFillMaterial } from '../../data/looseFillMaterials';
import { richText, toQuantity } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { Step } from '../estimate';
import { createBagLineItem } from './looseFill';
import type { Takeoff } from './packages';

/** NREL Standard Work Specifications 4.1103.1. */
export const DENSE_PACK_CELLULOSE_LB_PER_CU_FT = 3.5;

/** Deducts the studs, joists or rafters from a framed area. */
export function deductFraming(areaSqFt: number, spacingIn: number): { areaSqFt: number; step: Step } {
  const bayWidthIn = spacingIn - FRAMING_THICKNESS_IN;
  const cavityAreaSqFt = (areaSqFt * bayWidthIn) / spacingIn;
  const formula = richText`${toQuantity(areaSqFt, 'sqFt')} × ${toQuantity(bayWidthIn, 'fractionIn')} bay ÷ ${toQuantity(spacingIn, 'in')} spacing`;
  return {
    areaSqFt: cavityAreaSqFt,
    step: { label: 'Less framing', value: toQuantity(cavityAreaSqFt, 'sqFt'), formula },
  };
}

/** Cavity volume × density = pounds, then whole bags. */
export function takeOffDensePack(
  material: LooseFillMaterial,
  cavityAreaSqFt: number,
  depthIn: number,
  densityLbPerCuFt: number,
): Takeoff & { weightLb: number; bagCount: number } {
  const volume = toQuantity((cavityAreaSqFt * depthIn) / 12, 'cuFt');
  const weight = toQuantity(volume.value * densityLbPerCuFt, 'lb');
  const bagCount = roundUp(weight.value / material.bagWeightLb);
  return {
    weightLb: weight.value,
    bagCount,
    steps: [
      {
        label: 'Cavity volume',
        value: volume,
        formula: richText`${toQuantity(cavityAreaSqFt, 'sqFt')} × ${toQuantity(depthIn, 'fractionIn')} deep`,
      },
      { label: 'Weight', value: weight, formula: richText`${volume} × ${toQuantity(densityLbPerCuFt, 'lbPerCuFt')}` },
      {
        label: 'Bags to buy',
        value: toQuantity(bagCount, 'bag'),
        formula: richText`${weight} ÷ ${toQuantity(material.bagWeightLb, 'lb')} per bag, rounded up`,
      },
    ],
    lineItems: [createBagLineItem(material, bagCount)],
  };
}
