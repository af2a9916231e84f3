import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { chromium, type Browser, type Page } from 'playwright-core';
import sirv from 'sirv';
import { toStorageEntries, type Records } from '../../../dev/samples/toStorageEntries';

const PREVIEW_DIRECTORY = 'dist/preview';

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 1024, height: 768 },
};

export interface PageOptions {
  /** A deep link, after "depthmark://". */
  path?: string;
  /** What storage holds at launch. */
  records?: Records;
  /** Developer switches, by name. */
  switches?: Record<string, string>;
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
}

export interface Preview {
  url: string;
  browser: Browser;
  /** Opens the app in a new browser profile. An uncaught error in the page fails the run. */
  openPage(options?: PageOptions): Promise<Page>;
  close(): Promise<void>;
}

/** Uses the CHROMIUM_PATH variable, else the first Chromium on PATH. */
export function launchChromium(): Promise<Browser> {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => ['chromium', 'chromium-browser', 'google-chrome'].map(name => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error('No Chromium found on PATH; install it or set CHROMIUM_PATH');
  }
  return chromium.launch({ executablePath, args: ['--font-render-hinting=none'] });
}

/** Serves dist/preview on a loopback port and starts Chromium. PREVIEW_URL selects a running `npm run dev` instead. */
export async function startPreview(directory = PREVIEW_DIRECTORY): Promise<Preview> {
  if (!process.env.PREVIEW_URL && !existsSync(directory)) {
    throw new Error(`${directory} is missing; run "npm run build:preview"`);
  }
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const url = process.env.PREVIEW_URL ?? `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium();

  async function openPage({
    path: linkPath = '',
    records = {},
    switches = {},
    viewport = VIEWPORTS.phone,
    deviceScaleFactor,
  }: PageOptions = {}) {
    const context = await browser.newContext({
      viewport,
      deviceScaleFactor,
      reducedMotion: 'reduce',
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const page = await context.newPage();
    page.setDefaultNavigationTimeout(180_000);
    page.on('pageerror', error => {
      console.error(`Uncaught error in the page at /${linkPath}:`, error);
      process.exitCode = 1;
    });
    // tsx wraps named functions in a __name helper, which must exist where page.evaluate runs them.
    await page.addInitScript('globalThis.__name = value => value');
    await seedStorage(page, url, toStorageEntries(records), switches);
    await page.goto(`${url}/${linkPath}`);
    await page.locator('#root > :visible').first().waitFor();
    await page.evaluate(() => document.fonts.ready);
    return page;
  }

  async function close() {
    await browser.close();
    server.close();
  }

  return { url, browser, openPage, close };
}

/** Writes to the database and store that idb-keyval uses by default. */
async function seedStorage(page: Page, url: string, entries: Record<string, string>, switches: Record<string, string>) {
  await page.route(`${url}/seed`, route => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto(`${url}/seed`);
  await page.evaluate(
    seed =>
      new Promise(resolve => {
        Object.entries(seed.switches).forEach(([name, option]) => localStorage.setItem(`switch/${name}`, option));
        const request = indexedDB.open('keyval-store');
        request.onupgradeneeded = () => {
          const store = request.result.createObjectStore('keyval');
          Object.entries(seed.entries).forEach(([key, text]) => store.put(text, key));
        };
        request.onsuccess = () => resolve(request.result.close());
      }),
    { entries, switches },
  );
}
