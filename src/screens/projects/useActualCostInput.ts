import type { NumberInputProps } from '../../components/fields/NumberInput';
import type { NumberField } from '../../utils/forms/fields';
import { MAX_PRICE_DOLLARS } from '../../utils/limits';
import { convertDollarsToCents } from '../../utils/units/rounding';
import { useStoredNumber } from './useStoredNumber';

const ACTUAL_COST_FIELD: NumberField = {
  kind: 'number',
  key: 'actualCost',
  label: 'Actual cost',
  unit: 'dollars',
  layout: 'row',
  isOptional: true,
  min: 0,
  max: MAX_PRICE_DOLLARS,
};

export function useActualCostInput(
  actualCostCents: number | null,
  onChange: (actualCostCents: number | null) => void,
): NumberInputProps {
  return useStoredNumber(ACTUAL_COST_FIELD, convertToDollars(actualCostCents), dollars => {
    const cents = dollars === null ? null : convertDollarsToCents(dollars);
    onChange(cents);
    return convertToDollars(cents);
  });
}

function convertToDollars(cents: number | null): number | null {
  return cents === null ? null : cents / 100;
}
