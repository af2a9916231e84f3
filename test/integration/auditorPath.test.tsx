import { screen } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { chooseOption, pressControl, renderApp, typeText } from '../support/renderApp';

const ZONE_5 = { settings: { ...DEFAULT_SETTINGS, zone: '5A' } };
const CELLULOSE_PRICE = {
  'prices/cellulose': {
    id: 'cellulose',
    name: 'Cellulose',
    unit: 'bag',
    priceDollars: 15,
    links: [{ productKey: 'loose-fill/cellulose/25', unitsPerPackage: 1 }],
  },
};

const getSummary = () => screen.getAllByTestId('result-summary').at(-1)!;

async function chooseFromSelect(label: string, option: RegExp) {
  await pressControl(label);
  await chooseOption(option);
}

async function typeTotalArea(text: string) {
  await chooseOption('Total area');
  typeText('Total area', text);
}

test('existing R leads to the top-up and to the payback with nothing typed twice', async () => {
  await renderApp({ path: 'calculator/existing-r', records: CELLULOSE_PRICE });
  await typeTotalArea('1200');
  await chooseFromSelect('Existing insulation', /Loose fiberglass/);
  typeText('Existing depth', '8');
  await chooseFromSelect('Climate zone', /Zone 5A/);
  expect(getSummary()).toHaveTextContent(/R-20 in place.*R-40 short of code/);

  // R-40 reads the R-44 row: 1,200 ÷ 16.5 is 73 bags, and 73 × $15 = $1,095.
  await pressControl(/Top up this attic/);
  expect(getSummary()).toHaveTextContent(/73 bags.*Meets zone 5/);

  // 1,200 × (1 ÷ 22.2 − 1 ÷ 62.2) × 5,739 × 24 ÷ 0.85 ÷ 100,000 × $1.34 = $75.48, and $1,095 ÷ $75.48 = 14.5.
  await pressControl(/Savings and payback/);
  expect(getSummary()).toHaveTextContent(/14\.5 years to pay back.*Saves \$75\.48 a year/);
});

test('vermiculite as the existing insulation stops the estimate', async () => {
  await renderApp({ path: 'calculator/existing-r' });
  await typeTotalArea('1200');
  await chooseFromSelect('Existing insulation', /Vermiculite/);

  expect(screen.getAllByText('Stop. Leave vermiculite alone.').at(-1)).toBeOnTheScreen();
});

test('a story and a half is described by its footprint, and its worst surface leads to savings', async () => {
  await renderApp({ path: 'calculator/heat-loss', records: ZONE_5 });
  await chooseOption('Whole house');
  typeText('Length, along the ridge', '34');
  typeText('Width', '26');
  await chooseOption('1½');
  await chooseOption('R-19', 'Attic insulation presets');
  expect(getSummary()).toHaveTextContent(/Worst: Walls/);

  // 1,033.6 × (1 ÷ 4.3 − 1 ÷ 11.6) × 5,739 × 24 ÷ 0.85 ÷ 100,000 × $1.34 = $328.46.
  await pressControl(/Savings: Walls/);
  expect(getSummary()).toHaveTextContent(/\$328\.46 saved a year/);
});

test('an R-value of 0 in heat loss marks its field', async () => {
  await renderApp({ path: 'calculator/heat-loss', records: ZONE_5 });
  await typeTotalArea('1000');
  typeText('R-value', '0');

  expect(screen.getByRole('alert')).toHaveTextContent(/Even a bare surface has some R/);
});

test('another zone in one form replaces the remembered zone only on request', async () => {
  await renderApp({ path: 'calculator/heat-loss', records: ZONE_5 });
  await chooseFromSelect('Climate zone', /Zone 7/);
  expect(screen.getByText('Your other calculators still use zone 5A.')).toBeOnTheScreen();

  await pressControl('Use zone 7 everywhere');
  await pressControl('Reset');
  expect(screen.getByText('Zone 7 (default)')).toBeOnTheScreen();
});

test('a price typed in cost per R is ranked against the price book: 20 bags × $30 beats 52 × $15', async () => {
  await renderApp({ path: 'calculator/cost-per-r', records: CELLULOSE_PRICE });
  await typeTotalArea('1000');
  await pressControl('Fiberglass');
  typeText('Price', '30');

  expect(getSummary()).toHaveTextContent(/\$600\.00.*Cheapest: Blown fiberglass/);
});
