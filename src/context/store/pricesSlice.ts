import { createSlice } from '@reduxjs/toolkit';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import { deleteRecord, putRecord, type Collection } from './collectionReducers';

export const pricesSlice = createSlice({
  name: 'prices',
  initialState: {} as Collection<PriceBookItem>,
  reducers: { savePrice: putRecord<PriceBookItem>, deletePrice: deleteRecord<PriceBookItem> },
});

export const { savePrice, deletePrice } = pricesSlice.actions;
