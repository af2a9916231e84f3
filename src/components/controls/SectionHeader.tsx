import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Text } from './Text';

/** A heading above a card. `action` is a link button, whose touch target overlaps the spacing around the row. */
export const SectionHeader = memo(function SectionHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      <Text variant="heading" role="heading" style={styles.title}>
        {title}
      </Text>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -SPACING.md, flexShrink: 1 },
});
