import { defineRoute } from '../navigation/routes';
import { ShoppingListScreen } from './ShoppingListScreen';

export const SHOPPING_LIST_ROUTES = [
  defineRoute('ShoppingList', 'project/:projectId/shopping-list', 'Shopping list', () => ShoppingListScreen),
];
