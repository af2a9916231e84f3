import { drawFoamCavity } from '../../../diagrams/foamCavity';
import { defineCalculator } from '../../calculator';
import { calculateSprayFoam } from './calculateSprayFoam';
import { SPRAY_FOAM_GROUPS } from './fields';

export const sprayFoam = defineCalculator({
  key: 'spray-foam',
  category: 'materials',
  title: 'Spray foam',
  description: 'Board feet, lifts, kits or drum sets',
  icon: 'spray-can',
  keywords: ['open cell', 'closed cell', 'spf', 'polyurethane', 'board foot', 'froth'],
  inputVersion: 1,
  groups: SPRAY_FOAM_GROUPS,
  asksHazards: true,
  calculate: calculateSprayFoam,
  drawDiagram: drawFoamCavity,
});
