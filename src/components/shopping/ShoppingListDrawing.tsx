import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/theme/ThemeContext';

/** A flatbed cart with a roll, a bag and a checklist. */
export function ShoppingListDrawing(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={180} height={116} viewBox="0 0 180 116">
        <Circle cx={58} cy={67} r={23} fill={colors.fiberglass} />
        <Path
          d="M58 67 a4 4 0 0 1 8 0 a8 8 0 0 1 -16 0 a12 12 0 0 1 24 0 a16 16 0 0 1 -32 0"
          stroke={colors.hatch}
          strokeOpacity={0.35}
          strokeWidth={2}
          strokeLinecap="round"
          fill="none"
        />
        <Rect x={84} y={57} width={63} height={33} rx={8} fill={colors.cellulose} />
        <Rect x={100} y={66} width={31} height={15} rx={3} fill={colors.hatch} opacity={0.55} />
        <Path
          d="M12 30 H27 V93 H152"
          stroke={colors.secondaryText}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
        <Circle cx={48} cy={105} r={7} fill={colors.secondaryText} />
        <Circle cx={132} cy={105} r={7} fill={colors.secondaryText} />
        <Line x1={1} y1={114} x2={179} y2={114} stroke={colors.border} strokeWidth={2} strokeLinecap="round" />
        <G transform="translate(128 2) rotate(12)">
          <Rect width={38} height={44} rx={5} fill={colors.accent} />
          <Path
            d="M7 11 l3 3 l5 -6 M20 11 h11 M7 23 l3 3 l5 -6 M20 23 h11 M20 35 h11"
            stroke={colors.onAccent}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        </G>
      </Svg>
    </View>
  );
}
