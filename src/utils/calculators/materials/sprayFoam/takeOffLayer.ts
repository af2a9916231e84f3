import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { Step } from '../../estimate';
import { deductFraming } from '../../shared/densePackTakeoff';
import type { Takeoff } from '../../shared/packages';
import { getYieldLossPct, takeOffSprayFoam } from '../../shared/sprayFoamTakeoff';
import { getFramingMember, type FoamLayer } from './foamLayer';
import type { SprayFoamInputs } from './inputs';

/** Counts the kits or drum sets for `layer` over `areaSqFt`, framing included. */
export function takeOffLayer(
  inputs: SprayFoamInputs,
  { foamType, thicknessIn }: FoamLayer,
  areaSqFt: number,
): Takeoff & { boardFt: number } {
  const deduction = deductExposedFraming(inputs, thicknessIn, areaSqFt);
  const takeoff = takeOffSprayFoam({
    foamType,
    thicknessIn,
    areaSqFt: deduction?.areaSqFt ?? areaSqFt,
    supply: inputs.foamSupply,
    yieldLossPct: getYieldLossPct(inputs),
    packageBoardFt: foamType === inputs.foamType ? inputs.packageBoardFt : undefined,
  });
  return deduction ? { ...takeoff, steps: [deduction.step, ...takeoff.steps] } : takeoff;
}

/** Foam thicker than the framing also covers the framing's face, so no area is deducted from it. */
function deductExposedFraming(
  inputs: SprayFoamInputs,
  thicknessIn: number,
  areaSqFt: number,
): { areaSqFt: number; step: Step } | undefined {
  const member = getFramingMember(inputs);
  if (!member || !inputs.deductsFraming) {
    return undefined;
  }
  if (isAtLeast(member.depthIn, thicknessIn)) {
    return deductFraming(areaSqFt, Number(inputs.spacing));
  }
  const formula = richText`${toQuantity(thicknessIn, 'fractionIn')} of foam buries the ${member.name} framing`;
  return { areaSqFt, step: { label: 'No framing deducted', value: toQuantity(areaSqFt, 'sqFt'), formula } };
}
