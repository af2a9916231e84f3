import type { CalculatorCases } from './calculatorCase';

export const MATERIALS_CASES: CalculatorCases = {};
