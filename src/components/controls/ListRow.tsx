import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { WrappingRow } from './WrappingRow';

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
  const content = (
    <>
      {leading}
      <WrappingRow trailing={trailing}>
        <Text variant="label">{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </WrappingRow>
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
});
