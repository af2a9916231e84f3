import appConfig from '../../../app.json';
import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { findCalculator } from '../calculators/registry';
import { createWidgetSnapshot, SHORTCUT_ROWS, WIDGET_NAMES } from './widgetSnapshot';

const project = createSampleProject();
const [calculation] = project.calculations;

test('the job shows its total with markup: $1,878.50 + 25% = $2,348.13', () => {
  expect(createWidgetSnapshot(true, project).CurrentJob).toEqual({
    kind: 'job',
    name: 'Maple Street attic',
    total: '$2,348.13',
    summary: '1 calculation',
    // 69 bags × $18.50 + 4 markers × $0.50
    rows: [{ label: 'Attic blown-in', amount: '$1,278.50' }],
    url: 'depthmark://project/maple',
  });
});

test('unpriced lines are counted beside the total', () => {
  const lineItems = [{ ...calculation.lineItems[0], unitPriceDollars: null }];
  const snapshot = createWidgetSnapshot(true, { ...project, calculations: [{ ...calculation, lineItems }] });
  expect(snapshot.CurrentJob).toMatchObject({ summary: '1 calculation · 1 unpriced', rows: [{ amount: '—' }] });
});

test('a job lists at most 3 calculations and counts all of them', () => {
  const snapshot = createWidgetSnapshot(true, { ...project, calculations: Array(5).fill(calculation) });
  expect(snapshot.CurrentJob).toMatchObject({ summary: '5 calculations', rows: [{}, {}, {}] });
});

test('a project id is percent-encoded in its link', () => {
  expect(createWidgetSnapshot(true, { ...project, id: 'a/b c' }).CurrentJob.url).toBe('depthmark://project/a%2Fb%20c');
});

test('without a current job the widget links to the project list', () => {
  expect(createWidgetSnapshot(true, undefined).CurrentJob).toMatchObject({
    title: 'No current job',
    url: 'depthmark://projects',
  });
});

test('without Pro the snapshot holds no job data', () => {
  expect(JSON.stringify(createWidgetSnapshot(false, project))).not.toMatch(/maple|\$/i);
});

test.each(SHORTCUT_ROWS.flat())('the shortcut $calculatorKey is a registered calculator', ({ calculatorKey }) => {
  expect(findCalculator(calculatorKey)).toBeDefined();
});

test.each(['expo-widgets', 'react-native-android-widget'])('app.json declares each widget for %s', pluginName => {
  const [, { widgets }] = appConfig.expo.plugins.find(([name]) => name === pluginName);
  expect(widgets.map(({ name }) => name)).toEqual(WIDGET_NAMES);
});
