import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/controls/Button';
import { useShowToast } from '../../components/controls/Toast';
import type { ChangeFieldHandler } from '../../components/fields/FieldList';
import { FormEnvironmentContext } from '../../components/fields/FormEnvironment';
import { FormGroups } from '../../components/fields/FormGroups';
import { HazardQuestions } from '../../components/fields/HazardQuestions';
import { EstimateView } from '../../components/results/EstimateView';
import { IncompleteView } from '../../components/results/IncompleteView';
import { LineItemsCard } from '../../components/results/LineItemsCard';
import { saveDraft } from '../../context/store/draftsSlice';
import { useAppStore } from '../../context/store/hooks';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { NextStep } from '../../utils/calculators/estimate';
import { evaluateCalculator } from '../../utils/calculators/evaluateCalculator';
import type { HazardAnswer } from '../../utils/calculators/hazardAnswers';
import { findCalculator } from '../../utils/calculators/registry';
import type { Hazard } from '../../utils/data/hazards';
import { applyPatch } from '../../utils/forms/applyPatch';
import type { FormValues } from '../../utils/forms/fields';
import { setFieldValue } from '../../utils/forms/setFieldValue';
import type { ScreenProps } from '../navigation/routes';
import { CalculatorLayout, type CalculatorLayoutHandle } from './CalculatorLayout';
import { FORM_ACCESSORIES } from './formAccessories';
import { HardStop } from './HardStop';
import { useCodeTarget } from './useCodeTarget';
import { EMPTY_ENTRIES, useDraft } from './useDraft';

const NO_HAZARDS: Hazard[] = [];

/** Renders any form calculator: its fields, and the result on every keystroke. */
export function FormCalculatorScreen({
  calculator,
  navigation,
  route,
}: ScreenProps<'Calculator'> & { calculator: FormCalculator }): ReactNode {
  const store = useAppStore();
  const showToast = useShowToast();
  const context = useCalculationContext();
  const layoutRef = useRef<CalculatorLayoutHandle>(null);
  const [entries, setEntries] = useDraft(calculator);
  const { values } = entries;
  const { inputs, issues, hazardAnswers, result } = useMemo(
    () => evaluateCalculator(calculator, entries.values, context, entries.hazardAnswers),
    [calculator, entries, context],
  );

  const latestEntries = useRef(entries);
  latestEntries.current = entries;
  const offerUndo = useCallback(
    (message: string) => {
      const previousEntries = latestEntries.current;
      showToast({ message, action: { label: 'Undo', onPress: () => setEntries(previousEntries) } });
    },
    [showToast, setEntries],
  );

  const changeField: ChangeFieldHandler = useCallback(
    (path, value) =>
      setEntries(current => ({ ...current, values: setFieldValue(calculator.fields, current.values, path, value) })),
    [calculator, setEntries],
  );
  const patchValues = useCallback(
    (patch: FormValues) =>
      setEntries(current => ({ ...current, values: applyPatch(calculator.fields, current.values, patch) })),
    [calculator, setEntries],
  );
  const applySuggestion = useCallback(
    (patch: FormValues) => {
      offerUndo('Applied to your inputs');
      patchValues(patch);
      // The patch may add fields above the result, so scroll after the next layout.
      requestAnimationFrame(() => requestAnimationFrame(() => layoutRef.current?.scrollToResult()));
    },
    [offerUndo, patchValues],
  );
  const answerHazard = useCallback(
    (hazard: Hazard, answer: HazardAnswer) =>
      setEntries(current => ({ ...current, hazardAnswers: { ...current.hazardAnswers, [hazard]: answer } })),
    [setEntries],
  );
  const clearHazard = useCallback((hazard: Hazard) => answerHazard(hazard, 'cleared'), [answerHazard]);

  function openNextStep({ calculatorKey, values: nextValues }: NextStep): void {
    const { inputVersion } = findCalculator(calculatorKey) as FormCalculator;
    store.dispatch(
      saveDraft({
        id: calculatorKey,
        inputVersion,
        values: nextValues,
        hazardAnswers,
        projectId: store.getState().currentJob.projectId,
      }),
    );
    navigation.push('Calculator', { calculatorKey });
  }

  useEffect(() => {
    const reset = (): void => {
      offerUndo('Inputs cleared');
      setEntries(EMPTY_ENTRIES);
    };
    navigation.setOptions({
      headerRight: () => <IconButton icon={RotateCcw} label="Reset" color="secondaryText" onPress={reset} />,
    });
  }, [navigation, offerUndo, setEntries]);

  const onLookUpZone = useCodeTarget(calculator, { navigation, route }, patchValues);
  const [autoFocusPath] = useState(() =>
    result.kind === 'incomplete' && result.issue.isEmpty ? result.issue.path : undefined,
  );
  const environment = useMemo(() => ({ autoFocusPath, onLookUpZone }), [autoFocusPath, onLookUpZone]);
  const FormAccessory = FORM_ACCESSORIES[calculator.key];

  const inputViews = (
    <FormEnvironmentContext value={environment}>
      <FormGroups groups={calculator.groups} form={{ values, inputs, issues, context }} onChange={changeField}>
        {FormAccessory && <FormAccessory values={values} onApplyPatch={patchValues} />}
        {calculator.asksHazards && <HazardQuestions {...hazardAnswers} onAnswer={answerHazard} />}
      </FormGroups>
    </FormEnvironmentContext>
  );
  const output = (
    <>
      {calculator.asksHazards && (
        <HardStop hazards={result.kind === 'hard-stop' ? result.hazards : NO_HAZARDS} onClear={clearHazard} />
      )}
      {result.kind === 'incomplete' && <IncompleteView result={result} onApplyPatch={applySuggestion} />}
      {result.kind === 'estimate' && (
        <EstimateView
          estimate={result}
          drawDiagram={calculator.drawDiagram}
          purchases={<LineItemsCard lineItems={result.lineItems} />}
          onApplyPatch={applySuggestion}
          onOpenNextStep={openNextStep}
        />
      )}
    </>
  );
  return <CalculatorLayout ref={layoutRef} result={result} inputs={inputViews} output={output} />;
}
