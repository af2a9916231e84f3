import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { atticBlownIn } from '../../src/utils/calculators/envelope/atticBlownIn';
import { createFakeServices } from '../support/createFakeServices';
import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';

const ATTIC_PATH = 'calculator/attic-blown-in';

let spies = [];
const spyOn = (object, methodName) => {
  const spy = jest.spyOn(object, methodName);
  spies.push(spy);
  return spy;
};

afterEach(() => {
  spies.forEach(spy => spy.mockRestore());
  spies = [];
});

async function launchWithUnlistableStorage() {
  spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await renderApp({ services, path: ATTIC_PATH });
}

test('calculators work when storage cannot be read', async () => {
  await launchWithUnlistableStorage();
  typeText('Length', '40');
  typeText('Width', '25');
  expect(screen.getByTestId('result-summary')).toHaveTextContent(/69 bags/);
});

test('Retry removes the storage banner once the data loads', async () => {
  await launchWithUnlistableStorage();
  expect(screen.getByText('Your saved data did not load')).toBeOnTheScreen();

  await pressControl('Retry');
  expect(screen.queryByText('Your saved data did not load')).toBeNull();
});

test('the banner says that changes to a corrupt business profile are not kept', async () => {
  await renderApp({ records: { businessProfile: { name: 5 } } });

  expect(screen.getByText(/Changes to your business profile last only until the app closes/)).toBeOnTheScreen();
});

test('a failed write shows a banner and is retried without a tap', async () => {
  spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp({ path: ATTIC_PATH });
  const setMany = spyOn(services.storage, 'setMany').mockRejectedValue(new Error('SQLITE_FULL'));
  typeText('Length', '40');
  await advanceTime();
  expect(screen.getByText('Your latest changes are not saved')).toBeOnTheScreen();

  setMany.mockRestore();
  await advanceTime(10_000);
  expect(services.storage.readRecord('drafts/attic-blown-in').values.area[0].lengthFt.text).toBe('40');
});

test('going to the background stores the last keystroke at once', async () => {
  AppState.addEventListener.mockClear();
  const services = await renderApp({ path: ATTIC_PATH });
  typeText('Length', '40');
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
  await advanceTime(0);
  expect(services.storage.readRecord('drafts/attic-blown-in').values.area[0].lengthFt.text).toBe('40');
});

test('a screen that throws offers a way back to Home', async () => {
  spyOn(console, 'error').mockImplementation(() => {});
  spyOn(atticBlownIn, 'calculate').mockImplementation(() => {
    throw new Error('Simulated calculation fault');
  });
  await renderApp({ path: ATTIC_PATH });
  typeText('Length', '40');
  fireEvent.changeText(screen.getByLabelText('Width'), '25');
  await pressControl('Back to Home');
  expect(screen.getByText('Reference')).toBeOnTheScreen();
});

test('a link to an unknown calculator says so', async () => {
  await renderApp({ path: 'calculator/unknown' });
  expect(screen.getByText('Calculator not found')).toBeOnTheScreen();
});
