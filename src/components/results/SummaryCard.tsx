import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, SPACING } from '../../context/theme/tokens';
import { useFormatText, useUnitSystem } from '../../context/theme/UnitSystemContext';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { Summary } from '../../utils/calculators/estimate';
import { formatTextParts } from '../../utils/units/format';
import { Badge } from '../controls/Badge';
import { TONE_ICONS } from '../controls/Banner';
import { Card } from '../controls/Card';
import { Text } from '../controls/Text';
import { DiagramView } from '../diagrams/DiagramView';
import { memoizeByContent } from './memoizeByContent';

/** The most characters of the hero variant that fit on one line at 320 dp and a font scale of 1. */
const MAX_HERO_WORD_LENGTH = 12;

function useFigureVariant(figure: string): 'hero' | 'display' {
  const maxWordLength = MAX_HERO_WORD_LENGTH / Math.min(useFontScale(), MAX_COMPACT_FONT_SCALE);
  return figure.split(' ').every(word => word.length <= maxWordLength) ? 'hero' : 'display';
}

interface ResultDiagramProps {
  geometry: unknown;
  drawDiagram: FormCalculator['drawDiagram'];
}

export function SummaryCard({ summary, geometry, drawDiagram }: { summary: Summary } & ResultDiagramProps): ReactNode {
  return (
    <Card>
      <Headline summary={summary} />
      <ResultDiagram geometry={geometry} drawDiagram={drawDiagram} />
    </Card>
  );
}

const Headline = memoizeByContent(function Headline({
  summary: { value, caption = '', detail, badge },
}: {
  summary: Summary;
}): ReactNode {
  const formatText = useFormatText();
  const { figure, suffix } = formatTextParts(value, useUnitSystem());
  const figureVariant = useFigureVariant(figure);
  const label = `${suffix} ${formatText(caption)}`.trim();
  const detailText = formatText(detail);
  const badgeText = badge && formatText(badge.text);
  return (
    <View testID="result-summary">
      <View accessible role="heading" style={styles.headline}>
        <Text variant={figureVariant} color="accentText" style={styles.shrinking}>{`${figure} `}</Text>
        {label ? (
          <Text variant="heading" color="secondaryText" style={styles.shrinking}>
            {label}
          </Text>
        ) : null}
      </View>
      <View style={styles.detailRow}>
        {detailText !== badgeText && (
          <Text variant="label" style={styles.shrinking}>
            {detailText}
          </Text>
        )}
        {badge && badgeText ? <Badge label={badgeText} color={badge.tone} icon={TONE_ICONS[badge.tone]} /> : null}
      </View>
    </View>
  );
});

const ResultDiagram = memoizeByContent(function ResultDiagram({
  geometry,
  drawDiagram,
}: ResultDiagramProps): ReactNode {
  return <DiagramView diagram={drawDiagram(geometry, useUnitSystem())} />;
});

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 2 },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  shrinking: { flexShrink: 1 },
});
