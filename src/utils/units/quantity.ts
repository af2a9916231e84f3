import type { Unit } from './units';

/** A value in US units. Conversion to metric happens only in formatting. */
export interface Quantity {
  value: number;
  unit: Unit;
}

/** Text with embedded quantities, so that one formatter serves both unit systems and PDFs. */
export type RichText = string | Quantity | (string | Quantity)[];

export function toQuantity(value: number, unit: Unit): Quantity {
  return { value, unit };
}

export function toDollars(cents: number): Quantity {
  return { value: cents / 100, unit: 'dollars' };
}

/** Template tag: richText`${toQuantity(40, 'ft')} × ${toQuantity(25, 'ft')}`. */
export function richText(literals: TemplateStringsArray, ...values: (RichText | number)[]): RichText {
  const parts: (string | Quantity)[] = [];
  for (let index = 0; index < literals.length; index += 1) {
    appendText(parts, literals[index] ?? '');
    appendText(parts, values[index] ?? '');
  }
  return parts;
}

export function joinRichText(texts: RichText[], separator: string): RichText {
  const parts: (string | Quantity)[] = [];
  texts.forEach((text, index) => {
    appendText(parts, index > 0 ? separator : '');
    appendText(parts, text);
  });
  return parts;
}

function appendText(parts: (string | Quantity)[], text: RichText | number): void {
  if (Array.isArray(text)) {
    parts.push(...text);
  } else if (typeof text === 'number') {
    parts.push(String(text));
  } else if (text !== '') {
    parts.push(text);
  }
}
