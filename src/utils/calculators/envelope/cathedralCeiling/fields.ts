import { getAirImpermeableMinimumR, getZoneName } from '../../../data/climateZones';
import { I_JOIST_SIZES, LUMBER_SIZES } from '../../../data/framing';
import type { FieldGroup } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { createFacingField } from '../../shared/battFields';
import { createVentGapField } from '../../shared/ceilingAccessories';
import {
  createCountField,
  createFramingOptions,
  createSpacingField,
  createTargetField,
} from '../../shared/commonFields';
import { createOptionalBoardFields } from '../../shared/continuousBoard';
import { ADVANCED_GROUPS } from './advancedFields';
import { isFoam, isVented, MATERIAL_NAMES, type CathedralInputs } from './inputs';
import { MAX_FURRING_IN } from './waysToTarget';

export const CATHEDRAL_GROUPS: FieldGroup<CathedralInputs>[] = [
  {
    fields: [
      {
        kind: 'choice',
        key: 'measuredBy',
        label: 'Ceiling size',
        defaultValue: 'slope',
        options: [
          { value: 'slope', label: 'Along the slope' },
          { value: 'run', label: 'Run and pitch' },
        ],
      },
      {
        kind: 'number',
        key: 'ridgeLengthFt',
        label: 'Room length',
        hint: 'Along the ridge',
        unit: 'ft',
        isHalfWidth: true,
      },
      {
        kind: 'number',
        key: 'slopeLengthFt',
        label: 'Slope length',
        hint: 'Wall to ridge',
        unit: 'ft',
        isHalfWidth: true,
        isVisible: inputs => inputs.measuredBy === 'slope',
      },
      {
        kind: 'number',
        key: 'runFt',
        label: 'Run',
        hint: 'Level, wall to ridge',
        unit: 'ft',
        isHalfWidth: true,
        isVisible: inputs => inputs.measuredBy === 'run',
      },
      {
        kind: 'number',
        key: 'pitch',
        label: 'Roof pitch',
        unit: 'pitch',
        layout: 'row',
        defaultValue: 6,
        min: 0,
        max: 24,
        isVisible: inputs => inputs.measuredBy === 'run',
      },
      {
        kind: 'choice',
        key: 'slopeCount',
        label: 'Slopes',
        defaultValue: '2',
        options: [
          { value: '1', label: 'One slope' },
          { value: '2', label: 'Two slopes' },
        ],
      },
      {
        kind: 'list',
        key: 'skylights',
        label: 'Skylights',
        rowLabel: 'skylight',
        fields: [
          { kind: 'number', key: 'widthFt', label: 'Skylight width', unit: 'ft', defaultValue: 2, isHalfWidth: true },
          { kind: 'number', key: 'lengthFt', label: 'Skylight length', unit: 'ft', defaultValue: 4, isHalfWidth: true },
          { ...createCountField('count', 'How many', 1), min: 1 },
        ],
      },
    ],
  },
  {
    fields: [
      {
        kind: 'choice',
        key: 'rafterSize',
        label: 'Rafter',
        defaultValue: '2x10',
        chipCount: 4,
        options: [
          ...createFramingOptions([...LUMBER_SIZES.slice(1), '2x4', ...I_JOIST_SIZES]),
          { value: 'measured', label: 'Measured', description: 'Type the depth of old or built-up rafters' },
        ],
      },
      {
        kind: 'number',
        key: 'measuredDepthIn',
        label: 'Rafter depth',
        unit: 'in',
        layout: 'row',
        max: 36,
        isVisible: inputs => inputs.rafterSize === 'measured',
      },
      createSpacingField('Rafter spacing', '16'),
      {
        kind: 'choice',
        key: 'roofType',
        label: 'Roof',
        defaultValue: 'vented',
        options: [
          { value: 'vented', label: 'Vented' },
          { value: 'unvented', label: 'Unvented' },
        ],
      },
      { ...createVentGapField<CathedralInputs>(), isVisible: isVented },
    ],
  },
  {
    fields: [
      createTargetField('attic', 49, [30, 38, 49, 60]),
      {
        kind: 'choice',
        key: 'material',
        label: 'Material',
        defaultValue: 'fiberglass',
        chipCount: 2,
        options: [
          { value: 'fiberglass', label: MATERIAL_NAMES.fiberglass, description: 'Stock batts', color: 'fiberglass' },
          {
            value: 'mineral-wool',
            label: MATERIAL_NAMES['mineral-wool'],
            description: 'Stock batts',
            color: 'mineralWool',
          },
          {
            value: 'dense-pack',
            label: MATERIAL_NAMES['dense-pack'],
            description: 'Fills the bay',
            color: 'cellulose',
          },
          { value: 'open-cell', label: MATERIAL_NAMES['open-cell'], description: 'Sprayed', color: 'sprayFoam' },
          { value: 'closed-cell', label: MATERIAL_NAMES['closed-cell'], description: 'Sprayed', color: 'sprayFoam' },
        ],
      },
      {
        ...createFacingField<CathedralInputs>('kraft'),
        isVisible: inputs => inputs.material === 'fiberglass' && isVented(inputs),
      },
      {
        kind: 'number',
        key: 'foamDepthIn',
        label: 'Foam depth',
        hint: 'Empty fills the bay',
        unit: 'in',
        layout: 'row',
        isOptional: true,
        min: 0.5,
        resetsOn: ['material', 'rafterSize'],
        isVisible: inputs => isFoam(inputs.material),
      },
      {
        kind: 'number',
        key: 'deckFoamIn',
        label: 'Closed-cell on the deck',
        unit: 'in',
        layout: 'row',
        defaultValue: 0,
        min: 0,
        getGuidance: (_inputs, { zone }) =>
          zone
            ? { hint: richText`${toQuantity(getAirImpermeableMinimumR(zone), 'r')} or more in ${getZoneName(zone)}` }
            : {},
        isVisible: inputs => !isVented(inputs) && !isFoam(inputs.material),
      },
      {
        kind: 'toggle',
        key: 'allowsCompression',
        label: 'Compress a thicker batt',
        hint: 'Behind rigid baffles, at a reduced R',
        isVisible: inputs => inputs.material === 'fiberglass',
      },
      {
        kind: 'number',
        key: 'furringIn',
        label: 'Furring',
        hint: 'Depth added below the rafters',
        unit: 'in',
        layout: 'row',
        defaultValue: 0,
        min: 0,
        max: MAX_FURRING_IN,
      },
      ...createOptionalBoardFields<CathedralInputs>('Board under the rafters'),
    ],
  },
  ...ADVANCED_GROUPS,
];
