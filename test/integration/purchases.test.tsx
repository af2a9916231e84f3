import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PromotionBanner } from '../../src/components/ads/PromotionBanner';
import { createFakeServices } from '../support/createFakeServices';
import { advanceTime, pressControl, renderApp, restartApp } from '../support/renderApp';

const PRO = { entitlement: { noAds: false, pro: true } };
const EMPTY_REPORT = { noAds: false, pro: false, revokedSkus: [] };

function renderWithSwitches(path: string | undefined, switches: object, records = {}) {
  const services = createFakeServices(records);
  Object.assign(services.switches, switches);
  return renderApp({ path, services });
}

const hasStoredPro = services => services.storage.readRecord('entitlement')?.pro === true;

async function emitUpdate(services) {
  act(() => services.billing.emitUpdate());
  await advanceTime();
  await advanceTime();
}

describe('acceptance checks', () => {
  test('9. Remove ads: after buying no-ads the banner is gone from Home, also after an offline restart', async () => {
    const services = await renderApp();
    expect(screen.getByTestId('ad-slot')).toBeVisible();

    await pressControl('Settings');
    await pressControl('Remove ads for $4.99');
    // Home stays mounted below Settings.
    expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();

    services.switches.billing = 'offline';
    await restartApp(services);
    expect(screen.getByRole('heading', { name: 'Depthmark' })).toBeVisible();
    expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
  });
});

describe('purchases in Settings', () => {
  test('both buttons show the localized prices', async () => {
    const services = createFakeServices();
    services.billing.getPrices = async () => ({ noAds: '5,99 €', pro: '22,99 €' });
    await renderApp({ path: 'settings', services });
    expect(screen.getByText('Get Pro for 22,99 €')).toBeVisible();
    expect(screen.getByText('Remove ads for 5,99 €')).toBeVisible();
  });

  test('a button is busy while its price loads', async () => {
    await renderWithSwitches('settings', { billing: 'slow' });
    expect(screen.getByRole('button', { name: 'Get Pro' })).toBeBusy();
  });

  test('no second purchase can start during the first', async () => {
    await renderWithSwitches('settings', { purchase: 'slow' });
    await pressControl(/^Get Pro/);
    expect(screen.getByRole('button', { name: /^Remove ads/ })).toBeDisabled();
  });

  test('a purchase is stored with its receipt', async () => {
    const { storage } = await renderApp({ path: 'settings' });
    await pressControl(/^Get Pro/);
    expect(screen.getByText('Purchase complete')).toBeVisible();
    expect(storage.readRecord('entitlement')).toMatchObject({ pro: true, receiptId: 'fake-pro' });
  });

  test('no-ads does not unlock Pro', async () => {
    const { storage } = await renderApp({ path: 'settings' });
    await pressControl(/^Remove ads/);
    expect(storage.readRecord('entitlement')).toMatchObject({ noAds: true, pro: false });
  });

  test('a Pro owner is offered neither product', async () => {
    await renderApp({ path: 'settings', records: PRO });
    expect(screen.getByText('Owned')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Get Pro|Remove ads)/ })).toBeNull();
  });

  test.each([
    [{ purchase: 'cancelled' }, 'Purchase canceled'],
    [{ purchase: 'refused' }, 'The store declined the purchase'],
    [{ purchase: 'pending' }, 'Waiting for approval'],
    [{ billing: 'offline' }, 'Connect to complete purchase'],
    [{ billing: 'unavailable' }, 'The store is not available'],
  ])('%j shows "%s" and changes nothing', async (switches, title) => {
    const services = await renderWithSwitches('settings', switches);
    await pressControl(/^Get Pro/);
    expect(screen.getByText(title)).toBeVisible();
    expect(hasStoredPro(services)).toBe(false);
  });

  test('a purchase refused offline succeeds after reconnecting', async () => {
    const services = await renderWithSwitches('settings', { billing: 'offline' });
    await pressControl('Get Pro');
    services.switches.billing = 'online';
    await pressControl('Get Pro');
    expect(hasStoredPro(services)).toBe(true);
  });

  test('a pending purchase completes when the store approves it', async () => {
    const services = await renderWithSwitches('settings', { purchase: 'pending' });
    await pressControl(/^Get Pro/);
    services.switches.pro = 'owned';
    await emitUpdate(services);
    expect(screen.getByText('Purchase complete')).toBeVisible();
  });

  test('buying an owned product unlocks it', async () => {
    const services = await renderApp({ path: 'settings' });
    services.switches.pro = 'owned';
    await pressControl(/^Get Pro/);
    expect(screen.getByText('You already own this')).toBeVisible();
    expect(hasStoredPro(services)).toBe(true);
  });

  test.each([
    [{ pro: 'owned' }, 'Purchases restored', true],
    [{ noAds: 'owned' }, 'Ad removal restored', false],
    [{}, 'Nothing to restore', false],
    [{ billing: 'offline' }, 'Connect to restore purchases', false],
  ])('Restore with %j shows "%s"', async (switches, title, expectedPro) => {
    const services = await renderApp({ path: 'settings' });
    Object.assign(services.switches, switches);
    await pressControl('Restore purchases');
    expect(screen.getByText(title)).toBeVisible();
    expect(hasStoredPro(services)).toBe(expectedPro);
  });
});

