import { nanoid } from '@reduxjs/toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { FormScrollView } from '../../components/controls/FormScrollView';
import { Sheet } from '../../components/controls/Sheet';
import { useShowToast } from '../../components/controls/Toast';
import { DiscardQuestion } from '../../components/prices/DiscardQuestion';
import { PriceEffects } from '../../components/prices/PriceEffects';
import { PriceFields } from '../../components/prices/PriceFields';
import { PricePicker } from '../../components/prices/PricePicker';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { deletePrice, savePrice } from '../../context/store/pricesSlice';
import { selectPriceIndex } from '../../context/store/useCalculationContext';
import { SPACING } from '../../context/theme/tokens';
import type { PriceBookItem } from '../../utils/records/priceBookItem';
import {
  createPriceFormValues,
  findDuplicateError,
  isItemLine,
  parsePriceForm,
  type PriceFormErrors,
  type PriceFormValues,
  type PriceTarget,
} from '../../utils/pricing/priceForm';

interface PriceSheetProps {
  initialTarget: PriceTarget;
  /** The sheet opens when it mounts; unmount it from here. */
  onHidden(): void;
}

/** Adds, edits or deletes a price book item. For a line it can also pick an item, and it links the two. */
export function PriceSheet({ initialTarget, onHidden }: PriceSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { items } = useAppSelector(selectPriceIndex);
  const [newId] = useState(() => nanoid());
  const [isVisible, setIsVisible] = useState(true);
  const [view, setView] = useState<'form' | 'picker' | 'discard'>('form');
  const [target, setTarget] = useState(initialTarget);
  const [values, setValues] = useState(() => createPriceFormValues(initialTarget));
  const [errors, setErrors] = useState<PriceFormErrors>({});
  const [isEdited, setIsEdited] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const { lineItem } = initialTarget;
  const parsed = parsePriceForm(values, target, newId);
  const close = (): void => setIsVisible(false);

  const selectItem = useCallback(
    (item?: PriceBookItem) => {
      setTarget({ item, lineItem });
      setValues(createPriceFormValues({ item, lineItem }));
      setErrors({});
      setIsEdited(false);
      setView('form');
    },
    [lineItem],
  );

  function changeValues(changes: Partial<PriceFormValues>): void {
    setValues(current => ({ ...current, ...changes }));
    setErrors(current => Object.fromEntries(Object.entries(current).filter(([key]) => !(key in changes))));
    setIsEdited(true);
  }

  function saveItem(): void {
    const saveErrors = parsed.item ? findDuplicateError(parsed.item, items) : parsed.errors;
    if (saveErrors) {
      // A number input shows its error only once it has lost focus.
      Keyboard.dismiss();
      setErrors(saveErrors);
      if (saveErrors.name ?? saveErrors.price ?? saveErrors.sku) {
        scrollRef.current?.scrollTo({ y: 0 });
      } else {
        scrollRef.current?.scrollToEnd();
      }
    } else if (parsed.item) {
      dispatch(savePrice(parsed.item));
      showToast({ message: `Saved “${parsed.item.name}” to your price book` });
      close();
    }
  }

  function deleteItem(item: PriceBookItem): void {
    dispatch(deletePrice(item.id));
    const undo = (): void => void dispatch(savePrice(item));
    showToast({ message: `Deleted “${item.name}”`, action: { label: 'Undo', onPress: undo } });
    close();
  }

  function requestClose(): void {
    if (view !== 'form') {
      setView('form');
    } else if (isEdited) {
      setView('discard');
    } else {
      close();
    }
  }

  const deletableItem = lineItem ? undefined : target.item;
  const canPickItem = lineItem !== undefined && items.length > 0 && !isItemLine(target);
  const titles = {
    form: initialTarget.item ? 'Edit price' : 'Add price',
    picker: 'Choose from your price book',
    discard: 'Discard your changes?',
  };
  return (
    <Sheet
      isVisible={isVisible}
      title={titles[view]}
      onClose={requestClose}
      onHidden={onHidden}
      isScrollable={view === 'discard'}
    >
      {view === 'form' && (
        <>
          {/* The buttons are outside the scroll view, so that they stay above the keyboard. */}
          <FormScrollView ref={scrollRef} contentContainerStyle={styles.fields}>
            {canPickItem && <Button label="Choose from price book" icon={BookOpen} onPress={() => setView('picker')} />}
            <PriceFields target={target} values={values} errors={errors} onChange={changeValues} />
            <PriceEffects target={target} unit={values.unit} revisedItem={parsed.item} />
          </FormScrollView>
          <ButtonRow>
            {deletableItem && <Button label="Delete" variant="danger" onPress={() => deleteItem(deletableItem)} />}
            <Button label="Cancel" onPress={close} />
            <Button label="Save price" variant="primary" onPress={saveItem} />
          </ButtonRow>
        </>
      )}
      {view === 'picker' && (
        <>
          <PricePicker items={items} onPick={selectItem} />
          <ButtonRow>
            <Button label="Back" onPress={() => setView('form')} />
            {target.item && <Button label="New price" icon={Plus} onPress={() => selectItem()} />}
          </ButtonRow>
        </>
      )}
      {view === 'discard' && <DiscardQuestion onDiscard={close} onKeep={() => setView('form')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
