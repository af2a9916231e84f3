import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { createDraftRecord } from './support/actions';
import { startPreview, type Preview } from './support/preview';

let preview: Preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

function openThreeLayers() {
  const records = createDraftRecord('r-value-stack', { layers: [{ rValue: 1 }, { rValue: 2 }, { rValue: 3 }] });
  return preview.openPage({ path: 'calculator/r-value-stack', records });
}

async function getHandleCenter(page: Page, layerNumber: number) {
  const box = (await page.getByRole('button', { name: `Reorder layer ${layerNumber} of 3` }).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragLayer(page: Page, layerNumber: number, targetY: number) {
  const { x, y } = await getHandleCenter(page, layerNumber);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, targetY, { steps: 20 });
  await page.mouse.up();
}

/** Rejects on a timeout. */
const waitForSum = (page: Page, sum: string) =>
  page.getByTestId('result-chain').getByText(sum).waitFor({ timeout: 5000 });

test('dragging the first handle to the last row moves its layer to the end', async () => {
  const page = await openThreeLayers();
  await dragLayer(page, 1, (await getHandleCenter(page, 3)).y);

  await assert.doesNotReject(waitForSum(page, 'R-2 + R-3 + R-1'));
});

test('dragging past the top of the list moves the layer to the start', async () => {
  const page = await openThreeLayers();
  await dragLayer(page, 3, 10);

  await assert.doesNotReject(waitForSum(page, 'R-3 + R-1 + R-2'));
});

test('a short drag changes nothing', async () => {
  const page = await openThreeLayers();
  await dragLayer(page, 1, (await getHandleCenter(page, 1)).y + 15);

  await assert.doesNotReject(waitForSum(page, 'R-1 + R-2 + R-3'));
});

test('after a drop every row rests at its own position', async () => {
  const page = await openThreeLayers();
  const getHandleCenters = () => Promise.all([1, 2, 3].map(layerNumber => getHandleCenter(page, layerNumber)));
  const expectedCenters = await getHandleCenters();
  await dragLayer(page, 1, expectedCenters[1].y);
  await waitForSum(page, 'R-2 + R-1 + R-3');

  assert.deepEqual(await getHandleCenters(), expectedCenters);
});
