import type { LooseFillMaterial } from '../../../data/looseFillMaterials';
import type { AtticGeometry } from '../../../diagrams/atticSection';
import { formatCount } from '../../../units/format';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast, roundDown, roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import { createInputError, type Estimate, type InputError, type Notice } from '../../estimate';
import { getCodeBadge } from '../../shared/codeCheck';
import { measureExistingLayer } from '../../shared/existingLayer';
import { getFillDepths, getMaterial } from '../../shared/looseFill';
import { addWaste, createAreaStep } from '../../shared/packages';
import { checkCeiling, createAtticGeometry, createDepthSteps, getRulerMarkIn, listAccessories } from './atticLayer';
import type { AtticInputs } from './inputs';
import { listNextSteps } from './nextSteps';

interface ChartReading {
  rValue: number;
  formula: RichText;
  /** Fewer than the bags on hand when they exceed the chart's last row. */
  usedBagCount: number;
}

/** The inverse calculation: the R-value that the bags on hand reach, rounded down to a whole R. */
export function calculateRFromBags(
  inputs: AtticInputs,
  context: CalculationContext,
): Estimate<AtticGeometry> | InputError {
  const { area, bagsOnHand, targetR } = inputs;
  const material = getMaterial(context, inputs.materialId);
  const existingLayer = measureExistingLayer(inputs);
  const waste = addWaste(area.areaSqFt, inputs.wastePct);
  const reading = readChart(material, bagsOnHand, waste.areaSqFt);
  if (reading.rValue < 1) {
    return createInputError(
      'bagsOnHand',
      richText`Spread over this area, that is less than ${toQuantity(1, 'r')}. Check the bags and the area.`,
    );
  }

  const exactRow = material.chart.find(row => row.rValue === reading.rValue);
  const newLayer = {
    ...getFillDepths(material, reading.rValue, exactRow),
    material,
    weightLbPerSqFt: (reading.usedBagCount * material.bagWeightLb) / waste.areaSqFt,
  };
  const addedR = toQuantity(reading.rValue, 'r');
  const totalR = toQuantity(reading.rValue + (existingLayer?.rValue ?? 0), 'r');
  const bags = toQuantity(reading.usedBagCount, 'bag');
  const ceiling = checkCeiling(inputs, newLayer, existingLayer);
  const surplusNotice: Notice = {
    tone: 'info',
    title: `${formatCount(bagsOnHand - reading.usedBagCount, 'bag')} left over`,
    body: richText`The chart ends at ${addedR}, which takes ${bags}.`,
  };
  return {
    kind: 'estimate',
    summary: {
      value: totalR,
      caption: richText`from ${bags}`,
      detail: richText`Blow to ${toQuantity(getRulerMarkIn(newLayer, existingLayer), 'depthIn')}`,
      badge: isAtLeast(totalR.value, targetR)
        ? (getCodeBadge(context, 'attic', totalR.value) ?? { tone: 'success', text: 'Reaches your target' })
        : { tone: 'warning', text: richText`${toQuantity(targetR - totalR.value, 'r')} short of target` },
    },
    synopsis: richText`${totalR} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${bags} on hand`,
    steps: [
      createAreaStep('Area', area),
      ...waste.steps,
      {
        label: 'Your bags',
        value: toQuantity((1000 * bagsOnHand) / waste.areaSqFt, 'bagsPerThousandSqFt'),
        formula: richText`${toQuantity(bagsOnHand, 'bag')} over ${toQuantity(waste.areaSqFt, 'sqFt')}`,
      },
      { label: 'R on the chart', value: addedR, formula: reading.formula },
      ...createDepthSteps(newLayer, reading.rValue, existingLayer),
      ...(existingLayer ? [existingLayer.step] : []),
      {
        label: 'R you get',
        value: totalR,
        formula: existingLayer ? richText`${toQuantity(existingLayer.rValue, 'r')} + ${addedR}` : material.name,
      },
    ],
    totals: ceiling.totals,
    lineItems: listAccessories(inputs),
    notices: reading.usedBagCount < bagsOnHand ? [surplusNotice, ...ceiling.notices] : ceiling.notices,
    nextSteps: listNextSteps(inputs, existingLayer?.rValue ?? 0, totalR.value),
    installations: [
      {
        part: 'Attic',
        product: material.name,
        areaSqFt: area.areaSqFt,
        rValue: reading.rValue,
        thicknessIn: newLayer.installedDepthIn,
        settledThicknessIn: newLayer.settledDepthIn,
        bagCount: reading.usedBagCount,
        isFromLabel: newLayer.isFromLabel,
      },
    ],
    geometry: createAtticGeometry(inputs, existingLayer, newLayer),
  };
}

/** Interpolates in bags per area between two rows, or between zero and the first row. */
function readChart(material: LooseFillMaterial, bagCount: number, areaSqFt: number): ChartReading {
  const bagsPerThousand = (1000 * bagCount) / areaSqFt;
  let lower = { rValue: 0, bagsPerThousand: 0 };
  for (const row of material.chart) {
    const upper = { rValue: row.rValue, bagsPerThousand: 1000 / row.sqFtPerBag };
    if (isAtLeast(upper.bagsPerThousand, bagsPerThousand)) {
      const fraction = (bagsPerThousand - lower.bagsPerThousand) / (upper.bagsPerThousand - lower.bagsPerThousand);
      const lowerR = toQuantity(lower.rValue, 'r');
      return {
        rValue: roundDown(lower.rValue + fraction * (upper.rValue - lower.rValue)),
        formula: richText`${toQuantity(fraction * 100, 'percent')} of the way from ${lowerR} to ${toQuantity(upper.rValue, 'r')}, rounded down`,
        usedBagCount: bagCount,
      };
    }
    lower = upper;
  }
  return {
    rValue: lower.rValue,
    formula: 'The last row of the chart',
    usedBagCount: roundUp((lower.bagsPerThousand * areaSqFt) / 1000),
  };
}
