import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createUseStyles, useFontScale } from '../../context/theme/ThemeContext';
import { MAX_COMPACT_FONT_SCALE, RADIUS, SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { CalculatorResult } from '../../utils/calculators/evaluateCalculator';
import type { FieldIssue } from '../../utils/forms/fields';
import { Button, IconButton } from '../controls/Button';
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
  const styles = useStyles();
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
            <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} numberOfLines={1}>
              {formatText(result.summary.detail)}
            </Text>
          </>
        )}
        {result.kind === 'incomplete' && (
          <>
            <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} numberOfLines={2}>
              {describeIssue(result.issue)}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} numberOfLines={1}>
              {isWaiting ? 'The answer updates as you type' : 'No answer until it is fixed'}
            </Text>
          </>
        )}
        {result.kind === 'hard-stop' && (
          <>
            <Text variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} color="danger">
              Stop
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} numberOfLines={1}>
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
  const styles = useStyles();
  return useFontScale() > MAX_COMPACT_FONT_SCALE ? (
    <IconButton icon={ChevronDown} label={label} onPress={onPress} style={styles.iconButton} />
  ) : (
    <Button label={label} onPress={onPress} accessory={<Icon glyph={ChevronDown} size={18} />} style={styles.button} />
  );
});

const useStyles = createUseStyles(colors => ({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  answer: { flex: 1 },
  button: { maxWidth: '56%' },
  iconButton: { borderRadius: RADIUS.control, backgroundColor: colors.control },
}));
