import type { BattFacing } from '../../../data/batts';
import type { LayeredSection } from '../../../diagrams/layeredSection';
import { createAreaValue, type Area } from '../../../forms/area';
import { joinRichText, richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Estimate, NextStep, Notice, Step } from '../../estimate';
import { listAtticAccessories, type AtticAccessoryInputs } from '../../shared/atticAccessories';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { checkCeilingLoad, type Drywall } from '../../shared/ceilingLoad';
import { createTargetStep, getCodeBadge } from '../../shared/codeCheck';
import type { ExistingInsulationInputs } from '../../shared/commonFields';
import { measureExistingLayer, type ExistingLayer } from '../../shared/existingLayer';
import { getFramingMember, type FramingInputs } from '../../shared/framingFields';
import { mergeLineItems } from '../../shared/mergeLineItems';
import { createAreaStep } from '../../shared/packages';
import { createSumSteps } from '../../shared/requirements';
import { getRToAdd } from '../atticBlownIn/blowPlan';
import { createAtticBattSection } from './atticBattSection';
import { takeOffLeveling, type LevelingInputs } from './levelBays';
import { planAtticLayers, type AtticLayerJob, type AtticLayers, type AtticProduct } from './planAtticLayers';
import {
  createLayerSteps,
  listAtticInstallations,
  takeOffAtticLayers,
  type AtticPackaging,
} from './takeOffAtticLayers';
import { weighAtticLayers } from './weighAtticLayers';

export interface AtticBattInputs
  extends FramingInputs, ExistingInsulationInputs, AtticAccessoryInputs, AtticPackaging, LevelingInputs {
  area: Area;
  targetR: number;
  material: AtticProduct;
  facing: BattFacing;
  drywall: Drywall;
}

export function createAtticLayerJob(inputs: AtticBattInputs, existing?: ExistingLayer): AtticLayerJob {
  return {
    product: inputs.material,
    facing: inputs.facing,
    roomIn: Math.max(0, getFramingMember(inputs).depthIn - (existing?.depthIn ?? 0)),
    rToAdd: getRToAdd(inputs.targetR, existing),
  };
}

/** A first layer that fills the joists and an unfaced layer across them, over any existing insulation. */
export function calculateAtticBatts(inputs: AtticBattInputs, context: CalculationContext): Estimate<LayeredSection> {
  const { area, targetR } = inputs;
  const existing = measureExistingLayer(inputs);
  const job = createAtticLayerJob(inputs, existing);
  if (existing && job.rToAdd === 0) {
    return describeTargetMet(inputs, existing, context);
  }

  const layers = planAtticLayers(job);
  const { first, crosswise } = layers;
  const takeoff = takeOffAtticLayers(layers, area.areaSqFt, inputs);
  const totalR = toQuantity((existing?.rValue ?? 0) + layers.addedR, 'r');
  const crosswiseDepthIn = crosswise ? crosswise.batt.thicknessIn * crosswise.layerCount : 0;
  const bayDepthIn = (existing?.depthIn ?? 0) + (crosswise ? job.roomIn : (first?.depthIn ?? 0));
  const [unit = 'bag', otherUnit] = new Set(takeoff.lineItems.map(lineItem => lineItem.unit));
  const packages = toQuantity(
    takeoff.lineItems.reduce((sum, { quantity }) => sum + quantity, 0),
    otherUnit ? 'pack' : unit,
  );
  const packageSum = joinRichText(
    takeoff.lineItems.map(lineItem => toQuantity(lineItem.quantity, lineItem.unit)),
    ' + ',
  );
  const layerCount = (first ? 1 : 0) + (crosswise?.layerCount ?? 0);
  const layerRValues = [existing?.rValue ?? 0, first?.rValue ?? 0, layers.addedR - (first?.rValue ?? 0)];
  const [sumStep] = createSumSteps(layerRValues);
  const leveling = takeOffLeveling(layers, area.areaSqFt, inputs.spacingIn, inputs, context);
  const load = checkCeilingLoad({
    drywall: inputs.drywall,
    spacingIn: inputs.spacingIn,
    addedLbPerSqFt: weighAtticLayers(layers, inputs),
    existingLbPerSqFt: existing?.weightLbPerSqFt,
  });
  return {
    kind: 'estimate',
    summary: {
      value: packages,
      caption: layerCount === 1 ? 'in one layer' : `in ${layerCount} layers`,
      detail: sumStep ? richText`${sumStep.formula} = ${totalR}` : richText`${totalR} in the attic`,
      badge: getCodeBadge(context, 'attic', totalR.value),
    },
    synopsis: richText`${existing ? 'Top-up to ' : ''}${totalR} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${packages}`,
    steps: [
      createTargetStep(context, 'attic', targetR),
      ...(existing ? [existing.step] : []),
      createRoomStep(inputs, job.roomIn, existing),
      ...createLayerSteps(layers),
      ...(sumStep ? [sumStep] : []),
      createAreaStep('Area', area),
      ...takeoff.steps,
      ...(first && crosswise ? [{ label: 'Both layers', value: packages, formula: packageSum }] : []),
    ],
    totals: [
      { label: 'Finished R-value', value: totalR },
      { label: 'Finished depth', value: toQuantity(bayDepthIn + crosswiseDepthIn, 'fractionIn') },
      ...load.totals,
    ],
    lineItems: mergeLineItems([
      ...takeoff.lineItems,
      ...leveling.lineItems,
      ...listAtticAccessories(inputs, inputs.spacingIn),
    ]),
    notices: [...load.notices, ...leveling.notices, ...listLayerNotices(layers), ...CLEARANCE_NOTICES],
    nextSteps: [createBlownInStep(inputs, existing)],
    installations: listAtticInstallations('Attic', layers, area.areaSqFt),
    geometry: createAtticBattSection(inputs, layers, existing),
  };
}

