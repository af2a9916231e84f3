import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { nanoid } from '@reduxjs/toolkit';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, type ReactNode } from 'react';
import { ActionSheet } from '../../components/controls/ActionSheet';
import { ProBadge } from '../../components/controls/Badge';
import { IconButton } from '../../components/controls/Button';
import { useShowToast } from '../../components/controls/Toast';
import { useSheet } from '../../components/controls/useSheet';
import { useServices } from '../../context/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { selectCanAddProject } from '../../context/store/projectSelectors';
import { deleteProject, restoreProject } from '../../context/store/projectsSlice';
import { duplicateProject } from '../../utils/projects/projectChanges';
import type { Project } from '../../utils/records/project';
import type { RootStackParamList } from '../navigation/routes';
import { useAddProject } from './useAddProject';

/** The header's menu: rename, duplicate and delete. */
export function ProjectMenu({ project, onDelete }: { project: Project; onDelete(project: Project): void }): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const dispatch = useAppDispatch();
  const canAddProject = useAppSelector(selectCanAddProject);
  const addProject = useAddProject();
  const showToast = useShowToast();
  const { clock } = useServices();
  const sheet = useSheet();

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <IconButton icon={Ellipsis} label="Project options" onPress={sheet.open} />,
    });
  }, [navigation, sheet]);

  function openDuplicate(): void {
    const copy = duplicateProject(project, nanoid(), clock.getNow());
    addProject(copy, () => {
      showToast({ message: 'Project duplicated. This is the copy.' });
      navigation.replace('Project', { projectId: copy.id });
    });
  }

  function deleteWithUndo(): void {
    onDelete(project);
    navigation.goBack();
    dispatch(deleteProject(project.id));
    showToast({
      message: `Deleted ${project.name}`,
      action: { label: 'Undo', onPress: () => dispatch(restoreProject(project)) },
    });
  }

  return (
    <ActionSheet
      sheet={sheet}
      title={project.name}
      actions={[
        {
          label: 'Rename or edit details',
          icon: Pencil,
          onPress: () => navigation.navigate('ProjectEditor', { projectId: project.id }),
        },
        { label: 'Duplicate project', icon: Copy, onPress: openDuplicate, accessory: !canAddProject && <ProBadge /> },
        { label: 'Delete project', icon: Trash, onPress: deleteWithUndo, isDestructive: true },
      ]}
    />
  );
}
