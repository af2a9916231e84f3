import type { Project } from '../records/project';
import type { SavedCalculation } from '../records/savedCalculation';
import { isWork } from './scopeOfWork';

/** The hash is polynomial. `HASH_BASE` × `HASH_MODULUS` stays below 2^53, so every step is exact. */
const HASH_BASE = 65_537;
const HASH_MODULUS = 2 ** 36 - 5;

/**
 * Hashes what a quote promises apart from its amounts: the work, the lines, the deposit and the terms.
 * Line order, units and layout do not count. The hash is stored, so changing its inputs flags every sent quote.
 */
export function hashQuoteScope({ calculations, laborLines, customLines, quote }: Project): number {
  const lines = [
    ...calculations.filter(isWork).map(listWorkValues),
    ...laborLines.map(({ label, basis, quantity }) => [label, basis, quantity]),
    ...customLines.map(({ name, unit, quantity }) => [name, unit, quantity]),
  ];
  const sortedLines = lines.map(line => JSON.stringify(line)).sort();
  return hashText([...sortedLines, quote.depositPct, quote.terms.trim()].join('\n'));
}

export function hasScopeChanged(project: Project): boolean {
  return project.sentScopeHash !== undefined && project.sentScopeHash !== hashQuoteScope(project);
}

function listWorkValues({ label, lineItems, installations }: SavedCalculation): unknown[] {
  return [
    label,
    lineItems.map(({ productKey, quantity }) => [productKey, quantity]),
    installations.map(({ part, product, areaSqFt, rValue, thicknessIn }) => [
      part,
      product,
      areaSqFt,
      rValue,
      thicknessIn,
    ]),
  ];
}

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_BASE + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash;
}
