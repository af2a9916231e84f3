import { screen, within } from '@testing-library/react-native';
import { DEFAULT_SETTINGS } from '../../src/utils/records/settings';
import { chooseOption, getInput, pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const TOOL_PATH = 'calculator/climate-zone';

const getMinimum = () => within(screen.getByTestId('code-minimum'));
const createZoneRecords = (zone: string, codeEdition = 2021) => ({
  settings: { ...DEFAULT_SETTINGS, zone, codeEdition },
});

async function chooseCounty(stateName: string, countyName: string) {
  await pressControl(/State and county/);
  typeText('Search states', stateName);
  await pressControl(stateName);
  typeText('Search counties', countyName);
  await pressControl(new RegExp(`^${countyName}`));
}

async function chooseEdition(edition: number) {
  await pressControl(/Code edition/);
  await chooseOption(`${edition} IECC`, 'Code edition');
}

async function openLookupFromAttic(records = {}) {
  await renderApp({ path: 'calculator/attic-blown-in', records });
  await chooseOption('Total area');
  typeText('Total area', '1000');
  await pressControl('Look up my zone');
}

describe('the round trip from a calculator', () => {
  test('the attic keeps its area, takes R-60 and meets the code: 1,000 ÷ 11.7 is 86 bags', async () => {
    await openLookupFromAttic();
    await pressControl(/Climate zone/);
    await chooseOption(/Zone 5A/);
    await pressControl('Use as target');

    expect(getInput('Total area').props.value).toBe('1000');
    expect(screen.getByTestId('result-summary')).toHaveTextContent(/^86 bags.*Meets zone 5, 2021 IECC/);
  });

  test('a cathedral ceiling with R-30 meets the R-30 of zone 1', async () => {
    await renderApp({ path: 'calculator/cathedral-ceiling', records: createZoneRecords('1A') });
    typeText('Room length', '20');
    typeText('Slope length', '12');
    await pressControl('Look up my zone');
    await pressControl('Use as target');

    expect(screen.getByTestId('result-summary')).toHaveTextContent(/Reaches your R-30 target.*Meets zone 1, 2021 IECC/);
  });

  test('the ENERGY STAR level can be the target: R-60 where the 2009 code asks for R-38', async () => {
    await openLookupFromAttic(createZoneRecords('5A', 2009));
    await chooseOption(/ENERGY STAR/);
    await pressControl('Use as target');

    expect(screen.getByRole('radio', { name: 'R-60' })).toBeChecked();
  });

  test('no target is offered before a zone is chosen', async () => {
    await openLookupFromAttic();

    expect(screen.getByText('Where is the job?')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use as target' })).toBeNull();
  });

  test('the figure of another assembly is not handed back', async () => {
    await openLookupFromAttic(createZoneRecords('5A'));
    await chooseOption('Floor');

    expect(screen.queryByRole('button', { name: 'Use as target' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Show the attic minimum' })).toBeOnTheScreen();
  });
});

describe('by state and county', () => {
  test('a county that moved in 2021 gives each edition its zone: Wake, NC is 3A, and 4A in 2018', async () => {
    await renderApp({ path: TOOL_PATH });
    await chooseCounty('North Carolina', 'Wake');
    expect(getMinimum().getByText('Attic minimum, zone 3, 2021 IECC')).toBeOnTheScreen();

    await chooseEdition(2018);
    expect(getMinimum().getByText('Attic minimum, zone 4, 2018 IECC')).toBeOnTheScreen();
  });

  test('a county that is not named takes the default of its state: zone 5 in Illinois', async () => {
    await renderApp({ path: TOOL_PATH });
    await pressControl(/State and county/);
    typeText('Search states', 'IL');
    await pressControl('Illinois');
    typeText('Search counties', 'Cook');
    await pressControl(/Any other county/);

    expect(getMinimum().getByText('Attic minimum, zone 5, 2021 IECC')).toBeOnTheScreen();
  });

  test('a zone chosen by hand overrides the county in every edition', async () => {
    await renderApp({ path: TOOL_PATH });
    await chooseCounty('North Carolina', 'Wake');
    await pressControl(/Climate zone/);
    await chooseOption(/Zone 6A/);
    await chooseEdition(2018);

    expect(getMinimum().getByText('Attic minimum, zone 6, 2018 IECC')).toBeOnTheScreen();
  });

  test('the county, zone and edition survive a restart', async () => {
    const services = await renderApp({ path: TOOL_PATH });
    await chooseCounty('North Carolina', 'Wake');
    await chooseEdition(2018);
    await restartApp(services, TOOL_PATH);

    expect(screen.getByText('Wake, NC')).toBeOnTheScreen();
    expect(getMinimum().getByText('Attic minimum, zone 4, 2018 IECC')).toBeOnTheScreen();
  });
});

describe('as a tool', () => {
  test('opens the attic calculator with the target', async () => {
    await renderApp({ path: TOOL_PATH, records: createZoneRecords('2A', 2018) });
    await pressControl('Use as target');

    expect(screen.getByRole('radio', { name: 'R-38' })).toBeChecked();
  });

  test('hands both parts of a wall alternative to the wall calculator', async () => {
    await renderApp({ path: TOOL_PATH, records: createZoneRecords('5A') });
    await chooseOption('Wall');
    await chooseOption(/^R-13 \+ R-10 continuous/);
    await pressControl('Use as target');

    expect(screen.getByRole('radio', { name: 'R-13' })).toBeChecked();
    expect(screen.getByDisplayValue('10')).toBeOnTheScreen();
  });

  test('does not hand a two-part alternative to a calculator with one target', async () => {
    await renderApp({ path: TOOL_PATH, records: createZoneRecords('5A') });
    await chooseOption('Crawl space');
    await chooseOption(/^R-13 \+ R-5 continuous/);

    expect(screen.getByText(/installs one layer/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use as target' })).toBeNull();
  });

  test('a slab opens the rigid foam calculator, which has no target', async () => {
    await renderApp({ path: TOOL_PATH, records: createZoneRecords('5A') });
    await chooseOption('Slab');
    await pressControl('Open calculator');

    expect(screen.getByText('Area to cover')).toBeOnTheScreen();
  });

  test('offers no target where the code asks for none', async () => {
    await renderApp({ path: TOOL_PATH, records: createZoneRecords('1A') });
    await chooseOption('Slab');

    expect(getMinimum().getByText('None')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use as target' })).toBeNull();
  });

  test('an unverified footnote says to confirm it', async () => {
    await renderApp({ path: TOOL_PATH, records: createZoneRecords('5A', 2018) });
    await chooseOption('Basement');

    expect(screen.getByText('Confirm with your code office')).toBeOnTheScreen();
  });
});
