import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSampleProject } from '../../dev/samples/sampleRecords';
import type { Records } from '../../dev/samples/toStorageEntries';
import { EMPTY_BUSINESS_PROFILE } from '../../src/utils/records/businessProfile';
import type { Project } from '../../src/utils/records/project';
import { DEFAULT_QUOTE_OPTIONS } from '../../src/utils/records/quoteOptions';
import { createFakeServices, type FakeServices } from '../support/createFakeServices';
import { pressAction, pressBack } from '../support/projectActions';
import { getLastPdfText } from '../support/readDocument';
import {
  advanceTime,
  chooseOption,
  getInput,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const PREVIEW_PATH = 'project/maple/quote';
const EDITOR_PATH = 'project/maple/quote/edit';

function openSample(path: string, changes: Partial<Project> = {}, records: Records = {}) {
  return renderApp({ path, records: { 'projects/maple': createSampleProject(changes), ...records } });
}

async function readProject(services: FakeServices): Promise<Project> {
  await advanceTime();
  await advanceTime();
  return services.storage.readRecord('projects/maple');
}

describe('acceptance checks', () => {
  test('7. Offline use: creating a project, adding a calculation and exporting a PDF all succeed', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    const services = createFakeServices();
    Object.assign(services.switches, { billing: 'offline', ad: 'fails' });
    await renderApp({ services });

    await pressControl('New project');
    typeText('Project name', 'Maple Street');
    await pressControl('Create project');
    await pressControl('Add a calculation');
    await pressControl(/Attic blown-in/);
    await chooseOption('Total area');
    typeText('Total area', '1000');
    await pressAction('Save to project');
    await pressControl('Save');
    await pressControl('View');
    await pressControl('Export PDF');
    await pressControl('Share PDF');
    await pressControl('Share anyway');

    expect(getLastPdfText(services)).toContain('Cellulose, 25 lb bag 69 bags');
    expect(services.share.shareFile).toHaveBeenCalledWith(
      'file:///cache/Quote 1001 Maple Street.pdf',
      'application/pdf',
    );
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('preview', () => {
  test('Home, Project Detail and the PDF agree on ($2,348.13 − $348.13) + 5% = $2,100.00', async () => {
    const quote = { ...DEFAULT_QUOTE_OPTIONS, discountCents: 34_813, taxPct: 5 };
    const services = await openSample('', { quote }, { currentJob: { projectId: 'maple' } });
    expect(screen.getByText('$2,100.00')).toBeOnTheScreen();
    await pressControl(/Maple Street attic/);
    expect(screen.getAllByText('$2,100.00')[0]).toBeOnTheScreen();
    await pressControl('Export PDF');
    expect(getLastPdfText(services)).toContain('Sales tax (5%) $100.00 Total $2,100.00');
  });

  test('shows markup by default', async () => {
    expect(getLastPdfText(await openSample(PREVIEW_PATH))).toContain('Markup (25%) $469.63');
  });

  test('"Prices only" is remembered after a restart', async () => {
    const services = await openSample(PREVIEW_PATH);
    await chooseOption('Prices only');
    services.pdf.createPdf.mockClear();
    await restartApp(services, PREVIEW_PATH);
    expect(getLastPdfText(services)).not.toContain('Markup');
  });

  test('the previous PDF cannot be shared while the new layout is being made', async () => {
    const services = await openSample(PREVIEW_PATH);
    services.pdf.createPdf.mockReturnValue(new Promise(() => undefined));
    await chooseOption('Prices only');
    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  test('HTML in a customer’s name stays text', async () => {
    const services = await openSample(EDITOR_PATH);
    typeText('Customer name', '<img src=x> & Sons');
    await pressControl('Preview');
    expect(getLastPdfText(services)).toContain('Prepared for &lt;img src=x&gt; &amp; Sons');
  });

  test('a project without lines makes no PDF', async () => {
    const services = await openSample(PREVIEW_PATH, { calculations: [], laborLines: [] });
    expect(screen.getByText('Nothing to quote yet')).toBeOnTheScreen();
    expect(services.pdf.createPdf).not.toHaveBeenCalled();
  });

  test('a link to a deleted project says so', async () => {
    await renderApp({ path: PREVIEW_PATH });
    expect(screen.getByText('Project not found')).toBeOnTheScreen();
  });

  test('a failed PDF offers Retry', async () => {
    const services = createFakeServices({ 'projects/maple': createSampleProject() });
    services.pdf.createPdf.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
    await renderApp({ services, path: PREVIEW_PATH });
    expect(screen.getByText('The PDF could not be made')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('a PDF that cannot be shown offers Retry', async () => {
    const services = await openSample(PREVIEW_PATH);
    act(() => screen.UNSAFE_getByType(services.pdf.PdfView).props.onError());
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('stores the number and date, and moves a draft to quoted', async () => {
    const services = await openSample(PREVIEW_PATH);
    await pressControl('Share PDF');
    expect(await readProject(services)).toMatchObject({
      status: 'quoted',
      quote: { number: '1001', issuedOn: '2027-01-10' },
    });
  });

  test('continues from the last number issued', async () => {
    const businessProfile = { ...EMPTY_BUSINESS_PROFILE, lastQuoteNumber: '2027-009' };
    const services = await openSample(PREVIEW_PATH, {}, { businessProfile });
    await pressControl('Share PDF');
    expect((await readProject(services)).quote.number).toBe('2027-010');
    expect(services.storage.readRecord('businessProfile').lastQuoteNumber).toBe('2027-010');
  });

  test('Undo restores the draft', async () => {
    const services = await openSample(PREVIEW_PATH);
    await pressControl('Share PDF');
    await pressControl('Undo');
    expect(await readProject(services)).toEqual(createSampleProject());
  });

  test('a cancelled share changes nothing', async () => {
    const services = await openSample(PREVIEW_PATH);
    services.share.shareFile.mockResolvedValue('cancelled');
    await pressControl('Share PDF');
    expect(await readProject(services)).toEqual(createSampleProject());
  });

  test('a failed share leaves the draft and offers Retry', async () => {
    const services = await openSample(PREVIEW_PATH);
    services.share.shareFile.mockRejectedValueOnce(new Error('activityError'));
    await pressControl('Share PDF');
    expect(screen.getByText('The PDF could not be shared')).toBeOnTheScreen();
    expect((await readProject(services)).status).toBe('draft');
    await pressControl('Retry');
    expect((await readProject(services)).status).toBe('quoted');
  });

  test('unpriced lines are named first', async () => {
    const [attic] = createSampleProject().calculations;
    const lineItems = attic.lineItems.map(line => ({ ...line, unitPriceDollars: null }));
    const services = await openSample(PREVIEW_PATH, { calculations: [{ ...attic, lineItems }] });
    await pressControl('Share PDF');
    expect(screen.getByText(/Cellulose, 25 lb bag\s+• +Depth marker/)).toBeOnTheScreen();
    expect(services.share.shareFile).not.toHaveBeenCalled();
  });

  test('a calculation on hold is pointed out first', async () => {
    const [attic] = createSampleProject().calculations;
    await openSample(PREVIEW_PATH, {
      calculations: [],
      blockedCalculations: [{ ...attic, hazardAnswers: { vermiculite: 'yes' } }],
    });
    await pressControl('Share PDF');
    expect(screen.getByText('1 calculation is on hold')).toBeOnTheScreen();
  });

  test('an expired quote can be dated today', async () => {
    const services = await openSample(PREVIEW_PATH, {
      quote: { ...DEFAULT_QUOTE_OPTIONS, number: '7', issuedOn: '2026-11-01' },
    });
    await pressControl('Share PDF');
    await pressControl('Change the date');
    await pressControl('Date it today');
    await pressControl('Preview');
    expect(getLastPdfText(services)).toContain('Jan 10, 2027 Valid until Feb 9, 2027');
  });
});

describe('editor', () => {
  test('saves every field as it is typed', async () => {
    const services = await openSample(EDITOR_PATH);
    typeText('Job address', '9 Elm Road');
    typeText('Discount', '48.13');
    typeText('Sales tax', '8.875');
    await chooseOption('I do, on materials');
    typeText('Deposit', '30');
    typeText('Quote number', 'A-17');
    typeText('Days valid', '14');
    typeText('Terms', 'Net 30');
    await pressControl('Signature lines', 'switch');

    expect(await readProject(services)).toMatchObject({
      jobAddress: '9 Elm Road',
      quote: {
        discountCents: 4813,
        taxPct: 8.875,
        taxMode: 'material-cost',
        depositPct: 30,
        number: 'A-17',
        validDays: 14,
        terms: 'Net 30',
        hasSignatureLines: false,
      },
    });
  });

  test('shows a stored tax of 8.875% unrounded', async () => {
    await openSample(EDITOR_PATH, { quote: { ...DEFAULT_QUOTE_OPTIONS, taxPct: 8.875 } });
    expect(getInput('Sales tax')).toHaveDisplayValue('8.875');
  });

  test('a deposit typed through 15 to 150 stores neither', async () => {
    const services = await openSample(EDITOR_PATH);
    typeText('Deposit', '15');
    await advanceTime();
    typeText('Deposit', '150');
    expect((await readProject(services)).quote.depositPct).toBe(0);
  });

  test('going back with an invalid field asks first', async () => {
    await openSample(EDITOR_PATH);
    typeText('Deposit', '150');
    await pressBack();
    expect(screen.getByText('Deposit is not saved')).toBeOnTheScreen();
  });

  test('going back right after typing saves the text', async () => {
    const services = await openSample(EDITOR_PATH);
    typeText('Terms', 'Net 30');
    await pressBack();
    expect((await readProject(services)).quote.terms).toBe('Net 30');
  });

  test('a discount above the price blocks the preview', async () => {
    await openSample(EDITOR_PATH);
    typeText('Discount', '2348.14');
    expect(screen.getByText('The discount is more than the price, $2,348.13')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  test('an edit after sharing keeps the number that sharing assigned', async () => {
    const services = await openSample(EDITOR_PATH);
    typeText('Quote number', '');
    await pressControl('Preview');
    await pressControl('Share PDF');
    await pressControl('Edit quote');
    typeText('Deposit', '10');
    expect((await readProject(services)).quote).toMatchObject({ number: '1001', depositPct: 10 });
  });

  test('makes no PDF while it covers the preview', async () => {
    const services = await openSample(PREVIEW_PATH);
    await pressControl('Edit quote');
    fireEvent.changeText(getInput('Terms'), 'Net 30');
    await advanceTime();
    expect(services.pdf.createPdf).toHaveBeenCalledTimes(1);
  });

  test('offers the terms of the last quote', async () => {
    const other = createSampleProject({ id: 'other', quote: { ...DEFAULT_QUOTE_OPTIONS, terms: 'Net 30' } });
    await openSample(EDITOR_PATH, {}, { 'projects/other': other });
    await pressControl('Use my last terms');
    expect(getInput('Terms')).toHaveDisplayValue('Net 30');
  });
});
