import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Banner } from './Banner';
import { Button } from './Button';

export interface Failure {
  title: string;
  message: string;
  retry: { label: string; onPress(): void };
}

/** Says why an action failed and offers it again. Unlike a toast, it stays until it is dismissed. */
export function FailureBanner({ failure, onDismiss }: { failure: Failure; onDismiss(): void }): ReactNode {
  const { title, message, retry } = failure;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);
  return (
    <Banner tone="danger" title={title} body={message}>
      <View style={styles.actions}>
        <Button variant="link" label={retry.label} onPress={retry.onPress} style={styles.retry} />
        <Button variant="link" label="Dismiss" onPress={onDismiss} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl, marginBottom: -SPACING.md },
  retry: { maxWidth: '100%' },
});
