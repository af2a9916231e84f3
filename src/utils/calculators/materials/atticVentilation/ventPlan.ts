import { isAtLeast, roundToDecimals, roundUp } from '../../../units/rounding';
import { getFootprint } from '../common/footprint';
import { EXHAUST_VENTS, INTAKE_VENTS, type AtticVentilationInputs, type ExhaustType, type Vent } from './inputs';

export const SQ_IN_PER_SQ_FT = 144;

/** The vents at the top or at the bottom of the attic. */
export interface VentSide {
  vent: Vent;
  /** The free area that this side must reach. */
  requiredSqIn: number;
  existingSqIn: number;
  /** Whole vents to add, or whole feet of a continuous one. */
  unitCount: number;
  providedSqIn: number;
}

export interface VentPlan {
  /** Square feet of attic floor per square foot of vent. */
  ratio: 150 | 300;
  totalSqIn: number;
  exhaustType: ExhaustType;
  exhaust: VentSide;
  /** The ridge vent that the attic would need, set when the ridge is shorter. */
  oversizedRidgeVentFt?: number;
  intake: VentSide;
  /** Undefined when the attic was entered as an area and the length was not typed. */
  ridgeLengthFt?: number;
  eaveLengthFt?: number;
}

/** Sizes the exhaust to half the required area, then the intake to at least the exhaust actually provided. */
export function planVents(inputs: AtticVentilationInputs): VentPlan {
  const ratio = inputs.hasVaporRetarder ? 300 : 150;
  const totalSqIn = (inputs.area.areaSqFt * SQ_IN_PER_SQ_FT) / ratio;
  const roofLengths = getRoofLengths(inputs);
  const sizeExhaust = (vent: Vent, freeAreaSqIn: number): VentSide =>
    sizeSide(overrideFreeArea(vent, freeAreaSqIn), totalSqIn / 2, inputs.existingExhaustSqIn);
  const ridge = sizeExhaust(EXHAUST_VENTS.ridge, inputs.ridgeSqInPerFt);
  const fitsRidge = isAtLeast(roofLengths.ridgeLengthFt ?? Infinity, ridge.unitCount);
  const bestType = fitsRidge ? 'ridge' : 'box';
  const exhaustType = inputs.exhaustType === 'best' ? bestType : inputs.exhaustType;
  const exhaust = exhaustType === 'ridge' ? ridge : sizeExhaust(EXHAUST_VENTS.box, inputs.boxVentSqIn);
  const intake = sizeSide(
    overrideFreeArea(INTAKE_VENTS[inputs.intakeType], inputs.stripSqInPerFt ?? inputs.soffitVentSqIn),
    exhaust.providedSqIn,
    inputs.existingIntakeSqIn,
  );
  const oversizedRidgeVentFt = fitsRidge ? undefined : ridge.unitCount;
  return { ratio, totalSqIn, exhaustType, exhaust, oversizedRidgeVentFt, intake, ...roofLengths };
}

export function getRoofLengths({
  area,
  ridgeLengthFt,
  eaveLengthFt,
}: Partial<AtticVentilationInputs>): Pick<VentPlan, 'ridgeLengthFt' | 'eaveLengthFt'> {
  const footprint = area && getFootprint(area);
  const lengthFt = footprint?.isMeasured ? footprint.lengthFt : undefined;
  return { ridgeLengthFt: ridgeLengthFt ?? lengthFt, eaveLengthFt: eaveLengthFt ?? (lengthFt && 2 * lengthFt) };
}

function overrideFreeArea(vent: Vent, freeAreaSqIn = vent.freeAreaSqIn): Vent {
  return { ...vent, freeAreaSqIn };
}

function sizeSide(vent: Vent, requiredSqIn: number, existingSqIn: number): VentSide {
  const shortfallSqIn = Math.max(0, roundToDecimals(requiredSqIn - existingSqIn, 6));
  const unitCount = roundUp(shortfallSqIn / vent.freeAreaSqIn);
  return { vent, requiredSqIn, existingSqIn, unitCount, providedSqIn: existingSqIn + unitCount * vent.freeAreaSqIn };
}
