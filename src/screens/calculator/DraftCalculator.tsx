import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { CalculatorActions } from './CalculatorActions';
import { CalculatorForm, type FormScreenProps } from './CalculatorForm';
import { SaveSheet, type SaveSheetHandle } from './SaveSheet';
import { EMPTY_ENTRIES, useDraft } from './useDraft';

const RESET = { entries: EMPTY_ENTRIES, message: 'Inputs cleared' };

/** A form calculator on its unsaved draft. */
export function DraftCalculator(props: FormScreenProps): ReactNode {
  const { calculator, route } = props;
  const context = useCalculationContext();
  const [entries, setEntries] = useDraft(calculator);
  const [saveCount, setSaveCount] = useState(0);
  const saveSheetRef = useRef<SaveSheetHandle>(null);

  const latestInput = useRef({ ...entries, context });
  latestInput.current = { ...entries, context };
  const requestSave = useCallback(
    (shouldAddToList: boolean) => saveSheetRef.current?.requestSave({ ...latestInput.current, shouldAddToList }),
    [],
  );
  const resetHazardAnswers = useCallback(() => {
    setEntries(current => ({ ...current, hazardAnswers: {} }));
    setSaveCount(count => count + 1);
  }, [setEntries]);

  return (
    <>
      <CalculatorForm
        {...props}
        context={context}
        entries={entries}
        setEntries={setEntries}
        reset={RESET}
        hardStopKey={saveCount}
        renderActions={({ lineItems }) => (
          <CalculatorActions saveLabel="Save to project" hasListButton={lineItems.length > 0} onSave={requestSave} />
        )}
      />
      <SaveSheet
        ref={saveSheetRef}
        calculator={calculator}
        projectId={route.params.projectId}
        onSaved={resetHazardAnswers}
      />
    </>
  );
}
