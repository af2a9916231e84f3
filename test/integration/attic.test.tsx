import { fireEvent, screen, within } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { clearVermiculite } from '../support/projectActions';
import {
  advanceTime,
  chooseOption,
  getInput,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const ATTIC_PATH = 'calculator/attic-blown-in';

const getSummary = () => screen.getByTestId('result-summary');
const getChain = () => within(screen.getByTestId('result-chain'));

async function openAtticWithArea(records = {}) {
  const services = await renderApp({ path: ATTIC_PATH, records });
  await chooseOption('Total area');
  typeText('Total area', '1000');
  return services;
}

describe('acceptance checks', () => {
  test('1. Blown-in cellulose: R-49 at 3.5 per inch on 1,000 sq ft at 25 sq ft per bag is 14.0 in and 40 bags', async () => {
    await renderApp();
    await pressControl(/Attic blown-in/);
    await chooseOption('Total area');
    typeText('Total area', '1000');
    typeText('R per inch', '3.5');
    typeText('Coverage', '25');

    expect(getChain().getByText('14.0 in')).toBeOnTheScreen();
    expect(getChain().getByText('40 bags')).toBeOnTheScreen();
  });

  test('2. Material switch: fiberglass recalculates every step', async () => {
    await openAtticWithArea();
    typeText('Coverage', '25');
    await chooseOption('Fiberglass');

    expect(getChain().getByText('2.8 R per in')).toBeOnTheScreen();
    expect(getChain().getAllByText('17.5 in')).toHaveLength(2);
    expect(getChain().getByText('38.7 sq ft/bag')).toBeOnTheScreen();
    expect(getChain().getByText('26 bags')).toBeOnTheScreen();
  });

  test('4. Vermiculite stop: no quantities appear and the safety text shows', async () => {
    await openAtticWithArea();
    await chooseOption('Yes', 'Vermiculite?');

    expect(screen.queryByText(/\d+ bags/, { includeHiddenElements: true })).toBeNull();
    expect(screen.getAllByText('Stop. Leave vermiculite alone.').at(-1)).toBeOnTheScreen();
  });
});

describe('entering measurements', () => {
  test('the first empty field takes focus', async () => {
    await renderApp({ path: ATTIC_PATH });
    expect(getInput('Length').props.autoFocus).toBe(true);
  });

  test('an error shows on blur, not while typing', async () => {
    await renderApp({ path: ATTIC_PATH });
    fireEvent(getInput('Length'), 'focus');
    fireEvent.changeText(getInput('Length'), '0');
    expect(screen.queryByRole('alert')).toBeNull();

    fireEvent(getInput('Length'), 'blur');
    expect(screen.getByRole('alert')).toHaveTextContent('Type a number greater than 0');
  });

  test('an invalid field blocks the result and is named in the result bar', async () => {
    await renderApp({ path: ATTIC_PATH });
    typeText('Length', '40');
    typeText('Width', 'abc');

    expect(screen.queryByTestId('result-chain')).toBeNull();
    expect(screen.getByTestId('result-bar')).toHaveTextContent(/Check width/);
  });

  test('toolbar keys insert at the cursor', async () => {
    await renderApp({ path: ATTIC_PATH });
    fireEvent(getInput('Length'), 'focus');
    fireEvent.changeText(getInput('Length'), '126');
    fireEvent(getInput('Length'), 'selectionChange', { nativeEvent: { selection: { start: 2, end: 2 } } });
    await pressControl('Feet');

    expect(getInput('Length')).toHaveDisplayValue("12'6");
  });

  test('switching to metric keeps a measurement typed in US units', async () => {
    const services = await openAtticWithArea();
    await restartApp(services, 'settings');
    await chooseOption('Metric');
    await restartApp(services, ATTIC_PATH);

    expect(getChain().getByText('92.9 m²')).toBeOnTheScreen();
    expect(getSummary()).toHaveTextContent(/69 bags/);
  });

  test('in metric, R per inch is labeled RSI per mm', async () => {
    await renderApp({ path: ATTIC_PATH, records: { settings: { ...DEFAULT_SETTINGS, unitSystem: 'metric' } } });
    // 3.5 × 0.17611 ÷ 25.4
    expect(getInput('RSI per mm').props.placeholder).toBe('0.0243');
  });

  test('a material in the comparison is applied with one tap', async () => {
    await openAtticWithArea();
    await pressControl(/^Mineral wool, Bags 78/);
    expect(getSummary()).toHaveTextContent(/78 bags of mineral wool/);
  });
});

describe('drafts', () => {
  test('inputs survive a restart', async () => {
    const services = await openAtticWithArea();
    await restartApp(services, ATTIC_PATH);
    expect(getInput('Total area')).toHaveDisplayValue('1000');
  });

  test('Reset clears the stored inputs', async () => {
    const services = await openAtticWithArea();
    await advanceTime();
    await pressControl('Reset');
    await restartApp(services, ATTIC_PATH);
    expect(getInput('Length')).toHaveDisplayValue('');
  });

  test('Undo restores the inputs after Reset', async () => {
    await openAtticWithArea();
    await pressControl('Reset');
    await pressControl('Undo');
    expect(getInput('Total area')).toHaveDisplayValue('1000');
  });
});

describe('hard stop', () => {
  test('plays a warning haptic', async () => {
    const services = await openAtticWithArea();
    await chooseOption('Yes', 'Knob-and-tube wiring?');
    expect(services.haptics.play).toHaveBeenCalledWith('warning');
  });

  test('stays in force after the sheet is closed', async () => {
    await openAtticWithArea();
    await chooseOption('Yes', 'Vermiculite?');
    await pressControl('Close');

    expect(screen.getByTestId('hard-stop')).toHaveTextContent(/may contain asbestos/);
    expect(screen.queryByTestId('result-summary')).toBeNull();
  });

  test('cannot be lifted without ticking the acknowledgement', async () => {
    await openAtticWithArea();
    await chooseOption('Yes', 'Vermiculite?');
    await pressControl('A professional has cleared it');
    expect(screen.getByRole('button', { name: 'Confirm and continue' })).toBeDisabled();
  });

  test('once lifted, the result carries the statement', async () => {
    await openAtticWithArea();
    await chooseOption('Yes', 'Vermiculite?');
    await clearVermiculite();

    expect(getSummary()).toHaveTextContent(/69 bags/);
    expect(screen.getByText(/The estimator confirmed that a licensed professional/)).toBeOnTheScreen();
  });

  test('a restored draft asks for the acknowledgement again', async () => {
    const services = await openAtticWithArea();
    await chooseOption('Yes', 'Vermiculite?');
    await clearVermiculite();
    await restartApp(services, ATTIC_PATH);

    expect(screen.getByTestId('hard-stop')).toBeOnTheScreen();
  });

  test('"Not sure" keeps the result and adds a warning', async () => {
    await openAtticWithArea();
    await chooseOption('Not sure', 'Vermiculite?');

    expect(getSummary()).toHaveTextContent(/69 bags/);
    expect(screen.getByText('Check for vermiculite before you start')).toBeOnTheScreen();
  });
});
