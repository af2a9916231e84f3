import { I_JOIST_SIZES, LUMBER_SIZES } from '../../../data/framing';
import { drawWoolCavity } from '../../../diagrams/woolCavity';
import type { FieldGroup, NumberField } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { defineCalculator } from '../../calculator';
import { createPackageAreaField } from '../../shared/battFields';
import { createFramingOptions, createSpacingField, createWasteField } from '../../shared/commonFields';
import { createOpeningsField } from '../../shared/openings';
import { createNamedOptions, createRowField } from '../../shared/fieldBuilders';
import { getSelectedStack, getStockPackage, listBattStacks, listStackBatts } from './battStacks';
import { calculateMineralWool } from './calculateMineralWool';
import { WOOL_LOCATIONS, type MineralWoolInputs } from './inputs';

/** `battIndex` indexes the selected stack's distinct batts. */
function createBagAreaField(
  key: keyof MineralWoolInputs,
  label: string,
  battIndex: number,
): NumberField<MineralWoolInputs> {
  return {
    ...createPackageAreaField(key, label, ['purpose', 'framingSize', 'spacing', 'stackId']),
    isVisible: inputs => battIndex < listStackBatts(getSelectedStack(inputs)).length,
    getGuidance: ({ spacing = '16', ...inputs }) => {
      const batt = listStackBatts(getSelectedStack(inputs))[battIndex];
      return {
        hint: batt && richText`Of the ${toQuantity(batt.rValue, 'r')} batt`,
        prefill: getStockPackage(batt, spacing).areaSqFt,
      };
    },
  };
}

const MINERAL_WOOL_GROUPS: FieldGroup<MineralWoolInputs>[] = [
  {
    fields: [
      {
        kind: 'choice',
        key: 'location',
        label: 'Where',
        defaultValue: 'wall',
        options: createNamedOptions(WOOL_LOCATIONS),
      },
      { kind: 'area', key: 'area', label: 'Area to fill', dimensionLabels: ['Length', 'Height or width'] },
      { ...createOpeningsField(), isVisible: inputs => inputs.location === 'wall' },
    ],
  },
  {
    fields: [
      {
        kind: 'choice',
        key: 'purpose',
        label: 'Batt type',
        defaultValue: 'thermal',
        options: [
          { value: 'thermal', label: 'Thermal' },
          { value: 'acoustic', label: 'Acoustic' },
        ],
      },
      {
        kind: 'choice',
        key: 'framingSize',
        label: 'Framing',
        defaultValue: '2x6',
        chipCount: 4,
        options: createFramingOptions([...LUMBER_SIZES, ...I_JOIST_SIZES]),
      },
      createSpacingField('Framing spacing', '16'),
      {
        kind: 'choice',
        key: 'stackId',
        label: 'Batts',
        hint: 'Only those that fit the cavity',
        // No stack has this id, so the first option, which is the best fit, stands in.
        defaultValue: 'best',
        chipCount: 0,
        resetsOn: ['framingSize', 'purpose'],
        getOptions: inputs =>
          listBattStacks(inputs).map(({ id, name, thicknessIn }) => ({
            value: id,
            label: name,
            description: richText`${toQuantity(thicknessIn, 'fractionIn')} thick`,
          })),
      },
    ],
  },
  {
    isAdvanced: true,
    title: 'The job',
    fields: [
      createBagAreaField('packageAreaSqFt', 'Area per bag', 0),
      createBagAreaField('secondPackageAreaSqFt', 'Second layer’s bag', 1),
      createWasteField(0),
      createRowField('continuousR', 'Continuous R on the wall', 'r', {
        hint: 'Board outside the studs',
        defaultValue: 0,
        min: 0,
        max: 60,
        isVisible: inputs => inputs.location === 'wall' && inputs.purpose === 'thermal',
      }),
      { kind: 'toggle', key: 'needsKnife', label: 'Add an insulation knife', defaultValue: true },
    ],
  },
];

export const mineralWool = defineCalculator({
  key: 'mineral-wool',
  category: 'materials',
  title: 'Mineral wool',
  description: 'Thermal or acoustic batts by cavity',
  icon: 'mountain',
  keywords: ['rock wool', 'rockwool', 'stone wool', 'fire', 'sound'],
  inputVersion: 1,
  groups: MINERAL_WOOL_GROUPS,
  asksHazards: true,
  calculate: calculateMineralWool,
  drawDiagram: drawWoolCavity,
});
