import { drawHeatLoss } from '../../../diagrams/heatLossChart';
import { defineCalculator } from '../../calculator';
import { calculateHeatLoss } from './calculateHeatLoss';
import { HEAT_LOSS_GROUPS } from './fields';

export const heatLoss = defineCalculator({
  key: 'heat-loss',
  category: 'performance',
  title: 'Heat loss',
  description: 'Where the house loses the most, ranked',
  icon: 'thermometer',
  keywords: [
    'btu',
    'audit',
    'conduction',
    'design temperature',
    'whole house',
    'cape',
    'story and a half',
    'knee wall',
  ],
  inputVersion: 1,
  groups: HEAT_LOSS_GROUPS,
  calculate: calculateHeatLoss,
  drawDiagram: drawHeatLoss,
});
