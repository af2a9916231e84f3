import { drawAtticAirflow } from '../../../diagrams/atticAirflow';
import type { FieldGroup, NumberField } from '../../../forms/fields';
import { defineCalculator } from '../../calculator';
import { createSpacingField } from '../../shared/commonFields';
import { createNamedOptions, createRowField } from '../../shared/fieldBuilders';
import { calculateAtticVentilation } from './calculateAtticVentilation';
import { EXHAUST_VENTS, INTAKE_VENTS, type AtticVentilationInputs } from './inputs';
import { getRoofLengths } from './ventPlan';

/** The selected intake vent's net free area, shown while that vent is rated in `unit`. */
function createIntakeAreaField(
  key: keyof AtticVentilationInputs,
  label: string,
  unit: 'sqIn' | 'sqInPerFt',
): NumberField<AtticVentilationInputs> {
  const isContinuous = unit === 'sqInPerFt';
  return createRowField(key, label, unit, {
    isOptional: true,
    min: 1,
    max: isContinuous ? 50 : 500,
    resetsOn: ['intakeType'],
    isVisible: ({ intakeType }) => isContinuous === (intakeType === 'strip'),
    getGuidance: ({ intakeType = 'soffit-8x16' }) => ({ prefill: INTAKE_VENTS[intakeType].freeAreaSqIn }),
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
        defaultValue: 'best',
        options: [{ value: 'best', label: 'Best fit' }, ...createNamedOptions(EXHAUST_VENTS)],
      },
      createRowField('ridgeLengthFt', 'Ridge length', 'ft', {
        hint: 'Shorter on a hip roof',
        isOptional: true,
        isVisible: inputs => inputs.exhaustType !== 'box',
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
    title: 'Vent sizes and framing',
    fields: [
      createRowField('ridgeSqInPerFt', 'Ridge vent rating', 'sqInPerFt', {
        defaultValue: EXHAUST_VENTS.ridge.freeAreaSqIn,
        min: 1,
        max: 50,
        isVisible: inputs => inputs.exhaustType !== 'box',
      }),
      createRowField('ridgePieceLengthFt', 'Ridge vent piece or roll', 'ft', {
        defaultValue: EXHAUST_VENTS.ridge.pieceLengthFt,
        min: 1,
        max: 100,
        isVisible: inputs => inputs.exhaustType !== 'box',
      }),
      createRowField('boxVentSqIn', 'Each box vent', 'sqIn', {
        defaultValue: EXHAUST_VENTS.box.freeAreaSqIn,
        min: 1,
        max: 500,
        isVisible: inputs => inputs.exhaustType !== 'ridge',
      }),
      createIntakeAreaField('stripSqInPerFt', 'Soffit strip rating', 'sqInPerFt'),
      createRowField('stripPieceLengthFt', 'Soffit strip piece', 'ft', {
        defaultValue: INTAKE_VENTS.strip.pieceLengthFt,
        min: 1,
        max: 100,
        isVisible: inputs => inputs.intakeType === 'strip',
      }),
      createIntakeAreaField('soffitVentSqIn', 'Each soffit vent', 'sqIn'),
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
