import type { Ranking } from '../../../diagrams/rankedBars';
import { formatCount } from '../../../units/format';
import { joinRichText, richText, toDollars, toQuantity, type RichText } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import {
  createInputError,
  type ComparisonTable,
  type Estimate,
  type InputError,
  type Notice,
  type Step,
} from '../../estimate';
import { createAreaStep } from '../../shared/packages';
import { compareDepths } from './compareDepths';
import type { CostPerRInputs } from './inputs';
import { rankMaterials, type MaterialComparison, type PricedPlan } from './rankMaterials';

const MATERIALS_ONLY_NOTICE: Notice = {
  tone: 'info',
  title: 'Materials only',
  body: 'Labor, blower rental and accessories are extra. Not every material suits every place, and foam needs a thermal barrier.',
};

/**
 * Ranks the priced materials by the cost of the whole packages that reach the target, and by
 * price ÷ (area of one package × its R).
 */
export function calculateCostPerR(
  inputs: CostPerRInputs,
  context: CalculationContext,
): Estimate<Ranking[]> | InputError {
  const { area, priceRows } = inputs;
  const duplicateIndex = priceRows.findIndex(
    (row, index) =>
      priceRows.findIndex(({ productKey }) => productKey === row.productKey) < index && row.priceDollars !== undefined,
  );
  if (duplicateIndex >= 0) {
    return createInputError(
      `priceRows.${duplicateIndex}.priceDollars`,
      'This product is already listed. Remove one of the two.',
    );
  }
  const comparison = rankMaterials(inputs, context);
  const [cheapest, runnerUp] = comparison.plans;
  if (!cheapest && comparison.ruledOut.length === 0) {
    return compareDepths(comparison.unpriced, inputs);
  }
  if (!cheapest) {
    const message = richText`No priced material fits. ${describeRuledOut(comparison.ruledOut)}.`;
    return createInputError(inputs.maxDepthIn === undefined ? 'targetR' : 'maxDepthIn', message);
  }
  const target = toQuantity(inputs.targetR, 'r');
  const cost = toDollars(cheapest.costCents);
  return {
    kind: 'estimate',
    summary: {
      value: cost,
      caption: richText`to reach ${target}`,
      detail: `${runnerUp ? 'Cheapest: ' : ''}${cheapest.material.name}`,
      badge: runnerUp ? undefined : { tone: 'info', text: 'Nothing to compare yet' },
    },
    synopsis: richText`${target} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${cheapest.material.name}, ${cost}`,
    steps: [
      createAreaStep('Area', area),
      ...comparison.plans.flatMap(listPlanSteps),
      {
        label: 'Lowest cost',
        value: cost,
        formula: richText`${cheapest.material.name}, of ${formatCount(comparison.plans.length, 'material')} compared`,
      },
    ],
    totals: [
      { label: 'Depth', value: toQuantity(cheapest.depthIn, 'depthIn') },
      runnerUp
        ? { label: 'Less than the next', value: toDollars(runnerUp.costCents - cheapest.costCents) }
        : { label: 'Reaches', value: toQuantity(cheapest.reachedR, 'r') },
    ],
    lineItems: [],
    notices: [...listExclusionNotices(comparison), MATERIALS_ONLY_NOTICE],
    tables: [tabulatePlans(comparison.plans)],
    geometry: [rankByCost(comparison.plans, inputs.targetR), rankByCostPerR(comparison.plans)],
  };
}

function describeRuledOut(ruledOut: MaterialComparison['ruledOut']): RichText {
  return joinRichText(
    ruledOut.map(({ material, reason }) => richText`${material.name}: ${reason}`),
    '. ',
  );
}

function listPlanSteps(plan: PricedPlan): Step[] {
  const { material, product, coverageSqFt, coverageR } = plan;
  const price = toQuantity(plan.priceDollars, 'unitDollars');
  const packages = toQuantity(plan.packageCount, product.unit);
  return [
    {
      label: richText`${material.name}, ${product.size}`,
      value: toQuantity(plan.dollarsPerSqFtPerR, 'dollarsPerSqFtPerR'),
      formula: richText`${price} ${plan.isPriceTyped ? 'typed' : 'from your price book'} ÷ (${toQuantity(coverageSqFt, 'sqFt')} × ${toQuantity(coverageR, 'r')})`,
    },
    {
      label: richText`To ${toQuantity(plan.reachedR, 'r')}, ${toQuantity(plan.depthIn, 'depthIn')} deep`,
      value: toDollars(plan.costCents),
      formula: richText`${plan.countFormula}, rounded up: ${packages} × ${price}`,
    },
  ];
}

function listExclusionNotices({ ruledOut, unpriced }: MaterialComparison): Notice[] {
  const notices: Notice[] = [];
  if (ruledOut.length > 0) {
    notices.push({ tone: 'warning', title: 'Ruled out', body: richText`${describeRuledOut(ruledOut)}.` });
  }
  if (unpriced.length > 0) {
    notices.push({
      tone: 'info',
      title: 'Not priced, so not ranked',
      body: `${unpriced.map(({ name }) => name).join(', ')}.`,
    });
  }
  return notices;
}

function rankByCost(plans: PricedPlan[], targetR: number): Ranking {
  return {
    title: richText`Cost to reach ${toQuantity(targetR, 'r')}, lowest first`,
    bars: plans.map(({ material, costCents }) => ({
      label: material.name,
      color: material.color,
      value: costCents,
      valueText: toDollars(costCents),
    })),
  };
}

function rankByCostPerR(plans: PricedPlan[]): Ranking {
  return {
    title: 'Cost per R, before waste and whole packages',
    bars: [...plans]
      .sort((first, second) => first.dollarsPerSqFtPerR - second.dollarsPerSqFtPerR)
      .map(({ material, dollarsPerSqFtPerR }) => ({
        label: material.name,
        color: material.color,
        value: dollarsPerSqFtPerR,
        valueText: toQuantity(dollarsPerSqFtPerR, 'dollarsPerSqFtPerR'),
      })),
  };
}

function tabulatePlans(plans: PricedPlan[]): ComparisonTable {
  return {
    title: 'Side by side',
    columns: ['Reaches', 'Depth', 'Buy', 'Cost'],
    rows: plans.map(({ material, reachedR, depthIn, packageCount, product, costCents }) => ({
      label: material.name,
      color: material.color,
      cells: [
        toQuantity(reachedR, 'r'),
        toQuantity(depthIn, 'depthIn'),
        toQuantity(packageCount, product.unit),
        toQuantity(costCents / 100, 'wholeDollars'),
      ],
    })),
  };
}
