import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../context/store/hooks';
import { setCurrentJob } from '../../context/store/currentJobSlice';
import { selectCanAddProject, selectCurrentProject, selectProject } from '../../context/store/projectSelectors';
import { addProject } from '../../context/store/projectsSlice';
import type { Project } from '../../utils/records/project';
import { useRequirePro } from '../purchases/UpgradePrompt';

/**
 * Returns the one function through which screens create a project. When the reducer refuses it, the upgrade
 * prompt opens, and a purchase completes the call. The project becomes the current job if there is none.
 */
export function useAddProject(): (project: Project, onAdded: () => void) => void {
  const store = useAppStore();
  const requirePro = useRequirePro();

  function attemptAdd(project: Project, onAdded: () => void): boolean {
    const hasCurrentJob = selectCurrentProject(store.getState()) !== undefined;
    store.dispatch(addProject({ project, hasPro: store.getState().entitlement.pro }));
    if (!selectProject(store.getState(), project.id)) {
      return false;
    }
    if (!hasCurrentJob) {
      store.dispatch(setCurrentJob(project.id));
    }
    onAdded();
    return true;
  }

  return (project, onAdded) => {
    if (!attemptAdd(project, onAdded)) {
      requirePro('projects', () => attemptAdd(project, onAdded));
    }
  };
}

/** Returns the handler of a "New project" button. At the free limit the upgrade prompt precedes the empty form. */
export function useOpenNewProject(): () => void {
  const store = useAppStore();
  const navigation = useNavigation();
  const requirePro = useRequirePro();
  const openEditor = (): void => navigation.navigate('ProjectEditor');
  return () => (selectCanAddProject(store.getState()) ? openEditor() : requirePro('projects', openEditor));
}
