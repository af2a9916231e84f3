import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Text } from '../../components/controls/Text';
import { ToggleRow } from '../../components/controls/ToggleRow';
import { FieldError } from '../../components/fields/FieldText';
import { TextInputField } from '../../components/fields/TextInputField';
import { useServices } from '../../context/services/ServicesContext';
import { useAppSelector } from '../../context/store/hooks';
import {
  selectCurrentProject,
  selectProjectsByRecency,
  selectTargetProject,
} from '../../context/store/projectSelectors';
import { MAX_LIST_ROWS } from '../../utils/limits';
import {
  CALCULATION_LIMIT_MESSAGE,
  canAddCalculation,
  createUniqueName,
  LINE_LIMIT_MESSAGE,
  listAllCalculations,
} from '../../utils/projects/projectChanges';
import { getLengthError } from '../../utils/projects/projectDetails';
import type { Project } from '../../utils/records/project';
import { ProjectChoice } from './ProjectChoice';

/** An absent key takes its default. */
export interface SaveChoices {
  label?: string;
  /** Null selects "New project". */
  projectId?: string | null;
  projectName?: string;
  shouldBeCurrent?: boolean;
}

export type SaveDestination =
  { kind: 'existing'; project: Project } | { kind: 'new'; name: string; shouldBeCurrent: boolean };

interface SaveFormProps {
  defaultLabel: string;
  defaultProjectId?: string;
  isLabor: boolean;
  shouldAddToList: boolean;
  choices: SaveChoices;
  onChangeChoices(choices: SaveChoices): void;
  onSave(label: string, destination: SaveDestination): void;
  onCancel(): void;
}

/** Every field has a default, so one tap on the primary button saves. */
export function SaveForm({
  defaultLabel,
  defaultProjectId,
  isLabor,
  shouldAddToList,
  choices,
  onChangeChoices,
  onSave,
  onCancel,
}: SaveFormProps): ReactNode {
  const { clock } = useServices();
  const projects = useAppSelector(selectProjectsByRecency);
  const defaultProject = useAppSelector(state => selectTargetProject(state, defaultProjectId)) ?? projects[0];
  const hasCurrentJob = useAppSelector(state => selectCurrentProject(state) !== undefined);
  const project =
    choices.projectId === null ? undefined : (projects.find(({ id }) => id === choices.projectId) ?? defaultProject);

  const entries = project ? [...listAllCalculations(project), ...project.laborLines] : [];
  const uniqueLabel = createUniqueName(
    defaultLabel,
    entries.map(entry => entry.label),
  );
  const uniqueProjectName = createUniqueName(
    `${format(clock.getNow(), 'MMM d')} job`,
    projects.map(({ name }) => name),
  );
  const { label = uniqueLabel, projectName = uniqueProjectName, shouldBeCurrent = true } = choices;
  const labelError = getLengthError(label);
  const projectError = project ? getLimitMessage(project, isLabor) : getLengthError(projectName);

  function submitChoices(): void {
    const name = projectName.trim() || uniqueProjectName;
    onSave(
      label.trim() || uniqueLabel,
      project ? { kind: 'existing', project } : { kind: 'new', name, shouldBeCurrent },
    );
  }

  return (
    <>
      {shouldAddToList && (
        <Text variant="caption">Each project has its own list. The calculation is saved there too.</Text>
      )}
      <TextInputField
        label="Label"
        value={label}
        placeholder={uniqueLabel}
        error={labelError}
        onChangeText={text => onChangeChoices({ ...choices, label: text })}
        returnKeyType="done"
        selectTextOnFocus
      />
      {defaultProject && (
        <ProjectChoice
          projects={[defaultProject, ...projects.filter(other => other !== defaultProject)]}
          selectedProject={project}
          onSelect={projectId => onChangeChoices({ ...choices, projectId })}
        />
      )}
      {project ? (
        <FieldError message={projectError} />
      ) : (
        <TextInputField
          label="Project name"
          value={projectName}
          placeholder={uniqueProjectName}
          error={projectError}
          onChangeText={text => onChangeChoices({ ...choices, projectName: text })}
          autoCapitalize="words"
          returnKeyType="done"
          selectTextOnFocus
        />
      )}
      {!project && hasCurrentJob && (
        <ToggleRow
          label="Make it the current job"
          isOn={shouldBeCurrent}
          onChange={isOn => onChangeChoices({ ...choices, shouldBeCurrent: isOn })}
        />
      )}
      <ButtonRow>
        <Button label="Cancel" onPress={onCancel} />
        <Button
          variant="primary"
          label={shouldAddToList ? 'Save and add' : 'Save'}
          isDisabled={labelError !== undefined || projectError !== undefined}
          onPress={submitChoices}
        />
      </ButtonRow>
    </>
  );
}

function getLimitMessage(project: Project, isLabor: boolean): string | undefined {
  if (isLabor) {
    return project.laborLines.length < MAX_LIST_ROWS ? undefined : LINE_LIMIT_MESSAGE;
  }
  return canAddCalculation(project) ? undefined : CALCULATION_LIMIT_MESSAGE;
}
