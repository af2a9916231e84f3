import { removeFloatError, roundToDecimals } from '../units/rounding';
import { convertToUs, isLengthUnit, RSI_PER_R, type Unit, type UnitSystem } from '../units/units';
import { parseDecimal } from './parseDecimal';
import { parseLengthOrZeroFt } from './parseLengthFt';

export type ParsedQuantity = { ok: true; value: number } | { ok: false; message: string };

interface UnitMarker {
  pattern: RegExp;
  /** Set when the marker names its unit system, which then overrides the field's. */
  unitSystem?: UnitSystem;
}

const AREA_MARKERS: UnitMarker[] = [
  { pattern: /(sq\.? ?(ft\.?|feet)|square feet|sf|ft2|ft²)$/, unitSystem: 'us' },
  { pattern: /(sq\.? ?m|m2|m²)$/, unitSystem: 'metric' },
];
const DOLLAR_MARKERS: UnitMarker[] = [{ pattern: /^\$/ }];

const UNIT_MARKERS: Partial<Record<Unit, UnitMarker[]>> = {
  sqFt: AREA_MARKERS,
  sqFtPerBag: AREA_MARKERS,
  dollars: DOLLAR_MARKERS,
  wholeDollars: DOLLAR_MARKERS,
  unitDollars: DOLLAR_MARKERS,
  dollarsPerSqFt: DOLLAR_MARKERS,
  percent: [{ pattern: /%$/ }],
  taxPercent: [{ pattern: /%$/ }],
  pitch: [{ pattern: /(:|\/| in )12$/ }],
  r: [
    { pattern: /^rsi[ -]?/, unitSystem: 'metric' },
    { pattern: /^r[ -]?/, unitSystem: 'us' },
  ],
  lb: [
    { pattern: /lbs?$/, unitSystem: 'us' },
    { pattern: /kg$/, unitSystem: 'metric' },
  ],
  degF: [{ pattern: /°? ?f$/, unitSystem: 'us' }, { pattern: /°? ?c$/, unitSystem: 'metric' }, { pattern: /°$/ }],
};

const MAX_TEXT_LENGTH = 40;
const NOT_A_NUMBER: ParsedQuantity = { ok: false, message: 'Type a number, like 12 or 12.5' };

/** The parser behind every number field. Returns the value in US units; the field checks its range. */
export function parseQuantity(text: string, unit: Unit, unitSystem: UnitSystem): ParsedQuantity {
  if (isLengthUnit(unit)) {
    return parseLengthQuantity(text, unit, unitSystem);
  }
  const normalizedText = text.trim().toLowerCase();
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return NOT_A_NUMBER;
  }
  const unsignedText = normalizedText.replace(/^[-−–]/, '');
  const marker = UNIT_MARKERS[unit]?.find(({ pattern }) => pattern.test(unsignedText));
  const magnitude = parseDecimal((marker ? unsignedText.replace(marker.pattern, '') : unsignedText).trim());
  if (magnitude === undefined) {
    return NOT_A_NUMBER;
  }
  const value = unsignedText === normalizedText ? magnitude : 0 - magnitude;
  const typedUnitSystem = marker?.unitSystem ?? unitSystem;
  return {
    ok: true,
    value:
      unit === 'r' && typedUnitSystem === 'metric' ? convertRsiToR(value) : convertToUs(value, unit, typedUnitSystem),
  };
}

/** R-60 is printed as RSI 10.57, which converts to and would miss the R-60 chart row; such a value is the whole R. */
function convertRsiToR(rsi: number): number {
  const rValue = rsi / RSI_PER_R;
  const wholeR = Math.round(rValue);
  return roundToDecimals(wholeR * RSI_PER_R, 2) === rsi ? wholeR : rValue;
}

function parseLengthQuantity(text: string, unit: Unit, unitSystem: UnitSystem): ParsedQuantity {
  const usUnit = unit === 'ft' ? 'ft' : 'in';
  const metricUnit = unit === 'ft' ? 'm' : 'mm';
  const parsed = parseLengthOrZeroFt(text, unitSystem === 'us' ? usUnit : metricUnit);
  if (!parsed.ok) {
    return parsed;
  }
  return { ok: true, value: unit === 'ft' ? parsed.lengthFt : removeFloatError(parsed.lengthFt * 12) };
}
