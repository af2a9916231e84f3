import { I_JOIST_SIZES } from '../../../data/framing';
import { drawFloorSection } from '../../../diagrams/floorSection';
import { defineCalculator } from '../../calculator';
import {
  createBattCoverageField,
  createBattField,
  createBattMaterialField,
  createFacingField,
} from '../../shared/battFields';
import { createWasteField } from '../../shared/commonFields';
import { createBoardOnFramingGroup, createOptionalBoardFields, hasBoard } from '../../shared/continuousBoard';
import { createFramingFields } from '../../shared/framingFields';
import { createRequirementFields } from '../../shared/requirements';
import { calculateFloorBatts, SPACE_BELOW_NAMES, type FloorBattInputs } from './calculateFloorBatts';
import { createSupportWireFields } from './supportWires';

export const floorBatts = defineCalculator({
  key: 'floor-batts',
  category: 'envelope',
  title: 'Floor & crawl batts',
  description: 'Batts and support wires',
  icon: 'rows-3',
  keywords: ['crawl space', 'joist', 'underfloor', 'subfloor', 'tiger teeth', 'fiberglass', 'mineral wool'],
  inputVersion: 1,
  groups: [
    {
      fields: [
        { kind: 'area', key: 'area', label: 'Floor' },
        {
          kind: 'choice',
          key: 'spaceBelow',
          label: 'Below the floor',
          defaultValue: 'crawl',
          chipCount: 2,
          options: Object.entries(SPACE_BELOW_NAMES).map(([value, label]) => ({ value, label })),
        },
      ],
    },
    {
      fields: createFramingFields<FloorBattInputs>({
        member: 'Joist',
        sizes: ['2x8', '2x10', '2x12', '2x6', ...I_JOIST_SIZES],
        defaultSize: '2x10',
      }),
    },
    {
      fields: [
        ...createRequirementFields<FloorBattInputs>('floor', { targetR: 30, continuousTargetR: 0 }, [13, 19, 30, 38]),
        createBattMaterialField(),
        createFacingField('kraft'),
        createBattField(),
        ...createOptionalBoardFields<FloorBattInputs>('Board under the joists'),
      ],
    },
    {
      isAdvanced: true,
      title: 'Wires and batts',
      fields: [...createSupportWireFields<FloorBattInputs>(), createBattCoverageField('floor'), createWasteField(0)],
    },
    createBoardOnFramingGroup<FloorBattInputs>(hasBoard),
  ],
  asksHazards: true,
  calculate: calculateFloorBatts,
  drawDiagram: drawFloorSection,
});
