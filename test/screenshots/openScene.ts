import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { VIEWPORTS, type Preview } from '../browser/support/preview';
import type { Scene } from './scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');

interface Variant {
  viewport: { width: number; height: number };
  settings?: object;
  textScale?: number;
}

export const VARIANTS: Record<string, Variant> = {
  dark: { viewport: VIEWPORTS.phone },
  light: { viewport: VIEWPORTS.phone, settings: { theme: 'light' } },
  small: { viewport: VIEWPORTS.small },
  tablet: { viewport: VIEWPORTS.tablet },
  'tablet-light': { viewport: VIEWPORTS.tablet, settings: { theme: 'light' } },
  metric: { viewport: VIEWPORTS.phone, settings: { unitSystem: 'metric' } },
  'large-text': { viewport: VIEWPORTS.phone, textScale: 2 },
};

export async function loadScenes(): Promise<Scene[]> {
  const modules = await Promise.all(readdirSync(SCENE_DIRECTORY).map(fileName => import(path.join(SCENE_DIRECTORY, fileName))));
  return modules.flatMap(module => module.scenes);
}

export async function openScene(preview: Preview, scene: Scene, { viewport, settings, textScale }: Variant, deviceScaleFactor = 1): Promise<Page> {
  const records = { ...scene.records, settings: { ...DEFAULT_SETTINGS, ...scene.records?.settings, ...settings } };
  const page = await preview.openPage({ ...scene, records, viewport, deviceScaleFactor });
  await scene.prepare?.(page);
  await page.waitForTimeout(350);
  if (textScale) {
    await scaleText(page, textScale);
  }
  if (scene.isFullLength) {
    const overflowHeight = await page.evaluate(() =>
      Math.max(0, ...[...document.querySelectorAll('div')].filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY)).map(element => element.scrollHeight - element.clientHeight)),
    );
    await page.setViewportSize({ width: viewport.width, height: viewport.height + overflowHeight });
    await page.waitForTimeout(150);
  }
  return page;
}

/** Imitates the phone's text size setting, with the app's lower cap on its large figures. */
function scaleText(page: Page, textScale: number) {
  return page.evaluate(scale => {
    const elements = [...document.querySelectorAll<HTMLElement>('div[dir], h1[dir], [dir] > span, input, textarea')];
    const sizes = elements.map(element => ({ element, fontSize: parseFloat(getComputedStyle(element).fontSize), lineHeight: parseFloat(getComputedStyle(element).lineHeight) }));
    for (const { element, fontSize, lineHeight } of sizes) {
      const factor = fontSize >= 28 ? 1.3 : scale;
      element.style.fontSize = `${fontSize * factor}px`;
      element.style.lineHeight = lineHeight ? `${lineHeight * factor}px` : 'normal';
    }
  }, textScale);
}
