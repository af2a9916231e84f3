import type { CalculatorCases } from './calculatorCase';

export const BUSINESS_CASES: CalculatorCases = {};
