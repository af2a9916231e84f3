import type { BuildingPart } from '../../../diagrams/buildingSection';
import type { Field, FieldGroup, FieldGuidance } from '../../../forms/fields';
import { createEaveLengthField } from '../../shared/atticAccessories';
import { createPackageAreaField, getPackageGuidance, hasFacedBatts } from '../../shared/battFields';
import { createBaffleLengthField, createVentGapField } from '../../shared/ceilingAccessories';
import { createDrywallField } from '../../shared/ceilingLoad';
import { createWasteField } from '../../shared/commonFields';
import { createBoardOnFramingGroup } from '../../shared/continuousBoard';
import { createIntegerField, showWhen } from '../../shared/fieldBuilders';
import { hasOpenings } from '../../shared/openings';
import { createCanYieldField } from '../../shared/sealants';
import { createBaffleStapleField, createFlangeStapleField, createStapleBoxField } from '../../shared/staples';
import { createLevelingFields } from '../atticBatts/levelBays';
import { CROSSWISE_SPACING_IN } from '../atticBatts/takeOffAtticLayers';
import { createSupportWireFields } from '../floorBatts/supportWires';
import { DEFAULT_KITS_PER_DOUBLE_DOOR, hasBatts, PART_KEYS, PARTS, showWithPart, type GarageInputs } from './inputs';
import { findPartBatt, planCeilingLayers } from './selectBatts';

/** Faced batts are stapled in walls and rafters. They rest on wires in a floor and on the drywall in a ceiling. */
function hasStapledBatts(inputs: Partial<GarageInputs>): boolean {
  return hasFacedBatts(inputs) && Boolean(inputs.wallIncluded || inputs.kneeWallIncluded || inputs.slopeIncluded);
}

function hasPartBoard(inputs: Partial<GarageInputs>): boolean {
  return Boolean(
    (inputs.wallIncluded && inputs.wallBoard !== 'none') ||
    (inputs.floorIncluded && inputs.floorBoard !== 'none') ||
    (inputs.kneeWallIncluded && inputs.kneeWallBoard !== 'none') ||
    (inputs.slopeIncluded && inputs.slopeBoard !== 'none'),
  );
}

function needsLeveling(inputs: Partial<GarageInputs>): boolean {
  return inputs.ceilingTargetR !== undefined && planCeilingLayers(inputs as GarageInputs).levelingIn > 0;
}

/** A typed package area belongs to one batt, so it resets with anything that selects the part's batt. */
function createPackageFields(
  part: BuildingPart,
  key: string,
  label: string,
  getGuidance: (inputs: GarageInputs) => FieldGuidance,
): Field<GarageInputs>[] {
  const resetsOn = [
    'material',
    'facing',
    'spacing',
    `${part}Framing`,
    part === 'slope' ? 'ventGapIn' : `${part}TargetR`,
  ];
  return showWithPart(part, [
    {
      ...createPackageAreaField<GarageInputs>(key, label, resetsOn),
      getGuidance: inputs => (inputs[`${part}TargetR`] === undefined ? {} : getGuidance(inputs as GarageInputs)),
    },
  ]);
}

export const ADVANCED_GROUPS: FieldGroup<GarageInputs>[] = [
  {
    isAdvanced: true,
    title: 'Floor',
    fields: showWithPart('floor', createSupportWireFields()),
  },
  {
    isAdvanced: true,
    title: 'Slopes',
    fields: showWithPart('slope', [
      { ...createVentGapField<GarageInputs>(), max: 2 },
      createBaffleLengthField(),
      createBaffleStapleField(),
    ]),
  },
  {
    isAdvanced: true,
    title: 'Ceiling',
    fields: showWithPart('ceiling', [
      createEaveLengthField(),
      createDrywallField(),
      ...showWhen(needsLeveling, createLevelingFields<GarageInputs>()),
    ]),
  },
  {
    isAdvanced: true,
    title: 'The whole job',
    fields: [
      { ...createWasteField<GarageInputs>(0), label: 'Batt waste', isVisible: hasBatts },
      { ...createFlangeStapleField<GarageInputs>(), isVisible: hasStapledBatts },
      {
        ...createStapleBoxField<GarageInputs>(),
        isVisible: inputs => inputs.slopeIncluded === true || hasStapledBatts(inputs),
      },
      { ...createCanYieldField<GarageInputs>(), isVisible: hasOpenings },
      createIntegerField('kitsPerDoubleDoor', 'Kits per double door', {
        defaultValue: DEFAULT_KITS_PER_DOUBLE_DOOR,
        max: 4,
        isVisible: ({ doubleDoorCount = 0 }) => doubleDoorCount > 0,
      }),
    ],
  },
  createBoardOnFramingGroup(hasPartBoard),
  {
    isAdvanced: true,
    title: 'Area per bag',
    fields: [
      ...PART_KEYS.flatMap(part =>
        createPackageFields(part, `${part}PackageAreaSqFt`, `${PARTS[part].labelPrefix} bag`, inputs =>
          getPackageGuidance(findPartBatt(part, inputs), Number(inputs.spacing)),
        ),
      ),
      ...createPackageFields('ceiling', 'crosswisePackageAreaSqFt', 'Crosswise bag', inputs =>
        getPackageGuidance(planCeilingLayers(inputs).crosswise?.batt, CROSSWISE_SPACING_IN),
      ),
    ],
  },
];
