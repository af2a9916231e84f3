import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <Text variant="display" role="heading" style={styles.centered}>
        {title}
      </Text>
      <Text color="secondaryText" style={[styles.centered, styles.message]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xl,
    paddingBottom: 96,
    gap: SPACING.md,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.sm },
  centered: { textAlign: 'center' },
  message: { marginBottom: SPACING.md },
});
