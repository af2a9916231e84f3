import { drawRimJoistSection } from '../../../diagrams/rimJoistSection';
import { defineCalculator } from '../../calculator';
import { calculateRimJoist } from './calculateRimJoist';
import { RIM_GROUPS } from './fields';

export const rimJoist = defineCalculator({
  key: 'rim-joist',
  category: 'envelope',
  title: 'Rim & band joist',
  description: 'Cut board per bay, or spray foam',
  icon: 'panel-top',
  keywords: ['sill', 'box sill', 'header', 'cut and cobble', 'basement', 'crawl space', 'xps'],
  inputVersion: 1,
  groups: RIM_GROUPS,
  asksHazards: true,
  calculate: calculateRimJoist,
  drawDiagram: drawRimJoistSection,
});
