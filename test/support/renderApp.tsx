import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import type { Records } from '../../dev/samples/toStorageEntries';
import { App } from '../../src/App';
import { createFakeServices, type FakeServices } from './createFakeServices';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

interface RenderOptions {
  /** A deep link to launch with, after "depthmark://". */
  path?: string;
  /** What storage holds at launch. Ignored when `services` is given. */
  records?: Records;
  services?: FakeServices;
}

beforeEach(() => jest.useFakeTimers());

/** Runs timers and promises until animations, draft saves and storage writes have finished. */
export async function advanceTime(durationMs = 500) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the whole app with fakes, and returns them. */
export async function renderApp({ path, records, services = createFakeServices(records) }: RenderOptions = {}) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path === undefined ? null : `depthmark://${path}`);
  render(<App services={services} initialMetrics={PHONE_METRICS} />);
  await advanceTime(20);
  await advanceTime();
  return services;
}

/** Ends the running app and launches it again on the same storage. */
export async function restartApp(services: FakeServices, path?: string) {
  await advanceTime();
  screen.unmount();
  await advanceTime();
  await renderApp({ services, path });
}

/** Presses the last control with this name, which is the one in the topmost sheet or screen. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
  await advanceTime(20);
}

/** Chooses a chip or sheet option, optionally inside the radio group with this label. */
export async function chooseOption(name: string | RegExp, groupLabel?: string) {
  const scope = groupLabel ? within(screen.getAllByLabelText(groupLabel).at(-1)!) : screen;
  fireEvent.press(scope.getAllByRole('radio', { name }).at(-1)!);
  await advanceTime();
}

/** Returns the text input with this label. */
export function getInput(label: string, index = 0) {
  const input = screen.getAllByLabelText(label).filter(element => element.props.onChangeText)[index];
  if (!input) {
    throw new Error(`No text input has label=${label} and index=${index}`);
  }
  return input;
}

/** Focuses an input, replaces its text and leaves it. */
export function typeText(label: string, text: string, index = 0) {
  fireEvent(getInput(label, index), 'focus');
  fireEvent.changeText(getInput(label, index), text);
  fireEvent(getInput(label, index), 'blur');
}
