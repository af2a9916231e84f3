import { createAreaValue } from '../../../forms/area';
import type { RichText } from '../../../units/quantity';
import type { NextStep } from '../../estimate';
import type { SavingsInputs } from './inputs';

type CarriedInputs = Pick<SavingsInputs, 'assemblyType' | 'beforeR' | 'afterR'> &
  Partial<Pick<SavingsInputs, 'costDollars' | 'zone' | 'allowsForFraming' | 'bareR'>>;

/** Opens the savings calculator with another result's numbers. */
export function createSavingsNextStep(
  label: string,
  detail: RichText,
  areaSqFt: number,
  inputs: CarriedInputs,
): NextStep {
  const definedEntries = Object.entries(inputs).filter(([, value]) => value !== undefined);
  return {
    label,
    detail,
    calculatorKey: 'savings-payback',
    values: { area: createAreaValue(areaSqFt), ...Object.fromEntries(definedEntries) },
  };
}
