import { createSlice } from '@reduxjs/toolkit';
import type { LooseFillMaterial } from '../../utils/data/looseFillMaterials';
import { deleteRecord, putRecord, type Collection } from './collectionReducers';

export const materialsSlice = createSlice({
  name: 'materials',
  initialState: {} as Collection<LooseFillMaterial>,
  reducers: { saveMaterial: putRecord<LooseFillMaterial>, deleteMaterial: deleteRecord<LooseFillMaterial> },
});

export const { saveMaterial, deleteMaterial } = materialsSlice.actions;
