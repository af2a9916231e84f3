import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { IconButton } from '../../components/controls/Button';
import { useShowToast } from '../../components/controls/Toast';
import type { ChangeFieldHandler } from '../../components/fields/FieldList';
import { FormEnvironmentContext } from '../../components/fields/FormEnvironment';
import { FormGroups } from '../../components/fields/FormGroups';
import { HazardQuestions } from '../../components/fields/HazardQuestions';
import { IncompleteView } from '../../components/results/IncompleteView';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { CalculationContext } from '../../utils/calculators/context';
import type { Estimate } from '../../utils/calculators/estimate';
import type { HazardAnswer } from '../../utils/calculators/hazardAnswers';
import type { Hazard } from '../../utils/data/hazards';
import { applyPatch } from '../../utils/forms/applyPatch';
import type { FormValues } from '../../utils/forms/fields';
import { setFieldValue } from '../../utils/forms/setFieldValue';
import type { ScreenProps } from '../navigation/routes';
import { CalculatorLayout, type CalculatorLayoutHandle } from './CalculatorLayout';
import { DeferredEstimate } from './DeferredEstimate';
import type { CalculatorEntries, EntriesStore } from './entriesStore';
import { FORM_ACCESSORIES } from './formAccessories';
import { HardStop } from './HardStop';
import { useLiveEvaluation, type FormEvaluation } from './liveEvaluation';
import { useCodeTarget } from './useCodeTarget';
import { useNextStep } from './useNextStep';
import { useSavedAreas } from './useSavedAreas';

const NO_HAZARDS: Hazard[] = [];

export type FormScreenProps = ScreenProps<'Calculator'> & { calculator: FormCalculator };

interface CalculatorFormProps extends FormScreenProps {
  context: CalculationContext;
  entriesStore: EntriesStore;
  /** What the Reset button restores, and the message of its toast. Must be stable. */
  reset: { entries: CalculatorEntries; message: string };
  /** A change of this key remounts the hard stop, which shows a current stop inline without opening its sheet. */
  hardStopKey?: number;
  /** Shown above the fields. */
  header?: ReactNode;
  renderActions(estimate: Estimate): ReactNode;
}

/** Renders any form calculator: its fields, and the result on every keystroke. */
export function CalculatorForm({
  calculator,
  navigation,
  route,
  context,
  entriesStore,
  reset,
  hardStopKey,
  header,
  renderActions,
}: CalculatorFormProps): ReactNode {
  const showToast = useShowToast();
  const layoutRef = useRef<CalculatorLayoutHandle>(null);
  const { getEntries, updateEntries } = entriesStore;
  const source = useLiveEvaluation(entriesStore, calculator, context);

  const offerUndo = useCallback(
    (message: string) => {
      const previousEntries = getEntries();
      showToast({ message, action: { label: 'Undo', onPress: () => updateEntries(previousEntries) } });
    },
    [showToast, getEntries, updateEntries],
  );

  const changeField: ChangeFieldHandler = useCallback(
    (path, value) => updateEntries({ values: setFieldValue(calculator.fields, getEntries().values, path, value) }),
    [calculator, getEntries, updateEntries],
  );
  const patchValues = useCallback(
    (patch: FormValues) => updateEntries({ values: applyPatch(calculator.fields, getEntries().values, patch) }),
    [calculator, getEntries, updateEntries],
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
      updateEntries({ hazardAnswers: { ...getEntries().hazardAnswers, [hazard]: answer } }),
    [getEntries, updateEntries],
  );
  const clearHazard = useCallback((hazard: Hazard) => answerHazard(hazard, 'cleared'), [answerHazard]);

  const openNextStep = useNextStep(navigation, route.params.projectId, source);

  useEffect(() => {
    const resetEntries = (): void => {
      offerUndo(reset.message);
      updateEntries(reset.entries);
    };
    navigation.setOptions({
      headerRight: () => <IconButton icon={RotateCcw} label="Reset" color="secondaryText" onPress={resetEntries} />,
    });
  }, [navigation, offerUndo, reset, updateEntries]);

  const onLookUpZone = useCodeTarget(calculator, { navigation, route }, patchValues);
  const [autoFocusPath] = useState(() => {
    const { result } = source.getEvaluation();
    return result.kind === 'incomplete' && result.issue.isEmpty ? result.issue.path : undefined;
  });
  const savedAreas = useSavedAreas(route.params, context);
  const environment = useMemo(
    () => ({ autoFocusPath, savedAreas, onLookUpZone }),
    [autoFocusPath, savedAreas, onLookUpZone],
  );
  const FormAccessory = FORM_ACCESSORIES[calculator.key];

  const renderInputs = ({ values, inputs, issues, hazardAnswers }: FormEvaluation): ReactNode => (
    <FormEnvironmentContext value={environment}>
      {header}
      <FormGroups groups={calculator.groups} form={{ values, inputs, issues, context }} onChange={changeField}>
        {FormAccessory && <FormAccessory values={values} onApplyPatch={patchValues} />}
        {calculator.asksHazards && <HazardQuestions {...hazardAnswers} onAnswer={answerHazard} />}
      </FormGroups>
    </FormEnvironmentContext>
  );
  const renderOutput = ({ result }: FormEvaluation): ReactNode => (
    <>
      {calculator.asksHazards && (
        <HardStop
          key={hardStopKey}
          hazards={result.kind === 'hard-stop' ? result.hazards : NO_HAZARDS}
          onClear={clearHazard}
        />
      )}
      {result.kind === 'incomplete' && <IncompleteView result={result} onApplyPatch={applySuggestion} />}
      {result.kind === 'estimate' && (
        <DeferredEstimate
          estimate={result}
          drawDiagram={calculator.drawDiagram}
          prices={context.prices}
          onApplyPatch={applySuggestion}
          onOpenNextStep={openNextStep}
        />
      )}
    </>
  );
  return (
    <CalculatorLayout
      ref={layoutRef}
      source={source}
      renderInputs={renderInputs}
      renderOutput={renderOutput}
      renderActions={renderActions}
    />
  );
}
