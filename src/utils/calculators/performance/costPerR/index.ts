import { drawRankings } from '../../../diagrams/rankedBars';
import { defineCalculator } from '../../calculator';
import { calculateCostPerR } from './calculateCostPerR';
import { COST_PER_R_GROUPS } from './fields';

export const costPerR = defineCalculator({
  key: 'cost-per-r',
  category: 'performance',
  title: 'Cost per R',
  description: 'The cheapest material for your target',
  icon: 'scale',
  keywords: ['compare', 'price', 'best value', 'cheapest', 'depth limit'],
  inputVersion: 1,
  groups: COST_PER_R_GROUPS,
  calculate: calculateCostPerR,
  drawDiagram: drawRankings,
});
