import type { AtticGeometry } from '../../../diagrams/atticSection';
import { priceLineItem } from '../../../pricing/priceLineItems';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import {
  createInputError,
  type Estimate,
  type InputError,
  type LineItem,
  type Notice,
  type Step,
} from '../../estimate';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { createTargetStep, getCodeBadge } from '../../shared/codeCheck';
import { measureExistingLayer, type ExistingLayer } from '../../shared/existingLayer';
import { createBagLineItem, getMaterial, getRealWeightRange, isRealisticWeight } from '../../shared/looseFill';
import { addWaste, createAreaStep } from '../../shared/packages';
import { compareMaterials, compareTargets, suggestLowerRow } from './alternatives';
import { checkCeiling, createAtticGeometry, createDepthSteps, getRulerMarkIn, listAccessories } from './atticLayer';
import { getRToAdd, planBlow, type BlowPlan } from './blowPlan';
import { calculateRFromBags } from './calculateRFromBags';
import type { AtticInputs } from './inputs';
import { listNextSteps } from './nextSteps';

/**
 * Bags and depth of loose fill for a target R, over bare joists or existing insulation.
 * Bags come from the chart row at or above the R to add. Settling changes the depth, never the bags.
 */
export function calculateAtticBlownIn(
  inputs: AtticInputs,
  context: CalculationContext,
): Estimate<AtticGeometry> | InputError {
  if (inputs.hasBags) {
    return calculateRFromBags(inputs, context);
  }
  const { area, targetR } = inputs;
  const existingLayer = measureExistingLayer(inputs);
  const rToAdd = getRToAdd(targetR, existingLayer);
  if (existingLayer && rToAdd === 0) {
    return describeTargetMet(inputs, existingLayer, context);
  }

  const material = getMaterial(context, inputs.materialId);
  const waste = addWaste(area.areaSqFt, inputs.wastePct);
  const typedSqFtPerBag = inputs.bagsPerThousandSqFt ? 1000 / inputs.bagsPerThousandSqFt : inputs.coverageSqFtPerBag;
  const isCoverageTyped = typedSqFtPerBag !== undefined;
  const plan = planBlow(material, rToAdd, waste.areaSqFt, {
    sqFtPerBag: typedSqFtPerBag,
    bagWeightLb: inputs.bagWeightLb,
    rPerInch: inputs.rPerInch,
  });
  if (!plan) {
    const lastRowR = toQuantity(material.chart.at(-1)?.rValue ?? 0, 'r');
    return createInputError(
      inputs.usesBagsPerThousand ? 'bagsPerThousandSqFt' : 'coverageSqFtPerBag',
      richText`The chart ends at ${lastRowR}. Type your bag’s coverage at ${toQuantity(rToAdd, 'r')}.`,
    );
  }

  const isOwnFigure = isCoverageTyped || material.source === 'user';
  const isCoverageSuspect = isOwnFigure && !isRealisticWeight(material.fiber, plan.coverageR, plan.weightLbPerSqFt);
  const bags = toQuantity(plan.bagCount, 'bag');
  const ceiling = checkCeiling(inputs, plan, existingLayer);
  const rulerMark = toQuantity(getRulerMarkIn(plan, existingLayer), 'depthIn');
  const totalR = (existingLayer?.rValue ?? 0) + rToAdd;
  const lineItems = [createBagLineItem(material, plan.bagCount, plan.bagWeightLb), ...listAccessories(inputs)];
  return {
    kind: 'estimate',
    summary: {
      value: bags,
      caption: `of ${material.source === 'generic' ? material.name.toLowerCase() : material.name}`,
      detail: richText`Blow to ${rulerMark}${existingLayer ? ' on the ruler' : ''}`,
      badge: isCoverageSuspect
        ? { tone: 'warning', text: 'Recheck the coverage' }
        : getCodeBadge(context, 'attic', totalR),
    },
    synopsis: richText`${existingLayer ? 'Top-up to ' : ''}${toQuantity(targetR, 'r')} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${bags}`,
    steps: [
      createTargetStep(context, 'attic', targetR),
      ...(existingLayer ? [existingLayer.step, createRToAddStep(targetR, existingLayer)] : []),
      createRPerInchStep(plan, inputs.rPerInch !== undefined),
      ...createDepthSteps(plan, rToAdd, existingLayer),
      createAreaStep('Area', area),
      createCoverageStep(plan, isCoverageTyped),
      ...waste.steps,
      {
        label: 'Bags to buy',
        value: bags,
        formula: richText`${toQuantity(waste.areaSqFt, 'sqFt')} ÷ ${toQuantity(plan.sqFtPerBag, 'sqFtPerBag')}, rounded up`,
      },
    ],
    totals: [
      { label: 'Finished R-value', value: toQuantity(totalR, 'r') },
      { label: 'Weight to carry', value: toQuantity(plan.bagCount * plan.bagWeightLb, 'lb') },
      ...ceiling.totals,
    ],
    lineItems,
    notices: [...(isCoverageSuspect ? [createCoverageNotice(plan)] : []), ...ceiling.notices],
    tables: [
      compareTargets(plan, inputs, waste.areaSqFt, context),
      compareMaterials(plan, rToAdd, waste.areaSqFt, context),
    ],
    suggestions: isCoverageTyped ? undefined : suggestLowerRow(plan, targetR, rToAdd, waste.areaSqFt),
    nextSteps: listNextSteps(inputs, existingLayer?.rValue ?? 0, targetR, sumCostDollars(lineItems, context)),
    installations: [
      {
        part: 'Attic',
        product: material.name,
        areaSqFt: area.areaSqFt,
        rValue: plan.isFromLabel ? plan.coverageR : rToAdd,
        thicknessIn: plan.installedDepthIn,
        settledThicknessIn: plan.settledDepthIn,
        bagCount: plan.bagCount,
        isFromLabel: plan.isFromLabel && !isCoverageTyped,
      },
    ],
    geometry: createAtticGeometry(inputs, existingLayer, plan),
  };
}

