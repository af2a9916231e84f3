import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { LineItem } from '../../utils/calculators/estimate';
import { getLineTotalCents } from '../../utils/pricing/priceLineItems';
import { formatUnitPrice } from '../../utils/pricing/priceUnits';
import { formatCents, formatCount } from '../../utils/units/format';
import { toQuantity } from '../../utils/units/quantity';
import { ListCard } from '../controls/Card';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { WrappingRow } from '../controls/WrappingRow';
import { memoizeByContent } from '../results/memoizeByContent';

export interface PricedLine {
  lineItem: LineItem;
  unitPriceDollars: number | null;
  /** The price book's price. It differs from `unitPriceDollars` where a saved line has kept an older one. */
  bookPriceDollars: number | null;
}

interface PricedLinesCardProps {
  lines: PricedLine[];
  /** Must be stable, or every row re-renders on each keystroke. */
  onPressLine(lineItem: LineItem): void;
}

/** What to buy: each line with its cost or "Add price", then the subtotal. */
export function PricedLinesCard({ lines, onPressLine }: PricedLinesCardProps): ReactNode {
  const unpricedCount = lines.filter(line => line.unitPriceDollars === null).length;
  const subtotalCents = lines.reduce(
    (total, { lineItem, unitPriceDollars }) => total + getLineTotalCents(lineItem.quantity, unitPriceDollars ?? 0),
    0,
  );
  return (
    <ListCard>
      {lines.map((line, index) => (
        <LineItemRow key={index} {...line} onPress={onPressLine} />
      ))}
      <SubtotalRow subtotalCents={unpricedCount < lines.length ? subtotalCents : null} unpricedCount={unpricedCount} />
    </ListCard>
  );
}

const LineItemRow = memoizeByContent(function LineItemRow({
  lineItem,
  unitPriceDollars,
  bookPriceDollars,
  onPress,
}: PricedLine & { onPress(lineItem: LineItem): void }): ReactNode {
  const formatText = useFormatText();
  const { name, note, quantity, unit } = lineItem;
  const isPriced = unitPriceDollars !== null;
  const amount = (
    <View style={styles.amount}>
      <Text variant="strong" color={isPriced ? 'text' : 'secondaryText'}>
        {isPriced ? formatCents(getLineTotalCents(quantity, unitPriceDollars)) : '—'}
      </Text>
      {!isPriced && (
        <Text variant="captionStrong" color="accentText">
          Add price
        </Text>
      )}
    </View>
  );
  return (
    <Touchable
      accessibilityHint={isPriced ? 'Changes the price' : undefined}
      onPress={() => onPress(lineItem)}
      style={styles.row}
    >
      <WrappingRow trailing={amount}>
        <Text variant="label">{name}</Text>
        <Text variant="caption">
          <Text variant="captionStrong">{formatText(toQuantity(quantity, unit))}</Text>
          {isPriced && ` × ${formatUnitPrice(unitPriceDollars)}`}
          {note ? ` · ${formatText(note)}` : null}
        </Text>
        {bookPriceDollars !== null && bookPriceDollars !== unitPriceDollars && (
          <Text variant="caption" color="info">
            {`Now ${formatUnitPrice(bookPriceDollars)} in your price book`}
          </Text>
        )}
      </WrappingRow>
    </Touchable>
  );
});

const SubtotalRow = memoizeByContent(function SubtotalRow({
  subtotalCents,
  unpricedCount,
}: {
  subtotalCents: number | null;
  unpricedCount: number;
}): ReactNode {
  return (
    <View accessible testID="line-subtotal" style={styles.row}>
      <WrappingRow
        trailing={
          <Text variant="figure" color={subtotalCents === null ? 'secondaryText' : 'text'}>
            {subtotalCents === null ? '—' : formatCents(subtotalCents)}
          </Text>
        }
      >
        <Text variant="strong">Subtotal</Text>
        {unpricedCount > 0 && (
          <Text variant="caption">{`Leaves out ${formatCount(unpricedCount, 'line')} without a price`}</Text>
        )}
      </WrappingRow>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center' },
  amount: { alignItems: 'flex-end' },
});
