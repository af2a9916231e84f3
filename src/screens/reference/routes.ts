import { defineRoute } from '../navigation/routes';
import { ZoneLookupScreen } from './ZoneLookupScreen';

export const REFERENCE_ROUTES = [defineRoute('ZoneLookup', 'zone-lookup', 'Climate zone lookup', ZoneLookupScreen)];
