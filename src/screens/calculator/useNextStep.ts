import { useCallback } from 'react';
import { saveDraft } from '../../context/store/draftsSlice';
import { useAppStore } from '../../context/store/hooks';
import { selectTargetProject } from '../../context/store/projectSelectors';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { NextStep } from '../../utils/calculators/estimate';
import { collectUnsureAnswers } from '../../utils/calculators/hazardAnswers';
import { findCalculator } from '../../utils/calculators/registry';
import { replaceValues } from '../../utils/forms/applyPatch';
import type { ScreenProps } from '../navigation/routes';
import type { LiveEvaluation } from './liveEvaluation';

/** Returns a stable handler that opens a next step's calculator with its inputs filled in. */
export function useNextStep(
  navigation: ScreenProps<'Calculator'>['navigation'],
  projectId: string | undefined,
  source: LiveEvaluation,
): (nextStep: NextStep) => void {
  const store = useAppStore();
  return useCallback(
    ({ calculatorKey, values }) => {
      const { inputVersion, asksHazards, fields } = findCalculator(calculatorKey) as FormCalculator;
      const state = store.getState();
      const draft = state.drafts[calculatorKey];
      // Saving resets a draft's answers, but the job's "Not sure" still applies to its next step.
      const savedAnswers = selectTargetProject(state, projectId)?.calculations.map(saved => saved.hazardAnswers);
      const answers = { ...collectUnsureAnswers(savedAnswers ?? []), ...source.getEvaluation().hazardAnswers };
      store.dispatch(
        saveDraft({
          id: calculatorKey,
          inputVersion,
          values: replaceValues(fields, draft?.inputVersion === inputVersion ? draft.values : {}, values),
          // Without the hazard questions, a calculator has no control that lifts a stop.
          hazardAnswers: asksHazards ? answers : {},
          projectId: state.currentJob.projectId,
        }),
      );
      navigation.push('Calculator', { calculatorKey, projectId });
    },
    [navigation, projectId, source, store],
  );
}
