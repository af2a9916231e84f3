import { parseArgs } from 'node:util';
import { startPreview } from '../browser/support/preview';
import { loadScenes, openScene, VARIANTS } from './openScene';

const OUTPUT_DIRECTORY = 'screenshots';

/** Usage: npm run screenshots -- [--variants dark,light|all] [--scale 2] [scene name pattern] */
async function captureScreenshots() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { variants: { type: 'string', default: 'dark,light,tablet' }, scale: { type: 'string', default: '1' } },
  });
  const variantNames = values.variants === 'all' ? Object.keys(VARIANTS) : values.variants.split(',');
  const scenes = (await loadScenes()).filter(({ name }) => new RegExp(positionals[0] ?? '').test(name));
  const preview = await startPreview();
  for (const scene of scenes) {
    for (const variantName of variantNames) {
      const filePath = `${OUTPUT_DIRECTORY}/${scene.name}.${variantName}.png`;
      try {
        const page = await openScene(preview, scene, VARIANTS[variantName], Number(values.scale));
        await page.screenshot({ path: filePath });
        await page.context().close();
        console.log(filePath);
      } catch (error) {
        console.error(`Failed to capture ${filePath}:`, error);
        process.exitCode = 1;
      }
    }
  }
  await preview.close();
}

void captureScreenshots();
