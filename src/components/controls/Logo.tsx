import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { COLORS } from '../../utils/colors';

const { accent, onAccent } = COLORS.dark;

/** The mark: a ruler standing in insulation. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <Rect width={32} height={32} rx={8} fill={accent} />
        <Path d="M0 21q4-3 8-1t8 0 8 0 8 0v4a8 8 0 0 1-8 8H8a8 8 0 0 1-8-8z" fill={onAccent} opacity={0.3} />
        <Path
          d="M12 27V6h9M12 11h6M12 16h9"
          fill="none"
          stroke={onAccent}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
