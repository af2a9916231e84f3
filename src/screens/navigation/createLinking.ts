import {
  getActionFromState,
  StackActions,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { RootStackParamList, RouteDefinition } from './routes';

type LinkAction = ReturnType<typeof getActionFromState>;

/**
 * A link pushes its screen. The default action would replace the params of an open screen of the same name,
 * and with them its unsaved edits.
 */
export function createLinking(
  routes: RouteDefinition[],
  navigation: NavigationContainerRef<RootStackParamList>,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: ['depthmark://'],
    config: { initialRouteName: 'Home', screens: Object.fromEntries(routes.map(({ name, path }) => [name, path])) },
    getActionFromState: (state, options) => {
      const { name, params } = state.routes.at(-1) ?? { name: 'Home' };
      const currentRoute = navigation.getCurrentRoute();
      if (currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params)) {
        return getActionFromState(state, options);
      }
      // The option's type lists only the default actions, but the container dispatches any action.
      return (name === 'Home' ? StackActions.popTo(name) : StackActions.push(name, params)) as unknown as LinkAction;
    },
  };
}
