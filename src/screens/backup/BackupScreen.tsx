import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { Card, Divider } from '../../components/controls/Card';
import { FailureBanner } from '../../components/controls/FailureBanner';
import { Icon, IconTile, type IconGlyph } from '../../components/controls/Icon';
import { Screen } from '../../components/controls/Screen';
import { Text } from '../../components/controls/Text';
import { useAppSelector } from '../../context/store/hooks';
import { SPACING } from '../../context/theme/tokens';
import type { ColorName } from '../../utils/colors';
import { formatNumber } from '../../utils/units/format';
import { BACKUP_SECTIONS } from './backupSections';
import { RestorePreview } from './RestorePreview';
import { useBackup } from './useBackup';

export function BackupScreen(): ReactNode {
  const { activity, failure, pendingRestore, saveBackup, chooseBackup, applyRestore, dismiss } = useBackup();
  const counts = useAppSelector(
    state => BACKUP_SECTIONS.map(({ name }) => Object.keys(state[name]).length),
    shallowEqual,
  );
  const isIncomplete = useAppSelector(
    ({ storageStatus }) =>
      !storageStatus.isAvailable || storageStatus.unreadableCount + storageStatus.newerVersionCount > 0,
  );
  if (pendingRestore) {
    return <RestorePreview restore={pendingRestore} onApply={applyRestore} onCancel={dismiss} />;
  }
  return (
    <Screen>
      {isIncomplete && (
        <Banner
          tone="warning"
          title="A new backup would be incomplete"
          body="Some saved data couldn’t be loaded. Keep your older backups."
        />
      )}
      <Card>
        <CardTitle icon={ShieldCheck} color="success" title="Back up">
          Your work lives only on this device. Keep a copy in a cloud drive, or email it to yourself.
        </CardTitle>
        <Divider />
        {BACKUP_SECTIONS.map(({ name, title, icon }, index) => (
          <View key={name} accessible style={styles.row}>
            <Icon glyph={icon} color="secondaryText" />
            <Text variant="label" style={styles.text}>
              {title}
            </Text>
            <Text variant="figure">{formatNumber(counts[index] ?? 0, 0)}</Text>
          </View>
        ))}
        <Text variant="caption">
          With your settings and business profile. The file holds customer details and your costs, so keep it private.
        </Text>
        <Button
          label="Save a backup"
          icon={Share}
          variant="primary"
          isBusy={activity === 'saving'}
          isDisabled={activity !== undefined}
          onPress={() => void saveBackup()}
        />
      </Card>
      {failure && <FailureBanner failure={failure} onDismiss={dismiss} />}
      <Card>
        <CardTitle icon={RotateCcw} color="info" title="Restore">
          You see what a backup adds before anything changes. No project here is overwritten or deleted.
        </CardTitle>
        <Button
          label="Choose a backup file"
          isBusy={activity === 'reading'}
          isDisabled={activity !== undefined}
          onPress={() => void chooseBackup()}
        />
      </Card>
      <Text variant="caption">Purchases aren’t part of a backup. Restore them in Settings.</Text>
    </Screen>
  );
}

interface CardTitleProps {
  icon: IconGlyph;
  color: ColorName;
  title: string;
  children: string;
}

function CardTitle({ icon, color, title, children }: CardTitleProps): ReactNode {
  return (
    <View style={styles.title}>
      <IconTile glyph={icon} color={color} />
      <View style={styles.text}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption">{children}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
