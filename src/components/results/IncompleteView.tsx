import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { Incomplete } from '../../utils/calculators/evaluateCalculator';
import type { FormValues } from '../../utils/forms/fields';
import { Card } from '../controls/Card';
import { IconTile } from '../controls/Icon';
import { Text } from '../controls/Text';
import { describeIssue } from './ResultBar';
import { SuggestionList } from './SuggestionList';

/** Stands in for the result while a field is empty or invalid. */
export function IncompleteView({
  result: { issue, fix },
  onApplyPatch,
}: {
  result: Incomplete;
  onApplyPatch(patch: FormValues): void;
}): ReactNode {
  const formatText = useFormatText();
  return (
    <>
      <Card style={styles.card}>
        <IconTile glyph={Calculator} color={issue.isEmpty ? 'secondaryText' : 'warning'} />
        <Text variant="heading" style={styles.centered}>
          {issue.isEmpty ? 'Your answer appears here' : 'No answer yet'}
        </Text>
        <Text variant="caption" style={styles.centered}>
          {issue.isEmpty
            ? `${describeIssue(issue)} to see it, with every step of the math.`
            : `${issue.label}: ${formatText(issue.message)}`}
        </Text>
      </Card>
      {fix && <SuggestionList suggestions={[fix]} onApply={onApplyPatch} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xxl, gap: SPACING.sm },
  centered: { textAlign: 'center' },
});
