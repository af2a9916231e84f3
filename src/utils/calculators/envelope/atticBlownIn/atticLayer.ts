import { FRAMING_MEMBERS } from '../../../data/framing';
import { FIBER_COLORS, type LooseFillMaterial } from '../../../data/looseFillMaterials';
import type { AtticGeometry } from '../../../diagrams/atticSection';
import { richText, toQuantity } from '../../../units/quantity';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { Figure, LineItem, Notice, Step } from '../../estimate';
import { listAtticAccessories } from '../../shared/atticAccessories';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { checkCeilingLoad } from '../../shared/ceilingLoad';
import type { ExistingLayer } from '../../shared/existingLayer';
import type { FillDepths } from '../../shared/looseFill';
import type { AtticInputs } from './inputs';

/** The blown layer, however its R-value was arrived at. */
export interface NewLayer extends FillDepths {
  material: LooseFillMaterial;
  weightLbPerSqFt: number;
}

/** IECC R303.1.1.1. */
const SQ_FT_PER_DEPTH_MARKER = 300;

export function createAtticGeometry(
  inputs: AtticInputs,
  existingLayer?: ExistingLayer,
  newLayer?: NewLayer,
): AtticGeometry {
  return {
    joist: FRAMING_MEMBERS[inputs.joistSize],
    spacingIn: Number(inputs.spacing),
    existing: existingLayer && {
      depthIn: existingLayer.depthIn,
      color: existingLayer.insulation.color,
      isBatt: inputs.existingType === 'fiberglass-batts',
    },
    added: newLayer && {
      installedDepthIn: newLayer.installedDepthIn,
      settledDepthIn: newLayer.settledDepthIn,
      color: FIBER_COLORS[newLayer.material.fiber],
    },
  };
}

/** Returns the depth to read on a ruler that stands on the drywall. */
export function getRulerMarkIn(newLayer: NewLayer, existingLayer?: ExistingLayer): number {
  return roundToDecimals(newLayer.installedDepthIn + (existingLayer?.depthIn ?? 0), 3);
}

export function createDepthSteps(newLayer: NewLayer, rValue: number, existingLayer?: ExistingLayer): Step[] {
  const settledDepth = toQuantity(newLayer.settledDepthIn, 'depthIn');
  const installedDepth = toQuantity(newLayer.installedDepthIn, 'depthIn');
  const { settlingPct } = newLayer.material;
  const settlingFormula =
    settlingPct > 0
      ? richText`${settledDepth} ÷ (1 − ${toQuantity(settlingPct, 'percent')} settling), rounded up`
      : 'No settling';
  const steps: Step[] = [
    {
      label: 'Required depth',
      value: settledDepth,
      formula: newLayer.isFromLabel
        ? 'Settled depth on the chart'
        : richText`${toQuantity(rValue, 'r')} ÷ ${toQuantity(newLayer.rPerInch, 'rPerIn')}, rounded up`,
    },
    {
      label: 'Install depth',
      value: installedDepth,
      formula: newLayer.isFromLabel ? 'Installed depth on the chart' : settlingFormula,
    },
  ];
  if (existingLayer) {
    steps.push({
      label: 'Mark on the ruler',
      value: toQuantity(getRulerMarkIn(newLayer, existingLayer), 'depthIn'),
      formula: richText`${toQuantity(existingLayer.depthIn, 'in')} existing + ${installedDepth}`,
    });
  }
  return steps;
}

export function listAccessories(inputs: AtticInputs): LineItem[] {
  return [
    {
      productKey: 'depth-marker',
      name: 'Depth marker',
      quantity: roundUp(inputs.area.areaSqFt / SQ_FT_PER_DEPTH_MARKER),
      unit: 'each',
      note: richText`One per ${toQuantity(SQ_FT_PER_DEPTH_MARKER, 'sqFt')}`,
    },
    ...listAtticAccessories(inputs, Number(inputs.spacing)),
  ];
}

/** Checks the weight of old and new insulation against the drywall's sag limit, and adds the clearances. */
export function checkCeiling(
  inputs: AtticInputs,
  newLayer: NewLayer,
  existingLayer?: ExistingLayer,
): { totals: Figure[]; notices: Notice[] } {
  const { totals, notices } = checkCeilingLoad({
    drywall: inputs.drywall,
    spacingIn: Number(inputs.spacing),
    addedLbPerSqFt: newLayer.weightLbPerSqFt,
    existingLbPerSqFt: existingLayer?.weightLbPerSqFt,
  });
  return { totals, notices: [...notices, ...CLEARANCE_NOTICES] };
}
