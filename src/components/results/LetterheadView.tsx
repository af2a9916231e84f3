import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { ColorSchemeContext } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { COLORS } from '../../utils/colors';
import { listBusinessDetails } from '../../utils/documents/documentLayout';
import type { BusinessProfile } from '../../utils/records/businessProfile';
import { IconTile } from '../controls/Icon';
import { Text } from '../controls/Text';

const LOGO_SIZE = 64;
const TICK_COUNT = 33;
/** The same text is in the fields below at full size. */
const MAX_TEXT_SCALE = 1.2;

/** The top of a branded PDF, on white in both themes. Placeholders stand for what the profile lacks. */
export function LetterheadView({ profile }: { profile: BusinessProfile }): ReactNode {
  const details = listBusinessDetails(profile);
  return (
    <ColorSchemeContext value="light">
      <View style={styles.paper}>
        <View style={styles.row}>
          {profile.logoDataUri === null ? (
            <IconTile glyph={ImageIcon} color="secondaryText" size={LOGO_SIZE} />
          ) : (
            <Image
              accessible
              role="img"
              aria-label="Your logo"
              source={{ uri: profile.logoDataUri }}
              resizeMode="contain"
              style={styles.logo}
            />
          )}
          <View style={styles.text}>
            <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
              {profile.name.trim() || 'Your business'}
            </Text>
            {(details.length > 0 ? details : ['Address, phone and license']).map((detail, index) => (
              <Text key={index} variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {detail}
              </Text>
            ))}
          </View>
        </View>
        <View style={styles.tape}>
          {Array.from({ length: TICK_COUNT }, (_, index) => (
            <View key={index} style={[styles.tick, index % 4 === 0 && styles.longTick]} />
          ))}
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'stretch',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.light.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  text: { flex: 1 },
  tape: { height: 10, flexDirection: 'row', justifyContent: 'space-evenly', backgroundColor: COLORS.light.accent },
  tick: { width: 1, height: 3, backgroundColor: COLORS.light.onAccent },
  longTick: { height: 6 },
});
