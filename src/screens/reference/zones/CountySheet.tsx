import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Divider } from '../../../components/controls/Card';
import { ListRow } from '../../../components/controls/ListRow';
import { SearchInput } from '../../../components/controls/SearchInput';
import { Sheet } from '../../../components/controls/Sheet';
import { Text } from '../../../components/controls/Text';
import type { SheetController } from '../../../components/controls/useSheet';
import {
  getCountyZone,
  hasSingleZone,
  OTHER_COUNTIES,
  searchCounties,
  searchStates,
  type County,
} from '../../../utils/codes/counties';
import type { CodeEdition } from '../../../utils/data/codeMinimums';
import { STATES, type StateCode } from '../../../utils/data/countyZones';

interface CountySheetProps {
  sheet: SheetController;
  edition: CodeEdition;
  onChoose(county: County): void;
}

interface PickerRow {
  title: string;
  subtitle?: string;
  /** Present on a row that ends the choice. */
  county?: County;
  stateCode: StateCode;
}

/** Asks for the state, then for the county unless the state has a single zone. */
export function CountySheet({ sheet, edition, onChoose }: CountySheetProps): ReactNode {
  const [stateCode, setStateCode] = useState<StateCode>();
  const [query, setQuery] = useState('');

  function showState(nextStateCode: StateCode | undefined): void {
    setStateCode(nextStateCode);
    setQuery('');
  }

  function chooseRow(row: PickerRow): void {
    if (row.county) {
      onChoose(row.county);
      sheet.close();
    } else {
      showState(row.stateCode);
    }
  }

  return (
    <Sheet
      {...sheet.props}
      onHidden={() => showState(undefined)}
      title={stateCode ? `County in ${STATES[stateCode].name}` : 'State'}
      isScrollable={false}
    >
      <SearchInput label={stateCode ? 'Search counties' : 'Search states'} query={query} onChange={setQuery} />
      <FlatList
        key={stateCode}
        data={stateCode ? listCountyRows(stateCode, query) : listStateRows(query)}
        keyExtractor={row => row.title}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="secondaryText">
            No state matches. Outside the 50 states and DC, choose the climate zone yourself.
          </Text>
        }
        style={styles.list}
        renderItem={({ item: row }) => (
          <ListRow
            title={row.title}
            subtitle={row.subtitle}
            trailing={row.county && <Text color="secondaryText">{`Zone ${getCountyZone(row.county, edition)}`}</Text>}
            hasChevron={!row.county}
            onPress={() => chooseRow(row)}
          />
        )}
      />
      <ButtonRow>
        {stateCode && <Button label="Change state" onPress={() => showState(undefined)} />}
        <Button label="Cancel" onPress={() => sheet.close()} />
      </ButtonRow>
    </Sheet>
  );
}

function listStateRows(query: string): PickerRow[] {
  return searchStates(query).map(stateCode => ({
    title: STATES[stateCode].name,
    stateCode,
    county: hasSingleZone(stateCode) ? { stateCode, name: OTHER_COUNTIES } : undefined,
  }));
}

function listCountyRows(stateCode: StateCode, query: string): PickerRow[] {
  const namedRows = searchCounties(stateCode, query).map(county => ({ title: county.name, stateCode, county }));
  const defaultRow = {
    title: 'Any other county',
    subtitle:
      namedRows.length > 0
        ? 'Only counties in another zone are listed'
        : `“${query.trim()}” belongs here, if it is spelled right`,
    stateCode,
    county: { stateCode, name: OTHER_COUNTIES },
  };
  return query === '' ? [defaultRow, ...namedRows] : [...namedRows, defaultRow];
}

/** A constant height keeps the search field still while the matches change. */
const styles = StyleSheet.create({ list: { height: 420, flexShrink: 1 } });
