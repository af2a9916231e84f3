import type { FormCalculator } from '../calculator';

export const BUSINESS_CALCULATORS: FormCalculator[] = [];
