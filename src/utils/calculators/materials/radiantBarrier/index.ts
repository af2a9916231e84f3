import { drawRadiantRoof } from '../../../diagrams/radiantRoof';
import type { FieldGroup } from '../../../forms/fields';
import { defineCalculator } from '../../calculator';
import { createZoneField } from '../../shared/zoneField';
import { createCountField, createSpacingField, createWasteField } from '../../shared/commonFields';
import { createLapField, DEFAULT_SHEETING_WASTE_PCT, describeRoll } from '../../shared/sheeting';
import { createRowField } from '../../shared/fieldBuilders';
import { createStapleBoxField, createStapleSpacingField } from '../../shared/staples';
import { getFootprint } from '../common/footprint';
import { calculateRadiantBarrier } from './calculateRadiantBarrier';
import { FOIL_ROLL_LENGTHS_FT, FOIL_ROLL_WIDTH_FT, type RadiantBarrierInputs } from './inputs';

const RADIANT_BARRIER_GROUPS: FieldGroup<RadiantBarrierInputs>[] = [
  { fields: [{ kind: 'area', key: 'area', label: 'Attic floor' }] },
  {
    title: 'Roof',
    fields: [
      createRowField('pitch', 'Roof pitch', 'pitch', { defaultValue: 6, min: 1, max: 24 }),
      { ...createCountField('gableCount', 'Gable ends', 2), hint: 'None on a hip roof', max: 12 },
      createRowField('spanFt', 'Span', 'ft', {
        isOptional: true,
        min: 1,
        getGuidance: ({ area }) => {
          const footprint = area && getFootprint(area);
          const hint = footprint?.isMeasured === false ? 'Eave to eave. Guessed from the area' : 'Eave to eave';
          return { hint, prefill: footprint?.spanFt };
        },
      }),
    ],
  },
  {
    title: 'Is it worth it here?',
    fields: [
      createZoneField(),
      { kind: 'toggle', key: 'hasAtticDucts', label: 'Cooling ducts run in the attic', defaultValue: true },
    ],
  },
  {
    isAdvanced: true,
    title: 'Foil and staples',
    fields: [
      {
        kind: 'choice',
        key: 'rollLength',
        label: 'Roll size',
        defaultValue: '125',
        options: FOIL_ROLL_LENGTHS_FT.map(lengthFt => ({
          value: String(lengthFt),
          label: describeRoll({ widthFt: FOIL_ROLL_WIDTH_FT, lengthFt }),
        })),
      },
      createLapField(2),
      createWasteField(DEFAULT_SHEETING_WASTE_PCT),
      createSpacingField('Rafter spacing', '24'),
      createStapleSpacingField(8),
      createStapleBoxField(),
    ],
  },
];

export const radiantBarrier = defineCalculator({
  key: 'radiant-barrier',
  category: 'materials',
  title: 'Radiant barrier',
  description: 'Foil rolls for the roof and gables',
  icon: 'sun',
  keywords: ['foil', 'reflective', 'attic', 'cooling', 'summer'],
  inputVersion: 1,
  groups: RADIANT_BARRIER_GROUPS,
  calculate: calculateRadiantBarrier,
  drawDiagram: drawRadiantRoof,
});
