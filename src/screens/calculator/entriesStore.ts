import type { HazardAnswers } from '../../utils/calculators/hazardAnswers';
import type { FormValues } from '../../utils/forms/fields';

export interface CalculatorEntries {
  values: FormValues;
  hazardAnswers: HazardAnswers;
}

export const EMPTY_ENTRIES: CalculatorEntries = { values: {}, hazardAnswers: {} };

/**
 * Holds one open calculator's entries. They are outside React state, so that a keystroke renders only the
 * subscribers, and not the screen and scroll views that contain them.
 */
export interface EntriesStore {
  getEntries(): CalculatorEntries;
  /** Replaces the properties that `changes` has. */
  updateEntries(changes: Partial<CalculatorEntries>): void;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
}

export function createEntriesStore(initialEntries: CalculatorEntries): EntriesStore {
  let entries = initialEntries;
  const listeners = new Set<() => void>();
  return {
    getEntries: () => entries,
    updateEntries: changes => {
      entries = { ...entries, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
