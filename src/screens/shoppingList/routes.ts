import type { RouteDefinition } from '../navigation/routes';

export const SHOPPING_LIST_ROUTES: RouteDefinition[] = [];
