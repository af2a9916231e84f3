import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getCountyZone, type County } from '../../utils/codes/counties';
import type { ClimateZone } from '../../utils/data/climateZones';
import type { CodeEdition } from '../../utils/data/codeMinimums';
import { DEFAULT_SETTINGS, type Settings } from '../../utils/records/settings';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings: (settings, { payload }: PayloadAction<Partial<Settings>>) => ({ ...settings, ...payload }),
    chooseCounty(settings, { payload: county }: PayloadAction<County>) {
      settings.county = county;
      settings.zone = getCountyZone(county, settings.codeEdition);
    },
    /** A zone other than the county's overrides it, and then stays the same in every edition. */
    chooseZone(settings, { payload: zone }: PayloadAction<ClimateZone | null>) {
      if (zone !== settings.zone) {
        settings.zone = zone;
        delete settings.county;
      }
    },
    chooseCodeEdition(settings, { payload: edition }: PayloadAction<CodeEdition>) {
      settings.codeEdition = edition;
      if (settings.county) {
        settings.zone = getCountyZone(settings.county, edition);
      }
    },
  },
});

export const { updateSettings, chooseCounty, chooseZone, chooseCodeEdition } = settingsSlice.actions;
