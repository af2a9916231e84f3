import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the secondary color for captions, else to the text color. */
  color?: ColorName;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' || variant === 'display' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: useTextColor(variant, color) }, style]}
      {...props}
    />
  );
}

/**
 * A run of text inside a `Text`. It inherits the line height and the scale limit: on Android a nested
 * line height replaces the outer one, and a smaller one clips the line.
 */
export function Span({
  variant = 'body',
  color,
  children,
}: Pick<TextProps, 'variant' | 'color' | 'children'>): ReactNode {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return <NativeText style={{ fontFamily, fontSize, color: useTextColor(variant, color) }}>{children}</NativeText>;
}

function useTextColor(variant: TextVariant, color: ColorName | undefined): string {
  return useColors()[color ?? (variant === 'caption' ? 'secondaryText' : 'text')];
}
