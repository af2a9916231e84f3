import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../context/theme/ThemeContext';
import { MAX_FONT_SCALE, RADIUS, SPACING } from '../../context/theme/tokens';
import { getTint, type Tone } from '../../utils/colors';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconGlyph> = {
  success: Check,
  warning: TriangleAlert,
  danger: OctagonAlert,
  info: Info,
};

interface BannerProps {
  tone: Tone;
  title: string;
  body?: string;
  /** The font scale limit of `title` and `body`. Lower it for a banner outside a scroll view. */
  maxFontScale?: number;
  /** Actions, shown below the body. */
  children?: ReactNode;
}

export const Banner = memo(function Banner({
  tone,
  title,
  body,
  maxFontScale = MAX_FONT_SCALE,
  children,
}: BannerProps): ReactNode {
  return (
    <View style={[styles.banner, { backgroundColor: getTint(useColors()[tone]) }]}>
      <Icon glyph={TONE_ICONS[tone]} color={tone} />
      <View style={styles.text}>
        <Text variant="strong" maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {body ? (
          <Text variant="caption" maxFontSizeMultiplier={maxFontScale}>
            {body}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, gap: 2 },
});
