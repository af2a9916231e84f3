import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useInputRegistry, type FocusedInput } from './KeyboardToolbarContext';

export const SIGN_KEY = '±';
export const LENGTH_KEYS = ["'", '"', '-', '/', '½'];

const KEY_LABELS: Record<string, string> = {
  "'": 'Feet',
  '"': 'Inches',
  '-': 'Hyphen',
  '/': 'Slash',
  '½': 'One half',
  [SIGN_KEY]: 'Plus or minus',
};

/** The keys that the phone's decimal keyboard lacks, and Next. */
export const KeyboardToolbar = memo(function KeyboardToolbar({ input }: { input: FocusedInput }): ReactNode {
  const styles = useStyles();
  const registry = useInputRegistry();
  const hasRoomForDone = input.keys.length < LENGTH_KEYS.length;
  return (
    <View testID="keyboard-toolbar" style={styles.toolbar}>
      {input.keys.map(key => (
        <Touchable key={key} aria-label={KEY_LABELS[key]} onPress={() => input.pressKey(key)} style={styles.key}>
          <Text variant="figure" maxFontSizeMultiplier={1.3}>
            {key}
          </Text>
        </Touchable>
      ))}
      {hasRoomForDone && (
        <Touchable onPress={Keyboard.dismiss} style={styles.key}>
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            Done
          </Text>
        </Touchable>
      )}
      <Touchable onPress={() => void registry?.focusNext(input.element)} style={styles.key}>
        <Text variant="strong" color="accentText" maxFontSizeMultiplier={1.3}>
          Next
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createUseStyles(colors => ({
  toolbar: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xs },
  key: {
    flex: 1,
    maxWidth: 96,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
}));
