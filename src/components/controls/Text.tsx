import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the secondary color for captions, else to the text color. */
  color?: ColorName;
}

/** Memoized, so that a label with string children does not render when the figure beside it changes. */
export const Text = memo(function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' || variant === 'display' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[textStyles[variant], useColorStyle(variant, color), style]}
      {...props}
    />
  );
});

/**
 * A run of text inside a `Text`. It inherits the line height and the scale limit: on Android a nested
 * line height replaces the outer one, and a smaller one clips the line.
 */
export const Span = memo(function Span({
  variant = 'body',
  color,
  children,
}: Pick<TextProps, 'variant' | 'color' | 'children'>): ReactNode {
  return <NativeText style={[spanStyles[variant], useColorStyle(variant, color)]}>{children}</NativeText>;
});

function useColorStyle(variant: TextVariant, color: ColorName | undefined): TextStyle {
  return useColorStyles()[color ?? (variant === 'caption' ? 'secondaryText' : 'text')];
}

function mapToStyles<Key extends string, Value>(
  record: Record<Key, Value>,
  createStyle: (value: Value) => TextStyle,
): Record<Key, TextStyle> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, createStyle(value)]);
  return Object.fromEntries(entries);
}

const textStyles = StyleSheet.create(TEXT_STYLES);
const spanStyles = StyleSheet.create(
  mapToStyles(TEXT_STYLES, ({ fontFamily, fontSize }) => ({ fontFamily, fontSize })),
);
const useColorStyles = createUseStyles(colors => mapToStyles(colors, color => ({ color })));
