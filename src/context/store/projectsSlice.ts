import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Project } from '../../utils/records/project';
import { deleteRecord, putRecord, type Collection } from './collectionReducers';

export const projectsSlice = createSlice({
  name: 'projects',
  initialState: {} as Collection<Project>,
  reducers: {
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

export const { restoreProject, deleteProject, updateProject } = projectsSlice.actions;
