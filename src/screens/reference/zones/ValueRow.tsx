import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/controls/ListRow';
import { Text } from '../../../components/controls/Text';

interface ValueRowProps {
  title: string;
  subtitle?: string;
  /** Undefined shows "Choose". */
  value: string | undefined;
  onPress(): void;
}

/** A row that shows a setting's value, and opens its picker. */
export function ValueRow({ value, ...rowProps }: ValueRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Text variant="strong" color={value ? 'text' : 'accentText'} style={styles.value}>
          {value ?? 'Choose'}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%', textAlign: 'right' } });
