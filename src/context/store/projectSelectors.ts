import { createSelector } from '@reduxjs/toolkit';
import type { Project } from '../../utils/records/project';
import { canAddProject } from './projectsSlice';
import type { RootState } from './rootReducer';

/** `currentJob.projectId` outlives a deleted project, so that Undo restores the current job too. */
export function selectCurrentProject({ projects, currentJob }: RootState): Project | undefined {
  return currentJob.projectId === null ? undefined : projects[currentJob.projectId];
}

/** `projectId` may come from a deep link, so inherited keys such as "constructor" must not match. */
export function selectProject({ projects }: RootState, projectId: string | undefined): Project | undefined {
  return projectId !== undefined && Object.hasOwn(projects, projectId) ? projects[projectId] : undefined;
}

/** The project that a calculator works for: the one that opened it, else the current job. */
export function selectTargetProject(state: RootState, projectId: string | undefined): Project | undefined {
  return selectProject(state, projectId) ?? selectCurrentProject(state);
}

/** Sorted by `updatedAt`, newest first. */
export const selectProjectsByRecency = createSelector([(state: RootState) => state.projects], projects =>
  Object.values(projects).sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt)),
);

export function selectCanAddProject({ projects, entitlement }: RootState): boolean {
  return canAddProject(projects, entitlement.pro);
}
