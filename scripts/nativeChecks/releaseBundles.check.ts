import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PLATFORMS, readText } from './support';

const EXPORT_DIRECTORY = 'dist/phone';
const MAX_BUNDLE_BYTES = 5_000_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const NOT_SHIPPED_PATTERN =
  /^\/(dev|test|bench|scripts)\/|\.test\.tsx?$|\/node_modules\/(react-native-web|idb-keyval)\//;

function getBundlePath(platform: string): string {
  const metadataPath = path.join(EXPORT_DIRECTORY, 'metadata.json');
  assert.ok(existsSync(metadataPath), `${metadataPath} is missing; run "npm run build:phone"`);
  return path.join(EXPORT_DIRECTORY, JSON.parse(readText(metadataPath)).fileMetadata[platform].bundle);
}

/** Returns the bundle's source files, each as "/" and its path from the project root. */
function listSources(platform: string): string[] {
  return JSON.parse(readText(`${getBundlePath(platform)}.map`)).sources;
}

for (const platform of PLATFORMS) {
  test(`${platform}: the release bundle is Hermes bytecode`, () => {
    assert.equal(readFileSync(getBundlePath(platform)).toString('hex', 0, 8), HERMES_MAGIC_HEX);
  });

  test(`${platform}: the release bundle is at most ${MAX_BUNDLE_BYTES} bytes`, context => {
    const { size } = statSync(getBundlePath(platform));
    context.diagnostic(`size=${size}`);
    assert.ok(size <= MAX_BUNDLE_BYTES, `The bundle has size=${size} bytes`);
  });

  test(`${platform}: the release bundle contains nothing from dev/ or test/`, () => {
    assert.deepEqual(
      listSources(platform).filter(source => NOT_SHIPPED_PATTERN.test(source)),
      [],
    );
  });

  test(`${platform}: the release bundle contains the store billing module`, () => {
    assert.ok(listSources(platform).includes('/modules/store-billing/index.ts'));
  });

  test(`${platform}: the release bundle contains only its own platform's widgets`, () => {
    const widgetPlatforms = listSources(platform).flatMap(
      source => /^\/src\/components\/widgets\/widgets\.(\w+)\./.exec(source)?.[1] ?? [],
    );
    assert.deepEqual(widgetPlatforms, [platform]);
  });
}
