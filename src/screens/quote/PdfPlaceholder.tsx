import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { IconTile } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { createUseStyles, useColors, useFontScale } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../context/theme/tokens';

/** Fills the page area while there is no PDF to show. Scrolls when large text overflows it. */
export function PdfPlaceholder({ status }: { status: 'busy' | 'failed' }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const showsIcon = useFontScale() <= MAX_COMPACT_FONT_SCALE;
  return (
    <View role={status === 'busy' ? 'status' : 'alert'} style={styles.frame}>
      <ScrollView contentContainerStyle={styles.content}>
        {status === 'busy' ? (
          <>
            <ActivityIndicator aria-hidden size={showsIcon ? 'large' : 'small'} color={colors.accentText} />
            <Text color="secondaryText" style={styles.centered}>
              Making the PDF…
            </Text>
          </>
        ) : (
          <>
            {showsIcon && <IconTile glyph={FileX} color="danger" size={56} />}
            <Text variant="heading" style={styles.centered}>
              The PDF could not be made
            </Text>
            <Text color="secondaryText" style={styles.centered}>
              Your project is safe. Check that the phone has free space.
            </Text>
          </>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: { flex: 1, marginBottom: SPACING.md, borderRadius: RADIUS.card, backgroundColor: colors.surface },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  centered: { textAlign: 'center' },
}));
