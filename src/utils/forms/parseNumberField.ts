import { MAX_AREA_SQ_FT, MAX_LENGTH_FT } from '../limits';
import { parseQuantity } from '../parsing/parseQuantity';
import { richText, toQuantity, type RichText } from '../units/quantity';
import { isAtLeast, removeFloatError, roundToDecimals } from '../units/rounding';
import { convertFromUs, getUnitNotation, isLengthUnit, type Unit, type UnitSystem } from '../units/units';
import type { FieldValue, NumberField, TypedText } from './fields';

export type ParsedNumberField =
  { ok: true; value: number | undefined } | { ok: false; message: RichText; isEmpty: boolean };

/** Smaller positive values overflow the quotients that calculators take. */
const SMALLEST_POSITIVE_VALUE = 0.0001;

export function isTypedText(value: FieldValue | undefined): value is TypedText {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Parses and range-checks one number field. An undefined `value` takes the field's default. */
export function parseNumberField(field: NumberField, value: FieldValue | undefined): ParsedNumberField {
  const effectiveValue = value === undefined ? field.defaultValue : value;
  if (typeof effectiveValue === 'number') {
    return checkRange(field, effectiveValue);
  }
  if (isTypedText(effectiveValue) && effectiveValue.text.trim() !== '') {
    const parsed = parseQuantity(effectiveValue.text, field.unit, effectiveValue.unitSystem);
    return parsed.ok
      ? checkRange(field, snapToLimit(field, parsed.value, effectiveValue.unitSystem))
      : { ok: false, message: parsed.message, isEmpty: false };
  }
  return field.isOptional ? { ok: true, value: undefined } : { ok: false, message: 'Type a value', isEmpty: true };
}

/** A 1 in limit is shown as 25 mm, which converts to 0.98 in; a `value` equal to a limit as shown is that limit. */
function snapToLimit({ min, max, unit }: NumberField, value: number, unitSystem: UnitSystem): number {
  if (unitSystem === 'us') {
    return value;
  }
  const { maxDecimals } = getUnitNotation(unit, unitSystem);
  const typedValue = removeFloatError(convertFromUs(value, unit, unitSystem));
  const isShownAsTyped = (limit: number): boolean =>
    roundToDecimals(convertFromUs(limit, unit, unitSystem), maxDecimals) === typedValue;
  return [min, max ?? getDefaultMax(unit)].find(limit => limit !== undefined && isShownAsTyped(limit)) ?? value;
}

function checkRange(field: NumberField, value: number): ParsedNumberField {
  const message = getRangeMessage(field, value);
  return message === undefined ? { ok: true, value } : { ok: false, message, isEmpty: false };
}

function getRangeMessage(field: NumberField, value: number): RichText | undefined {
  const { min, unit } = field;
  const max = field.max ?? getDefaultMax(unit);
  if (min === undefined && value < SMALLEST_POSITIVE_VALUE) {
    return field.minMessage ?? 'Type a number greater than 0';
  }
  if (min !== undefined && !isAtLeast(value, min)) {
    return field.minMessage ?? richText`Type ${toQuantity(min, unit)} or more`;
  }
  if (!isAtLeast(max, value)) {
    return richText`Type ${toQuantity(max, unit)} or less`;
  }
  return field.isInteger && !Number.isInteger(value) ? 'Type a whole number' : undefined;
}

function getDefaultMax(unit: Unit): number {
  if (isLengthUnit(unit)) {
    return unit === 'ft' ? MAX_LENGTH_FT : MAX_LENGTH_FT * 12;
  }
  return MAX_AREA_SQ_FT;
}
