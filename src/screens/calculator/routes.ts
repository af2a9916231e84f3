import { defineRoute } from '../navigation/routes';
import { CalculatorScreen } from './CalculatorScreen';

export const CALCULATOR_ROUTES = [
  defineRoute('Calculator', 'calculator/:calculatorKey', 'Calculator', () => CalculatorScreen),
];
