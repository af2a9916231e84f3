import { richText, toQuantity } from '../../../units/quantity';
import type { Installation, Step } from '../../estimate';
import { createBattInstallation, createBattStep, describeBatt, takeOffBattPackages } from '../../shared/battChoice';
import type { Takeoff } from '../../shared/packages';
import type { AtticLayers } from './planAtticLayers';

/** No framing limits a crosswise layer, so it takes the package for the widest spacing. */
export const CROSSWISE_SPACING_IN = 24;

export interface AtticPackaging {
  spacingIn: number;
  wastePct: number;
  firstPackageAreaSqFt?: number;
  crosswisePackageAreaSqFt?: number;
}

export function createLayerSteps({ first, crosswise }: AtticLayers): Step[] {
  const steps = first ? [createBattStep('Between the joists', first)] : [];
  if (crosswise) {
    const { batt, layerCount } = crosswise;
    steps.push({
      label: 'Crosswise on top',
      value: toQuantity(batt.rValue * layerCount, 'r'),
      formula: richText`${layerCount > 1 ? `${layerCount} layers of ` : ''}${describeBatt(batt)}`,
    });
  }
  return steps;
}

/** Counts the packages of each layer apart, since the layers are different products or widths. */
export function takeOffAtticLayers(
  { first, crosswise }: AtticLayers,
  areaSqFt: number,
  packaging: AtticPackaging,
): Takeoff {
  const { spacingIn, wastePct } = packaging;
  const parts: Takeoff[] = [];
  if (first) {
    const options = { spacingIn, wastePct, packageAreaSqFt: packaging.firstPackageAreaSqFt };
    parts.push(labelLastStep(takeOffBattPackages(first.batt, areaSqFt, options), 'First layer to buy'));
  }
  if (crosswise) {
    const { batt, layerCount } = crosswise;
    const layersArea = toQuantity(areaSqFt * layerCount, 'sqFt');
    const options = { spacingIn: CROSSWISE_SPACING_IN, wastePct, packageAreaSqFt: packaging.crosswisePackageAreaSqFt };
    if (layerCount > 1) {
      const formula = richText`${toQuantity(areaSqFt, 'sqFt')} × ${layerCount} layers`;
      parts.push({ steps: [{ label: 'Crosswise area', value: layersArea, formula }], lineItems: [] });
    }
    parts.push(labelLastStep(takeOffBattPackages(batt, layersArea.value, options), 'Crosswise to buy'));
  }
  return { steps: parts.flatMap(part => part.steps), lineItems: parts.flatMap(part => part.lineItems) };
}

function labelLastStep({ steps, lineItems }: Takeoff, label: string): Takeoff {
  return { lineItems, steps: steps.map((step, index) => (index === steps.length - 1 ? { ...step, label } : step)) };
}

export function listAtticInstallations(
  part: string,
  { first, crosswise }: AtticLayers,
  areaSqFt: number,
): Installation[] {
  const installations = first ? [createBattInstallation(part, first, areaSqFt)] : [];
  if (crosswise) {
    const { batt, layerCount } = crosswise;
    const depthIn = batt.thicknessIn * layerCount;
    const layer = { kind: 'batt', batt, rValue: batt.rValue * layerCount, isCompressed: false, depthIn } as const;
    installations.push(createBattInstallation(part, layer, areaSqFt));
  }
  return installations;
}
