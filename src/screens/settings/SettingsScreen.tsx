import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import appConfig from '../../../app.json';
import { ProBadge } from '../../components/controls/Badge';
import { Card, ListCard } from '../../components/controls/Card';
import { IconTile } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { Logo } from '../../components/controls/Logo';
import { Screen } from '../../components/controls/Screen';
import { SectionHeader } from '../../components/controls/SectionHeader';
import { Text } from '../../components/controls/Text';
import { ChoiceInput } from '../../components/fields/ChoiceInput';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { updateSettings } from '../../context/store/settingsSlice';
import { DISCLAIMER } from '../../utils/data/disclaimer';
import type { Settings } from '../../utils/records/settings';
import type { ScreenProps } from '../navigation/routes';
import { PurchaseSettings } from '../purchases/PurchaseSettings';
import { ZoneSettings } from '../reference/zones/ZoneSettings';

const UNIT_OPTIONS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
];
const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const hasPro = useAppSelector(state => state.entitlement.pro);
  return (
    <Screen>
      <Card>
        <ChoiceInput
          label="Units"
          options={UNIT_OPTIONS}
          value={settings.unitSystem}
          onChange={value => dispatch(updateSettings({ unitSystem: value as Settings['unitSystem'] }))}
        />
        <ChoiceInput
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          onChange={value => dispatch(updateSettings({ theme: value as Settings['theme'] }))}
        />
      </Card>

      <SectionHeader title="Where you work" />
      <ZoneSettings />

      <SectionHeader title="Your data" />
      <ListCard>
        <ListRow
          title="Material library"
          subtitle="Coverage charts, and your own"
          leading={<IconTile glyph={Package} color="info" />}
          onPress={() => navigation.navigate('Materials')}
        />
        <ListRow
          title="Business profile"
          subtitle="Your name and logo on quotes"
          leading={<IconTile glyph={BriefcaseBusiness} color="warning" />}
          trailing={!hasPro && <ProBadge />}
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <ListRow
          title="Backup and restore"
          subtitle="Keep a copy off this device"
          leading={<IconTile glyph={DatabaseBackup} color="success" />}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>

      <PurchaseSettings />

      <SectionHeader title="About" />
      <ListCard>
        <ListRow
          title={appConfig.expo.name}
          subtitle={`Version ${appConfig.expo.version}`}
          leading={<Logo size={44} />}
        />
        <ListRow title="Licenses and credits" onPress={() => navigation.navigate('Licenses')} />
      </ListCard>
      <Text variant="caption">{DISCLAIMER}</Text>
    </Screen>
  );
}
