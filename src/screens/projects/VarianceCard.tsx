import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../components/controls/Card';
import { Text } from '../../components/controls/Text';
import { NumberInput } from '../../components/fields/NumberInput';
import { SPACING } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';
import { describeVariance } from '../../utils/pricing/costComparison';
import { calculateCostVariance, type CostVariance, type ProjectTotals } from '../../utils/pricing/projectTotals';
import type { Project } from '../../utils/records/project';
import { formatCents, formatText } from '../../utils/units/format';
import { toQuantity } from '../../utils/units/quantity';
import { UnpricedEstimateNote } from './UnpricedEstimateNote';
import { useActualCostInput } from './useActualCostInput';

interface VarianceCardProps {
  project: Project;
  totals: ProjectTotals;
  onChange(actualCostCents: number | null): void;
}

/** The actual cost, and how it compares with the estimate. */
export function VarianceCard({ project: { actualCostCents }, totals, onChange }: VarianceCardProps): ReactNode {
  const input = useActualCostInput(actualCostCents, onChange);
  return (
    <Card testID="project-variance">
      <NumberInput {...input} hint={`Estimated ${formatCents(totals.costCents)}`} />
      {actualCostCents === null ? (
        <Text variant="caption">Enter what the job cost you in all, to see the variance and the margin you made.</Text>
      ) : (
        <>
          <VarianceFigures variance={calculateCostVariance(totals, actualCostCents)} />
          <UnpricedEstimateNote totals={totals} />
        </>
      )}
    </Card>
  );
}

function VarianceFigures({ variance }: { variance: CostVariance }): ReactNode {
  const { varianceCents, quotedMarginPct, achievedMarginPct } = variance;
  const color = varianceCents > 0 ? 'warning' : 'success';
  return (
    <>
      <Divider />
      <LabeledFigure label="Variance" value={describeVariance(variance)} color={color} />
      <View style={styles.margins}>
        <LabeledFigure label="Margin quoted" value={formatMargin(quotedMarginPct)} />
        <LabeledFigure label="Margin achieved" value={formatMargin(achievedMarginPct)} color={color} />
      </View>
    </>
  );
}

function LabeledFigure({ label, value, color }: { label: string; value: string; color?: ColorName }): ReactNode {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}

function formatMargin(marginPct: number | null): string {
  return marginPct === null ? '—' : formatText(toQuantity(marginPct, 'percent'), 'us');
}

const styles = StyleSheet.create({
  margins: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
});
