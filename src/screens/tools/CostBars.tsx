import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/controls/Text';
import { createUseStyles, useColors } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';
import type { CostComparison } from '../../utils/pricing/costComparison';
import { formatCents } from '../../utils/units/format';

/** Estimated and actual cost as a pair of bars on one scale, as wide as their parent. */
export function CostBars({ comparison: { costCents, actualCostCents } }: { comparison: CostComparison }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const largestCents = Math.max(costCents, actualCostCents, 1);
  const bars: { label: string; cents: number; color: ColorName }[] = [
    { label: 'Estimated', cents: costCents, color: 'info' },
    { label: 'Actual', cents: actualCostCents, color: actualCostCents > costCents ? 'warning' : 'success' },
  ];
  return bars.map(({ label, cents, color }) => (
    <View key={label} accessible style={styles.bar}>
      <View style={styles.labels}>
        <Text variant="caption">{label}</Text>
        <Text variant="strong">{formatCents(cents)}</Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(100 * cents) / largestCents}%`, backgroundColor: colors[color] }]} />
      </View>
    </View>
  ));
}

const useStyles = createUseStyles(colors => ({
  bar: { gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  track: { height: 14, borderRadius: RADIUS.pill, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
