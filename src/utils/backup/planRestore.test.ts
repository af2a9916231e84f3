import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { createBackupData, EMPTY_BACKUP_DATA } from '../../../test/support/createBackupData';
import { createLink, createPrice } from '../../../test/support/createPrice';
import { mergeRecords, reduceRootState } from '../../context/store/rootReducer';
import type { BackupData } from './backupFile';
import { avoidUnreadableKeys, planRestore } from './planRestore';

const NO_ADDITIONS = { projects: {}, prices: {}, materials: {}, templates: {} };
const BACKUP = createBackupData();
const EDITED_PHONE = createBackupData({ projects: { maple: createSampleProject({ markupPct: 40 }) } });

function restoreBackup(backup: BackupData, current: BackupData) {
  const { additions, singletons } = planRestore(backup, current);
  const state = { ...reduceRootState(undefined, { type: 'initialize' }), ...current };
  return reduceRootState(state, mergeRecords({ ...additions, ...singletons }));
}

test('restoring into an empty app gives equal data', () => {
  expect(restoreBackup(BACKUP, EMPTY_BACKUP_DATA)).toEqual(expect.objectContaining(BACKUP));
});

test('a project that differs is kept in both versions', () => {
  expect(Object.values(restoreBackup(BACKUP, EDITED_PHONE).projects)).toMatchObject([
    { id: 'maple', name: 'Maple Street attic', markupPct: 40 },
    { id: 'maple-restored-1', name: 'Maple Street attic (from backup)', markupPct: 25 },
  ]);
});

test('a third version does not overwrite the first copy', () => {
  const olderBackup = createBackupData({ projects: { maple: createSampleProject({ markupPct: 10 }) } });
  const { projects } = restoreBackup(olderBackup, restoreBackup(BACKUP, EDITED_PHONE));
  expect(Object.values(projects).map(project => project.markupPct)).toEqual([40, 25, 10]);
});

test('a copy’s name stays within 200 characters', () => {
  const backup = createBackupData({ projects: { maple: createSampleProject({ name: 'A'.repeat(200) }) } });
  expect(restoreBackup(backup, EDITED_PHONE).projects['maple-restored-1'].name).toHaveLength(200);
});

describe('restoring twice adds nothing', () => {
  test.each([
    ['an empty app', EMPTY_BACKUP_DATA],
    ['an app with an edited project', EDITED_PHONE],
  ])('in %s', (_description, current) => {
    expect(planRestore(BACKUP, restoreBackup(BACKUP, current))).toEqual({
      additions: NO_ADDITIONS,
      copyCount: 0,
      singletons: {},
      conflicts: {},
    });
  });

  test('when the first restore priced a draft’s lines', () => {
    const backup = createBackupData({ prices: {} });
    backup.projects.maple.calculations[0].lineItems[0].unitPriceDollars = null;
    expect(planRestore(backup, restoreBackup(backup, createBackupData({ projects: {} }))).additions).toEqual(
      NO_ADDITIONS,
    );
  });
});

describe('the phone’s price book wins', () => {
  const planPrices = (...items: ReturnType<typeof createPrice>[]) =>
    planRestore(BACKUP, { ...EMPTY_BACKUP_DATA, prices: Object.fromEntries(items.map(item => [item.id, item])) })
      .additions.prices;

  test('over an item with the same id', () => {
    expect(planPrices(createPrice('cellulose'))).not.toHaveProperty('cellulose');
  });

  test('over an item with the same name and unit', () => {
    expect(planPrices(createPrice('other', { name: 'cellulose, 25 lb bag' }))).not.toHaveProperty('cellulose');
  });

  test('over a link to the same product', () => {
    expect(planPrices(createPrice('other', { links: [createLink('depth-marker')] })).marker.links).toEqual([]);
  });
});

test('a business profile typed on the phone is a conflict, not replaced', () => {
  const current = createBackupData({ businessProfile: { ...BACKUP.businessProfile, name: 'New name' } });
  const { singletons, conflicts } = planRestore(BACKUP, current);
  expect({ singletons, conflicts }).toEqual({ singletons: {}, conflicts: { businessProfile: BACKUP.businessProfile } });
});

test('the phone keeps its current job', () => {
  const current = createBackupData({
    projects: { oak: createSampleProject({ id: 'oak' }) },
    currentJob: { projectId: 'oak' },
  });
  expect(restoreBackup(BACKUP, current).currentJob).toEqual({ projectId: 'oak' });
});

test('a record whose stored key failed to load gets a new id', () => {
  const { projects } = avoidUnreadableKeys(BACKUP, EMPTY_BACKUP_DATA, new Set(['projects/maple']));
  expect(projects).toEqual({ 'maple-recovered': { ...BACKUP.projects.maple, id: 'maple-recovered' } });
});
