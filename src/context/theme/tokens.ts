import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { card: 16, control: 12, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
/** Text follows the phone's text size setting up to this multiple. */
export const MAX_FONT_SCALE = 2;
/** The limit for large figures, and for bars that share the screen with the keyboard. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
export const TABLET_MIN_WIDTH = 768;
export const MAX_COLUMN_WIDTH = 680;

/** A weight is chosen by font family, never by `fontWeight`. */
export const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  figure: 'BarlowSemiCondensed-Bold',
} as const;

export const TEXT_STYLES = {
  hero: { fontFamily: FONTS.figure, fontSize: 44, lineHeight: 50, fontVariant: ['tabular-nums'] },
  display: { fontFamily: FONTS.figure, fontSize: 28, lineHeight: 33, fontVariant: ['tabular-nums'] },
  figure: { fontFamily: FONTS.figure, fontSize: 21, lineHeight: 25, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 23 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
