import type { BattMaterial } from '../../../data/batts';
import type { BoardType } from '../../../data/boards';
import type { FramingSize } from '../../../data/framing';
import type { FoamSupply, FoamType } from '../../../data/sprayFoams';
import type { Spacing } from '../../shared/commonFields';

export type CathedralMaterial = BattMaterial | 'dense-pack' | FoamType;

export const MATERIAL_NAMES: Record<CathedralMaterial, string> = {
  fiberglass: 'Fiberglass',
  'mineral-wool': 'Mineral wool',
  'dense-pack': 'Dense-pack cellulose',
  'open-cell': 'Open-cell foam',
  'closed-cell': 'Closed-cell foam',
};

export function isFoam(material?: CathedralMaterial): material is FoamType {
  return material === 'open-cell' || material === 'closed-cell';
}

/** The inputs that decide the R-value of a bay. */
export interface BayInputs {
  rafterSize: FramingSize | 'measured';
  measuredDepthIn: number;
  furringIn: number;
  roofType: 'vented' | 'unvented';
  ventGapIn: number;
  baffleDepthIn: number;
  material: CathedralMaterial;
  allowsCompression: boolean;
  /** Spray foam as the material; undefined fills the bay. */
  foamDepthIn?: number;
  /** Closed-cell foam against the deck, under fiber, in an unvented roof. */
  deckFoamIn: number;
  boardType: BoardType | 'none';
  /** A stock thickness in inches. */
  boardThickness: string;
}

export interface CathedralInputs extends BayInputs {
  measuredBy: 'run' | 'slope';
  ridgeLengthFt: number;
  runFt: number;
  pitch: number;
  slopeLengthFt: number;
  slopeCount: '1' | '2';
  skylights: { widthFt: number; lengthFt: number; count: number }[];
  spacing: Spacing;
  targetR: number;
  wastePct: number;
  boardWastePct: number;
  foamSupply: FoamSupply;
  yieldLossPct?: number;
}
