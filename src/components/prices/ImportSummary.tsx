import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import type { SkippedRow } from '../../utils/parsing/parsePriceBookCsv';
import { summarizeImport, type PriceChange, type PriceImport } from '../../utils/pricing/planPriceImport';
import { formatPerUnit, formatUnitPrice, isSameUnit } from '../../utils/pricing/priceUnits';
import { formatCount, formatNumber } from '../../utils/units/format';
import { Badge } from '../controls/Badge';
import { Banner } from '../controls/Banner';
import { Card } from '../controls/Card';
import { CardList } from '../controls/CardList';
import { ListRow } from '../controls/ListRow';
import { Text } from '../controls/Text';
import { Amount } from './PriceRow';

/** An import's counts and rows, skipped rows first: the preview before it is applied, and the report after. */
export function ImportSummary({ priceImport }: { priceImport: PriceImport }): ReactNode {
  const { fileName, plan, skippedRows, notes, isApplied } = priceImport;
  const unlinkedCount = plan.updated.filter(
    ({ item, previousItem }) => item.links.length < (previousItem?.links.length ?? 0),
  ).length;
  const header = (
    <>
      {isApplied ? (
        <Banner tone="success" title={summarizeImport(plan, skippedRows.length)} body={`Imported from ${fileName}`} />
      ) : (
        <Card>
          <Text variant="label">{fileName}</Text>
          <View style={styles.counts}>
            <Count label="New" count={plan.added.length} />
            <Count label="Changed" count={plan.updated.length} />
            <Count label="Same" count={plan.unchangedCount} />
            <Count label="To skip" count={skippedRows.length} />
          </View>
        </Card>
      )}
      {plan.added.length + plan.updated.length === 0 && (
        <Banner tone="info" title="Nothing to import" body="No row of this file adds or changes a price." />
      )}
      {notes.length > 0 && <Banner tone="info" title="How the file was read" body={notes.join(' ')} />}
      {unlinkedCount > 0 && (
        <Banner
          tone="warning"
          title={`A new unit unlinks ${formatCount(unlinkedCount, 'price')}`}
          body="Saved jobs keep their prices. New calculations will show “Add price” again."
        />
      )}
    </>
  );
  return (
    <CardList<SkippedRow | PriceChange>
      items={[...skippedRows, ...plan.updated, ...plan.added]}
      getKey={(_row, index) => String(index)}
      header={header}
      renderRow={row => ('reason' in row ? <SkippedLine {...row} /> : <ChangedPrice {...row} />)}
    />
  );
}

function Count({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <View accessible style={styles.count}>
      <Text variant="display" color={count === 0 ? 'secondaryText' : 'text'}>
        {formatNumber(count, 0)}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

function SkippedLine({ lineNumber, reason }: SkippedRow): ReactNode {
  return (
    <ListRow title={`Line ${lineNumber}`} subtitle={reason} trailing={<Badge label="Skipped" color="warning" />} />
  );
}

function describeChange({ item, previousItem }: PriceChange): string {
  if (!previousItem) {
    return item.sku ? `New · SKU ${item.sku}` : 'New';
  }
  const name = previousItem.name === item.name ? '' : `“${previousItem.name}” at `;
  const unit = isSameUnit(previousItem.unit, item.unit) ? '' : ` ${formatPerUnit(previousItem.unit)}`;
  return `Was ${name}${formatUnitPrice(previousItem.priceDollars)}${unit}`;
}

function ChangedPrice(change: PriceChange): ReactNode {
  const { name, priceDollars, unit } = change.item;
  return (
    <ListRow
      title={name}
      subtitle={describeChange(change)}
      trailing={<Amount text={formatUnitPrice(priceDollars)} caption={formatPerUnit(unit)} />}
    />
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  count: { flexGrow: 1 },
});
