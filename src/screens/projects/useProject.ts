import { useCallback } from 'react';
import { useServices } from '../../context/services/ServicesContext';
import { useAppSelector, useAppStore } from '../../context/store/hooks';
import { selectProject } from '../../context/store/projectSelectors';
import { updateProject } from '../../context/store/projectsSlice';
import type { Project } from '../../utils/records/project';

type ChangeProject = (projectId: string, getChanges: (project: Project) => Partial<Project>) => void;

/** `getChanges` receives the project as it is at the time of the call, so a delayed Undo overwrites no later edit. */
export function useChangeProject(): ChangeProject {
  const store = useAppStore();
  const { clock } = useServices();
  return useCallback(
    (id, getChanges) => {
      const project = selectProject(store.getState(), id);
      if (project) {
        store.dispatch(updateProject({ id, changes: getChanges(project), updatedAt: clock.getNow().toISOString() }));
      }
    },
    [store, clock],
  );
}

export function useProject(projectId: string): {
  project: Project | undefined;
  updateProject(changes: Partial<Project>): void;
} {
  const changeProject = useChangeProject();
  return {
    project: useAppSelector(state => selectProject(state, projectId)),
    updateProject: useCallback(changes => changeProject(projectId, () => changes), [changeProject, projectId]),
  };
}
