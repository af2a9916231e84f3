import { formatCount } from '../../../units/format';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import { DEPTH_INCREMENT_IN, findChartRow, getFillDepths } from '../../shared/looseFill';
import type { FoamProduct, LayerProduct, LooseFillProduct, Product } from './catalog';
import type { CostPerRInputs } from './inputs';

/** How one product reaches the target. */
export interface ProductPlan {
  reachedR: number;
  depthIn: number;
  packageCount: number;
  countFormula: RichText;
  /** One package insulates `coverageSqFt` to `coverageR`. */
  coverageSqFt: number;
  coverageR: number;
}

/** Returns undefined for loose fill whose chart ends below the target. */
export function planProduct(product: Product, inputs: CostPerRInputs): ProductPlan | undefined {
  switch (product.kind) {
    case 'loose-fill':
      return planLooseFill(product, inputs);
    case 'layer':
      return planLayers(product, inputs);
    case 'foam':
      return planFoam(product, inputs);
  }
}

function planLooseFill({ material }: LooseFillProduct, { area, targetR }: CostPerRInputs): ProductPlan | undefined {
  const row = findChartRow(material, targetR);
  if (!row) {
    return undefined;
  }
  const { installedDepthIn, isFromLabel } = getFillDepths(material, targetR, row);
  return {
    reachedR: isFromLabel ? row.rValue : targetR,
    depthIn: installedDepthIn,
    packageCount: roundUp(area.areaSqFt / row.sqFtPerBag),
    countFormula: richText`${toQuantity(area.areaSqFt, 'sqFt')} ÷ ${toQuantity(row.sqFtPerBag, 'sqFtPerBag')}`,
    coverageSqFt: row.sqFtPerBag,
    coverageR: row.rValue,
  };
}

function planLayers(product: LayerProduct, { area, targetR, boardWastePct }: CostPerRInputs): ProductPlan {
  const layerCount = roundUp(targetR / product.rValue);
  const wastePct = product.unit === 'sheet' ? boardWastePct : 0;
  const waste = wastePct > 0 ? richText` × (1 + ${toQuantity(wastePct, 'percent')} waste)` : '';
  return {
    reachedR: layerCount * product.rValue,
    depthIn: layerCount * product.thicknessIn,
    packageCount: roundUp((area.areaSqFt * layerCount * (1 + wastePct / 100)) / product.packageAreaSqFt),
    countFormula: richText`${toQuantity(area.areaSqFt, 'sqFt')} × ${formatCount(layerCount, 'layer')}${waste} ÷ ${toQuantity(product.packageAreaSqFt, 'sqFt')}`,
    coverageSqFt: product.packageAreaSqFt,
    coverageR: product.rValue,
  };
}

function planFoam({ supply, foamType, boardFt }: FoamProduct, inputs: CostPerRInputs): ProductPlan {
  const { area, targetR } = inputs;
  const yieldLossPct = supply === 'kits' ? inputs.kitYieldLossPct : inputs.drumYieldLossPct;
  const rPerInch = foamType === 'open-cell' ? inputs.openCellRPerInch : inputs.closedCellRPerInch;
  const usableBoardFt = boardFt * (1 - yieldLossPct / 100);
  const depthIn = roundUp(targetR / rPerInch, DEPTH_INCREMENT_IN);
  return {
    reachedR: depthIn * rPerInch,
    depthIn,
    packageCount: roundUp((area.areaSqFt * depthIn) / usableBoardFt),
    countFormula: richText`${toQuantity(area.areaSqFt, 'sqFt')} × ${toQuantity(depthIn, 'in')}${toQuantity(1, 'boardFtDivisor')} ÷ (${toQuantity(boardFt, 'boardFt')} × (1 − ${toQuantity(yieldLossPct, 'percent')} yield loss))`,
    coverageSqFt: usableBoardFt,
    coverageR: rPerInch,
  };
}
