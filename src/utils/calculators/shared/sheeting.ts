import type { ChoiceField, NumberField } from '../../forms/fields';
import { richText, toQuantity, type RichText } from '../../units/quantity';
import { roundUp } from '../../units/rounding';
import type { LineItem, Step } from '../estimate';
import { createRowField } from './fieldBuilders';
import { createLinearLineItem, type LinearProduct } from './packageSizes';
import { addWaste, countPackages, type Takeoff } from './packages';

export interface SheetingRoll {
  widthFt: number;
  lengthFt: number;
}

/** Common polyethylene rolls. Not verified. */
export const POLYETHYLENE_ROLLS = {
  '10x25': { widthFt: 10, lengthFt: 25 },
  '10x100': { widthFt: 10, lengthFt: 100 },
  '12x100': { widthFt: 12, lengthFt: 100 },
  '20x100': { widthFt: 20, lengthFt: 100 },
} satisfies Record<string, SheetingRoll>;

export type PolyethyleneRollSize = keyof typeof POLYETHYLENE_ROLLS;

/** IRC R408.3. */
export const DEFAULT_LAP_IN = 6;
export const DEFAULT_SHEETING_WASTE_PCT = 10;
/** The roll length is not verified. */
const SHEETING_TAPE: LinearProduct = {
  productKey: 'sheeting-tape',
  name: 'Vapor barrier tape',
  unit: 'roll',
  stockLengthFt: 180,
};

export interface SheetingJob {
  /** Names the product without its roll size: "6 mil polyethylene". */
  name: string;
  /** The roll size is appended to it. */
  productKeyPrefix: string;
  roll: SheetingRoll;
  /** The surface to cover, before laps and waste. */
  areaSqFt: number;
  /** Less than the roll width. */
  lapIn: number;
  wastePct: number;
}

export interface SheetingTakeoff extends Takeoff {
  rollCount: number;
  /** The length of all strips, which is also the length of lap to tape. */
  seamFt: number;
}

/** Each strip loses one lap of its width; then waste, then whole rolls. */
export function takeOffSheeting(job: SheetingJob): SheetingTakeoff {
  const { roll, areaSqFt, lapIn } = job;
  const seamFt = areaSqFt / (roll.widthFt - lapIn / 12);
  const lappedSqFt = seamFt * roll.widthFt;
  const width = toQuantity(roll.widthFt, 'ft');
  const lapStep: Step = {
    label: 'With laps',
    value: toQuantity(lappedSqFt, 'sqFt'),
    formula: richText`${toQuantity(areaSqFt, 'sqFt')} × ${width} ÷ (${width} − ${toQuantity(lapIn, 'in')} lap)`,
  };
  const waste = addWaste(lappedSqFt, job.wastePct);
  const packageAreaSqFt = roll.widthFt * roll.lengthFt;
  const { count, step } = countPackages('Rolls to buy', waste.areaSqFt, packageAreaSqFt, 'roll');
  return {
    rollCount: count,
    seamFt,
    steps: [...(lapIn > 0 ? [lapStep] : []), ...waste.steps, step],
    lineItems: [
      {
        productKey: `${job.productKeyPrefix}/${roll.widthFt}x${roll.lengthFt}`,
        name: `${job.name}, ${roll.widthFt} × ${roll.lengthFt} ft`,
        quantity: count,
        unit: 'roll',
        packageAreaSqFt,
      },
    ],
  };
}

export function takeOffPolyethylene({
  thicknessMil,
  rollSize,
  ...job
}: Pick<SheetingJob, 'areaSqFt' | 'lapIn' | 'wastePct'> & {
  thicknessMil: number;
  rollSize: PolyethyleneRollSize;
}): SheetingTakeoff {
  return takeOffSheeting({
    ...job,
    name: `${thicknessMil} mil polyethylene`,
    productKeyPrefix: `polyethylene/${thicknessMil}`,
    roll: POLYETHYLENE_ROLLS[rollSize],
  });
}

export interface SheetingTapeInputs {
  sheetingTapeRollFt: number;
}

export function createSheetingTapeField<Inputs extends SheetingTapeInputs>(): NumberField<Inputs> {
  return createRowField('sheetingTapeRollFt', 'Barrier tape roll', 'ft', {
    defaultValue: SHEETING_TAPE.stockLengthFt,
    min: 10,
    max: 500,
  });
}

export function createSheetingTapeLineItem(
  lengthFt: number,
  { sheetingTapeRollFt }: SheetingTapeInputs,
  note: RichText = richText`${toQuantity(roundUp(lengthFt), 'ft')} of seams`,
): LineItem {
  return createLinearLineItem(SHEETING_TAPE, roundUp(lengthFt / sheetingTapeRollFt), sheetingTapeRollFt, note);
}

export function describeRoll({ widthFt, lengthFt }: SheetingRoll): RichText {
  return richText`${toQuantity(widthFt, 'ft')} × ${toQuantity(lengthFt, 'ft')}`;
}

/** Parses to `rollSize`. */
export function createRollSizeField<Inputs>(defaultValue: PolyethyleneRollSize): ChoiceField<Inputs> {
  const options = Object.entries(POLYETHYLENE_ROLLS).map(([value, roll]) => ({ value, label: describeRoll(roll) }));
  return { kind: 'choice', key: 'rollSize', label: 'Roll size', defaultValue, options, chipCount: 0 };
}

/** Parses to `lapIn`. */
export function createLapField<Inputs>(defaultValue = DEFAULT_LAP_IN): NumberField<Inputs> {
  return { kind: 'number', key: 'lapIn', label: 'Seam lap', unit: 'in', layout: 'row', defaultValue, min: 0, max: 24 };
}
