import { transformFileSync } from '@babel/core';
import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';
import { createContext, runInContext } from 'node:vm';
import { createSampleProject } from '../../dev/samples/sampleRecords';
import { COLORS } from '../../src/utils/colors';
import { createWidgetSnapshot, type WidgetContent } from '../../src/utils/widgets/widgetSnapshot';
import { createTemporaryDirectory, EXPO_CLI, readText, runScript } from './support';

// The widget extension evaluates the compiled layout in a bare JavaScript context that holds only the runtime
// bundle of expo-widgets. These checks build both and do the same.

const LIBRARY_DIRECTORY = path.resolve('node_modules/expo-widgets');

interface ViewNode {
  type: string;
  props: { text?: string; destination?: string; modifiers?: { url?: string }[]; children?: unknown };
}

const runtimePath = path.join(createTemporaryDirectory(), 'ExpoWidgets.bundle');
const context = createContext();

function buildRuntime(): string {
  const entryPath = path.join(LIBRARY_DIRECTORY, 'bundle/index.ts');
  runScript(
    EXPO_CLI,
    [
      'export:embed',
      '--platform',
      'ios',
      '--dev',
      'false',
      '--skip-server',
      '--entry-file',
      entryPath,
      '--bundle-output',
      runtimePath,
    ],
    { EXPO_OVERRIDE_METRO_CONFIG: path.join(LIBRARY_DIRECTORY, 'metro.config.js') },
  );
  return readText(runtimePath);
}

function compileLayout(): string {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev: false };
  const { code } = transformFileSync('src/components/widgets/IosWidget.tsx', { envName: 'production', caller });
  const exports: Record<string, string> = {};
  runInContext(code, createContext({ exports, require: () => ({}) }));
  return exports.IosWidget;
}

function flattenNodes(node: unknown): ViewNode[] {
  if (Array.isArray(node)) {
    return node.flatMap(flattenNodes);
  }
  return node ? [node as ViewNode, ...flattenNodes((node as ViewNode).props.children)] : [];
}

function renderWidget(content: WidgetContent | undefined, widgetFamily = 'systemMedium'): ViewNode[] {
  const props = content ? { content, palettes: COLORS } : {};
  return flattenNodes(context.__expoWidgetRender(props, { widgetFamily, colorScheme: 'dark' }));
}

const listTexts = (nodes: ViewNode[]): string[] => nodes.flatMap(({ props }) => props.text ?? []);
const listUrls = (nodes: ViewNode[]): string[] =>
  nodes.flatMap(({ props }) => props.destination ?? props.modifiers?.flatMap(({ url }) => url ?? []) ?? []);

const proSnapshot = createWidgetSnapshot(true, createSampleProject());
const lockedSnapshot = createWidgetSnapshot(false, undefined);

before(() => {
  runInContext(buildRuntime(), context);
  context.__expoWidgetLayout = runInContext(`(${compileLayout()})`, context);
});

test('the small job widget shows the name, total and calculation count', () => {
  assert.deepEqual(listTexts(renderWidget(proSnapshot.CurrentJob, 'systemSmall')), [
    'Current job',
    'Maple Street attic',
    '$2,348.13',
    '1 calculation',
  ]);
});

test('the medium job widget adds each calculation: 69 × $18.50 + 4 × $0.50 = $1,278.50', () => {
  assert.deepEqual(listTexts(renderWidget(proSnapshot.CurrentJob)).slice(-2), ['Attic blown-in', '$1,278.50']);
});

test('the job widget links to its project', () => {
  assert.deepEqual(listUrls(renderWidget(proSnapshot.CurrentJob)), ['depthmark://project/maple']);
});

test('a shortcut links to its calculator', () => {
  assert.ok(listUrls(renderWidget(proSnapshot.Shortcuts)).includes('depthmark://calculator/attic-blown-in'));
});

test('a locked widget links to Settings', () => {
  assert.deepEqual(listUrls(renderWidget(lockedSnapshot.Shortcuts)), ['depthmark://settings']);
});

test('the placeholder renders without props', () => {
  assert.deepEqual(listTexts(renderWidget(undefined)), ['Depthmark']);
});

test('every view type has a renderer in the widget extension', () => {
  const rendererSource = readText(path.join(LIBRARY_DIRECTORY, 'ios/Widgets/DynamicView.swift'));
  const nodes = [...Object.values(proSnapshot), lockedSnapshot.CurrentJob].flatMap(content => renderWidget(content));
  assert.deepEqual(
    nodes.filter(({ type }) => !rendererSource.includes(`case "${type}":`)),
    [],
  );
});
