import type { FormCalculator } from '../calculator';

export const MATERIALS_CALCULATORS: FormCalculator[] = [];
