import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Screen } from '../../components/controls/Screen';
import { ImportSummary } from '../../components/prices/ImportSummary';
import type { PriceImport } from '../../utils/pricing/planPriceImport';
import { formatCount } from '../../utils/units/format';

interface ImportViewProps {
  priceImport: PriceImport;
  onApply(): void;
  onClose(): void;
}

/** Replaces the price list instead of opening a sheet: iOS cannot present a modal while the file picker closes. */
export function ImportView({ priceImport, onApply, onClose }: ImportViewProps): ReactNode {
  usePreventRemove(true, onClose);
  const changeCount = priceImport.plan.added.length + priceImport.plan.updated.length;
  const footer =
    priceImport.isApplied || changeCount === 0 ? (
      <Button label="Done" variant="primary" onPress={onClose} />
    ) : (
      <ButtonRow>
        <Button label="Cancel" onPress={onClose} />
        <Button label={`Import ${formatCount(changeCount, 'price')}`} variant="primary" onPress={onApply} />
      </ButtonRow>
    );
  return (
    <Screen isScrollable={false} footer={footer}>
      <ImportSummary priceImport={priceImport} />
    </Screen>
  );
}
