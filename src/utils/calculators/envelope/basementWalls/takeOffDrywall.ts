import { SHEETS, STOCK_SHEET_SIZE, type SheetSize } from '../../../data/boards';
import type { Field } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { LineItem } from '../../estimate';
import { createDrywallLineItem, createDrywallSizeField, type DrywallSheetInputs } from '../../shared/drywall';
import { createIntegerField } from '../../shared/fieldBuilders';
import { createBoxLineItem, createBoxSizeField, type BoxedProduct } from '../../shared/packageSizes';
import { addWaste } from '../../shared/packages';

export interface DrywallInputs extends DrywallSheetInputs {
  /** Follows the size of the sheet when absent. */
  screwsPerSheet?: number;
  screwsPerBox: number;
}

export const DRYWALL_IN = 0.5;

/** The rate and the box are not verified. */
const SCREWS_PER_SQ_FT = 1;
const SCREWS: BoxedProduct = { productKey: 'drywall-screws', name: 'Drywall screws', unit: 'box', stockCount: 1000 };

function getDefaultScrewCount(drywallSize: SheetSize = STOCK_SHEET_SIZE): number {
  return SHEETS[drywallSize].areaSqFt * SCREWS_PER_SQ_FT;
}

export function createDrywallFields<Inputs extends DrywallInputs>(): Field<Inputs>[] {
  return [
    createDrywallSizeField(),
    createIntegerField('screwsPerSheet', 'Screws per sheet', {
      isOptional: true,
      max: 200,
      resetsOn: ['drywallSize'],
      getGuidance: ({ drywallSize }) => ({ prefill: getDefaultScrewCount(drywallSize) }),
    }),
    createBoxSizeField('screwsPerBox', 'Screws per box', SCREWS),
  ];
}

export function listDrywallLineItems(
  areaSqFt: number,
  wastePct: number,
  { drywallSize, screwsPerSheet = getDefaultScrewCount(drywallSize), screwsPerBox }: DrywallInputs,
): LineItem[] {
  const withWaste = toQuantity(addWaste(areaSqFt, wastePct).areaSqFt, 'sqFt');
  const sheetArea = toQuantity(SHEETS[drywallSize].areaSqFt, 'sqFt');
  const sheetCount = roundUp(withWaste.value / sheetArea.value);
  return [
    createDrywallLineItem(DRYWALL_IN, drywallSize, sheetCount, richText`${withWaste} ÷ ${sheetArea} per sheet`),
    createBoxLineItem(SCREWS, sheetCount * screwsPerSheet, screwsPerBox, `${screwsPerSheet} per sheet`),
  ];
}
