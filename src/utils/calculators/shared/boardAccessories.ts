import { SHEET_AREA_SQ_FT, SHEETS, STOCK_SHEET_SIZE, type SheetSize } from '../../data/boards';
import type { NumberField } from '../../forms/fields';
import { formatCount, formatNumber } from '../../units/format';
import { richText, toQuantity } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { LineItem } from '../estimate';
import { createRowField } from './fieldBuilders';
import {
  createBoxLineItem,
  createBoxSizeField,
  createLinearLineItem,
  type BoxedProduct,
  type LinearProduct,
} from './packageSizes';

/** A rate that is absent follows the size of the sheet. */
interface SheetRates {
  sheetSize: SheetSize;
  tapeFtPerSheet?: number;
  fastenersPerSheet?: number;
  adhesiveTubesPerSheet?: number;
  anchorsPerSheet?: number;
}

export interface BoardTapeInputs extends SheetRates {
  tapeRollFt: number;
}

export interface CapFastenerInputs extends SheetRates {
  fastenersPerBox: number;
}

export interface BoardAnchorInputs extends SheetRates {
  anchorsPerBox: number;
}

type SheetRateKey = Exclude<keyof SheetRates, 'sheetSize'>;

/** The package sizes are not verified. */
const SEAM_TAPE: LinearProduct = { productKey: 'board-tape', name: 'Seam tape', unit: 'roll', stockLengthFt: 165 };
const CAP_FASTENERS: BoxedProduct = {
  productKey: 'cap-fasteners',
  name: 'Cap fasteners',
  unit: 'box',
  stockCount: 250,
};
const ANCHORS: BoxedProduct = {
  productKey: 'board-anchors',
  name: 'Masonry insulation anchors',
  unit: 'box',
  stockCount: 100,
};

/** For a 4×8 sheet: 12 in on the edges and 16 in in the field, on framing at 16 in on center. */
const STOCK_FASTENER_COUNT = 34;
/** For a 4×8 sheet. Neither is verified. */
const STOCK_ADHESIVE_TUBE_COUNT = 1;
const STOCK_ANCHOR_COUNT = 6;

function getDefaultRate(key: SheetRateKey, sheetSize: SheetSize): number {
  const { widthFt, lengthFt, areaSqFt } = SHEETS[sheetSize];
  const areaRatio = areaSqFt / SHEET_AREA_SQ_FT;
  switch (key) {
    case 'tapeFtPerSheet':
      // Half the perimeter, since two sheets share each seam.
      return widthFt + lengthFt;
    case 'fastenersPerSheet':
      return roundUp(STOCK_FASTENER_COUNT * areaRatio);
    case 'adhesiveTubesPerSheet':
      return STOCK_ADHESIVE_TUBE_COUNT * areaRatio;
    case 'anchorsPerSheet':
      return roundUp(STOCK_ANCHOR_COUNT * areaRatio);
  }
}

function getRate(key: SheetRateKey, rates: SheetRates): number {
  return rates[key] ?? getDefaultRate(key, rates.sheetSize);
}

function createSheetRateField<Inputs extends SheetRates>(
  key: SheetRateKey,
  label: string,
  options: Partial<NumberField<Inputs>>,
): NumberField<Inputs> {
  return createRowField<Inputs>(key, label, 'number', {
    isOptional: true,
    min: 1,
    resetsOn: ['sheetSize'],
    getGuidance: ({ sheetSize }) => ({ prefill: getDefaultRate(key, sheetSize ?? STOCK_SHEET_SIZE) }),
    ...options,
  });
}

export function createBoardTapeFields<Inputs extends BoardTapeInputs>(): NumberField<Inputs>[] {
  return [
    createSheetRateField('tapeFtPerSheet', 'Tape per sheet', { unit: 'ft', max: 48 }),
    createRowField('tapeRollFt', 'Tape roll length', 'ft', {
      defaultValue: SEAM_TAPE.stockLengthFt,
      min: 10,
      max: 500,
    }),
  ];
}

export function createCapFastenerFields<Inputs extends CapFastenerInputs>(): NumberField<Inputs>[] {
  return [
    createSheetRateField('fastenersPerSheet', 'Fasteners per sheet', { isInteger: true, max: 100 }),
    createBoxSizeField('fastenersPerBox', 'Fasteners per box', CAP_FASTENERS),
  ];
}

export function createBoardAdhesiveField<Inputs extends SheetRates>(): NumberField<Inputs> {
  return createSheetRateField('adhesiveTubesPerSheet', 'Adhesive tubes per sheet', { min: 0.1, max: 5 });
}

export function createBoardAnchorFields<Inputs extends BoardAnchorInputs>(): NumberField<Inputs>[] {
  return [
    createSheetRateField('anchorsPerSheet', 'Anchors per sheet', { isInteger: true, max: 50 }),
    createBoxSizeField('anchorsPerBox', 'Anchors per box', ANCHORS),
  ];
}

/** `edgeFt` is the tape that the surface's outer edges take beyond the seams. */
export function createBoardTapeLineItem(sheetCount: number, inputs: BoardTapeInputs, edgeFt = 0): LineItem {
  const tapeFtPerSheet = getRate('tapeFtPerSheet', inputs);
  const edges = edgeFt > 0 ? richText` + ${toQuantity(edgeFt, 'ft')} of edges` : '';
  const note = richText`${formatCount(sheetCount, 'sheet')} × ${toQuantity(tapeFtPerSheet, 'ft')}${edges}`;
  const rollCount = roundUp((sheetCount * tapeFtPerSheet + edgeFt) / inputs.tapeRollFt);
  return createLinearLineItem(SEAM_TAPE, rollCount, inputs.tapeRollFt, note);
}

export function createCapFastenerLineItem(sheetCount: number, inputs: CapFastenerInputs): LineItem {
  const rate = getRate('fastenersPerSheet', inputs);
  return createBoxLineItem(CAP_FASTENERS, sheetCount * rate, inputs.fastenersPerBox, describeRate(sheetCount, rate));
}

export function createBoardAdhesiveLineItem(sheetCount: number, inputs: SheetRates): LineItem {
  const rate = getRate('adhesiveTubesPerSheet', inputs);
  return {
    productKey: 'board-adhesive',
    name: 'Foam board adhesive, 10 oz',
    quantity: roundUp(sheetCount * rate),
    unit: 'tube',
    note: describeRate(sheetCount, rate),
  };
}

export function createBoardAnchorLineItem(sheetCount: number, inputs: BoardAnchorInputs): LineItem {
  const rate = getRate('anchorsPerSheet', inputs);
  return createBoxLineItem(ANCHORS, sheetCount * rate, inputs.anchorsPerBox, describeRate(sheetCount, rate));
}

function describeRate(sheetCount: number, ratePerSheet: number): string {
  return `${formatCount(sheetCount, 'sheet')} × ${formatNumber(ratePerSheet, 3)} each`;
}
