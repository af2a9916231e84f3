import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { Divider } from './Card';

interface CardListProps<Item> {
  items: Item[];
  getKey(item: Item, index: number): string;
  renderRow(item: Item): ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  empty?: ReactElement;
}

/** A virtualized `ListCard`. Place it in a `Screen` that is not scrollable. */
export function CardList<Item>({ items, getKey, renderRow, header, empty }: CardListProps<Item>): ReactNode {
  const styles = useStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createUseStyles(colors => ({
  content: { flexGrow: 1, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  row: { backgroundColor: colors.surface, paddingHorizontal: SPACING.lg },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
}));
