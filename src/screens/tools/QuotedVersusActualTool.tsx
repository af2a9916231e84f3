import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/controls/Card';
import { Text } from '../../components/controls/Text';
import { NumberInput } from '../../components/fields/NumberInput';
import { Chain } from '../../components/results/Chain';
import { useAppSelector } from '../../context/store/hooks';
import { selectProjectsByRecency } from '../../context/store/projectSelectors';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { DISCLAIMER } from '../../utils/data/disclaimer';
import {
  compareCosts,
  describeMargins,
  describeVariance,
  listComparisonSteps,
} from '../../utils/pricing/costComparison';
import { calculateProjectTotals } from '../../utils/pricing/projectTotals';
import type { Project } from '../../utils/records/project';
import { formatCount } from '../../utils/units/format';
import { UnpricedEstimateNote } from '../projects/UnpricedEstimateNote';
import { useActualCostInput } from '../projects/useActualCostInput';
import { useChangeProject } from '../projects/useProject';
import { CostBars } from './CostBars';
import { ProjectCardList } from './ProjectCardList';

export function QuotedVersusActualTool(): ReactNode {
  return (
    <ProjectCardList
      icon={ChartColumn}
      emptyMessage="When a job is done, type what it really cost to see the margin you achieved."
      header={<AllJobsSummary />}
      renderProject={project => <JobCard project={project} />}
    />
  );
}

function AllJobsSummary(): ReactNode {
  const formatText = useFormatText();
  const comparison = compareCosts(useAppSelector(selectProjectsByRecency));
  if (!comparison) {
    return <Text color="secondaryText">Type what a job really cost to compare it with your estimate.</Text>;
  }
  return (
    <View style={styles.summary}>
      <Card>
        <View>
          <Text variant="caption">{`Across ${formatCount(comparison.jobCount, 'job')} with an actual cost`}</Text>
          <Text variant="hero" color="accentText">
            {describeVariance(comparison)}
          </Text>
          <Text variant="label">{formatText(describeMargins(comparison))}</Text>
        </View>
        <CostBars comparison={comparison} />
      </Card>
      <Chain steps={listComparisonSteps(comparison)} />
      <Text variant="caption">{DISCLAIMER}</Text>
    </View>
  );
}

const JobCard = memo(function JobCard({ project }: { project: Project }): ReactNode {
  const formatText = useFormatText();
  const changeProject = useChangeProject();
  const input = useActualCostInput(project.actualCostCents, actualCostCents =>
    changeProject(project.id, () => ({ actualCostCents })),
  );
  const comparison = compareCosts([project]);
  return (
    <Card>
      <Text variant="heading" role="heading">
        {project.name}
      </Text>
      <NumberInput {...input} />
      {comparison && (
        <>
          <CostBars comparison={comparison} />
          <View>
            <Text variant="figure" color={comparison.varianceCents > 0 ? 'warning' : 'success'}>
              {describeVariance(comparison)}
            </Text>
            <Text variant="caption">{formatText(describeMargins(comparison))}</Text>
          </View>
          <UnpricedEstimateNote totals={calculateProjectTotals(project)} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({ summary: { gap: SPACING.md } });
