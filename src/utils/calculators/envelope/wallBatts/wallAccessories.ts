import type { Batt } from '../../../data/batts';
import { getZoneName, getZoneNumber } from '../../../data/climateZones';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { LineItem, Notice } from '../../estimate';
import { createStapleLineItem } from '../../shared/staples';
import type { Board } from '../../shared/continuousBoard';
import type { Opening } from '../../shared/openings';
import { createSealantLineItem } from '../../shared/sealants';

/** Not verified. */
const STAPLE_SPACING_IN = 8;

export const KRAFT_FACING_NOTICE: Notice = {
  tone: 'warning',
  title: 'Kraft facing burns',
  body: richText`Cover it with drywall, and strip it back ${toQuantity(3, 'in')} or more from flues, chimneys and anything else hot.`,
};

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

/** IRC R702.7. */
export function listWallNotices(batt: Batt, board: Board | undefined, { zone }: CalculationContext): Notice[] {
  const isFaced = batt.facing === 'kraft';
  const notices: Notice[] = isFaced ? [KRAFT_FACING_NOTICE] : [];
  if (zone !== null && isFaced && getZoneNumber(zone) <= 2) {
    notices.push({
      tone: 'warning',
      title: `Use unfaced batts in ${getZoneName(zone)}`,
      body: 'A vapor retarder on the inside traps summer moisture in the wall. Confirm with your code office.',
    });
  }
  if (zone !== null && !isFaced && (zone === '4C' || getZoneNumber(zone) >= 5)) {
    notices.push({
      tone: 'warning',
      title: 'This wall needs a vapor retarder',
      body: `Unfaced batts have none, and ${getZoneName(zone)} requires one on the inside. The Vapor barrier calculator gives the class.`,
    });
  }
  if (board) {
    notices.push({
      tone: 'info',
      title: 'Let the wall dry inward',
      body: 'Foam outside the studs slows drying to the outside, so put no polyethylene on the inside.',
    });
  }
  return [
    ...notices,
    {
      tone: 'info',
      title: 'Fit batts around wires and boxes',
      body: 'Split them around cables and notch them at boxes; stuffing loses R. Keep water pipes on the heated side.',
    },
  ];
}
