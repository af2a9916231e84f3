import { FRAMING_MEMBERS, type FramingMember } from '../../../data/framing';
import { SPRAY_FOAMS, type FoamType } from '../../../data/sprayFoams';
import { isAtLeast, roundToDecimals, roundUp } from '../../../units/rounding';
import { FOAM_LOCATIONS, type SprayFoamInputs } from './inputs';

export const THICKNESS_INCREMENT_IN = 0.25;

/** Closed-cell foam traps its curing heat in a thicker pass. The open-cell figure is not verified. */
export const DEFAULT_MAX_LIFT_IN: Record<FoamType, number> = { 'open-cell': 6, 'closed-cell': 1.5 };

export interface FoamLayer {
  foamType: FoamType;
  rPerInch: number;
  /** The thickness typed, or the one that reaches the target. */
  requiredIn: number;
  /** `requiredIn`, limited to a closed cavity. */
  thicknessIn: number;
  isLimitedByCavity: boolean;
  rValue: number;
  maxLiftIn: number;
  liftCount: number;
}

export function getFramingMember({ framingSize }: SprayFoamInputs): FramingMember | undefined {
  return framingSize === 'none' ? undefined : FRAMING_MEMBERS[framingSize];
}

export function getTargetR(inputs: SprayFoamInputs): number {
  return inputs[FOAM_LOCATIONS[inputs.location].targetKey];
}

/** Label overrides belong to the selected foam, so the other type uses its reference values. */
export function planFoamLayer(inputs: SprayFoamInputs, foamType = inputs.foamType): FoamLayer {
  const overrides: Partial<SprayFoamInputs> = foamType === inputs.foamType ? inputs : {};
  const rPerInch = overrides.rPerInch ?? SPRAY_FOAMS[foamType].rPerInch;
  const maxLiftIn = overrides.maxLiftIn ?? DEFAULT_MAX_LIFT_IN[foamType];
  const requiredIn =
    inputs.sizing === 'thickness' ? inputs.thicknessIn : roundUp(getTargetR(inputs) / rPerInch, THICKNESS_INCREMENT_IN);
  // Only a wall is closed by drywall at the stud face; elsewhere foam may bury the framing.
  const cavityDepthIn = (inputs.location === 'wall' ? getFramingMember(inputs)?.depthIn : undefined) ?? requiredIn;
  const thicknessIn = Math.min(requiredIn, cavityDepthIn);
  return {
    foamType,
    rPerInch,
    requiredIn,
    thicknessIn,
    isLimitedByCavity: !isAtLeast(cavityDepthIn, requiredIn),
    rValue: roundToDecimals(thicknessIn * rPerInch, 2),
    maxLiftIn,
    liftCount: roundUp(thicknessIn / maxLiftIn),
  };
}
