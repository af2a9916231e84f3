import type { RouteDefinition } from '../navigation/routes';

export const PRICE_BOOK_ROUTES: RouteDefinition[] = [];
