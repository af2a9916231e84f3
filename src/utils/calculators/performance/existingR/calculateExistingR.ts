import { ASSEMBLIES } from '../../../data/assemblies';
import { getZoneName } from '../../../data/climateZones';
import { getCeilingMinimumR } from '../../../data/codeMinimums';
import type { GaugeGeometry } from '../../../diagrams/gauge';
import { createAreaValue } from '../../../forms/area';
import { joinRichText, richText, toQuantity } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import {
  createInputError,
  type Estimate,
  type InputError,
  type NextStep,
  type Notice,
  type Step,
} from '../../estimate';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { getCodeBadge } from '../../shared/codeCheck';
import { measureExistingLayer, type ExistingLayer } from '../../shared/existingLayer';
import { createAreaStep } from '../../shared/packages';
import { getZone } from '../../shared/zoneField';
import { createSavingsNextStep } from '../savingsPayback/nextStep';
import { calculateEffectiveR, getHatchAreaSqFt } from './effectiveR';
import type { ExistingRInputs } from './inputs';

interface CodeGap {
  minimumR: number;
  /** 0 when the minimum is met. */
  gapR: number;
  steps: Step[];
}

const NO_INSULATION_STEP: Step = { label: 'Existing insulation', value: toQuantity(0, 'r'), formula: 'None found' };
const NO_ZONE_NOTICE: Notice = {
  tone: 'info',
  title: 'No climate zone chosen',
  body: 'Choose a zone to see the code minimum and the gap to it.',
};

/** The R-value of an attic as found: average depth × R per inch, lowered by gaps and the hatch, against the code minimum. */
export function calculateExistingR(
  inputs: ExistingRInputs,
  context: CalculationContext,
): Estimate<GaugeGeometry> | InputError {
  const { area } = inputs;
  if (getHatchAreaSqFt(inputs) >= area.areaSqFt) {
    return createInputError('hatchAreaSqFt', 'The opening must be smaller than the attic floor');
  }
  const layer = measureLayer(inputs);
  const layerR = layer?.rValue ?? 0;
  const effective = calculateEffectiveR(inputs, layerR);
  const effectiveR = toQuantity(effective.rValue, 'r');
  const zoneContext = { ...context, zone: getZone(inputs, context) };
  const codeGap = findCodeGap(effective.rValue, zoneContext);
  const verdict = codeGap?.gapR ? richText`${toQuantity(codeGap.gapR, 'r')} short of code` : 'No gap to code';
  const hasLosses = effective.rValue < layerR;
  return {
    kind: 'estimate',
    summary: {
      value: effectiveR,
      caption: hasLosses ? 'effective' : 'in place',
      detail: codeGap ? verdict : 'Choose a zone for the gap to code',
      badge: getCodeBadge(zoneContext, 'attic', effective.rValue),
    },
    synopsis: richText`${effectiveR} · ${toQuantity(area.areaSqFt, 'sqFt')}${codeGap ? richText` · ${verdict}` : ''}`,
    steps: [
      createAreaStep('Attic floor', area),
      ...listAverageSteps(inputs, layer),
      layer?.step ?? NO_INSULATION_STEP,
      ...effective.steps,
      ...(codeGap?.steps ?? []),
    ],
    totals: [
      { label: 'Average depth', value: toQuantity(layer?.depthIn ?? 0, 'depthIn') },
      { label: 'Ceiling, without framing', value: toQuantity(1 / (effective.rValue + inputs.bareR), 'u') },
    ],
    lineItems: [],
    notices: [
      ...(codeGap ? [] : [NO_ZONE_NOTICE]),
      ...(hasLosses ? [createLossNotice(layerR, effective.rValue)] : []),
      ...CLEARANCE_NOTICES,
    ],
    nextSteps: codeGap?.gapR === 0 ? [] : listNextSteps(inputs, effective.rValue, codeGap?.minimumR),
    geometry: {
      rValue: effective.rValue,
      layerR,
      minimumR: codeGap?.minimumR,
      color: layer?.insulation.color ?? 'drywall',
    },
  };
}

