import type { ReactNode } from 'react';
import type { CalculatorListing, CategoryKey } from '../../utils/calculators/calculator';
import type { ColorName } from '../../utils/colors';
import { CALCULATOR_ICONS } from './calculatorIcons';
import { IconTile } from './Icon';
import { ListRow } from './ListRow';

export const CATEGORY_COLORS: Record<CategoryKey, ColorName> = {
  envelope: 'accentText',
  materials: 'info',
  performance: 'success',
  business: 'warning',
};

export function CalculatorRow({ calculator, onPress }: { calculator: CalculatorListing; onPress(): void }): ReactNode {
  const { title, description, icon, category } = calculator;
  return (
    <ListRow
      title={title}
      subtitle={description}
      leading={<IconTile glyph={CALCULATOR_ICONS[icon]} color={CATEGORY_COLORS[category]} />}
      onPress={onPress}
    />
  );
}
