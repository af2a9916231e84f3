import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { advanceTime, pressControl } from '../../../test/support/renderApp';
import { NumberInput } from '../fields/NumberInput';
import { TextInputField } from '../fields/TextInputField';
import { Button } from './Button';
import { Select } from './Select';
import { Sheet } from './Sheet';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const doNothing = () => undefined;

function renderWithInsets(element: ReactElement) {
  render(element, {
    wrapper: ({ children }) => <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>,
  });
}

function createSheet(isVisible: boolean, children: ReactNode, onHidden?: () => void) {
  return (
    <Sheet isVisible={isVisible} onClose={doNothing} onHidden={onHidden}>
      {children}
    </Sheet>
  );
}

afterEach(() => jest.restoreAllMocks());

describe('onHidden', () => {
  async function closeSheet() {
    const onHidden = jest.fn();
    renderWithInsets(createSheet(true, null, onHidden));
    await advanceTime();
    screen.rerender(createSheet(false, null, onHidden));
    await advanceTime();
    return onHidden;
  }

  /** The preset's Modal drops its content at once. On iOS it keeps it until the native dismissal has finished. */
  function delayNativeDismissal() {
    const renderSpy = jest.spyOn(Modal.prototype, 'render').mockImplementation(function (this: Modal) {
      return <>{this.props.children}</>;
    });
    return () => {
      renderSpy.mockRestore();
      act(() => screen.UNSAFE_getByType(Modal).instance.forceUpdate());
    };
  }

  test('runs once after the sheet closes', async () => {
    expect(await closeSheet()).toHaveBeenCalledTimes(1);
  });

  test('waits for the native dismissal', async () => {
    const finishDismissal = delayNativeDismissal();
    const onHidden = await closeSheet();
    expect(onHidden).not.toHaveBeenCalled();
    finishDismissal();
    expect(onHidden).toHaveBeenCalledTimes(1);
  });

  test('does not run when an open sheet unmounts', async () => {
    const onHidden = jest.fn();
    renderWithInsets(createSheet(true, null, onHidden));
    await advanceTime();
    screen.unmount();
    expect(onHidden).not.toHaveBeenCalled();
  });
});

test('a titled sheet has a close button', async () => {
  const onClose = jest.fn();
  renderWithInsets(
    <Sheet isVisible title="Material" onClose={onClose}>
      {null}
    </Sheet>,
  );
  await pressControl('Close sheet');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet ignores presses', async () => {
  const onPress = jest.fn();
  const button = <Button label="Save" onPress={onPress} />;
  renderWithInsets(createSheet(true, button));
  await advanceTime();
  screen.rerender(createSheet(false, button));
  await pressControl('Save');
  expect(onPress).not.toHaveBeenCalled();
});

test('a length input in a sheet has a toolbar that types into it', async () => {
  const onChange = jest.fn();
  const field = { kind: 'number', key: 'lengthFt', label: 'Length', unit: 'ft' } as const;
  renderWithInsets(createSheet(true, <NumberInput field={field} value={12} onChange={onChange} />));
  await advanceTime();
  fireEvent(screen.getByLabelText('Length'), 'focus');
  fireEvent.press(within(screen.getByTestId('sheet')).getByRole('button', { name: 'Feet' }));
  expect(onChange).toHaveBeenCalledWith({ text: "12'", unitSystem: 'us' });
});

test('on Android an autoFocus input is focused only once the sheet is shown', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  renderWithInsets(createSheet(true, <TextInputField label="Name" autoFocus />));
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(focus).not.toHaveBeenCalled();
  await advanceTime();
  expect(focus).toHaveBeenCalledTimes(1);
});

describe('Select', () => {
  const options = Array.from({ length: 21 }, (_, index) => ({ value: `${index}`, label: `Option ${index}` }));
  const select = <Select label="Material" options={options} value="3" onChange={doNothing} />;

  test('exposes the chosen option as its accessibility value', () => {
    renderWithInsets(select);
    expect(screen.getByRole('button', { name: 'Material' })).toHaveAccessibilityValue({ text: 'Option 3' });
  });

  test('opens with an empty search after an earlier one', async () => {
    renderWithInsets(select);
    await pressControl('Material');
    fireEvent.changeText(screen.getByLabelText('Search'), '20');
    await pressControl('Option 20', 'radio');
    await pressControl('Material');
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });
});
