import type { ReactNode } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Text } from '../controls/Text';
import { FieldError } from './FieldText';
import { InputBox } from './InputBox';

interface TextInputFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A labeled free-text input. */
export function TextInputField({ label, hint, error, ...props }: TextInputFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="caption">{label}</Text>
      <InputBox label={label} hasError={error !== undefined} {...props} />
      {error === undefined && hint ? <Text variant="caption">{hint}</Text> : <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
