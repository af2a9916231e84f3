import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useAppSelector } from '../../context/store/hooks';
import { selectTargetProject } from '../../context/store/projectSelectors';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import type { CalculationContext } from '../../utils/calculators/context';
import { listBagCounts } from '../../utils/projects/jobMeasurements';
import { CalculatorActions } from './CalculatorActions';
import { CalculatorForm, type FormScreenProps } from './CalculatorForm';
import { DraftAutosave, useDraftEntries } from './draft';
import { EMPTY_ENTRIES } from './entriesStore';
import { SaveSheet, type SaveSheetHandle } from './SaveSheet';

const RESET = { entries: EMPTY_ENTRIES, message: 'Inputs cleared' };

/** A form calculator on its unsaved draft. */
export function DraftCalculator(props: FormScreenProps): ReactNode {
  const { calculator, route } = props;
  const context = useProjectContext(route.params.projectId);
  const entriesStore = useDraftEntries(calculator);
  const [saveCount, setSaveCount] = useState(0);
  const saveSheetRef = useRef<SaveSheetHandle>(null);

  const requestSave = useCallback(
    (shouldAddToList: boolean) =>
      saveSheetRef.current?.requestSave({ ...entriesStore.getEntries(), context, shouldAddToList }),
    [entriesStore, context],
  );
  const resetHazardAnswers = useCallback(() => {
    entriesStore.updateEntries({ hazardAnswers: {} });
    setSaveCount(count => count + 1);
  }, [entriesStore]);

  return (
    <>
      <CalculatorForm
        {...props}
        context={context}
        entriesStore={entriesStore}
        reset={RESET}
        hardStopKey={saveCount}
        renderActions={({ lineItems }) => (
          <CalculatorActions saveLabel="Save to project" hasListButton={lineItems.length > 0} onSave={requestSave} />
        )}
      />
      <DraftAutosave calculator={calculator} entriesStore={entriesStore} />
      <SaveSheet
        ref={saveSheetRef}
        calculator={calculator}
        projectId={route.params.projectId}
        onSaved={resetHazardAnswers}
      />
    </>
  );
}

/** A calculator opened from a project takes that project's bags, not the current job's. */
function useProjectContext(projectId: string | undefined): CalculationContext {
  const context = useCalculationContext();
  const calculations = useAppSelector(state => selectTargetProject(state, projectId)?.calculations);
  return useMemo(
    () => ({ ...context, jobBagCount: listBagCounts(calculations ?? [])[0]?.bagCount }),
    [context, calculations],
  );
}
