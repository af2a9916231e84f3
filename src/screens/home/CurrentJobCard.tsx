import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/controls/Card';
import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useAppSelector } from '../../context/store/hooks';
import { selectCurrentProject } from '../../context/store/projectSelectors';
import { useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { calculateProjectTotals } from '../../utils/pricing/projectTotals';
import { formatCents, formatCount } from '../../utils/units/format';
import { ProjectsIllustration } from '../projects/ProjectsIllustration';
import { StatusBadge } from '../projects/StatusBadge';

const MIN_EMPTY_TEXT_WIDTH = 120;

export function CurrentJobCard({ onStartProject }: { onStartProject(): void }): ReactNode {
  const navigation = useNavigation();
  const project = useAppSelector(selectCurrentProject);
  const fontScale = useFontScale();
  if (!project) {
    return (
      <Touchable onPress={onStartProject}>
        <Card style={styles.emptyCard}>
          <View style={[styles.emptyText, { flexBasis: MIN_EMPTY_TEXT_WIDTH * fontScale }]}>
            <Text variant="display">Start a project</Text>
            <Text variant="caption">Your current job and its running total will show here.</Text>
          </View>
          <ProjectsIllustration width={112} />
        </Card>
      </Touchable>
    );
  }
  const { totalCents, unpricedLineCount } = calculateProjectTotals(project);
  return (
    <Touchable testID="current-job" onPress={() => navigation.navigate('Project', { projectId: project.id })}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <Text variant="caption">Current job</Text>
          <StatusBadge status={project.status} />
        </View>
        <Text variant="heading" numberOfLines={2}>
          {project.name}
        </Text>
        <View style={styles.row}>
          <Text variant="hero" color="accentText" numberOfLines={1} adjustsFontSizeToFit>
            {formatCents(totalCents)}
          </Text>
          <View style={styles.count}>
            <Text variant="caption">{formatCount(project.calculations.length, 'calculation')}</Text>
            <Icon glyph={ChevronRight} color="secondaryText" size={18} />
          </View>
        </View>
        {unpricedLineCount > 0 && (
          <Text
            variant="caption"
            color="warning"
          >{`Leaves out ${formatCount(unpricedLineCount, 'line')} with no price`}</Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  emptyCard: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  emptyText: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
});
