import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { getDocumentText } from '../support/readDocument';
import { chooseOption, pressButton, showResult } from './support/actions';
import { goBack, readSharedFile, submitSheet } from './support/jobActions';
import { createMeasurementRecorder } from './support/measurementRecorder';
import { startPreview, type Preview } from './support/preview';

const STORAGE_TIMEOUT_MS = 30_000;

// One job from a fresh install. Each test continues where the previous one ended.
const { typeMeasurement, assertNoDuplicates } = createMeasurementRecorder();
let preview: Preview;
let page: Page;

before(async () => {
  preview = await startPreview();
  page = await preview.openPage();
  await page.context().setOffline(true);
});
after(() => preview.close());

/** Returns every record in the database and store that idb-keyval uses by default. */
function readStorage() {
  return page.evaluate(
    () =>
      new Promise<string>(resolve => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const records = request.result.transaction('keyval').objectStore('keyval').getAll();
          records.onsuccess = () => resolve(records.result.join('\n'));
          request.result.close();
        };
      }),
  );
}

/** Waits for the app's own autosave, so that the test does not depend on a write during unload. */
async function waitUntilStored(text: string) {
  const deadline = Date.now() + STORAGE_TIMEOUT_MS;
  while (!(await readStorage()).includes(text)) {
    assert.ok(Date.now() < deadline, `Storage lacks text=${text} after ${STORAGE_TIMEOUT_MS} ms`);
  }
}

/** Opens a new page on the same storage. The network serves only the bundle, which a phone has installed. */
async function killAndRelaunch() {
  const context = page.context();
  await page.close();
  await context.setOffline(false);
  page = await context.newPage();
  await page.goto(preview.url);
  await page.getByRole('button', { name: 'New project' }).waitFor();
  await context.setOffline(true);
}

async function typeSection(length: string, width: string) {
  await typeMeasurement(page, 'Length', length);
  await typeMeasurement(page, 'Width', width);
}

async function waitForChainText(text: RegExp) {
  await page.getByTestId('result-chain').filter({ hasText: text }).waitFor();
}

test('both legs of the L survive a kill: 42 × 26 + 18 × 14 = 1,344 sq ft', async () => {
  await pressButton(page, /Attic blown-in/);
  await typeSection('42', '26');
  await pressButton(page, 'Add or subtract a section');
  await typeSection('18', '14');
  await waitUntilStored('"text":"14"');
  await killAndRelaunch();
  await pressButton(page, /Attic blown-in/);

  await waitForChainText(/Area1,344\ssq\sft/);
});

test('the storage deck is subtracted: 1,344 − 12 × 8 = 1,248 sq ft', async () => {
  await pressButton(page, 'Add or subtract a section');
  await chooseOption(page, 'Subtract');
  await typeSection('12', '8');

  await waitForChainText(/Area1,248\ssq\sft/);
});

test('the shopping list has 1,248 ÷ 14.1 = 89 bags and 1,248 ÷ 300 = 5 markers', async () => {
  await chooseOption(page, 'More', 'Material');
  await chooseOption(page, /Greenfiber Sanctuary/);
  await showResult(page);
  await pressButton(page, 'Add to shopping list');
  await submitSheet(page, 'Save and add');
  await goBack(page);
  await pressButton(page, /Current job/);
  await pressButton(page, /^Shopping list$/);

  assert.match(
    await readSharedFile(page, 'Share list'),
    /\[ ] Greenfiber Sanctuary.*: 89\sbags\n\[ ] Depth marker: 5\seach$/,
  );
});

test('a check mark survives a second kill', async () => {
  await page.getByRole('checkbox', { name: /Greenfiber Sanctuary/ }).click();
  await waitUntilStored('"isChecked":true');
  await killAndRelaunch();
  await pressButton(page, /Current job/);
  await pressButton(page, /^Shopping list$/);

  await page.getByRole('checkbox', { name: /Greenfiber Sanctuary/, checked: true }).waitFor();
});

test('the installation record has the area, the label’s R-49 row and the bags used', async () => {
  await goBack(page);
  await pressButton(page, /^Installation record/);
  await typeMeasurement(page, 'Bags used', '91');
  await pressButton(page, 'Preview');

  const text = getDocumentText(await readSharedFile(page, 'Share PDF'));
  assert.match(text, /Greenfiber Sanctuary.* 1,248 sq ft 14\.3 in 13\.3 in R-49 91 /);
});

test('the page was offline', async () => {
  assert.equal(await page.evaluate(() => navigator.onLine), false);
});

test('no measurement was typed twice', assertNoDuplicates);
