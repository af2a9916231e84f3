import type { BattFacing, BattMaterial } from '../../../data/batts';
import type { FramingSize } from '../../../data/framing';
import type { FoamType } from '../../../data/sprayFoams';
import type { Spacing } from '../../shared/commonFields';
import type { OptionalBoardInputs } from '../../shared/continuousBoard';
import type { DensePackProductInputs } from '../../shared/densePackFields';
import type { BaffleStapleInputs } from '../../shared/staples';
import type { FoamProductInputs } from '../foamProduct';

export type CathedralMaterial = BattMaterial | 'dense-pack' | FoamType;

export const MATERIAL_NAMES: Record<CathedralMaterial, string> = {
  fiberglass: 'Fiberglass',
  'mineral-wool': 'Mineral wool',
  'dense-pack': 'Dense-pack cellulose',
  'open-cell': 'Open-cell foam',
  'closed-cell': 'Closed-cell foam',
};

export const STOCK_FURRING_LENGTH_FT = 8;

export function isFoam(material?: CathedralMaterial): material is FoamType {
  return material === 'open-cell' || material === 'closed-cell';
}

export function isVented({ roofType }: Partial<BayInputs>): boolean {
  return roofType === 'vented';
}

/** Returns the foam that the roof uses, as its fill or against the deck. */
export function getFoamType({ material, roofType }: Partial<BayInputs>): FoamType | undefined {
  if (isFoam(material)) {
    return material;
  }
  return roofType === 'unvented' ? 'closed-cell' : undefined;
}

/** The inputs that decide the R-value of a bay. */
export interface BayInputs extends OptionalBoardInputs, DensePackProductInputs, FoamProductInputs {
  rafterSize: FramingSize | 'measured';
  measuredDepthIn: number;
  furringIn: number;
  roofType: 'vented' | 'unvented';
  ventGapIn: number;
  baffleDepthIn: number;
  material: CathedralMaterial;
  /** Ignored in an unvented roof, whose batts are unfaced. */
  facing: BattFacing;
  allowsCompression: boolean;
  /** Spray foam as the material; undefined fills the bay. */
  foamDepthIn?: number;
  /** Closed-cell foam against the deck, under fiber, in an unvented roof. */
  deckFoamIn: number;
}

export interface CathedralInputs extends BayInputs, BaffleStapleInputs {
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
  baffleLengthFt: number;
  furringLengthFt: number;
  /** From the package of batts in hand. */
  packageAreaSqFt?: number;
}
