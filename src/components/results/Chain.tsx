import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles } from '../../context/theme/ThemeContext';
import { RADIUS, SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { Step } from '../../utils/calculators/estimate';
import { Card } from '../controls/Card';
import { Text } from '../controls/Text';
import { FigureText } from './FigureText';
import { memoizeByContent } from './memoizeByContent';

/** The largest amount of money fits on one line at 320 dp up to this scale. */
const MAX_VALUE_FONT_SCALE = 1.5;

/** The numbered steps from the inputs to the answer, each with its arithmetic. */
export function Chain({ steps }: { steps: Step[] }): ReactNode {
  return (
    <Card testID="result-chain" role="list" style={useStyles().card}>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} stepNumber={index + 1} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

interface StepPosition {
  stepNumber: number;
  isLast: boolean;
}

const StepRow = memoizeByContent(function StepRow({
  step,
  stepNumber,
  isLast,
}: StepPosition & { step: Step }): ReactNode {
  const styles = useStyles();
  const formatText = useFormatText();
  return (
    <View accessible role="listitem" style={styles.row}>
      <StepMarker stepNumber={stepNumber} isLast={isLast} />
      <View style={[styles.content, !isLast && styles.spaced]}>
        <View style={styles.heading}>
          <Text variant="label" style={styles.label}>
            {formatText(step.label)}
          </Text>
          <FigureText value={step.value} maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE} style={styles.value} />
        </View>
        <Text variant="caption">{formatText(step.formula)}</Text>
      </View>
    </View>
  );
});

/** The step's number, and the line that connects it to the next. */
const StepMarker = memo(function StepMarker({ stepNumber, isLast }: StepPosition): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.rail}>
      <View style={[styles.marker, isLast && styles.lastMarker]}>
        <Text variant="badge" color={isLast ? 'onAccent' : 'secondaryText'} maxFontSizeMultiplier={1.2}>
          {stepNumber}
        </Text>
      </View>
      {!isLast && <View style={styles.connector} />}
    </View>
  );
});

const useStyles = createUseStyles(colors => ({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lastMarker: { backgroundColor: colors.accent },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  content: { flex: 1, alignSelf: 'flex-start' },
  spaced: { paddingBottom: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 1 },
}));
