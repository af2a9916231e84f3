import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import { createInputError, type InputError } from '../../estimate';
import { countBays } from '../../shared/packages';
import { switchIntake, type AtticVentilationInputs } from './inputs';
import { planVents, type VentPlan } from './ventPlan';

/** Refuses more ridge vent than ridge, more strip than eave, or more soffit vents than rafter bays. */
export function checkVentsFit(inputs: AtticVentilationInputs, plan: VentPlan): InputError | undefined {
  const { intake, eaveLengthFt = 0 } = plan;
  const ridgeShortfall = describeRidgeShortfall(plan);
  if (inputs.exhaustType === 'ridge' && ridgeShortfall) {
    const boxVentCount = planVents({ ...inputs, exhaustType: 'box' }).exhaust.unitCount;
    return createInputError('ridgeLengthFt', ridgeShortfall, {
      label: 'Use box vents',
      detail: `${boxVentCount} give the same area`,
      patch: { exhaustType: 'box' },
    });
  }
  if (fitsEaves(inputs, plan)) {
    return undefined;
  }
  const needed = intake.vent.pieceLengthFt
    ? richText`${toQuantity(intake.unitCount, 'ft')} of strip`
    : `${intake.unitCount} vents, one to a bay`;
  const largestInputs = switchIntake(inputs, 'soffit-8x16');
  const largestPlan = planVents(largestInputs);
  const fix = {
    label: 'Use 8×16 soffit vents',
    detail: `${largestPlan.intake.unitCount} give the same area`,
    patch: { intakeType: 'soffit-8x16', soffitVentSqIn: null },
  };
  return createInputError(
    'eaveLengthFt',
    richText`${toQuantity(eaveLengthFt, 'ft')} of eave cannot hold ${needed}. Use vents with more free area.`,
    fitsEaves(largestInputs, largestPlan) ? fix : undefined,
  );
}

/** Returns undefined when the ridge holds the ridge vent that the attic needs. */
export function describeRidgeShortfall({ oversizedRidgeVentFt, ridgeLengthFt = 0 }: VentPlan): RichText | undefined {
  return oversizedRidgeVentFt === undefined
    ? undefined
    : richText`This attic needs ${toQuantity(oversizedRidgeVentFt, 'ft')} of ridge vent, but the ridge is ${toQuantity(ridgeLengthFt, 'ft')}`;
}

export function fitsEaves(
  { intakeType, spacing }: AtticVentilationInputs,
  { intake, eaveLengthFt }: VentPlan,
): boolean {
  if (eaveLengthFt === undefined) {
    return true;
  }
  return isAtLeast(intakeType === 'strip' ? eaveLengthFt : countBays(eaveLengthFt, Number(spacing)), intake.unitCount);
}
