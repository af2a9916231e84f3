import { useCallback, useEffect } from 'react';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { FormValues, NumberField } from '../../utils/forms/fields';
import type { ScreenProps } from '../navigation/routes';

/** Returns the handler that opens the zone lookup, and applies the target that the lookup hands back. */
export function useCodeTarget(
  calculator: FormCalculator,
  { navigation, route }: ScreenProps<'Calculator'>,
  applyPatch: (patch: FormValues) => void,
): (field: NumberField) => void {
  const { targetFieldKey, cavityR, continuousR } = route.params;

  useEffect(() => {
    const field = calculator.fields.find(({ key }) => key === targetFieldKey);
    if (field?.kind !== 'number' || typeof cavityR !== 'number' || typeof continuousR !== 'number') {
      return;
    }
    const continuousKey = field.codeLookup?.continuousKey;
    applyPatch(
      continuousKey ? { [field.key]: cavityR, [continuousKey]: continuousR } : { [field.key]: cavityR + continuousR },
    );
    navigation.setParams({ targetFieldKey: undefined, cavityR: undefined, continuousR: undefined });
  }, [calculator, navigation, applyPatch, targetFieldKey, cavityR, continuousR]);

  return useCallback(
    ({ key, codeLookup }) =>
      navigation.navigate('ZoneLookup', {
        assembly: codeLookup?.assembly ?? 'attic',
        calculatorKey: calculator.key,
        targetFieldKey: key,
      }),
    [calculator, navigation],
  );
}
