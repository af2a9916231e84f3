import type { BoxedProduct } from '../../shared/packageSizes';

export interface DuctWrap {
  thicknessIn: number;
  /** At 25% compression, which is the figure that the code counts. */
  installedR: number;
  /** Added to the duct's perimeter for the wrap's thickness and a 2 in lap. */
  roundAllowanceIn: number;
  rectangularAllowanceIn: number;
  rollLengthFt: number;
}

/** Johns Manville and Owens Corning figures for 0.75 lb per cu ft wrap, thinnest first. Roll lengths are not verified. */
export const DUCT_WRAPS: DuctWrap[] = [
  { thicknessIn: 1.5, installedR: 4.2, roundAllowanceIn: 9.5, rectangularAllowanceIn: 8, rollLengthFt: 100 },
  { thicknessIn: 2, installedR: 5.6, roundAllowanceIn: 12, rectangularAllowanceIn: 10, rollLengthFt: 75 },
  { thicknessIn: 2.2, installedR: 6, roundAllowanceIn: 13, rectangularAllowanceIn: 11, rollLengthFt: 75 },
  { thicknessIn: 3, installedR: 8.3, roundAllowanceIn: 17, rectangularAllowanceIn: 14.5, rollLengthFt: 50 },
];

export const STOCK_WRAP_WIDTH_FT = 4;

/** The box size is not verified. */
export const CLINCH_STAPLES: BoxedProduct = {
  productKey: 'clinch-staples',
  name: 'Outward-clinch staples',
  unit: 'box',
  stockCount: 1000,
};

export const DUCT_LOCATIONS = {
  attic: { name: 'Attic' },
  unheated: { name: 'Crawl space or garage' },
  inside: { name: 'Inside the insulated house' },
};

export interface DuctRun {
  shape: 'round' | 'rectangular';
  diameterIn: number;
  widthIn: number;
  heightIn: number;
  lengthFt: number;
}

export interface DuctInsulationInputs {
  runs: DuctRun[];
  location: keyof typeof DUCT_LOCATIONS;
  /** The wrap's thickness in inches, as a choice value. */
  wrapThickness: string;
  isReturnOnly: boolean;
  sealsJoints: boolean;
  wastePct: number;
  rollWidthFt: number;
  /** Overrides from the roll's label. */
  rollLengthFt?: number;
  roundAllowanceIn?: number;
  rectangularAllowanceIn?: number;
  tapeRollFt: number;
  staplesPerPiece: number;
  staplesPerBox: number;
  jointSpacingFt: number;
  masticFtPerPail: number;
}

export function getDuctWrap(wrapThickness: string): DuctWrap {
  const wrap = DUCT_WRAPS.find(({ thicknessIn }) => String(thicknessIn) === wrapThickness);
  if (!wrap) {
    throw new RangeError(`DUCT_WRAPS has no wrap with wrapThickness=${wrapThickness}`);
  }
  return wrap;
}

/** Returns the selected wrap with the figures typed from its label. */
export function getLabeledWrap(inputs: DuctInsulationInputs): DuctWrap {
  const wrap = getDuctWrap(inputs.wrapThickness);
  return {
    ...wrap,
    rollLengthFt: inputs.rollLengthFt ?? wrap.rollLengthFt,
    roundAllowanceIn: inputs.roundAllowanceIn ?? wrap.roundAllowanceIn,
    rectangularAllowanceIn: inputs.rectangularAllowanceIn ?? wrap.rectangularAllowanceIn,
  };
}
