import { useEffect, useRef, useState, type Dispatch, type SetStateAction } from 'react';
import { AppState } from 'react-native';
import { saveDraft } from '../../context/store/draftsSlice';
import { useAppSelector, useAppStore } from '../../context/store/hooks';
import { usePersistence } from '../../context/store/StoreProvider';
import type { FormCalculator } from '../../utils/calculators/calculator';
import { revokeClearances, type HazardAnswers } from '../../utils/calculators/hazardAnswers';
import type { FormValues } from '../../utils/forms/fields';
import type { Draft } from '../../utils/records/draft';

/** Keystrokes stay out of the store; the draft is saved after this pause. */
const SAVE_DELAY_MS = 300;

export interface CalculatorEntries {
  values: FormValues;
  hazardAnswers: HazardAnswers;
}

export const EMPTY_ENTRIES: CalculatorEntries = { values: {}, hazardAnswers: {} };

/** Holds a calculator's entries, and keeps them as its draft across leaving the screen and restarts. */
export function useDraft(calculator: FormCalculator): [CalculatorEntries, Dispatch<SetStateAction<CalculatorEntries>>] {
  const store = useAppStore();
  const { flush } = usePersistence();
  const projectId = useAppSelector(state => state.currentJob.projectId);
  const [entries, setEntries] = useState(() =>
    restoreEntries(store.getState().drafts[calculator.key], calculator, projectId),
  );

  const [answeredProjectId, setAnsweredProjectId] = useState(projectId);
  if (answeredProjectId !== projectId) {
    setAnsweredProjectId(projectId);
    setEntries({ ...entries, hazardAnswers: {} });
  }

  const savedEntries = useRef(entries);
  const savePendingDraft = useRef(() => {});
  useEffect(() => {
    savePendingDraft.current = () => {
      if (savedEntries.current !== entries) {
        savedEntries.current = entries;
        store.dispatch(saveDraft({ id: calculator.key, inputVersion: calculator.inputVersion, projectId, ...entries }));
      }
    };
    const timer = setTimeout(savePendingDraft.current, SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [calculator, entries, projectId, store]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      savePendingDraft.current();
      void flush();
    });
    return () => {
      subscription.remove();
      savePendingDraft.current();
    };
  }, [flush]);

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
