import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { ColorSchemeContext, createUseStyles, useColors } from '../../context/theme/ThemeContext';
import { FONTS, MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import { IconButton } from './Button';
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
  return (
    <View style={styles.box}>
      <Icon glyph={Search} color="secondaryText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={useContext(ColorSchemeContext)}
        cursorColor={colors.accentText}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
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
