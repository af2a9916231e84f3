import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { findCalculator } from '../../utils/calculators/registry';
import { CALCULATOR_KEYS, findDestination, getRefusal } from '../../utils/codes/targetDestinations';
import type { CodeAlternative, CodeAssembly } from '../../utils/data/codeMinimums';
import type { ScreenProps } from '../navigation/routes';
import { TargetBar } from './zones/TargetBar';
import { ZoneLookupView } from './zones/ZoneLookupView';

const TARGET_FIELD_KEY = 'targetR';

/** The zone lookup as a calculator of its own. It opens the assembly's calculator, with the target if that takes one. */
export function ClimateZoneTool(): ReactNode {
  const navigation = useNavigation<ScreenProps<'Calculator'>['navigation']>();
  const [assembly, setAssembly] = useState<CodeAssembly>('attic');
  const calculatorKey = CALCULATOR_KEYS[assembly];
  const calculator = findCalculator(calculatorKey);
  const destination = findDestination(calculatorKey, TARGET_FIELD_KEY);

  function openCalculator({ cavityR, continuousR }: CodeAlternative): void {
    const target = destination && { targetFieldKey: TARGET_FIELD_KEY, cavityR, continuousR };
    navigation.push('Calculator', { calculatorKey, ...target });
  }

  const renderFooter = (alternative: CodeAlternative | undefined): ReactNode =>
    alternative &&
    calculator && (
      <TargetBar
        alternative={alternative}
        calculatorTitle={calculator.title}
        refusal={destination && getRefusal(destination, alternative)}
        buttonLabel={destination ? undefined : 'Open calculator'}
        onPress={() => openCalculator(alternative)}
      />
    );

  return <ZoneLookupView assembly={assembly} onChangeAssembly={setAssembly} renderFooter={renderFooter} />;
}
