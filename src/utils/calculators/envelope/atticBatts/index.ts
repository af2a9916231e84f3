import { drawLayeredSection } from '../../../diagrams/layeredSection';
import type { NumberField } from '../../../forms/fields';
import { defineCalculator } from '../../calculator';
import { createAtticAccessoryGroup } from '../../shared/atticAccessories';
import { createFacingField, createPackageAreaField, getPackageGuidance } from '../../shared/battFields';
import { createDrywallField } from '../../shared/ceilingLoad';
import { createExistingInsulationFields, createTargetField, createWasteField } from '../../shared/commonFields';
import { measureExistingLayer } from '../../shared/existingLayer';
import { showWhen } from '../../shared/fieldBuilders';
import { createFramingFields } from '../../shared/framingFields';
import { calculateAtticBatts, createAtticLayerJob, type AtticBattInputs } from './calculateAtticBatts';
import { createLevelingFields } from './levelBays';
import { planAtticLayers, type AtticLayers } from './planAtticLayers';
import { CROSSWISE_SPACING_IN } from './takeOffAtticLayers';

/** A typed package area belongs to one product, so it resets with anything that selects the layers. */
const LAYER_KEYS = [
  'targetR',
  'material',
  'facing',
  'existingType',
  'existingDepths',
  'framingSize',
  'measuredDepthIn',
  'spacingIn',
];

/** Undefined while the fields that select the layers are incomplete, or nothing is to be added. */
function previewLayers(inputs: Partial<AtticBattInputs>): AtticLayers | undefined {
  if (inputs.targetR === undefined || (inputs.framingSize === 'measured' && !inputs.measuredDepthIn)) {
    return undefined;
  }
  const job = createAtticLayerJob(inputs as AtticBattInputs, measureExistingLayer(inputs));
  return job.rToAdd > 0 ? planAtticLayers(job) : undefined;
}

function needsLeveling(inputs: Partial<AtticBattInputs>): boolean {
  return (previewLayers(inputs)?.levelingIn ?? 0) > 0;
}

const PACKAGE_FIELDS: NumberField<AtticBattInputs>[] = [
  {
    ...createPackageAreaField<AtticBattInputs>('firstPackageAreaSqFt', 'First layer package', LAYER_KEYS),
    getGuidance: inputs =>
      getPackageGuidance(previewLayers(inputs)?.first?.batt, inputs.spacingIn ?? CROSSWISE_SPACING_IN),
  },
  {
    ...createPackageAreaField<AtticBattInputs>('crosswisePackageAreaSqFt', 'Crosswise package', LAYER_KEYS),
    getGuidance: inputs => getPackageGuidance(previewLayers(inputs)?.crosswise?.batt, CROSSWISE_SPACING_IN),
  },
];

export const atticBatts = defineCalculator({
  key: 'attic-batts',
  category: 'envelope',
  title: 'Attic batts & rolls',
  description: 'Between the joists, then crosswise',
  icon: 'layers-2',
  keywords: ['fiberglass', 'mineral wool', 'unfaced', 'second layer', 'top-up', 'blanket', 'loft'],
  inputVersion: 1,
  groups: [
    { fields: [{ kind: 'area', key: 'area', label: 'Attic floor' }] },
    {
      fields: [
        createTargetField('attic', 49, [30, 38, 49, 60]),
        {
          kind: 'choice',
          key: 'material',
          label: 'Material',
          defaultValue: 'fiberglass',
          options: [
            { value: 'fiberglass', label: 'Fiberglass batts', color: 'fiberglass' },
            { value: 'fiberglass-rolls', label: 'Fiberglass rolls', color: 'fiberglass' },
            { value: 'mineral-wool', label: 'Mineral wool', color: 'mineralWool' },
          ],
        },
        ...createExistingInsulationFields<AtticBattInputs>(),
        {
          ...createFacingField<AtticBattInputs>('unfaced'),
          label: 'First layer',
          isVisible: inputs => inputs.material === 'fiberglass' && inputs.existingType === 'none',
        },
      ],
    },
    {
      fields: createFramingFields<AtticBattInputs>({
        member: 'Joist',
        sizes: ['2x4', '2x6', '2x8', '2x10', '2x12'],
        defaultSize: '2x6',
        defaultSpacingIn: 24,
      }),
    },
    {
      isAdvanced: true,
      title: 'Packages',
      fields: [
        ...PACKAGE_FIELDS,
        createWasteField(0),
        ...showWhen(needsLeveling, createLevelingFields<AtticBattInputs>()),
      ],
    },
    { isAdvanced: true, fields: [createDrywallField()] },
    createAtticAccessoryGroup<AtticBattInputs>(),
  ],
  asksHazards: true,
  getImpliedHazards: inputs => (inputs.existingType === 'vermiculite' ? ['vermiculite'] : []),
  calculate: calculateAtticBatts,
  drawDiagram: drawLayeredSection,
});
