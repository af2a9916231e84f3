import CircleDot from 'lucide-react-native/icons/circle-dot';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../context/theme/tokens';
import { HAZARD_TEXT, type Hazard } from '../../utils/data/hazards';
import { Button } from '../controls/Button';
import { Icon, IconTile } from '../controls/Icon';
import { Text } from '../controls/Text';

interface HardStopNoticeProps {
  hazard: Hazard;
  onOpenGuide(): void;
  onRequestClearance(): void;
}

/** The safety text of a hard stop and its two ways on. Shown in the sheet, and inline in place of the result. */
export function HardStopNotice({ hazard, onOpenGuide, onRequestClearance }: HardStopNoticeProps): ReactNode {
  const { stopTitle, reason, instructions } = HAZARD_TEXT[hazard];
  return (
    <>
      <IconTile glyph={OctagonAlert} color="danger" size={56} />
      <Text variant="display" role="heading">
        {stopTitle}
      </Text>
      <Text color="secondaryText">{reason}</Text>
      {instructions.map(instruction => (
        <View key={instruction} style={styles.instruction}>
          <Icon glyph={CircleDot} color="danger" size={18} />
          <Text style={styles.instructionText}>{instruction}</Text>
        </View>
      ))}
      <Button variant="primary" label="Read the safety guide" onPress={onOpenGuide} style={styles.firstButton} />
      <Button label="A professional has cleared it" onPress={onRequestClearance} />
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  instructionText: { flex: 1 },
  firstButton: { marginTop: SPACING.xs },
});
