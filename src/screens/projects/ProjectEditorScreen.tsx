import { nanoid } from '@reduxjs/toolkit';
import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { Screen } from '../../components/controls/Screen';
import { ToggleRow } from '../../components/controls/ToggleRow';
import { FieldError } from '../../components/fields/FieldText';
import { TextInputField } from '../../components/fields/TextInputField';
import { useServices } from '../../context/services/ServicesContext';
import { setCurrentJob } from '../../context/store/currentJobSlice';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { selectCurrentProject, selectProject } from '../../context/store/projectSelectors';
import {
  DETAIL_LABELS,
  getDetails,
  trimDetails,
  validateDetails,
  type ProjectDetails,
} from '../../utils/projects/projectDetails';
import { createProject } from '../../utils/records/project';
import { NotFound } from '../navigation/NotFound';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from './DiscardGuard';
import { useAddProject } from './useAddProject';
import { useChangeProject } from './useProject';

export function ProjectEditorScreen({ navigation, route }: ScreenProps<'ProjectEditor'>): ReactNode {
  const projectId = route.params?.projectId;
  const project = useAppSelector(state => selectProject(state, projectId));
  const hasCurrentJob = useAppSelector(state => selectCurrentProject(state) !== undefined);
  const dispatch = useAppDispatch();
  const addProject = useAddProject();
  const changeProject = useChangeProject();
  const { clock } = useServices();
  const [details, setDetails] = useState(() => getDetails(project));
  const [shouldBeCurrent, setShouldBeCurrent] = useState(true);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSavedRef = useRef(false);

  useLayoutEffect(
    () => navigation.setOptions({ title: projectId ? 'Edit project' : 'New project' }),
    [navigation, projectId],
  );

  if (projectId !== undefined && !project) {
    return <NotFound subject="Project" />;
  }
  const errors = validateDetails(details);
  const firstError = Object.values(errors)[0];

  function submitDetails(): void {
    setHasSubmitted(true);
    if (firstError !== undefined || isSavedRef.current) {
      return;
    }
    Keyboard.dismiss();
    if (project) {
      isSavedRef.current = true;
      changeProject(project.id, () => trimDetails(details));
      navigation.goBack();
      return;
    }
    const newProject = { ...createProject(nanoid(), details.name, clock.getNow()), ...trimDetails(details) };
    addProject(newProject, () => {
      isSavedRef.current = true;
      if (shouldBeCurrent) {
        dispatch(setCurrentJob(newProject.id));
      }
      navigation.replace('Project', { projectId: newProject.id });
    });
  }

  const bindField = (key: keyof ProjectDetails): Parameters<typeof TextInputField>[0] => ({
    label: DETAIL_LABELS[key],
    value: details[key],
    error: hasSubmitted || details[key] !== '' ? errors[key] : undefined,
    onChangeText: text => setDetails(current => ({ ...current, [key]: text })),
  });
  const footer = (
    <>
      {hasSubmitted && errors.name === undefined && (
        <FieldError message={firstError && 'Shorten the marked text to save'} />
      )}
      <Button variant="primary" label={project ? 'Save changes' : 'Create project'} onPress={submitDetails} />
    </>
  );
  return (
    <Screen footer={footer}>
      <Card>
        <TextInputField {...bindField('name')} autoFocus={!project} autoCapitalize="words" returnKeyType="done" />
      </Card>
      <Card>
        <TextInputField
          {...bindField('customerName')}
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextInputField
          {...bindField('jobAddress')}
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextInputField {...bindField('notes')} placeholder="Access, pets, what the customer asked for" multiline />
      </Card>
      {!project && hasCurrentJob && (
        <Card>
          <ToggleRow
            label="Make it the current job"
            hint="Shown on Home and picked for saving"
            isOn={shouldBeCurrent}
            onChange={setShouldBeCurrent}
          />
        </Card>
      )}
      <DiscardGuard
        hasChanges={JSON.stringify(details) !== JSON.stringify(getDetails(project))}
        isSavedRef={isSavedRef}
      />
    </Screen>
  );
}
