import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { LineItem } from '../../estimate';
import { createStapleLineItem } from '../../shared/staples';
import type { Opening } from '../../shared/openings';
import { createSealantLineItem } from '../../shared/sealants';

/** Not verified. */
const STAPLE_SPACING_IN = 8;

/** Staples for both flanges of a faced batt, and foam for the gap around each window and door. */
export function listWallAccessories(
  isFaced: boolean,
  areaSqFt: number,
  spacingIn: number,
  openings: Opening[],
): LineItem[] {
  const openingPerimeterFt = openings.reduce(
    (sum, { widthFt, heightFt, count }) => sum + 2 * (widthFt + heightFt) * count,
    0,
  );
  return [
    {
      // Two flanges meet on every stud, so a stud takes staples at half the spacing of one flange.
      ...createStapleLineItem(isFaced ? areaSqFt : 0, spacingIn, STAPLE_SPACING_IN / 2),
      note: richText`Every ${toQuantity(STAPLE_SPACING_IN, 'in')} on both flanges`,
    },
    {
      ...createSealantLineItem('foam-can', openingPerimeterFt),
      note: richText`${toQuantity(roundUp(openingPerimeterFt), 'ft')} around the openings; use low-expansion foam`,
    },
  ];
}
