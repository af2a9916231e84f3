import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import type { Failure } from '../../components/controls/FailureBanner';
import { useShowToast } from '../../components/controls/Toast';
import { pickTextFile } from '../../context/services/pickTextFile';
import { useServices } from '../../context/services/ServicesContext';
import { useAppStore } from '../../context/store/hooks';
import { mergeRecords } from '../../context/store/rootReducer';
import { usePersistence } from '../../context/store/StoreProvider';
import { formatBackup, parseBackup, type Backup } from '../../utils/backup/backupFile';
import { avoidUnreadableKeys, planRestore } from '../../utils/backup/planRestore';
import { MAX_BACKUP_BYTES } from '../../utils/limits';
import { formatFileSize } from '../../utils/units/formatFileSize';

export interface PendingRestore extends Backup {
  fileName: string;
}

interface BackupController {
  activity?: 'saving' | 'reading';
  failure?: Failure;
  /** A validated backup that awaits confirmation. */
  pendingRestore?: PendingRestore;
  saveBackup(): Promise<void>;
  chooseBackup(): Promise<void>;
  /** With `replacesPreferences`, the backup's settings and business profile replace ones changed on the phone. */
  applyRestore(replacesPreferences: boolean): void;
  dismiss(): void;
}

export function useBackup(): BackupController {
  const { files, share, storage, haptics, clock } = useServices();
  const store = useAppStore();
  const { flush } = usePersistence();
  const showToast = useShowToast();
  const [activity, setActivity] = useState<BackupController['activity']>();
  const [failure, setFailure] = useState<Failure>();
  const [pendingRestore, setPendingRestore] = useState<PendingRestore>();

  function refuseBackup(message: string): void {
    const retry = { label: 'Retry', onPress: () => void saveBackup() };
    setFailure({ title: 'The backup couldn’t be saved', message, retry });
  }

  async function saveBackup(): Promise<void> {
    const now = clock.getNow();
    const text = formatBackup(store.getState(), now);
    // A larger file could not be restored.
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
      refuseBackup(`It would be over ${formatFileSize(MAX_BACKUP_BYTES)}. Delete projects that you no longer need.`);
      return;
    }
    setFailure(undefined);
    setActivity('saving');
    const fileName = `depthmark-backup-${formatISO(now, { representation: 'date' })}.json`;
    try {
      // No success message: Android's share sheet does not report whether the file was sent.
      await share.shareFile(await files.writeTemporaryFile(fileName, text), 'application/json');
    } catch {
      refuseBackup('Check that this device has free space, then try again.');
    }
    setActivity(undefined);
  }

  function refuseRestore(message: string): void {
    const retry = { label: 'Choose a file', onPress: () => void chooseBackup() };
    setFailure({ title: 'Nothing was restored', message, retry });
  }

  async function previewRestore(fileName: string, text: string): Promise<void> {
    const parsed = parseBackup(text);
    if (!parsed.ok) {
      refuseRestore(parsed.message);
      return;
    }
    // After the flush, a stored key that is absent from the state is one that failed to load.
    await flush();
    const storedKeys = await storage.getAllKeys().catch(() => undefined);
    if (!storedKeys || !store.getState().storageStatus.isAvailable) {
      refuseRestore('This device’s storage can’t be read right now. Restart the app, then try again.');
      return;
    }
    const data = avoidUnreadableKeys(parsed.backup.data, store.getState(), new Set(storedKeys));
    setPendingRestore({ ...parsed.backup, data, fileName });
  }

  async function chooseBackup(): Promise<void> {
    setFailure(undefined);
    setActivity('reading');
    const picked = await pickTextFile(files, 'backup');
    if (picked?.ok) {
      await previewRestore(picked.fileName, picked.text);
    } else if (picked) {
      refuseRestore(picked.message);
    }
    setActivity(undefined);
  }

  function applyRestore(replacesPreferences: boolean): void {
    if (pendingRestore) {
      const { additions, singletons, conflicts } = planRestore(pendingRestore.data, store.getState());
      store.dispatch(mergeRecords({ ...additions, ...singletons, ...(replacesPreferences ? conflicts : {}) }));
      haptics.play('success');
      showToast({ message: 'Backup restored' });
      setPendingRestore(undefined);
    }
  }

  function dismiss(): void {
    setPendingRestore(undefined);
    setFailure(undefined);
  }

  return { activity, failure, pendingRestore, saveBackup, chooseBackup, applyRestore, dismiss };
}
