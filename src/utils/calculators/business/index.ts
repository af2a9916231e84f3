import type { FormCalculator } from '../calculator';
import { labor } from './labor';
import { markupMargin } from './markupMargin';
import { materialCost } from './materialCost';
import { removal } from './removal';
import { taxCredit } from './taxCredit';

export const BUSINESS_CALCULATORS: FormCalculator[] = [removal, taxCredit, labor, materialCost, markupMargin];
