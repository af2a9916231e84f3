import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { SheetController } from './useSheet';

export interface SheetAction {
  label: string;
  icon: IconGlyph;
  /** Runs after the sheet is hidden. */
  onPress(): void;
  isDestructive?: boolean;
  accessory?: ReactNode;
}

/** A menu of actions. */
export function ActionSheet({
  sheet,
  title,
  actions,
}: {
  sheet: SheetController;
  title: string;
  actions: SheetAction[];
}): ReactNode {
  return (
    <Sheet {...sheet.props} title={title}>
      <View>
        {actions.map(({ label, icon, onPress, isDestructive, accessory }) => (
          <Touchable key={label} onPress={() => sheet.close(onPress)} style={styles.row}>
            <Icon glyph={icon} color={isDestructive ? 'danger' : 'secondaryText'} />
            <Text variant="label" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
              {label}
            </Text>
            {accessory}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
