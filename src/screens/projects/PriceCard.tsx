import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Divider } from '../../components/controls/Card';
import { NumberInput } from '../../components/fields/NumberInput';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { NumberField } from '../../utils/forms/fields';
import { convertMarginToMarkupPct, convertMarkupToMarginPct } from '../../utils/pricing/markup';
import type { ProjectTotals } from '../../utils/pricing/projectTotals';
import type { Project } from '../../utils/records/project';
import { toQuantity } from '../../utils/units/quantity';
import { removeFloatError } from '../../utils/units/rounding';
import { AmountRow } from './AmountRow';
import { useStoredNumber } from './useStoredNumber';

const PERCENT_FIELD = { kind: 'number', unit: 'percent', min: 0, isOptional: true } as const;
/** The two maximums are equivalent: a markup of 900% is a margin of 90%. */
const MARKUP_FIELD: NumberField = { ...PERCENT_FIELD, key: 'markupPct', label: 'Markup', max: 900 };
const MARGIN_FIELD: NumberField = { ...PERCENT_FIELD, key: 'marginPct', label: 'Margin', max: 90 };

interface PriceCardProps {
  project: Project;
  totals: ProjectTotals;
  onChangeMarkup(markupPct: number): void;
}

/** Markup beside margin, and the steps from cost to total. */
export function PriceCard({ project: { markupPct, quote }, totals, onChangeMarkup }: PriceCardProps): ReactNode {
  const formatText = useFormatText();
  const formatPercent = (percent: number): string => formatText(toQuantity(percent, 'percent'));
  const taxRate = formatText(toQuantity(quote.taxPct, 'taxPercent'));
  const markupInput = useStoredNumber(MARKUP_FIELD, markupPct, percent => {
    onChangeMarkup(percent ?? 0);
    return percent ?? 0;
  });
  const marginInput = useStoredNumber(MARGIN_FIELD, convertMarkupToMarginPct(markupPct), percent => {
    const nextMarkupPct = removeFloatError(convertMarginToMarkupPct(percent ?? 0));
    onChangeMarkup(nextMarkupPct);
    return convertMarkupToMarginPct(nextMarkupPct);
  });
  return (
    <Card testID="project-price">
      <View style={styles.inputs}>
        <View style={styles.input}>
          <NumberInput {...markupInput} hint="On top of cost" />
        </View>
        <View style={styles.input}>
          <NumberInput {...marginInput} hint="Share of the price" />
        </View>
      </View>
      <Divider />
      <View style={styles.amounts}>
        {totals.materialTaxCents > 0 && (
          <>
            <AmountRow label="Cost before tax" cents={totals.costCents - totals.materialTaxCents} />
            <AmountRow label={`Tax on materials, ${taxRate}`} cents={totals.materialTaxCents} />
          </>
        )}
        <AmountRow label="Your cost" cents={totals.costCents} />
        <AmountRow label={`Markup, ${formatPercent(markupPct)}`} cents={totals.markupCents} />
        {totals.discountCents > 0 && <AmountRow label="Discount" cents={-totals.discountCents} />}
        {totals.salesTaxCents > 0 && <AmountRow label={`Sales tax, ${taxRate}`} cents={totals.salesTaxCents} />}
        <AmountRow label="Total" cents={totals.totalCents} isTotal />
        {totals.depositCents > 0 && (
          <AmountRow label={`Deposit, ${formatPercent(quote.depositPct)}`} cents={totals.depositCents} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', gap: SPACING.sm },
  input: { flex: 1 },
  amounts: { gap: SPACING.sm },
});
