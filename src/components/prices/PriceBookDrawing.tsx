import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/theme/ThemeContext';

const BAG_ORIGINS = [
  { x: 20, y: 72 },
  { x: 85, y: 72 },
  { x: 52, y: 37 },
];

/** Three bags of insulation under a price tag. */
export function PriceBookDrawing(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={180} height={110} viewBox="0 0 180 110">
        {BAG_ORIGINS.map(({ x, y }) => (
          <G key={x}>
            <Rect x={x} y={y} width={63} height={33} rx={8} fill={colors.cellulose} />
            <Rect x={x + 16} y={y + 9} width={31} height={15} rx={3} fill={colors.hatch} opacity={0.55} />
          </G>
        ))}
        <Line x1={1} y1={107} x2={179} y2={107} stroke={colors.border} strokeWidth={2} strokeLinecap="round" />
        <G transform="translate(117 9) rotate(24)">
          <Path d="M0 0 L14 -14 H48 V14 H14 Z" fill={colors.accent} />
          <Circle cx={12} cy={0} r={3} fill={colors.onAccent} />
          <Path
            d="M35 -3.5 C34 -7.5 27 -7 27 -3.2 C27 1 35 -1 35 3.2 C35 7 28 7.5 27 3.5 M31 -9 V9"
            stroke={colors.onAccent}
            strokeWidth={2}
            strokeLinecap="round"
            fill="none"
          />
        </G>
      </Svg>
    </View>
  );
}
