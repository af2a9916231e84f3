import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../../context/theme/ThemeContext';
import { RADIUS } from '../../context/theme/tokens';
import { getTint, type ColorName } from '../../utils/colors';

export type IconGlyph = LucideIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ glyph: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={useColors()[color]} size={size} />
    </View>
  );
});

/** An icon on a rounded square of its own tint. */
export function IconTile({ glyph, color = 'accentText', size = 44 }: IconProps): ReactNode {
  const backgroundColor = getTint(useColors()[color]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.control,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon glyph={glyph} color={color} size={size / 2} />
    </View>
  );
}
