import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/controls/Card';
import { Icon } from '../../../components/controls/Icon';
import { SectionHeader } from '../../../components/controls/SectionHeader';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { SPACING } from '../../../context/theme/tokens';
import { useFormatText } from '../../../context/theme/UnitSystemContext';
import type { TargetOption } from '../../../utils/codes/targetOptions';

interface TargetOptionListProps {
  options: TargetOption[];
  selectedKey: string;
  onSelect(key: string): void;
}

export function TargetOptionList({ options, selectedKey, onSelect }: TargetOptionListProps): ReactNode {
  const formatText = useFormatText();
  return (
    <>
      <SectionHeader title="Choose a target" />
      <ListCard role="radiogroup" aria-label="Target">
        {options.map(({ key, label, description }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(key)}
              style={styles.row}
            >
              <Icon
                glyph={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'accentText' : 'secondaryText'}
                size={24}
              />
              <View style={styles.text}>
                <Text variant="figure">{formatText(label)}</Text>
                <Text variant="caption">{formatText(description)}</Text>
              </View>
            </Touchable>
          );
        })}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
