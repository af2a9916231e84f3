import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { createSearchEntries, searchPriceBook } from '../../utils/pricing/priceBook';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import { Divider } from '../controls/Card';
import { SearchInput } from '../controls/SearchInput';
import { Text } from '../controls/Text';
import { PriceRow } from './PriceRow';

/** A searchable list of the price book, for a sheet that does not scroll. */
export function PricePicker({
  items,
  onPick,
}: {
  items: PriceBookItem[];
  onPick(item: PriceBookItem): void;
}): ReactNode {
  const [query, setQuery] = useState('');
  const entries = useMemo(() => createSearchEntries(items), [items]);
  return (
    <>
      <SearchInput label="Search prices" query={query} onChange={setQuery} />
      <FlatList
        data={searchPriceBook(entries, query)}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => <PriceRow item={item} onPress={onPick} />}
        ListEmptyComponent={
          <Text color="secondaryText" style={styles.empty}>
            No price matches. Try fewer words, or go back and type a new one.
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ empty: { paddingVertical: SPACING.xl, textAlign: 'center' } });
