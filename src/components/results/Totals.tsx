import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import type { Figure } from '../../utils/calculators/estimate';
import { Card } from '../controls/Card';
import { Text } from '../controls/Text';
import { FigureText } from './FigureText';
import { memoizeByContent } from './memoizeByContent';

const MIN_CELL_WIDTH = 100;

/** Labeled figures, two to a row where they fit. */
export function Totals({ figures }: { figures: Figure[] }): ReactNode {
  return (
    figures.length > 0 && (
      <Card style={styles.grid}>
        {figures.map(figure => (
          <TotalCell key={figure.label} {...figure} />
        ))}
      </Card>
    )
  );
}

const TotalCell = memoizeByContent(function TotalCell({ label, value }: Figure): ReactNode {
  return (
    <View accessible style={[styles.cell, { minWidth: MIN_CELL_WIDTH * useFontScale() }]}>
      <Text variant="caption">{label}</Text>
      <FigureText value={value} />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
