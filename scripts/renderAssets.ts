import type { Browser } from 'playwright-core';
import { createSampleCalculation, createSampleProject } from '../dev/samples/sampleRecords';
import { COLORS } from '../src/utils/colors';
import { startPreview, type Preview } from '../test/browser/support/preview';

// Renders the icons, the splash image and Android's widget picker previews into assets/images.

const OUTPUT_DIRECTORY = 'assets/images';
const IMAGE_SIZE_PX = 1024;

const { accent, onAccent, background } = COLORS.dark;

/** The shapes of components/controls/Logo.tsx on its 32-unit grid, with the insulation extended past every edge. */
const drawField = (color: string): string => `<rect x="-16" y="-16" width="64" height="64" fill="${color}"/>`;
const drawInsulation = (color: string, opacity = 0.3): string =>
  `<path d="M-16 21q4-1 8 1t8-1 8-1 8 0 8 0 8 0 8 0 8 0v28h-64z" fill="${color}" opacity="${opacity}"/>`;
const drawRuler = (color: string): string =>
  `<path d="M12 27V6h9M12 11h6M12 16h9" fill="none" stroke="${color}" stroke-width="2.6" stroke-linecap="round" stroke-linejoin="round"/>`;

const FULL_VIEW_BOX = '0 0 32 32';
/** A launcher shows the middle 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_VIEW_BOX = '-9 -9 50 50';
const MARK = drawField(accent) + drawInsulation(onAccent) + drawRuler(onAccent);

const IMAGES = [
  { name: 'icon', viewBox: FULL_VIEW_BOX, shapes: MARK },
  {
    name: 'icon-dark',
    viewBox: FULL_VIEW_BOX,
    shapes: drawField(background) + drawInsulation(accent, 0.22) + drawRuler(accent),
  },
  { name: 'adaptive-foreground', viewBox: ADAPTIVE_VIEW_BOX, shapes: drawInsulation(onAccent) + drawRuler(onAccent) },
  { name: 'adaptive-monochrome', viewBox: ADAPTIVE_VIEW_BOX, shapes: drawInsulation('#000') + drawRuler('#000') },
  {
    name: 'splash',
    viewBox: FULL_VIEW_BOX,
    shapes: `<clipPath id="tile"><rect width="32" height="32" rx="8"/></clipPath><g clip-path="url(#tile)">${MARK}</g>`,
  },
];

async function renderIcons(browser: Browser): Promise<void> {
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const { name, viewBox, shapes } of IMAGES) {
    await page.setContent(`<body style="margin:0"><svg viewBox="${viewBox}" style="display:block">${shapes}</svg>`);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
  }
}

async function renderWidgetPreviews(preview: Preview): Promise<void> {
  const project = createSampleProject();
  project.calculations.push(
    createSampleCalculation('garage', 'attic-blown-in', { area: [{ lengthFt: 20, widthFt: 20 }] }),
  );
  project.calculations[1].label = 'Attic over garage';
  const page = await preview.openPage({
    records: {
      entitlement: { noAds: false, pro: true },
      'projects/maple': project,
      currentJob: { projectId: 'maple' },
    },
    deviceScaleFactor: 2,
  });
  await page.waitForFunction(() => localStorage.getItem('widgetSnapshot'));
  await page.goto(`${preview.url}/dev`);
  await page.addStyleTag({ content: 'html, body, #root, main { background: transparent !important }' });
  await page.waitForLoadState('networkidle');
  for (const [name, fileName] of [
    ['CurrentJob', 'widget-current-job'],
    ['Shortcuts', 'widget-shortcuts'],
  ]) {
    await page
      .getByTestId(`widget-${name}-328-dark`)
      .screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png`, omitBackground: true });
  }
}

async function renderAssets(): Promise<void> {
  const preview = await startPreview();
  try {
    await renderIcons(preview.browser);
    await renderWidgetPreviews(preview);
  } finally {
    await preview.close();
  }
}

void renderAssets();
