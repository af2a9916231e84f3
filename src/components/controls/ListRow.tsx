import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less room than this for the title, `trailing` wraps below it. */
const MIN_TITLE_WIDTH = 84;

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactNode {
  const titleWidth = MIN_TITLE_WIDTH * useFontScale();
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: titleWidth }]}>
          <Text variant="label">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon glyph={ChevronRight} color="secondaryText" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
