import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import { memo, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { Icon } from '../controls/Icon';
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

/** The keys that the phone's decimal keyboard lacks, Done and Next. */
export const KeyboardToolbar = memo(function KeyboardToolbar({ input }: { input: FocusedInput }): ReactNode {
  const styles = useStyles();
  const registry = useInputRegistry();
  const hasRoomForLabel = input.keys.length < LENGTH_KEYS.length;
  return (
    <View testID="keyboard-toolbar" style={styles.toolbar}>
      {input.keys.map(key => (
        <Touchable key={key} aria-label={KEY_LABELS[key]} onPress={() => input.pressKey(key)} style={styles.key}>
          <Text variant="figure" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {key}
          </Text>
        </Touchable>
      ))}
      <Touchable aria-label="Done" onPress={Keyboard.dismiss} style={styles.key}>
        {hasRoomForLabel ? (
          <Text variant="strong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            Done
          </Text>
        ) : (
          <Icon glyph={KeyboardOff} size={22} />
        )}
      </Touchable>
      <Touchable onPress={() => void registry?.focusNext(input.element)} style={[styles.key, styles.nextKey]}>
        <Text variant="strong" color="accentText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          Next
        </Text>
      </Touchable>
    </View>
  );
});

const useStyles = createUseStyles(colors => ({
  toolbar: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.xs, marginHorizontal: -SPACING.sm },
  nextKey: { minWidth: 52 },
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
