import { ASSEMBLIES } from '../../../data/assemblies';
import { EXISTING_INSULATION, type ExistingInsulation } from '../../../data/existingInsulation';
import type { FieldGroup } from '../../../forms/fields';
import { createExistingInsulationFields } from '../../shared/commonFields';
import { createZoneField } from '../../shared/zoneField';
import { HATCH_AREAS_SQ_FT, type ExistingRInputs } from './inputs';

const [typeField, depthsField] = createExistingInsulationFields<ExistingRInputs>();

function findInsulation({ existingType }: Partial<ExistingRInputs>): ExistingInsulation | undefined {
  return existingType && existingType !== 'none' ? EXISTING_INSULATION[existingType] : undefined;
}

export const EXISTING_R_GROUPS: FieldGroup<ExistingRInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Attic floor' }] },
  {
    fields: [
      {
        ...typeField,
        defaultValue: undefined,
        getGuidance: inputs => ({ hint: findInsulation(inputs)?.recognition ?? 'The list says how each one looks' }),
      },
      depthsField,
    ],
  },
  {
    fields: [
      {
        kind: 'number',
        key: 'gapPct',
        label: 'Gaps and bare spots',
        hint: '2% is a few gaps, 5% is patchy',
        unit: 'percent',
        defaultValue: 0,
        presets: [0, 2, 5, 10],
        min: 0,
        max: 100,
        isVisible: inputs => inputs.existingType !== 'none',
      },
      {
        kind: 'choice',
        key: 'hatchType',
        label: 'Access in the ceiling',
        defaultValue: 'none',
        options: [
          { value: 'none', label: 'None' },
          { value: 'hatch', label: 'Hatch' },
          { value: 'stairs', label: 'Pull-down stairs' },
        ],
      },
      {
        kind: 'number',
        key: 'hatchR',
        label: 'Insulation on it',
        hint: '0 if none',
        unit: 'r',
        isHalfWidth: true,
        defaultValue: 0,
        min: 0,
        max: 120,
        isVisible: inputs => inputs.hatchType !== 'none',
      },
      {
        kind: 'number',
        key: 'hatchAreaSqFt',
        label: 'Opening',
        unit: 'sqFt',
        isHalfWidth: true,
        isOptional: true,
        max: 200,
        resetsOn: ['hatchType'],
        getGuidance: ({ hatchType = 'none' }) => ({ prefill: HATCH_AREAS_SQ_FT[hatchType] }),
        isVisible: inputs => inputs.hatchType !== 'none',
      },
      { ...createZoneField(), hint: 'Sets the code minimum' },
    ],
  },
  {
    isAdvanced: true,
    fields: [
      {
        kind: 'number',
        key: 'rPerInch',
        label: 'R per inch',
        metricLabel: 'RSI per mm',
        hint: 'Lower it if damp or trampled',
        unit: 'rPerIn',
        layout: 'row',
        isOptional: true,
        min: 0.5,
        max: 8,
        resetsOn: ['existingType'],
        getGuidance: inputs => ({ prefill: findInsulation(inputs)?.rPerInch }),
        isVisible: inputs => inputs.existingType !== 'none',
      },
      {
        kind: 'number',
        key: 'bareR',
        label: 'Bare ceiling',
        hint: 'Drywall, joists and air films',
        unit: 'r',
        layout: 'row',
        defaultValue: ASSEMBLIES.attic.bareR,
        min: 0.5,
        max: 50,
      },
    ],
  },
];
