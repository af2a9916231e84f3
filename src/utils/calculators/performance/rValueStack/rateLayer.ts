import type { Batt } from '../../../data/batts';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import { fitBatt } from '../../shared/battFit';
import { getStockBoard } from '../../shared/rigidBoard';
import type { LayerRow } from './inputs';
import { getLayerMaterial, type LayerMaterial } from './layerMaterials';

export interface LayerRating {
  rValue: number;
  /** Undefined for a typed layer without one. */
  thicknessIn?: number;
  formula: RichText;
}

export interface RatedLayer extends LayerRating {
  material: LayerMaterial;
  isInCavity: boolean;
}

/** Returns undefined while a required field is empty, and for a batt that cannot be compressed that far. */
export function rateLayer(row: Partial<LayerRow>): RatedLayer | undefined {
  const material = getLayerMaterial(row.materialId);
  const reference = findReferenceRating(row);
  const override = row.labelR === undefined ? {} : { rValue: row.labelR, formula: 'Your figure' };
  return reference && { ...reference, ...override, material, isInCavity: row.position === 'cavity' };
}

/** The layer's rating without `labelR`. */
export function findReferenceRating(row: Partial<LayerRow>): LayerRating | undefined {
  const material = getLayerMaterial(row.materialId);
  switch (material.kind) {
    case 'typed':
      return row.rValue === undefined
        ? undefined
        : { rValue: row.rValue, thicknessIn: row.thicknessIn, formula: 'As entered' };
    case 'batt':
      return rateBatt(material.batts.find(({ id }) => id === row.stockId) as Batt, row.thicknessIn);
    case 'board': {
      const board = getStockBoard(material.boardType, Number(row.stockId));
      return { ...board, formula: richText`${toQuantity(board.thicknessIn, 'fractionIn')} board, label R` };
    }
    case 'per-inch':
      return rateByThickness(material.rPerInch, row.thicknessIn ?? material.usualThicknessIn ?? row.depthIn);
    case 'fixed':
      return {
        rValue: material.rValue,
        thicknessIn: row.thicknessIn ?? material.thicknessIn,
        formula: 'Reference value',
      };
  }
}

function rateBatt(batt: Batt, cavityDepthIn = batt.thicknessIn): LayerRating | undefined {
  const fitted = fitBatt(batt, cavityDepthIn);
  const thicknessIn = Math.min(cavityDepthIn, batt.thicknessIn);
  const thickness = toQuantity(thicknessIn, 'fractionIn');
  return (
    fitted && {
      rValue: fitted.rValue,
      thicknessIn,
      formula: fitted.isCompressed
        ? richText`${toQuantity(batt.rValue, 'r')} batt compressed to ${thickness}`
        : richText`${thickness} batt, label R`,
    }
  );
}

function rateByThickness(rPerInch: number, thicknessIn?: number): LayerRating | undefined {
  if (thicknessIn === undefined) {
    return undefined;
  }
  return {
    rValue: roundToDecimals(thicknessIn * rPerInch, 2),
    thicknessIn,
    formula: richText`${toQuantity(thicknessIn, 'fractionIn')} × ${toQuantity(rPerInch, 'rPerIn')}`,
  };
}
