import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleProject, createSampleRecords, SAMPLE_DATE } from '../../dev/samples/sampleRecords';
import { formatBackup } from '../../src/utils/backup/backupFile';
import { EMPTY_BUSINESS_PROFILE } from '../../src/utils/records/businessProfile';
import { createBackupData } from '../support/createBackupData';
import { createFakeServices } from '../support/createFakeServices';
import { createPickedFile } from '../support/createPickedFile';
import { pressControl, renderApp } from '../support/renderApp';

const DATA = createBackupData();
const TEXT = formatBackup(DATA, SAMPLE_DATE);

async function chooseBackup(text: string, services = createFakeServices()) {
  services.files.pickFile.mockResolvedValue(createPickedFile('backup.json', text));
  await renderApp({ path: 'backup', services });
  await pressControl('Choose a backup file');
  return services;
}

test('a backup restored into an empty app stores equal records, without the entitlement', async () => {
  const records = {
    ...createSampleRecords(),
    'materials/local': DATA.materials.local,
    'templates/wall': DATA.templates.wall,
    settings: DATA.settings,
    businessProfile: DATA.businessProfile,
  };
  const { files } = await renderApp({
    path: 'backup',
    records: { ...records, entitlement: { noAds: true, pro: true } },
  });
  await pressControl('Save a backup');
  screen.unmount();
  const { storage } = await chooseBackup(files.writeTemporaryFile.mock.calls[0][1]);
  await pressControl('Restore');

  expect(Object.fromEntries(Object.keys(records).map(key => [key, storage.readRecord(key)]))).toEqual(records);
  expect(storage.readRecord('entitlement')?.pro).not.toBe(true);
});

test('a free user gets back more than three projects', async () => {
  const projects = Object.fromEntries(['a', 'b', 'c', 'd', 'e'].map(id => [id, createSampleProject({ id })]));
  const { storage } = await chooseBackup(formatBackup({ ...DATA, projects }, SAMPLE_DATE));
  await pressControl('Restore');
  expect(storage.readCollection('projects')).toHaveLength(5);
});

test('the preview counts the additions and stores nothing', async () => {
  const { storage } = await chooseBackup(TEXT);
  expect(screen.getByText('5 to add')).toBeOnTheScreen();
  expect(storage.readCollection('prices')).toEqual([]);
});

test('a second restore has nothing to add', async () => {
  await chooseBackup(TEXT);
  await pressControl('Restore');
  await pressControl('Choose a backup file');
  expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

describe('a business profile typed on the phone', () => {
  const createServices = () => createFakeServices({ businessProfile: { ...DATA.businessProfile, name: 'New name' } });

  test('is kept by default', async () => {
    const { storage } = await chooseBackup(TEXT, createServices());
    await pressControl('Restore');
    expect(storage.readRecord('businessProfile').name).toBe('New name');
  });

  test('is replaced on request', async () => {
    const { storage } = await chooseBackup(TEXT, createServices());
    fireEvent.press(screen.getByRole('switch', { name: /business profile/ }));
    await pressControl('Restore');
    expect(storage.readRecord('businessProfile').name).toBe('Sample Insulation');
  });
});

test('a project that is damaged in storage comes back under a new key', async () => {
  const services = createFakeServices();
  services.storage.entries.set('projects/maple', '{"version":1,"da');
  await chooseBackup(TEXT, services);
  await pressControl('Restore');
  expect(services.storage.readRecord('projects/maple-recovered')).toMatchObject({ name: 'Maple Street attic' });
});

test('a damaged file is refused with its cause and changes nothing', async () => {
  const { storage } = await chooseBackup(TEXT.slice(0, -20));
  expect(screen.getByText(/This backup is damaged: the file is cut short/)).toBeOnTheScreen();
  expect(storage.readCollection('projects')).toEqual([]);
});

test('an oversized file is refused unread', async () => {
  const { files } = await renderApp({ path: 'backup' });
  const file = { ...createPickedFile('video.mov', ''), sizeBytes: 100 * 1024 * 1024 };
  files.pickFile.mockResolvedValue(file);
  await pressControl('Choose a backup file');
  expect(screen.getByText('This file is 100 MB, and the limit is 64 MB.')).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

test('a failed write offers Retry', async () => {
  const { files, share } = await renderApp({ path: 'backup' });
  files.writeTemporaryFile.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('Save a backup');
  await pressControl('Retry');
  expect(share.shareFile).toHaveBeenCalledWith(expect.stringMatching(/depthmark-backup-.*\.json$/), 'application/json');
});

test('a backup that would be too large to restore is not written', async () => {
  const logoDataUri = `data:image/png;base64,${'A'.repeat(64 * 1024 * 1024)}`;
  const { files } = await renderApp({
    path: 'backup',
    records: { businessProfile: { ...EMPTY_BUSINESS_PROFILE, logoDataUri } },
  });
  await pressControl('Save a backup');
  expect(screen.getByText(/It would be over 64 MB/)).toBeOnTheScreen();
  expect(files.writeTemporaryFile).not.toHaveBeenCalled();
});
