import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { Page } from 'playwright-core';
import { loadScenes, openScene, VARIANTS } from '../screenshots/openScene';
import { startPreview, type Preview } from './support/preview';

/** Together these hold the shared fields and result components. */
const SCENE_NAMES = ['attic-more-options', 'attic-sections', 'cathedral-ways', 'price-lines', 'upgrade-offer'];

let preview: Preview;
before(async () => (preview = await startPreview()));
after(() => preview.close());

function listClippedInputs(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLInputElement>('input[inputmode]')]
      .filter(input => input.scrollWidth > input.clientWidth)
      .map(input => `clipped input: ${input.ariaLabel}`),
  );
}

/** Lists the words and numbers that a column too narrow for them has broken across lines. */
function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const problems: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[a-z]+|\d[\d,.]*/gi)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(rect => rect.top)).size > 1) {
          problems.push(`broken word: ${word}`);
        }
      }
    }
    return problems;
  });
}

describe('200% text at 320 dp', { concurrency: 3 }, async () => {
  const scenes = await loadScenes();
  for (const name of SCENE_NAMES) {
    test(name, async context => {
      const scene = scenes.find(candidate => candidate.name === name);
      assert.ok(scene, `No scene has name=${name}`);
      const page = await openScene(preview, scene, VARIANTS['small-large-text']);
      context.after(() => page.context().close());
      assert.deepEqual([...(await listClippedInputs(page)), ...(await listBrokenWords(page))], []);
    });
  }
});
