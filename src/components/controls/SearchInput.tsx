import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { createUseStyles, useColors } from '../../context/theme/ThemeContext';
import { FONTS, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../context/theme/tokens';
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
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_NAME_LENGTH}
        maxFontSizeMultiplier={2}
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
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
  },
}));
