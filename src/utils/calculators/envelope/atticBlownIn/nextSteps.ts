import { createAreaValue } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import type { NextStep } from '../../estimate';
import { createSavingsNextStep } from '../../performance/savingsPayback/nextStep';
import type { AtticInputs } from './inputs';

export function listNextSteps(inputs: AtticInputs, beforeR: number, afterR: number, costDollars?: number): NextStep[] {
  const { area, lightCount, hatchCount, flues } = inputs;
  const cost =
    costDollars === undefined ? '' : richText`, for ${toQuantity(costDollars, 'dollars')} of materials before labor`;
  return [
    {
      label: 'Air sealing',
      detail: 'Seal the attic floor before you blow over it',
      calculatorKey: 'air-sealing',
      values: {
        area: createAreaValue(area.areaSqFt),
        lightCount,
        hatchCount,
        flueCount: flues.length,
        hasCoversElsewhere: true,
      },
    },
    createSavingsNextStep(
      'Savings and payback',
      richText`From ${toQuantity(beforeR, 'r')} to ${toQuantity(afterR, 'r')}${cost}`,
      area.areaSqFt,
      { assemblyType: 'attic', beforeR, afterR, costDollars },
    ),
  ];
}
