import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { typeText } from './support/actions';
import { startPreview, type Preview } from './support/preview';

/** The furthest zones from UTC in each direction, and one in the US, with their offsets at the turn of 2026. */
const UTC_OFFSETS = { 'Pacific/Kiritimati': '+14:00', 'America/Los_Angeles': '-08:00', 'Pacific/Pago_Pago': '-11:00' };
const LAST_SECOND_OF_2025 = '2025-12-31T23:59:59';
const FIRST_SECOND_OF_2026 = '2026-01-01T00:00:00';

let preview: Preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

/** Returns the summary for $5,000 of materials, with the device's clock stopped at `instant`. */
async function readSummary(timezoneId: string, instant: string, typedDate?: string) {
  const context = await preview.browser.newContext({ timezoneId });
  await context.clock.setFixedTime(instant);
  const page = await context.newPage();
  await page.goto(`${preview.url}/calculator/tax-credit`);
  if (typedDate) {
    await typeText(page, 'Date placed in service', typedDate);
  }
  await typeText(page, 'Materials cost', '5000');
  const summary = await page.getByTestId('result-summary').innerText();
  await context.close();
  return summary;
}

for (const [timezoneId, offset] of Object.entries(UTC_OFFSETS)) {
  test(`in ${timezoneId}, today earns $1,200 in the last second of 2025`, async () => {
    assert.match(await readSummary(timezoneId, LAST_SECOND_OF_2025 + offset), /\$1,200\.00/);
  });

  test(`in ${timezoneId}, today earns nothing in the first second of 2026`, async () => {
    assert.match(await readSummary(timezoneId, FIRST_SECOND_OF_2026 + offset), /No credit/);
  });

  test(`in ${timezoneId}, a typed 12/31/2025 earns $1,200`, async () => {
    assert.match(await readSummary(timezoneId, FIRST_SECOND_OF_2026 + offset, '12/31/2025'), /\$1,200\.00/);
  });

  test(`in ${timezoneId}, a typed 1/1/2026 earns nothing`, async () => {
    assert.match(await readSummary(timezoneId, LAST_SECOND_OF_2025 + offset, '1/1/2026'), /No credit/);
  });
}
