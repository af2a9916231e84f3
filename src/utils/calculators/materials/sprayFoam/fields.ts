import { I_JOIST_SIZES, LUMBER_SIZES } from '../../../data/framing';
import { SPRAY_FOAMS } from '../../../data/sprayFoams';
import type { ChoiceOption, FieldGroup, NumberField } from '../../../forms/fields';
import {
  createCountField,
  createFramingOptions,
  createSpacingField,
  createTargetField,
} from '../../shared/commonFields';
import { createFoamSupplyFields } from '../../shared/sprayFoamTakeoff';
import { createNamedOptions, createRowField } from '../../shared/fieldBuilders';
import { DEFAULT_MAX_LIFT_IN } from './foamLayer';
import { FOAM_LOCATIONS, type FoamLocation, type SprayFoamInputs } from './inputs';

const NO_FRAMING: ChoiceOption = { value: 'none', label: 'None', description: 'Concrete, block or metal' };

function getFramingOptions({ location }: Partial<SprayFoamInputs>): ChoiceOption[] {
  if (location === 'basement') {
    return [NO_FRAMING];
  }
  return [
    ...createFramingOptions(location === 'wall' ? LUMBER_SIZES : [...LUMBER_SIZES, ...I_JOIST_SIZES]),
    NO_FRAMING,
  ];
}

/** Each location has its own target field, because a zone lookup is for one assembly. */
function createLocationTargetField(location: FoamLocation): NumberField<SprayFoamInputs> {
  const { targetKey, defaultTargetR, presets } = FOAM_LOCATIONS[location];
  return {
    ...createTargetField(location, defaultTargetR, [...presets]),
    key: targetKey,
    codeLookup: { assembly: location, continuousKey: location === 'wall' ? 'continuousR' : undefined },
    isVisible: inputs => inputs.sizing === 'target' && inputs.location === location,
  };
}

export const SPRAY_FOAM_GROUPS: FieldGroup<SprayFoamInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Area to spray' }] },
  {
    fields: [
      {
        kind: 'choice',
        key: 'location',
        label: 'Where',
        defaultValue: 'wall',
        options: createNamedOptions(FOAM_LOCATIONS),
      },
      createRowField('pitch', 'Roof pitch', 'pitch', {
        hint: 'Leave empty if measured on the slope',
        isOptional: true,
        min: 0,
        max: 24,
        isVisible: inputs => inputs.location === 'attic',
      }),
      {
        kind: 'choice',
        key: 'framingSize',
        label: 'Framing',
        defaultValue: '2x6',
        chipCount: 3,
        getOptions: getFramingOptions,
        isVisible: inputs => inputs.location !== 'basement',
      },
      {
        kind: 'choice',
        key: 'foamType',
        label: 'Foam',
        defaultValue: 'open-cell',
        options: [
          { value: 'open-cell', label: 'Open cell' },
          { value: 'closed-cell', label: 'Closed cell' },
        ],
      },
      {
        kind: 'choice',
        key: 'sizing',
        label: 'Start from',
        defaultValue: 'thickness',
        options: [
          { value: 'thickness', label: 'A thickness' },
          { value: 'target', label: 'A target R' },
        ],
      },
      {
        kind: 'number',
        key: 'thicknessIn',
        label: 'Thickness',
        unit: 'fractionIn',
        defaultValue: 3.5,
        presets: [2, 3, 3.5, 5.5],
        min: 0.25,
        max: 24,
        isVisible: inputs => inputs.sizing === 'thickness',
      },
      ...(Object.keys(FOAM_LOCATIONS) as FoamLocation[]).map(createLocationTargetField),
      ...createFoamSupplyFields<SprayFoamInputs>(),
    ],
  },
  {
    isAdvanced: true,
    title: 'Your foam',
    fields: [
      createRowField('rPerInch', 'R per inch', 'rPerIn', {
        metricLabel: 'RSI per mm',
        isOptional: true,
        min: 2,
        max: 8,
        resetsOn: ['foamType'],
        getGuidance: ({ foamType = 'open-cell' }) => ({ prefill: SPRAY_FOAMS[foamType].rPerInch }),
      }),
      createRowField('packageBoardFt', 'Label yield', 'boardFt', {
        hint: 'Of one kit or set. Empty uses stock sizes',
        isOptional: true,
        isInteger: true,
        min: 10,
        max: 30_000,
        resetsOn: ['foamType', 'foamSupply'],
      }),
      createRowField('maxLiftIn', 'Thickest lift', 'in', {
        isOptional: true,
        min: 0.5,
        max: 12,
        resetsOn: ['foamType'],
        getGuidance: ({ foamType = 'open-cell' }) => ({ prefill: DEFAULT_MAX_LIFT_IN[foamType] }),
      }),
    ],
  },
  {
    isAdvanced: true,
    title: 'The job',
    fields: [
      {
        kind: 'toggle',
        key: 'deductsFraming',
        label: 'Deduct the framing',
        hint: 'Left in, it covers overspray and trimming',
        isVisible: inputs => inputs.framingSize !== 'none',
      },
      { ...createSpacingField('Framing spacing', '16'), isVisible: inputs => inputs.framingSize !== 'none' },
      createRowField('continuousR', 'Continuous R on the wall', 'r', {
        hint: 'Board outside the studs',
        defaultValue: 0,
        min: 0,
        max: 60,
        isVisible: inputs => inputs.location === 'wall',
      }),
      {
        kind: 'choice',
        key: 'covering',
        label: 'Foam is covered by',
        defaultValue: 'drywall',
        options: [
          { value: 'drywall', label: 'Drywall' },
          { value: 'coating', label: 'Fire coating' },
        ],
      },
      createRowField('coatingSqFtPerPail', 'Coating per pail', 'sqFt', {
        hint: 'From the coating’s test report',
        defaultValue: 400,
        min: 50,
        max: 3000,
        isVisible: inputs => inputs.covering === 'coating',
      }),
      { ...createCountField('crewCount', 'People needing gear', 1), max: 20 },
    ],
  },
];
