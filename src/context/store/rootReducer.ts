import { combineSlices, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { businessProfileSlice } from './businessProfileSlice';
import { currentJobSlice } from './currentJobSlice';
import { draftsSlice } from './draftsSlice';
import { entitlementSlice } from './entitlementSlice';
import { materialsSlice } from './materialsSlice';
import { pricesSlice } from './pricesSlice';
import { projectsSlice } from './projectsSlice';
import { settingsSlice } from './settingsSlice';
import { mergeLoadedState, type PersistedState } from './storage/storageKeys';
import { storageStatusSlice } from './storageStatusSlice';
import { templatesSlice } from './templatesSlice';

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
  const nextState = reduceSlices(state, action);
  return mergeRecords.match(action) ? mergeLoadedState(nextState, action.payload) : nextState;
}
