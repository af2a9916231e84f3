import { createContext, useCallback, useContext } from 'react';
import { formatText } from '../../utils/units/format';
import type { RichText } from '../../utils/units/quantity';
import type { UnitSystem } from '../../utils/units/units';

export const UnitSystemContext = createContext<UnitSystem>('us');

export function useUnitSystem(): UnitSystem {
  return useContext(UnitSystemContext);
}

/** Returns a formatter for the user's unit system. */
export function useFormatText(): (text: RichText) => string {
  const unitSystem = useUnitSystem();
  return useCallback(text => formatText(text, unitSystem), [unitSystem]);
}
