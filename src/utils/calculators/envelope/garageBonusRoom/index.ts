import { drawBuildingSection } from '../../../diagrams/buildingSection';
import { defineCalculator } from '../../calculator';
import { calculateGarageBonusRoom } from './calculateGarageBonusRoom';
import { GARAGE_GROUPS } from './fields';

export const garageBonusRoom = defineCalculator({
  key: 'garage-bonus-room',
  category: 'envelope',
  title: 'Garage & bonus room',
  description: 'Walls, ceiling and door as one job',
  icon: 'warehouse',
  keywords: ['knee wall', 'story and a half', 'cape cod', 'room over garage', 'finished attic', 'door kit', 'workshop'],
  inputVersion: 1,
  groups: GARAGE_GROUPS,
  asksHazards: true,
  calculate: calculateGarageBonusRoom,
  drawDiagram: drawBuildingSection,
});
