import { z } from 'zod';
import { CLIMATE_ZONES } from '../data/climateZones';
import { CODE_EDITIONS, DEFAULT_CODE_EDITION } from '../data/codeMinimums';

export const settingsSchema = z.object({
  unitSystem: z.enum(['us', 'metric']),
  theme: z.enum(['dark', 'light', 'system']),
  zone: z.enum(CLIMATE_ZONES).nullable(),
  codeEdition: z.literal(CODE_EDITIONS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  unitSystem: 'us',
  theme: 'dark',
  zone: null,
  codeEdition: DEFAULT_CODE_EDITION,
};
