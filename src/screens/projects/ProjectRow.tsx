import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/controls/Badge';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useAppSelector } from '../../context/store/hooks';
import { SPACING } from '../../context/theme/tokens';
import { calculateProjectTotals } from '../../utils/pricing/projectTotals';
import type { Project } from '../../utils/records/project';
import { formatCents, formatCount } from '../../utils/units/format';
import { StatusBadge } from './StatusBadge';

/** A row of a `ListCard`: name, customer, total, status and the date of the last change. */
export function ProjectRow({ project, onPress }: { project: Project; onPress(): void }): ReactNode {
  const isCurrent = useAppSelector(state => state.currentJob.projectId === project.id);
  const details = [project.customerName, formatCount(project.calculations.length, 'calculation')].filter(Boolean);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View>
        <View style={styles.heading}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {project.name}
          </Text>
          <Text variant="figure">{formatCents(calculateProjectTotals(project).totalCents)}</Text>
        </View>
        <Text variant="caption" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      <View style={styles.badges}>
        <StatusBadge status={project.status} />
        {isCurrent && <Badge label="Current job" color="accentText" />}
        <Text variant="caption" style={styles.date}>
          {format(project.updatedAt, 'MMM d, yyyy')}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14, gap: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  date: { marginLeft: 'auto' },
});
