import { ASSEMBLIES, type Assembly, type AssemblyRating, type AssemblyType } from '../../data/assemblies';
import { richText, toQuantity, type RichText } from '../../units/quantity';
import { roundToDecimals } from '../../units/rounding';

export interface AssemblyR {
  rValue: number;
  formula: RichText;
}

/** Adds insulation to the bare assembly at its full R. */
export function addBareR(bareR: number, insulationR: number): AssemblyR {
  return {
    rValue: roundToDecimals(bareR + insulationR, 2),
    formula: richText`${toQuantity(insulationR, 'r')} insulation + ${toQuantity(bareR, 'r')} bare assembly`,
  };
}

/** Reads the whole-assembly R, framing included. Interpolates between ratings; R above the last one adds in full. */
export function readFramedR(assemblyType: AssemblyType, insulationR: number): AssemblyR {
  const { bareR, ratings }: Assembly = ASSEMBLIES[assemblyType];
  const insulation = toQuantity(insulationR, 'r');
  if (insulationR === 0 || ratings.length === 0) {
    return addBareR(bareR, insulationR);
  }
  let lower: AssemblyRating = [0, bareR];
  for (const upper of ratings) {
    if (insulationR === upper[0]) {
      return { rValue: upper[1], formula: richText`Reference value for ${insulation} insulation between framing` };
    }
    if (insulationR < upper[0]) {
      const fraction = (insulationR - lower[0]) / (upper[0] - lower[0]);
      return {
        rValue: roundToDecimals(lower[1] + fraction * (upper[1] - lower[1]), 2),
        formula: richText`${insulation} between framing: ${toQuantity(fraction * 100, 'percent')} of the way from ${toQuantity(lower[1], 'r')} to ${toQuantity(upper[1], 'r')}`,
      };
    }
    lower = upper;
  }
  const continuousR = insulationR - lower[0];
  return {
    rValue: roundToDecimals(lower[1] + continuousR, 2),
    formula: richText`${toQuantity(lower[1], 'r')} with ${toQuantity(lower[0], 'r')} between framing + ${toQuantity(continuousR, 'r')} over it`,
  };
}
