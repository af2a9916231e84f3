import { useMemo } from 'react';
import { useAppSelector } from '../../context/store/hooks';
import { selectTargetProject } from '../../context/store/projectSelectors';
import type { CalculationContext } from '../../utils/calculators/context';
import { listMeasuredAreas, type MeasuredArea } from '../../utils/projects/jobMeasurements';
import type { RootStackParamList } from '../navigation/routes';

/** Returns the areas measured in the project that the calculator works for, except those of the edited calculation. */
export function useSavedAreas(
  { projectId, calculationId }: RootStackParamList['Calculator'],
  context: CalculationContext,
): MeasuredArea[] {
  const calculations = useAppSelector(state => selectTargetProject(state, projectId)?.calculations);
  return useMemo(
    () => listMeasuredAreas(calculations?.filter(({ id }) => id !== calculationId) ?? [], context),
    [calculations, calculationId, context],
  );
}
