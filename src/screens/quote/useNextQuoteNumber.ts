import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../context/store/hooks';
import type { RootState } from '../../context/store/rootReducer';
import { getNextQuoteNumber } from '../../utils/documents/quoteIssue';

const selectNextQuoteNumber = createSelector(
  [(state: RootState) => state.businessProfile.lastQuoteNumber, (state: RootState) => state.projects],
  (lastNumber, projects) =>
    getNextQuoteNumber(
      lastNumber,
      Object.values(projects).map(({ quote }) => quote.number),
    ),
);

export function useNextQuoteNumber(): string {
  return useAppSelector(selectNextQuoteNumber);
}
