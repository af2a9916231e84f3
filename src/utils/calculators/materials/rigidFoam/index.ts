import { drawSheetLayout } from '../../../diagrams/sheetLayout';
import type { ChoiceOption, FieldGroup } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { defineCalculator } from '../../calculator';
import {
  createBoardAdhesiveField,
  createBoardAnchorFields,
  createBoardTapeFields,
  createCapFastenerFields,
} from '../../shared/boardAccessories';
import { createWasteField } from '../../shared/commonFields';
import { createBoardFields, createSheetSizeField, DEFAULT_SHEET_WASTE_PCT } from '../../shared/rigidBoard';
import { createNamedOptions, createRowField, showWhen } from '../../shared/fieldBuilders';
import { POLYISO_DERATE_BELOW_F, POLYISO_DERATE_PCT } from './boardStack';
import { calculateRigidFoam } from './calculateRigidFoam';
import { BOARD_LOCATIONS, isOnMasonry, type RigidFoamInputs } from './inputs';

const MASONRY_ATTACHMENTS: ChoiceOption[] = [
  { value: 'adhesive', label: 'Adhesive' },
  { value: 'fasteners', label: 'Anchors' },
  { value: 'both', label: 'Both' },
];

/** Adhesive alone does not hold board to framing. */
const FRAMING_ATTACHMENTS: ChoiceOption[] = [
  { value: 'fasteners', label: 'Cap fasteners' },
  { value: 'both', label: 'Adhesive too' },
];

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
      {
        kind: 'choice',
        key: 'attachment',
        label: 'Held by',
        defaultValue: 'adhesive',
        resetsOn: ['location'],
        getOptions: inputs => (isOnMasonry(inputs) ? MASONRY_ATTACHMENTS : FRAMING_ATTACHMENTS),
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
    title: 'Sheets, tape and fastening',
    fields: [
      createSheetSizeField(),
      createWasteField(DEFAULT_SHEET_WASTE_PCT),
      ...createBoardTapeFields<RigidFoamInputs>(),
      ...showWhen<RigidFoamInputs>(inputs => inputs.attachment !== 'fasteners', [createBoardAdhesiveField()]),
      ...showWhen<RigidFoamInputs>(inputs => !isOnMasonry(inputs), createCapFastenerFields()),
      ...showWhen<RigidFoamInputs>(
        inputs => isOnMasonry(inputs) && inputs.attachment !== 'adhesive',
        createBoardAnchorFields(),
      ),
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
