import { MAX_LENGTH_FT } from '../limits';
import { METERS_PER_FT } from '../units/units';
import { parseDecimal } from './parseDecimal';

export type DefaultLengthUnit = 'ft' | 'in' | 'm' | 'mm';
export type ParsedLength = { ok: true; lengthFt: number } | { ok: false; message: string };

const UNITS_PER_FT = { ft: 1, in: 12, m: METERS_PER_FT, cm: METERS_PER_FT * 100, mm: METERS_PER_FT * 1000 };

const FORMAT_MESSAGES: Record<DefaultLengthUnit, string> = {
  ft: `Type a length like 12.5 or 12' 6-1/2"`,
  in: 'Type inches like 5.5 or 5-1/2',
  m: 'Type meters like 3.8',
  mm: 'Type millimeters like 140',
};

const METRIC_LENGTH = /^([\d.,]+) ?(mm|cm|m)$/;
const MARKED_FEET = /^([^']+?) ?'(?: ?-? ?([^'"]+?) ?"?)?$/;
const MARKED_INCHES = /^([^'"]+?) ?"$/;
const UNMARKED_FEET_AND_INCHES = /^(\d+)(?: ?- ?| )([^'"]+?) ?"?$/;
const MIXED_NUMBER = /^(?:(\d+)(?: ?- ?| ))?(\d+)\/(\d+)$/;
const MAX_TEXT_LENGTH = 40;

/** Parses a positive length in feet-inch-fraction, decimal or metric notation. */
export function parseLengthFt(text: string, defaultUnit: DefaultLengthUnit): ParsedLength {
  const parsed = parseLengthOrZeroFt(text, defaultUnit);
  return parsed.ok && parsed.lengthFt === 0 ? { ok: false, message: 'Type a length greater than 0' } : parsed;
}

export function parseLengthOrZeroFt(text: string, defaultUnit: DefaultLengthUnit): ParsedLength {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return { ok: false, message: FORMAT_MESSAGES[defaultUnit] };
  }
  const normalizedText = normalizeLengthText(text);
  if (normalizedText.startsWith('-')) {
    return { ok: false, message: 'Type a length greater than 0' };
  }
  const parsed = parseNormalizedLength(normalizedText, defaultUnit);
  if (parsed === undefined) {
    return { ok: false, message: FORMAT_MESSAGES[defaultUnit] };
  }
  if (parsed.ok && parsed.lengthFt > MAX_LENGTH_FT) {
    const limit = defaultUnit === 'm' || defaultUnit === 'mm' ? '304.8 m' : '1,000 ft';
    return { ok: false, message: `Type a length up to ${limit}` };
  }
  return parsed;
}

function normalizeLengthText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[¼-¾⅐-⅞]/g, glyph => ` ${glyph.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(/[–—−]/g, '-')
    .replace(/[’‘′]/g, "'")
    .replace(/[”“″]|''|inches|inch|in\.?/g, '"')
    .replace(/feet|foot|ft\.?/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function parseNormalizedLength(text: string, defaultUnit: DefaultLengthUnit): ParsedLength | undefined {
  const metric = METRIC_LENGTH.exec(text);
  if (metric) {
    return parseSingleUnit(metric[1], metric[2] as 'mm' | 'cm' | 'm');
  }
  const markedFeet = MARKED_FEET.exec(text);
  if (markedFeet) {
    const [, feetText, inchesText] = markedFeet;
    return inchesText ? parseFeetAndInches(feetText, inchesText) : parseSingleUnit(feetText, 'ft');
  }
  const markedInches = MARKED_INCHES.exec(text);
  const singleUnit = markedInches ? parseSingleUnit(markedInches[1], 'in') : parseSingleUnit(text, defaultUnit);
  if (singleUnit || defaultUnit !== 'ft') {
    return singleUnit;
  }
  const unmarked = UNMARKED_FEET_AND_INCHES.exec(text);
  return unmarked ? parseFeetAndInches(unmarked[1], unmarked[2]) : undefined;
}

function parseSingleUnit(text: string | undefined, unit: keyof typeof UNITS_PER_FT): ParsedLength | undefined {
  const amount = parseAmount(text);
  return amount === undefined ? undefined : { ok: true, lengthFt: amount / UNITS_PER_FT[unit] };
}

function parseFeetAndInches(feetText: string | undefined, inchesText: string | undefined): ParsedLength | undefined {
  const feet = parseAmount(feetText);
  const inches = parseAmount(inchesText);
  if (feet === undefined || inches === undefined || !Number.isInteger(feet)) {
    return undefined;
  }
  return inches < 12
    ? { ok: true, lengthFt: feet + inches / 12 }
    : { ok: false, message: `After feet, type inches under 12, like 13' 2"` };
}

/** Rejects an improper fraction, because "53/8" is almost always "5-3/8" with a missed hyphen. */
function parseAmount(text = ''): number | undefined {
  const mixedNumber = MIXED_NUMBER.exec(text);
  if (!mixedNumber) {
    return parseDecimal(text);
  }
  const numerator = Number(mixedNumber[2]);
  const denominator = Number(mixedNumber[3]);
  return numerator < denominator ? Number(mixedNumber[1] ?? 0) + numerator / denominator : undefined;
}
