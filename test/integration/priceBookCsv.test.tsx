import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { SAMPLE_PRICES } from '../../dev/samples/sampleRecords';
import { createPickedFile } from '../support/createPickedFile';
import { pressControl, renderApp } from '../support/renderApp';

const PRO = { entitlement: { noAds: true, pro: true } };
const CELLULOSE_RECORDS = { 'prices/cellulose': SAMPLE_PRICES[0] };

const readFixture = (fileName: string) =>
  createPickedFile(fileName, readFileSync(`test/fixtures/price-lists/${fileName}`, 'utf8'));

async function chooseCsv(file: object | null, records = {}) {
  const services = await renderApp({ path: 'price-book', records: { ...PRO, ...records } });
  services.files.pickFile.mockResolvedValue(file);
  await pressControl('More');
  await pressControl(/Import CSV/);
  return services;
}

describe('acceptance checks', () => {
  test('8. CSV import: 2 valid rows and 1 bad row add 2 items and show "1 skipped"', async () => {
    const { storage } = await chooseCsv(readFixture('one-bad-row.csv'));
    await pressControl('Import 2 prices');

    expect(screen.getByText('2 added, 1 skipped')).toBeOnTheScreen();
    expect(screen.getByText('Line 4')).toBeOnTheScreen();
    expect(screen.getByText('The price “call” is not a number')).toBeOnTheScreen();
    expect(storage.readCollection('prices')).toMatchObject([
      { name: 'Cellulose 25 lb', unit: 'bag', priceDollars: 18.5 },
      { name: 'Baffle', unit: 'each', priceDollars: 2.1 },
    ]);
  });
});

describe('import', () => {
  test('the preview says that the cost column is used', async () => {
    await chooseCsv(readFixture('accounting-export.csv'));
    expect(screen.getByText(/Using your cost from “Purchase Cost”/)).toBeOnTheScreen();
  });

  test('cancelling the preview changes nothing', async () => {
    const { storage } = await chooseCsv(readFixture('one-bad-row.csv'));
    await pressControl('Cancel');
    expect(screen.getByText('Add your first price')).toBeOnTheScreen();
    expect(storage.readCollection('prices')).toEqual([]);
  });

  test('a known name updates its item', async () => {
    const file = createPickedFile('new.csv', 'name,unit,price\n"Cellulose, 25 lb bag",bag,19.25');
    const { storage } = await chooseCsv(file, CELLULOSE_RECORDS);
    await pressControl('Import 1 price');
    expect(storage.readCollection('prices')).toEqual([{ ...SAMPLE_PRICES[0], priceDollars: 19.25 }]);
  });

  test('cancelling the picker shows no error', async () => {
    await chooseCsv(null);
    expect(screen.queryByText('Nothing was imported')).toBeNull();
  });

  test('an oversized file is refused unread', async () => {
    const file = { ...readFixture('one-bad-row.csv'), sizeBytes: 5 * 1024 * 1024 + 1 };
    await chooseCsv(file);
    expect(screen.getByText('This file is 5.1 MB, and the limit is 5 MB.')).toBeOnTheScreen();
    expect(file.readText).not.toHaveBeenCalled();
  });

  test('a file that is not UTF-8 says how to save it', async () => {
    const file = readFixture('one-bad-row.csv');
    file.readText.mockRejectedValue(new Error('Invalid UTF-8 detected'));
    await chooseCsv(file);
    expect(screen.getByText(/save it as “CSV UTF-8”/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  const openPriceBook = () => renderApp({ path: 'price-book', records: { ...PRO, ...CELLULOSE_RECORDS } });

  async function exportCsv() {
    await pressControl('More');
    await pressControl(/Export CSV/);
  }

  test('shares a dated file of the prices', async () => {
    const { files, share } = await openPriceBook();
    await exportCsv();
    expect(files.writeTemporaryFile.mock.calls[0][1]).toContain('"Cellulose, 25 lb bag","bag",18.50');
    expect(share.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/depthmark-prices-2027-01-1\d\.csv$/),
      'text/csv',
    );
  });

  test('a failed share offers Retry', async () => {
    const { share } = await openPriceBook();
    share.shareFile.mockRejectedValueOnce(new Error('No activity'));
    await exportCsv();
    await pressControl('Retry');
    expect(share.shareFile).toHaveBeenCalledTimes(2);
  });
});

test.each(['Import CSV', 'Export CSV'])('without Pro, %s opens the upgrade prompt and touches no file', async label => {
  const { files } = await renderApp({ path: 'price-book', records: CELLULOSE_RECORDS });
  await pressControl('More');
  await pressControl(new RegExp(label));

  expect(screen.getByText('Upgrade to Pro')).toBeOnTheScreen();
  expect(files.pickFile).not.toHaveBeenCalled();
  expect(files.writeTemporaryFile).not.toHaveBeenCalled();
});
