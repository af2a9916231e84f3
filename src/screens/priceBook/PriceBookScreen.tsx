import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useLayoutEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { ActionSheet, type SheetAction } from '../../components/controls/ActionSheet';
import { ProBadge } from '../../components/controls/Badge';
import { Button, IconButton } from '../../components/controls/Button';
import { EmptyState } from '../../components/controls/EmptyState';
import { FailureBanner } from '../../components/controls/FailureBanner';
import { Screen } from '../../components/controls/Screen';
import { useSheet } from '../../components/controls/useSheet';
import { PriceBookDrawing } from '../../components/prices/PriceBookDrawing';
import { useAppSelector } from '../../context/store/hooks';
import { selectPriceIndex } from '../../context/store/useCalculationContext';
import { useColors } from '../../context/theme/ThemeContext';
import type { PriceTarget } from '../../utils/pricing/priceForm';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import type { ScreenProps } from '../navigation/routes';
import { useRequirePro } from '../purchases/UpgradePrompt';
import { ImportView } from './ImportView';
import { PriceList } from './PriceList';
import { PriceSheet } from './PriceSheet';
import { usePriceBookCsv } from './usePriceBookCsv';

export function PriceBookScreen({ navigation }: ScreenProps<'PriceBook'>): ReactNode {
  const colors = useColors();
  const { items } = useAppSelector(selectPriceIndex);
  const isPro = useAppSelector(state => state.entitlement.pro);
  const requirePro = useRequirePro();
  const csv = usePriceBookCsv();
  const menu = useSheet();
  const [target, setTarget] = useState<PriceTarget>();
  const editItem = useCallback((item: PriceBookItem) => setTarget({ item }), []);
  const isImporting = csv.priceImport !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: isImporting ? 'Import prices' : 'Price book',
      headerRight: () =>
        !isImporting && <IconButton icon={Ellipsis} label="More" onPress={menu.open} isDisabled={csv.isBusy} />,
    });
  }, [navigation, menu, isImporting, csv.isBusy]);

  if (csv.priceImport) {
    return <ImportView priceImport={csv.priceImport} onApply={csv.applyImport} onClose={csv.dismiss} />;
  }

  const isEmpty = items.length === 0;
  const proBadge = isPro ? undefined : <ProBadge />;
  const importCsv = (): void => requirePro('csv', () => void csv.chooseFile());
  const exportCsv = (): void => requirePro('csv', () => void csv.exportFile());
  const actions: SheetAction[] = [
    { label: 'Import CSV', icon: FileDown, accessory: proBadge, onPress: importCsv },
    ...(isEmpty ? [] : [{ label: 'Export CSV', icon: Share, accessory: proBadge, onPress: exportCsv }]),
  ];
  const addButton = <Button label="Add a price" icon={Plus} variant="primary" onPress={() => setTarget({})} />;
  return (
    <>
      <Screen isScrollable={isEmpty} footer={isEmpty ? undefined : addButton}>
        {csv.failure && <FailureBanner failure={csv.failure} onDismiss={csv.dismiss} />}
        {csv.isBusy && !isEmpty && <ActivityIndicator aria-label="Working on the file" color={colors.secondaryText} />}
        {isEmpty ? (
          <EmptyState
            illustration={<PriceBookDrawing />}
            title="Add your first price"
            message="Enter what you pay once. Every calculation and quote uses it from then on."
          >
            {addButton}
            <Button label="Import CSV" accessory={proBadge} isBusy={csv.isBusy} onPress={importCsv} />
          </EmptyState>
        ) : (
          <PriceList items={items} onEdit={editItem} />
        )}
      </Screen>
      <ActionSheet sheet={menu} title="Price book" actions={actions} />
      {target && <PriceSheet initialTarget={target} onHidden={() => setTarget(undefined)} />}
    </>
  );
}
