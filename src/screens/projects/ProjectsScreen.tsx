import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ListCard } from '../../components/controls/Card';
import { Chips, type Option } from '../../components/controls/Chips';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconTile } from '../../components/controls/Icon';
import { Screen } from '../../components/controls/Screen';
import { SearchInput } from '../../components/controls/SearchInput';
import { Text } from '../../components/controls/Text';
import { useAppSelector } from '../../context/store/hooks';
import { selectProjectsByRecency } from '../../context/store/projectSelectors';
import { SPACING } from '../../context/theme/tokens';
import { FREE_PROJECT_LIMIT } from '../../utils/limits';
import { searchProjects } from '../../utils/projects/searchProjects';
import type { Project } from '../../utils/records/project';
import { ProjectRow } from './ProjectRow';
import { ProjectsIllustration } from './ProjectsIllustration';
import { STATUS_OPTIONS } from './StatusBadge';
import { useOpenNewProject } from './useAddProject';

type StatusFilter = Project['status'] | 'all';

const FILTER_OPTIONS: Option<StatusFilter>[] = [
  { value: 'all', label: 'All' },
  ...Object.values(STATUS_OPTIONS).map(({ value, label }) => ({ value, label })),
];

export function ProjectsScreen(): ReactNode {
  const projects = useAppSelector(selectProjectsByRecency);
  const hasPro = useAppSelector(state => state.entitlement.pro);
  const openNewProject = useOpenNewProject();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter>('all');
  const matches = useMemo(
    () => searchProjects(projects, query).filter(({ status }) => statusFilter === 'all' || status === statusFilter),
    [projects, query, statusFilter],
  );
  const newProjectButton = <Button variant="primary" icon={Plus} label="New project" onPress={openNewProject} />;

  if (projects.length === 0) {
    return (
      <Screen>
        <EmptyState
          illustration={<ProjectsIllustration />}
          title="Start a project"
          message="Keep a job’s calculations, labor and quote together. Everything stays on this phone."
        >
          {newProjectButton}
        </EmptyState>
      </Screen>
    );
  }

  function clearFilters(): void {
    setQuery('');
    setStatusFilter('all');
  }

  const footer = (
    <>
      {!hasPro && (
        <Text variant="caption" style={styles.allowance}>
          {describeFreeAllowance(projects.length)}
        </Text>
      )}
      {newProjectButton}
    </>
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <SearchInput label="Search projects" query={query} onChange={setQuery} />
      <FlatList
        data={matches}
        keyExtractor={project => project.id}
        renderItem={({ item }) => <ProjectCard project={item} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListHeaderComponentStyle={styles.filters}
        ListHeaderComponent={
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.filterRow}
          >
            <Chips<StatusFilter>
              label="Status"
              options={FILTER_OPTIONS}
              value={statusFilter}
              onChange={setStatusFilter}
            />
          </ScrollView>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconTile glyph={SearchX} color="secondaryText" size={72} />}
            title="No project found"
            message="Try a name, a customer or a street, or another status."
          >
            <Button label="Show all projects" onPress={clearFilters} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const ProjectCard = memo(function ProjectCard({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ProjectRow project={project} onPress={() => navigation.navigate('Project', { projectId: project.id })} />
    </ListCard>
  );
});

function describeFreeAllowance(projectCount: number): string {
  return projectCount > FREE_PROJECT_LIMIT
    ? `All ${projectCount} projects stay yours. Adding another needs Pro.`
    : `${projectCount} of ${FREE_PROJECT_LIMIT} free projects used`;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACING.sm, paddingBottom: SPACING.lg },
  filters: { marginBottom: SPACING.xs },
  filterRow: { flexGrow: 1, flexDirection: 'column' },
  allowance: { textAlign: 'center' },
});