function describeTargetMet(
  inputs: AtticBattInputs,
  existing: ExistingLayer,
  context: CalculationContext,
): Estimate<LayeredSection> {
  const verdict = richText`Existing ${toQuantity(existing.rValue, 'r')} meets ${toQuantity(inputs.targetR, 'r')}`;
  return {
    kind: 'estimate',
    summary: {
      value: 'No batts',
      caption: 'needed',
      detail: verdict,
      badge: getCodeBadge(context, 'attic', existing.rValue),
    },
    synopsis: verdict,
    steps: [
      createTargetStep(context, 'attic', inputs.targetR),
      existing.step,
      { label: 'R to add', value: 'None', formula: verdict },
    ],
    totals: [],
    lineItems: [],
    notices: CLEARANCE_NOTICES,
    geometry: createAtticBattSection(inputs, {}, existing),
  };
}

function createRoomStep(inputs: AtticBattInputs, roomIn: number, existing?: ExistingLayer): Step {
  const joistDepth = toQuantity(getFramingMember(inputs).depthIn, 'fractionIn');
  const existingDepth = toQuantity(existing?.depthIn ?? 0, 'in');
  if (roomIn === 0) {
    return {
      label: 'Room in the joists',
      value: 'None',
      formula: richText`The existing ${existingDepth} fills the ${joistDepth} joists`,
    };
  }
  return {
    label: 'Room in the joists',
    value: toQuantity(roomIn, 'fractionIn'),
    formula: richText`${joistDepth} joists${existing ? richText` − ${existingDepth} existing` : ''}`,
  };
}

function listLayerNotices({ first, crosswise }: AtticLayers): Notice[] {
  const notices: Notice[] = [];
  if (first?.batt.facing === 'kraft') {
    notices.push({
      tone: 'warning',
      title: 'The facing goes down',
      body: 'Lay it against the ceiling drywall. Kraft paper burns and must not be left exposed.',
    });
  }
  if (crosswise) {
    notices.push({
      tone: 'warning',
      title: 'Only unfaced on top',
      body: 'A facing between layers traps moisture. The crosswise layer also hides the joists, so work backward toward the hatch.',
    });
  }
  return notices;
}

function createBlownInStep({ area, targetR, existingType }: AtticBattInputs, existing?: ExistingLayer): NextStep {
  return {
    label: 'Compare with blown-in',
    detail: 'The same attic and target, in bags of loose fill',
    calculatorKey: 'attic-blown-in',
    values: {
      area: createAreaValue(area.areaSqFt),
      targetR,
      ...(existing && { existingType, existingDepths: [{ depthIn: existing.depthIn }] }),
    },
  };
}
