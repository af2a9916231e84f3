import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { loadScenes, openScene, waitUntilStable } from '../screenshots/openScene';
import type { Scene } from '../screenshots/scene';
import { scenes as calculatorScenes } from '../screenshots/scenes/calculators';
import { startPreview, VIEWPORTS, type Preview } from './support/preview';

const MIN_TOUCH_SIZE = 48;

/** Rules about keyboard focus and HTML documents, which have no counterpart on a phone. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'meta-viewport'];

let preview: Preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

async function listViolations(page: Page) {
  // expo-checkbox adds an HTML input in a browser only; on a phone the row around it is the one control.
  await page.evaluate(() => document.querySelectorAll('input[type=checkbox]').forEach(input => input.remove()));
  await page.evaluate(axe.source);
  const options = {
    runOnly: ['wcag2a', 'wcag2aa'],
    iframes: false,
    resultTypes: ['violations' as const],
    rules: Object.fromEntries(WEB_ONLY_RULES.map(id => [id, { enabled: false }])),
  };
  const { violations } = await page.evaluate(runOptions => window.axe.run(runOptions), options);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)} ${failureSummary?.slice(0, 200)}`,
    ),
  );
}

/** The header's back button is the platform's own on a phone. */
function listSmallTargets(page: Page) {
  return page.evaluate(minSize => {
    const controls = [
      ...document.querySelectorAll<HTMLElement>(
        '[role=button], [role=radio], [role=switch], [role=checkbox], input, textarea',
      ),
    ];
    return controls
      .filter(
        control =>
          control.offsetHeight > 0 && !/back$/.test(control.ariaLabel ?? '') && !control.closest('[aria-hidden=true]'),
      )
      .filter(control => control.offsetHeight < minSize || control.offsetWidth < minSize)
      .map(
        control =>
          `touch-target: "${control.ariaLabel ?? control.innerText}" is ${control.offsetWidth} × ${control.offsetHeight}`,
      );
  }, MIN_TOUCH_SIZE);
}

/** A calculator's "typical" scene holds its whole form and result. Its other scenes differ only in numbers. */
function isRedundant({ name }: Scene) {
  return !name.endsWith('-typical') && calculatorScenes.some(scene => scene.name === name);
}

async function listProblems(page: Page, colorScheme: 'dark' | 'light') {
  await page.emulateMedia({ colorScheme });
  await waitUntilStable(page);
  const problems = [...(await listViolations(page)), ...(await listSmallTargets(page))];
  return problems.map(problem => `${colorScheme}: ${problem}`);
}

describe('roles, labels, contrast and touch targets', { concurrency: 3 }, async () => {
  for (const scene of (await loadScenes()).filter(candidate => !isRedundant(candidate))) {
    test(scene.name, async context => {
      const page = await openScene(preview, scene, { viewport: VIEWPORTS.phone, settings: { theme: 'system' } });
      context.after(() => page.context().close());
      assert.deepEqual([...(await listProblems(page, 'light')), ...(await listProblems(page, 'dark'))], []);
    });
  }
});
