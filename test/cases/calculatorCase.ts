import type { FormValues } from '../../src/utils/forms/fields';

/** Inputs for one calculator, shared by the property tests, the save test, the benchmark and the screenshots. */
export interface CalculatorCase {
  /** Returns a typical job whose size is proportional to `scale`, for scales from 0.5 to 20. */
  createValues(scale: number): FormValues;
  /** Valid inputs that strain the diagram and the layout, by name. */
  extremes: Record<string, FormValues>;
}

export type CalculatorCases = Record<string, CalculatorCase>;
