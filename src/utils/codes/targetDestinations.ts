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

/** The calculator that estimates each assembly. */
export const CALCULATOR_KEYS: Record<CodeAssembly, string> = {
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

/** Returns why the calculator cannot take `alternative`, in the user's words, or undefined when it can. */
export function getRefusal(
  { calculator, field }: TargetDestination,
  { cavityR, continuousR }: CodeAlternative,
): string | undefined {
  if (field.codeLookup?.continuousKey) {
    return parseNumberField(field, cavityR).ok
      ? undefined
      : `${calculator.title} fills a cavity. Choose a target with cavity insulation.`;
  }
  // A single target would be the sum, and 13+5ci is not an R-18 cavity.
  return cavityR > 0 && continuousR > 0
    ? `${calculator.title} installs one layer. Choose a target with a single R-value.`
    : undefined;
}
