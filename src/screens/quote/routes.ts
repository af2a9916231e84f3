import type { RouteDefinition } from '../navigation/routes';

export const QUOTE_ROUTES: RouteDefinition[] = [];
