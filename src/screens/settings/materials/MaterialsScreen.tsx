import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactNode } from 'react';
import { Button } from '../../../components/controls/Button';
import { Card, ListCard } from '../../../components/controls/Card';
import { ListRow } from '../../../components/controls/ListRow';
import { Screen } from '../../../components/controls/Screen';
import { SectionHeader } from '../../../components/controls/SectionHeader';
import { Text } from '../../../components/controls/Text';
import { useAppSelector } from '../../../context/store/hooks';
import { selectMaterials } from '../../../context/store/useCalculationContext';
import { useFormatText } from '../../../context/theme/UnitSystemContext';
import type { LooseFillMaterial } from '../../../utils/data/looseFillMaterials';
import { formatCount } from '../../../utils/units/format';
import { richText, toQuantity } from '../../../utils/units/quantity';
import type { ScreenProps } from '../../navigation/routes';
import { FiberTile } from './FiberTile';

const SECTIONS = [
  { source: 'user', title: 'Your materials' },
  { source: 'generic', title: 'Generic charts' },
  { source: 'branded', title: 'Makers’ charts' },
];

export function MaterialsScreen({ navigation }: ScreenProps<'Materials'>): ReactNode {
  const formatText = useFormatText();
  const materials = useAppSelector(selectMaterials);

  const renderRow = ({ id, name, fiber, edition, bagWeightLb, chart }: LooseFillMaterial): ReactNode => (
    <ListRow
      key={id}
      title={name}
      subtitle={formatText(
        richText`${toQuantity(bagWeightLb, 'lb')} bag · ${edition ?? formatCount(chart.length, 'row')}`,
      )}
      leading={<FiberTile fiber={fiber} />}
      onPress={() => navigation.navigate('MaterialEditor', { materialId: id })}
    />
  );
  return (
    <Screen
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label="Add a material"
          onPress={() => navigation.navigate('MaterialEditor')}
        />
      }
    >
      {SECTIONS.map(({ source, title }) => {
        const rows = materials.filter(material => material.source === source).map(renderRow);
        return (
          <Fragment key={source}>
            <SectionHeader title={title} />
            {rows.length > 0 ? (
              <ListCard>{rows}</ListCard>
            ) : (
              <Card>
                <Text color="secondaryText">
                  Copy the coverage chart from the bag you buy, once. You can then choose it as the material for an
                  attic.
                </Text>
              </Card>
            )}
          </Fragment>
        );
      })}
      <Text variant="caption">Makers revise their charts. Check your bag before you order.</Text>
    </Screen>
  );
}
