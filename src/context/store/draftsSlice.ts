import { createSlice } from '@reduxjs/toolkit';
import type { Draft } from '../../utils/records/draft';
import { putRecord, type Collection } from './collectionReducers';

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Collection<Draft>,
  reducers: { saveDraft: putRecord<Draft> },
});

export const { saveDraft } = draftsSlice.actions;
