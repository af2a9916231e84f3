import { drawSheetLayout } from '../../../diagrams/sheetLayout';
import type { FieldGroup } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { defineCalculator } from '../../calculator';
import { createWasteField } from '../../shared/commonFields';
import { createBoardFields, DEFAULT_SHEET_WASTE_PCT } from '../../shared/rigidBoard';
import { createNamedOptions, createRowField } from '../common/fieldBuilders';
import { POLYISO_DERATE_BELOW_F, POLYISO_DERATE_PCT } from './boardStack';
import { calculateRigidFoam } from './calculateRigidFoam';
import { BOARD_LOCATIONS, type RigidFoamInputs } from './inputs';

const RIGID_FOAM_GROUPS: FieldGroup<RigidFoamInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Area to cover', dimensionLabels: ['Length', 'Height'] }] },
  {
    fields: [
      {
        kind: 'choice',
        key: 'location',
        label: 'Where',
        defaultValue: 'wall',
        options: createNamedOptions(BOARD_LOCATIONS),
      },
      ...createBoardFields<RigidFoamInputs>('xps', 2),
      {
        kind: 'choice',
        key: 'layerCount',
        label: 'Layers',
        defaultValue: '1',
        options: ['1', '2', '3'].map(value => ({ value, label: value })),
      },
      createRowField('designTemperatureF', 'Design temperature', 'degF', {
        hint: richText`Polyiso loses ${POLYISO_DERATE_PCT}% below ${toQuantity(POLYISO_DERATE_BELOW_F, 'degF')}`,
        defaultValue: 30,
        min: -70,
        max: 120,
      }),
      createRowField('cavityR', 'R in the cavity', 'r', {
        hint: 'Counts toward the code minimum',
        defaultValue: 0,
        min: 0,
        max: 100,
      }),
    ],
  },
  {
    isAdvanced: true,
    title: 'Waste and fixing',
    fields: [
      createWasteField(DEFAULT_SHEET_WASTE_PCT),
      { kind: 'toggle', key: 'usesAdhesive', label: 'Adhesive', defaultValue: true },
      {
        kind: 'toggle',
        key: 'usesFasteners',
        label: 'Fasteners',
        hint: 'Cap fasteners in wood, anchors in concrete',
        defaultValue: true,
      },
    ],
  },
];

export const rigidFoam = defineCalculator({
  key: 'rigid-foam',
  category: 'materials',
  title: 'Rigid foam board',
  description: 'Sheets, tape, adhesive and fasteners',
  icon: 'square-stack',
  keywords: ['eps', 'gps', 'xps', 'polyiso', 'continuous', 'sheathing', 'derate'],
  inputVersion: 1,
  groups: RIGID_FOAM_GROUPS,
  calculate: calculateRigidFoam,
  drawDiagram: drawSheetLayout,
});
