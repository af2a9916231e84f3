import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { MemoryStorage } from '../../../test/support/MemoryStorage';
import { DEFAULT_SETTINGS } from '../../utils/records/settings';
import { createAppStore } from './createAppStore';
import { deleteProject, restoreProject, updateProject } from './projectsSlice';
import { updateSettings } from './settingsSlice';

const FIRST = createSampleProject({ id: 'first', name: 'First' });
const SECOND = createSampleProject({ id: 'second', name: 'Second' });
const THIRD = createSampleProject({ id: 'third', name: 'Third' });

const createStorage = () =>
  new MemoryStorage({
    'projects/first': FIRST,
    'projects/second': SECOND,
    settings: { ...DEFAULT_SETTINGS, theme: 'light' },
  });
const changeProject = (id, changes) => updateProject({ id, changes, updatedAt: FIRST.updatedAt });

async function launch(storage) {
  const appStore = createAppStore(storage);
  await appStore.ready;
  const dispatchAndFlush = async (...actions) => {
    actions.forEach(action => appStore.store.dispatch(action));
    await appStore.flush();
  };
  return { ...appStore, getState: appStore.store.getState, dispatchAndFlush };
}

function rejectReadsOf(storage, failingKey) {
  const getMany = storage.getMany.bind(storage);
  return jest
    .spyOn(storage, 'getMany')
    .mockImplementation(keys => (keys.includes(failingKey) ? Promise.reject(new Error('I/O error')) : getMany(keys)));
}

beforeEach(() => {
  jest.useFakeTimers();
  // redux-persist logs each failed write outside production.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('an edit is there after a restart', async () => {
  const storage = createStorage();
  await (await launch(storage)).dispatchAndFlush(changeProject('first', { name: 'Renamed' }));
  expect((await launch(storage)).getState().projects.first.name).toBe('Renamed');
});

test('launching writes nothing', async () => {
  const storage = createStorage();
  const setMany = jest.spyOn(storage, 'setMany');
  await (await launch(storage)).flush();
  expect(setMany).not.toHaveBeenCalled();
});

test('an edit writes only the changed record', async () => {
  const storage = createStorage();
  const setMany = jest.spyOn(storage, 'setMany');
  await (await launch(storage)).dispatchAndFlush(changeProject('second', { name: 'Renamed' }));
  expect(setMany.mock.calls.map(([entries]) => Object.keys(entries))).toEqual([['projects/second']]);
});

test('a deleted project is stored again after Undo', async () => {
  const storage = createStorage();
  const app = await launch(storage);
  const { first } = app.getState().projects;
  await app.dispatchAndFlush(deleteProject('first'));
  expect(storage.readRecord('projects/first')).toBeUndefined();

  await app.dispatchAndFlush(restoreProject(first));
  expect(storage.readRecord('projects/first').name).toBe('First');
});

