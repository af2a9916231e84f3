import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { Text } from '../../../components/controls/Text';
import { SPACING } from '../../../context/theme/tokens';
import { useFormatText } from '../../../context/theme/UnitSystemContext';
import { describeAlternative } from '../../../utils/calculators/shared/codeCheck';
import { listAcceptedTargets, type CodeTarget, type TargetDestination } from '../../../utils/codes/targetDestinations';
import { abbreviateAlternative } from '../../../utils/codes/targetOptions';
import type { CodeAlternative } from '../../../utils/data/codeMinimums';

interface TargetBarProps {
  alternative: CodeAlternative;
  destination: TargetDestination;
  onUse(destination: TargetDestination, target: CodeTarget): void;
}

/** Names the figure and the calculator that will receive it. */
export function TargetBar({ alternative, destination, onUse }: TargetBarProps): ReactNode {
  const formatText = useFormatText();
  const { title } = destination.calculator;
  const targets = listAcceptedTargets(destination.field, alternative);
  const [target] = targets;

  if (!target) {
    return (
      <Text color="secondaryText">{`${title} needs insulation between the framing. Choose a target that has some.`}</Text>
    );
  }
  if (targets.length > 1) {
    return (
      <>
        <Text variant="caption">{`The code needs both parts. Which one is ${title} for?`}</Text>
        <ButtonRow>
          {targets.map(part => (
            <Button
              key={part.cavityR}
              variant={part === target ? 'primary' : 'secondary'}
              label={`${formatText(describeAlternative(part))}${part.cavityR > 0 ? ' cavity' : ''}`}
              onPress={() => onUse(destination, part)}
            />
          ))}
        </ButtonRow>
      </>
    );
  }
  return (
    <View style={styles.bar}>
      <View accessible style={styles.text}>
        <Text variant="figure">{formatText(abbreviateAlternative(target))}</Text>
        <Text variant="caption">{`For ${title}`}</Text>
      </View>
      <Button
        variant="primary"
        label="Use as target"
        onPress={() => onUse(destination, target)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
