import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { createTemporaryDirectory, listFiles, PLATFORMS, readText, runScript } from './support';

const AUTOLINKING_CLI = require.resolve('expo/bin/autolinking');
const CODEGEN_CLI = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

const JAVASCRIPT_ONLY_PACKAGES = [
  '@react-navigation/elements',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@reduxjs/toolkit',
  'date-fns',
  'expo-build-properties',
  'expo-checkbox',
  'lucide-react-native',
  'papaparse',
  'react',
  'react-native-modal',
  'react-redux',
  'redux-persist',
  'zod',
];
const UNLINKED_PACKAGES = { ios: ['react-native-android-widget'], android: ['@expo/ui', 'expo-widgets'] };

const dependencyNames = Object.keys(JSON.parse(readText('package.json')).dependencies).filter(
  name => name !== 'react-native',
);
const outputDirectory = createTemporaryDirectory();

function listLinkedPackages(platform: (typeof PLATFORMS)[number]): string[] {
  const { dependencies } = JSON.parse(
    runScript(AUTOLINKING_CLI, ['react-native-config', '--platform', platform, '--json']),
  );
  const { modules } = JSON.parse(
    runScript(AUTOLINKING_CLI, ['resolve', '--platform', platform === 'ios' ? 'apple' : platform, '--json']),
  );
  return [...Object.keys(dependencies), ...modules.map((module: { packageName: string }) => module.packageName)];
}

test('no native module is installed twice', () => {
  const { duplicates } = JSON.parse(runScript(AUTOLINKING_CLI, ['verify', '--json']));
  assert.deepEqual(duplicates, []);
});

for (const platform of PLATFORMS) {
  test(`${platform}: store-billing and every native dependency of the platform are linked`, () => {
    const linkedNames = listLinkedPackages(platform);
    const unlinkedNames = [...dependencyNames, 'store-billing'].filter(name => !linkedNames.includes(name));
    assert.deepEqual(unlinkedNames.sort(), [...JAVASCRIPT_ONLY_PACKAGES, ...UNLINKED_PACKAGES[platform]].sort());
  });

  test(`${platform}: codegen generates every library's specification`, () => {
    const platformDirectory = path.join(outputDirectory, platform);
    runScript(CODEGEN_CLI, [
      '--path',
      '.',
      '--targetPlatform',
      platform,
      '--outputPath',
      platformDirectory,
      '--forceOutputPath',
    ]);
    const filePaths = listFiles(platformDirectory);
    const specificationNames = dependencyNames
      .filter(name => !UNLINKED_PACKAGES[platform].includes(name))
      .flatMap(name => JSON.parse(readText(`node_modules/${name}/package.json`)).codegenConfig?.name ?? []);
    assert.notEqual(specificationNames.length, 0);
    assert.deepEqual(
      specificationNames.filter(name => !filePaths.some(filePath => filePath.includes(name))),
      [],
    );
  });
}

test('the Swift and Kotlin modules define the functions that TypeScript declares', () => {
  const listMatches = (filePath: string, pattern: RegExp): string[] =>
    [...readText(`modules/store-billing/${filePath}`).matchAll(pattern)].map(match => match[1]);
  const declaredNames = listMatches('index.ts', /^ {2}(\w+)\(.*\): Promise</gm);
  const definitionPattern = /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g;
  assert.deepEqual(listMatches('ios/StoreBillingModule.swift', definitionPattern), declaredNames);
  assert.deepEqual(
    listMatches('android/src/main/java/com/depthmark/storebilling/StoreBillingModule.kt', definitionPattern),
    declaredNames,
  );
});
