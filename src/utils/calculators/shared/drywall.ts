import { SHEETS, STOCK_SHEET_SIZE, type SheetSize } from '../../data/boards';
import type { ChoiceField } from '../../forms/fields';
import { formatTradeSize } from '../../units/format';
import type { RichText } from '../../units/quantity';
import type { LineItem } from '../estimate';
import { getSizedProductKey } from './packageSizes';
import { createSheetSizeField } from './rigidBoard';

export interface DrywallSheetInputs {
  drywallSize: SheetSize;
}

export function createDrywallSizeField<Inputs extends DrywallSheetInputs>(): ChoiceField<Inputs> {
  return createSheetSizeField('drywallSize', 'Drywall sheet', ['4x8', '4x10', '4x12']);
}

export function createDrywallLineItem(
  thicknessIn: number,
  drywallSize: SheetSize,
  sheetCount: number,
  note: RichText,
): LineItem {
  const { name, areaSqFt } = SHEETS[drywallSize];
  return {
    productKey: getSizedProductKey(`drywall/${thicknessIn}`, drywallSize, STOCK_SHEET_SIZE),
    name: `Drywall, ${formatTradeSize(thicknessIn)}, ${name}`,
    quantity: sheetCount,
    unit: 'sheet',
    packageAreaSqFt: areaSqFt,
    note,
  };
}
