import Search from 'lucide-react-native/icons/search';
import { useLayoutEffect, type ReactNode } from 'react';
import { IconButton } from '../../components/controls/Button';
import { Screen } from '../../components/controls/Screen';
import { CATEGORIES } from '../../utils/calculators/categories';
import { getCategoryCalculators } from '../../utils/calculators/registry';
import { NotFound } from '../navigation/NotFound';
import type { ScreenProps } from '../navigation/routes';
import { CalculatorList } from './CalculatorList';

export function CategoryScreen({ navigation, route }: ScreenProps<'Category'>): ReactNode {
  const category = CATEGORIES.find(({ key }) => key === route.params.categoryKey);
  useLayoutEffect(() => {
    navigation.setOptions({
      title: category?.title ?? 'Calculators',
      headerRight: () => (
        <IconButton icon={Search} label="Search calculators" onPress={() => navigation.navigate('Search')} />
      ),
    });
  }, [navigation, category]);

  if (!category) {
    return <NotFound subject="Category" />;
  }
  return (
    <Screen>
      <CalculatorList calculators={getCategoryCalculators(category.key)} />
    </Screen>
  );
}
