import { drawWallElevation } from '../../../diagrams/wallElevation';
import { defineCalculator } from '../../calculator';
import {
  createBattCoverageField,
  createBattField,
  createBattMaterialField,
  createFacingField,
  hasFacedBatts,
} from '../../shared/battFields';
import { createWasteField } from '../../shared/commonFields';
import { createBoardOnFramingGroup, createOptionalBoardFields, hasBoard } from '../../shared/continuousBoard';
import { showWhen } from '../../shared/fieldBuilders';
import { createFramingFields } from '../../shared/framingFields';
import { createOpeningsField, createWallAreaField, hasOpenings } from '../../shared/openings';
import { createRequirementFields } from '../../shared/requirements';
import { createCanYieldField } from '../../shared/sealants';
import { createFlangeStapleField, createStapleBoxField } from '../../shared/staples';
import { calculateWallBatts, STUD_SIZES, type WallBattInputs } from './calculateWallBatts';

export const wallBatts = defineCalculator({
  key: 'wall-batts',
  category: 'envelope',
  title: 'Wall batts',
  description: 'Net of windows and doors',
  icon: 'columns-3',
  keywords: ['stud', 'fiberglass', 'mineral wool', 'kraft', 'exterior', 'openings', 'continuous'],
  inputVersion: 1,
  groups: [
    { fields: [createWallAreaField(), createOpeningsField()] },
    { fields: createFramingFields<WallBattInputs>({ member: 'Stud', sizes: STUD_SIZES, defaultSize: '2x6' }) },
    {
      fields: [
        ...createRequirementFields<WallBattInputs>('wall', { targetR: 20, continuousTargetR: 0 }, [13, 15, 20, 30]),
        createBattMaterialField(),
        createFacingField('kraft'),
        createBattField(),
        ...createOptionalBoardFields<WallBattInputs>('Board outside the studs'),
      ],
    },
    {
      isAdvanced: true,
      title: 'Batts',
      fields: [
        createBattCoverageField('wall'),
        createWasteField(0),
        ...showWhen<WallBattInputs>(hasFacedBatts, [createFlangeStapleField(), createStapleBoxField()]),
        ...showWhen<WallBattInputs>(hasOpenings, [createCanYieldField()]),
      ],
    },
    createBoardOnFramingGroup<WallBattInputs>(hasBoard),
  ],
  asksHazards: true,
  calculate: calculateWallBatts,
  drawDiagram: drawWallElevation,
});
