import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { FREE_ENTITLEMENT, mergeEntitlement, type EntitlementReport } from '../../utils/records/entitlement';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    applyEntitlementReport: (entitlement, { payload }: PayloadAction<EntitlementReport>) =>
      mergeEntitlement(entitlement, payload),
  },
});

export const { applyEntitlementReport } = entitlementSlice.actions;
