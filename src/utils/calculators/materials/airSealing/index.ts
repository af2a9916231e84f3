import { drawHouseLeaks } from '../../../diagrams/houseLeaks';
import type { Field, FieldGroup } from '../../../forms/fields';
import { defineCalculator } from '../../calculator';
import { createCountField, createWasteField } from '../../shared/commonFields';
import { SEALANTS } from '../../shared/sealants';
import { createRowField } from '../common/fieldBuilders';
import { calculateAirSealing } from './calculateAirSealing';
import { GAP_LENGTHS, type AirSealingInputs, type GapLengthKey } from './inputs';
import { estimateHoleCount, estimateTopPlateFt } from './leaks';

/** Shows `fields` only while a toggle is on. */
function showWhen(
  toggleKey: 'sealsAttic' | 'sealsHouse',
  fields: Field<AirSealingInputs>[],
): Field<AirSealingInputs>[] {
  return fields.map(field => ({ ...field, isVisible: inputs => inputs[toggleKey] === true }));
}

const AIR_SEALING_GROUPS: FieldGroup<AirSealingInputs>[] = [
  {
    fields: [
      { kind: 'toggle', key: 'sealsAttic', label: 'Seal the attic', defaultValue: true },
      ...showWhen('sealsAttic', [
        { kind: 'area', key: 'area', label: 'Attic floor' },
        createRowField('topPlateFt', 'Top plate seams', 'ft', {
          hint: 'Estimated from the area',
          isOptional: true,
          min: 0,
          max: 10_000,
          getGuidance: inputs => ({ prefill: estimateTopPlateFt(inputs) }),
        }),
        createRowField('holeCount', 'Wire and pipe holes', 'number', {
          hint: 'Estimated from the area',
          isOptional: true,
          isInteger: true,
          min: 0,
          max: 9999,
          getGuidance: inputs => ({ prefill: estimateHoleCount(inputs) }),
        }),
        createCountField('lightCount', 'Recessed lights'),
        createCountField('ventCount', 'Fans and registers'),
        createCountField('chaseCount', 'Open chases'),
        createCountField('flueCount', 'Flues and chimneys'),
        createCountField('hatchCount', 'Attic hatches'),
        {
          kind: 'toggle',
          key: 'hasCoversElsewhere',
          label: 'Covers are in the attic estimate',
          hint: 'Leaves out light covers, flue dams and hatch kits',
        },
      ]),
    ],
  },
  {
    fields: [
      { kind: 'toggle', key: 'sealsHouse', label: 'Seal the rooms and basement' },
      ...showWhen('sealsHouse', [
        createCountField('windowCount', 'Windows'),
        createCountField('doorCount', 'Outside doors'),
        createCountField('outletCount', 'Outlets and switches'),
        createRowField('baseboardFt', 'Baseboard', 'ft', { hint: 'On outside walls', defaultValue: 0, min: 0 }),
        createRowField('rimJoistFt', 'Rim joist', 'ft', { defaultValue: 0, min: 0 }),
      ]),
    ],
  },
  {
    isAdvanced: true,
    title: 'Sealants',
    fields: [
      {
        kind: 'choice',
        key: 'foamKind',
        label: 'Foam',
        defaultValue: 'gun-foam',
        options: [
          { value: 'gun-foam', label: 'Gun cans' },
          { value: 'foam-can', label: 'Straw cans' },
        ],
      },
      {
        kind: 'toggle',
        key: 'needsFoamGun',
        label: 'Add a foam gun and cleaner',
        defaultValue: true,
        isVisible: inputs => inputs.foamKind === 'gun-foam',
      },
      createRowField('foamYieldFt', 'Gap per can', 'ft', {
        hint: 'Real gaps take far more than the label’s bead',
        isOptional: true,
        min: 5,
        resetsOn: ['foamKind'],
        getGuidance: ({ foamKind = 'gun-foam' }) => ({ prefill: SEALANTS[foamKind].yieldFt }),
      }),
      createRowField('caulkYieldFt', 'Gap per tube of caulk', 'ft', {
        defaultValue: SEALANTS.caulk.yieldFt,
        min: 5,
        max: 200,
      }),
      createRowField('flueSealantYieldFt', 'Gap per tube of flue sealant', 'ft', {
        defaultValue: SEALANTS['fire-sealant'].yieldFt,
        min: 2,
        max: 200,
      }),
      createRowField('chaseCapSqFt', 'Board to cap a chase', 'sqFt', { defaultValue: 4, min: 0, max: 100 }),
      createWasteField(0),
    ],
  },
  {
    isAdvanced: true,
    title: 'Length of gap',
    fields: Object.entries(GAP_LENGTHS).map(([key, { label, defaultFt }]) =>
      createRowField(key as GapLengthKey, label, 'ft', { defaultValue: defaultFt, min: 0.1, max: 100 }),
    ),
  },
];

export const airSealing = defineCalculator({
  key: 'air-sealing',
  category: 'materials',
  title: 'Air sealing',
  description: 'Foam, caulk, gaskets and covers',
  icon: 'paint-bucket',
  keywords: ['leak', 'draft', 'weatherstrip', 'top plate', 'weatherization', 'kit'],
  inputVersion: 1,
  groups: AIR_SEALING_GROUPS,
  asksHazards: true,
  calculate: calculateAirSealing,
  drawDiagram: drawHouseLeaks,
});