/** The layer at the user's R per inch when one is typed. */
function measureLayer(inputs: ExistingRInputs): ExistingLayer | undefined {
  const layer = measureExistingLayer(inputs);
  if (!layer) {
    return undefined;
  }
  const rPerInch = toQuantity(inputs.rPerInch ?? layer.insulation.rPerInch, 'rPerIn');
  const rValue = roundToDecimals(layer.depthIn * rPerInch.value, 2);
  const source = inputs.rPerInch === undefined ? 'reference value' : 'your figure';
  const formula = richText`${toQuantity(layer.depthIn, 'in')} × ${rPerInch} (${source})`;
  return { ...layer, rValue, step: { label: layer.step.label, value: toQuantity(rValue, 'r'), formula } };
}

function listAverageSteps({ existingDepths }: ExistingRInputs, layer?: ExistingLayer): Step[] {
  if (!layer || existingDepths.length < 2) {
    return [];
  }
  const readings = joinRichText(
    existingDepths.map(({ depthIn }) => toQuantity(depthIn, 'in')),
    ' + ',
  );
  return [
    {
      label: 'Average depth',
      value: toQuantity(layer.depthIn, 'in'),
      formula: richText`(${readings}) ÷ ${existingDepths.length}`,
    },
  ];
}

function findCodeGap(rValue: number, { zone, codeEdition }: CalculationContext): CodeGap | undefined {
  if (zone === null) {
    return undefined;
  }
  const minimumR = getCeilingMinimumR(zone, codeEdition);
  const gapR = Math.max(0, roundToDecimals(minimumR - rValue, 2));
  const minimum = toQuantity(minimumR, 'r');
  const found = toQuantity(rValue, 'r');
  return {
    minimumR,
    gapR,
    steps: [
      { label: 'Code minimum', value: minimum, formula: `${codeEdition} IECC ceiling, ${getZoneName(zone)}` },
      gapR > 0
        ? { label: 'Gap to code', value: toQuantity(gapR, 'r'), formula: richText`${minimum} − ${found}` }
        : { label: 'Gap to code', value: 'None', formula: richText`${found} meets ${minimum}` },
    ],
  };
}

function createLossNotice(layerR: number, effectiveR: number): Notice {
  return {
    tone: 'warning',
    title: richText`Weak spots cost ${toQuantity(layerR - effectiveR, 'r')}`,
    body: richText`Heat takes the easiest path, so ${toQuantity(layerR, 'r')} works like ${toQuantity(effectiveR, 'r')}. Fill any gaps and insulate any hatch first: a top-up counts the layer at its full depth.`,
  };
}

function listNextSteps(inputs: ExistingRInputs, effectiveR: number, minimumR?: number): NextStep[] {
  const { area, existingType, existingDepths, hatchType, zone } = inputs;
  const target = minimumR === undefined ? '' : richText` to reach ${toQuantity(minimumR, 'r')}`;
  const caveat = inputs.rPerInch === undefined ? '' : '. It rates the old layer at the reference value';
  const topUp: NextStep = {
    label: 'Top up this attic',
    detail: richText`Bags and depth${target}${caveat}`,
    calculatorKey: 'attic-blown-in',
    values: {
      area: createAreaValue(area.areaSqFt),
      existingType,
      ...(existingType === 'none' ? {} : { existingDepths }),
      ...(minimumR === undefined ? {} : { targetR: minimumR }),
      ...(hatchType === 'none' ? {} : { hatchCount: 1 }),
    },
  };
  if (minimumR === undefined) {
    return [topUp];
  }
  const savings = createSavingsNextStep(
    'Savings and payback',
    richText`From ${toQuantity(effectiveR, 'r')} as found to ${toQuantity(minimumR, 'r')}`,
    area.areaSqFt,
    {
      assemblyType: 'attic',
      beforeR: effectiveR,
      afterR: minimumR,
      zone,
      bareR: inputs.bareR === ASSEMBLIES.attic.bareR ? undefined : inputs.bareR,
    },
  );
  return [topUp, savings];
}
