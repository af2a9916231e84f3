import { memo, useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Text } from '../controls/Text';

/** The title of a choice, list or area, with an optional link or figure beside it. */
export const FieldTitle = memo(function FieldTitle({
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
      <TitleText label={label} hint={hint} />
      {accessory}
    </View>
  );
});

const TitleText = memo(function TitleText({ label, hint }: { label: string; hint?: string }): ReactNode {
  return (
    <View style={styles.text}>
      <Text variant="strong">{label}</Text>
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
});

/** Announces its message, which `role="alert"` alone does not on a phone. */
export function FieldError({ message, style }: { message?: string; style?: StyleProp<TextStyle> }): ReactNode {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Text role="alert" variant="caption" color="danger" style={style}>
      {message}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
