import { richText, toQuantity } from '../../units/quantity';
import type { Notice } from '../estimate';

/** IRC R316.4, R316.5.3 and R316.5.4. */
export const FOAM_COVER_NOTICE: Notice = {
  tone: 'warning',
  title: 'Foam board needs a fire covering',
  body: richText`Use ${toQuantity(0.5, 'fractionIn')} drywall or an approved equivalent. An attic or crawl space entered only for repairs may use an ignition barrier, or board listed for use without one.`,
};

export const COMBUSTION_NOTICE: Notice = {
  tone: 'warning',
  title: 'Test fuel-burning appliances afterward',
  body: 'A tighter house can pull flue gas back down a furnace or water heater vent. Have the draft tested and fit a carbon monoxide alarm.',
};

export const GARAGE_SEPARATION_NOTICE: Notice = {
  tone: 'warning',
  title: 'Seal the garage from the house',
  body: 'Batts stop neither exhaust nor fire. Seal every gap to the living space, then cover it with fire-rated drywall. Confirm the type with your code office.',
};

export const WATER_NOTICE: Notice = {
  tone: 'warning',
  title: 'Fix water first',
  body: 'Insulation hides a leak without stopping it. Repair gutters, grading and drains before you cover the foundation.',
};

export const KRAFT_FACING_NOTICE: Notice = {
  tone: 'warning',
  title: 'Kraft facing burns',
  body: richText`Cover it with drywall, and strip it back ${toQuantity(3, 'in')} or more from flues, chimneys and anything else hot.`,
};

export const FLOOR_FACING_NOTICE: Notice = {
  tone: 'warning',
  title: 'The facing goes up, toward the heated side',
  body: 'Press it against the subfloor. Facing down, it traps moisture in the floor and leaves paper exposed to fire.',
};
