import { getZoneName, getZoneNumber, type ClimateZone } from '../../../data/climateZones';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { Notice } from '../../estimate';
import type { SelectedBatt } from '../../shared/battChoice';
import { KRAFT_FACING_NOTICE } from '../notices';

/** IRC R702.7: the least exterior foam R behind a Class II retarder, over 2×4 and deeper studs, by zone number. */
const MIN_SHEATHING_R: Record<number, [twoByFourR: number, twoBySixR: number]> = {
  3: [2, 2],
  4: [3, 5],
  5: [3, 5],
  6: [3, 5],
  7: [5, 7.5],
  8: [7.5, 10],
};
const MAX_TWO_BY_FOUR_DEPTH_IN = 4;

const DRYING_NOTICE: Notice = {
  tone: 'info',
  title: 'Let the wall dry inward',
  body: 'Foam outside the studs slows drying to the outside, so put no polyethylene on the inside.',
};

const FITTING_NOTICE: Notice = {
  tone: 'info',
  title: 'Fit batts around wires and boxes',
  body: 'Split them around cables and notch them at boxes; stuffing loses R. Keep water pipes on the heated side.',
};

/** `sheathingR` is the R of the foam board outside the studs, or 0. */
export function listWallNotices(selected: SelectedBatt, sheathingR: number, zone: ClimateZone | null): Notice[] {
  const isFaced = selected.batt.facing === 'kraft';
  return [
    ...(isFaced ? [KRAFT_FACING_NOTICE] : []),
    ...listRetarderNotices(isFaced, zone),
    ...(sheathingR > 0 && zone !== null ? listSheathingNotices(selected.depthIn, sheathingR, zone) : []),
    ...(sheathingR > 0 ? [DRYING_NOTICE] : []),
    FITTING_NOTICE,
  ];
}

/** IRC R702.7. */
export function listRetarderNotices(isFaced: boolean, zone: ClimateZone | null): Notice[] {
  if (zone !== null && isFaced && getZoneNumber(zone) <= 2) {
    const body = 'A vapor retarder on the inside traps summer moisture in the wall. Confirm with your code office.';
    return [{ tone: 'warning', title: `Use unfaced batts in ${getZoneName(zone)}`, body }];
  }
  if (zone !== null && !isFaced && (zone === '4C' || getZoneNumber(zone) >= 5)) {
    const body = `Unfaced batts have none, and ${getZoneName(zone)} requires one on the inside. The Vapor barrier calculator gives the class.`;
    return [{ tone: 'warning', title: 'This wall needs a vapor retarder', body }];
  }
  return [];
}

function listSheathingNotices(cavityDepthIn: number, sheathingR: number, zone: ClimateZone): Notice[] {
  const minimumR = MIN_SHEATHING_R[getZoneNumber(zone)]?.[cavityDepthIn > MAX_TWO_BY_FOUR_DEPTH_IN ? 1 : 0] ?? 0;
  if (isAtLeast(sheathingR, minimumR)) {
    return [];
  }
  return [
    {
      tone: 'warning',
      title: 'This board is too thin to keep the wall dry',
      body: richText`In ${getZoneName(zone)}, foam outside these studs should reach ${toQuantity(minimumR, 'r')}, or moisture condenses behind it. Confirm with your code office.`,
    },
  ];
}
