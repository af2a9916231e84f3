import { formatCount } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import type { LineItem } from '../../estimate';
import { hasFacedBatts } from '../../shared/battFields';
import { createBoardTapeLineItem, createCapFastenerLineItem } from '../../shared/boardAccessories';
import { mergeLineItems } from '../../shared/mergeLineItems';
import type { Takeoff } from '../../shared/packages';
import { createBayStapleLineItem } from '../../shared/staples';
import { createOpeningFoamLineItem } from '../wallBatts/openingFoam';
import type { GarageInputs } from './inputs';
import type { PartPlan } from './planParts';

/** Puts each product on one line. Tape, fasteners and staples are counted once for the job, since parts share a box. */
export function combineLineItems(inputs: GarageInputs, plans: PartPlan[]): LineItem[] {
  const lineItems = mergeLineItems(plans.flatMap(plan => plan.lineItems));
  const sheetCount = lineItems.reduce((sum, { unit, quantity }) => sum + (unit === 'sheet' ? quantity : 0), 0);
  const stapledSqFt = plans
    .filter(({ part }) => part !== 'floor' && part !== 'ceiling')
    .reduce((sum, { areaSqFt }) => sum + areaSqFt, 0);
  const stapledParts = {
    facedSqFt: hasFacedBatts(inputs) ? stapledSqFt : 0,
    spacingIn: Number(inputs.spacing),
    baffleCount: plans.reduce((sum, { baffleCount = 0 }) => sum + baffleCount, 0),
  };
  const accessories = [
    ...(sheetCount > 0
      ? [createBoardTapeLineItem(sheetCount, inputs), createCapFastenerLineItem(sheetCount, inputs)]
      : []),
    createBayStapleLineItem(stapledParts, inputs),
    createOpeningFoamLineItem(inputs),
  ];
  const accessoryKeys = new Set(accessories.map(({ productKey }) => productKey));
  return [...lineItems.filter(({ productKey }) => !accessoryKeys.has(productKey)), ...accessories];
}

export function takeOffDoorKits({
  singleDoorCount,
  doubleDoorCount,
  kitsPerDoubleDoor,
}: GarageInputs): Takeoff & { kitCount: number } {
  const kitCount = singleDoorCount + kitsPerDoubleDoor * doubleDoorCount;
  const terms = [
    ...(singleDoorCount > 0 ? [`${singleDoorCount} single × 1 kit`] : []),
    ...(doubleDoorCount > 0 ? [`${doubleDoorCount} double × ${formatCount(kitsPerDoubleDoor, 'kit')}`] : []),
  ];
  return {
    kitCount,
    steps: kitCount > 0 ? [{ label: 'Door kits', value: toQuantity(kitCount, 'kit'), formula: terms.join(' + ') }] : [],
    lineItems: [
      {
        productKey: 'garage-door-kit',
        name: 'Garage door insulation kit',
        quantity: kitCount,
        unit: 'kit',
        note: richText`A single door is up to ${toQuantity(9, 'ft')} wide`,
      },
    ],
  };
}
