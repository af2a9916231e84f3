import { screen, within } from '@testing-library/react-native';
import { createAreaValue } from '../../src/utils/forms/area';
import { clearVermiculite, pressAction } from '../support/projectActions';
import { createAtticDraftRecords, createMapleRecords } from '../support/projectRecords';
import { chooseOption, pressControl, renderApp } from '../support/renderApp';

const ATTIC_PATH = 'calculator/attic-blown-in';

function openAtticDraft() {
  return renderApp({ path: ATTIC_PATH, records: { ...createMapleRecords({}), ...createAtticDraftRecords() } });
}

function getVermiculiteOption(name: string) {
  return within(screen.getAllByLabelText('Vermiculite?').at(-1)!).getByRole('radio', { name });
}

test('knob-and-tube wiring hides the result', async () => {
  await openAtticDraft();
  await chooseOption('Yes', 'Knob-and-tube wiring?');

  expect(screen.queryByTestId('result-summary')).toBeNull();
});

test('clearing one hazard does not tick the acknowledgement of the other', async () => {
  await openAtticDraft();
  await chooseOption('Yes', 'Vermiculite?');
  await clearVermiculite();
  await chooseOption('Yes', 'Knob-and-tube wiring?');
  await pressControl('A professional has cleared it');

  expect(screen.getByRole('button', { name: 'Confirm and continue' })).toBeDisabled();
});

test('a draft from another job restores no answer', async () => {
  const draft = {
    id: 'attic-blown-in',
    inputVersion: 1,
    values: { area: createAreaValue(500) },
    hazardAnswers: { vermiculite: 'unsure' },
    projectId: 'another-job',
  };
  await renderApp({ path: ATTIC_PATH, records: { ...createMapleRecords({}), 'drafts/attic-blown-in': draft } });

  expect(getVermiculiteOption('Not sure')).not.toBeChecked();
});

test('a next step asks for the clearance again', async () => {
  await openAtticDraft();
  await chooseOption('Yes', 'Vermiculite?');
  await clearVermiculite();
  await pressControl(/^Air sealing/);

  expect(screen.getByTestId('hard-stop')).toBeOnTheScreen();
});

test('a next step keeps a "Not sure" that was saved in the job', async () => {
  await openAtticDraft();
  await chooseOption('Not sure', 'Vermiculite?');
  await pressAction('Save to project');
  await pressControl('Save');
  await pressControl(/^Air sealing/);

  expect(getVermiculiteOption('Not sure')).toBeChecked();
});
