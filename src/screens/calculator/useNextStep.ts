import { useCallback, useRef } from 'react';
import { saveDraft } from '../../context/store/draftsSlice';
import { useAppStore } from '../../context/store/hooks';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { NextStep } from '../../utils/calculators/estimate';
import type { HazardAnswers } from '../../utils/calculators/hazardAnswers';
import { findCalculator } from '../../utils/calculators/registry';
import type { ScreenProps } from '../navigation/routes';

/** Returns a stable handler that opens a next step's calculator with its inputs filled in. */
export function useNextStep(
  navigation: ScreenProps<'Calculator'>['navigation'],
  projectId: string | undefined,
  hazardAnswers: HazardAnswers,
): (nextStep: NextStep) => void {
  const store = useAppStore();
  const latestAnswers = useRef(hazardAnswers);
  latestAnswers.current = hazardAnswers;
  return useCallback(
    ({ calculatorKey, values }) => {
      const { inputVersion, asksHazards } = findCalculator(calculatorKey) as FormCalculator;
      store.dispatch(
        saveDraft({
          id: calculatorKey,
          inputVersion,
          values,
          // Without the hazard questions, a calculator has no control that lifts a stop.
          hazardAnswers: asksHazards ? latestAnswers.current : {},
          projectId: store.getState().currentJob.projectId,
        }),
      );
      navigation.push('Calculator', { calculatorKey, projectId });
    },
    [navigation, projectId, store],
  );
}
