import { getAirImpermeableMinimumR, getZoneName, getZoneNumber } from '../../../data/climateZones';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Notice } from '../../estimate';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { FOAM_REENTRY_NOTICE, THERMAL_BARRIER_NOTICE } from '../../shared/sprayFoamTakeoff';
import type { FoamLayer } from './foamLayer';
import type { SprayFoamInputs } from './inputs';

export function listFoamNotices(
  { location }: SprayFoamInputs,
  layer: FoamLayer,
  { zone }: CalculationContext,
): Notice[] {
  const isOpenCell = layer.foamType === 'open-cell';
  const notices: Notice[] = [];
  if (isOpenCell && location === 'basement') {
    notices.push({
      tone: 'warning',
      title: 'Use closed cell on a foundation',
      body: 'Open-cell foam soaks up water and lets damp air reach the cold concrete.',
    });
  }
  // IRC R702.7 includes marine 4 for walls; R806.5 does not for roofs.
  const needsRetarder = zone === null || getZoneNumber(zone) >= 5 || (zone === '4C' && location === 'wall');
  if (isOpenCell && location !== 'basement' && needsRetarder) {
    notices.push({
      tone: zone === null ? 'info' : 'warning',
      title: 'Open cell is not a vapor retarder',
      body: 'In zones 5 to 8, and in marine 4 walls, add a Class II retarder, such as vapor-retarder paint, on the heated side.',
    });
  }
  if (location === 'attic' && zone !== null && layer.rValue < getAirImpermeableMinimumR(zone)) {
    notices.push({
      tone: 'warning',
      title: 'Too thin to back with fiber',
      body: richText`An unvented roof in ${getZoneName(zone)} needs ${toQuantity(getAirImpermeableMinimumR(zone), 'r')} of foam against the deck before any batts or blown fill go below it.`,
    });
  }
  if (layer.liftCount > 1 && !isOpenCell) {
    notices.push({
      tone: 'warning',
      title: 'Let each lift cool',
      body: richText`Wait 10 to 15 minutes between lifts. A pass thicker than ${toQuantity(layer.maxLiftIn, 'fractionIn')} can scorch or catch fire unless the maker allows it.`,
    });
  }
  return [...notices, THERMAL_BARRIER_NOTICE, FOAM_REENTRY_NOTICE, ...(location === 'attic' ? CLEARANCE_NOTICES : [])];
}
