import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Sheet } from '../../components/controls/Sheet';
import { NumberInput } from '../../components/fields/NumberInput';
import { TextInputField } from '../../components/fields/TextInputField';
import { DiscardQuestion } from '../../components/prices/DiscardQuestion';
import { useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import type { FieldValue, NumberField } from '../../utils/forms/fields';
import { parseNumberField } from '../../utils/forms/parseNumberField';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import type { ManualItem } from '../../utils/projects/shoppingList';
import { formatText } from '../../utils/units/format';

const MIN_INPUT_WIDTH = 110;
const QUANTITY_FIELD: NumberField = { kind: 'number', key: 'quantity', label: 'Quantity', unit: 'number', min: 0.01 };

interface ManualItemSheetProps {
  onAdd(item: ManualItem): void;
  /** The sheet opens when it mounts; unmount it from here. */
  onHidden(): void;
}

export function ManualItemSheet({ onAdd, onHidden }: ManualItemSheetProps): ReactNode {
  const [isVisible, setIsVisible] = useState(true);
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [name, setName] = useState('');
  const [quantity, setQuantity] = useState<FieldValue>(1);
  const [unit, setUnit] = useState('');
  const cellStyle = { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH * useFontScale() };
  const parsedQuantity = parseNumberField(QUANTITY_FIELD, quantity);
  const hasName = name.trim() !== '';
  const close = (): void => setIsVisible(false);

  function addItem(): void {
    // The button stays pressable while the sheet slides out.
    if (!isVisible) {
      return;
    }
    if (hasName && parsedQuantity.ok && parsedQuantity.value !== undefined) {
      onAdd({ name: name.trim(), quantity: parsedQuantity.value, unit: unit.trim() });
      close();
    } else {
      Keyboard.dismiss();
      setIsSubmitted(true);
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={isAskingToDiscard ? 'Discard this item?' : 'Add an item'}
      onClose={hasName ? () => setIsAskingToDiscard(!isAskingToDiscard) : close}
      onHidden={onHidden}
    >
      {isAskingToDiscard ? (
        <DiscardQuestion onDiscard={close} onKeep={() => setIsAskingToDiscard(false)} />
      ) : (
        <>
          <TextInputField
            label="Item"
            value={name}
            onChangeText={setName}
            error={isSubmitted && !hasName ? 'Type what to buy' : undefined}
            placeholder="Dust masks"
            maxLength={MAX_NAME_LENGTH}
            autoFocus
          />
          <View style={styles.row}>
            <View style={cellStyle}>
              <NumberInput
                field={QUANTITY_FIELD}
                value={quantity}
                onChange={setQuantity}
                error={parsedQuantity.ok ? undefined : formatText(parsedQuantity.message, 'us')}
              />
            </View>
            <View style={cellStyle}>
              <TextInputField
                label="Unit (optional)"
                value={unit}
                onChangeText={setUnit}
                placeholder="box"
                maxLength={MAX_NAME_LENGTH}
                autoCapitalize="none"
              />
            </View>
          </View>
          <ButtonRow>
            <Button label="Cancel" onPress={close} />
            <Button label="Add to list" variant="primary" onPress={addItem} />
          </ButtonRow>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
