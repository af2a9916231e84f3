import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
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
import { evaluateCalculator } from '../../utils/calculators/evaluateCalculator';
import type { HazardAnswer } from '../../utils/calculators/hazardAnswers';
import type { Hazard } from '../../utils/data/hazards';
import { applyPatch } from '../../utils/forms/applyPatch';
import type { FormValues } from '../../utils/forms/fields';
import { setFieldValue } from '../../utils/forms/setFieldValue';
import type { ScreenProps } from '../navigation/routes';
import { CalculatorLayout, type CalculatorLayoutHandle } from './CalculatorLayout';
import { DeferredEstimate } from './DeferredEstimate';
import { FORM_ACCESSORIES } from './formAccessories';
import { HardStop } from './HardStop';
import { useCodeTarget } from './useCodeTarget';
import type { CalculatorEntries } from './useDraft';
import { useNextStep } from './useNextStep';
import { useSavedAreas } from './useSavedAreas';

const NO_HAZARDS: Hazard[] = [];

export type FormScreenProps = ScreenProps<'Calculator'> & { calculator: FormCalculator };

interface CalculatorFormProps extends FormScreenProps {
  context: CalculationContext;
  entries: CalculatorEntries;
  setEntries: Dispatch<SetStateAction<CalculatorEntries>>;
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
  entries,
  setEntries,
  reset,
  hardStopKey,
  header,
  renderActions,
}: CalculatorFormProps): ReactNode {
  const showToast = useShowToast();
  const layoutRef = useRef<CalculatorLayoutHandle>(null);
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

  const openNextStep = useNextStep(navigation, route.params.projectId, hazardAnswers);

  useEffect(() => {
    const resetEntries = (): void => {
      offerUndo(reset.message);
      setEntries(reset.entries);
    };
    navigation.setOptions({
      headerRight: () => <IconButton icon={RotateCcw} label="Reset" color="secondaryText" onPress={resetEntries} />,
    });
  }, [navigation, offerUndo, reset, setEntries]);

  const onLookUpZone = useCodeTarget(calculator, { navigation, route }, patchValues);
  const [autoFocusPath] = useState(() =>
    result.kind === 'incomplete' && result.issue.isEmpty ? result.issue.path : undefined,
  );
  const savedAreas = useSavedAreas(route.params, context);
  const environment = useMemo(
    () => ({ autoFocusPath, savedAreas, onLookUpZone }),
    [autoFocusPath, savedAreas, onLookUpZone],
  );
  const FormAccessory = FORM_ACCESSORIES[calculator.key];

  const inputViews = (
    <FormEnvironmentContext value={environment}>
      {header}
      <FormGroups groups={calculator.groups} form={{ values, inputs, issues, context }} onChange={changeField}>
        {FormAccessory && <FormAccessory values={values} onApplyPatch={patchValues} />}
        {calculator.asksHazards && <HazardQuestions {...hazardAnswers} onAnswer={answerHazard} />}
      </FormGroups>
    </FormEnvironmentContext>
  );
  const output = (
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
  const actions = result.kind === 'estimate' ? renderActions(result) : undefined;
  return <CalculatorLayout ref={layoutRef} result={result} inputs={inputViews} output={output} actions={actions} />;
}
