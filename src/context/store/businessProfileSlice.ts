import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { EMPTY_BUSINESS_PROFILE, type BusinessProfile } from '../../utils/records/businessProfile';

export const businessProfileSlice = createSlice({
  name: 'businessProfile',
  initialState: EMPTY_BUSINESS_PROFILE,
  reducers: {
    updateBusinessProfile: (profile, { payload }: PayloadAction<Partial<BusinessProfile>>) => ({
      ...profile,
      ...payload,
    }),
  },
});

export const { updateBusinessProfile } = businessProfileSlice.actions;
