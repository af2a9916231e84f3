import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/controls/Badge';
import { ListCard } from '../../../components/controls/Card';
import { SectionHeader } from '../../../components/controls/SectionHeader';
import { Text } from '../../../components/controls/Text';
import { SPACING } from '../../../context/theme/tokens';
import { useFormatText } from '../../../context/theme/UnitSystemContext';
import type { CodeNote } from '../../../utils/codes/codeNotes';

export function CodeNotes({ notes }: { notes: CodeNote[] }): ReactNode {
  const formatText = useFormatText();
  return (
    notes.length > 0 && (
      <>
        <SectionHeader title="Notes and exceptions" />
        <ListCard>
          {notes.map(({ title, text, isUnverified }) => (
            <View key={title} accessible style={styles.note}>
              <Text variant="label">{title}</Text>
              <Text variant="caption">{formatText(text)}</Text>
              {isUnverified && (
                <View style={styles.badge}>
                  <Badge label="Confirm with your code office" color="warning" icon={TriangleAlert} />
                </View>
              )}
            </View>
          ))}
        </ListCard>
      </>
    )
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.md },
  badge: { flexDirection: 'row', marginTop: SPACING.sm },
});
