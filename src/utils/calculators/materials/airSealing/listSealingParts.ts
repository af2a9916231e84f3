import { SHEET_AREA_SQ_FT } from '../../../data/boards';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { LineItem } from '../../estimate';
import {
  createFlueDamLineItem,
  createHatchKitLineItem,
  createLightCoverLineItem,
} from '../../shared/ceilingAccessories';
import { createBoxLineItem, type BoxedProduct } from '../../shared/packageSizes';
import { createSheetLineItem } from '../../shared/rigidBoard';
import type { AirSealingInputs } from './inputs';

/** The pack size is not verified. */
export const GASKETS: BoxedProduct = {
  productKey: 'outlet-gaskets',
  name: 'Outlet and switch gaskets',
  unit: 'pack',
  stockCount: 12,
};

export function createGasketLineItem({ outletCount, gasketsPerPack }: AirSealingInputs): LineItem {
  return createBoxLineItem(GASKETS, outletCount, gasketsPerPack, `${outletCount} needed`);
}

/** Returns the covers, flashing, gaskets and weatherstrip. Covers use the attic calculator's product keys. */
export function listSealingParts(inputs: AirSealingInputs): LineItem[] {
  const { flueCount, doorCount } = inputs;
  const covers: LineItem[] = [
    { ...createLightCoverLineItem(inputs.lightCount), note: 'One per recessed light' },
    createHatchKitLineItem(inputs.hatchCount),
    createFlueDamLineItem(flueCount, 'One per flue'),
  ];
  const parts: LineItem[] = [
    ...(inputs.hasCoversElsewhere ? [] : covers),
    {
      productKey: 'flue-flashing',
      name: 'Sheet metal flashing, 24 × 36 in',
      quantity: flueCount,
      unit: 'sheet',
      note: 'Closes the gap around each flue',
    },
    {
      ...createSheetLineItem('polyiso', 1, roundUp((inputs.chaseCount * inputs.chaseCapSqFt) / SHEET_AREA_SQ_FT)),
      note: richText`${toQuantity(inputs.chaseCapSqFt, 'sqFt')} to cap each chase`,
    },
    {
      productKey: 'door-weatherstrip',
      name: 'Door weatherstrip set',
      quantity: doorCount,
      unit: 'set',
      note: 'One per door',
    },
    { productKey: 'door-sweep', name: 'Door sweep', quantity: doorCount, unit: 'each', note: 'One per door' },
    {
      productKey: 'window-weatherstrip',
      name: 'Window weatherstrip, 17 ft',
      quantity: inputs.windowCount,
      unit: 'roll',
      note: 'One per window',
    },
    createGasketLineItem(inputs),
  ];
  return parts.filter(({ quantity }) => quantity > 0);
}
