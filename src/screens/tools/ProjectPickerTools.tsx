import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListCard } from '../../components/controls/Card';
import { ListRow } from '../../components/controls/ListRow';
import { Text } from '../../components/controls/Text';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS } from '../../context/theme/tokens';
import type { Project } from '../../utils/records/project';
import { ProjectRow } from '../projects/ProjectRow';
import { ProjectCardList } from './ProjectCardList';

export function CustomerQuoteTool(): ReactNode {
  const navigation = useNavigation();
  return (
    <ProjectCardList
      icon={FileText}
      emptyMessage="A quote is made from a project’s calculations, labor and markup."
      header={<Text color="secondaryText">Choose the job to quote.</Text>}
      renderProject={project => (
        <ListCard>
          <ProjectRow project={project} onPress={() => navigation.navigate('QuoteEditor', { projectId: project.id })} />
        </ListCard>
      )}
    />
  );
}

export function ShoppingListTool(): ReactNode {
  return (
    <ProjectCardList
      icon={ListChecks}
      emptyMessage="Each project has its own list. Any calculator can add to it."
      header={<Text color="secondaryText">Choose the job to shop for.</Text>}
      renderProject={project => <ShoppingProgressCard project={project} />}
    />
  );
}

function ShoppingProgressCard({ project: { id, name, shoppingItems } }: { project: Project }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const checkedCount = shoppingItems.filter(item => item.isChecked).length;
  const hasItems = shoppingItems.length > 0;
  return (
    <ListCard>
      <ListRow
        title={name}
        subtitle={hasItems ? `${checkedCount} of ${shoppingItems.length} checked off` : 'Nothing on the list yet'}
        trailing={
          hasItems && (
            <View style={styles.track}>
              <View style={[styles.progress, { width: `${(100 * checkedCount) / shoppingItems.length}%` }]} />
            </View>
          )
        }
        onPress={() => navigation.navigate('ShoppingList', { projectId: id })}
      />
    </ListCard>
  );
}

const useStyles = createUseStyles(colors => ({
  track: { width: 72, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.border, overflow: 'hidden' },
  progress: { height: '100%', backgroundColor: colors.success },
}));
