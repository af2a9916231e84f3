import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/controls/Badge';
import { Card } from '../../components/controls/Card';
import { OptionSheet } from '../../components/controls/OptionSheet';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { useSheet } from '../../components/controls/useSheet';
import { MIN_TOUCH_SIZE, SPACING } from '../../context/theme/tokens';
import type { ProjectTotals } from '../../utils/pricing/projectTotals';
import type { Project } from '../../utils/records/project';
import { formatCents } from '../../utils/units/format';
import { CostBar } from './CostBar';
import { STATUS_OPTIONS } from './StatusBadge';

interface TotalCardProps {
  project: Project;
  totals: ProjectTotals;
  isCurrent: boolean;
  onChangeStatus(status: Project['status']): void;
}

export function TotalCard({ project, totals, isCurrent, onChangeStatus }: TotalCardProps): ReactNode {
  const sheet = useSheet();
  const { label, color } = STATUS_OPTIONS[project.status];
  const adjustments = [
    totals.discountCents > 0 && `${formatCents(totals.discountCents)} discount`,
    totals.salesTaxCents > 0 && `${formatCents(totals.salesTaxCents)} sales tax`,
  ].filter(Boolean);
  return (
    <Card>
      <View>
        <View style={styles.heading}>
          <Text variant="caption" style={styles.caption}>
            {isCurrent ? 'Quote total · Current job' : 'Quote total'}
          </Text>
          <Touchable aria-label={`Status: ${label}`} onPress={sheet.open} style={styles.status}>
            <Badge label={label} color={color} icon={ChevronDown} />
          </Touchable>
        </View>
        <Text testID="project-total" variant="hero" color="accentText" numberOfLines={1} adjustsFontSizeToFit>
          {formatCents(totals.totalCents)}
        </Text>
        {adjustments.length > 0 && <Text variant="caption">{`After ${adjustments.join(' and ')}`}</Text>}
      </View>
      <CostBar totals={totals} />
      <OptionSheet
        sheet={sheet}
        title="Status"
        options={Object.values(STATUS_OPTIONS)}
        value={project.status}
        onChange={onChangeStatus}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  caption: { flex: 1 },
  status: { minHeight: MIN_TOUCH_SIZE, marginVertical: -10, justifyContent: 'center' },
});
