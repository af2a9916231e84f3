import { drawVaporSection } from '../../../diagrams/vaporSection';
import type { FieldGroup } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import { defineCalculator } from '../../calculator';
import { createZoneField } from '../../shared/zoneField';
import { createFramingOptions, createSpacingField, createWasteField } from '../../shared/commonFields';
import {
  createLapField,
  createRollSizeField,
  createSheetingTapeField,
  DEFAULT_SHEETING_WASTE_PCT,
} from '../../shared/sheeting';
import { createNamedOptions, createRowField, showWhen } from '../../shared/fieldBuilders';
import { createStapleBoxField, createStapleSpacingField } from '../../shared/staples';
import { measurePerimeterFt } from '../common/footprint';
import { calculateVaporBarrier } from './calculateVaporBarrier';
import { RETARDERS, VAPOR_ASSEMBLIES, type Retarder, type VaporBarrierInputs } from './inputs';

/** IRC R408.3. */
const CODE_TURN_UP_IN = 6;

function isWall({ assembly }: Partial<VaporBarrierInputs>): boolean {
  return assembly === 'wall';
}

function isGround({ assembly }: Partial<VaporBarrierInputs>): boolean {
  return assembly === 'ground';
}

function dependsOnZone({ assembly }: Partial<VaporBarrierInputs>): boolean {
  return assembly !== 'ground';
}

/** "Best for this assembly" can be any product, since the saved zone decides it. */
function allowsRetarder(inputs: Partial<VaporBarrierInputs>, retarder: Retarder): boolean {
  return isGround(inputs)
    ? retarder === 'polyethylene'
    : inputs.retarder === 'recommended' || inputs.retarder === retarder;
}

function allowsSheet(inputs: Partial<VaporBarrierInputs>): boolean {
  return allowsRetarder(inputs, 'polyethylene') || allowsRetarder(inputs, 'smart');
}

const VAPOR_BARRIER_GROUPS: FieldGroup<VaporBarrierInputs>[] = [
  {
    fields: [
      {
        kind: 'choice',
        key: 'assembly',
        label: 'Assembly',
        defaultValue: 'wall',
        options: createNamedOptions(VAPOR_ASSEMBLIES),
      },
      { ...createZoneField(), isVisible: dependsOnZone },
      { kind: 'area', key: 'area', label: 'Area to cover' },
    ],
  },
  {
    fields: [
      {
        kind: 'choice',
        key: 'retarder',
        label: 'Product',
        defaultValue: 'recommended',
        options: [{ value: 'recommended', label: 'Best for this assembly' }, ...createNamedOptions(RETARDERS)],
        isVisible: dependsOnZone,
      },
      {
        kind: 'choice',
        key: 'studSize',
        label: 'Studs',
        defaultValue: '2x6',
        options: createFramingOptions(['2x4', '2x6']),
        isVisible: isWall,
      },
      createRowField('continuousR', 'Foam outside', 'r', {
        hint: 'Board over the sheathing',
        defaultValue: 0,
        min: 0,
        max: 100,
        isVisible: isWall,
      }),
      {
        kind: 'toggle',
        key: 'hasVentedCladding',
        label: 'Vented cladding',
        hint: 'Vinyl siding, brick veneer or a rainscreen',
        isVisible: isWall,
      },
      createRowField('wallLengthFt', 'Wall length', 'ft', {
        hint: 'All the way around',
        isOptional: true,
        max: 10_000,
        isVisible: isGround,
        getGuidance: ({ area }) => ({ prefill: area && measurePerimeterFt(area) }),
      }),
      createRowField('turnUpIn', 'Up the walls', 'in', {
        hint: richText`The IRC asks for ${toQuantity(CODE_TURN_UP_IN, 'in')}`,
        defaultValue: CODE_TURN_UP_IN,
        min: 0,
        max: 96,
        isVisible: isGround,
      }),
      createLapField(),
    ],
  },
  {
    isAdvanced: true,
    title: 'Rolls and paint',
    fields: [
      ...showWhen<VaporBarrierInputs>(
        inputs => allowsRetarder(inputs, 'polyethylene'),
        [
          {
            kind: 'choice',
            key: 'thickness',
            label: 'Polyethylene thickness',
            defaultValue: '6',
            options: ['6', '10', '12', '20'].map(value => ({ value, label: `${value} mil` })),
          },
          { ...createRollSizeField('10x100'), label: 'Polyethylene roll' },
        ],
      ),
      ...showWhen<VaporBarrierInputs>(
        inputs => allowsRetarder(inputs, 'smart'),
        [
          createRowField('membraneRollWidthFt', 'Smart membrane roll width', 'ft', {
            defaultValue: 8,
            min: 3,
            max: 20,
          }),
          createRowField('membraneRollLengthFt', 'Smart membrane roll length', 'ft', {
            defaultValue: 100,
            min: 10,
            max: 500,
          }),
        ],
      ),
      createRowField('paintSqFtPerGallon', 'Retarder paint per can', 'sqFt', {
        defaultValue: 300,
        min: 50,
        max: 1000,
        isVisible: inputs => allowsRetarder(inputs, 'retarder-paint'),
      }),
      ...showWhen<VaporBarrierInputs>(allowsSheet, [createSheetingTapeField()]),
      ...showWhen<VaporBarrierInputs>(
        inputs => allowsSheet(inputs) && !isGround(inputs),
        [createSpacingField('Framing spacing', '16'), createStapleSpacingField(12), createStapleBoxField()],
      ),
      createWasteField(DEFAULT_SHEETING_WASTE_PCT),
    ],
  },
];

export const vaporBarrier = defineCalculator({
  key: 'vapor-barrier',
  category: 'materials',
  title: 'Vapor barrier',
  description: 'Which class, which side, how many rolls',
  icon: 'droplets',
  keywords: ['retarder', 'polyethylene', 'plastic', 'moisture', 'perm', 'smart membrane'],
  inputVersion: 1,
  groups: VAPOR_BARRIER_GROUPS,
  calculate: calculateVaporBarrier,
  drawDiagram: drawVaporSection,
});
