import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';

const MIN_TEXT_WIDTH = 84;

/** Lines of text with a figure or control at the right, which wraps below them where they would be too narrow. */
export function WrappingRow({ trailing, children }: { trailing: ReactNode; children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * useFontScale() }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
