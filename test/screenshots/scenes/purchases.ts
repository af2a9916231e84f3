import type { Page } from 'playwright-core';
import { createSampleProject, createSampleRecords } from '../../../dev/samples/sampleRecords';
import { pressButton } from '../../browser/support/actions';
import type { Scene } from '../scene';

const PRO = { entitlement: { noAds: false, pro: true } };
const THREE_PROJECTS = {
  ...createSampleRecords(),
  'projects/oak': createSampleProject({ id: 'oak', name: 'Oak Avenue attic' }),
};
const PURCHASE_STATES: Record<string, Record<string, string>> = {
  busy: { purchase: 'slow' },
  cancelled: { purchase: 'cancelled' },
  refused: { purchase: 'refused' },
  pending: { purchase: 'pending' },
  offline: { billing: 'offline' },
  unavailable: { billing: 'unavailable' },
};

const openPrompt = (page: Page) => pressButton(page, 'New project');
const buyPro = (page: Page) => pressButton(page, /^Get Pro/);
const restorePurchases = (page: Page) => pressButton(page, 'Restore purchases');

/** The app checks the account at launch, so a purchase made elsewhere must arrive after that check. */
async function ownProElsewhere(page: Page) {
  await page.getByRole('button', { name: /^Get Pro for/ }).waitFor();
  await page.evaluate(() => localStorage.setItem('switch/pro', 'owned'));
}

async function openWidgetGallery(page: Page) {
  await page.waitForFunction(() => localStorage.getItem('widgetSnapshot'));
  await page.goto(new URL('/dev', page.url()).href);
  await page.getByTestId('widget-Shortcuts-328-light').scrollIntoViewIfNeeded();
}

function createSettingsScene(name: string, scene: Partial<Scene> = {}): Scene {
  return {
    ...scene,
    name: `purchases-${name}`,
    path: 'settings',
    async prepare(page) {
      await scene.prepare?.(page);
      await page.waitForTimeout(100);
      await page
        .getByText('Depthmark Pro', { exact: true })
        .last()
        .evaluate(title => {
          title.style.scrollMarginTop = '32px';
          title.scrollIntoView();
        });
    },
  };
}

function createPromptScene(name: string, { prepare, switches }: Partial<Scene> = {}): Scene {
  return {
    name: `upgrade-${name}`,
    path: 'projects',
    records: THREE_PROJECTS,
    switches,
    prepare: page => openPrompt(page).then(() => prepare?.(page)),
  };
}

export const scenes: Scene[] = [
  ...[createSettingsScene, createPromptScene].flatMap(createScene => [
    createScene('offer'),
    createScene('loading', { switches: { billing: 'slow' } }),
    createScene('purchased', { prepare: buyPro }),
    createScene('already-owned', { prepare: page => ownProElsewhere(page).then(() => buyPro(page)) }),
    createScene('restored', { prepare: page => ownProElsewhere(page).then(() => restorePurchases(page)) }),
    createScene('nothing-to-restore', { prepare: restorePurchases }),
    ...Object.entries(PURCHASE_STATES).map(([name, switches]) => createScene(name, { switches, prepare: buyPro })),
  ]),
  createSettingsScene('no-ads', { prepare: page => pressButton(page, /^Remove ads for/) }),
  createSettingsScene('pro', { records: PRO }),
  ...['bundled promotions', 'loads', 'slow', 'fails'].map(ad => ({
    name: `ad-${ad.replace(' ', '-')}`,
    switches: { ad },
    isFullLength: true,
  })),
  { name: 'upgrade-from-ad', prepare: page => pressButton(page, /Depthmark Pro/) },
  { name: 'ad-removed', records: PRO, isFullLength: true },
  { name: 'widgets-locked', records: createSampleRecords(), prepare: openWidgetGallery },
  { name: 'widgets-empty', records: PRO, prepare: openWidgetGallery },
  { name: 'widgets-job', records: { ...createSampleRecords(), ...PRO }, prepare: openWidgetGallery },
];
