import { createContext, useContext } from 'react';
import type { NumberField } from '../../utils/forms/fields';

export interface SavedArea {
  label: string;
  areaSqFt: number;
}

/** What a screen offers to the fields of its form. Keep the value stable: every field reads it. */
export interface FormEnvironment {
  /** The field that takes focus when it mounts. */
  autoFocusPath?: string;
  /** Areas already measured in the current job. */
  savedAreas?: SavedArea[];
  onLookUpZone?(field: NumberField): void;
}

export const FormEnvironmentContext = createContext<FormEnvironment>({});

export function useFormEnvironment(): FormEnvironment {
  return useContext(FormEnvironmentContext);
}
