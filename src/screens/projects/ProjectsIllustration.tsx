import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/theme/ThemeContext';

/** A house with an insulated attic, beside a quote on a clipboard. */
export function ProjectsIllustration({ width = 200 }: { width?: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 124) / 200} viewBox="0 0 200 124">
        <Rect x={26} y={62} width={100} height={58} fill={colors.control} />
        <Path d="M76 16 26 62h100z" fill={colors.control} />
        <Path d="M41 48q9-5 17-1t18 0 18 0 17 1l15 14H26z" fill={colors.cellulose} />
        <Path
          d="M16 70 76 14l60 56"
          fill="none"
          stroke={colors.roofing}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={42} y={80} width={22} height={20} rx={3} fill={colors.border} />
        <Rect x={80} y={80} width={22} height={40} rx={3} fill={colors.border} />
        <Rect x={122} y={46} width={58} height={74} rx={8} fill={colors.accent} />
        <Rect x={138} y={40} width={26} height={12} rx={4} fill={colors.roofing} />
        <Path d="M143 68h26M143 82h26M150 104h19" stroke={colors.onAccent} strokeWidth={4} strokeLinecap="round" />
        <Circle cx={134} cy={68} r={2.5} fill={colors.onAccent} />
        <Circle cx={134} cy={82} r={2.5} fill={colors.onAccent} />
        <Path d="M6 121h188" stroke={colors.border} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
