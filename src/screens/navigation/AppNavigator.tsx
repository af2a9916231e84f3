import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, useMemo, type ReactNode } from 'react';
import { ColorSchemeContext } from '../../context/theme/ThemeContext';
import { FONTS } from '../../context/theme/tokens';
import { COLORS, type ColorScheme } from '../../utils/colors';
import { CALCULATOR_ROUTES } from '../calculator/routes';
import { HOME_ROUTES } from '../home/routes';
import { PRICE_BOOK_ROUTES } from '../priceBook/routes';
import { PROJECT_ROUTES } from '../projects/routes';
import { QUOTE_ROUTES } from '../quote/routes';
import { REFERENCE_ROUTES } from '../reference/routes';
import { SETTINGS_ROUTES } from '../settings/routes';
import { SHOPPING_LIST_ROUTES } from '../shoppingList/routes';
import { ErrorBoundary } from './ErrorBoundary';
import { createLinking } from './createLinking';
import type { RootStackParamList } from './routes';

const ROUTES = [
  ...HOME_ROUTES,
  ...CALCULATOR_ROUTES,
  ...REFERENCE_ROUTES,
  ...PROJECT_ROUTES,
  ...SHOPPING_LIST_ROUTES,
  ...QUOTE_ROUTES,
  ...PRICE_BOOK_ROUTES,
  ...SETTINGS_ROUTES,
];

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigator(): ReactNode {
  const scheme = useContext(ColorSchemeContext);
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const linking = useMemo(() => createLinking(ROUTES, navigationRef), [navigationRef]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} linking={linking}>
      <Stack.Navigator
        initialRouteName="Home"
        screenOptions={{
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          headerTitleStyle: { fontFamily: FONTS.semiBold, fontSize: 18 },
        }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onRecover={() => navigation.reset({ routes: [{ name: 'Home' }] })}>{children}</ErrorBoundary>
        )}
      >
        {ROUTES.map(({ path, ...screenProps }) => (
          <Stack.Screen key={path} {...screenProps} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { background, text, border, danger } = COLORS[scheme];
  const createFont = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });
  return {
    ...(scheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: { primary: text, background, card: background, text, border, notification: danger },
    fonts: {
      regular: createFont(FONTS.regular),
      medium: createFont(FONTS.medium),
      bold: createFont(FONTS.semiBold),
      heavy: createFont(FONTS.semiBold),
    },
  };
}
