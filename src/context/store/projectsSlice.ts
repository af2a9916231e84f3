import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_PROJECT_LIMIT } from '../../utils/limits';
import type { Project } from '../../utils/records/project';
import { deleteRecord, putRecord, type Collection } from './collectionReducers';

export function canAddProject(projects: Collection<Project>, hasPro: boolean): boolean {
  return hasPro || Object.keys(projects).length < FREE_PROJECT_LIMIT;
}

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {} as Collection<Project>,
  reducers: {
    /** Leaves the state unchanged when `hasPro` is false and FREE_PROJECT_LIMIT is reached. */
    addProject: (projects, { payload }: PayloadAction<{ project: Project; hasPro: boolean }>) => {
      if (canAddProject(projects, payload.hasPro)) {
        projects[payload.project.id] = payload.project;
      }
    },
    /** Ignores the free limit: it serves Undo and restoring a backup, which never drop a project. */
    restoreProject: putRecord<Project>,
    deleteProject: deleteRecord<Project>,
    updateProject: (
      projects,
      { payload }: PayloadAction<{ id: string; changes: Partial<Project>; updatedAt: string }>,
    ) => {
      const project = projects[payload.id];
      if (project) {
        Object.assign(project, payload.changes, { updatedAt: payload.updatedAt });
      }
    },
  },
});

export const { addProject, restoreProject, deleteProject, updateProject } = projectsSlice.actions;
