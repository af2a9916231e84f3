import { usePreventRemove } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/controls/Badge';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Card, ListCard } from '../../components/controls/Card';
import { Icon } from '../../components/controls/Icon';
import { ListRow } from '../../components/controls/ListRow';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { ToggleRow } from '../../components/controls/ToggleRow';
import { useAppStore } from '../../context/store/hooks';
import { planRestore, type RestorePlan } from '../../utils/backup/planRestore';
import { formatCount, formatNumber } from '../../utils/units/format';
import { BACKUP_SECTIONS } from './backupSections';
import type { PendingRestore } from './useBackup';

interface RestorePreviewProps {
  restore: PendingRestore;
  onApply(replacesPreferences: boolean): void;
  onCancel(): void;
}

/** Returns "settings and business profile", either one, or "". */
function describePreferences({ settings, businessProfile }: RestorePlan['conflicts']): string {
  return [settings && 'settings', businessProfile && 'business profile'].filter(Boolean).join(' and ');
}

function describeKeptRecords(keptCount: number, addedCount: number): string | undefined {
  if (keptCount > 0) {
    return `${formatNumber(keptCount, 0)} already here, kept as is`;
  }
  return addedCount === 0 ? 'None in this backup' : undefined;
}

export function RestorePreview({ restore, onApply, onCancel }: RestorePreviewProps): ReactNode {
  const store = useAppStore();
  const [plan] = useState(() => planRestore(restore.data, store.getState()));
  const [replacesPreferences, setReplacesPreferences] = useState(false);
  usePreventRemove(true, onCancel);

  const restoredPreferences = describePreferences(plan.singletons);
  const conflictingPreferences = describePreferences(plan.conflicts);
  const hasAdditions = BACKUP_SECTIONS.some(({ name }) => Object.keys(plan.additions[name]).length > 0);
  const hasChanges = hasAdditions || restoredPreferences !== '' || replacesPreferences;
  const footer = (
    <ButtonRow>
      <Button label="Cancel" onPress={onCancel} />
      <Button label="Restore" variant="primary" isDisabled={!hasChanges} onPress={() => onApply(replacesPreferences)} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <Card>
        <View>
          <Text variant="caption">Backup from</Text>
          <Text variant="display">{format(new Date(restore.createdAt), 'MMM d, yyyy, h:mm a')}</Text>
          <Text variant="caption">{restore.fileName}</Text>
        </View>
      </Card>
      {!hasChanges && (
        <Banner tone="success" title="Nothing to add" body="This device already has what is in this backup." />
      )}
      <ListCard>
        {BACKUP_SECTIONS.map(({ name, title, icon }) => {
          const addedCount = Object.keys(plan.additions[name]).length;
          const keptCount = Object.keys(restore.data[name]).length - addedCount;
          return (
            <ListRow
              key={name}
              leading={<Icon glyph={icon} color="secondaryText" />}
              title={title}
              subtitle={describeKeptRecords(keptCount, addedCount)}
              trailing={addedCount > 0 && <Badge label={`${formatNumber(addedCount, 0)} to add`} color="success" />}
            />
          );
        })}
      </ListCard>
      {plan.copyCount > 0 && (
        <Banner
          tone="info"
          title={`${formatCount(plan.copyCount, 'project differs', 'projects differ')} from the backup`}
          body="Both versions are kept. The backup’s is added with “(from backup)” after its name."
        />
      )}
      {restoredPreferences !== '' && <Text variant="caption">{`Also restores your ${restoredPreferences}.`}</Text>}
      {conflictingPreferences !== '' && (
        <Card>
          <ToggleRow
            label={`Use the backup’s ${conflictingPreferences}`}
            hint="Replaces what you set on this device"
            isOn={replacesPreferences}
            onChange={setReplacesPreferences}
          />
        </Card>
      )}
    </Screen>
  );
}
