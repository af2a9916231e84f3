import { lruMemoize } from '@reduxjs/toolkit';
import { useMemo, useSyncExternalStore, type ReactNode } from 'react';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { CalculationContext } from '../../utils/calculators/context';
import { evaluateCalculator, type Evaluation } from '../../utils/calculators/evaluateCalculator';
import type { CalculatorEntries, EntriesStore } from './entriesStore';

export type FormEvaluation = Evaluation & Pick<CalculatorEntries, 'values'>;

/** The evaluation of a store's current entries, calculated once per change for all subscribers. */
export interface LiveEvaluation extends Pick<EntriesStore, 'subscribe'> {
  getEvaluation(): FormEvaluation;
}

/** Does not subscribe the calling component. */
export function useLiveEvaluation(
  store: EntriesStore,
  calculator: FormCalculator,
  context: CalculationContext,
): LiveEvaluation {
  return useMemo(() => {
    const evaluateEntries = lruMemoize(({ values, hazardAnswers }: CalculatorEntries): FormEvaluation => ({
      values,
      ...evaluateCalculator(calculator, values, context, hazardAnswers),
    }));
    return { subscribe: store.subscribe, getEvaluation: () => evaluateEntries(store.getEntries()) };
  }, [store, calculator, context]);
}

interface EvaluationSubscriberProps {
  source: LiveEvaluation;
  render(evaluation: FormEvaluation): ReactNode;
}

/** Calls `render` on every change of the entries. */
export function EvaluationSubscriber({ source, render }: EvaluationSubscriberProps): ReactNode {
  return render(useSyncExternalStore(source.subscribe, source.getEvaluation));
}
