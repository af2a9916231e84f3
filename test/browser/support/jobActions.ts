import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';
import { pressButton } from './actions';

/** Presses the header's back button. */
export async function goBack(page: Page) {
  await page.getByRole('link', { name: /back$/ }).last().click();
}

/** Presses a button that closes the open sheet, and waits until the sheet is hidden. */
export async function submitSheet(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

/** Presses a share button and returns the content of the file that the preview downloads. */
export async function readSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}
