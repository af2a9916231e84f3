import { richText, toQuantity } from '../../../units/quantity';
import type { LineItem } from '../../estimate';
import { mergeLineItems } from '../../shared/mergeLineItems';
import type { Takeoff } from '../../shared/packages';
import { createBoardTapeLineItem, createCapFastenerLineItem } from '../../shared/rigidBoard';
import { listWallAccessories } from '../wallBatts/wallAccessories';
import type { GarageInputs } from './inputs';
import type { PartPlan } from './planParts';

export function hasFacedBatts({ material, facing }: GarageInputs): boolean {
  return material === 'fiberglass' && facing === 'kraft';
}

/** Puts each product on one line. Tape, fasteners and staples are counted once for the job, since parts share a box. */
export function combineLineItems(inputs: GarageInputs, plans: PartPlan[]): LineItem[] {
  const lineItems = mergeLineItems(plans.flatMap(plan => plan.lineItems));
  const sheetCount = lineItems.reduce((sum, { unit, quantity }) => sum + (unit === 'sheet' ? quantity : 0), 0);
  const stapledSqFt = plans
    .filter(({ part }) => part !== 'floor' && part !== 'ceiling')
    .reduce((sum, { areaSqFt }) => sum + areaSqFt, 0);
  const accessories = [
    createBoardTapeLineItem(sheetCount),
    createCapFastenerLineItem(sheetCount),
    ...listWallAccessories(hasFacedBatts(inputs), stapledSqFt, Number(inputs.spacing), inputs.openings),
  ];
  const accessoryKeys = new Set(accessories.map(({ productKey }) => productKey));
  return [...lineItems.filter(({ productKey }) => !accessoryKeys.has(productKey)), ...accessories];
}

export function takeOffDoorKits({ singleDoorCount, doubleDoorCount }: GarageInputs): Takeoff & { kitCount: number } {
  const kitCount = singleDoorCount + 2 * doubleDoorCount;
  const terms = [
    ...(singleDoorCount > 0 ? [`${singleDoorCount} single × 1 kit`] : []),
    ...(doubleDoorCount > 0 ? [`${doubleDoorCount} double × 2 kits`] : []),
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
        note: richText`One kit covers a door up to ${toQuantity(9, 'ft')} wide`,
      },
    ],
  };
}
