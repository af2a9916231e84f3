import { screen } from '@testing-library/react-native';
import { createSampleCalculation, createSampleProject } from '../../dev/samples/sampleRecords';
import { DISCLAIMER } from '../../src/utils/data/disclaimer';
import type { SavedCalculation } from '../../src/utils/records/savedCalculation';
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

const RECORD_PATH = 'project/maple/installation';
/** Generic cellulose: its depth is R ÷ R per inch. */
const ATTIC = createSampleProject().calculations[0];
/** 2 slopes × 20 ft × 12 ft of R-30 batts, whose label says 8¼ in. */
const CEILING = createSampleCalculation('ceiling', 'cathedral-ceiling', {
  ridgeLengthFt: 20,
  slopeLengthFt: 12,
  targetR: 30,
});

const FOIL = createSampleCalculation('foil', 'radiant-barrier', { area: [{ lengthFt: 40, widthFt: 25 }] });

function openRecord(...calculations: SavedCalculation[]) {
  return renderApp({ path: RECORD_PATH, records: { 'projects/maple': createSampleProject({ calculations }) } });
}

function typeAtticLabel() {
  typeText('R-value', '49');
  typeText('Installed thickness', '15.2');
  typeText('Settled thickness', '13.7');
}

test('label figures and the area print without typing', async () => {
  const services = await openRecord(CEILING);
  await pressControl('Preview');
  expect(getLastPdfText(services)).toContain('480 sq ft 8.25 in — R-30');
});

test('calculated figures start empty and block the PDF', async () => {
  const services = await openRecord(ATTIC);
  await pressControl('Preview');
  expect(screen.getAllByText('Type a value')).toHaveLength(3);
  expect(services.pdf.createPdf).not.toHaveBeenCalled();
});

test('loose fill prints the typed figures and the calculated bags', async () => {
  const services = await openRecord(ATTIC);
  typeAtticLabel();
  await pressControl('Preview');
  expect(getLastPdfText(services)).toContain('1,000 sq ft 15.2 in 13.7 in R-49 69');
});

test('prints the bags actually used', async () => {
  const services = await openRecord(ATTIC);
  typeAtticLabel();
  typeText('Bags used', '72');
  await pressControl('Preview');
  expect(getLastPdfText(services)).toContain('R-49 72');
});

test('66 of 69 bags gives a warning', async () => {
  await openRecord(ATTIC);
  typeText('Bags used', '66');
  expect(screen.getByText('3 bags fewer than calculated')).toBeOnTheScreen();
});

test('a settled thickness above the installed thickness is an error', async () => {
  await openRecord(ATTIC);
  typeAtticLabel();
  typeText('Settled thickness', '16');
  expect(screen.getByText('It cannot be more than the installed thickness')).toBeOnTheScreen();
});

test('a part that is turned off needs no figures and is not printed', async () => {
  const services = await openRecord(CEILING, ATTIC);
  await pressControl('Installed', 'switch');
  await pressControl('Preview');
  expect(getLastPdfText(services)).not.toContain('Cellulose');
});

describe('foil', () => {
  test('a plain radiant barrier prints with no R-value', async () => {
    const services = await openRecord(FOIL);
    await pressControl('Preview');
    expect(getLastPdfText(services)).toContain('Underside of the roof Radiant barrier — — — None claimed');
  });

  test('reflective insulation prints its air spaces, direction of heat flow and R-value', async () => {
    const services = await openRecord(FOIL);
    await pressControl('Sold with an R-value', 'switch');
    typeText('R-value', '7.1');
    await chooseOption('Down');
    typeText('Air space thickness', '3/4');
    await pressControl(/Add air space/);
    typeText('Air space thickness', '2-3/4', 1);
    await pressControl('Preview');
    expect(getLastPdfText(services)).toContain('Radiant barrier 2 ¾ in 2¾ in Down R-7.1');
  });

  test('an R-value without its air spaces blocks the PDF', async () => {
    const services = await openRecord(FOIL);
    await pressControl('Sold with an R-value', 'switch');
    typeText('R-value', '7.1');
    await chooseOption('Down');
    await pressControl('Preview');
    expect(services.pdf.createPdf).not.toHaveBeenCalled();
  });

  test('foil that is turned off is not printed', async () => {
    const services = await openRecord(CEILING, FOIL);
    await pressControl('Installed', 'switch');
    await pressControl('Preview');
    expect(getLastPdfText(services)).not.toContain('Radiant barrier');
  });
});

test('has a signature line and the disclaimer', async () => {
  const services = await openRecord(CEILING);
  await pressControl('Preview');
  expect(getLastPdfText(services)).toContain(`Installer signature Date Printed name and company ${DISCLAIMER}`);
});

test('typed figures survive a restart', async () => {
  const services = await openRecord(ATTIC);
  typeAtticLabel();
  await restartApp(services, RECORD_PATH);
  expect(getInput('Installed thickness')).toHaveDisplayValue('15.2');
});

test('figures typed for one product do not apply after the calculation changes to another', async () => {
  const services = await openRecord(ATTIC);
  typeAtticLabel();
  await restartApp(services);
  screen.unmount();
  const project = services.storage.readRecord('projects/maple');
  project.calculations[0].installations[0].product = 'Fiberglass';
  await renderApp({ path: RECORD_PATH, records: { 'projects/maple': project } });
  expect(getInput('Installed thickness')).toHaveDisplayValue('');
});

test('a shared record keeps its date', async () => {
  const services = await openRecord(CEILING);
  await pressControl('Preview');
  await pressControl('Share PDF');
  await advanceTime();
  services.clock.getNow.mockReturnValue(new Date('2027-03-01T15:00:00Z'));
  await restartApp(services, RECORD_PATH);
  expect(getInput('Date installed')).toHaveDisplayValue('01/10/2027');
});

test('a project without insulation has an empty state', async () => {
  await openRecord();
  expect(screen.getByText('No insulation to record')).toBeOnTheScreen();
});
