import { drawRafterBay } from '../../../diagrams/rafterBay';
import { defineCalculator } from '../../calculator';
import { calculateCathedralCeiling } from './calculateCathedralCeiling';
import { CATHEDRAL_GROUPS } from './fields';

export const cathedralCeiling = defineCalculator({
  key: 'cathedral-ceiling',
  category: 'envelope',
  title: 'Cathedral ceiling',
  description: 'What R fits after the vent gap',
  icon: 'triangle',
  keywords: ['vaulted', 'rafter', 'roof', 'slope', 'baffle', 'unvented'],
  inputVersion: 1,
  groups: CATHEDRAL_GROUPS,
  asksHazards: true,
  calculate: calculateCathedralCeiling,
  drawDiagram: drawRafterBay,
});
