import type { Spacing } from '../../shared/commonFields';

export interface LayerRow {
  materialId: string;
  /** A batt's id, or a board's stock thickness in inches. */
  stockId?: string;
  /** Of a material rated per inch that has no usual thickness. */
  depthIn: number;
  /** Replaces a usual thickness, compresses a batt, or draws a typed layer to scale. */
  thicknessIn?: number;
  /** Of a typed layer. */
  rValue: number;
  /** Replaces the reference R of a material. */
  labelR?: number;
  position: 'cavity' | 'continuous';
}

export type StackUse = 'wall' | 'ceiling' | 'roof' | 'floor';

export interface StackInputs {
  layers: LayerRow[];
  hasFraming: boolean;
  use: StackUse;
  spacing: Spacing;
  /** Overrides of the defaults for `use`, `spacing` and the layers. */
  framingPct?: number;
  framingDepthIn?: number;
  airFilmR?: number;
}
