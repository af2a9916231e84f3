import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Swatch } from '../../components/controls/Chips';
import { Text } from '../../components/controls/Text';
import { useColors } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';
import type { ProjectTotals } from '../../utils/pricing/projectTotals';
import { formatCents } from '../../utils/units/format';

interface Segment {
  label: string;
  cents: number;
  color: ColorName;
}

/** The proportions of materials, labor, other costs and markup, with a legend that states each amount. */
export function CostBar({ totals }: { totals: ProjectTotals }): ReactNode {
  const colors = useColors();
  const other: Segment = { label: 'Other', cents: totals.otherCents, color: 'secondaryText' };
  const segments: Segment[] = [
    { label: 'Materials', cents: totals.materialsCents + totals.materialTaxCents, color: 'info' },
    { label: 'Labor', cents: totals.laborCents, color: 'warning' },
    ...(other.cents > 0 ? [other] : []),
    { label: 'Markup', cents: totals.markupCents, color: 'success' },
  ];
  return (
    <>
      <View aria-hidden style={[styles.bar, totals.costCents === 0 && { backgroundColor: colors.control }]}>
        {segments
          .filter(({ cents }) => cents > 0)
          .map(({ label, cents, color }) => (
            <View key={label} style={[styles.segment, { flexGrow: cents, backgroundColor: colors[color] }]} />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, cents, color }) => (
          <View key={label} accessible style={styles.entry}>
            <View style={styles.entryLabel}>
              <Swatch color={color} />
              <Text variant="caption">{label}</Text>
            </View>
            <Text variant="strong">{formatCents(cents)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  segment: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  entry: { flexGrow: 1 },
  entryLabel: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
