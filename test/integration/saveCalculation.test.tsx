import { screen, within } from '@testing-library/react-native';
import { createSampleProject, createSampleRecords, SAMPLE_PRICES } from '../../dev/samples/sampleRecords';
import { createAreaValue } from '../../src/utils/forms/area';
import type { Project } from '../../src/utils/records/project';
import { addAllCalculationsToList, getItemQuantity } from '../../src/utils/projects/shoppingList';
import type { FakeServices } from '../support/createFakeServices';
import { clearVermiculite, pressAction, pressBack } from '../support/projectActions';
import {
  createAtticDraftRecords,
  createCalculations,
  createClearedCalculation,
  createDraftRecords,
  createFreeLimitRecords,
  createMapleRecords,
} from '../support/projectRecords';
import { advanceTime, chooseOption, getInput, pressControl, renderApp, typeText } from '../support/renderApp';

const ATTIC_PATH = 'calculator/attic-blown-in';
const EMPTY_JOB = { calculations: [], laborLines: [] };

const readMaple = (services: FakeServices): Project => services.storage.readRecord('projects/maple');
const getChain = () => within(screen.getByTestId('result-chain'));
const getListedBagCount = (project: Project) =>
  getItemQuantity(project.shoppingItems.find(({ unit }) => unit === 'bag')!);

function openAtticDraft(records = createMapleRecords(EMPTY_JOB)) {
  return renderApp({ path: ATTIC_PATH, records: { ...records, ...createAtticDraftRecords() } });
}

async function saveWithDefaults() {
  await pressAction('Save to project');
  await pressControl('Save');
}

async function openSavedAttic(records = createSampleRecords()) {
  const services = await renderApp({ path: 'project/maple', records });
  await pressControl(/^Attic blown-in/);
  return services;
}

describe('acceptance checks', () => {
  test('6. Free project limit: with 3 projects, saving to a 4th shows the upgrade prompt', async () => {
    const services = await openAtticDraft(createFreeLimitRecords());
    await pressAction('Save to project');
    await chooseOption(/New project/);
    await pressControl('Save');

    expect(screen.getByText('Upgrade to Pro')).toBeOnTheScreen();
    expect(services.storage.readCollection('projects')).toHaveLength(3);
  });
});

describe('the free limit', () => {
  async function requestFourthProject() {
    const services = await openAtticDraft(createFreeLimitRecords());
    await pressAction('Add to shopping list');
    await chooseOption(/New project/);
    typeText('Project name', 'Oak Lane');
    await pressControl('Save and add');
    return services;
  }

  test('a declined upgrade keeps the result and the typed name', async () => {
    await requestFourthProject();
    await pressControl('Not now');
    expect(getChain().getByText('35 bags')).toBeOnTheScreen();
    await pressAction('Add to shopping list');
    expect(getInput('Project name').props.value).toBe('Oak Lane');
  });

  test('a purchase completes the save', async () => {
    const services = await requestFourthProject();
    await pressControl(/^Get Pro/);
    await advanceTime();
    await advanceTime();
    expect(getListedBagCount(services.storage.readCollection('projects').find(({ name }) => name === 'Oak Lane'))).toBe(
      35,
    );
  });
});

