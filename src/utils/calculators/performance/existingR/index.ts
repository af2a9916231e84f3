import { drawGauge } from '../../../diagrams/gauge';
import { defineCalculator } from '../../calculator';
import { calculateExistingR } from './calculateExistingR';
import { EXISTING_R_GROUPS } from './fields';

export const existingR = defineCalculator({
  key: 'existing-r',
  category: 'performance',
  title: 'Existing R',
  description: 'What is in the attic now, and the gap to code',
  icon: 'ruler',
  keywords: ['audit', 'estimator', 'old insulation', 'depth readings', 'inspection', 'hatch', 'gaps'],
  inputVersion: 1,
  groups: EXISTING_R_GROUPS,
  asksHazards: true,
  getImpliedHazards: inputs => (inputs.existingType === 'vermiculite' ? ['vermiculite'] : []),
  calculate: calculateExistingR,
  drawDiagram: drawGauge,
});