test('1,200 records are read in batches of 500', async () => {
  const storage = new MemoryStorage(
    Object.fromEntries(
      Array.from({ length: 1200 }, (_, index) => [`projects/${index}`, { ...FIRST, id: `${index}`, calculations: [] }]),
    ),
  );
  const getMany = jest.spyOn(storage, 'getMany');
  await launch(storage);
  expect(getMany.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});

test('a read that takes a minute loses nothing', async () => {
  const storage = createStorage();
  const getMany = storage.getMany.bind(storage);
  storage.getMany = keys => new Promise(resolve => setTimeout(() => resolve(getMany(keys)), 60_000));
  const entriesBefore = new Map(storage.entries);
  const launching = launch(storage);
  await jest.advanceTimersByTimeAsync(61_000);

  expect(Object.keys((await launching).getState().projects)).toEqual(['first', 'second']);
  expect(storage.entries).toEqual(entriesBefore);
});

describe('when the keys cannot be listed', () => {
  async function launchAndEdit() {
    const storage = createStorage();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
    const app = await launch(storage);
    await app.dispatchAndFlush(updateSettings({ unitSystem: 'metric' }), restoreProject(THIRD));
    return { storage, app };
  }

  test('writes are refused and reported', async () => {
    const { storage, app } = await launchAndEdit();
    expect(storage.entries).toEqual(createStorage().entries);
    expect(app.getState().storageStatus.isAvailable).toBe(false);
  });

  test('Retry loads the stored projects and saves the one made meanwhile', async () => {
    const { storage, app } = await launchAndEdit();
    await app.retry();
    expect(Object.keys(app.getState().projects).sort()).toEqual(['first', 'second', 'third']);
    expect(storage.readCollection('projects').map(({ id }) => id)).toEqual(['first', 'second', 'third']);
  });

  test('Retry keeps the stored settings', async () => {
    const { storage, app } = await launchAndEdit();
    await app.retry();
    expect(storage.readRecord('settings').theme).toBe('light');
  });
});

describe('when the read of one key is rejected', () => {
  test('the other records load', async () => {
    const storage = createStorage();
    rejectReadsOf(storage, 'projects/first');
    expect((await launch(storage)).getState()).toMatchObject({
      projects: { second: { name: 'Second' } },
      storageStatus: { unreadableCount: 1 },
    });
  });

  test('that key is not overwritten with defaults', async () => {
    const storage = createStorage();
    rejectReadsOf(storage, 'settings');
    await (await launch(storage)).dispatchAndFlush(updateSettings({ unitSystem: 'metric' }));
    expect(storage.entries).toEqual(createStorage().entries);
  });

  test('Retry loads it once it is readable', async () => {
    const storage = createStorage();
    const getMany = rejectReadsOf(storage, 'projects/first');
    const app = await launch(storage);
    getMany.mockRestore();
    await app.retry();
    expect(app.getState()).toMatchObject({
      projects: { first: { name: 'First' } },
      storageStatus: { unreadableCount: 0 },
    });
  });
});

describe.each([
  ['truncated JSON', '{"version":1,"data":{"id":"fir', 'unreadableCount'],
  ['a record that fails its schema', '{"version":1,"data":{"id":"first"}}', 'unreadableCount'],
  ['a record from a newer version', '{"version":99,"data":{"id":"first"}}', 'newerVersionCount'],
])('%s', (_description, text, counterName) => {
  function createDamagedStorage() {
    const storage = createStorage();
    storage.entries.set('projects/first', text);
    return storage;
  }

  test('is reported while the rest loads', async () => {
    const { projects, storageStatus } = (await launch(createDamagedStorage())).getState();
    expect([Object.keys(projects), storageStatus[counterName]]).toEqual([['second'], 1]);
  });

  test('is never overwritten or deleted', async () => {
    const storage = createDamagedStorage();
    const app = await launch(storage);
    await app.dispatchAndFlush(restoreProject(FIRST));
    await app.dispatchAndFlush(deleteProject('first'));
    expect(storage.entries.get('projects/first')).toBe(text);
  });
});

describe('on a full disk', () => {
  async function launchAndEdit() {
    const storage = createStorage();
    const setMany = jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
    const app = await launch(storage);
    await app.dispatchAndFlush(changeProject('first', { name: 'Renamed' }));
    return { storage, app, setMany };
  }

  test('stored records stay intact and the failure is reported', async () => {
    const { storage, app } = await launchAndEdit();
    expect(storage.entries).toEqual(createStorage().entries);
    expect(app.getState().storageStatus.hasWriteFailed).toBe(true);
  });

  test('the edit is written once there is space', async () => {
    const { storage, app, setMany } = await launchAndEdit();
    setMany.mockRestore();
    await app.flush();
    expect([storage.readRecord('projects/first').name, app.getState().storageStatus.hasWriteFailed]).toEqual([
      'Renamed',
      false,
    ]);
  });
});

test('an invalid edit is refused without holding back a valid one', async () => {
  const storage = createStorage();
  await (
    await launch(storage)
  ).dispatchAndFlush(changeProject('first', { markupPct: Infinity }), changeProject('second', { name: 'Renamed' }));
  expect(storage.readCollection('projects')).toMatchObject([{ markupPct: 25 }, { name: 'Renamed' }]);
});

test('a key of an unknown kind is left alone', async () => {
  const storage = createStorage();
  storage.entries.set('photos/1', 'data');
  await (await launch(storage)).dispatchAndFlush(deleteProject('first'));
  expect(storage.entries.get('photos/1')).toBe('data');
});
