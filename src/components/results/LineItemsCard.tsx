import type { ReactNode } from 'react';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { LineItem } from '../../utils/calculators/estimate';
import { toQuantity } from '../../utils/units/quantity';
import { ListCard } from '../controls/Card';
import { ListRow } from '../controls/ListRow';
import { FigureText } from './FigureText';
import { memoizeByContent } from './memoizeByContent';

export function LineItemsCard({ lineItems }: { lineItems: LineItem[] }): ReactNode {
  return (
    <ListCard>
      {lineItems.map(lineItem => (
        <LineItemRow key={lineItem.productKey} lineItem={lineItem} />
      ))}
    </ListCard>
  );
}

const LineItemRow = memoizeByContent(function LineItemRow({
  lineItem: { name, note, quantity, unit },
}: {
  lineItem: LineItem;
}): ReactNode {
  const formatText = useFormatText();
  return (
    <ListRow
      title={name}
      subtitle={note && formatText(note)}
      trailing={<FigureText value={toQuantity(quantity, unit)} />}
    />
  );
});
