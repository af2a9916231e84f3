import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/controls/EmptyState';
import { IconTile } from '../../components/controls/Icon';
import { Screen } from '../../components/controls/Screen';
import { SearchInput } from '../../components/controls/SearchInput';
import { searchCalculators } from '../../utils/calculators/registry';
import { CalculatorList } from './CalculatorList';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const calculators = searchCalculators(query);
  return (
    <Screen>
      <SearchInput label="Search calculators" query={query} onChange={setQuery} autoFocus />
      {calculators.length > 0 ? (
        <CalculatorList calculators={calculators} />
      ) : (
        <EmptyState
          illustration={<IconTile glyph={SearchX} color="secondaryText" size={72} />}
          title="No calculator found"
          message="Try a part of the house, like “attic”, or a material, like “foam”."
        />
      )}
    </Screen>
  );
}
