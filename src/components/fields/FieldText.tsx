import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Text } from '../controls/Text';

/** The title of a choice, list or area, with an optional link or figure beside it. */
export function FieldTitle({
  label,
  hint,
  accessory,
}: {
  label: string;
  hint?: string;
  accessory?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </View>
      {accessory}
    </View>
  );
}

/** Announces its message, which `role="alert"` alone does not on a phone. */
export function FieldError({ message }: { message?: string }): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Text role="alert" variant="caption" color="danger">
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
