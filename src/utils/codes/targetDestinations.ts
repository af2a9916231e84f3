import type { FormCalculator } from '../calculators/calculator';
import { findCalculator } from '../calculators/registry';
import type { CodeAlternative, CodeAssembly } from '../data/codeMinimums';
import type { NumberField } from '../forms/fields';
import { parseNumberField } from '../forms/parseNumberField';

/** The field of a calculator that receives a target. */
export interface TargetDestination {
  calculator: FormCalculator;
  field: NumberField;
}

export type CodeTarget = Pick<CodeAlternative, 'cavityR' | 'continuousR'>;

const CALCULATOR_KEYS: Record<CodeAssembly, string> = {
  attic: 'attic-blown-in',
  wall: 'wall-batts',
  floor: 'floor-batts',
  basement: 'basement-walls',
  crawl: 'crawl-encapsulation',
  slab: 'rigid-foam',
};

export function findDestination(calculatorKey: string, fieldKey: string): TargetDestination | undefined {
  const calculator = findCalculator(calculatorKey);
  if (calculator?.kind !== 'form') {
    return undefined;
  }
  const field = calculator.fields.find(({ key }) => key === fieldKey);
  return field?.kind === 'number' ? { calculator, field } : undefined;
}

/** Returns the calculator that estimates `alternative`. A wall or floor with no cavity insulation is a board job. */
export function findFittingDestination(
  assembly: CodeAssembly,
  alternative: CodeAlternative,
): TargetDestination | undefined {
  const isBoardOnly = alternative.cavityR === 0 && (assembly === 'wall' || assembly === 'floor');
  return findDestination(isBoardOnly ? 'rigid-foam' : CALCULATOR_KEYS[assembly], 'targetR');
}

/**
 * Returns what `field` can take of `alternative`: the whole of it, nothing when that would be an invalid 0, or each
 * part by itself when the calculator has one target, because the sum of "13+5ci" is not an R-18 cavity.
 */
export function listAcceptedTargets(field: NumberField, { cavityR, continuousR }: CodeAlternative): CodeTarget[] {
  if (field.codeLookup?.continuousKey) {
    return parseNumberField(field, cavityR).ok ? [{ cavityR, continuousR }] : [];
  }
  return [
    ...(cavityR > 0 ? [{ cavityR, continuousR: 0 }] : []),
    ...(continuousR > 0 ? [{ cavityR: 0, continuousR }] : []),
  ];
}
