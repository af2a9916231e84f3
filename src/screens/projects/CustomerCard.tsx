import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Card } from '../../components/controls/Card';
import { Icon } from '../../components/controls/Icon';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Text } from '../../components/controls/Text';
import { SPACING } from '../../context/theme/tokens';
import type { Project } from '../../utils/records/project';

const MAX_LINE_COUNT = 8;

export function CustomerCard({ project }: { project: Project }): ReactNode {
  const navigation = useNavigation();
  const rows = [
    { key: 'customerName', icon: User, text: project.customerName },
    { key: 'jobAddress', icon: MapPin, text: project.jobAddress },
    { key: 'notes', icon: NotebookPen, text: project.notes },
  ].filter(({ text }) => text !== '');
  const editButton = (
    <Button
      variant="link"
      label="Edit"
      accessibilityLabel="Edit customer and notes"
      onPress={() => navigation.navigate('ProjectEditor', { projectId: project.id })}
      style={styles.editButton}
    />
  );
  return (
    <>
      <SectionHeader title="Customer and notes" action={editButton} />
      <Card>
        {rows.length === 0 && <Text variant="caption">Add a name and job address, and the quote will carry them.</Text>}
        {rows.map(({ key, icon, text }) => (
          <View key={key} style={styles.row}>
            <Icon glyph={icon} color="secondaryText" />
            <Text numberOfLines={MAX_LINE_COUNT} style={styles.text}>
              {text}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  editButton: { justifyContent: 'flex-end' },
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
