import { useState, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Divider, ListCard } from '../../components/controls/Card';
import { ListRow } from '../../components/controls/ListRow';
import { Screen } from '../../components/controls/Screen';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Sheet } from '../../components/controls/Sheet';
import { Text } from '../../components/controls/Text';
import { useSheet } from '../../components/controls/useSheet';
import { SPACING } from '../../context/theme/tokens';
import LICENSES from '../../utils/data/licenses.json';

type License = (typeof LICENSES)[number];

const DATA_CREDITS = [
  {
    title: 'Code minimums',
    subtitle:
      'The International Code Council’s IECC and IRC, as reproduced by Pacific Northwest National Laboratory and others',
  },
  { title: 'County climate zones', subtitle: 'The IECC county table, as compiled by the PowerTwin project' },
  { title: 'Retrofit levels and existing insulation', subtitle: 'ENERGY STAR, US Environmental Protection Agency' },
  { title: 'Climate and work specifications', subtitle: 'National Renewable Energy Laboratory' },
  { title: 'Safety guidance', subtitle: 'US EPA, OSHA and the National Electrical Code' },
  {
    title: 'Product charts',
    subtitle:
      'Greenfiber, Owens Corning, Knauf, CertainTeed, ROCKWOOL and Rmax. Their names are their trademarks, and none endorses this app.',
  },
];

export function LicensesScreen(): ReactNode {
  const sheet = useSheet();
  const [openLicense, setOpenLicense] = useState<License>();
  return (
    <Screen isScrollable={false}>
      <FlatList
        data={LICENSES}
        keyExtractor={license => license.name}
        ListHeaderComponent={DataCredits}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: license }) => (
          <ListRow
            title={license.name}
            subtitle={`${license.license} · ${license.copyright}`}
            onPress={() => {
              setOpenLicense(license);
              sheet.open();
            }}
          />
        )}
      />
      <Sheet {...sheet.props} title={openLicense?.name} isScrollable={false}>
        <ScrollView>
          <Text variant="caption" selectable>
            {openLicense?.text}
          </Text>
        </ScrollView>
        <Button label="Close" onPress={() => sheet.close()} />
      </Sheet>
    </Screen>
  );
}

function DataCredits(): ReactNode {
  return (
    <View style={styles.header}>
      <SectionHeader title="Data" />
      <ListCard>
        {DATA_CREDITS.map(credit => (
          <ListRow key={credit.title} {...credit} />
        ))}
      </ListCard>
      <SectionHeader title="Typeface and software" />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.md } });
