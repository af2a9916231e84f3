import { useLayoutEffect, type ReactNode } from 'react';
import { findCalculator } from '../../utils/calculators/registry';
import { NotFound } from '../navigation/NotFound';
import type { ScreenProps } from '../navigation/routes';
import { FormCalculatorScreen } from './FormCalculatorScreen';
import { TOOL_SCREENS } from './toolScreens';

export function CalculatorScreen({ navigation, route }: ScreenProps<'Calculator'>): ReactNode {
  const calculator = findCalculator(route.params.calculatorKey);
  useLayoutEffect(
    () => navigation.setOptions({ title: calculator?.title ?? 'Calculator', headerRight: undefined }),
    [navigation, calculator],
  );

  if (calculator?.kind === 'form') {
    return <FormCalculatorScreen key={calculator.key} calculator={calculator} navigation={navigation} route={route} />;
  }
  const ToolScreen = calculator && TOOL_SCREENS[calculator.key];
  return ToolScreen ? <ToolScreen /> : <NotFound subject="Calculator" />;
}
