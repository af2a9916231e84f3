import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { LineItem } from '../../utils/calculators/estimate';
import type { PriceTarget } from '../../utils/pricing/priceForm';
import { createPriceIndex, priceLineItem } from '../../utils/pricing/priceLineItems';
import { formatUnitPrice, getUnitConversion, isSameUnit } from '../../utils/pricing/priceUnits';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import { formatCents, formatCount } from '../../utils/units/format';
import { toQuantity } from '../../utils/units/quantity';
import { Banner } from '../controls/Banner';
import { Text } from '../controls/Text';
import { WrappingRow } from '../controls/WrappingRow';

interface PriceEffectsProps {
  target: PriceTarget;
  unit: string;
  /** The item that saving would store. Undefined while the form is invalid. */
  revisedItem?: PriceBookItem;
}

/** What saving the price form will do: the cost of the line, and the effect on the item's other products. */
export function PriceEffects({ target: { item, lineItem }, unit, revisedItem }: PriceEffectsProps): ReactNode {
  const otherLinkCount = item?.links.filter(({ productKey }) => productKey !== lineItem?.productKey).length ?? 0;
  const otherProducts = formatCount(otherLinkCount, lineItem ? 'other product' : 'product');
  const isUnitChanged = item !== undefined && !isSameUnit(item.unit, unit);
  return (
    <>
      {lineItem && <LineCost lineItem={lineItem} revisedItem={revisedItem} />}
      {otherLinkCount > 0 && isUnitChanged && (
        <Banner
          tone="warning"
          title={`A new unit unlinks ${otherProducts}`}
          body="Saved jobs keep their prices. New calculations will show “Add price” again."
        />
      )}
      {otherLinkCount > 0 && lineItem && !isUnitChanged && (
        <Text variant="caption">{`This price is also used for ${otherProducts}.`}</Text>
      )}
    </>
  );
}

function LineCost({ lineItem, revisedItem }: { lineItem: LineItem; revisedItem?: PriceBookItem }): ReactNode {
  const styles = useStyles();
  const formatText = useFormatText();
  const { name, quantity, unit, packageAreaSqFt = 0 } = lineItem;
  const { unitPriceDollars, totalCents } = priceLineItem(lineItem, createPriceIndex(revisedItem ? [revisedItem] : []));
  const isConvertedByArea = revisedItem !== undefined && getUnitConversion(revisedItem.unit, lineItem) === 'by-area';
  return (
    <View accessible style={styles.box}>
      <WrappingRow
        trailing={
          <Text variant="figure" color={totalCents === null ? 'secondaryText' : 'text'}>
            {totalCents === null ? '—' : formatCents(totalCents)}
          </Text>
        }
      >
        <Text variant="captionStrong">{name}</Text>
        <Text variant="caption">
          {formatText(toQuantity(quantity, unit))}
          {unitPriceDollars !== null && ` × ${formatUnitPrice(unitPriceDollars)}`}
          {isConvertedByArea && ` · ${formatText(toQuantity(packageAreaSqFt, 'sqFt'))} per ${unit}`}
        </Text>
      </WrappingRow>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  box: {
    flexDirection: 'row',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
