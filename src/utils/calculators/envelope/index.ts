import type { FormCalculator } from '../calculator';
import { atticBlownIn } from './atticBlownIn';
import { cathedralCeiling } from './cathedralCeiling';

export const ENVELOPE_CALCULATORS: FormCalculator[] = [atticBlownIn, cathedralCeiling];
