import { createSlice } from '@reduxjs/toolkit';
import type { Template } from '../../utils/records/template';
import { deleteRecord, putRecord, type Collection } from './collectionReducers';

export const templatesSlice = createSlice({
  name: 'templates',
  initialState: {} as Collection<Template>,
  reducers: { saveTemplate: putRecord<Template>, deleteTemplate: deleteRecord<Template> },
});

export const { saveTemplate, deleteTemplate } = templatesSlice.actions;
