import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useContext, useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { ColorSchemeContext, createUseStyles, useColors } from '../../context/theme/ThemeContext';
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { useAutoFocus } from './AutoFocusContext';
import { IconButton } from './Button';
import { useRevealInput } from './FormScrollView';
import { Icon } from './Icon';

interface SearchInputProps {
  label: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
}

export function SearchInput({ label, query, onChange, autoFocus }: SearchInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const scheme = useContext(ColorSchemeContext);
  const inputRef = useRef<TextInput>(null);
  const canAutoFocus = useAutoFocus(inputRef, autoFocus);
  const revealInput = useRevealInput();
  return (
    <View style={styles.box}>
      <Icon glyph={Search} color="secondaryText" />
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={scheme}
        cursorColor={colors.accentText}
        value={query}
        onChangeText={onChange}
        autoFocus={canAutoFocus}
        onFocus={() => revealInput(inputRef.current)}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && <IconButton icon={X} label="Clear search" color="secondaryText" onPress={() => onChange('')} />}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderRadius: RADIUS.control,
    backgroundColor: colors.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
