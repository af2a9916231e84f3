import { createSelector } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns/formatISO';
import { useMemo } from 'react';
import type { CalculationContext } from '../../utils/calculators/context';
import { BUNDLED_MATERIALS } from '../../utils/data/looseFillMaterials';
import { createPriceIndex } from '../../utils/pricing/priceLineItems';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from './hooks';
import type { RootState } from './rootReducer';

export const selectMaterials = createSelector([(state: RootState) => state.materials], userMaterials => [
  ...BUNDLED_MATERIALS,
  ...Object.values(userMaterials).sort((first, second) => first.name.localeCompare(second.name)),
]);

export const selectPriceIndex = createSelector([(state: RootState) => state.prices], prices =>
  createPriceIndex(Object.values(prices)),
);

export function useCalculationContext(): CalculationContext {
  const materials = useAppSelector(selectMaterials);
  const prices = useAppSelector(selectPriceIndex);
  const zone = useAppSelector(state => state.settings.zone);
  const codeEdition = useAppSelector(state => state.settings.codeEdition);
  const today = formatISO(useServices().clock.getNow(), { representation: 'date' });
  return useMemo(
    () => ({ materials, prices, zone, codeEdition, today }),
    [materials, prices, zone, codeEdition, today],
  );
}
