import { useCallback, useEffect, useMemo, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Text } from '../../components/controls/Text';
import { useShowToast } from '../../components/controls/Toast';
import { useServices } from '../../context/services/ServicesContext';
import { useAppSelector } from '../../context/store/hooks';
import { selectProject } from '../../context/store/projectSelectors';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { hasEqualContent } from '../../utils/hasEqualContent';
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
import { createEntriesStore } from './entriesStore';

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
  const [entriesStore] = useState(() => createEntriesStore(reset.entries));
  const hasChanges = useSyncExternalStore(
    entriesStore.subscribe,
    () => !hasEqualContent(entriesStore.getEntries(), reset.entries),
  );
  const isSavedRef = useRef(false);

  useEffect(() => navigation.setOptions({ title: label }), [navigation, label]);

  const saveChanges = useCallback(
    (shouldAddToList: boolean) => {
      const request = {
        ...entriesStore.getEntries(),
        context,
        id,
        label,
        calculator,
        now: clock.getNow(),
        shouldAddToList,
      };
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
    [calculator, changeProject, clock, context, entriesStore, haptics, id, label, navigation, projectId, showToast],
  );

  const isOnList = isOnShoppingList(project, id);
  return (
    <>
      <CalculatorForm
        {...props}
        context={context}
        entriesStore={entriesStore}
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
      <DiscardGuard hasChanges={hasChanges} isSavedRef={isSavedRef} />
    </>
  );
}
