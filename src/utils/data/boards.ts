export const BOARD_TYPES = ['eps', 'gps', 'xps', 'polyiso'] as const;
export type BoardType = (typeof BOARD_TYPES)[number];

export interface StockBoard {
  thicknessIn: number;
  rValue: number;
}

export interface BoardProduct {
  name: string;
  rPerInch: number;
  /** A foil facing is a Class I vapor retarder. */
  isFoilFaced: boolean;
  /** Ordered by thickness. */
  stock: StockBoard[];
}

export interface Sheet {
  name: string;
  widthFt: number;
  lengthFt: number;
  areaSqFt: number;
}

function createSheet(widthFt: number, lengthFt: number): Sheet {
  return { name: `${widthFt}×${lengthFt}`, widthFt, lengthFt, areaSqFt: widthFt * lengthFt };
}

/** Sizes of foam board and drywall. Those other than 4×8 are not verified. */
export const SHEETS = {
  '2x8': createSheet(2, 8),
  '4x8': createSheet(4, 8),
  '4x9': createSheet(4, 9),
  '4x10': createSheet(4, 10),
  '4x12': createSheet(4, 12),
};

export type SheetSize = keyof typeof SHEETS;

export const STOCK_SHEET_SIZE: SheetSize = '4x8';
export const SHEET_AREA_SQ_FT = SHEETS[STOCK_SHEET_SIZE].areaSqFt;

function createStock(rows: [thicknessIn: number, rValue: number][]): StockBoard[] {
  return rows.map(([thicknessIn, rValue]) => ({ thicknessIn, rValue }));
}

/** Label R at 75°F. Polyiso follows the Rmax sheet; EPS and GPS are cut to size, at their R per inch rounded down. */
export const BOARDS: Record<BoardType, BoardProduct> = {
  eps: {
    name: 'EPS',
    rPerInch: 3.85,
    isFoilFaced: false,
    stock: createStock([
      [0.5, 1.9],
      [0.75, 2.8],
      [1, 3.8],
      [1.5, 5.7],
      [2, 7.7],
      [3, 11.5],
      [4, 15.4],
    ]),
  },
  gps: {
    name: 'GPS',
    rPerInch: 4.6,
    isFoilFaced: false,
    stock: createStock([
      [0.5, 2.3],
      [1, 4.6],
      [1.5, 6.9],
      [2, 9.2],
      [3, 13.8],
      [4, 18.4],
    ]),
  },
  xps: {
    name: 'XPS',
    rPerInch: 5,
    isFoilFaced: false,
    stock: createStock([
      [0.5, 3],
      [0.75, 4],
      [1, 5],
      [1.5, 7.5],
      [2, 10],
      [2.5, 12.5],
      [3, 15],
      [4, 20],
    ]),
  },
  polyiso: {
    name: 'Polyiso',
    rPerInch: 6,
    isFoilFaced: true,
    stock: createStock([
      [0.5, 3.2],
      [0.75, 5],
      [1, 6],
      [1.5, 9.6],
      [2, 13.1],
      [2.5, 16.7],
      [3, 20.3],
      [4, 27.4],
    ]),
  },
};
