import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { CalculatorResult } from '../../utils/calculators/evaluateCalculator';
import type { FieldIssue } from '../../utils/forms/fields';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { FigureText } from './FigureText';

export function describeIssue({ label, isEmpty }: FieldIssue): string {
  return `${isEmpty ? 'Enter' : 'Check'} ${label.replace(/^[A-Z](?=[a-z])/, letter => letter.toLowerCase())}`;
}

interface ResultBarProps {
  result: CalculatorResult;
  /** Omit when the result is already in view. */
  onShowResult?(): void;
}

/** The live answer, or what stands in its way. */
export function ResultBar({ result, onShowResult }: ResultBarProps): ReactNode {
  const formatText = useFormatText();
  const isWaiting = result.kind === 'incomplete' && result.issue.isEmpty;
  return (
    <View testID="result-bar" style={styles.bar}>
      <View accessible aria-live="polite" style={styles.answer}>
        {result.kind === 'estimate' && (
          <>
            <FigureText
              value={result.summary.value}
              variant="display"
              color="accentText"
              numberOfLines={1}
              adjustsFontSizeToFit
            />
            <Text variant="caption" numberOfLines={1}>
              {formatText(result.summary.detail)}
            </Text>
          </>
        )}
        {result.kind === 'incomplete' && (
          <>
            <Text variant="heading" numberOfLines={2}>
              {describeIssue(result.issue)}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {isWaiting ? 'The answer updates as you type' : 'No answer until it is fixed'}
            </Text>
          </>
        )}
        {result.kind === 'hard-stop' && (
          <>
            <Text variant="heading" color="danger">
              Stop
            </Text>
            <Text variant="caption" numberOfLines={1}>
              No quantities until it is safe
            </Text>
          </>
        )}
      </View>
      {onShowResult && !isWaiting && (
        <ShowResultButton label={result.kind === 'estimate' ? 'See the math' : 'See why'} onPress={onShowResult} />
      )}
    </View>
  );
}

const ShowResultButton = memo(function ShowResultButton({
  label,
  onPress,
}: {
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Button label={label} onPress={onPress} accessory={<Icon glyph={ChevronDown} size={18} />} style={styles.button} />
  );
});

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  answer: { flex: 1 },
  button: { maxWidth: '52%', paddingHorizontal: SPACING.lg },
});
