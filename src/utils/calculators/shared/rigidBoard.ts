import { BOARD_TYPES, BOARDS, SHEET_AREA_SQ_FT, type BoardType, type StockBoard } from '../../data/boards';
import type { ChoiceField, ChoiceOption } from '../../forms/fields';
import { formatCount, formatNumber, formatTradeSize } from '../../units/format';
import { richText, toQuantity } from '../../units/quantity';
import { roundToDecimals, roundUp } from '../../units/rounding';
import type { LineItem } from '../estimate';
import { addWaste, countPackages, type Takeoff } from './packages';

export const DEFAULT_SHEET_WASTE_PCT = 10;
const FASTENERS_PER_BOX = 250;
const ANCHORS_PER_BOX = 100;

export interface BoardRates {
  tapeFtPerSheet: number;
  tapeRollFt: number;
  fastenersPerSheet: number;
  adhesiveTubesPerSheet: number;
  anchorsPerSheet: number;
}

/** The tape roll, adhesive and anchor figures are not verified. */
export const DEFAULT_BOARD_RATES: BoardRates = {
  /** Half the perimeter of a 4×8 sheet, since two sheets share each seam. */
  tapeFtPerSheet: 12,
  tapeRollFt: 165,
  /** 12 in on the edges and 16 in in the field, on framing at 16 in on center. */
  fastenersPerSheet: 34,
  adhesiveTubesPerSheet: 1,
  anchorsPerSheet: 6,
};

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

/** `edgeFt` is the tape that the surface's outer edges take beyond the seams. */
export function createBoardTapeLineItem(
  sheetCount: number,
  { tapeFtPerSheet, tapeRollFt } = DEFAULT_BOARD_RATES,
  edgeFt = 0,
): LineItem {
  const rollFt = roundToDecimals(tapeRollFt, 1);
  const edges = edgeFt > 0 ? richText` + ${toQuantity(edgeFt, 'ft')} of edges` : '';
  return {
    productKey: rollFt === DEFAULT_BOARD_RATES.tapeRollFt ? 'board-tape' : `board-tape/${rollFt}`,
    name: `Seam tape, ${rollFt} ft`,
    quantity: roundUp((sheetCount * tapeFtPerSheet + edgeFt) / rollFt),
    unit: 'roll',
    note: richText`${formatCount(sheetCount, 'sheet')} × ${toQuantity(tapeFtPerSheet, 'ft')}${edges}`,
  };
}

export function createCapFastenerLineItem(sheetCount: number, { fastenersPerSheet } = DEFAULT_BOARD_RATES): LineItem {
  return {
    productKey: 'cap-fasteners',
    name: `Cap fasteners, box of ${FASTENERS_PER_BOX}`,
    quantity: roundUp((sheetCount * fastenersPerSheet) / FASTENERS_PER_BOX),
    unit: 'box',
    note: describeRatePerSheet(sheetCount, fastenersPerSheet),
  };
}

export function createBoardAdhesiveLineItem(
  sheetCount: number,
  { adhesiveTubesPerSheet } = DEFAULT_BOARD_RATES,
): LineItem {
  return {
    productKey: 'board-adhesive',
    name: 'Foam board adhesive, 10 oz',
    quantity: roundUp(sheetCount * adhesiveTubesPerSheet),
    unit: 'tube',
    note: describeRatePerSheet(sheetCount, adhesiveTubesPerSheet),
  };
}

export function createBoardAnchorLineItem(sheetCount: number, { anchorsPerSheet } = DEFAULT_BOARD_RATES): LineItem {
  return {
    productKey: 'board-anchors',
    name: `Masonry insulation anchors, box of ${ANCHORS_PER_BOX}`,
    quantity: roundUp((sheetCount * anchorsPerSheet) / ANCHORS_PER_BOX),
    unit: 'box',
    note: describeRatePerSheet(sheetCount, anchorsPerSheet),
  };
}

function describeRatePerSheet(sheetCount: number, ratePerSheet: number): string {
  return `${formatCount(sheetCount, 'sheet')} × ${formatNumber(ratePerSheet, 3)} each`;
}
