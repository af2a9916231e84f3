import { useState, type Dispatch, type SetStateAction } from 'react';
import { saveDraft } from '../../context/store/draftsSlice';
import { useAppSelector, useAppStore } from '../../context/store/hooks';
import type { FormCalculator } from '../../utils/calculators/calculator';
import { revokeClearances, type HazardAnswers } from '../../utils/calculators/hazardAnswers';
import type { FormValues } from '../../utils/forms/fields';
import type { Draft } from '../../utils/records/draft';
import { useAutosave } from '../quote/useAutosave';

export interface CalculatorEntries {
  values: FormValues;
  hazardAnswers: HazardAnswers;
}

export const EMPTY_ENTRIES: CalculatorEntries = { values: {}, hazardAnswers: {} };

/** Holds a calculator's entries, and keeps them as its draft across leaving the screen and restarts. */
export function useDraft(calculator: FormCalculator): [CalculatorEntries, Dispatch<SetStateAction<CalculatorEntries>>] {
  const store = useAppStore();
  const projectId = useAppSelector(state => state.currentJob.projectId);
  const [entries, setEntries] = useState(() =>
    restoreEntries(store.getState().drafts[calculator.key], calculator, projectId),
  );

  const [answeredProjectId, setAnsweredProjectId] = useState(projectId);
  if (answeredProjectId !== projectId) {
    setAnsweredProjectId(projectId);
    setEntries({ ...entries, hazardAnswers: {} });
  }

  useAutosave(entries, () =>
    store.dispatch(saveDraft({ id: calculator.key, inputVersion: calculator.inputVersion, projectId, ...entries })),
  );

  return [entries, setEntries];
}

function restoreEntries(
  draft: Draft | undefined,
  calculator: FormCalculator,
  projectId: string | null,
): CalculatorEntries {
  if (draft?.inputVersion !== calculator.inputVersion) {
    return EMPTY_ENTRIES;
  }
  return {
    values: draft.values,
    hazardAnswers: draft.projectId === projectId ? revokeClearances(draft.hazardAnswers) : {},
  };
}
