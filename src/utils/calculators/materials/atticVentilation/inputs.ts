import type { Area } from '../../../forms/area';
import type { Spacing } from '../../shared/commonFields';

export interface Vent {
  name: string;
  /** Names the product on the shopping list, without `pieceLengthFt`. */
  productName: string;
  /** Net free area of one vent, or of one foot of a continuous one. */
  freeAreaSqIn: number;
  /** The stock length that a continuous vent is sold in. */
  pieceLengthFt?: number;
}

/** The ridge vent's and the smaller soffit vents' free areas are not verified. */
export const EXHAUST_VENTS = {
  ridge: { name: 'Ridge vent', productName: 'Ridge vent', freeAreaSqIn: 18, pieceLengthFt: 4 },
  box: { name: 'Box vents', productName: 'Roof box vent', freeAreaSqIn: 50 },
} satisfies Record<string, Vent>;

export const INTAKE_VENTS = {
  'soffit-8x16': { name: '8×16 soffit vents', productName: 'Soffit vent, 8×16 in', freeAreaSqIn: 50 },
  'soffit-6x16': { name: '6×16 soffit vents', productName: 'Soffit vent, 6×16 in', freeAreaSqIn: 42 },
  'soffit-4x16': { name: '4×16 soffit vents', productName: 'Soffit vent, 4×16 in', freeAreaSqIn: 26 },
  strip: { name: 'Soffit strip', productName: 'Continuous soffit vent', freeAreaSqIn: 9, pieceLengthFt: 8 },
} satisfies Record<string, Vent>;

export type ExhaustType = keyof typeof EXHAUST_VENTS;
export type IntakeType = keyof typeof INTAKE_VENTS;

export interface AtticVentilationInputs {
  area: Area;
  hasVaporRetarder: boolean;
  /** "best" is a ridge vent, or box vents where the ridge is too short for one. */
  exhaustType: ExhaustType | 'best';
  intakeType: IntakeType;
  /** Both default to the attic floor's dimensions. */
  ridgeLengthFt?: number;
  eaveLengthFt?: number;
  existingExhaustSqIn: number;
  existingIntakeSqIn: number;
  ridgeSqInPerFt: number;
  boxVentSqIn: number;
  /** Overrides from the intake vent's label. */
  stripSqInPerFt?: number;
  soffitVentSqIn?: number;
  ridgePieceLengthFt: number;
  stripPieceLengthFt: number;
  spacing: Spacing;
}

/** Returns `inputs` with another intake vent, at its reference free area. */
export function switchIntake(inputs: AtticVentilationInputs, intakeType: IntakeType): AtticVentilationInputs {
  return { ...inputs, intakeType, stripSqInPerFt: undefined, soffitVentSqIn: undefined };
}
