import type { FormCalculator } from '../calculator';
import { costPerR } from './costPerR';
import { existingR } from './existingR';
import { heatLoss } from './heatLoss';
import { rValueStack } from './rValueStack';
import { savingsPayback } from './savingsPayback';

export const PERFORMANCE_CALCULATORS: FormCalculator[] = [rValueStack, existingR, heatLoss, savingsPayback, costPerR];
