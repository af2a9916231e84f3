import { useContext, useRef, useState, type ReactNode, type RefObject } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { ColorSchemeContext, createUseStyles, useColors } from '../../context/theme/ThemeContext';
import {
  FONTS,
  MAX_COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../context/theme/tokens';
import { useAutoFocus } from '../controls/AutoFocusContext';
import { useRevealInput } from '../controls/FormScrollView';
import { Text } from '../controls/Text';

interface InputBoxProps extends TextInputProps {
  ref?: RefObject<TextInput | null>;
  label: string;
  prefix?: string;
  suffix?: string;
  hasError?: boolean;
}

/** The bordered box around every text input, with its focus and error states. */
export function InputBox({
  ref,
  label,
  prefix,
  suffix,
  hasError,
  autoFocus,
  onFocus,
  onBlur,
  style,
  ...props
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useContext(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const canAutoFocus = useAutoFocus(inputRef, autoFocus);
  const revealInput = useRevealInput();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {prefix ? <Text color="secondaryText">{prefix}</Text> : null}
      <TextInput
        ref={inputRef}
        aria-label={label}
        autoFocus={canAutoFocus}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accentText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={event => {
          setIsFocused(true);
          revealInput(inputRef.current);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {suffix ? (
        <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 18,
    color: colors.text,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    textAlignVertical: 'top',
  },
}));
