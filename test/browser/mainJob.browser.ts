import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { chooseOption, getInput, pressButton } from './support/actions';
import { startPreview, VIEWPORTS, type Preview } from './support/preview';

let preview: Preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

test('launch, two taps and "1000" give the bag count and the chain', async () => {
  const page = await preview.openPage();
  await pressButton(page, /Attic blown-in/);
  await chooseOption(page, 'Total area');
  await page.keyboard.type('1000');

  assert.match(await page.getByTestId('result-bar').innerText(), /69 bags\s+Blow to 16.0 in/);
  // The chain renders after the result bar.
  await page.getByTestId('result-chain').getByText('1,000 sq ft ÷ 14.7 sq ft/bag').waitFor();
});

test(`the keyboard toolbar types 12'6-1/2"`, async () => {
  const page = await preview.openPage({ path: 'calculator/attic-blown-in' });
  await getInput(page, 'Length').waitFor();
  for (const [digits, keyName] of [
    ['12', 'Feet'],
    ['6', 'Hyphen'],
    ['1', 'Slash'],
    ['2', 'Inches'],
  ]) {
    await page.keyboard.type(digits);
    await pressButton(page, keyName);
  }

  assert.equal(await getInput(page, 'Length').inputValue(), `12'6-1/2"`);
  assert.ok(await page.getByText('12.54 ft').isVisible());
});

test('Next moves from Length to Width', async () => {
  const page = await preview.openPage({ path: 'calculator/attic-blown-in' });
  await pressButton(page, 'Next');
  await getInput(page, 'Width').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('25');

  assert.equal(await getInput(page, 'Width').inputValue(), '25');
});

test('a tablet lists all 34 calculators on Home', async () => {
  const page = await preview.openPage({ viewport: VIEWPORTS.tablet });
  const list = page.getByTestId('all-calculators');
  await list.waitFor();

  assert.equal(await list.getByRole('button').count(), 34);
});
