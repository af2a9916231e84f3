import type { RouteDefinition } from '../navigation/routes';

export const PROJECT_ROUTES: RouteDefinition[] = [];
