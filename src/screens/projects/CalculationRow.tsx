import Ellipsis from 'lucide-react-native/icons/ellipsis';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/controls/Badge';
import { IconButton } from '../../components/controls/Button';
import { ListRow } from '../../components/controls/ListRow';
import { Text } from '../../components/controls/Text';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { getCalculationCents } from '../../utils/pricing/projectTotals';
import { isBlocked } from '../../utils/projects/projectChanges';
import type { SavedCalculation } from '../../utils/records/savedCalculation';
import { formatCents } from '../../utils/units/format';

interface CalculationRowProps {
  calculation: SavedCalculation;
  onOpen(calculation: SavedCalculation): void;
  onOpenMenu(calculation: SavedCalculation): void;
}

export const CalculationRow = memo(function CalculationRow({
  calculation,
  onOpen,
  onOpenMenu,
}: CalculationRowProps): ReactNode {
  const formatText = useFormatText();
  const isOnHold = isBlocked(calculation);
  const clearance = Object.values(calculation.hazardAnswers).includes('cleared') ? '\nHazard cleared' : '';
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <ListRow
          title={calculation.label}
          subtitle={isOnHold ? 'Open to confirm it is safe' : formatText(calculation.synopsis) + clearance}
          trailing={
            isOnHold ? (
              <Badge label="On hold" color="danger" icon={OctagonAlert} />
            ) : (
              <Amount calculation={calculation} />
            )
          }
          hasChevron={false}
          onPress={() => onOpen(calculation)}
        />
      </View>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${calculation.label}`}
        color="secondaryText"
        onPress={() => onOpenMenu(calculation)}
      />
    </View>
  );
});

function Amount({ calculation }: { calculation: SavedCalculation }): ReactNode {
  const { lineItems } = calculation;
  if (lineItems.length === 0) {
    return <Text variant="caption">No cost</Text>;
  }
  const unpricedCount = lineItems.filter(({ unitPriceDollars }) => unitPriceDollars === null).length;
  return (
    <View style={styles.amount}>
      <Text variant="strong">
        {unpricedCount === lineItems.length ? '—' : formatCents(getCalculationCents(calculation))}
      </Text>
      {unpricedCount > 0 && <Text variant="caption" color="warning">{`${unpricedCount} unpriced`}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  content: { flex: 1 },
  amount: { alignItems: 'flex-end' },
});
