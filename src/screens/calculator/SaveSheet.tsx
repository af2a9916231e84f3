import { useNavigation } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Divider } from '../../components/controls/Card';
import { IconTile } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { Sheet } from '../../components/controls/Sheet';
import { useShowToast } from '../../components/controls/Toast';
import { useSheet } from '../../components/controls/useSheet';
import { useServices } from '../../context/services/ServicesContext';
import { setCurrentJob } from '../../context/store/currentJobSlice';
import { useAppStore } from '../../context/store/hooks';
import { selectProject, selectTargetProject } from '../../context/store/projectSelectors';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { FormCalculator } from '../../utils/calculators/calculator';
import { evaluateCalculator } from '../../utils/calculators/evaluateCalculator';
import { findEqualCalculation, findSavedEntry, type SavedEntry } from '../../utils/projects/savedEntries';
import { saveEstimate, type EstimateToSave } from '../../utils/projects/saveEstimate';
import { createProject, type Project } from '../../utils/records/project';
import { useAddProject } from '../projects/useAddProject';
import { useChangeProject } from '../projects/useProject';
import { SaveForm, type SaveChoices, type SaveDestination } from './SaveForm';

export type SaveRequest = Pick<EstimateToSave, 'values' | 'hazardAnswers' | 'context' | 'shouldAddToList'>;

export interface SaveSheetHandle {
  requestSave(request: SaveRequest): void;
}

interface SaveSheetProps {
  ref: Ref<SaveSheetHandle>;
  calculator: FormCalculator;
  /** The project that opened the calculator. It is preselected instead of the current job. */
  projectId?: string;
  onSaved(): void;
}

interface PendingSave {
  request: SaveRequest;
  isLabor: boolean;
  defaultLabel: string;
  /** The earlier save that this one may replace. */
  previousEntry?: SavedEntry;
}

/** Saves a draft's result to a project. The request arrives through `ref`, so keystrokes do not render the sheet. */
export const SaveSheet = memo(function SaveSheet({ ref, calculator, projectId, onSaved }: SaveSheetProps): ReactNode {
  const navigation = useNavigation();
  const store = useAppStore();
  const addProject = useAddProject();
  const changeProject = useChangeProject();
  const showToast = useShowToast();
  const { clock, haptics } = useServices();
  const sheet = useSheet();
  const [pending, setPending] = useState<PendingSave>();
  /** Held here, so that typed text survives a closed sheet and a declined upgrade. */
  const [choices, setChoices] = useState<SaveChoices>({});
  const lastSave = useRef<{ projectId: string; id: string; values: SaveRequest['values'] }>(undefined);

  function commitSave(request: SaveRequest, project: Project, id: string, label: string): void {
    changeProject(project.id, current =>
      saveEstimate(current, { ...request, id, label, calculator, now: clock.getNow() }),
    );
    lastSave.current = { projectId: project.id, id, values: request.values };
    setChoices({});
    haptics.play('success');
    showToast({
      message: request.shouldAddToList ? `On the shopping list for ${project.name}` : `Saved to ${project.name}`,
      action: {
        label: 'View',
        onPress: () =>
          navigation.navigate(
            request.shouldAddToList ? 'ShoppingList' : 'Project',
            { projectId: project.id },
            { pop: true },
          ),
      },
    });
    onSaved();
  }

  function updateEntry(request: SaveRequest, { project, id, label }: SavedEntry): void {
    commitSave(request, project, id, label);
  }

  function saveAsNew(request: SaveRequest, label: string, destination: SaveDestination): void {
    if (destination.kind === 'existing') {
      commitSave(request, destination.project, nanoid(), label);
      return;
    }
    const project = createProject(nanoid(), destination.name, clock.getNow());
    addProject(project, () => {
      commitSave(request, project, nanoid(), label);
      if (destination.shouldBeCurrent) {
        store.dispatch(setCurrentJob(project.id));
      }
    });
  }

  useImperativeHandle(ref, () => ({
    requestSave: request => {
      const state = store.getState();
      const { values, hazardAnswers, context, shouldAddToList } = request;
      const lastEntry =
        lastSave.current && findSavedEntry(selectProject(state, lastSave.current.projectId), lastSave.current.id);
      if (shouldAddToList && lastEntry && lastSave.current?.values === values) {
        updateEntry(request, lastEntry);
        return;
      }
      const { result } = evaluateCalculator(calculator, values, context, hazardAnswers);
      const estimate = result.kind === 'estimate' ? result : undefined;
      setPending({
        request,
        isLabor: estimate?.labor !== undefined,
        defaultLabel: estimate?.defaultLabel ?? calculator.title,
        previousEntry: lastEntry ?? findEqualCalculation(selectTargetProject(state, projectId), calculator.key, values),
      });
      Keyboard.dismiss();
      sheet.open();
    },
  }));

  if (!pending) {
    return null;
  }
  const { request, isLabor, defaultLabel, previousEntry } = pending;
  if (previousEntry) {
    return (
      <Sheet {...sheet.props} title={`Already in ${previousEntry.project.name}`}>
        <UpdateChoice
          entry={previousEntry}
          onUpdate={() => sheet.close(() => updateEntry(request, previousEntry))}
          onSaveAsNew={() => setPending({ ...pending, previousEntry: undefined })}
        />
        <Button label="Cancel" onPress={() => sheet.close()} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheet.props} title={request.shouldAddToList ? 'Add to shopping list' : 'Save to project'}>
      <SaveForm
        defaultLabel={defaultLabel}
        defaultProjectId={projectId}
        isLabor={isLabor}
        shouldAddToList={request.shouldAddToList}
        choices={choices}
        onChangeChoices={setChoices}
        onSave={(label, destination) => sheet.close(() => saveAsNew(request, label, destination))}
        onCancel={() => sheet.close()}
      />
    </Sheet>
  );
});

interface UpdateChoiceProps {
  entry: SavedEntry;
  onUpdate(): void;
  onSaveAsNew(): void;
}

function UpdateChoice({ entry, onUpdate, onSaveAsNew }: UpdateChoiceProps): ReactNode {
  const formatText = useFormatText();
  return (
    <View>
      <ListRow
        title={`Update ${entry.label}`}
        subtitle={`Replaces ${formatText(entry.synopsis)}`}
        leading={<IconTile glyph={RefreshCw} />}
        onPress={onUpdate}
      />
      <Divider />
      <ListRow
        title="Save as new"
        subtitle="Keeps both, for another room or job"
        leading={<IconTile glyph={CopyPlus} color="info" />}
        onPress={onSaveAsNew}
      />
    </View>
  );
}
