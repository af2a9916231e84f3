import { defineRoute } from '../navigation/routes';
import { ProjectEditorScreen } from './ProjectEditorScreen';
import { ProjectScreen } from './ProjectScreen';
import { ProjectsScreen } from './ProjectsScreen';

export const PROJECT_ROUTES = [
  defineRoute('Projects', 'projects', 'Projects', () => ProjectsScreen),
  defineRoute('Project', 'project/:projectId', 'Project', () => ProjectScreen),
  defineRoute('ProjectEditor', 'project-editor/:projectId?', 'Project', () => ProjectEditorScreen),
];
