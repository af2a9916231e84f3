import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import type { Page } from 'playwright-core';
import { getDocumentText } from '../support/readDocument';
import { chooseOption, pressButton, typeText } from './support/actions';
import { goBack, readSharedFile, submitSheet } from './support/jobActions';
import { createMeasurementRecorder } from './support/measurementRecorder';
import { startPreview, type Preview } from './support/preview';

// One job from a fresh install. Each test continues where the previous one ended.
const { typeMeasurement, assertNoDuplicates } = createMeasurementRecorder();
let preview: Preview;
let page: Page;
let sentQuoteHtml: string;

before(async () => {
  preview = await startPreview();
  page = await preview.openPage();
});
after(() => preview.close());

async function setPrice(lineName: RegExp, price: string) {
  await pressButton(page, lineName);
  await typeText(page, 'Price', price);
  await submitSheet(page, 'Save price');
}

async function saveToProject() {
  await pressButton(page, 'Save to project');
  await submitSheet(page, 'Save');
}

async function waitForButton(name: string | RegExp) {
  await page.getByRole('button', { name }).waitFor();
}

async function waitForProjectTotal(total: string) {
  await page.getByTestId('project-total').getByText(total, { exact: true }).waitFor();
}

test('R-49 − 6 in × 3.2 = R-29.8 reads the R-30 row: 1,200 ÷ 26.3 = 46 bags', async () => {
  await pressButton(page, 'New project');
  await typeText(page, 'Project name', 'Alder Road attic');
  await typeText(page, 'Customer', 'Dana Whitfield');
  await pressButton(page, 'Create project');
  await pressButton(page, /Attic blown-in/);
  await chooseOption(page, 'Total area');
  await typeMeasurement(page, 'Total area', '1200');
  await pressButton(page, 'Existing insulation');
  await chooseOption(page, /Fiberglass batts/);
  await typeMeasurement(page, 'Existing depth', '6');
  await chooseOption(page, /^No$/, 'Vermiculite?');
  await chooseOption(page, /^No$/, 'Knob-and-tube wiring?');

  await page.getByRole('heading', { name: '46 bags of cellulose' }).waitFor();
});

test('80 ft of eaves at 24 in o.c. take 40 baffles: 40 × $2.25 = $90', async () => {
  await pressButton(page, 'More options');
  await typeMeasurement(page, 'Vented eave length', '80');
  await setPrice(/^Cellulose, 25 lb bag/, '18.50');
  await setPrice(/^Depth marker/, '0.50');
  await setPrice(/^Vent baffle/, '2.25');

  await waitForButton(/^Vent baffle.* 40 each × \$2\.25.*\$90\.00/);
});

test('R-60 − R-19.2 = R-40.8 reads the R-44 row: 1,200 ÷ 16.5 = 73 bags, × $18.50 = $1,350.50', async () => {
  await waitForButton(/^R-60, Bags 73,.* \$1,351$/);
});

test('air sealing takes the area: (1,200 × 0.3 + 1,200 ÷ 50) ft ÷ 200 = 2 cans, × $14 = $28', async () => {
  await saveToProject();
  await pressButton(page, /^Air sealing/);
  await page.getByRole('heading', { name: '2 cans of foam' }).waitFor();
  await pressButton(page, 'More options');
  await page.getByRole('switch', { name: 'Add a foam gun and cleaner', checked: true }).click();
  await setPrice(/^Foam sealant/, '14');

  await waitForButton(/^Foam sealant.*\$28\.00/);
});

test('the project holds $851 + $2 + $90 + $28 = $971 of materials', async () => {
  await saveToProject();
  await goBack(page);
  await goBack(page);

  await waitForProjectTotal('$971.00');
});

test('labor takes the area: ($971 + 1,200 × $0.60) × 1.25 = $2,113.75', async () => {
  await pressButton(page, 'Add labor');
  await pressButton(page, /^Use 1,200 sq ft/);
  await typeText(page, 'Rate', '0.60');
  await submitSheet(page, 'Save');
  await typeText(page, 'Markup', '25');

  await waitForProjectTotal('$2,113.75');
});

test('the shared quote adds 25% to each line, then 7% tax: $2,113.75 + $147.96 = $2,261.71', async () => {
  await pressButton(page, 'Tax and discount');
  await typeText(page, 'Sales tax', '7');
  await pressButton(page, 'Preview');
  await chooseOption(page, 'Prices only');
  sentQuoteHtml = await readSharedFile(page, 'Share PDF');

  const text = getDocumentText(sentQuoteHtml);
  assert.match(text, /46 bags \$1,063\.75 .* 4 each \$2\.50 .* 40 each \$112\.50 .* 2 cans \$35\.00 .* \$900\.00/);
  assert.match(text, /Subtotal \$2,113\.75 Sales tax \(7%\) \$147\.96 Total \$2,261\.71/);
});

test('the shared file holds neither cost nor markup', () => {
  assert.doesNotMatch(sentQuoteHtml, /markup|\$18\.50|\$851\.00|\$0\.60|\$720\.00|\$1,691\.00|\$422\.75/i);
});

test('a bag price of $21 is offered and leaves the total at $2,261.71', async () => {
  await goBack(page);
  await goBack(page);
  await goBack(page);
  await pressButton(page, /^Price book$/);
  await setPrice(/^Cellulose, 25 lb bag/, '21');
  await goBack(page);
  await pressButton(page, /Alder Road attic/);

  await page.getByText('1 price changed in your price book').waitFor();
  await waitForProjectTotal('$2,261.71');
});

test('sharing again gives an identical file', async () => {
  await pressButton(page, 'Export PDF');

  assert.equal(await readSharedFile(page, 'Share PDF'), sentQuoteHtml);
});

test('$1,800 spent on $1,691 is $109 over, a margin of 313.75 ÷ 2,113.75 = 14.84%', async () => {
  await goBack(page);
  await typeText(page, 'Actual cost', '1800');

  await page
    .getByTestId('project-variance')
    .filter({ hasText: /\$109\.00 over.*Margin quoted20%Margin achieved14\.84%/ })
    .waitFor();
});

test('no measurement was typed twice', assertNoDuplicates);
