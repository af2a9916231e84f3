import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/controls/Text';
import { SPACING } from '../../context/theme/tokens';
import { formatCents } from '../../utils/units/format';

export function AmountRow({ label, cents, isTotal }: { label: string; cents: number; isTotal?: boolean }): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'secondaryText'} style={styles.label}>
        {label}
      </Text>
      <Text variant={isTotal ? 'figure' : 'label'}>{formatCents(cents)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'baseline',
    columnGap: SPACING.md,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
});
