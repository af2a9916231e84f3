import { drawBreakEven } from '../../../diagrams/breakEven';
import { defineCalculator } from '../../calculator';
import { calculateSavingsPayback } from './calculateSavingsPayback';
import { SAVINGS_GROUPS } from './fields';

export const savingsPayback = defineCalculator({
  key: 'savings-payback',
  category: 'performance',
  title: 'Savings and payback',
  description: 'Yearly saving and years to break even',
  icon: 'piggy-bank',
  keywords: ['roi', 'return', 'energy bill', 'degree days', 'fuel', 'audit', 'before and after'],
  inputVersion: 1,
  groups: SAVINGS_GROUPS,
  calculate: calculateSavingsPayback,
  drawDiagram: drawBreakEven,
});
