import type { ComponentType, FunctionComponent, ReactNode } from 'react';
import type { Project } from '../../utils/records/project';
import { NotFound } from '../navigation/NotFound';
import { useProject } from '../projects/useProject';

export interface ProjectScreenProps {
  project: Project;
}

/** Passes the route's project to a screen, or shows "Project not found". */
export function withProject(
  ProjectScreen: ComponentType<ProjectScreenProps>,
): FunctionComponent<{ route: { params: { projectId: string } } }> {
  return function ProjectRoute({ route }): ReactNode {
    const { project } = useProject(route.params.projectId);
    return project ? <ProjectScreen key={project.id} project={project} /> : <NotFound subject="Project" />;
  };
}
