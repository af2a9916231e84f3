import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { Template } from '../../utils/records/template';
import { deleteRecord, putRecord, type Collection } from './collectionReducers';

export const templatesSlice = createSlice({
  name: 'templates',
  initialState: {} as Collection<Template>,
  reducers: { saveTemplate: putRecord<Template>, deleteTemplate: deleteRecord<Template> },
});

export const { saveTemplate, deleteTemplate } = templatesSlice.actions;

export const selectTemplatesByName = createSelector([templatesSlice.selectSlice], templates =>
  Object.values(templates).sort((first, second) => first.name.localeCompare(second.name)),
);
