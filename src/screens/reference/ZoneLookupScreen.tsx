import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { findDestination, getRefusal, type TargetDestination } from '../../utils/codes/targetDestinations';
import { ASSEMBLY_NAMES, type CodeAlternative, type CodeAssembly } from '../../utils/data/codeMinimums';
import type { ScreenProps } from '../navigation/routes';
import { ClimateZoneTool } from './ClimateZoneTool';
import { TargetBar } from './zones/TargetBar';
import { ZoneLookupView } from './zones/ZoneLookupView';

/** A deep link may have no params, or name a field that has no lookup. It then gets the stand-alone tool. */
export function ZoneLookupScreen({ route: { params } }: ScreenProps<'ZoneLookup'>): ReactNode {
  const destination = params && findDestination(params.calculatorKey, params.targetFieldKey);
  const fieldAssembly = destination?.field.codeLookup?.assembly;
  return fieldAssembly ? <FieldLookup destination={destination} fieldAssembly={fieldAssembly} /> : <ClimateZoneTool />;
}

interface FieldLookupProps {
  destination: TargetDestination;
  fieldAssembly: CodeAssembly;
}

/** Shows any assembly, but hands back only a figure for `fieldAssembly`. */
function FieldLookup({ destination, fieldAssembly }: FieldLookupProps): ReactNode {
  const navigation = useNavigation<ScreenProps<'ZoneLookup'>['navigation']>();
  const [assembly, setAssembly] = useState(fieldAssembly);
  const { calculator, field } = destination;

  function returnTarget({ cavityR, continuousR }: CodeAlternative): void {
    const params = { calculatorKey: calculator.key, targetFieldKey: field.key, cavityR, continuousR };
    navigation.popTo('Calculator', params, { merge: true });
  }

  function renderFooter(alternative: CodeAlternative | undefined): ReactNode {
    if (assembly === fieldAssembly) {
      return (
        alternative && (
          <TargetBar
            alternative={alternative}
            calculatorTitle={calculator.title}
            refusal={getRefusal(destination, alternative)}
            onPress={() => returnTarget(alternative)}
          />
        )
      );
    }
    const assemblyName = ASSEMBLY_NAMES[fieldAssembly].toLowerCase();
    return (
      <>
        <Text variant="caption">{`${calculator.title} takes the ${assemblyName} figure.`}</Text>
        <Button label={`Show the ${assemblyName} minimum`} onPress={() => setAssembly(fieldAssembly)} />
      </>
    );
  }

  return (
    <ZoneLookupView
      assembly={assembly}
      onChangeAssembly={setAssembly}
      renderFooter={renderFooter}
      isPreferred={alternative => getRefusal(destination, alternative) === undefined}
    />
  );
}
