import { drawSoundWall } from '../../../diagrams/soundWall';
import type { FieldGroup } from '../../../forms/fields';
import { toQuantity } from '../../../units/quantity';
import { defineCalculator } from '../../calculator';
import { createPackageAreaField } from '../../shared/battFields';
import { createCountField, createSpacingField, createWasteField } from '../../shared/commonFields';
import { createDrywallSizeField } from '../../shared/drywall';
import { createRowField, showWhen } from '../../shared/fieldBuilders';
import { createOpeningsField, createWallAreaField } from '../../shared/openings';
import { DEFAULT_SHEET_WASTE_PCT } from '../../shared/rigidBoard';
import { SEALANTS } from '../../shared/sealants';
import { createPlateAnchorFields, createWallFramingFields } from '../../shared/wallFramingFields';
import { createWallHeightField } from '../../shared/wallRuns';
import { ACOUSTIC_BATT_PACKAGES } from '../common/acousticBatts';
import { calculateSoundproofing } from './calculateSoundproofing';
import {
  formatStcRange,
  SOUND_ASSEMBLIES,
  STOCK_CHANNEL_LENGTH_FT,
  type SoundAssembly,
  type SoundproofingInputs,
} from './inputs';

function getAssembly({ assembly = 'channel' }: Partial<SoundproofingInputs>): SoundAssembly {
  return SOUND_ASSEMBLIES[assembly];
}

function hasChannel(inputs: Partial<SoundproofingInputs>): boolean {
  return getAssembly(inputs).decoupling !== undefined;
}

function needsNewFraming(inputs: Partial<SoundproofingInputs>): boolean {
  return getAssembly(inputs).framing !== 'single';
}

const SOUNDPROOFING_GROUPS: FieldGroup<SoundproofingInputs>[] = [
  { fields: [{ ...createWallAreaField('Wall'), hint: undefined }, createWallHeightField(), createOpeningsField()] },
  {
    fields: [
      {
        kind: 'choice',
        key: 'assembly',
        label: 'Assembly',
        hint: 'Each has acoustic batts in wood studs',
        defaultValue: 'channel',
        options: Object.entries(SOUND_ASSEMBLIES).map(([value, assembly]) => ({
          value,
          label: assembly.name,
          description: `STC ${formatStcRange(assembly)}`,
        })),
      },
      {
        kind: 'toggle',
        key: 'hasFarDrywall',
        label: 'The far side keeps its drywall',
        isVisible: inputs => !needsNewFraming(inputs),
      },
      {
        kind: 'toggle',
        key: 'hasFirstStudRow',
        label: 'One row of studs is built',
        hint: 'Counts lumber for the second row only',
        isVisible: inputs => getAssembly(inputs).framing === 'double',
      },
      { kind: 'toggle', key: 'isBetweenDwellings', label: 'Between two homes', hint: 'Needs STC 50' },
      createCountField('boxCount', 'Electrical boxes'),
    ],
  },
  {
    isAdvanced: true,
    title: 'Construction',
    fields: [
      createSpacingField('Stud spacing', '16'),
      {
        ...createPackageAreaField('packageAreaSqFt', 'Batt area per bag', ['spacing']),
        getGuidance: ({ spacing = '16' }) => ({ prefill: ACOUSTIC_BATT_PACKAGES[spacing].areaSqFt }),
      },
      {
        kind: 'choice',
        key: 'drywallThickness',
        label: 'Drywall',
        defaultValue: '0.5',
        options: [0.5, 0.625].map(inches => ({ value: String(inches), label: toQuantity(inches, 'fractionIn') })),
      },
      createDrywallSizeField(),
      { ...createWasteField(DEFAULT_SHEET_WASTE_PCT), label: 'Drywall waste' },
      createRowField('channelSpacingIn', 'Channel every', 'in', {
        defaultValue: 24,
        min: 12,
        max: 24,
        isVisible: hasChannel,
      }),
      createRowField('channelLengthFt', 'Channel length', 'ft', {
        defaultValue: STOCK_CHANNEL_LENGTH_FT,
        min: 4,
        max: 20,
        isVisible: hasChannel,
      }),
      createRowField('channelLapIn', 'Channel splice lap', 'in', {
        defaultValue: 6,
        min: 0,
        max: 24,
        isVisible: hasChannel,
      }),
      createRowField('clipSpacingIn', 'Clip every', 'in', {
        defaultValue: 48,
        min: 16,
        max: 48,
        isVisible: inputs => getAssembly(inputs).decoupling === 'clips',
      }),
      {
        ...createCountField('compoundTubesPerSheet', 'Compound tubes per sheet', 2),
        hint: 'Of 4×8 drywall',
        min: 1,
        max: 3,
        isVisible: inputs => getAssembly(inputs).isDamped,
      },
      createRowField('sealantYieldFt', 'Bead per tube of sealant', 'ft', {
        defaultValue: SEALANTS['acoustic-sealant'].yieldFt,
        min: 10,
        max: 300,
      }),
    ],
  },
  {
    isAdvanced: true,
    title: 'New framing',
    fields: showWhen(needsNewFraming, [
      ...createWallFramingFields<SoundproofingInputs>(0),
      { kind: 'toggle', key: 'isOnConcrete', label: 'Stands on concrete', hint: 'Treated bottom plate and anchors' },
      ...showWhen<SoundproofingInputs>(inputs => inputs.isOnConcrete === true, createPlateAnchorFields()),
    ]),
  },
];

export const soundproofing = defineCalculator({
  key: 'soundproofing',
  category: 'materials',
  title: 'Soundproofing',
  description: 'Wall assemblies by STC range',
  icon: 'volume-x',
  keywords: ['stc', 'acoustic', 'noise', 'resilient channel', 'clips', 'party wall'],
  inputVersion: 1,
  groups: SOUNDPROOFING_GROUPS,
  calculate: calculateSoundproofing,
  drawDiagram: drawSoundWall,
});
