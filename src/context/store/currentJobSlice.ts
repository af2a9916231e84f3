import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CurrentJob } from '../../utils/records/project';

export const currentJobSlice = createSlice({
  name: 'currentJob',
  initialState: { projectId: null } as CurrentJob,
  reducers: {
    setCurrentJob: (currentJob, { payload }: PayloadAction<string | null>) => {
      currentJob.projectId = payload;
    },
  },
});

export const { setCurrentJob } = currentJobSlice.actions;
