import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { findFittingDestination, type CodeTarget, type TargetDestination } from '../../utils/codes/targetDestinations';
import type { CodeAlternative, CodeAssembly } from '../../utils/data/codeMinimums';
import { TargetBar } from './zones/TargetBar';
import { ZoneLookupView } from './zones/ZoneLookupView';

/** The zone lookup as a calculator of its own: "Use as target" opens the calculator that fits the assembly. */
export function ClimateZoneTool(): ReactNode {
  const navigation = useNavigation();
  const [assembly, setAssembly] = useState<CodeAssembly>('attic');

  function openCalculator({ calculator, field }: TargetDestination, target: CodeTarget): void {
    navigation.dispatch(
      StackActions.push('Calculator', { calculatorKey: calculator.key, targetFieldKey: field.key, ...target }),
    );
  }

  function renderFooter(alternative: CodeAlternative | undefined): ReactNode {
    const destination = alternative && findFittingDestination(assembly, alternative);
    return destination && <TargetBar alternative={alternative} destination={destination} onUse={openCalculator} />;
  }

  return <ZoneLookupView assembly={assembly} onChangeAssembly={setAssembly} renderFooter={renderFooter} />;
}
