import { fireEvent, screen, within } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { chooseOption, getInput, pressControl, renderApp, typeText } from '../support/renderApp';

const WALL_PATH = 'calculator/wall-batts';

const getSummary = () => screen.getByTestId('result-summary');
const getChain = () => within(screen.getByTestId('result-chain'));

async function openWall(zone: string | null = null) {
  await renderApp({ path: WALL_PATH, records: { settings: { ...DEFAULT_SETTINGS, zone } } });
  typeText('Length', '40');
  typeText('Height', '8');
}

async function applyCodeTarget(name: RegExp) {
  await pressControl('Look up my zone');
  await chooseOption(name, 'Target');
  await pressControl('Use as target');
}

/** Appends what the phone's decimal keyboard can type. */
function typeDigits(digits: string) {
  fireEvent.changeText(getInput('Length'), getInput('Length').props.value + digits);
}

describe('acceptance checks', () => {
  test(`3. Length entry: 12' 6-1/2" in the wall calculator is stored as 12.54 ft`, async () => {
    await renderApp();
    await pressControl(/^Envelope/);
    await pressControl(/Wall batts/);
    typeText('Length', `12' 6-1/2"`);
    typeText('Height', '8');

    expect(screen.getByText('12.54 ft')).toBeOnTheScreen();
    expect(getChain().getByText('12.54 ft × 8 ft')).toBeOnTheScreen();
  });

  test('3. Length entry: the same length can be typed with digits and the keyboard toolbar', async () => {
    await renderApp({ path: WALL_PATH });
    fireEvent(getInput('Length'), 'focus');
    typeDigits('12');
    await pressControl('Feet');
    typeDigits('6');
    await pressControl('Hyphen');
    typeDigits('1');
    await pressControl('Slash');
    typeDigits('2');
    await pressControl('Inches');

    expect(getInput('Length')).toHaveDisplayValue(`12'6-1/2"`);
    expect(screen.getByText('12.54 ft')).toBeOnTheScreen();
  });
});

describe('Use as target', () => {
  test('13+5ci sets both requirements', async () => {
    await openWall('3A');
    await applyCodeTarget(/R-13 \+ R-5/);

    expect(screen.getByRole('radio', { name: 'R-13' })).toBeChecked();
    expect(getInput('Continuous target')).toHaveDisplayValue('5');
  });

  test('after 13+5ci, one tap adds the board that meets the code', async () => {
    await openWall('3A');
    await applyCodeTarget(/R-13 \+ R-5/);
    await pressControl(/Use 1 in XPS/);

    expect(getSummary()).toHaveTextContent(/R-18 \+ R-5 continuous in the wall.*Meets zone 3, 2021 IECC/);
  });

  test('15ci sets a cavity requirement of 0', async () => {
    await openWall('3A');
    await applyCodeTarget(/^R-15/);

    expect(getInput('Target R-value')).toHaveDisplayValue('0');
    expect(getSummary()).toHaveTextContent(/Needs R-15 more continuous/);
  });

  test('a cavity-only alternative clears the continuous requirement', async () => {
    await openWall('3A');
    typeText('Continuous target', '5');
    await applyCodeTarget(/^R-20/);

    expect(getInput('Continuous target')).toHaveDisplayValue('0');
  });
});

describe('openings', () => {
  test('a preset window is subtracted with one tap: 320 − 12 is 308 sq ft', async () => {
    await openWall();
    await pressControl('Window');

    expect(getChain().getByText('308 sq ft')).toBeOnTheScreen();
  });

  test('openings larger than the wall replace the result with the reason', async () => {
    await openWall();
    await pressControl('Garage door');
    typeText('How many', '6');

    expect(screen.queryByTestId('result-summary')).toBeNull();
    expect(screen.getByRole('alert')).toHaveTextContent(/378 sq ft, must be smaller than the wall, 320 sq ft/);
  });
});
