import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors } from '../../context/theme/ThemeContext';
import { COLORS } from '../../utils/colors';

const PAPER = COLORS.light;

/** The illustration of a document's empty state: a page with the tape-measure rule. */
export function DocumentDrawing(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={132} height={140} viewBox="0 0 132 140">
        <Rect x={30} y={4} width={96} height={122} rx={8} fill={colors.border} />
        <Rect x={10} y={14} width={96} height={122} rx={8} fill={PAPER.surface} stroke={PAPER.border} />
        <Path d="M24 30h30M74 118h18" stroke={PAPER.text} strokeWidth={6} strokeLinecap="round" />
        <Rect x={21} y={41} width={74} height={9} fill={PAPER.accent} />
        <Path d="M29 41v3M37 41v6M45 41v3M53 41v6M61 41v3M69 41v6M77 41v3M85 41v6" stroke={PAPER.onAccent} />
        <Path
          d="M23 65h40M81 65h12M23 78h30M81 78h12M23 91h44M81 91h12M23 104h70"
          stroke={PAPER.border}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
