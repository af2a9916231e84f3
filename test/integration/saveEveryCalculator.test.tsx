import { screen, within } from '@testing-library/react-native';
import { CALCULATORS } from '../../src/utils/calculators/registry';
import type { Project } from '../../src/utils/records/project';
import { CALCULATOR_CASES } from '../cases';
import { calculateEstimate } from '../support/calculate';
import { pressAction, scrollToResult } from '../support/projectActions';
import { createDraftRecords, createMapleRecords } from '../support/projectRecords';
import { pressControl, renderApp, restartApp, typeText } from '../support/renderApp';

const CASES = CALCULATORS.filter(calculator => calculator.kind === 'form').map(calculator => {
  const values = CALCULATOR_CASES[calculator.key]!.createValues(1);
  return { key: calculator.key, values, estimate: calculateEstimate(calculator, values) };
});
const LABOR_CASES = CASES.filter(({ estimate }) => estimate.labor);
const CALCULATION_CASES = CASES.filter(({ estimate }) => !estimate.labor);
const ANALYSIS_CASES = CALCULATION_CASES.filter(({ estimate }) => estimate.lineItems.length === 0);

function openDraft({ key, values }: (typeof CASES)[number]) {
  const records = { ...createMapleRecords({ calculations: [], laborLines: [] }), ...createDraftRecords(key, values) };
  return renderApp({ path: `calculator/${key}`, records });
}

async function saveDraft() {
  await pressAction('Save to project');
  typeText('Label', 'Saved result');
  await pressControl('Save');
}

function readResultTexts() {
  return ['result-summary', 'result-chain']
    .flatMap(testId => within(screen.getByTestId(testId)).getAllByText(/./))
    .map(element => element.children.filter(child => typeof child === 'string').join(''));
}

for (const testCase of CALCULATION_CASES) {
  test(`${testCase.key} reopens with the same result after a restart`, async () => {
    const services = await openDraft(testCase);
    const expectedTexts = readResultTexts();
    await saveDraft();
    await restartApp(services, 'project/maple');
    await pressControl(/^Saved result/);
    expect(readResultTexts()).toEqual(expectedTexts);
  });
}

for (const testCase of ANALYSIS_CASES) {
  test(`${testCase.key} has no list button and adds nothing to the total`, async () => {
    await openDraft(testCase);
    scrollToResult();
    expect(screen.queryByRole('button', { name: 'Add to shopping list' })).toBeNull();
    await saveDraft();
    await pressControl('View');
    expect(screen.getByTestId('project-total')).toHaveTextContent('$0.00');
  });
}

for (const testCase of LABOR_CASES) {
  test(`${testCase.key}, saved and then updated, is one labor line and no calculation`, async () => {
    const services = await openDraft(testCase);
    await saveDraft();
    await pressAction('Save to project');
    await pressControl(/^Update Saved result/);
    await restartApp(services, 'project/maple');

    const project: Project = services.storage.readRecord('projects/maple');
    expect(project).toMatchObject({ calculations: [], laborLines: [testCase.estimate.labor] });
    expect(screen.getByRole('button', { name: /^Saved result/ })).toBeOnTheScreen();
  });
}
