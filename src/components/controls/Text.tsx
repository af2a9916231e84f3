import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '../../context/theme/ThemeContext';
import { TEXT_STYLES, type TextVariant } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the secondary color for captions, else to the text color. */
  color?: ColorName;
}

/** The large figures are already at least twice the body size, so they scale less. */
const LARGE_FIGURE_MAX_SCALE = 1.3;

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const colorName = color ?? (variant === 'caption' ? 'secondaryText' : 'text');
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'hero' || variant === 'display' ? LARGE_FIGURE_MAX_SCALE : 2}
      style={[TEXT_STYLES[variant], { color: colors[colorName] }, style]}
      {...props}
    />
  );
}
