import type { FormCalculator } from '../calculator';
import { existingR } from './existingR';
import { savingsPayback } from './savingsPayback';

export const PERFORMANCE_CALCULATORS: FormCalculator[] = [existingR, savingsPayback];
