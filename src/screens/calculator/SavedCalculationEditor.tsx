import { useCallback, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Text } from '../../components/controls/Text';
import { useShowToast } from '../../components/controls/Toast';
import { useServices } from '../../context/services/ServicesContext';
import { useAppSelector } from '../../context/store/hooks';
import { selectProject } from '../../context/store/projectSelectors';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { isOnShoppingList, listAllCalculations } from '../../utils/projects/projectChanges';
import { saveEstimate } from '../../utils/projects/saveEstimate';
import { restoreContext } from '../../utils/projects/savedCalculations';
import type { Project } from '../../utils/records/project';
import type { SavedCalculation } from '../../utils/records/savedCalculation';
import { NotFound } from '../navigation/NotFound';
import { DiscardGuard } from '../projects/DiscardGuard';
import { useChangeProject } from '../projects/useProject';
import { CalculatorActions } from './CalculatorActions';
import { CalculatorForm, type FormScreenProps } from './CalculatorForm';

/** A form calculator on the saved calculation that the route names. It never reads or writes the draft. */
export function SavedCalculationEditor(props: FormScreenProps): ReactNode {
  const { projectId, calculationId } = props.route.params;
  const project = useAppSelector(state => selectProject(state, projectId));
  const calculation = project && listAllCalculations(project).find(({ id }) => id === calculationId);
  return project && calculation?.calculatorKey === props.calculator.key ? (
    <Editor {...props} project={project} calculation={calculation} />
  ) : (
    <NotFound subject="Calculation" />
  );
}

function Editor({
  project,
  calculation,
  ...props
}: FormScreenProps & { project: Project; calculation: SavedCalculation }): ReactNode {
  const { calculator, navigation } = props;
  const { id, label } = calculation;
  const projectId = project.id;
  const changeProject = useChangeProject();
  const showToast = useShowToast();
  const { clock, haptics } = useServices();
  const currentContext = useCalculationContext();
  const context = useMemo(() => restoreContext(calculation, currentContext), [calculation, currentContext]);
  const [reset] = useState({
    entries: { values: calculation.values, hazardAnswers: calculation.hazardAnswers },
    message: 'Back to the saved inputs',
  });
  const [entries, setEntries] = useState(reset.entries);
  const isSavedRef = useRef(false);

  useEffect(() => navigation.setOptions({ title: label }), [navigation, label]);

  const latestInput = useRef({ ...entries, context });
  latestInput.current = { ...entries, context };
  const saveChanges = useCallback(
    (shouldAddToList: boolean) => {
      const request = { ...latestInput.current, id, label, calculator, now: clock.getNow(), shouldAddToList };
      changeProject(projectId, current => saveEstimate(current, request));
      haptics.play('success');
      showToast(
        shouldAddToList
          ? {
              message: 'Saved and added to the shopping list',
              action: { label: 'View', onPress: () => navigation.navigate('ShoppingList', { projectId }) },
            }
          : { message: 'Changes saved' },
      );
      isSavedRef.current = true;
      navigation.popTo('Project', { projectId });
    },
    [calculator, changeProject, clock, haptics, id, label, navigation, projectId, showToast],
  );

  const isOnList = isOnShoppingList(project, id);
  return (
    <>
      <CalculatorForm
        {...props}
        context={context}
        entries={entries}
        setEntries={setEntries}
        reset={reset}
        header={
          <Text variant="caption">{`Saved in ${project.name}. It keeps the prices and material figures it was saved with.`}</Text>
        }
        renderActions={({ lineItems }) => (
          <CalculatorActions
            saveLabel="Save changes"
            hasListButton={lineItems.length > 0 && !isOnList}
            onSave={saveChanges}
          />
        )}
      />
      <DiscardGuard hasChanges={JSON.stringify(entries) !== JSON.stringify(reset.entries)} isSavedRef={isSavedRef} />
    </>
  );
}