/** `lineItems` starts with the bags. Returns undefined while they are unpriced; accessories alone would understate the cost. */
function sumCostDollars(lineItems: LineItem[], { prices }: CalculationContext): number | undefined {
  const totalsCents = lineItems.map(lineItem => priceLineItem(lineItem, prices).totalCents);
  return totalsCents[0] ? totalsCents.reduce<number>((sum, cents) => sum + (cents ?? 0), 0) / 100 : undefined;
}

function describeTargetMet(
  inputs: AtticInputs,
  existingLayer: ExistingLayer,
  context: CalculationContext,
): Estimate<AtticGeometry> {
  const existingR = toQuantity(existingLayer.rValue, 'r');
  return {
    kind: 'estimate',
    summary: {
      value: 'No bags',
      caption: 'needed',
      detail: richText`Existing ${existingR} meets your target`,
      badge: getCodeBadge(context, 'attic', existingLayer.rValue),
    },
    synopsis: richText`Existing ${existingR} meets ${toQuantity(inputs.targetR, 'r')}`,
    steps: [
      createTargetStep(context, 'attic', inputs.targetR),
      existingLayer.step,
      {
        label: 'R to add',
        value: 'None',
        formula: richText`${existingR} already meets ${toQuantity(inputs.targetR, 'r')}`,
      },
    ],
    totals: [],
    lineItems: [],
    notices: CLEARANCE_NOTICES,
    geometry: createAtticGeometry(inputs, existingLayer),
  };
}

function createRToAddStep(targetR: number, existingLayer: ExistingLayer): Step {
  return {
    label: 'R to add',
    value: toQuantity(getRToAdd(targetR, existingLayer), 'r'),
    formula: richText`${toQuantity(targetR, 'r')} − ${toQuantity(existingLayer.rValue, 'r')}`,
  };
}

function createRPerInchStep(plan: BlowPlan, isTyped: boolean): Step {
  const step = { label: plan.material.name, value: toQuantity(plan.rPerInch, 'rPerIn') };
  if (plan.isFromLabel) {
    return {
      ...step,
      formula: richText`${toQuantity(plan.coverageR, 'r')} ÷ ${toQuantity(plan.settledDepthIn, 'depthIn')} on the chart`,
    };
  }
  return { ...step, formula: isTyped || plan.material.source === 'user' ? 'Your figure' : 'Reference value' };
}

function createCoverageStep({ material, coverageR, sqFtPerBag, bagWeightLb }: BlowPlan, isTyped: boolean): Step {
  const chartName = {
    generic: 'generic chart',
    branded: `${material.edition} chart; check your bag`,
    user: 'your chart',
  }[material.source];
  return {
    label: 'Chart row',
    value: toQuantity(sqFtPerBag, 'sqFtPerBag'),
    formula: richText`${toQuantity(coverageR, 'r')} row, ${toQuantity(bagWeightLb, 'lb')} bag, ${isTyped ? 'typed from your bag' : chartName}`,
  };
}

function createCoverageNotice({ material, coverageR, sqFtPerBag, bagWeightLb }: BlowPlan): Notice {
  const { minLbPerSqFt, maxLbPerSqFt } = getRealWeightRange(material.fiber, coverageR);
  const lowCoverage = toQuantity(bagWeightLb / Math.max(maxLbPerSqFt, 0.01), 'sqFt');
  const highCoverage = toQuantity(bagWeightLb / Math.max(minLbPerSqFt, 0.01), 'sqFt');
  return {
    tone: 'warning',
    title: 'Recheck the coverage on the label',
    body: richText`At ${toQuantity(coverageR, 'r')}, real ${toQuantity(bagWeightLb, 'lb')} bags cover ${lowCoverage} to ${highCoverage}, not ${toQuantity(sqFtPerBag, 'sqFt')}. Check the row and the bag weight. This result uses your figure and may not reach the target.`,
  };
}