describe('the cached entitlement', () => {
  test.each([
    ['being offline', { billing: 'offline' }],
    ['a failed check', { billing: 'unavailable' }],
    ['the empty answer of a signed-out store', { pro: 'not owned' }],
  ])('survives %s', async (_condition, switches) => {
    await renderWithSwitches('settings', switches, PRO);
    expect(screen.getByText('Owned')).toBeVisible();
  });

  test('survives a restore that finds nothing', async () => {
    const services = await renderWithSwitches('settings', { pro: 'not owned' }, PRO);
    await pressControl('Restore purchases');
    expect(hasStoredPro(services)).toBe(true);
  });

  test('gains a purchase completed while the app was closed', async () => {
    const services = await renderWithSwitches(undefined, { pro: 'owned' });
    await advanceTime();
    expect(hasStoredPro(services)).toBe(true);
  });

  test('loses a purchase that the store reports refunded', async () => {
    const services = await renderApp({ records: PRO });
    services.switches.pro = 'refunded';
    await emitUpdate(services);
    expect(hasStoredPro(services)).toBe(false);
  });

  test('is checked again when the app returns to the foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const services = await renderApp();
    services.switches.pro = 'owned';
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
    await advanceTime();
    expect(hasStoredPro(services)).toBe(true);
  });

  test('is not revoked by a report requested before the purchase', async () => {
    const services = createFakeServices();
    let resolveReport;
    services.billing.getEntitlement = () => new Promise(resolve => (resolveReport = resolve));
    await renderApp({ path: 'settings', services });
    await pressControl(/^Get Pro/);
    resolveReport({ ...EMPTY_REPORT, revokedSkus: ['pro'] });
    await advanceTime();
    expect(hasStoredPro(services)).toBe(true);
  });
});

describe('the ad slot', () => {
  test('takes no space while the ad loads', async () => {
    await renderWithSwitches(undefined, { ad: 'slow' });
    expect(screen.getByTestId('ad-slot', { includeHiddenElements: true })).not.toBeVisible();
  });

  test.each(['slow', 'fails'])('is removed when the ad mode is "%s"', async ad => {
    await renderWithSwitches(undefined, { ad });
    await advanceTime(4000);
    await advanceTime(4000);
    expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
  });

  test('is absent with Pro', async () => {
    await renderApp({ records: PRO });
    expect(screen.queryByTestId('ad-slot', { includeHiddenElements: true })).toBeNull();
  });

  test('the bundled promotion opens the upgrade prompt', async () => {
    await renderApp({ services: { ...createFakeServices(), AdBanner: PromotionBanner } });
    await pressControl(/Depthmark Pro/);
    expect(screen.getByText('Upgrade to Pro')).toBeVisible();
  });
});
