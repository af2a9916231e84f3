import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { CardList } from '../../components/controls/CardList';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconTile } from '../../components/controls/Icon';
import { SearchInput } from '../../components/controls/SearchInput';
import { Text } from '../../components/controls/Text';
import { PriceRow } from '../../components/prices/PriceRow';
import { createSearchEntries, searchPriceBook } from '../../utils/pricing/priceBook';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import { formatCount, formatNumber } from '../../utils/units/format';

export function PriceList({ items, onEdit }: { items: PriceBookItem[]; onEdit(item: PriceBookItem): void }): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const entries = useMemo(() => createSearchEntries(items), [items]);
  const matches = useMemo(() => searchPriceBook(entries, deferredQuery), [entries, deferredQuery]);
  const matchPrefix = matches.length < items.length ? `${formatNumber(matches.length, 0)} of ` : '';
  return (
    <>
      <SearchInput label="Search prices" query={query} onChange={setQuery} />
      <CardList
        items={matches}
        // Rows hold no state, so index keys let a search reuse the mounted rows.
        getKey={(_, index) => String(index)}
        renderRow={item => <PriceRow item={item} onPress={onEdit} />}
        header={<Text variant="caption">{matchPrefix + formatCount(items.length, 'price')}</Text>}
        empty={
          <EmptyState
            illustration={<IconTile glyph={SearchX} color="secondaryText" size={72} />}
            title="No price found"
            message="Try fewer words, or add it as a new price."
          />
        }
      />
    </>
  );
}
