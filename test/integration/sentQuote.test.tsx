import { screen } from '@testing-library/react-native';
import { createSampleProject, SAMPLE_PRICES } from '../../dev/samples/sampleRecords';
import type { Project } from '../../src/utils/records/project';
import { DEFAULT_QUOTE_OPTIONS } from '../../src/utils/records/quoteOptions';
import { pressAction } from '../support/projectActions';
import { createMapleRecords } from '../support/projectRecords';
import { getLastPdfText } from '../support/readDocument';
import { chooseOption, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const PROJECT_PATH = 'project/maple';
const PREVIEW_PATH = 'project/maple/quote';
const WARNING = /than the quote you sent/;

/** Opens the sample project, sent at $2,348.13 with $18.50 bags, while the price book has $20 bags. */
function openSentQuote(path: string, changes: Partial<Project> = {}, sentTotalCents = 234_813) {
  const quote = { ...DEFAULT_QUOTE_OPTIONS, number: '1001', issuedOn: '2027-01-10', sentTotalCents };
  const records = {
    ...createMapleRecords({ status: 'quoted', quote, ...changes }),
    'prices/cellulose': { ...SAMPLE_PRICES[0], priceDollars: 20 },
  };
  return renderApp({ path, records });
}

/** Without the $2 of depth markers, the sent total is $1,876.50 × 1.25 = $2,345.63. */
function openQuoteSentWithUnpricedMarkers(status: Project['status']) {
  const [attic] = createSampleProject().calculations;
  const [bags, markers] = attic.lineItems;
  const calculations = [{ ...attic, lineItems: [bags, { ...markers, unitPriceDollars: null }] }];
  return openSentQuote(PROJECT_PATH, { calculations, status }, 234_563);
}

async function resaveCalculation() {
  await pressControl(/^Attic blown-in/);
  await pressAction('Save changes');
}

function expectSentTotal(total: string) {
  expect(screen.getByTestId('project-total')).toHaveTextContent(total);
  expect(screen.queryByText(WARNING)).toBeNull();
}

describe('the total stays as sent', () => {
  test('after a price book edit and a restart, the PDF is identical', async () => {
    const services = await renderApp({ path: PREVIEW_PATH, records: createMapleRecords() });
    await pressControl('Share PDF');
    const sentText = getLastPdfText(services);
    await restartApp(services, 'price-book');
    await pressControl(/^Cellulose/);
    typeText('Price', '20');
    await pressControl('Save price');
    await restartApp(services, PREVIEW_PATH);

    expect(services.storage.readRecord('prices/cellulose').priceDollars).toBe(20);
    expect(getLastPdfText(services)).toBe(sentText);
  });

  test('when the price book has a price for an unpriced line', async () => {
    await openQuoteSentWithUnpricedMarkers('quoted');
    typeText('Actual cost', '2000');
    expectSentTotal('$2,345.63');
  });

  test('after reopening and saving a calculation', async () => {
    await openSentQuote(PROJECT_PATH);
    await resaveCalculation();
    expectSentTotal('$2,348.13');
  });

  test('after undoing the deletion of a calculation', async () => {
    await openSentQuote(PROJECT_PATH);
    await pressControl(/Attic blown-in$/);
    await pressControl('Delete');
    await pressControl('Undo');
    expectSentTotal('$2,348.13');
  });

  test('after undoing "Update prices"', async () => {
    await openSentQuote(PROJECT_PATH);
    await pressControl('Update prices');
    await pressControl('Use new prices');
    await pressControl('Undo');
    expectSentTotal('$2,348.13');
  });
});

describe('a changed total shows a warning', () => {
  test('after "Update prices": $2,477.50 − $2,348.13', async () => {
    await openSentQuote(PROJECT_PATH);
    await pressControl('Update prices');
    await pressControl('Use new prices');
    expect(screen.getByText('$129.37 more than the quote you sent')).toBeOnTheScreen();
  });

  test('after saving a calculation prices its unpriced line: $2 × 1.25', async () => {
    await openQuoteSentWithUnpricedMarkers('quoted');
    await resaveCalculation();
    expect(screen.getByText('$2.50 more than the quote you sent')).toBeOnTheScreen();
  });

  test('after a project set back to draft takes a price: $2 × 1.25', async () => {
    await openQuoteSentWithUnpricedMarkers('draft');
    typeText('Actual cost', '2000');
    expect(screen.getByText('$2.50 more than the quote you sent')).toBeOnTheScreen();
  });

  test('after removing the markup of $469.63', async () => {
    await openSentQuote(PROJECT_PATH, { markupPct: 0 });
    expect(screen.getByText('$469.63 less than the quote you sent')).toBeOnTheScreen();
  });
});

describe('a changed scope with the same total', () => {
  async function shareAndChangeTerms() {
    const services = await renderApp({ path: PREVIEW_PATH, records: createMapleRecords() });
    await pressControl('Share PDF');
    await restartApp(services, 'project/maple/quote/edit');
    typeText('Terms', 'Cash only');
    return services;
  }

  test('shows a warning on the project', async () => {
    await restartApp(await shareAndChangeTerms(), PROJECT_PATH);
    expect(screen.getByText('Changed since you sent the quote')).toBeOnTheScreen();
  });

  test('loses its warning when the quote is shared again', async () => {
    await restartApp(await shareAndChangeTerms(), PREVIEW_PATH);
    await pressControl('Share PDF');
    expect(screen.queryByText('Changed since sent')).toBeNull();
  });

  test('gets its warning back when that share is undone', async () => {
    await restartApp(await shareAndChangeTerms(), PREVIEW_PATH);
    await pressControl('Share PDF');
    await pressControl('Undo');
    expect(screen.getByText('Changed since sent')).toBeOnTheScreen();
  });
});

test('saving a calculation unchanged does not change the sent scope', async () => {
  const services = await renderApp({ path: PREVIEW_PATH, records: createMapleRecords() });
  await pressControl('Share PDF');
  await restartApp(services, PROJECT_PATH);
  await resaveCalculation();
  expect(screen.queryByText('Changed since you sent the quote')).toBeNull();
});

test('a quote sent as "Prices only" reopens without markup while the default layout shows it', async () => {
  const services = await renderApp({ path: PREVIEW_PATH, records: createMapleRecords() });
  await chooseOption('Prices only');
  await pressControl('Share PDF');
  await restartApp(services, 'project/sunroom/quote');
  await chooseOption('Show markup');
  await restartApp(services, PREVIEW_PATH);

  expect(services.storage.readRecord('businessProfile').quoteLayout).toBe('show-markup');
  expect(getLastPdfText(services)).not.toContain('Markup');
});

describe('sharing a changed quote', () => {
  test('removes the warning', async () => {
    await openSentQuote(PREVIEW_PATH, { markupPct: 0 });
    await pressControl('Share PDF');
    expect(screen.queryByText(/^Sent at/)).toBeNull();
  });

  test('Undo restores the previous sent total', async () => {
    await openSentQuote(PREVIEW_PATH, { markupPct: 0 });
    await pressControl('Share PDF');
    await pressControl('Undo');
    expect(screen.getByText('Sent at $2,348.13')).toBeOnTheScreen();
  });
});
