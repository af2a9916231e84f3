import type { CalculatorCases } from './calculatorCase';

export const PERFORMANCE_CASES: CalculatorCases = {};
