import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Divider } from './Card';
import { Swatch, type Option } from './Chips';
import { Icon } from './Icon';
import { SearchInput } from './SearchInput';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { SheetController } from './useSheet';

/** A longer list gets a search box. */
const MAX_UNSEARCHED_OPTION_COUNT = 20;

interface OptionSheetProps<Value extends string> {
  sheet: SheetController;
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** A single choice among many options. `onChange` runs after the sheet is hidden, so it may open another. */
export function OptionSheet<Value extends string>({
  sheet,
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const matches = normalizedQuery
    ? options.filter(({ label }) => label.toLowerCase().includes(normalizedQuery))
    : options;

  function clearQuery(): void {
    setQuery('');
    sheet.props.onHidden();
  }

  return (
    <Sheet {...sheet.props} onHidden={clearQuery} title={title} isScrollable={false}>
      {options.length > MAX_UNSEARCHED_OPTION_COUNT && <SearchInput label="Search" query={query} onChange={setQuery} />}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        ListEmptyComponent={<Text color="secondaryText">Nothing matches your search.</Text>}
        extraData={value}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        keyExtractor={option => option.value}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: option }) => (
          <Touchable
            role="radio"
            aria-checked={option.value === value}
            onPress={() => sheet.close(() => onChange(option.value))}
            style={styles.row}
          >
            {option.color && <Swatch color={option.color} />}
            <View style={styles.text}>
              <Text variant="label">{option.label}</Text>
              {option.description ? <Text variant="caption">{option.description}</Text> : null}
            </View>
            {option.value === value && <Icon glyph={Check} color="accentText" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.sm, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
