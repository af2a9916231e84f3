import {
  BOARD_TYPES,
  BOARDS,
  SHEETS,
  STOCK_SHEET_SIZE,
  type BoardType,
  type SheetSize,
  type StockBoard,
} from '../../data/boards';
import type { ChoiceField, ChoiceOption, Field } from '../../forms/fields';
import { formatTradeSize } from '../../units/format';
import { richText, toQuantity } from '../../units/quantity';
import type { LineItem } from '../estimate';
import { createWasteField } from './commonFields';
import { getSizedProductKey } from './packageSizes';
import { addWaste, countPackages, type Takeoff } from './packages';

export const DEFAULT_SHEET_WASTE_PCT = 10;

export interface SheetInputs {
  sheetSize: SheetSize;
  boardWastePct: number;
}

export interface BoardInputs {
  boardType: BoardType;
  /** A stock thickness in inches, as a choice value. */
  boardThickness: string;
}

/** The board's type, then the thicknesses that type is stocked in. */
export function createBoardFields<Inputs extends BoardInputs>(
  defaultType: BoardType,
  defaultThicknessIn: number,
): [ChoiceField<Inputs>, ChoiceField<Inputs>] {
  return [
    {
      kind: 'choice',
      key: 'boardType',
      label: 'Board',
      defaultValue: defaultType,
      options: BOARD_TYPES.map(value => ({ value, label: BOARDS[value].name })),
    },
    {
      kind: 'choice',
      key: 'boardThickness',
      label: 'Board thickness',
      defaultValue: String(defaultThicknessIn),
      getOptions: inputs => getBoardThicknessOptions(inputs.boardType ?? defaultType),
    },
  ];
}

/** Each option's value is its thickness in inches. */
export function getBoardThicknessOptions(boardType: BoardType): ChoiceOption[] {
  return BOARDS[boardType].stock.map(({ thicknessIn, rValue }) => ({
    value: String(thicknessIn),
    label: richText`${toQuantity(thicknessIn, 'fractionIn')} · ${toQuantity(rValue, 'r')}`,
  }));
}

export function getStockBoard(boardType: BoardType, thicknessIn: number): StockBoard {
  const board = BOARDS[boardType].stock.find(stock => stock.thicknessIn === thicknessIn);
  if (!board) {
    throw new RangeError(`No stock board has boardType=${boardType} and thicknessIn=${thicknessIn}`);
  }
  return board;
}

export function getBoardName(boardType: BoardType, thicknessIn: number): string {
  return `${BOARDS[boardType].name} board, ${formatTradeSize(thicknessIn)}`;
}

export function createSheetSizeField<Inputs>(
  key = 'sheetSize',
  label = 'Sheet size',
  sizes: SheetSize[] = ['2x8', '4x8', '4x9', '4x10'],
): ChoiceField<Inputs> {
  const options = sizes.map(value => ({ value, label: SHEETS[value].name }));
  return { kind: 'choice', key, label, hint: 'In feet', defaultValue: STOCK_SHEET_SIZE, options };
}

export function createSheetFields<Inputs extends SheetInputs>(wasteLabel = 'Board waste'): Field<Inputs>[] {
  return [
    createSheetSizeField(),
    { ...createWasteField<Inputs>(DEFAULT_SHEET_WASTE_PCT), key: 'boardWastePct', label: wasteLabel },
  ];
}

export function createSheetLineItem(
  boardType: BoardType,
  thicknessIn: number,
  sheetCount: number,
  sheetSize = STOCK_SHEET_SIZE,
): LineItem {
  const { name, areaSqFt } = SHEETS[sheetSize];
  return {
    productKey: getSizedProductKey(`board/${boardType}/${thicknessIn}`, sheetSize, STOCK_SHEET_SIZE),
    name: `${getBoardName(boardType, thicknessIn)}, ${name}`,
    quantity: sheetCount,
    unit: 'sheet',
    packageAreaSqFt: areaSqFt,
  };
}

export function takeOffSheets(
  boardType: BoardType,
  thicknessIn: number,
  areaSqFt: number,
  { sheetSize, boardWastePct }: SheetInputs,
): Takeoff & { sheetCount: number } {
  const waste = addWaste(areaSqFt, boardWastePct);
  const { count, step } = countPackages('Board to buy', waste.areaSqFt, SHEETS[sheetSize].areaSqFt, 'sheet');
  return {
    sheetCount: count,
    steps: [...waste.steps, step],
    lineItems: [createSheetLineItem(boardType, thicknessIn, count, sheetSize)],
  };
}
