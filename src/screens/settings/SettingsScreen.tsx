import type { ReactNode } from 'react';
import { Card } from '../../components/controls/Card';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { ChoiceInput } from '../../components/fields/ChoiceInput';
import { useAppDispatch, useAppSelector } from '../../context/store/hooks';
import { updateSettings } from '../../context/store/settingsSlice';
import { DISCLAIMER } from '../../utils/data/disclaimer';
import type { Settings } from '../../utils/records/settings';

const UNIT_OPTIONS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
];
const THEME_OPTIONS = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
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
      <Text variant="caption">{DISCLAIMER}</Text>
    </Screen>
  );
}
