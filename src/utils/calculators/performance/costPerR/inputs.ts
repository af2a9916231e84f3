import type { Area } from '../../../forms/area';

/** A price typed in the form. It takes the place of the price book's for this comparison only. */
export interface PriceRow {
  materialId: string;
  productKey: string;
  priceDollars?: number;
  /** The area of one bag of batts, where it differs from the reference package. */
  packageAreaSqFt?: number;
}

export interface CostPerRInputs {
  area: Area;
  targetR: number;
  maxDepthIn?: number;
  priceRows: PriceRow[];
  boardWastePct: number;
  kitYieldLossPct: number;
  drumYieldLossPct: number;
  openCellRPerInch: number;
  closedCellRPerInch: number;
}
