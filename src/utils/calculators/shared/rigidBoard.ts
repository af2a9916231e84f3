import { BOARD_TYPES, BOARDS, SHEET_AREA_SQ_FT, type BoardType, type StockBoard } from '../../data/boards';
import type { ChoiceField, ChoiceOption } from '../../forms/fields';
import { formatText } from '../../units/format';
import { richText, toQuantity } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { LineItem } from '../estimate';
import { addWaste, countPackages, type Takeoff } from './packages';

export const DEFAULT_SHEET_WASTE_PCT = 10;
/** Half the perimeter of a 4×8 sheet, since two sheets share each seam. */
const TAPE_FT_PER_SHEET = 12;
const TAPE_ROLL_FT = 165;
/** 12 in on the edges and 16 in in the field, on framing at 16 in on center. */
const FASTENERS_PER_SHEET = 34;
const FASTENERS_PER_BOX = 250;
/** Not verified. */
const ADHESIVE_TUBES_PER_SHEET = 1;
const ANCHORS_PER_SHEET = 6;
const ANCHORS_PER_BOX = 100;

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
  return `${BOARDS[boardType].name} board, ${formatText(toQuantity(thicknessIn, 'fractionIn'), 'us')}`;
}

export function createSheetLineItem(boardType: BoardType, thicknessIn: number, sheetCount: number): LineItem {
  return {
    productKey: `board/${boardType}/${thicknessIn}`,
    name: `${getBoardName(boardType, thicknessIn)}, 4×8`,
    quantity: sheetCount,
    unit: 'sheet',
    packageAreaSqFt: SHEET_AREA_SQ_FT,
  };
}

export function takeOffSheets(
  boardType: BoardType,
  thicknessIn: number,
  areaSqFt: number,
  wastePct: number,
): Takeoff & { sheetCount: number } {
  const waste = addWaste(areaSqFt, wastePct);
  const { count, step } = countPackages('Board to buy', waste.areaSqFt, SHEET_AREA_SQ_FT, 'sheet');
  return {
    sheetCount: count,
    steps: [...waste.steps, step],
    lineItems: [createSheetLineItem(boardType, thicknessIn, count)],
  };
}

export function createBoardTapeLineItem(sheetCount: number): LineItem {
  return {
    productKey: 'board-tape',
    name: `Seam tape, ${TAPE_ROLL_FT} ft`,
    quantity: roundUp((sheetCount * TAPE_FT_PER_SHEET) / TAPE_ROLL_FT),
    unit: 'roll',
    note: richText`${toQuantity(TAPE_FT_PER_SHEET, 'ft')} per sheet`,
  };
}

export function createCapFastenerLineItem(sheetCount: number): LineItem {
  return {
    productKey: 'cap-fasteners',
    name: `Cap fasteners, box of ${FASTENERS_PER_BOX}`,
    quantity: roundUp((sheetCount * FASTENERS_PER_SHEET) / FASTENERS_PER_BOX),
    unit: 'box',
    note: `${FASTENERS_PER_SHEET} per sheet`,
  };
}

export function createBoardAdhesiveLineItem(sheetCount: number): LineItem {
  return {
    productKey: 'board-adhesive',
    name: 'Foam board adhesive, 10 oz',
    quantity: sheetCount * ADHESIVE_TUBES_PER_SHEET,
    unit: 'tube',
    note: `${ADHESIVE_TUBES_PER_SHEET} per sheet`,
  };
}

export function createBoardAnchorLineItem(sheetCount: number): LineItem {
  return {
    productKey: 'board-anchors',
    name: `Masonry insulation anchors, box of ${ANCHORS_PER_BOX}`,
    quantity: roundUp((sheetCount * ANCHORS_PER_SHEET) / ANCHORS_PER_BOX),
    unit: 'box',
    note: `${ANCHORS_PER_SHEET} per sheet`,
  };
}
