import { act, screen } from '@testing-library/react-native';
import { createSampleProject } from '../../dev/samples/sampleRecords';
import { advanceTime, pressControl, renderApp } from '../support/renderApp';

const THREE_PROJECTS = Object.fromEntries(
  ['ash', 'elm', 'oak'].map(id => [`projects/${id}`, createSampleProject({ id, name: id })]),
);

async function openPrompt(switches = {}) {
  const services = await renderApp({ records: THREE_PROJECTS });
  Object.assign(services.switches, switches);
  await pressControl('New project');
  return services;
}

async function approvePurchase(services) {
  services.switches.pro = 'owned';
  act(() => services.billing.emitUpdate());
  await advanceTime();
  await advanceTime();
}

const isEditorOpen = () => screen.queryAllByLabelText('Project name').length > 0;

test('the prompt explains the feature that opened it', async () => {
  await openPrompt();
  expect(screen.getByText(/The free version holds 3/)).toBeVisible();
});

test('a Pro owner skips the prompt', async () => {
  await renderApp({ records: { ...THREE_PROJECTS, entitlement: { noAds: false, pro: true } } });
  await pressControl('New project');
  expect(isEditorOpen()).toBe(true);
});

test.each([
  ['a purchase', {}, /^Get Pro/],
  ['an already owned purchase', { pro: 'owned' }, /^Get Pro/],
  ['a restore', { pro: 'owned' }, 'Restore purchases'],
])('%s closes the prompt and resumes the action', async (_action, switches, buttonName) => {
  await openPrompt(switches);
  await pressControl(buttonName);
  await advanceTime();
  expect(screen.queryByText('Upgrade to Pro')).toBeNull();
  expect(isEditorOpen()).toBe(true);
});

test.each([
  [{ purchase: 'cancelled' }, 'Purchase canceled'],
  [{ purchase: 'refused' }, 'The store declined the purchase'],
  [{ purchase: 'pending' }, 'Waiting for approval'],
  [{ billing: 'offline' }, 'Connect to complete purchase'],
])('%j shows "%s" and does not resume the action', async (switches, title) => {
  await openPrompt(switches);
  await pressControl(/^Get Pro/);
  expect(screen.getByText(title)).toBeVisible();
  expect(isEditorOpen()).toBe(false);
});

test('an approval resumes the action while the prompt is open', async () => {
  const services = await openPrompt({ purchase: 'pending' });
  await pressControl(/^Get Pro/);
  await approvePurchase(services);
  expect(isEditorOpen()).toBe(true);
});

test('an approval does not resume an action that was dismissed', async () => {
  const services = await openPrompt({ purchase: 'pending' });
  await pressControl(/^Get Pro/);
  await pressControl('Not now');
  await approvePurchase(services);
  expect(isEditorOpen()).toBe(false);
});

test('a reopened prompt does not show the previous outcome', async () => {
  await openPrompt({ purchase: 'refused' });
  await pressControl(/^Get Pro/);
  await pressControl('Not now');
  await pressControl('New project');
  expect(screen.queryByText('The store declined the purchase')).toBeNull();
});
