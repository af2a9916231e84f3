import { AppRegistry, NativeModules, Platform } from 'react-native';
import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { createWidgetSnapshot } from '../../utils/widgets/widgetSnapshot';

// The real library builds and validates each view tree; only its native module and storage are mocks.

const mockEntries = new Map<string, string>();
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => ({
    getItem: async (key: string) => mockEntries.get(key) ?? null,
    setItem: async (key: string, text: string) => void mockEntries.set(key, text),
  }),
}));

const drawWidgetById = jest.fn();
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = {
  drawWidgetById,
  getWidgetInfo: async (widgetName: string) => [{ widgetName, widgetId: 1, width: 320, height: 170 }],
};
// The library reads Platform and NativeModules on import.
const { registerWidgets } = jest.requireActual('./widgets.android');

const PRO_SNAPSHOT = createWidgetSnapshot(true, createSampleProject());

const flattenProps = node => [node.props, ...(node.children ?? []).flatMap(flattenProps)];

function getLastDrawing(widgetName: string) {
  const [{ dark }] = drawWidgetById.mock.calls.filter(([, name]) => name === widgetName).at(-1);
  const props = flattenProps(dark);
  return {
    texts: props.flatMap(({ text }) => text ?? []),
    uris: props.flatMap(({ clickAction, clickActionData }) => (clickAction === 'OPEN_URI' ? clickActionData.uri : [])),
  };
}

/** Starts the app as Android does for a widget event: the entry point runs, but no screen mounts. */
function runHeadlessTask(widgetAction: string, width: number) {
  registerWidgets();
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  return getTask()({ widgetName: 'CurrentJob', widgetId: 2, widgetAction, width, height: 170 });
}

beforeEach(() => {
  mockEntries.clear();
  drawWidgetById.mockClear();
});

test('an update draws the job and links to its project', async () => {
  await registerWidgets().updateWidgets(PRO_SNAPSHOT);
  expect(getLastDrawing('CurrentJob')).toEqual({
    texts: ['Current job', 'Maple Street attic', '$2,348.13', '1 calculation', 'Attic blown-in', '$1,278.50'],
    uris: ['depthmark://project/maple'],
  });
});

test('a shortcut links to its calculator', async () => {
  await registerWidgets().updateWidgets(PRO_SNAPSHOT);
  expect(getLastDrawing('Shortcuts').uris).toContain('depthmark://calculator/cathedral-ceiling');
});

test('a widget narrowed while the app is closed draws the persisted job without its rows', async () => {
  await registerWidgets().updateWidgets(PRO_SNAPSHOT);
  await runHeadlessTask('WIDGET_RESIZED', 150);
  expect(getLastDrawing('CurrentJob').texts).toEqual([
    'Current job',
    'Maple Street attic',
    '$2,348.13',
    '1 calculation',
  ]);
});

test('a widget added before the first launch is locked', async () => {
  await runHeadlessTask('WIDGET_ADDED', 320);
  expect(getLastDrawing('CurrentJob').uris).toEqual(['depthmark://settings']);
});
