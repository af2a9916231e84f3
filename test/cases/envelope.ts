import type { CalculatorCases } from './calculatorCase';

export const ENVELOPE_CASES: CalculatorCases = {};
