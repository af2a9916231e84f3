import { useMemo } from 'react';
import { useAppSelector } from '../../context/store/hooks';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { useUnitSystem } from '../../context/theme/UnitSystemContext';
import type { DocumentContext } from '../../utils/documents/documentLayout';

/** The one Pro gate on branding: without Pro, no document receives the business profile. */
export function useDocumentContext(): DocumentContext {
  const unitSystem = useUnitSystem();
  const { today } = useCalculationContext();
  const business = useAppSelector(state => (state.entitlement.pro ? state.businessProfile : null));
  return useMemo(() => ({ unitSystem, today, business }), [unitSystem, today, business]);
}
