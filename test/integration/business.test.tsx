import { screen, within } from '@testing-library/react-native';
import { createSampleProject, createSampleRecords } from '../../dev/samples/sampleRecords';
import { advanceTime, chooseOption, pressControl, renderApp, typeText } from '../support/renderApp';

describe('acceptance checks', () => {
  test('5. Markup and margin: cost 100 and markup 25% show price 125 and margin 20%', async () => {
    await renderApp({ path: 'calculator/markup-margin' });
    typeText('Cost', '100');
    typeText('Markup', '25%');

    expect(screen.getByTestId('result-summary')).toHaveTextContent(/\$125\.00 price.*25% markup · 20% margin/);
  });
});

test('labor by the bag takes the 69 bags of the current job', async () => {
  await renderApp({ path: 'calculator/labor', records: createSampleRecords() });
  await chooseOption('Bag');
  typeText('Rate', '6');

  expect(screen.getByTestId('result-summary')).toHaveTextContent(/\$414\.00/);
});

test('the tax credit defaults to today, when it has ended', async () => {
  await renderApp({ path: 'calculator/tax-credit' });
  typeText('Materials cost', '5000');

  expect(screen.getByTestId('result-summary')).toHaveTextContent(/No credit/);
});

test('material cost finds an item in a long price book by search', async () => {
  const prices = Array.from({ length: 40 }, (_, index) => [
    `prices/${index}`,
    { id: `${index}`, name: `Product ${index}`, unit: 'each', priceDollars: index, links: [] },
  ]);
  await renderApp({ path: 'calculator/material-cost', records: Object.fromEntries(prices) });
  await pressControl('Price book item');
  typeText('Search', 'product 39');
  await chooseOption(/Product 39/);
  typeText('Quantity', '2');

  expect(screen.getByTestId('result-summary')).toHaveTextContent(/\$78\.00/);
});

test('quoted versus actual stores a typed cost and shows $2,000 − $1,878.50 over', async () => {
  const services = await renderApp({
    path: 'calculator/quoted-vs-actual',
    records: { 'projects/maple': createSampleProject() },
  });
  typeText('Actual cost', '2,000');
  await advanceTime();

  expect(services.storage.readRecord('projects/maple').actualCostCents).toBe(200_000);
  expect(within(screen.getByTestId('result-chain')).getByText('$121.50')).toBeOnTheScreen();
});

test('quoted versus actual says when the estimate leaves out an unpriced line', async () => {
  const [attic] = createSampleProject().calculations;
  const calculations = [{ ...attic, lineItems: [{ ...attic.lineItems[0], unitPriceDollars: null }] }];
  await renderApp({
    path: 'calculator/quoted-vs-actual',
    records: { 'projects/maple': createSampleProject({ calculations, actualCostCents: 200_000 }) },
  });

  expect(screen.getByText('The estimate leaves out 1 unpriced line.')).toBeOnTheScreen();
});

test.each(['customer-quote', 'shopping-list', 'quoted-vs-actual'])(
  '%s without a project offers to start one',
  async key => {
    await renderApp({ path: `calculator/${key}` });
    expect(screen.getAllByRole('button', { name: 'New project' }).at(-1)).toBeOnTheScreen();
  },
);
