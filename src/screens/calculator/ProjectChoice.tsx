import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProBadge } from '../../components/controls/Badge';
import { Icon } from '../../components/controls/Icon';
import { SearchInput } from '../../components/controls/SearchInput';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useAppSelector } from '../../context/store/hooks';
import { selectCanAddProject } from '../../context/store/projectSelectors';
import { MIN_TOUCH_SIZE, SPACING } from '../../context/theme/tokens';
import { searchProjects } from '../../utils/projects/searchProjects';
import type { Project } from '../../utils/records/project';

/** With more projects than this, a search field reaches the rest. */
const MAX_ROW_COUNT = 4;

interface ProjectChoiceProps {
  projects: Project[];
  /** Undefined selects "New project". */
  selectedProject: Project | undefined;
  onSelect(projectId: string | null): void;
}

export function ProjectChoice({ projects, selectedProject, onSelect }: ProjectChoiceProps): ReactNode {
  const currentProjectId = useAppSelector(state => state.currentJob.projectId);
  const canAddProject = useAppSelector(selectCanAddProject);
  const [query, setQuery] = useState('');
  const matches = searchProjects(projects, query).slice(0, MAX_ROW_COUNT);
  const shownProjects = selectedProject && !matches.includes(selectedProject) ? [...matches, selectedProject] : matches;
  return (
    <View style={styles.field}>
      <Text variant="caption">Project</Text>
      {projects.length > MAX_ROW_COUNT && <SearchInput label="Search projects" query={query} onChange={setQuery} />}
      <View role="radiogroup" aria-label="Project">
        {shownProjects.map(project => (
          <RadioRow
            key={project.id}
            label={project.name}
            description={[project.id === currentProjectId && 'Current job', project.customerName]
              .filter(Boolean)
              .join(' · ')}
            isSelected={project === selectedProject}
            onPress={() => onSelect(project.id)}
          />
        ))}
        <RadioRow
          label="New project"
          isSelected={!selectedProject}
          accessory={!canAddProject && <ProBadge />}
          onPress={() => onSelect(null)}
        />
      </View>
    </View>
  );
}

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  accessory?: ReactNode;
  onPress(): void;
}

function RadioRow({ label, description, isSelected, accessory, onPress }: RadioRowProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <Icon glyph={isSelected ? CircleCheck : Circle} color={isSelected ? 'accentText' : 'secondaryText'} size={22} />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" numberOfLines={1}>
            {description}
          </Text>
        ) : null}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  text: { flex: 1 },
});
