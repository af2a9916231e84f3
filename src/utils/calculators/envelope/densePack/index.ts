import { drawWallElevation } from '../../../diagrams/wallElevation';
import { defineCalculator } from '../../calculator';
import { calculateDensePack } from './calculateDensePack';
import { DENSE_PACK_GROUPS } from './fields';

export const densePack = defineCalculator({
  key: 'dense-pack',
  category: 'envelope',
  title: 'Dense-pack',
  description: 'Weight, bags and drill holes',
  icon: 'drill',
  keywords: ['retrofit', 'drill and fill', 'cellulose', 'fiberglass', 'existing walls', 'blown', 'plugs'],
  inputVersion: 1,
  groups: DENSE_PACK_GROUPS,
  asksHazards: true,
  calculate: calculateDensePack,
  drawDiagram: drawWallElevation,
});
