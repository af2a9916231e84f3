import { drawLayeredSection } from '../../../diagrams/layeredSection';
import { defineCalculator } from '../../calculator';
import { calculateBasementWalls } from './calculateBasementWalls';
import { BASEMENT_GROUPS } from './fields';

export const basementWalls = defineCalculator({
  key: 'basement-walls',
  category: 'envelope',
  title: 'Basement walls',
  description: 'Rigid board plus a framed wall',
  icon: 'brick-wall',
  keywords: ['concrete', 'foundation', 'xps', 'studs', 'finish', 'cellar', 'below grade'],
  inputVersion: 1,
  groups: BASEMENT_GROUPS,
  asksHazards: true,
  calculate: calculateBasementWalls,
  drawDiagram: drawLayeredSection,
});
