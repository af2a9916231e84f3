import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/controls/Text';
import { SPACING } from '../../../context/theme/tokens';
import { useFormatText } from '../../../context/theme/UnitSystemContext';
import { abbreviateAlternative } from '../../../utils/codes/targetOptions';
import type { CodeAlternative } from '../../../utils/data/codeMinimums';

interface TargetBarProps {
  alternative: CodeAlternative;
  calculatorTitle: string;
  /** Why the calculator cannot take `alternative`. Replaces the button. */
  refusal?: string;
  buttonLabel?: string;
  onPress(): void;
}

/** Names the figure and the calculator that will receive it. */
export function TargetBar({
  alternative,
  calculatorTitle,
  refusal,
  buttonLabel = 'Use as target',
  onPress,
}: TargetBarProps): ReactNode {
  const formatText = useFormatText();
  if (refusal) {
    return (
      <Text role="alert" color="warning">
        {refusal}
      </Text>
    );
  }
  return (
    <View style={styles.bar}>
      <View accessible style={styles.text}>
        <Text variant="figure">{formatText(abbreviateAlternative(alternative))}</Text>
        <Text variant="caption">{`For ${calculatorTitle}`}</Text>
      </View>
      <Button variant="primary" label={buttonLabel} onPress={onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
