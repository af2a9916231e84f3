import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT, type Entitlement } from '../../utils/records/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    setEntitlement: (_entitlement, { payload }: PayloadAction<Entitlement>) => payload,
  },
});

export const { setEntitlement } = entitlementSlice.actions;
