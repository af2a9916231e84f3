import { fireEvent, screen } from '@testing-library/react-native';
import { createSampleProject, createSampleRecords, SAMPLE_PRICES } from '../../dev/samples/sampleRecords';
import { createDraftRecord } from '../browser/support/actions';
import { createPrice } from '../support/createPrice';
import {
  advanceTime,
  chooseOption,
  getInput,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const CELLULOSE_RECORDS = { 'prices/cellulose': SAMPLE_PRICES[0] };

const openPriceBook = (records = {}) => renderApp({ path: 'price-book', records });

/** Opens the attic calculator on 40 ft × 25 ft, which needs 69 bags and 4 depth markers. */
function openAttic(records = {}) {
  const draft = createDraftRecord('attic-blown-in', { area: [{ lengthFt: 40, widthFt: 25 }] });
  return renderApp({ path: 'calculator/attic-blown-in', records: { ...draft, ...records } });
}

describe('the price book', () => {
  test('a first price replaces the empty state and survives a restart', async () => {
    const services = await openPriceBook();
    expect(screen.getByText('Add your first price')).toBeOnTheScreen();
    await pressControl('Add a price');
    typeText('Name', 'Foil tape');
    typeText('Price', '$14.98');
    await chooseOption('roll');
    await pressControl('Save price');
    await restartApp(services, 'price-book');

    expect(screen.getByRole('button', { name: /^Foil tape/ })).toHaveTextContent(/\$14\.98.*per roll/);
  });

  test('an incomplete price names its fields and saves nothing', async () => {
    const { storage } = await openPriceBook();
    await pressControl('Add a price');
    await pressControl('Save price');

    expect(screen.getByText('Type a name')).toBeOnTheScreen();
    expect(screen.getByText('Type a value')).toBeOnTheScreen();
    expect(storage.readCollection('prices')).toEqual([]);
  });

  test('dismissing the sheet asks before it drops typed text', async () => {
    await openPriceBook();
    await pressControl('Add a price');
    typeText('Name', 'Foil tape');
    fireEvent.press(screen.getByLabelText('Dismiss', { includeHiddenElements: true }));
    await pressControl('Keep editing');

    expect(getInput('Name').props.value).toBe('Foil tape');
  });

  test('an edit keeps the item’s links', async () => {
    const { storage } = await openPriceBook(CELLULOSE_RECORDS);
    await pressControl(/Cellulose/);
    typeText('Price', '19.25');
    await pressControl('Save price');

    expect(storage.readCollection('prices')).toEqual([{ ...SAMPLE_PRICES[0], priceDollars: 19.25 }]);
  });

  test('Undo brings back a deleted price with its links', async () => {
    const { storage } = await openPriceBook(CELLULOSE_RECORDS);
    await pressControl(/Cellulose/);
    await pressControl('Delete');
    expect(storage.readCollection('prices')).toEqual([]);
    await pressControl('Undo');

    expect(storage.readCollection('prices')).toEqual([SAMPLE_PRICES[0]]);
  });

  test('5,000 prices render in part, and search finds the last', async () => {
    const ids = Array.from({ length: 5000 }, (_, index) => `Item ${String(index).padStart(4, '0')}`);
    await openPriceBook(Object.fromEntries(ids.map(id => [`prices/${id}`, createPrice(id)])));
    expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(100);
    typeText('Search prices', '4999');
    await advanceTime();

    expect(screen.getByText('1 of 5,000 prices')).toBeOnTheScreen();
    expect(screen.getByText('Item 4999')).toBeOnTheScreen();
  });
});

describe('pricing a line', () => {
  test('an unpriced line is left out of the subtotal, with a note: 69 × $18.50', async () => {
    await openAttic(CELLULOSE_RECORDS);
    expect(screen.getByRole('button', { name: /Depth marker/ })).toHaveTextContent(/—.*Add price/);
    expect(screen.getByTestId('line-subtotal')).toHaveTextContent('SubtotalLeaves out 1 line without a price$1,276.50');
  });

  test('a price added on a line prices the next calculation: 35 × $18.50', async () => {
    await openAttic();
    await pressControl('Cellulose, 25 lb bag');
    typeText('Price', '18.50');
    await pressControl('Save price');
    typeText('Length', '20');

    expect(screen.getByRole('button', { name: /35 bags × \$18\.50/ })).toHaveTextContent(/\$647\.50/);
  });

  test('a priced line changes its item instead of adding one', async () => {
    const { storage } = await openAttic(CELLULOSE_RECORDS);
    await pressControl(/69 bags × \$18\.50/);
    typeText('Price', '20');
    await pressControl('Save price');

    expect(storage.readCollection('prices')).toMatchObject([{ id: 'cellulose', priceDollars: 20 }]);
  });

  test('a picked item in another unit asks for the factor: $0.74 × 25 lb', async () => {
    await openAttic({ 'prices/Bulk': createPrice('Bulk', { unit: 'lb', priceDollars: 0.74 }) });
    await pressControl('Cellulose, 25 lb bag');
    await pressControl('Choose from price book');
    await pressControl(/Bulk/);
    await pressControl('Save price');
    expect(screen.getByText('Type a value')).toBeOnTheScreen();
    typeText('How many “lb” in one bag?', '25');
    await pressControl('Save price');

    expect(screen.getByRole('button', { name: /69 bags × \$18\.50/ })).toBeOnTheScreen();
  });
});

describe('updating a project’s prices', () => {
  const openProject = () =>
    renderApp({
      path: 'project/maple',
      records: { ...createSampleRecords(), 'prices/cellulose': { ...SAMPLE_PRICES[0], priceDollars: 20 } },
    });

  test('the differences show before anything changes: (69 × $20 + $2 + $600) × 1.25', async () => {
    const { storage } = await openProject();
    await pressControl('Update prices');

    expect(screen.getByText('was $18.50')).toBeOnTheScreen();
    expect(screen.getByText('$2,477.50')).toBeOnTheScreen();
    expect(storage.readRecord('projects/maple')).toEqual(createSampleProject());
  });

  test('confirming stores the new price and removes the offer', async () => {
    const { storage } = await openProject();
    await pressControl('Update prices');
    await pressControl('Use new prices');

    expect(storage.readRecord('projects/maple').calculations[0].lineItems[0].unitPriceDollars).toBe(20);
    expect(screen.queryByRole('button', { name: 'Update prices' })).toBeNull();
  });

  test('Undo returns to the saved prices', async () => {
    const { storage } = await openProject();
    await pressControl('Update prices');
    await pressControl('Use new prices');
    await pressControl('Undo');

    expect(storage.readRecord('projects/maple').calculations).toEqual(createSampleProject().calculations);
  });
});
