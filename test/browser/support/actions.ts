import type { Page } from 'playwright-core';
import type { Records } from '../../../dev/samples/toStorageEntries';
import type { FormValues } from '../../../src/utils/forms/fields';

/** Returns the record that opens a calculator with these inputs. */
export function createDraftRecord(calculatorKey: string, values: FormValues): Records {
  return {
    [`drafts/${calculatorKey}`]: { id: calculatorKey, inputVersion: 1, values, hazardAnswers: {}, projectId: null },
  };
}

export function getInput(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function typeText(page: Page, label: string, text: string) {
  await getInput(page, label).last().fill(text);
}

export async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).last().click();
}

/** Chooses a chip or sheet option, optionally inside the radio group with this label. */
export async function chooseOption(page: Page, name: string | RegExp, groupLabel?: string) {
  const scope = groupLabel ? page.getByRole('radiogroup', { name: groupLabel, exact: true }).last() : page;
  await scope.getByRole('radio', { name }).last().click();
}

/** Scrolls a calculator to its result. On a tablet the result is already in view. */
export async function showResult(page: Page) {
  await page.getByTestId('result-summary').last().waitFor();
  const button = page.getByRole('button', { name: 'See the math' });
  if (await button.isVisible()) {
    await button.click();
  }
}
