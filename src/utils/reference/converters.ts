import type { FieldValue, NumberField } from '../forms/fields';
import { parseNumberField } from '../forms/parseNumberField';
import { MAX_AREA_SQ_FT } from '../limits';
import { roundToDecimals } from '../units/rounding';
import type { Unit, UnitSystem } from '../units/units';

/** One input of a converter. Its parsed value is in the US form of its unit, like that of any field. */
export interface ConverterInput {
  field: NumberField;
  /** The system this input always shows, whatever the user's setting. */
  unitSystem: UnitSystem;
  toBase(value: number): number;
  fromBase(baseValue: number): number;
}

export interface Converter {
  /** In the base unit. */
  initialValue: number;
  inputs: ConverterInput[];
}

/** What the user last typed, and where. */
export interface ConverterEntry {
  key: string;
  value: FieldValue;
}

type Scale = Pick<ConverterInput, 'toBase' | 'fromBase'>;

const RECIPROCAL: Scale = { toBase: value => 1 / value, fromBase: baseValue => 1 / baseValue };

function createScale(unitsPerBase: number): Scale {
  return { toBase: value => value / unitsPerBase, fromBase: baseValue => baseValue * unitsPerBase };
}

function createInput(label: string, unit: Unit, unitSystem: UnitSystem, scale: Scale, max?: number): ConverterInput {
  return { field: { kind: 'number', key: label, label, unit, max }, unitSystem, ...scale };
}

/** The base unit is the foot. */
export const LENGTH_CONVERTER: Converter = {
  initialValue: 8,
  inputs: [
    createInput('Feet', 'ft', 'us', createScale(1)),
    createInput('Meters', 'ft', 'metric', createScale(1)),
    createInput('Inches', 'in', 'us', createScale(12)),
    createInput('Millimeters', 'in', 'metric', createScale(12)),
  ],
};

/** The base unit is the square foot. */
export const AREA_CONVERTER: Converter = {
  initialValue: 100,
  inputs: [
    createInput('Square feet', 'sqFt', 'us', createScale(1)),
    createInput('Square meters', 'sqFt', 'metric', createScale(1)),
    createInput('Square inches', 'sqIn', 'us', createScale(144), MAX_AREA_SQ_FT * 144),
    createInput('Square centimeters', 'sqIn', 'metric', createScale(144), MAX_AREA_SQ_FT * 144),
  ],
};

/** The base unit is the US R-value. */
export const R_VALUE_CONVERTER: Converter = {
  initialValue: 49,
  inputs: [
    createInput('R-value', 'r', 'us', createScale(1), 1000),
    createInput('RSI', 'r', 'metric', createScale(1), 1000),
    createInput('U-factor', 'u', 'us', RECIPROCAL, 100),
    createInput('Metric U-value', 'u', 'metric', RECIPROCAL, 100),
  ],
};

function parseValue(field: NumberField, value: FieldValue): number | undefined {
  const parsed = parseNumberField(field, value);
  return parsed.ok ? parsed.value : undefined;
}

/** Returns the entry in the converter's base unit, or undefined while it is empty or invalid. */
export function getBaseValue(
  { inputs, initialValue }: Converter,
  entry: ConverterEntry | undefined,
): number | undefined {
  if (entry === undefined) {
    return initialValue;
  }
  const input = inputs.find(({ field }) => field.key === entry.key) as ConverterInput;
  const value = parseValue(input.field, entry.value);
  return value === undefined ? undefined : input.toBase(value);
}

export const BOARD_FEET_FIELDS = {
  areaSqFt: { kind: 'number', key: 'areaSqFt', label: 'Area', unit: 'sqFt' },
  thicknessIn: { kind: 'number', key: 'thicknessIn', label: 'Thickness', unit: 'in' },
  boardFt: { kind: 'number', key: 'boardFt', label: 'Board feet', unit: 'boardFt' },
} satisfies Record<string, NumberField>;

export type BoardFeetKey = keyof typeof BOARD_FEET_FIELDS;

/** Solves board feet = area × thickness for the one of the three that `entries` lacks. Null without two valid entries. */
export function solveBoardFeet(entries: ConverterEntry[]): number | null {
  const { areaSqFt, thicknessIn, boardFt }: Partial<Record<BoardFeetKey, number>> = Object.fromEntries(
    entries.map(({ key, value }) => [key, parseValue(BOARD_FEET_FIELDS[key as BoardFeetKey], value)]),
  );
  if (areaSqFt !== undefined && thicknessIn !== undefined) {
    return areaSqFt * thicknessIn;
  }
  const knownFactor = areaSqFt ?? thicknessIn;
  return boardFt !== undefined && knownFactor !== undefined ? boardFt / knownFactor : null;
}

/** Returns a tape reading to the nearest sixteenth of an inch: 12' 6-1/2". */
export function formatTapeReading(lengthFt: number): string {
  const sixteenthCount = roundToDecimals(lengthFt * 12 * 16, 0);
  const feet = Math.floor(sixteenthCount / (12 * 16));
  const inches = Math.floor(sixteenthCount / 16) % 12;
  const sixteenths = sixteenthCount % 16;
  const divisor = [8, 4, 2].find(candidate => sixteenths % candidate === 0) ?? 1;
  const fraction = sixteenths > 0 ? `-${sixteenths / divisor}/${16 / divisor}` : '';
  return `${feet}' ${inches}${fraction}"`;
}
