import { drawHouseLeaks } from '../../../diagrams/houseLeaks';
import type { FieldGroup } from '../../../forms/fields';
import { defineCalculator } from '../../calculator';
import { createCountField, createWasteField } from '../../shared/commonFields';
import { SEALANTS } from '../../shared/sealants';
import { createIntegerField, createRowField, showWhen } from '../../shared/fieldBuilders';
import { createBoxSizeField } from '../../shared/packageSizes';
import { calculateAirSealing } from './calculateAirSealing';
import { GAP_LENGTHS, type AirSealingInputs, type GapLengthKey } from './inputs';
import { estimateHoleCount, estimateTopPlateFt } from './leaks';
import { GASKETS } from './listSealingParts';

/** An empty count of holes stands for the estimate from the attic's area. */
function hasLeaks(
  inputs: Partial<AirSealingInputs>,
  countKey: (typeof GAP_LENGTHS)[GapLengthKey]['countKey'],
): boolean {
  const count = countKey === 'holeCount' ? (inputs.holeCount ?? estimateHoleCount(inputs)) : inputs[countKey];
  return (count ?? 0) > 0;
}

const AIR_SEALING_GROUPS: FieldGroup<AirSealingInputs>[] = [
  {
    fields: [
      { kind: 'toggle', key: 'sealsAttic', label: 'Seal the attic', defaultValue: true },
      ...showWhen<AirSealingInputs>(
        inputs => inputs.sealsAttic === true,
        [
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
        ],
      ),
    ],
  },
  {
    fields: [
      { kind: 'toggle', key: 'sealsHouse', label: 'Seal the rooms and basement' },
      ...showWhen<AirSealingInputs>(
        inputs => inputs.sealsHouse === true,
        [
          createCountField('windowCount', 'Windows'),
          createCountField('doorCount', 'Outside doors'),
          createCountField('outletCount', 'Outlets and switches'),
          createRowField('baseboardFt', 'Baseboard', 'ft', { hint: 'On outside walls', defaultValue: 0, min: 0 }),
          createRowField('rimJoistFt', 'Rim joist', 'ft', { defaultValue: 0, min: 0 }),
        ],
      ),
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
        isVisible: inputs => hasLeaks(inputs, 'flueCount'),
      }),
      createRowField('chaseCapSqFt', 'Board to cap a chase', 'sqFt', {
        defaultValue: 4,
        min: 0,
        max: 100,
        isVisible: inputs => hasLeaks(inputs, 'chaseCount'),
      }),
      {
        ...createBoxSizeField<AirSealingInputs>('gasketsPerPack', 'Gaskets per pack', GASKETS),
        isVisible: ({ outletCount = 0 }) => outletCount > 0,
      },
      createWasteField(0),
    ],
  },
  {
    isAdvanced: true,
    title: 'Length of gap',
    fields: [
      ...Object.entries(GAP_LENGTHS).map(([key, { countKey, label, defaultFt }]) =>
        createRowField<AirSealingInputs>(key as GapLengthKey, label, 'ft', {
          defaultValue: defaultFt,
          min: 0.1,
          max: 100,
          isVisible: inputs => hasLeaks(inputs, countKey),
        }),
      ),
      createIntegerField('rimSeamCount', 'Seams along the rim joist', {
        hint: 'Under the sill, and both joist edges',
        defaultValue: 3,
        max: 6,
        isVisible: ({ rimJoistFt = 0 }) => rimJoistFt > 0,
      }),
    ],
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
