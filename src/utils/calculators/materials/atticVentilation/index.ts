import { drawAtticAirflow } from '../../../diagrams/atticAirflow';
import type { FieldGroup, NumberField } from '../../../forms/fields';
import { defineCalculator } from '../../calculator';
import { createSpacingField } from '../../shared/commonFields';
import { createNamedOptions, createRowField } from '../common/fieldBuilders';
import { calculateAtticVentilation } from './calculateAtticVentilation';
import { EXHAUST_VENTS, INTAKE_VENTS, type AtticVentilationInputs, type Vent } from './inputs';
import { getRoofLengths } from './ventPlan';

type VentTypeKey = 'exhaustType' | 'intakeType';

function getSelectedVent(inputs: Partial<AtticVentilationInputs>, typeKey: VentTypeKey): Vent {
  return typeKey === 'exhaustType'
    ? EXHAUST_VENTS[inputs.exhaustType ?? 'ridge']
    : INTAKE_VENTS[inputs.intakeType ?? 'soffit-8x16'];
}

/** A label's net free area, shown while the selected vent is rated in `unit`. */
function createFreeAreaField(
  key: keyof AtticVentilationInputs,
  label: string,
  unit: 'sqIn' | 'sqInPerFt',
  typeKey: VentTypeKey,
): NumberField<AtticVentilationInputs> {
  const isContinuous = unit === 'sqInPerFt';
  return createRowField(key, label, unit, {
    isOptional: true,
    min: 1,
    max: isContinuous ? 50 : 500,
    resetsOn: [typeKey],
    isVisible: inputs => isContinuous === 'pieceLengthFt' in getSelectedVent(inputs, typeKey),
    getGuidance: inputs => ({ prefill: getSelectedVent(inputs, typeKey).freeAreaSqIn }),
  });
}

const EXISTING_AREA_RANGE = { defaultValue: 0, min: 0, max: 20_000 };

const ATTIC_VENTILATION_GROUPS: FieldGroup<AtticVentilationInputs>[] = [
  {
    fields: [
      { kind: 'area', key: 'area', label: 'Attic floor' },
      {
        kind: 'toggle',
        key: 'hasVaporRetarder',
        label: 'Vapor retarder on the ceiling',
        hint: 'Halves the vent area, from 1/150 to 1/300',
      },
    ],
  },
  {
    title: 'New vents',
    fields: [
      {
        kind: 'choice',
        key: 'exhaustType',
        label: 'Exhaust',
        defaultValue: 'ridge',
        options: createNamedOptions(EXHAUST_VENTS),
      },
      createRowField('ridgeLengthFt', 'Ridge length', 'ft', {
        hint: 'Shorter on a hip roof',
        isOptional: true,
        isVisible: inputs => inputs.exhaustType === 'ridge',
        getGuidance: ({ area }) => ({ prefill: getRoofLengths({ area }).ridgeLengthFt }),
      }),
      {
        kind: 'choice',
        key: 'intakeType',
        label: 'Intake',
        defaultValue: 'soffit-8x16',
        chipCount: 0,
        options: createNamedOptions(INTAKE_VENTS),
      },
      createRowField('eaveLengthFt', 'Vented eave length', 'ft', {
        hint: 'All eaves together',
        isOptional: true,
        getGuidance: ({ area }) => ({ prefill: getRoofLengths({ area }).eaveLengthFt }),
      }),
    ],
  },
  {
    title: 'Vents already there',
    fields: [
      createRowField('existingExhaustSqIn', 'Existing exhaust', 'sqIn', {
        ...EXISTING_AREA_RANGE,
        hint: 'Net free area, as stamped',
      }),
      createRowField('existingIntakeSqIn', 'Existing intake', 'sqIn', {
        ...EXISTING_AREA_RANGE,
        hint: 'No stamp? Half the screened opening',
      }),
    ],
  },
  {
    isAdvanced: true,
    title: 'Net free area and framing',
    fields: [
      createFreeAreaField('ridgeSqInPerFt', 'Ridge vent rating', 'sqInPerFt', 'exhaustType'),
      createFreeAreaField('boxVentSqIn', 'Each box vent', 'sqIn', 'exhaustType'),
      createFreeAreaField('stripSqInPerFt', 'Soffit strip rating', 'sqInPerFt', 'intakeType'),
      createFreeAreaField('soffitVentSqIn', 'Each soffit vent', 'sqIn', 'intakeType'),
      createSpacingField('Rafter spacing', '24'),
    ],
  },
];

export const atticVentilation = defineCalculator({
  key: 'attic-ventilation',
  category: 'materials',
  title: 'Attic ventilation',
  description: 'Net free area, ridge, soffit and baffles',
  icon: 'fan',
  keywords: ['nfa', 'vent', 'intake', 'exhaust', 'roof', '1/150', '1/300'],
  inputVersion: 1,
  groups: ATTIC_VENTILATION_GROUPS,
  calculate: calculateAtticVentilation,
  drawDiagram: drawAtticAirflow,
});
