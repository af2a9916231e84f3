import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/controls/Button';
import { Divider } from '../../components/controls/Card';
import { ListRow } from '../../components/controls/ListRow';
import { Sheet } from '../../components/controls/Sheet';
import type { SheetController } from '../../components/controls/useSheet';
import { useCalculationContext } from '../../context/store/useCalculationContext';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import { describeLayers } from '../../utils/calculators/performance/rValueStack/describeLayers';
import type { Template } from '../../utils/records/template';

/** Each handler runs after the sheet is hidden. */
interface TemplateListSheetProps {
  sheet: SheetController;
  templates: Template[];
  onLoad(template: Template): void;
  onRename(template: Template): void;
  onDelete(template: Template): void;
}

export function TemplateListSheet({ sheet, templates, onLoad, onRename, onDelete }: TemplateListSheetProps): ReactNode {
  const formatText = useFormatText();
  const context = useCalculationContext();
  return (
    <Sheet {...sheet.props} title="Your templates" isScrollable={false}>
      <FlatList
        data={templates}
        keyExtractor={template => template.id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: template }) => (
          <View style={styles.row}>
            <View style={styles.growing}>
              <ListRow
                title={template.name}
                subtitle={formatText(describeLayers(template.layers, context) ?? 'Has an unfinished layer')}
                hasChevron={false}
                onPress={() => sheet.close(() => onLoad(template))}
              />
            </View>
            <IconButton
              icon={Pencil}
              label={`Rename ${template.name}`}
              color="secondaryText"
              onPress={() => sheet.close(() => onRename(template))}
            />
            <IconButton
              icon={Trash}
              label={`Delete ${template.name}`}
              color="secondaryText"
              onPress={() => sheet.close(() => onDelete(template))}
            />
          </View>
        )}
      />
      <Button label="Close" onPress={() => sheet.close()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  growing: { flex: 1 },
});
