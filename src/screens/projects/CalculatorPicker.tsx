import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { CalculatorRow } from '../../components/controls/CalculatorRow';
import { Divider } from '../../components/controls/Card';
import { SearchInput } from '../../components/controls/SearchInput';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import type { SheetController } from '../../components/controls/useSheet';
import { searchCalculators } from '../../utils/calculators/registry';

interface CalculatorPickerProps {
  sheet: SheetController;
  /** Runs after the sheet is hidden. */
  onPick(calculatorKey: string): void;
}

export function CalculatorPicker({ sheet, onPick }: CalculatorPickerProps): ReactNode {
  return (
    <Sheet {...sheet.props} title="Add a calculation" isScrollable={false}>
      <CalculatorSearch onPick={calculatorKey => sheet.close(() => onPick(calculatorKey))} />
      <Button variant="plain" label="Cancel" onPress={() => sheet.close()} />
    </Sheet>
  );
}

function CalculatorSearch({ onPick }: Pick<CalculatorPickerProps, 'onPick'>): ReactNode {
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchInput label="Search calculators" query={query} onChange={setQuery} />
      <FlatList
        data={searchCalculators(query).filter(({ kind }) => kind === 'form')}
        keyExtractor={calculator => calculator.key}
        renderItem={({ item }) => <CalculatorRow calculator={item} onPress={() => onPick(item.key)} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<Text color="secondaryText">No calculator found. Try “attic” or “foam”.</Text>}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  /** A fixed height keeps the search field in position while the matches change. */
  list: { height: 440, flexGrow: 0 },
});
