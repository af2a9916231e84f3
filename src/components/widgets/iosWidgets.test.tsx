import { createWidget } from 'expo-widgets';
import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { createWidgetSnapshot } from '../../utils/widgets/widgetSnapshot';
import { registerWidgets } from './widgets.ios';

// `npm run check:native` renders the layout itself, in the runtime of expo-widgets.
jest.mock('./IosWidget', () => ({ IosWidget: 'layout' }));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn() }));

async function sendSnapshot(snapshot) {
  const propsByName = {};
  jest.mocked(createWidget).mockImplementation(name => ({ updateSnapshot: props => (propsByName[name] = props) }));
  await registerWidgets().updateWidgets(snapshot);
  return propsByName;
}

test('each widget receives its own content', async () => {
  expect(await sendSnapshot(createWidgetSnapshot(true, createSampleProject()))).toMatchObject({
    CurrentJob: { content: { kind: 'job' } },
    Shortcuts: { content: { kind: 'shortcuts' } },
  });
});

test.each([
  ['locked', false, undefined],
  ['empty', true, undefined],
  ['job', true, createSampleProject()],
])('the %s props hold no null or undefined, which UserDefaults rejects', async (_state, isPro, project) => {
  const props = await sendSnapshot(createWidgetSnapshot(isPro, project));
  expect(JSON.stringify(props, (_key, value) => value ?? null)).not.toContain('null');
});
