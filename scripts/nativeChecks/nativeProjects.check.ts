import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { createTemporaryDirectory, EXPO_CLI, listFiles, PLATFORMS, readText, runScript } from './support';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

const projectDirectory = createTemporaryDirectory();

/** Xcode object IDs are random in each prebuild, and the project file is ordered by them. */
function readComparableContent(filePath: string): string {
  if (!filePath.endsWith('.pbxproj')) {
    return readFileSync(filePath, 'base64');
  }
  return readText(filePath)
    .replace(/\b[0-9A-F]{24}\b/g, 'ID')
    .split('\n')
    .sort()
    .join('\n');
}

before(() => {
  PREBUILD_INPUTS.forEach(name => cpSync(name, path.join(projectDirectory, name), { recursive: true }));
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'junction');
  runScript(EXPO_CLI, ['prebuild', '--no-install', projectDirectory]);
});

for (const platform of PLATFORMS) {
  test(`${platform}/ matches app.json and the config plugins`, () => {
    const outdatedPaths = listFiles(path.join(projectDirectory, platform))
      .map(filePath => path.join(platform, filePath))
      .filter(
        filePath =>
          !existsSync(filePath) ||
          readComparableContent(filePath) !== readComparableContent(path.join(projectDirectory, filePath)),
      );
    assert.deepEqual(outdatedPaths, [], `Run "npm run build:native" to update: ${outdatedPaths.join(', ')}`);
  });
}

test('the iOS app is entitled to its App Group and nothing else', () => {
  const keys = readText('ios/Depthmark/Depthmark.entitlements').match(/(?<=<key>).*(?=<\/key>)/g);
  assert.deepEqual(keys, ['com.apple.security.application-groups']);
});

test('the Android manifest requests only the network and haptics', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const permissions = manifest.match(/(?<=<uses-permission android:name="android\.permission\.)\w+(?="\/>)/g);
  assert.deepEqual(permissions, ['INTERNET', 'VIBRATE']);
});

test('both platforms include stored data in the device backup', () => {
  assert.match(readText('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="true"/);
  assert.match(readText('ios/Depthmark/Info.plist'), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});

test('the widget library’s world-readable image provider is replaced', () => {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, /RNWidgetImageProvider" tools:node="remove"/);
  assert.match(manifest, /LauncherImageProvider" android:authorities="\$\{applicationId\}\.rnwidget\.imageprovider"/);
});
