import { fireEvent, screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { chooseOption, getInput, pressControl, renderApp, typeText } from '../support/renderApp';

const METRIC_RECORDS = { settings: { ...DEFAULT_SETTINGS, unitSystem: 'metric' } };

const getText = (label: string) => getInput(label).props.value;

describe('R-value chart', () => {
  test('the depths follow the chosen R: R-21 of cellulose is blown to 6 ÷ 0.9 = 7 in', async () => {
    await renderApp();
    await pressControl('R-values');
    await chooseOption('R-21');

    expect(screen.getByText('3.5 R per in · blow to 7.0 in')).toBeOnTheScreen();
  });

  test('an invalid R shows an error and no depth', async () => {
    await renderApp({ path: 'r-values' });
    await chooseOption('Other');
    typeText('Target R-value', '500');

    expect(screen.getByText('Type R-120 or less')).toBeOnTheScreen();
    expect(screen.queryByText(/blow to/)).toBeNull();
  });

  test('in metric, 16 in is 406 mm', async () => {
    await renderApp({ path: 'r-values', records: METRIC_RECORDS });
    expect(screen.getByText(/blow to 406 mm/)).toBeOnTheScreen();
  });
});

describe('climate zone table', () => {
  test('the row of zone 5 follows the edition: R-60 in 2021 and R-49 in 2018', async () => {
    await renderApp();
    await pressControl('Zones');
    expect(screen.getByLabelText(/^Zone: 5, 4C. Attic: 60\./)).toBeOnTheScreen();

    await pressControl('Code edition');
    await chooseOption('2018 IECC');
    expect(screen.getByLabelText(/^Zone: 5, 4C. Attic: 49\./)).toBeOnTheScreen();
  });

  test('marks the row of the user’s zone', async () => {
    await renderApp({ path: 'zones', records: { settings: { ...DEFAULT_SETTINGS, zone: '4C' } } });
    expect(screen.getByLabelText(/^Zone: 5, 4C. Attic: .*Your zone$/)).toBeOnTheScreen();
  });

  test('in metric, R-30 is RSI 5.28', async () => {
    await renderApp({ path: 'zones', records: METRIC_RECORDS });
    expect(screen.getByLabelText(/^Zone: 1. Attic: 5\.28\./)).toBeOnTheScreen();
  });
});

describe('safety guide', () => {
  test('the hard stop opens it with its own hazard first and expanded', async () => {
    await renderApp({ path: 'calculator/attic-blown-in' });
    await chooseOption('Yes', 'Knob-and-tube wiring?');
    await pressControl('Read the safety guide');

    expect(screen.getAllByTestId('safety-topic')[0]).toHaveTextContent(
      /^Knob-and-tube wiring.*Call a licensed electrician/,
    );
  });

  test('the flue topic lists the clearances that the calculators use', async () => {
    await renderApp();
    await pressControl('Safety');
    await pressControl(/Flues and chimneys/);

    expect(screen.getByLabelText('Flue: Type L oil vent. Clearance: 9 in.')).toBeOnTheScreen();
  });
});

describe('converters', () => {
  beforeEach(() => renderApp({ path: 'converters' }));

  test(`12' 6-1/2" is 150.5 in and 150.5 × 25.4 = 3,822.7 mm`, () => {
    typeText('Feet', `12' 6-1/2"`);
    expect([getText('Inches'), getText('Millimeters')]).toEqual(['150.5', '3,822.7']);
  });

  test('the toolbar types a foot mark', async () => {
    fireEvent(getInput('Feet'), 'focus');
    fireEvent.changeText(getInput('Feet'), '12');
    await pressControl('Feet');

    expect(getText('Feet')).toBe("12'");
  });

  test('100 m² is 100 ÷ 0.3048² = 1,076.39 sq ft', () => {
    typeText('Square meters', '100');
    expect(getText('Square feet')).toBe('1,076.39');
  });

  test('U 0.05 is R-20 and 20 × 0.1761 = RSI 3.52', () => {
    typeText('U-factor', '0.05');
    expect([getText('R-value'), getText('RSI')]).toEqual(['20', '3.52']);
  });

  test('600 board feet at 2 in cover 300 sq ft', () => {
    typeText('Board feet', '600');
    expect(getText('Area')).toBe('300');
  });

  test('an R of 0 shows an error and clears the other inputs', () => {
    typeText('R-value', '0');
    expect(screen.getByText('Type a number greater than 0')).toBeOnTheScreen();
    expect(getText('U-factor')).toBe('');
  });
});
