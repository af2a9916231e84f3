import type { ChoiceField } from '../../forms/fields';
import { richText, toQuantity } from '../../units/quantity';
import { roundToDecimals } from '../../units/rounding';
import type { Figure, Notice } from '../estimate';

export type Drywall = 'half-inch' | 'sag-resistant' | 'five-eighths';

export interface CeilingLoad {
  drywall: Drywall;
  spacingIn: number;
  addedLbPerSqFt: number;
  existingLbPerSqFt?: number;
}

/** USG's sag limits, for old and new insulation together. */
const HALF_INCH_AT_24_LIMIT_LB_PER_SQ_FT = 1.3;
const STIFF_CEILING_LIMIT_LB_PER_SQ_FT = 2.2;
/** Any wider spacing takes the limit for 24 in on center. */
const MAX_NARROW_SPACING_IN = 16.5;

export function createDrywallField<Inputs>(): ChoiceField<Inputs> {
  return {
    kind: 'choice',
    key: 'drywall',
    label: 'Ceiling drywall',
    defaultValue: 'half-inch',
    options: [
      { value: 'half-inch', label: toQuantity(0.5, 'fractionIn') },
      { value: 'sag-resistant', label: richText`${toQuantity(0.5, 'fractionIn')} sag-resistant` },
      { value: 'five-eighths', label: toQuantity(0.625, 'fractionIn') },
    ],
  };
}

/** Checks the weight of old and new insulation against the drywall's sag limit. */
export function checkCeilingLoad({ drywall, spacingIn, addedLbPerSqFt, existingLbPerSqFt = 0 }: CeilingLoad): {
  totals: Figure[];
  notices: Notice[];
} {
  const isWeakCeiling = drywall === 'half-inch' && spacingIn > MAX_NARROW_SPACING_IN;
  const limit = toQuantity(
    isWeakCeiling ? HALF_INCH_AT_24_LIMIT_LB_PER_SQ_FT : STIFF_CEILING_LIMIT_LB_PER_SQ_FT,
    'lbPerSqFt',
  );
  const load = toQuantity(roundToDecimals(addedLbPerSqFt + existingLbPerSqFt, 2), 'lbPerSqFt');
  const thickness = toQuantity(drywall === 'five-eighths' ? 0.625 : 0.5, 'fractionIn');
  const sagNotice: Notice = {
    tone: 'warning',
    title: 'The ceiling may sag',
    body: richText`${load}${existingLbPerSqFt > 0 ? ', old insulation included,' : ''} exceeds the ${limit} limit for ${thickness} drywall at ${toQuantity(spacingIn, 'in')} o.c. Confirm the drywall and the joist spacing, or use a lighter material.`,
  };
  return {
    totals: [
      { label: 'Ceiling load', value: load },
      { label: 'Drywall limit', value: limit },
    ],
    notices: load.value > limit.value ? [sagNotice] : [],
  };
}
