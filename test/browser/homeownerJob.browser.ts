import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { chooseOption, pressButton, showResult, typeText } from './support/actions';
import { createMeasurementRecorder } from './support/measurementRecorder';
import { startPreview, type Preview } from './support/preview';

let preview: Preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

test('a homeowner with 6 in of pink, a county and another bag gets the bag count and the list', async () => {
  const page = await preview.openPage();
  const { typeMeasurement, assertNoDuplicates } = createMeasurementRecorder();
  await pressButton(page, /Attic blown-in/);
  await typeMeasurement(page, 'Length', '42');
  await typeMeasurement(page, 'Width', '28');

  // Cook County is in zone 5A, where the 2021 IECC requires R-60.
  await pressButton(page, 'Look up my zone');
  await pressButton(page, /State and county/);
  await typeText(page, 'Search states', 'Illinois');
  await pressButton(page, /^Illinois/);
  await typeText(page, 'Search counties', 'Cook');
  await pressButton(page, /“Cook” belongs here/);
  await pressButton(page, 'Use as target');

  // R-60 − 6 in × 2.5 = R-45, which reads the R-49 row. The generic bag gives 1,176 ÷ 14.7 = 80.
  await pressButton(page, /Existing insulation/);
  await chooseOption(page, /Pink, yellow or white fluff/);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await typeMeasurement(page, 'Existing depth', '6');
  await page.getByTestId('result-bar').getByText('80 bags').waitFor();
  await page.getByText('R-49 row of the label').waitFor();

  // The store's bag gives 1,176 ÷ 17.9 = 65.7. The ruler reads 6 + (45 ÷ 3.5 → 13.0) ÷ 0.9 → 14.5 = 20.5 in.
  await typeMeasurement(page, 'Coverage', '17.9');
  await typeMeasurement(page, 'Bag weight', '30');
  await showResult(page);
  await page.getByText('Cellulose, 30 lb bag').waitFor();
  assert.match(
    await page.getByTestId('result-summary').innerText(),
    /66\s+bags of cellulose\s+Blow to 20\.5 in on the ruler\s+Meets zone 5/,
  );

  // 1,176 ÷ 300 = 3.9 depth markers.
  await pressButton(page, 'Add to shopping list');
  await pressButton(page, 'Save and add');
  await pressButton(page, 'View');
  await page.getByRole('checkbox', { name: /Cellulose, 30 lb bag.*66 bags/ }).waitFor();
  await page.getByRole('checkbox', { name: /Depth marker.*4 each/ }).waitFor();
  assertNoDuplicates();
});
