import type { ChoiceOption, Field, FieldGroup, RowSummary } from '../../../forms/fields';
import { joinRichText, richText, toQuantity, type RichText } from '../../../units/quantity';
import { createSpacingField } from '../../shared/commonFields';
import { getBoardThicknessOptions } from '../../shared/rigidBoard';
import { sumThicknessIn, USE_DEFAULTS } from './framingPath';
import type { LayerRow, StackInputs } from './inputs';
import { getLayerMaterial, LAYER_MATERIALS, type LayerMaterial } from './layerMaterials';
import { findReferenceRating, rateLayer } from './rateLayer';

const MAX_LAYER_R = 200;
const MAX_THICKNESS_IN = 48;
const THICKNESS_HINTS: Partial<Record<LayerMaterial['kind'], string>> = {
  typed: 'Optional',
  batt: 'Less if compressed',
};
const POSITION_OPTIONS: ChoiceOption[] = [
  { value: 'cavity', label: 'Between framing' },
  { value: 'continuous', label: 'Continuous' },
];

function describeMaterial(material: LayerMaterial): RichText {
  switch (material.kind) {
    case 'typed':
      return 'Type it from a label';
    case 'per-inch':
      return toQuantity(material.rPerInch, 'rPerIn');
    case 'fixed':
      return toQuantity(material.rValue, 'r');
    default:
      return 'Stock sizes';
  }
}

function listStockOptions({ materialId }: Partial<LayerRow>): ChoiceOption[] {
  const material = getLayerMaterial(materialId);
  if (material.kind === 'batt') {
    return material.batts.map(({ id, rValue, thicknessIn }) => ({
      value: id,
      label: richText`${toQuantity(rValue, 'r')} · ${toQuantity(thicknessIn, 'fractionIn')}`,
    }));
  }
  return material.kind === 'board' ? getBoardThicknessOptions(material.boardType) : [];
}

const hasKind = ({ materialId }: Partial<LayerRow>, kind: LayerMaterial['kind']): boolean =>
  getLayerMaterial(materialId).kind === kind;

function needsDepth({ materialId }: Partial<LayerRow>): boolean {
  const material = getLayerMaterial(materialId);
  return material.kind === 'per-inch' && material.usualThicknessIn === undefined;
}

const LAYER_FIELDS: Field<LayerRow>[] = [
  {
    kind: 'choice',
    key: 'materialId',
    label: 'Material',
    defaultValue: 'typed',
    options: Object.entries(LAYER_MATERIALS).map(([value, material]) => ({
      value,
      label: material.name,
      color: material.color,
      description: describeMaterial(material),
    })),
  },
  {
    kind: 'choice',
    key: 'stockId',
    label: 'Size',
    defaultValue: '1',
    chipCount: 0,
    resetsOn: ['materialId'],
    getOptions: listStockOptions,
    isVisible: row => hasKind(row, 'batt') || hasKind(row, 'board'),
  },
  {
    kind: 'number',
    key: 'rValue',
    label: 'R-value',
    unit: 'r',
    isHalfWidth: true,
    min: 0.01,
    max: MAX_LAYER_R,
    isVisible: row => hasKind(row, 'typed'),
  },
  {
    kind: 'number',
    key: 'depthIn',
    label: 'Thickness',
    unit: 'in',
    isHalfWidth: true,
    max: MAX_THICKNESS_IN,
    isVisible: needsDepth,
  },
  {
    kind: 'number',
    key: 'thicknessIn',
    label: 'Thickness',
    unit: 'in',
    isHalfWidth: true,
    isOptional: true,
    max: MAX_THICKNESS_IN,
    resetsOn: ['materialId', 'stockId'],
    getGuidance: row => ({
      prefill: findReferenceRating({ ...row, thicknessIn: undefined })?.thicknessIn,
      hint: THICKNESS_HINTS[getLayerMaterial(row.materialId).kind],
    }),
    isVisible: row => !needsDepth(row) && !hasKind(row, 'board'),
  },
  {
    kind: 'number',
    key: 'labelR',
    label: 'R-value',
    hint: 'Or type the label’s',
    unit: 'r',
    isHalfWidth: true,
    isOptional: true,
    min: 0.01,
    max: MAX_LAYER_R,
    resetsOn: ['materialId', 'stockId', 'depthIn', 'thicknessIn'],
    getGuidance: row => ({ prefill: findReferenceRating(row)?.rValue }),
    isVisible: row => !hasKind(row, 'typed'),
  },
  {
    kind: 'choice',
    key: 'position',
    label: 'Position',
    // Not among the options, so the first one stands in, and that is the material's usual position.
    defaultValue: 'usual',
    resetsOn: ['materialId'],
    getOptions: row =>
      getLayerMaterial(row.materialId).usualPosition === 'cavity' ? POSITION_OPTIONS : [...POSITION_OPTIONS].reverse(),
    isVisible: row => getLayerMaterial(row.materialId).usualPosition !== undefined,
  },
];

