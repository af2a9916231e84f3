import type { RouteDefinition } from '../navigation/routes';

export const REFERENCE_ROUTES: RouteDefinition[] = [];
