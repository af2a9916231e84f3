import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoadReport } from './storage/StorageEngine';

export interface StorageStatus extends LoadReport {
  hasWriteFailed: boolean;
}

const initialState: StorageStatus = {
  isAvailable: true,
  unreadableCount: 0,
  newerVersionCount: 0,
  protectedKeys: [],
  hasWriteFailed: false,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    reportLoad: (status, { payload }: PayloadAction<LoadReport>) => ({ ...status, ...payload }),
    reportWrite: (status, { payload }: PayloadAction<{ hasFailed: boolean }>) => {
      status.hasWriteFailed = payload.hasFailed;
    },
  },
});

export const { reportLoad, reportWrite } = storageStatusSlice.actions;
