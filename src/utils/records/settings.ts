import { z } from 'zod';
import { CLIMATE_ZONES } from '../data/climateZones';
import { CODE_EDITIONS, DEFAULT_CODE_EDITION } from '../data/codeMinimums';
import { STATE_CODES } from '../data/countyZones';

export const settingsSchema = z.object({
  unitSystem: z.enum(['us', 'metric']),
  theme: z.enum(['dark', 'light', 'system']),
  zone: z.enum(CLIMATE_ZONES).nullable(),
  codeEdition: z.literal(CODE_EDITIONS),
  /** Present while `zone` follows a county. */
  county: z.object({ stateCode: z.enum(STATE_CODES), name: z.string() }).optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'us',
  theme: 'dark',
  zone: null,
  codeEdition: DEFAULT_CODE_EDITION,
};