function summarizeLayer(row: Partial<LayerRow>): RowSummary | undefined {
  const layer = rateLayer(row);
  if (!layer) {
    return undefined;
  }
  const details: RichText[] = [
    ...(layer.thicknessIn === undefined ? [] : [toQuantity(layer.thicknessIn, 'fractionIn')]),
    ...(layer.isInCavity ? ['In cavity'] : []),
  ];
  return { detail: joinRichText(details, ' · '), value: toQuantity(layer.rValue, 'r') };
}

function getCavityDepthIn({ layers = [] }: Partial<StackInputs>): number | undefined {
  const cavityLayers = layers.flatMap(row => rateLayer(row) ?? []).filter(({ isInCavity }) => isInCavity);
  return sumThicknessIn(cavityLayers) || undefined;
}

const hasFraming = (inputs: Partial<StackInputs>): boolean => inputs.hasFraming === true;

export const STACK_GROUPS: FieldGroup<StackInputs>[] = [
  {
    fields: [
      {
        kind: 'list',
        key: 'layers',
        label: 'Layers',
        hint: 'From outside to inside. Drag to reorder.',
        rowLabel: 'layer',
        fields: LAYER_FIELDS as Field[],
        defaultValue: [{}],
        minRowCount: 1,
        rowPresets: [
          { label: 'Batt', values: { materialId: 'fiberglass-batt', stockId: 'fiberglass-r13' } },
          { label: 'Board', values: { materialId: 'xps' } },
          { label: 'Drywall', values: { materialId: 'drywall' } },
        ],
        summarizeRow: summarizeLayer,
        isReorderable: true,
      },
    ],
  },
  {
    fields: [
      {
        kind: 'toggle',
        key: 'hasFraming',
        label: 'Allow for framing',
        hint: 'A second figure, with studs and air films',
      },
      {
        kind: 'choice',
        key: 'use',
        label: 'Used as',
        defaultValue: 'wall',
        options: Object.entries(USE_DEFAULTS).map(([value, { name }]) => ({ value, label: name })),
        isVisible: hasFraming,
      },
      { ...createSpacingField('Framing spacing', '16'), isVisible: hasFraming },
      {
        kind: 'number',
        key: 'framingDepthIn',
        label: 'Framing depth',
        hint: 'Less if fill covers it',
        unit: 'in',
        layout: 'row',
        isOptional: true,
        max: MAX_THICKNESS_IN,
        getGuidance: inputs => ({ prefill: getCavityDepthIn(inputs) }),
        isVisible: hasFraming,
      },
      {
        kind: 'number',
        key: 'framingPct',
        label: 'Framing share',
        hint: 'Of the area',
        unit: 'percent',
        layout: 'row',
        isOptional: true,
        min: 0,
        max: 100,
        resetsOn: ['use', 'spacing'],
        getGuidance: ({ use = 'wall', spacing = '16' }) => ({ prefill: USE_DEFAULTS[use].framingPct[spacing] }),
        isVisible: hasFraming,
      },
      {
        kind: 'number',
        key: 'airFilmR',
        label: 'Air films',
        hint: 'Both faces together',
        unit: 'r',
        layout: 'row',
        isOptional: true,
        min: 0,
        max: 5,
        resetsOn: ['use'],
        getGuidance: ({ use = 'wall' }) => ({ prefill: USE_DEFAULTS[use].airFilmR }),
        isVisible: hasFraming,
      },
    ],
  },
];
