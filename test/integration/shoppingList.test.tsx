import { screen } from '@testing-library/react-native';
import { createSampleProject } from '../../dev/samples/sampleRecords';
import { pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const PATH = 'project/maple/shopping-list';
const EXPECTED_TEXT =
  'Shopping list: Maple Street attic\n\n[ ] Cellulose, 25 lb bag: 69 bags\n[ ] Depth marker: 4 each';

const openEmptyList = () => renderApp({ path: PATH, records: { 'projects/maple': createSampleProject() } });

async function openFullList() {
  const services = await openEmptyList();
  await pressControl('Add all from this job');
  return services;
}

test('"Add all from this job" lists every saved line', async () => {
  await openFullList();
  expect(screen.getByRole('checkbox', { name: /Cellulose/, checked: false })).toHaveTextContent(/69 bags/);
  expect(screen.getByText('0 of 2 picked up')).toBeOnTheScreen();
});

test('a tick survives a restart', async () => {
  const services = await openFullList();
  await pressControl(/Cellulose/, 'checkbox');
  await restartApp(services, PATH);
  expect(screen.getByRole('checkbox', { name: /Cellulose/, checked: true })).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 picked up')).toBeOnTheScreen();
});

test('a manual item joins the list', async () => {
  await openEmptyList();
  await pressControl('Add an item');
  typeText('Item', 'Dust masks');
  typeText('Quantity', '2');
  typeText('Unit (optional)', 'box');
  await pressControl('Add to list');
  expect(screen.getByRole('checkbox', { name: /^Dust masks/ })).toHaveTextContent(/2 boxes/);
});

test('a manual item needs a name', async () => {
  await openEmptyList();
  await pressControl('Add an item');
  await pressControl('Add to list');
  expect(screen.getByText('Type what to buy')).toBeOnTheScreen();
});

test('Undo returns a deleted item to its position', async () => {
  await openFullList();
  await pressControl('Delete Cellulose, 25 lb bag');
  expect(screen.getByText('0 of 1 picked up')).toBeOnTheScreen();
  await pressControl('Undo');
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/Cellulose/);
});

test('Copy puts the list on the clipboard', async () => {
  const { clipboard } = await openFullList();
  await pressControl('Copy');
  expect(clipboard.copyText).toHaveBeenCalledWith(EXPECTED_TEXT);
});

test('a failed share offers Retry', async () => {
  const { share } = await openFullList();
  share.shareText.mockRejectedValueOnce(new Error('No activity'));
  await pressControl('Share list');
  await pressControl('Retry');
  expect(share.shareText.mock.calls).toEqual([[EXPECTED_TEXT], [EXPECTED_TEXT]]);
});

test('a link to a deleted project says so', async () => {
  await renderApp({ path: PATH });
  expect(screen.getByText('Project not found')).toBeOnTheScreen();
});
