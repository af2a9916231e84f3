import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { LineItem } from '../../estimate';
import { measureOpeningPerimeterFt, type WallAreaInputs } from '../../shared/openings';
import { createSealantLineItem, type FoamCanInputs } from '../../shared/sealants';

/** Foam for the gap around each window and door. */
export function createOpeningFoamLineItem({ openings, canYieldFt }: WallAreaInputs & FoamCanInputs): LineItem {
  const perimeterFt = measureOpeningPerimeterFt(openings);
  return {
    ...createSealantLineItem('foam-can', perimeterFt, canYieldFt),
    note: richText`${toQuantity(roundUp(perimeterFt), 'ft')} around the openings; use low-expansion foam`,
  };
}
