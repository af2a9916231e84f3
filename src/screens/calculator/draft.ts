import { useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { saveDraft } from '../../context/store/draftsSlice';
import { useAppSelector, useAppStore } from '../../context/store/hooks';
import type { FormCalculator } from '../../utils/calculators/calculator';
import { revokeClearances } from '../../utils/calculators/hazardAnswers';
import type { Draft } from '../../utils/records/draft';
import { useAutosave } from '../quote/useAutosave';
import { createEntriesStore, EMPTY_ENTRIES, type CalculatorEntries, type EntriesStore } from './entriesStore';

/** Returns a store that starts from the calculator's draft. Its hazard answers reset when the current job changes. */
export function useDraftEntries(calculator: FormCalculator): EntriesStore {
  const appStore = useAppStore();
  const projectId = useAppSelector(state => state.currentJob.projectId);
  const [entriesStore] = useState(() =>
    createEntriesStore(restoreEntries(appStore.getState().drafts[calculator.key], calculator, projectId)),
  );

  const answeredProjectId = useRef(projectId);
  useLayoutEffect(() => {
    if (answeredProjectId.current !== projectId) {
      answeredProjectId.current = projectId;
      entriesStore.updateEntries({ hazardAnswers: {} });
    }
  }, [entriesStore, projectId]);

  return entriesStore;
}

interface DraftAutosaveProps {
  calculator: FormCalculator;
  entriesStore: EntriesStore;
}

/** Keeps the entries as the calculator's draft across leaving the screen and restarts. */
export function DraftAutosave({ calculator: { key, inputVersion }, entriesStore }: DraftAutosaveProps): null {
  const appStore = useAppStore();
  const projectId = useAppSelector(state => state.currentJob.projectId);
  const entries = useSyncExternalStore(entriesStore.subscribe, entriesStore.getEntries);
  useAutosave(entries, () => appStore.dispatch(saveDraft({ id: key, inputVersion, projectId, ...entries })));
  return null;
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
