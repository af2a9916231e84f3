import { act, screen } from '@testing-library/react-native';
import { createSampleRecords } from '../../dev/samples/sampleRecords';
import { createFakeServices } from '../support/createFakeServices';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';

const PRO_RECORDS = { ...createSampleRecords(), entitlement: { noAds: false, pro: true } };
const LOCKED_CONTENT = { kind: 'message', url: 'depthmark://settings' };

const getLastSnapshot = services => services.widgets.updateWidgets.mock.lastCall[0];

test('without Pro both widgets are locked', async () => {
  const services = await renderApp({ records: createSampleRecords() });
  expect(getLastSnapshot(services)).toMatchObject({ CurrentJob: LOCKED_CONTENT, Shortcuts: LOCKED_CONTENT });
});

test('buying Pro fills both widgets', async () => {
  const services = await renderApp({ path: 'settings', records: createSampleRecords() });
  await pressControl(/^Get Pro/);
  expect(getLastSnapshot(services)).toMatchObject({
    CurrentJob: { name: 'Maple Street attic', total: '$2,348.13' },
    Shortcuts: { kind: 'shortcuts' },
  });
});

test('a refund locks the widgets again', async () => {
  const services = await renderApp({ records: PRO_RECORDS });
  services.switches.pro = 'refunded';
  act(() => services.billing.emitUpdate());
  await advanceTime();
  expect(getLastSnapshot(services).CurrentJob).toMatchObject(LOCKED_CONTENT);
});

test('the widget follows the current job', async () => {
  const services = await renderApp({ path: 'project/sunroom', records: PRO_RECORDS });
  await pressControl('Set as current job');
  expect(getLastSnapshot(services).CurrentJob.name).toBe('Lakeside sunroom');
});

test('the link of the job widget opens its project', async () => {
  const services = await renderApp({ records: PRO_RECORDS });
  await restartApp(services, getLastSnapshot(services).CurrentJob.url.replace('depthmark://', ''));
  expect(screen.getByText('Blow attic')).toBeVisible();
});

test('the widgets keep their content when storage cannot be read', async () => {
  const services = createFakeServices(PRO_RECORDS);
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValue(new Error('Simulated storage fault'));
  // redux-persist logs the refused write.
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ services });
  expect(services.widgets.updateWidgets).not.toHaveBeenCalled();
});
