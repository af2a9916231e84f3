import { drawPipeSection } from '../../../diagrams/pipeSection';
import type { Field, FieldGroup, RowSummary } from '../../../forms/fields';
import { formatCount, formatTradeSize } from '../../../units/format';
import { toQuantity } from '../../../units/quantity';
import { defineCalculator } from '../../calculator';
import { createCountField, createWasteField } from '../../shared/commonFields';
import { createNamedOptions, createRowField } from '../../shared/fieldBuilders';
import { calculatePipeInsulation } from './calculatePipeInsulation';
import {
  getSleeveWall,
  PIPE_SERVICES,
  PIPE_SIZES,
  SLEEVE_MATERIALS,
  SLEEVE_WALLS,
  type PipeInsulationInputs,
  type PipeRun,
} from './inputs';

const RUN_FIELDS: Field[] = [
  {
    kind: 'choice',
    key: 'size',
    label: 'Nominal size',
    defaultValue: '0.75',
    chipCount: 3,
    options: PIPE_SIZES.map(({ nominalIn }) => ({ value: String(nominalIn), label: formatTradeSize(nominalIn) })),
  },
  { kind: 'number', key: 'lengthFt', label: 'Length', unit: 'ft', layout: 'row' },
  createCountField('elbowCount', 'Elbows'),
  createCountField('teeCount', 'Tees'),
];

function summarizeRun({ lengthFt, elbowCount = 0, teeCount = 0 }: Partial<PipeRun>): RowSummary | undefined {
  const detail = `${formatCount(elbowCount, 'elbow')}, ${formatCount(teeCount, 'tee')}`;
  return lengthFt === undefined ? undefined : { detail, value: toQuantity(lengthFt, 'ft') };
}

const PIPE_INSULATION_GROUPS: FieldGroup<PipeInsulationInputs>[] = [
  {
    fields: [
      {
        kind: 'list',
        key: 'runs',
        label: 'Pipe runs',
        rowLabel: 'run',
        defaultValue: [{}],
        minRowCount: 1,
        fields: RUN_FIELDS,
        summarizeRow: summarizeRun,
      },
    ],
  },
  {
    fields: [
      {
        kind: 'choice',
        key: 'pipeKind',
        label: 'Pipe',
        defaultValue: 'tubing',
        options: [
          { value: 'tubing', label: 'Copper or PEX' },
          { value: 'iron', label: 'Iron or PVC' },
        ],
      },
      {
        kind: 'choice',
        key: 'service',
        label: 'Carries',
        defaultValue: 'hot-water',
        chipCount: 0,
        options: createNamedOptions(PIPE_SERVICES),
      },
      {
        kind: 'choice',
        key: 'material',
        label: 'Sleeve',
        defaultValue: 'foam',
        options: createNamedOptions(SLEEVE_MATERIALS),
      },
      {
        kind: 'choice',
        key: 'wallThickness',
        label: 'Sleeve wall',
        defaultValue: '0.5',
        options: SLEEVE_WALLS.map(({ thicknessIn }) => ({
          value: String(thicknessIn),
          label: toQuantity(thicknessIn, 'fractionIn'),
        })),
      },
      { ...createWasteField(5), hint: 'More with many short runs' },
      {
        kind: 'toggle',
        key: 'isNearFlue',
        label: 'Passes a gas flue',
        hint: 'As above a gas water heater',
        defaultValue: true,
        isVisible: inputs => inputs.service !== 'suction',
      },
    ],
  },
  {
    isAdvanced: true,
    title: 'Your sleeves',
    fields: [
      createRowField('rValue', 'Label R-value', 'r', {
        isOptional: true,
        min: 1,
        max: 15,
        resetsOn: ['material', 'wallThickness'],
        getGuidance: ({ wallThickness = '0.5' }) => ({ prefill: getSleeveWall(wallThickness).rValue }),
      }),
      createRowField('sleeveLengthFt', 'Sleeve length', 'ft', {
        isOptional: true,
        min: 1,
        max: 12,
        resetsOn: ['material'],
        getGuidance: ({ material = 'foam' }) => ({ prefill: SLEEVE_MATERIALS[material].lengthFt }),
      }),
      createRowField('tapeRollFt', 'Tape roll length', 'ft', { defaultValue: 30, min: 5, max: 300 }),
      createRowField('tapeTurnCount', 'Turns of tape per joint', 'number', { defaultValue: 2, min: 1, max: 10 }),
    ],
  },
];

export const pipeInsulation = defineCalculator({
  key: 'pipe-insulation',
  category: 'materials',
  title: 'Pipe insulation',
  description: 'Sleeves, elbows, tees and tape',
  icon: 'cylinder',
  keywords: ['hot water', 'plumbing', 'copper', 'pex', 'freeze', 'lagging'],
  inputVersion: 1,
  groups: PIPE_INSULATION_GROUPS,
  calculate: calculatePipeInsulation,
  drawDiagram: drawPipeSection,
});
