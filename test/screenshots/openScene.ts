import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { VIEWPORTS, type Preview } from '../browser/support/preview';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

const STABLE_FRAME_COUNT = 12;

interface Variant {
  viewport: { width: number; height: number };
  settings?: object;
  switches?: Record<string, string>;
}

export const VARIANTS: Record<string, Variant> = {
  dark: { viewport: VIEWPORTS.phone },
  light: { viewport: VIEWPORTS.phone, settings: { theme: 'light' } },
  small: { viewport: VIEWPORTS.small },
  tablet: { viewport: VIEWPORTS.tablet },
  'tablet-light': { viewport: VIEWPORTS.tablet, settings: { theme: 'light' } },
  metric: { viewport: VIEWPORTS.phone, settings: { unitSystem: 'metric' } },
  'large-text': { viewport: VIEWPORTS.phone, switches: { fontScale: '2' } },
  'small-large-text': { viewport: VIEWPORTS.small, switches: { fontScale: '2' } },
};

export async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(
    readdirSync(SCENE_DIRECTORY).map(fileName => import(path.join(SCENE_DIRECTORY, fileName))),
  );
  return modules.flatMap(module => module.scenes);
}

export async function openScene(
  preview: Preview,
  scene: Scene,
  { viewport, settings, switches }: Variant,
  deviceScaleFactor = 1,
): Promise<Page> {
  const records = { ...scene.records, settings: { ...DEFAULT_SETTINGS, ...scene.records?.settings, ...settings } };
  const page = await preview.openPage({
    ...scene,
    records,
    switches: { ...scene.switches, ...switches },
    viewport,
    deviceScaleFactor,
  });
  await scene.prepare?.(page);
  await waitUntilStable(page);
  if (scene.isFullLength) {
    const overflowHeight = await page.evaluate(() =>
      Math.max(
        0,
        ...[...document.querySelectorAll('div')]
          .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
          .map(element => element.scrollHeight - element.clientHeight),
      ),
    );
    await page.setViewportSize({ width: viewport.width, height: viewport.height + overflowHeight });
    await waitUntilStable(page);
  }
  return page;
}

/** Resolves once the DOM has not changed for `STABLE_FRAME_COUNT` frames, however long the machine takes. */
export function waitUntilStable(page: Page) {
  return page.evaluate(async stableFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { attributes: true, characterData: true, childList: true, subtree: true });
    while (frameCount++ < stableFrameCount) {
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
