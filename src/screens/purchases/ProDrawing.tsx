import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/theme/ThemeContext';
import { COLORS } from '../../utils/colors';

const PAPER = COLORS.light;
const PROJECT_ROWS = [
  { y: 30, color: 'success', barWidth: 44 },
  { y: 58, color: 'info', barWidth: 34 },
  { y: 86, color: 'warning', barWidth: 40 },
] as const;
const QUOTE_LINE_YS = [54, 65, 76];

/** A list of projects, a branded quote and a widget. */
export function ProDrawing(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={124} viewBox="0 0 320 124">
        {PROJECT_ROWS.map(({ y, color, barWidth }) => (
          <G key={y}>
            <Rect x={8} y={y} width={92} height={22} rx={7} fill={colors.surface} stroke={colors.border} />
            <Circle cx={21} cy={y + 11} r={4} fill={colors[color]} />
            <Rect x={31} y={y + 9} width={barWidth} height={4} rx={2} fill={colors.secondaryText} />
          </G>
        ))}

        <Rect x={112} y={6} width={96} height={112} rx={7} fill={PAPER.surface} stroke={colors.border} />
        <Rect x={122} y={16} width={24} height={24} rx={6} fill={PAPER.accent} />
        <Path d="M128 34v-7l6-5 6 5v7z" fill={PAPER.onAccent} />
        <Rect x={152} y={20} width={44} height={6} rx={3} fill={PAPER.text} />
        <Rect x={152} y={31} width={30} height={4} rx={2} fill={PAPER.border} />
        {QUOTE_LINE_YS.map(y => (
          <Path key={y} d={`M124 ${y}h42m14 0h16`} stroke={PAPER.border} strokeWidth={4} strokeLinecap="round" />
        ))}
        <Rect x={122} y={90} width={76} height={18} rx={5} fill={PAPER.accent} />
        <Path d="M130 99h16m22 0h22" stroke={PAPER.onAccent} strokeWidth={4} strokeLinecap="round" />

        <Rect x={220} y={30} width={92} height={78} rx={14} fill={colors.surface} stroke={colors.border} />
        <Rect x={232} y={43} width={28} height={4} rx={2} fill={colors.secondaryText} />
        <Rect x={232} y={53} width={54} height={6} rx={3} fill={colors.text} />
        <Rect x={232} y={72} width={48} height={12} rx={4} fill={colors.accent} />
        <Rect x={232} y={91} width={34} height={5} rx={2.5} fill={colors.info} />
        <Rect x={268} y={91} width={17} height={5} rx={2.5} fill={colors.warning} />
        <Rect x={287} y={91} width={13} height={5} rx={2.5} fill={colors.success} />
      </Svg>
    </View>
  );
}
