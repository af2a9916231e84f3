import { fireEvent, screen, within } from '@testing-library/react-native';
import { createDraftRecord } from '../browser/support/actions';
import { chooseOption, getInput, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const STACK_PATH = 'calculator/r-value-stack';
const THREE_LAYERS = createDraftRecord('r-value-stack', { layers: [{ rValue: 1 }, { rValue: 2 }, { rValue: 3 }] });
const PRO = { entitlement: { noAds: true, pro: true } };
const WALL_TEMPLATE = { 'templates/wall': { id: 'wall', name: 'Wall', layers: [{ rValue: 13 }, { rValue: 5 }] } };

const getSummary = () => screen.getByTestId('result-summary');
const getChain = () => within(screen.getByTestId('result-chain'));

describe('acceptance checks', () => {
  test('10. R-value stack: layers of R-13 and R-5 total R-18 with U 0.056', async () => {
    await renderApp();
    await pressControl(/Performance/);
    await pressControl(/R-value stack/);
    typeText('R-value', '13');
    await pressControl('Add layer');
    typeText('R-value', '5');

    expect(getSummary()).toHaveTextContent(/R-18 total.*U 0\.056/);
  });
});

describe('layers', () => {
  test('a layer by material and thickness: 2 in of closed-cell foam is R-13', async () => {
    await renderApp({ path: STACK_PATH });
    await pressControl('Material');
    await chooseOption(/Closed-cell foam/);
    typeText('Thickness', '2');

    expect(getSummary()).toHaveTextContent(/R-13 total/);
  });

  test('a preset replaces the untouched first layer', async () => {
    await renderApp({ path: STACK_PATH });
    await pressControl('Batt');

    expect(getSummary()).toHaveTextContent(/R-13 total/);
  });

  test('a layer stays open while its value is typed', async () => {
    await renderApp({ path: STACK_PATH });
    fireEvent.changeText(getInput('R-value'), '1');

    expect(getInput('R-value')).toHaveDisplayValue('1');
  });

  test('removing a layer can be undone', async () => {
    await renderApp({ path: STACK_PATH, records: THREE_LAYERS });
    await pressControl(/Known R-value.*R-2/);
    await pressControl('Remove layer 2');
    expect(getChain().getByText('R-1 + R-3')).toBeOnTheScreen();

    await pressControl('Undo');
    expect(getChain().getByText('R-1 + R-2 + R-3')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  const performAction = (layerNumber: number, actionName: string) =>
    fireEvent(screen.getByLabelText(`Reorder layer ${layerNumber} of 3`), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

  test('the accessibility action of a handle moves its layer', async () => {
    await renderApp({ path: STACK_PATH, records: THREE_LAYERS });
    performAction(3, 'moveUp');

    expect(getChain().getByText('R-1 + R-3 + R-2')).toBeOnTheScreen();
  });

  test('the first layer does not move up', async () => {
    await renderApp({ path: STACK_PATH, records: THREE_LAYERS });
    performAction(1, 'moveUp');

    expect(getChain().getByText('R-1 + R-2 + R-3')).toBeOnTheScreen();
  });

  test('an open layer stays open as its button moves it', async () => {
    await renderApp({ path: STACK_PATH, records: THREE_LAYERS });
    await pressControl(/Known R-value.*R-1/);
    await pressControl('Move layer 1 down');
    await pressControl('Move layer 2 down');

    expect(getChain().getByText('R-2 + R-3 + R-1')).toBeOnTheScreen();
  });
});

describe('templates', () => {
  test.each(['Save as template', 'Load a template'])('without Pro, "%s" opens the upgrade prompt', async buttonName => {
    await renderApp({ path: STACK_PATH, records: { ...THREE_LAYERS, ...WALL_TEMPLATE } });
    await pressControl(buttonName);

    expect(screen.getByRole('heading', { name: 'Upgrade to Pro' })).toBeOnTheScreen();
  });

  test('a saved template loads after a reset and a restart', async () => {
    const services = await renderApp({ path: STACK_PATH, records: { ...PRO, ...THREE_LAYERS } });
    await pressControl('Save as template');
    typeText('Template name', 'Garage wall');
    await pressControl('Save');
    await pressControl('Reset');
    await restartApp(services, STACK_PATH);
    await pressControl('Load a template');
    await pressControl(/^Garage wall/);

    expect(getChain().getByText('R-1 + R-2 + R-3')).toBeOnTheScreen();
  });

  test('loading can be undone', async () => {
    await renderApp({ path: STACK_PATH, records: { ...PRO, ...THREE_LAYERS, ...WALL_TEMPLATE } });
    await pressControl('Load a template');
    await pressControl(/^Wall/);
    expect(getSummary()).toHaveTextContent(/R-18 total/);

    await pressControl('Undo');
    expect(getSummary()).toHaveTextContent(/R-6 total/);
  });

  test('a template can be renamed', async () => {
    await renderApp({ path: STACK_PATH, records: { ...PRO, ...WALL_TEMPLATE } });
    await pressControl('Load a template');
    await pressControl('Rename Wall');
    typeText('Template name', 'North wall');
    await pressControl('Save');
    await pressControl('Load a template');

    expect(screen.getByRole('button', { name: 'North wall' })).toBeOnTheScreen();
  });

  test('deleting can be undone', async () => {
    await renderApp({ path: STACK_PATH, records: { ...PRO, ...WALL_TEMPLATE } });
    await pressControl('Load a template');
    await pressControl('Delete Wall');
    expect(screen.queryByText('1 assembly saved')).toBeNull();

    await pressControl('Undo');
    expect(screen.getByText('1 assembly saved')).toBeOnTheScreen();
  });

  test('a name that is taken is refused', async () => {
    await renderApp({ path: STACK_PATH, records: { ...PRO, ...THREE_LAYERS, ...WALL_TEMPLATE } });
    await pressControl('Save as template');
    typeText('Template name', ' wall ');
    await pressControl('Save');

    expect(screen.getByText('Another template has this name')).toBeOnTheScreen();
  });

  test('an unfinished stack is not saved', async () => {
    await renderApp({ path: STACK_PATH, records: PRO });
    await pressControl('Save as template');

    expect(screen.getByText('Finish every layer, then save')).toBeOnTheScreen();
  });
});
