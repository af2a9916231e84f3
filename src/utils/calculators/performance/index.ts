import type { FormCalculator } from '../calculator';

export const PERFORMANCE_CALCULATORS: FormCalculator[] = [];
