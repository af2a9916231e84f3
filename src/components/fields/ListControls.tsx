import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import type { FormValues, ListField } from '../../utils/forms/fields';
import { Button, IconButton } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { Text } from '../controls/Text';

/** The controls that add and remove a list's rows. Their handlers must be stable, or a keystroke renders them. */

interface AddRowProps {
  isDisabled: boolean;
  onAdd(values: FormValues): void;
}

export const AddButton = memo(function AddButton({
  rowLabel,
  isDisabled,
  onAdd,
}: AddRowProps & { rowLabel: string }): ReactNode {
  return (
    <Button
      variant="link"
      icon={Plus}
      label={`Add ${rowLabel}`}
      isDisabled={isDisabled}
      onPress={() => onAdd({})}
      style={styles.addButton}
    />
  );
});

export const PresetButtons = memo(function PresetButtons({
  presets,
  isDisabled,
  onAdd,
}: AddRowProps & { presets: NonNullable<ListField['rowPresets']> }): ReactNode {
  return (
    <ButtonRow>
      {presets.map(({ label, values }) => (
        <Button key={label} icon={Plus} label={label} isDisabled={isDisabled} onPress={() => onAdd(values)} />
      ))}
    </ButtonRow>
  );
});

interface RowProps {
  rowLabel: string;
  index: number;
  /** Undefined while the list is at its minimum length. */
  onRemove?(index: number): void;
}

export const RemoveButton = memo(function RemoveButton({ rowLabel, index, onRemove }: RowProps): ReactNode {
  return (
    onRemove && (
      <IconButton
        icon={X}
        label={`Remove ${rowLabel} ${index + 1}`}
        color="secondaryText"
        onPress={() => onRemove(index)}
        style={styles.removeButton}
      />
    )
  );
});

export const RowHeader = memo(function RowHeader(props: RowProps): ReactNode {
  const { rowLabel, index } = props;
  return (
    <View style={styles.rowHeader}>
      <Text variant="captionStrong" color="secondaryText" style={styles.rowTitle}>
        {`${rowLabel.charAt(0).toUpperCase()}${rowLabel.slice(1)} ${index + 1}`}
      </Text>
      <RemoveButton {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  rowTitle: { flex: 1 },
  rowHeader: { minHeight: 40, flexDirection: 'row', alignItems: 'center' },
  removeButton: { marginRight: -SPACING.md },
  addButton: { marginVertical: -SPACING.md },
});
