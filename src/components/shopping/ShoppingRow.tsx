import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { formatItemQuantity } from '../../utils/projects/shoppingList';
import type { ShoppingItem } from '../../utils/records/shoppingItem';
import { IconButton } from '../controls/Button';
import { CheckRow } from '../controls/CheckRow';
import { Text } from '../controls/Text';

interface ShoppingRowProps {
  item: ShoppingItem;
  onCheck(item: ShoppingItem, isChecked: boolean): void;
  onDelete(item: ShoppingItem): void;
}

export const ShoppingRow = memo(function ShoppingRow({ item, onCheck, onDelete }: ShoppingRowProps): ReactNode {
  const color = item.isChecked ? 'secondaryText' : 'text';
  return (
    <View style={styles.row}>
      <View style={styles.check}>
        <CheckRow isChecked={item.isChecked} onChange={isChecked => onCheck(item, isChecked)}>
          <View style={styles.text}>
            <Text variant="label" color={color} style={item.isChecked && styles.checked}>
              {item.name}
            </Text>
            <Text variant="figure" color={color}>
              {formatItemQuantity(item)}
            </Text>
          </View>
        </CheckRow>
      </View>
      <IconButton icon={X} label={`Delete ${item.name}`} color="secondaryText" onPress={() => onDelete(item)} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  check: { flex: 1 },
  text: { paddingVertical: SPACING.md },
  checked: { textDecorationLine: 'line-through' },
});
