import { screen } from '@testing-library/react-native';
import { createSampleProject } from '../../dev/samples/sampleRecords';
import { SAMPLE_BUSINESS } from '../support/documentSamples';
import { getLastPdfText } from '../support/readDocument';
import { getInput, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const PROFILE_PATH = 'business-profile';
const QUOTE_PATH = 'project/maple/quote';
const FREE_RECORDS = { 'projects/maple': createSampleProject() };
const PRO_RECORDS = { ...FREE_RECORDS, entitlement: { noAds: true, pro: true } };

describe('without Pro', () => {
  test('the profile is locked behind the upgrade prompt', async () => {
    await renderApp({ path: PROFILE_PATH });
    expect(screen.queryByLabelText('Business name')).toBeNull();
    await pressControl('Unlock with Pro');
    expect(screen.getByText('Upgrade to Pro')).toBeOnTheScreen();
  });

  test('a stored profile stays off the quote', async () => {
    const services = await renderApp({
      path: QUOTE_PATH,
      records: { ...FREE_RECORDS, businessProfile: SAMPLE_BUSINESS },
    });
    expect(services.pdf.createPdf).toHaveBeenCalledWith(
      expect.not.stringMatching(/Northfield|<img/),
      expect.anything(),
    );
  });
});

describe('with Pro', () => {
  test('a stored profile puts its name and logo on the quote', async () => {
    const services = await renderApp({
      path: QUOTE_PATH,
      records: { ...PRO_RECORDS, businessProfile: SAMPLE_BUSINESS },
    });
    expect(services.pdf.createPdf).toHaveBeenCalledWith(expect.stringMatching(/<img[^]*Northfield/), expect.anything());
  });

  test('typed details head the quote after a restart', async () => {
    const services = await renderApp({ path: PROFILE_PATH, records: PRO_RECORDS });
    typeText('Business name', 'Acme Insulation');
    typeText('Phone', '555-0100');
    typeText('License number', 'BC-1');
    await restartApp(services, QUOTE_PATH);
    expect(getLastPdfText(services)).toMatch(/^Acme Insulation 555-0100 License BC-1 Quote/);
  });

  test('a picked logo heads the quote', async () => {
    const services = await renderApp({ path: PROFILE_PATH, records: PRO_RECORDS });
    services.imagePicker.pickLogo.mockResolvedValue(SAMPLE_BUSINESS.logoDataUri);
    await pressControl('Add logo');
    await restartApp(services, QUOTE_PATH);
    expect(services.pdf.createPdf.mock.lastCall?.[0]).toContain(`src="${SAMPLE_BUSINESS.logoDataUri}"`);
  });

  test('cancelling the picker keeps the logo', async () => {
    await renderApp({ path: PROFILE_PATH, records: { ...PRO_RECORDS, businessProfile: SAMPLE_BUSINESS } });
    await pressControl('Change logo');
    expect(screen.getByLabelText('Your logo')).toBeOnTheScreen();
  });

  test('a removed logo returns with Undo', async () => {
    await renderApp({ path: PROFILE_PATH, records: { ...PRO_RECORDS, businessProfile: SAMPLE_BUSINESS } });
    await pressControl('Remove logo');
    expect(screen.queryByLabelText('Your logo')).toBeNull();
    await pressControl('Undo');
    expect(screen.getByLabelText('Your logo')).toBeOnTheScreen();
  });

  test('a picture that cannot be read says so', async () => {
    const services = await renderApp({ path: PROFILE_PATH, records: PRO_RECORDS });
    services.imagePicker.pickLogo.mockRejectedValue(new Error('others'));
    await pressControl('Add logo');
    expect(screen.getByText('That picture could not be used')).toBeOnTheScreen();
  });

  test('a name of 201 characters is refused', async () => {
    await renderApp({ path: PROFILE_PATH, records: PRO_RECORDS });
    typeText('Business name', 'a'.repeat(201));
    expect(screen.getByText('Use 200 characters or fewer')).toBeOnTheScreen();
    expect(getInput('Business name')).toHaveDisplayValue('');
  });
});
