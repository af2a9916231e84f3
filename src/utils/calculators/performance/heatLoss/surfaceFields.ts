import { ASSEMBLY_TYPES, OPENINGS } from '../../../data/assemblies';
import type { ChoiceOption, Field, ListField, NumberField, RowSummary } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import type { HeatLossInputs, SurfaceRow, SurfaceType } from './inputs';
import { getReferenceR, getSurfaceKind, getSurfaceR, isAssembly } from './surfaces';

export const MIN_OUTSIDE_F = -80;
export const MAX_TEMPERATURE_F = 120;

export function createSurfaceOptions(surfaceTypes: SurfaceType[]): ChoiceOption[] {
  return surfaceTypes.map(value => ({
    value,
    label: getSurfaceKind(value).name,
    description: richText`${toQuantity(getReferenceR(value, 0), 'r')}${isAssembly(value) ? ' with no insulation' : ''}`,
  }));
}

export function createInsulationField<Inputs>(key: string, label: string, presets: number[]): NumberField<Inputs> {
  return { kind: 'number', key, label, unit: 'r', defaultValue: 0, presets, min: 0, max: 120 };
}

const ROW_FIELDS: Field<SurfaceRow>[] = [
  {
    kind: 'choice',
    key: 'surfaceType',
    label: 'Surface',
    defaultValue: 'attic',
    options: createSurfaceOptions([...ASSEMBLY_TYPES, ...Object.keys(OPENINGS)] as SurfaceType[]),
  },
  { kind: 'area', key: 'area', label: 'Area' },
  {
    kind: 'number',
    key: 'rValue',
    label: 'R-value',
    hint: 'Whole assembly',
    unit: 'r',
    layout: 'row',
    isOptional: true,
    min: 0.1,
    max: 200,
    minMessage: 'Even a bare surface has some R. Clear this to use the reference value.',
    resetsOn: ['surfaceType', 'insulationR'],
    getGuidance: ({ surfaceType = 'attic', insulationR = 0 }) => ({ prefill: getReferenceR(surfaceType, insulationR) }),
  },
  {
    ...createInsulationField<SurfaceRow>('insulationR', 'Insulation in it', [0, 11, 19, 30]),
    hint: 'Sets the R-value, unless you type one',
    isVisible: ({ surfaceType = 'attic', rValue }) => isAssembly(surfaceType) && rValue === undefined,
  },
  {
    kind: 'number',
    key: 'outsideF',
    label: 'Other side',
    hint: 'If not outdoor air',
    unit: 'degF',
    layout: 'row',
    isOptional: true,
    min: MIN_OUTSIDE_F,
    max: MAX_TEMPERATURE_F,
  },
  { kind: 'text', key: 'name', label: 'Name (optional)', placeholder: 'North wall' },
];

function summarizeSurface({
  name,
  area,
  surfaceType,
  insulationR = 0,
  rValue,
  outsideF,
}: Partial<SurfaceRow>): RowSummary | undefined {
  if (!area || !surfaceType) {
    return undefined;
  }
  const otherSide = outsideF === undefined ? '' : richText` · to ${toQuantity(outsideF, 'degF')}`;
  return {
    title: name || undefined,
    detail: richText`${toQuantity(area.areaSqFt, 'sqFt')}${otherSide}`,
    value: toQuantity(getSurfaceR({ surfaceType, insulationR, rValue }), 'r'),
  };
}

export const SURFACES_FIELD: ListField<HeatLossInputs> = {
  kind: 'list',
  key: 'surfaces',
  label: 'Surfaces',
  rowLabel: 'surface',
  fields: ROW_FIELDS as Field[],
  defaultValue: [{}],
  minRowCount: 1,
  rowPresets: [
    { label: 'Wall', values: { surfaceType: 'vinyl-wall' } },
    { label: 'Floor', values: { surfaceType: 'floor' } },
    { label: 'Windows', values: { surfaceType: 'double-pane' } },
  ],
  summarizeRow: summarizeSurface,
  isVisible: inputs => inputs.mode === 'surfaces',
};
