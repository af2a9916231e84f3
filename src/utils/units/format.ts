import type { Quantity, RichText } from './quantity';
import { roundToDecimals } from './rounding';
import { convertFromUs, getUnitNotation, type UnitSystem } from './units';

const EIGHTH_GLYPHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

export interface QuantityParts {
  /** The number with its sign and prefix: "R-49", "1,000", "−$5.00". */
  figure: string;
  suffix: string;
}

/** Formats as en-US. Avoids Intl, which on Hermes calls into the platform for every number. */
export function formatNumber(value: number, maxDecimals: number, minDecimals = 0): string {
  const rounded = roundToDecimals(value, maxDecimals);
  const [whole = '', decimals = ''] = Math.abs(rounded).toFixed(maxDecimals).split('.');
  const groupedWhole = whole.length > 3 ? whole.replace(/\B(?=(\d{3})+$)/g, ',') : whole;
  const fraction = decimals.replace(/0+$/, '').padEnd(minDecimals, '0');
  return `${rounded < 0 ? '−' : ''}${groupedWhole}${fraction ? `.${fraction}` : ''}`;
}

export function formatQuantityParts({ value, unit }: Quantity, unitSystem: UnitSystem): QuantityParts {
  const notation = getUnitNotation(unit, unitSystem);
  if (notation.isOmitted) {
    return { figure: '', suffix: '' };
  }
  const suffix = (value === 1 ? notation.singularSuffix : undefined) ?? notation.suffix ?? '';
  if (unit === 'fractionIn' && unitSystem === 'us' && value > 0 && Number.isInteger(value * 8)) {
    return { figure: `${Math.floor(value) || ''}${EIGHTH_GLYPHS[(value * 8) % 8]}`, suffix };
  }
  const digits = formatNumber(convertFromUs(value, unit, unitSystem), notation.maxDecimals, notation.minDecimals);
  const prefix = notation.prefix ?? '';
  const figure = digits.startsWith('−') ? `−${prefix}${digits.slice(1)}` : `${prefix}${digits}`;
  const isSuffixAttached = suffix === '%' || suffix === '°F' || suffix === '°C';
  return isSuffixAttached ? { figure: `${figure}${suffix}`, suffix: '' } : { figure, suffix };
}

export function formatText(text: RichText, unitSystem: UnitSystem): string {
  if (typeof text === 'string') {
    return text;
  }
  if (Array.isArray(text)) {
    return text.map(part => formatText(part, unitSystem)).join('');
  }
  const { figure, suffix } = formatQuantityParts(text, unitSystem);
  return suffix ? `${figure} ${suffix}` : figure;
}

/** Splits a lone quantity into figure and suffix; any other text is all figure. */
export function formatTextParts(text: RichText, unitSystem: UnitSystem): QuantityParts {
  return typeof text === 'string' || Array.isArray(text)
    ? { figure: formatText(text, unitSystem), suffix: '' }
    : formatQuantityParts(text, unitSystem);
}

/** Returns "¾ in" in either unit system, since a trade size is a name and not a measurement. */
export function formatTradeSize(inches: number): string {
  return formatText({ value: inches, unit: 'fractionIn' }, 'us');
}

export function formatCents(cents: number): string {
  return formatText({ value: cents / 100, unit: 'dollars' }, 'us');
}

/** Returns "1 project" or "2 projects". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 0)} ${count === 1 ? singular : plural}`;
}
