import { fireEvent, screen, within } from '@testing-library/react-native';
import { createSampleRecords, SAMPLE_DATE } from '../../dev/samples/sampleRecords';
import { createProject } from '../../src/utils/records/project';
import { pressBack } from '../support/projectActions';
import { createCalculations, createFreeLimitRecords, createMapleRecords } from '../support/projectRecords';
import {
  advanceTime,
  chooseOption,
  getInput,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const getTotal = () => screen.getByTestId('project-total');
const openMaple = (records = createSampleRecords()) => renderApp({ path: 'project/maple', records });

describe('acceptance checks', () => {
  test('11. Current job: Home shows the name and running total of the project set as current', async () => {
    await openMaple({ ...createSampleRecords(), currentJob: { projectId: 'sunroom' } });
    await pressControl('Set as current job');
    await pressBack();

    const card = within(screen.getByTestId('current-job'));
    expect(card.getByText('Maple Street attic')).toBeOnTheScreen();
    expect(card.getByText('$2,348.13')).toBeOnTheScreen();
    expect(card.getByText('1 calculation')).toBeOnTheScreen();
  });
});

describe('creating a project', () => {
  async function startProject() {
    const services = await renderApp();
    await pressControl(/^Start a project/);
    return services;
  }

  test('stores the trimmed details, and Home shows it after a restart', async () => {
    const services = await startProject();
    typeText('Project name', ' Oak Lane ');
    typeText('Customer', 'Sample Customer');
    await pressControl('Create project');
    await restartApp(services);
    expect(services.storage.readCollection('projects')).toMatchObject([
      { name: 'Oak Lane', customerName: 'Sample Customer' },
    ]);
    expect(screen.getByTestId('current-job')).toHaveTextContent(/Oak Lane/);
  });

  test.each([
    ['Project name', ' ', 'Type a name'],
    ['Project name', 'x'.repeat(201), 'Use 200 characters or fewer'],
    ['Notes', 'x'.repeat(10_001), 'Use 10,000 characters or fewer'],
  ])('refuses an invalid %s (case %#)', async (label, text, expectedMessage) => {
    const services = await startProject();
    typeText('Project name', 'Oak Lane');
    typeText(label, text);
    await pressControl('Create project');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.storage.readCollection('projects')).toEqual([]);
  });

  test('asks before discarding typed text', async () => {
    await startProject();
    typeText('Project name', 'Oak Lane');
    await pressBack();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the free limit', () => {
  test('New project shows the upgrade prompt', async () => {
    await renderApp({ records: createFreeLimitRecords() });
    await pressControl('New project');
    expect(screen.getByText('Upgrade to Pro')).toBeOnTheScreen();
  });

  test('a linked editor keeps its text behind the upgrade prompt', async () => {
    const services = await renderApp({ path: 'project-editor', records: createFreeLimitRecords() });
    typeText('Project name', 'Oak Lane');
    await pressControl('Create project');
    await pressControl('Not now');
    expect(getInput('Project name').props.value).toBe('Oak Lane');
    expect(services.storage.readCollection('projects')).toHaveLength(3);
  });

  test('Duplicate shows the upgrade prompt', async () => {
    await openMaple(createFreeLimitRecords());
    await pressControl('Project options');
    await pressControl(/Duplicate project/);
    expect(screen.getByText('Upgrade to Pro')).toBeOnTheScreen();
  });

  test('a fourth project stays listed without Pro', async () => {
    const records = { ...createFreeLimitRecords(), 'projects/oak': createProject('oak', 'Oak Lane', SAMPLE_DATE) };
    await renderApp({ path: 'projects', records });
    expect(screen.getAllByRole('button', { name: /\d calculation/ })).toHaveLength(4);
  });
});

describe('the projects list', () => {
  test('search matches the customer', async () => {
    await renderApp({ path: 'projects', records: createSampleRecords() });
    typeText('Search projects', 'sample cust');
    expect(screen.getByRole('button', { name: /\d calculation/ })).toHaveTextContent(/Maple Street attic/);
  });

  test('the status filter leaves that status', async () => {
    await renderApp({ path: 'projects', records: createSampleRecords() });
    await chooseOption('Won');
    expect(screen.getByRole('button', { name: /\d calculation/ })).toHaveTextContent(/Lakeside sunroom/);
  });
});

describe('a project', () => {
  test('a link to a missing one says so', async () => {
    await renderApp({ path: 'project/gone' });
    expect(screen.getByText('Project not found')).toBeOnTheScreen();
  });

  test('its status changes', async () => {
    const services = await openMaple();
    await pressControl('Status: Draft');
    await chooseOption(/^Quoted/);
    await advanceTime();
    expect(services.storage.readRecord('projects/maple').status).toBe('quoted');
  });

  test('is renamed', async () => {
    const services = await openMaple();
    await pressControl('Project options');
    await pressControl('Rename or edit details');
    typeText('Project name', 'Maple Street');
    await pressControl('Save changes');
    expect(services.storage.readRecord('projects/maple').name).toBe('Maple Street');
  });

  test('Undo restores a deleted one as the current job', async () => {
    const services = await openMaple();
    await pressControl('Project options');
    await pressControl('Delete project');
    expect(services.storage.readRecord('projects/maple')).toBeUndefined();
    await pressControl('Undo');
    expect(screen.getByTestId('current-job')).toHaveTextContent(/Maple Street attic/);
  });
});

describe('calculations', () => {
  async function chooseCalculationAction(name: string, records = createSampleRecords(), label = 'Attic blown-in') {
    await openMaple(records);
    await pressControl(`Options for ${label}`);
    await pressControl(name);
  }

  test('a duplicate adds its materials: (2 × $1,278.50 + $600) × 1.25 = $3,946.25', async () => {
    await chooseCalculationAction('Duplicate');
    expect(getTotal()).toHaveTextContent('$3,946.25');
  });

  test('Delete leaves $600 × 1.25 = $750, and Undo restores $2,348.13', async () => {
    await chooseCalculationAction('Delete');
    expect(getTotal()).toHaveTextContent('$750.00');
    await pressControl('Undo');
    expect(getTotal()).toHaveTextContent('$2,348.13');
  });

  test('Rename changes the row', async () => {
    await chooseCalculationAction('Rename');
    await advanceTime();
    typeText('Label', 'Main attic');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: /^Main attic/ })).toBeOnTheScreen();
  });

  test('a 201st is refused with the reason', async () => {
    await openMaple(createMapleRecords({ calculations: createCalculations(200) }));
    fireEvent.press(screen.getByLabelText('Add a calculation'));
    expect(screen.getByText(/holds up to 200 calculations/)).toBeOnTheScreen();
  });
});

