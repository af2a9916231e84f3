import { drawLayeredSection } from '../../../diagrams/layeredSection';
import { defineCalculator } from '../../calculator';
import { calculateRValueStack } from './calculateRValueStack';
import { STACK_GROUPS } from './fields';

export const rValueStack = defineCalculator({
  key: 'r-value-stack',
  category: 'performance',
  title: 'R-value stack',
  description: 'Total R and U of an assembly, layer by layer',
  icon: 'layers',
  keywords: ['assembly', 'u-value', 'u-factor', 'layers', 'thermal bridging', 'effective r', 'template'],
  inputVersion: 1,
  groups: STACK_GROUPS,
  calculate: calculateRValueStack,
  drawDiagram: drawLayeredSection,
});
