import { readFileSync } from 'node:fs';
import { createAppStore } from '../../src/context/store/createAppStore';
import { parseStorageKey, PERSISTED_SLICE_NAMES } from '../../src/context/store/storage/storageKeys';
import { parseBackup } from '../../src/utils/backup/backupFile';
import { calculateProjectTotals } from '../../src/utils/pricing/projectTotals';
import { MemoryStorage } from '../support/MemoryStorage';

// The fixtures are what version 1 wrote. Never regenerate them: a schema change that breaks them needs a migration.
const STORED_RECORDS: Record<string, { data: object }> = JSON.parse(
  readFileSync('test/fixtures/storage-v1.json', 'utf8'),
);
const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

async function loadStoredState() {
  const storage = new MemoryStorage();
  storage.entries = new Map(Object.entries(STORED_RECORDS).map(([key, record]) => [key, JSON.stringify(record)]));
  const { store, ready, flush } = createAppStore(storage);
  await ready;
  await flush();
  return store.getState();
}

test('the storage fixture has every kind of record', () => {
  const sliceNames = Object.keys(STORED_RECORDS).map(key => parseStorageKey(key)?.sliceName);
  expect(new Set(sliceNames)).toEqual(new Set(PERSISTED_SLICE_NAMES));
});

test('version 1 storage loads whole', async () => {
  const state = await loadStoredState();
  expect(state.storageStatus).toMatchObject({ unreadableCount: 0, newerVersionCount: 0, hasWriteFailed: false });
  for (const [key, { data }] of Object.entries(STORED_RECORDS)) {
    expect(state).toHaveProperty(key.split('/'), data);
  }
});

test('a version 1 project keeps its total: (69 × $18.50 + 4 × $0.50 + $600 + $121.50) × 1.25', async () => {
  expect(calculateProjectTotals((await loadStoredState()).projects.maple).totalCents).toBe(250_000);
});

test('a version 1 backup holds the same records as version 1 storage', async () => {
  const { projects, prices, materials, templates, settings, businessProfile, currentJob } = await loadStoredState();
  expect(parseBackup(BACKUP_TEXT)).toEqual({
    ok: true,
    backup: {
      createdAt: '2027-01-10T15:00:00.000Z',
      data: { projects, prices, materials, templates, settings, businessProfile, currentJob },
    },
  });
});