describe('labor and other costs', () => {
  const openEmptyLabor = () => openMaple(createMapleRecords({ laborLines: [], markupPct: 0 }));

  test('labor by the job’s bags: $1,278.50 + 69 × $4 × 1.5 = $1,692.50', async () => {
    await openEmptyLabor();
    await pressControl('Add labor');
    await chooseOption('Bag');
    await pressControl('Use 69 bags from Attic blown-in');
    typeText('Rate per bag', '4');
    await chooseOption('1.5');
    await pressControl('Save');
    expect(getTotal()).toHaveTextContent('$1,692.50');
  });

  test('labor without a rate names the field', async () => {
    await openEmptyLabor();
    await pressControl('Add labor');
    await pressControl('Use 1,000 sq ft from Attic blown-in');
    await pressControl('Save');
    expect(screen.getByText('Enter rate')).toBeOnTheScreen();
  });

  test('an edited rate replaces the line: ($1,278.50 + 1,000 × $1 × 1.2) × 1.25 = $3,098.13', async () => {
    await openMaple();
    await pressControl(/^Blow attic/);
    typeText('Rate', '1');
    await pressControl('Save');
    expect(getTotal()).toHaveTextContent('$3,098.13');
  });

  test('Undo restores a deleted line', async () => {
    await openMaple();
    await pressControl(/^Blow attic/);
    await pressControl('Delete line');
    expect(screen.queryByRole('button', { name: /^Blow attic/ })).toBeNull();
    await pressControl('Undo');
    expect(getTotal()).toHaveTextContent('$2,348.13');
  });

  test('a custom line: $1,278.50 + 2 × $75 = $1,428.50', async () => {
    await openEmptyLabor();
    await pressControl('Add other cost');
    typeText('Quantity', '2');
    typeText('Cost per unit', '$75');
    await pressControl('Save');
    expect(getTotal()).toHaveTextContent('$1,428.50');
  });

  test('a dismissed sheet keeps its text', async () => {
    await openEmptyLabor();
    await pressControl('Add other cost');
    typeText('Description', 'Blower rental');
    await pressControl('Dismiss');
    await pressControl('Add other cost');
    expect(getInput('Description').props.value).toBe('Blower rental');
  });
});

describe('markup, margin and variance', () => {
  test('a markup of 100% is a margin of 50%', async () => {
    await openMaple();
    typeText('Markup', '100');
    expect(getInput('Margin').props.value).toBe('50');
  });

  test('a margin of 30% prices $1,878.50 at ÷ 0.7 = $2,683.57', async () => {
    await openMaple();
    typeText('Margin', '30');
    expect(getTotal()).toHaveTextContent('$2,683.57');
  });

  test('typing a margin of 150% key by key leaves the markup at 25%', async () => {
    await openMaple();
    fireEvent(getInput('Margin'), 'focus');
    ['1', '15', '150'].forEach(text => fireEvent.changeText(getInput('Margin'), text));
    fireEvent(getInput('Margin'), 'blur');
    expect(screen.getByText('Type 90% or less')).toBeOnTheScreen();
    expect(getInput('Markup').props.value).toBe('25');
  });

  test('$2,000 spent on $1,878.50 is $121.50 over, a margin of 348.13 ÷ 2,348.13 = 14.83%', async () => {
    await openMaple();
    typeText('Actual cost', '2,000');
    const variance = within(screen.getByTestId('project-variance'));
    expect(variance.getByText('$121.50 over')).toBeOnTheScreen();
    expect(variance.getByText('20%')).toBeOnTheScreen();
    expect(variance.getByText('14.83%')).toBeOnTheScreen();
  });
});
