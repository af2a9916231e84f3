import { BUSINESS_CASES } from './business';
import type { CalculatorCases } from './calculatorCase';
import { CORE_CASES } from './core';
import { ENVELOPE_CASES } from './envelope';
import { MATERIALS_CASES } from './materials';
import { PERFORMANCE_CASES } from './performance';

/** One case per form calculator, by calculator key. */
export const CALCULATOR_CASES: CalculatorCases = {
  ...CORE_CASES,
  ...ENVELOPE_CASES,
  ...MATERIALS_CASES,
  ...PERFORMANCE_CASES,
  ...BUSINESS_CASES,
};
