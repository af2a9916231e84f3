import { getPitchFactor } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import { createInputError, type InputError, type Step } from '../../estimate';
import { countBays } from '../../shared/packages';
import type { CathedralInputs } from './inputs';

export interface Ceiling {
  kind: 'ceiling';
  slopeLengthFt: number;
  /** Net of skylights. */
  areaSqFt: number;
  bayCount: number;
  steps: Step[];
}

export function measureCeiling(inputs: CathedralInputs): Ceiling | InputError {
  const slopeCount = Number(inputs.slopeCount);
  const spacingIn = Number(inputs.spacing);
  const pitchFactor = getPitchFactor(inputs.pitch);
  const slopeLength = toQuantity(inputs.measuredBy === 'run' ? inputs.runFt * pitchFactor : inputs.slopeLengthFt, 'ft');
  const ridgeLength = toQuantity(inputs.ridgeLengthFt, 'ft');
  const grossArea = toQuantity(ridgeLength.value * slopeLength.value * slopeCount, 'sqFt');
  const skylightArea = toQuantity(
    inputs.skylights.reduce((sum, { widthFt, lengthFt, count }) => sum + widthFt * lengthFt * count, 0),
    'sqFt',
  );
  if (isAtLeast(skylightArea.value, grossArea.value)) {
    return createInputError(
      'skylights',
      richText`The skylights, ${skylightArea}, must be smaller than the ceiling, ${grossArea}`,
    );
  }

  const areaSqFt = grossArea.value - skylightArea.value;
  const bayCount = countBays(ridgeLength.value, spacingIn) * slopeCount;
  const timesSlopes = slopeCount === 2 ? ' × 2 slopes' : '';
  const slopeStep: Step = {
    label: 'Slope length',
    value: slopeLength,
    formula: richText`${toQuantity(inputs.runFt, 'ft')} run × ${toQuantity(pitchFactor, 'factor')} for ${toQuantity(inputs.pitch, 'pitch')}`,
  };
  return {
    kind: 'ceiling',
    slopeLengthFt: slopeLength.value,
    areaSqFt,
    bayCount,
    steps: [
      ...(inputs.measuredBy === 'run' ? [slopeStep] : []),
      {
        label: 'Sloped area',
        value: toQuantity(areaSqFt, 'sqFt'),
        formula: richText`${ridgeLength} × ${slopeLength}${timesSlopes}${skylightArea.value > 0 ? richText` − ${skylightArea} of skylights` : ''}`,
      },
      {
        label: 'Rafter bays',
        value: toQuantity(bayCount, 'bay'),
        formula: richText`${ridgeLength} ÷ ${toQuantity(spacingIn, 'in')}, rounded up${timesSlopes && `,${timesSlopes}`}`,
      },
    ],
  };
}
