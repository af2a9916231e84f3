import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { createPriceIndex, type PriceIndex } from '../../utils/pricing/priceLineItems';
import { listUnpricedDraftLines, priceDraftProject } from '../../utils/pricing/projectPrices';
import type { Project } from '../../utils/records/project';
import { businessProfileSlice } from './businessProfileSlice';
import { currentJobSlice } from './currentJobSlice';
import { draftsSlice } from './draftsSlice';
import { entitlementSlice } from './entitlementSlice';
import { materialsSlice } from './materialsSlice';
import { pricesSlice, savePrice } from './pricesSlice';
import { projectsSlice } from './projectsSlice';
import { settingsSlice } from './settingsSlice';
import { mergeLoadedState, type PersistedState } from './storage/storageKeys';
import { storageStatusSlice } from './storageStatusSlice';
import { templatesSlice } from './templatesSlice';
import { selectPriceIndex } from './useCalculationContext';

const reduceSlices = combineSlices(
  businessProfileSlice,
  currentJobSlice,
  draftsSlice,
  entitlementSlice,
  materialsSlice,
  pricesSlice,
  projectsSlice,
  settingsSlice,
  storageStatusSlice,
  templatesSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;

/** Adds records by slice name and id, in one action; a singleton slice is replaced whole. */
export const mergeRecords = createAction<PersistedState>('storage/mergeRecords');

export function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  const reducedState = reduceSlices(state, action);
  const nextState = mergeRecords.match(action) ? mergeLoadedState(reducedState, action.payload) : reducedState;
  if (state === undefined || (nextState.prices === state.prices && nextState.projects === state.projects)) {
    return nextState;
  }
  if (savePrice.match(action)) {
    const candidates = action.payload.links.length > 0 ? Object.values(nextState.projects) : [];
    return priceDrafts(nextState, candidates, () => createPriceIndex([action.payload]));
  }
  // Without new prices, only a changed project can hold a line to price: after Undo, or a return to draft.
  const candidates = Object.values(nextState.projects).filter(
    project => mergeRecords.match(action) || project !== state.projects[project.id],
  );
  return priceDrafts(nextState, candidates, () => selectPriceIndex(nextState));
}

/** A draft's unpriced lines take a price as soon as one exists. Every other project keeps its reference. */
function priceDrafts(state: RootState, candidates: Project[], getPrices: () => PriceIndex): RootState {
  const drafts = candidates.filter(project => listUnpricedDraftLines(project).length > 0);
  if (drafts.length === 0) {
    return state;
  }
  const prices = getPrices();
  const pricedEntries = drafts
    .map(draft => [draft.id, priceDraftProject(draft, prices)] as const)
    .filter(([id, project]) => project !== state.projects[id]);
  return pricedEntries.length === 0 ? state : mergeLoadedState(state, { projects: Object.fromEntries(pricedEntries) });
}
