import { drawAtticSection } from '../../../diagrams/atticSection';
import { defineCalculator } from '../../calculator';
import { calculateAtticBlownIn } from './calculateAtticBlownIn';
import { ATTIC_GROUPS } from './fields';

export const atticBlownIn = defineCalculator({
  key: 'attic-blown-in',
  category: 'envelope',
  title: 'Attic blown-in',
  description: 'Bags and depth for your target R',
  icon: 'wind',
  keywords: ['cellulose', 'fiberglass', 'loose fill', 'top-up', 'blow', 'loft'],
  inputVersion: 1,
  groups: ATTIC_GROUPS,
  asksHazards: true,
  getImpliedHazards: inputs => (inputs.existingType === 'vermiculite' ? ['vermiculite'] : []),
  calculate: calculateAtticBlownIn,
  drawDiagram: drawAtticSection,
});
