import { useNavigation } from '@react-navigation/native';
import { createSelector } from '@reduxjs/toolkit';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconTile, type IconGlyph } from '../../components/controls/Icon';
import { Screen } from '../../components/controls/Screen';
import { useAppSelector } from '../../context/store/hooks';
import type { RootState } from '../../context/store/rootReducer';
import { SPACING } from '../../context/theme/tokens';
import type { Project } from '../../utils/records/project';

/** Sorted by `createdAt`, so that a card stays in position while it is edited. */
const selectProjectsByCreation = createSelector([(state: RootState) => state.projects], projects =>
  Object.values(projects).sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
);

interface ProjectCardListProps {
  icon: IconGlyph;
  emptyMessage: string;
  header: ReactElement;
  renderProject(project: Project): ReactElement;
}

/** The screen of a tool that works on a project: one card per project, newest first. */
export function ProjectCardList({ icon, emptyMessage, header, renderProject }: ProjectCardListProps): ReactNode {
  const navigation = useNavigation();
  const projects = useAppSelector(selectProjectsByCreation);
  if (projects.length === 0) {
    return (
      <Screen>
        <EmptyState
          illustration={<IconTile glyph={icon} color="warning" size={72} />}
          title="Start a project"
          message={emptyMessage}
        >
          <Button
            variant="primary"
            icon={Plus}
            label="New project"
            onPress={() => navigation.navigate('ProjectEditor')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen isScrollable={false}>
      <FlatList
        data={projects}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        renderItem={({ item }) => renderProject(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, paddingBottom: SPACING.lg } });
