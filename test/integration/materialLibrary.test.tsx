import { screen } from '@testing-library/react-native';
import { pressBack } from '../support/projectActions';
import { chooseOption, getInput, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const RECORDS = {
  'materials/own': {
    id: 'own',
    name: 'Store brand',
    fiber: 'cellulose',
    source: 'user',
    bagWeightLb: 25,
    rPerInch: 3.5,
    settlingPct: 10,
    chart: [{ rValue: 49, sqFtPerBag: 14 }],
  },
};

async function fillNewMaterial() {
  const services = await renderApp({ path: 'materials' });
  await pressControl('Add a material');
  typeText('Name', 'Store brand');
  typeText('Bag weight', '25');
  typeText('R-value', '49');
  typeText('Coverage', '25');
  return services;
}

async function openOwnMaterial() {
  await renderApp({ path: 'materials', records: RECORDS });
  await pressControl(/^Store brand/);
}

test('a chart row of 25 sq ft at R-49 gives 1,000 ÷ 25 = 40 bags in the attic calculator', async () => {
  const services = await fillNewMaterial();
  await pressControl('Save material');
  await restartApp(services, 'calculator/attic-blown-in');
  await chooseOption('Total area');
  typeText('Total area', '1000');
  await chooseOption('More', 'Material');
  await chooseOption(/Store brand/);

  expect(screen.getByTestId('result-summary')).toHaveTextContent(/^40 bags/);
});

test('an implausible weight shows a warning', async () => {
  await fillNewMaterial();
  expect(screen.getByText('This weight looks unusual')).toBeOnTheScreen();
});

test('saving an empty form names the first missing field', async () => {
  await renderApp({ path: 'material' });
  await pressControl('Save material');

  expect(screen.getByText('Name: Type a name')).toBeOnTheScreen();
});

test('a contradictory row blocks saving and is named', async () => {
  await fillNewMaterial();
  await pressControl('Add row');
  typeText('R-value', '60', 1);
  typeText('Coverage', '30', 1);
  await pressControl('Save material');

  expect(screen.getByText('Row 2, Coverage: A bag must cover less here than at R-49')).toBeOnTheScreen();
});

test('an edit shows in the list', async () => {
  await openOwnMaterial();
  typeText('Bag weight', '30');
  await pressControl('Save material');

  expect(screen.getByText('30 lb bag · 1 row')).toBeOnTheScreen();
});

test('going back with changes asks first, and keeps them', async () => {
  await openOwnMaterial();
  typeText('Bag weight', '30');
  await pressBack();
  await pressControl('Keep editing');

  expect(getInput('Bag weight').props.value).toBe('30');
});

test('discarding changes leaves the stored material as it was', async () => {
  await openOwnMaterial();
  typeText('Bag weight', '30');
  await pressBack();
  await pressControl('Discard changes');

  expect(screen.getByText('25 lb bag · 1 row')).toBeOnTheScreen();
});

test('Undo restores a deleted material', async () => {
  await openOwnMaterial();
  await pressControl('Delete material');
  expect(screen.queryByText('Store brand')).toBeNull();

  await pressControl('Undo');
  expect(screen.getByText('Store brand')).toBeOnTheScreen();
});

test('a maker’s chart shows its edition and rows', async () => {
  await renderApp({ path: 'material/sanctuary' });

  expect(screen.getByText('Chart edition Rev K, 05/2026')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('R-value: R-49. sq ft/bag: 14.1. Installed: 14.3 in. Settled: 13.3 in.'),
  ).toBeOnTheScreen();
});

test('duplicating adds a copy and keeps the original', async () => {
  await renderApp({ path: 'materials' });
  await pressControl(/^Greenfiber Sanctuary/);
  await pressControl('Duplicate and edit');
  expect(getInput('Coverage').props.value).toBe('65.8');
  await pressControl('Save material');

  expect(screen.getByText('Greenfiber Sanctuary copy')).toBeOnTheScreen();
  expect(screen.getByText('Greenfiber Sanctuary')).toBeOnTheScreen();
});

test('a link to a deleted material says so', async () => {
  await renderApp({ path: 'material/deleted' });
  expect(screen.getByText('Material not found')).toBeOnTheScreen();
});