describe('saving a draft', () => {
  test('the first project becomes the current job', async () => {
    const services = await openAtticDraft({});
    await saveWithDefaults();
    const [project] = services.storage.readCollection('projects');
    expect(services.storage.readRecord('currentJob')).toEqual({ projectId: project.id });
  });

  test('goes to the current job under the typed label, with a haptic', async () => {
    const services = await openAtticDraft();
    await pressAction('Save to project');
    typeText('Label', 'Garage attic');
    await pressControl('Save');
    expect(readMaple(services).calculations).toMatchObject([{ label: 'Garage attic' }]);
    expect(services.haptics.play).toHaveBeenCalledWith('success');
  });

  test('View opens the project: (35 × $18.50 + 2 × $0.50) × 1.25 = $810.63', async () => {
    await openAtticDraft();
    await saveWithDefaults();
    await pressControl('View');
    expect(screen.getByTestId('project-total')).toHaveTextContent('$810.63');
  });

  test('a calculator opened from a project saves to it, not to the current job', async () => {
    const records = { ...createSampleRecords(), ...createAtticDraftRecords() };
    const services = await renderApp({ path: 'project/sunroom', records });
    await pressControl('Add a calculation');
    await pressControl(/^Attic blown-in/);
    await saveWithDefaults();
    expect(services.storage.readRecord('projects/sunroom').calculations).toHaveLength(2);
  });

  test('labor opened from a project takes its 69 bags, not the current job’s', async () => {
    const records = { ...createSampleRecords(), currentJob: { projectId: 'sunroom' } };
    await renderApp({ path: 'calculator/labor?projectId=maple', records });
    await chooseOption('Bag');
    typeText('Rate', '2');
    expect(getChain().getByText('69 bags')).toBeOnTheScreen();
  });

  test('View still opens the project after leaving the calculator', async () => {
    await openAtticDraft();
    await saveWithDefaults();
    await pressBack();
    await pressControl('View');
    expect(screen.getByTestId('project-total')).toBeOnTheScreen();
  });

  test('a project with 200 calculations refuses with the reason', async () => {
    await openAtticDraft(createMapleRecords({ calculations: createCalculations(200) }));
    await pressAction('Save to project');
    expect(screen.getByText(/holds up to 200 calculations/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('the current job’s area is offered', async () => {
    await renderApp({ path: ATTIC_PATH, records: createSampleRecords() });
    await pressControl('Use 1,000 sq ft from Attic blown-in');
    expect(getChain().getByText('69 bags')).toBeOnTheScreen();
  });
});

describe('saving again', () => {
  test('adding a saved result to the list keeps one calculation', async () => {
    const services = await openAtticDraft();
    await saveWithDefaults();
    await pressAction('Add to shopping list');
    await pressAction('Add to shopping list');
    expect(readMaple(services).calculations).toHaveLength(1);
    expect(getListedBagCount(readMaple(services))).toBe(35);
  });

  async function addSecondArea() {
    const services = await openAtticDraft();
    await pressAction('Add to shopping list');
    await pressControl('Save and add');
    typeText('Total area', '1000');
    await pressAction('Add to shopping list');
    return services;
  }

  test('Update replaces 35 bags with 69', async () => {
    const services = await addSecondArea();
    await pressControl(/^Update Attic blown-in/);
    expect(getListedBagCount(readMaple(services))).toBe(69);
  });

  test('Save as new lists 35 + 69 = 104 bags', async () => {
    const services = await addSecondArea();
    await pressControl(/^Save as new/);
    await pressControl('Save and add');
    expect(getListedBagCount(readMaple(services))).toBe(104);
  });

  test('a later visit with the same inputs is told that they are already saved', async () => {
    await openAtticDraft();
    await saveWithDefaults();
    await pressBack();
    await pressControl(/^Attic blown-in/);
    await pressAction('Save to project');
    expect(screen.getByText('Already in Maple Street attic')).toBeOnTheScreen();
  });
});

describe('hazard answers', () => {
  async function saveClearedAttic() {
    const services = await openAtticDraft();
    await chooseOption('Yes', 'Vermiculite?');
    await clearVermiculite();
    await saveWithDefaults();
    await advanceTime();
    return services;
  }

  test('move from the draft to the saved calculation', async () => {
    const services = await saveClearedAttic();
    expect(readMaple(services).calculations[0]?.hazardAnswers).toEqual({ vermiculite: 'cleared' });
    expect(services.storage.readRecord('drafts/attic-blown-in').hazardAnswers).toEqual({});
  });

  test('the clearance statement survives adding the same calculation to the list', async () => {
    const services = await saveClearedAttic();
    await pressAction('Add to shopping list');
    expect(readMaple(services).calculations[0]?.notices[0]?.title).toBe('Hazard cleared');
  });

  test('saving cleared existing vermiculite puts the draft’s stop back inline, with no second alert', async () => {
    const values = { area: createAreaValue(500), existingType: 'vermiculite', existingDepths: [{ depthIn: 3 }] };
    const services = await renderApp({ path: ATTIC_PATH, records: createDraftRecords('attic-blown-in', values) });
    await clearVermiculite();
    await saveWithDefaults();
    expect(screen.getByTestId('hard-stop')).toBeOnTheScreen();
    expect(services.haptics.play).not.toHaveBeenCalledWith('warning');
  });

  test('a hard stop offers no save', async () => {
    await openAtticDraft();
    await chooseOption('Yes', 'Vermiculite?');
    await pressControl('Close');
    await expect(pressAction('Save to project')).rejects.toThrow(/Unable to find/);
  });

  async function duplicateClearedAttic() {
    const records = createMapleRecords({ calculations: [createClearedCalculation()], laborLines: [], markupPct: 0 });
    await renderApp({ path: 'project/maple', records });
    await pressControl('Options for Attic blown-in');
    await pressControl('Duplicate');
  }

  test('the duplicate of a cleared calculation shows no quantity and adds nothing to $1,278.50', async () => {
    await duplicateClearedAttic();
    expect(screen.getByRole('button', { name: /^Attic blown-in copy/ })).not.toHaveTextContent(/bags|\$/);
    expect(screen.getByTestId('project-total')).toHaveTextContent('$1,278.50');
  });

  test('the duplicate counts once it is cleared again: 2 × $1,278.50', async () => {
    await duplicateClearedAttic();
    await pressControl(/^Attic blown-in copy/);
    expect(screen.queryByTestId('result-chain')).toBeNull();
    await clearVermiculite();
    await pressAction('Save changes');
    expect(screen.getByTestId('project-total')).toHaveTextContent('$2,557.00');
  });
});

describe('editing a saved calculation', () => {
  test('keeps the saved $18.50 after the price book changed', async () => {
    const services = await openSavedAttic({
      ...createSampleRecords(),
      'prices/cellulose': { ...SAMPLE_PRICES[0], priceDollars: 30 },
    });
    typeText('Length', '20');
    await pressAction('Save changes');
    expect(readMaple(services).calculations[0]?.lineItems[0]).toMatchObject({ quantity: 35, unitPriceDollars: 18.5 });
  });

  test('updates the shopping list that it is on', async () => {
    const services = await openSavedAttic(
      createMapleRecords({ shoppingItems: addAllCalculationsToList(createSampleProject()) }),
    );
    typeText('Length', '20');
    await pressAction('Save changes');
    expect(getListedBagCount(readMaple(services))).toBe(35);
  });

  test('writes no draft', async () => {
    const services = await openSavedAttic();
    typeText('Length', '20');
    await advanceTime();
    expect(services.storage.readCollection('drafts')).toEqual([]);
  });

  test('going back asks first, and Keep editing keeps the text', async () => {
    await openSavedAttic();
    typeText('Length', '20');
    await pressBack();
    await pressControl('Keep editing');
    expect(getInput('Length').props.value).toBe('20');
  });

  test('Discard changes returns to the unchanged project', async () => {
    await openSavedAttic();
    typeText('Length', '20');
    await pressBack();
    await pressControl('Discard changes');
    expect(screen.getByTestId('project-total')).toHaveTextContent('$2,348.13');
  });

  test('a link to a deleted calculation says so', async () => {
    await renderApp({ path: `${ATTIC_PATH}?projectId=maple&calculationId=gone`, records: createSampleRecords() });
    expect(screen.getByText('Calculation not found')).toBeOnTheScreen();
  });
});
