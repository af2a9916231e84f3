import { useLayoutEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { findCalculator } from '../../utils/calculators/registry';
import { NotFound } from '../navigation/NotFound';
import type { ScreenProps } from '../navigation/routes';
import { DraftCalculator } from './DraftCalculator';
import { SavedCalculationEditor } from './SavedCalculationEditor';
import { TOOL_SCREENS } from './toolScreens';

export function CalculatorScreen({ navigation, route }: ScreenProps<'Calculator'>): ReactNode {
  const calculator = findCalculator(route.params.calculatorKey);
  useLayoutEffect(
    () => navigation.setOptions({ title: calculator?.title ?? 'Calculator', headerRight: undefined }),
    [navigation, calculator],
  );

  if (calculator?.kind === 'form') {
    const { calculationId } = route.params;
    const FormScreen = calculationId === undefined ? DraftCalculator : SavedCalculationEditor;
    return (
      <GestureHandlerRootView>
        <FormScreen
          key={calculationId ?? calculator.key}
          calculator={calculator}
          navigation={navigation}
          route={route}
        />
      </GestureHandlerRootView>
    );
  }
  const ToolScreen = calculator && TOOL_SCREENS[calculator.key];
  return ToolScreen ? <ToolScreen /> : <NotFound subject="Calculator" />;
}
