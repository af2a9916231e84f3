import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Card, ListCard } from '../../components/controls/Card';
import { DataTable, type DataTableRow } from '../../components/controls/DataTable';
import { IconTile } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { Screen } from '../../components/controls/Screen';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Text } from '../../components/controls/Text';
import { Select } from '../../components/controls/Select';
import { useAppSelector } from '../../context/store/hooks';
import { useIsTablet } from '../../context/theme/ThemeContext';
import { useFormatText, useUnitSystem } from '../../context/theme/UnitSystemContext';
import { getCountyZone } from '../../utils/codes/counties';
import { formatCodeCell } from '../../utils/codes/formatCodeCell';
import { getZoneRowIndex, ZONE_ROWS, type ClimateZone } from '../../utils/data/climateZones';
import {
  ASSEMBLY_NAMES,
  CODE_ASSEMBLIES,
  getCodeAlternatives,
  getEnergyStarAlternatives,
  getEnergyStarTopUpR,
  type CodeAssembly,
  type CodeEdition,
} from '../../utils/data/codeMinimums';
import { DISCLAIMER } from '../../utils/data/disclaimer';
import { richText, toQuantity } from '../../utils/units/quantity';
import type { ScreenProps } from '../navigation/routes';
import { EDITION_OPTIONS } from './zones/ZoneSettings';

const ZONE_COLUMN = { title: 'Zone', flex: 0.55 };
const PHONE_TABLES = [CODE_ASSEMBLIES.slice(0, 3), CODE_ASSEMBLIES.slice(3)];
const TABLET_TABLES = [[...CODE_ASSEMBLIES]];

/** The edition chosen here is only for reading: the calculators keep the one in settings. */
export function ZoneTableScreen({ navigation }: ScreenProps<'ZoneTable'>): ReactNode {
  const formatText = useFormatText();
  const unitSystem = useUnitSystem();
  const tables = useIsTablet() ? TABLET_TABLES : PHONE_TABLES;
  const settings = useAppSelector(state => state.settings);
  const [chosenEdition, setChosenEdition] = useState<CodeEdition>();
  const edition = chosenEdition ?? settings.codeEdition;
  const userZone = settings.county ? getCountyZone(settings.county, edition) : settings.zone;
  const rName = unitSystem === 'us' ? 'R-values' : 'RSI';

  const createRows = (getCells: (zone: ClimateZone) => string[]): DataTableRow[] =>
    ZONE_ROWS.map(({ label, zone }, rowIndex) => ({
      cells: [label, ...getCells(zone)],
      highlightReason: userZone && getZoneRowIndex(userZone) === rowIndex ? 'Your zone' : undefined,
    }));
  const formatMinimum = (zone: ClimateZone, assembly: CodeAssembly): string =>
    formatCodeCell(getCodeAlternatives(zone, assembly, edition), unitSystem);

  return (
    <Screen>
      <ListCard>
        <ListRow
          title={userZone ? `You are in zone ${userZone}` : 'Find your zone'}
          subtitle={userZone ? 'Change it, or read its exceptions' : 'By state and county'}
          leading={<IconTile glyph={MapPin} />}
          onPress={() => navigation.navigate('Calculator', { calculatorKey: 'climate-zone' })}
        />
      </ListCard>
      <SectionHeader title={`Minimum ${rName}`} />
      <Select
        label="Code edition"
        options={EDITION_OPTIONS}
        value={String(edition)}
        onChange={value => setChosenEdition(Number(value) as CodeEdition)}
      />
      {tables.map(assemblies => (
        <Card key={assemblies[0]}>
          <DataTable
            columns={[
              ZONE_COLUMN,
              ...assemblies.map(assembly => ({
                title: ASSEMBLY_NAMES[assembly],
                flex: assembly === 'attic' ? 0.6 : 1.2,
              })),
            ]}
            rows={createRows(zone => assemblies.map(assembly => formatMinimum(zone, assembly)))}
          />
        </Card>
      ))}
      <Text variant="caption">
        “ci” is continuous insulation, unbroken by framing. A cell with “+” needs both layers, not their sum. 4C is
        marine zone 4.
      </Text>
      <SectionHeader title={`ENERGY STAR ${rName} to add`} />
      <Card>
        <DataTable
          columns={[
            ZONE_COLUMN,
            { title: 'Bare attic' },
            { title: formatText(richText`Attic with ${toQuantity(3, 'in')} to ${toQuantity(4, 'in')}`), flex: 1.8 },
            { title: 'Floor', flex: 0.7 },
          ]}
          rows={createRows(zone => [
            formatCodeCell(getEnergyStarAlternatives(zone, 'attic'), unitSystem),
            formatCodeCell([{ cavityR: getEnergyStarTopUpR(zone), continuousR: 0 }], unitSystem),
            formatCodeCell(getEnergyStarAlternatives(zone, 'floor'), unitSystem),
          ])}
        />
      </Card>
      <Text variant="caption">{DISCLAIMER}</Text>
    </Screen>
  );
}
