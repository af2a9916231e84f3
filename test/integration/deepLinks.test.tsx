import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createSampleRecords } from '../../dev/samples/sampleRecords';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { pressBack } from '../support/projectActions';
import { advanceTime, getInput, pressControl, renderApp, typeText } from '../support/renderApp';

async function receiveLink(path: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)!;
  act(() => listener({ url: `depthmark://${path}` }));
  await advanceTime();
}

async function editSavedAttic() {
  const records = { ...createSampleRecords(), settings: { ...DEFAULT_SETTINGS, zone: '5A' } };
  await renderApp({ path: 'project/maple', records });
  await pressControl(/^Attic blown-in/);
  typeText('Length', '20');
}

test('a calculator link opens that calculator above an edited calculation', async () => {
  await editSavedAttic();
  await receiveLink('calculator/markup-margin');

  expect(screen.getAllByTestId('result-bar').at(-1)).toHaveTextContent(/Enter .*cost/);
});

test.each(['markup-margin', 'attic-blown-in'])('going back from a link to %s finds the unsaved edit', async key => {
  await editSavedAttic();
  await receiveLink(`calculator/${key}`);
  await pressBack();

  expect(getInput('Length').props.value).toBe('20');
});

test('a link to Home asks before discarding the edit', async () => {
  await editSavedAttic();
  await receiveLink('');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a link to the open screen adds no second copy', async () => {
  await renderApp({ path: 'calculator/attic-blown-in' });
  await receiveLink('calculator/attic-blown-in');
  await pressBack();

  expect(screen.queryByTestId('result-bar')).toBeNull();
});

test('"Use as target" returns to the calculator that a link pushed', async () => {
  await editSavedAttic();
  await receiveLink('calculator/attic-blown-in');
  await pressControl('Look up my zone');
  await pressControl('Use as target');

  expect(screen.queryByText(/^Saved in Maple/)).toBeNull();
  expect(screen.getByRole('radio', { name: 'R-60' })).toBeChecked();
});
