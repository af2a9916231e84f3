import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPerUnit, formatUnitPrice } from '../../utils/pricing/priceUnits';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import { ListRow } from '../controls/ListRow';
import { Text } from '../controls/Text';

interface PriceRowProps {
  item: PriceBookItem;
  /** Must be stable, or every visible row re-renders on each keystroke of a search. */
  onPress(item: PriceBookItem): void;
}

export const PriceRow = memo(function PriceRow({ item, onPress }: PriceRowProps): ReactNode {
  const { name, sku, links, priceDollars, unit } = item;
  const details = [sku && `SKU ${sku}`, links.length > 0 && 'Used in calculators'];
  return (
    <ListRow
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Amount text={formatUnitPrice(priceDollars)} caption={formatPerUnit(unit)} />}
      onPress={() => onPress(item)}
      hasChevron={false}
    />
  );
});

/** A right-aligned amount above its caption. */
export function Amount({ text, caption }: { text: string; caption: string }): ReactNode {
  return (
    <View style={styles.amount}>
      <Text variant="strong">{text}</Text>
      <Text variant="caption" numberOfLines={2} style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '100%', alignItems: 'flex-end' },
  caption: { textAlign: 'right' },
});
