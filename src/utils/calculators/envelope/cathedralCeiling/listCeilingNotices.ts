import { getZoneNumber } from '../../../data/climateZones';
import { getCeilingMinimumR } from '../../../data/codeMinimums';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Notice } from '../../estimate';
import { leavesVoid } from '../../shared/battChoice';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { THERMAL_BARRIER_NOTICE } from '../../shared/sprayFoamTakeoff';
import { listSprayingNotices } from '../foamProduct';
import { KRAFT_FACING_NOTICE } from '../notices';
import { needsRigidBaffles, type Bay } from './fillBay';
import { getFoamType, isFoam, type CathedralInputs } from './inputs';

const ALLOWANCE_R = 30;

const ALLOWANCE_NOTICE: Notice = {
  tone: 'info',
  title: richText`Code has a limited ${toQuantity(ALLOWANCE_R, 'r')} allowance`,
  body: richText`Where the full R cannot fit, the IECC accepts ${toQuantity(ALLOWANCE_R, 'r')}, uncompressed, on up to ${toQuantity(500, 'sqFt')} or 20% of the insulated ceiling, whichever is less. Confirm with your code office.`,
};

export function listCeilingNotices(
  inputs: CathedralInputs,
  bay: Bay,
  { zone, codeEdition }: CalculationContext,
): Notice[] {
  const isShortOfTarget = bay.totalR < inputs.targetR;
  const isVented = inputs.roofType === 'vented';
  const foamType = getFoamType(inputs);
  const notices: Notice[] = [];
  if (bay.fillR === 0) {
    notices.push({
      tone: 'warning',
      title: 'No stock batt fits',
      body: richText`The bay leaves ${toQuantity(bay.roomIn, 'fractionIn')}, and the thinnest batt is ${toQuantity(3.5, 'fractionIn')}.`,
    });
  }
  if (isShortOfTarget && isVented && zone === null) {
    notices.push({
      tone: 'info',
      title: 'An unvented roof may also work',
      body: 'It depends on the climate. Tap “Look up my zone” to see it among the options.',
    });
  }
  if (zone === null ? isShortOfTarget : bay.totalR < getCeilingMinimumR(zone, codeEdition)) {
    notices.push(ALLOWANCE_NOTICE);
  }
  if (needsRigidBaffles(bay)) {
    notices.push({
      tone: 'warning',
      title: 'Use rigid baffles',
      body: isFoam(inputs.material)
        ? 'The foam is sprayed onto the baffles, not the deck. Seal their joints first, or it expands into the vent gap.'
        : 'This fill presses on the baffles. Thin foam ones collapse and close the vent gap.',
    });
  }
  if (!isVented) {
    const needsCoating = inputs.material === 'open-cell' && zone !== null && getZoneNumber(zone) >= 5;
    notices.push({
      tone: 'warning',
      title: needsCoating
        ? 'Coat the foam with a Class II vapor retarder'
        : 'No polyethylene or foil on the ceiling side',
      body: `An unvented roof must dry inward, so no Class I retarder goes below it.${needsCoating ? ' In zones 5 to 8, open-cell foam needs vapor-retarder paint.' : ''}`,
    });
  }
  if (!isVented && bay.fittedBatt && leavesVoid(bay.fittedBatt.batt, bay.roomIn)) {
    notices.push({
      tone: 'warning',
      title: 'Hold the batts against the foam',
      body: richText`They leave ${toQuantity(bay.roomIn - bay.fillDepthIn, 'fractionIn')} of the bay empty, and code wants them directly below the foam. Use support wires, or spray deeper.`,
    });
  }
  if (bay.fittedBatt?.batt.facing === 'kraft') {
    notices.push(KRAFT_FACING_NOTICE);
  }
  if (inputs.rafterSize.startsWith('i-') && bay.fittedBatt) {
    notices.push({
      tone: 'info',
      title: 'I-joist bays are wider',
      body: 'Buy full-width batts that reach the webs, or the edges stay open.',
    });
  }
  if (foamType || bay.board) {
    notices.push(THERMAL_BARRIER_NOTICE);
  }
  if (foamType) {
    notices.push(...listSprayingNotices(foamType, bay.deckFoamIn || bay.fillDepthIn));
  }
  return [...notices, ...CLEARANCE_NOTICES];
}
