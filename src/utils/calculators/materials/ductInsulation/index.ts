import { drawDuctSection } from '../../../diagrams/ductSection';
import type { Field, FieldGroup, NumberField, ParsedInputs, RowSummary } from '../../../forms/fields';
import { toQuantity } from '../../../units/quantity';
import { defineCalculator } from '../../calculator';
import { createWasteField } from '../../shared/commonFields';
import { createNamedOptions, createRowField } from '../../shared/fieldBuilders';
import { createBoxSizeField } from '../../shared/packageSizes';
import { calculateDuctInsulation } from './calculateDuctInsulation';
import {
  CLINCH_STAPLES,
  DUCT_LOCATIONS,
  DUCT_WRAPS,
  getDuctWrap,
  STOCK_WRAP_WIDTH_FT,
  type DuctInsulationInputs,
  type DuctRun,
} from './inputs';
import { describeDuctSize } from './takeOffWrap';

function createSizeField(key: keyof DuctRun, label: string, shape: DuctRun['shape']): NumberField {
  return {
    kind: 'number',
    key,
    label,
    unit: 'in',
    isHalfWidth: true,
    min: 2,
    max: 60,
    isVisible: run => run.shape === shape,
  };
}

const RUN_FIELDS: Field[] = [
  {
    kind: 'choice',
    key: 'shape',
    label: 'Shape',
    defaultValue: 'round',
    options: [
      { value: 'round', label: 'Round' },
      { value: 'rectangular', label: 'Rectangular' },
    ],
  },
  createSizeField('diameterIn', 'Diameter', 'round'),
  createSizeField('widthIn', 'Width', 'rectangular'),
  createSizeField('heightIn', 'Height', 'rectangular'),
  { kind: 'number', key: 'lengthFt', label: 'Length', unit: 'ft', isHalfWidth: true },
];

function summarizeRun(row: ParsedInputs): RowSummary | undefined {
  const run = row as unknown as DuctRun;
  const hasSize = run.shape === 'round' ? run.diameterIn : run.widthIn && run.heightIn;
  return hasSize && run.lengthFt ? { detail: describeDuctSize(run), value: toQuantity(run.lengthFt, 'ft') } : undefined;
}

/** Shown while a run has `shape`. At its maximum, the longest cut still fits the shortest roll. */
function createAllowanceField(
  key: 'roundAllowanceIn' | 'rectangularAllowanceIn',
  label: string,
  shape: DuctRun['shape'],
): NumberField<DuctInsulationInputs> {
  return createRowField(key, label, 'in', {
    hint: 'Added to the perimeter',
    isOptional: true,
    min: 2,
    max: 36,
    resetsOn: ['wrapThickness'],
    isVisible: ({ runs }) => runs?.some(run => run.shape === shape) ?? true,
    getGuidance: ({ wrapThickness = '3' }) => ({ prefill: getDuctWrap(wrapThickness)[key] }),
  });
}

const DUCT_INSULATION_GROUPS: FieldGroup<DuctInsulationInputs>[] = [
  {
    fields: [
      {
        kind: 'list',
        key: 'runs',
        label: 'Duct runs',
        hint: 'Add up the runs of one size, elbows included',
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
        key: 'location',
        label: 'Where the ducts run',
        defaultValue: 'attic',
        chipCount: 0,
        options: createNamedOptions(DUCT_LOCATIONS),
      },
      {
        kind: 'choice',
        key: 'wrapThickness',
        label: 'Wrap, by installed R',
        defaultValue: '3',
        options: DUCT_WRAPS.map(({ thicknessIn, installedR }) => ({
          value: String(thicknessIn),
          label: toQuantity(installedR, 'r'),
        })),
      },
      { ...createWasteField(10), hint: 'More with many fittings' },
      { kind: 'toggle', key: 'sealsJoints', label: 'Seal the joints with mastic', defaultValue: true },
    ],
  },
  {
    isAdvanced: true,
    title: 'Rolls and tape',
    fields: [
      {
        kind: 'toggle',
        key: 'isReturnOnly',
        label: 'Return ducts only',
        hint: 'Lowers the attic minimum in the 2009 and 2012 codes',
      },
      createRowField('rollLengthFt', 'Wrap roll length', 'ft', {
        isOptional: true,
        min: 25,
        max: 200,
        resetsOn: ['wrapThickness'],
        getGuidance: ({ wrapThickness = '3' }) => ({ prefill: getDuctWrap(wrapThickness).rollLengthFt }),
      }),
      createRowField('rollWidthFt', 'Wrap roll width', 'ft', { defaultValue: STOCK_WRAP_WIDTH_FT, min: 1, max: 6 }),
      createAllowanceField('roundAllowanceIn', 'Allowance, round', 'round'),
      createAllowanceField('rectangularAllowanceIn', 'Allowance, rectangular', 'rectangular'),
      createRowField('tapeRollFt', 'Tape roll length', 'ft', { defaultValue: 150, min: 10, max: 500 }),
      createRowField('staplesPerPiece', 'Staples per piece', 'number', {
        defaultValue: 8,
        isInteger: true,
        min: 0,
        max: 50,
      }),
      createBoxSizeField('staplesPerBox', 'Staples per box', CLINCH_STAPLES),
      createRowField('jointSpacingFt', 'A joint every', 'ft', {
        defaultValue: 5,
        min: 1,
        max: 25,
        isVisible: inputs => inputs.sealsJoints === true,
      }),
      createRowField('masticFtPerPail', 'Joint per pail of mastic', 'ft', {
        defaultValue: 125,
        min: 10,
        max: 1000,
        isVisible: inputs => inputs.sealsJoints === true,
      }),
    ],
  },
];

export const ductInsulation = defineCalculator({
  key: 'duct-insulation',
  category: 'materials',
  title: 'Duct insulation',
  description: 'Cut lengths, rolls of wrap and tape',
  icon: 'air-vent',
  keywords: ['hvac', 'wrap', 'fsk', 'stretch-out', 'mastic', 'trunk'],
  inputVersion: 1,
  groups: DUCT_INSULATION_GROUPS,
  calculate: calculateDuctInsulation,
  drawDiagram: drawDuctSection,
});
