import { EXISTING_INSULATION, type ExistingInsulation } from '../../data/existingInsulation';
import { richText, toQuantity } from '../../units/quantity';
import { roundToDecimals } from '../../units/rounding';
import type { Step } from '../estimate';
import type { ExistingInsulationInputs } from './commonFields';

export interface ExistingLayer {
  insulation: ExistingInsulation;
  depthIn: number;
  rValue: number;
  weightLbPerSqFt: number;
  step: Step;
}

/** Averages the depth readings to 0.01 in. Returns undefined when there is no existing insulation. */
export function measureExistingLayer({
  existingType,
  existingDepths,
}: Partial<ExistingInsulationInputs>): ExistingLayer | undefined {
  if (!existingType || existingType === 'none' || !existingDepths?.length) {
    return undefined;
  }
  const insulation = EXISTING_INSULATION[existingType];
  const depthIn = roundToDecimals(
    existingDepths.reduce((sum, reading) => sum + reading.depthIn, 0) / existingDepths.length,
    2,
  );
  if (depthIn === 0) {
    return undefined;
  }
  const rValue = roundToDecimals(depthIn * insulation.rPerInch, 2);
  const averageNote = existingDepths.length > 1 ? ` (average of ${existingDepths.length})` : '';
  return {
    insulation,
    depthIn,
    rValue,
    weightLbPerSqFt: (depthIn / 12) * insulation.densityLbPerCuFt,
    step: {
      label: `Existing ${insulation.name.toLowerCase()}`,
      value: toQuantity(rValue, 'r'),
      formula: richText`${toQuantity(depthIn, 'in')}${averageNote} × ${toQuantity(insulation.rPerInch, 'rPerIn')}`,
    },
  };
}
