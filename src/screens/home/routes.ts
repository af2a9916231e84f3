import { defineRoute } from '../navigation/routes';
import { CategoryScreen } from './CategoryScreen';
import { HomeScreen } from './HomeScreen';
import { SearchScreen } from './SearchScreen';

export const HOME_ROUTES = [
  defineRoute('Home', '', 'Depthmark', () => HomeScreen, { headerShown: false }),
  defineRoute('Category', 'category/:categoryKey', 'Calculators', () => CategoryScreen),
  defineRoute('Search', 'search', 'Search', () => SearchScreen),
];
