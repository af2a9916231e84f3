import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { getDocumentText } from '../support/readDocument';
import { chooseOption, pressButton, showResult, typeText } from './support/actions';
import { createMeasurementRecorder } from './support/measurementRecorder';
import { startPreview, type Preview } from './support/preview';

const VERMICULITE_WARNING = 'Check for vermiculite before you start';

let preview: Preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

function waitForSheetToClose(page: Page) {
  return page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Waits for the visible result to match `expectedSummary`, and saves it with the defaults. */
async function saveResult(page: Page, expectedSummary: RegExp) {
  await page.getByTestId('result-summary').filter({ visible: true, hasText: expectedSummary }).waitFor();
  await showResult(page);
  await pressButton(page, 'Save to project');
  await pressButton(page, /^Save$/);
  await waitForSheetToClose(page);
}

async function goBack(page: Page) {
  await page.getByRole('link', { name: /back/i }).click();
}

test('an auditor reports on a 26 × 34 ft story and a half, unsure about vermiculite', async () => {
  const page = await preview.openPage();
  const { typeMeasurement, assertNoDuplicates } = createMeasurementRecorder();
  await pressButton(page, /Performance/);
  await pressButton(page, /^Heat loss/);
  await chooseOption(page, 'Whole house');
  await pressButton(page, 'Find my zone by county');
  await typeText(page, 'Search states', 'Illinois');
  await pressButton(page, /^Illinois/);
  await pressButton(page, /Any other county/);
  await waitForSheetToClose(page);

  await typeMeasurement(page, 'Length, along the ridge', '34');
  await typeMeasurement(page, 'Width', '26');
  await chooseOption(page, '1½');
  await typeMeasurement(page, 'Roof pitch', '12');
  await typeMeasurement(page, 'Knee wall height', '4');
  await chooseOption(page, '2×6', 'Rafters');
  await pressButton(page, /In the attic/);
  await chooseOption(page, /rock wool/);
  await waitForSheetToClose(page);
  await typeMeasurement(page, 'Existing depth', '5');
  // At 70 − 4 = 66°F: walls 1,033.6 ÷ 4.3, knee walls 272 ÷ 1.8, slopes 384.67 ÷ 3.7, windows 182.4 ÷ 1.8 and attic
  // 612 ÷ 13.37; at 15°F, floor 884 ÷ 5.9. The sum is 15,865 + 9,973 + 6,862 + 6,688 + 3,021 + 2,247.
  await saveResult(page, /44,656.*Worst: Walls, 36%/);

  // 5 in × 2.8 = R-14, against R-60.
  await pressButton(page, /Measure and top up the attic/);
  await chooseOption(page, 'Not sure', 'Vermiculite?');
  await saveResult(page, /R-14.*R-46 short of code/);

  // R-46 reads the R-49 row: 612 ÷ 14.7 = 41.6.
  await pressButton(page, /Top up this attic/);
  await saveResult(page, /42.*bags of cellulose/);
  await goBack(page);
  await goBack(page);

  // 1,033.6 × (1 ÷ 4.3 − 1 ÷ 11.6) × 5,739 × 24 ÷ 0.85 ÷ 100,000 × $1.50 = $367.68, and $2,900 ÷ $367.68 = 7.9.
  await pressButton(page, /Savings: Walls/);
  await typeMeasurement(page, 'Job cost', '2900');
  await typeMeasurement(page, 'Fuel price', '1.50');
  await saveResult(page, /7\.9.*Saves \$367\.68 a year/);
  await goBack(page);

  // The fuel price is kept: 272 × (1 ÷ 1.8 − 1 ÷ 11.2) × 5,739 × 24 ÷ 0.85 ÷ 100,000 × $1.50 = $308.27.
  await pressButton(page, /Savings: Knee walls/);
  await saveResult(page, /\$308\.27.*saved a year/);
  await goBack(page);

  // 5½ in less a 1 in vent gap holds a 3½ in batt.
  await pressButton(page, /Insulate the slopes/);
  await saveResult(page, /R-15.*R-45 short of target/);

  await pressButton(page, 'View');
  await pressButton(page, /Audit report/);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share PDF')]);
  const [findings, details] = (await readFile(await download.path(), 'utf8')).split('<section>');
  assert.match(getDocumentText(findings), /R-14 .*44,656 BTU\/h .*7\.9 years .*\$308\.27 .*Savings vary/);
  assert.ok(findings.includes(VERMICULITE_WARNING));
  // Existing R, the top-up and the slopes each repeat the warning.
  assert.equal(details.split(VERMICULITE_WARNING).length - 1, 3);
  assertNoDuplicates();
});
