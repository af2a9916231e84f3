import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, ScrollView, TextInput } from 'react-native';
import { hideKeyboard, showKeyboard } from '../support/keyboard';
import { getInput, pressControl, renderApp, typeText } from '../support/renderApp';

const ATTIC_PATH = 'calculator/attic-blown-in';

const getScreen = () => screen.getAllByTestId('screen').at(-1)!;
const createLayoutEvent = (height: number) => ({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height } } });

async function focusLength() {
  await renderApp({ path: ATTIC_PATH });
  fireEvent(getInput('Length'), 'focus');
  showKeyboard();
}

afterEach(hideKeyboard);

test('a screen that opens while the keyboard is visible has the padding of one that was open before', async () => {
  await renderApp({ path: 'search' });
  showKeyboard();
  fireEvent(getScreen(), 'layout', createLayoutEvent(750));
  const { paddingBottom } = getScreen().props.style.at(-1);
  typeText('Search calculators', 'cathedral');
  await pressControl(/^Cathedral/);
  fireEvent(getScreen(), 'layout', createLayoutEvent(750));
  // The header adds to the 750 - 544 = 206 dp that the keyboard covers.
  expect(paddingBottom).toBeGreaterThan(206);
  expect(getScreen()).toHaveStyle({ paddingBottom });
});

test('a focused input scrolls into view when the scroll view shrinks', async () => {
  await focusLength();
  jest.mocked(TextInput.prototype.isFocused).mockReturnValueOnce(true);
  jest.mocked(TextInput.prototype.measureLayout).mockImplementationOnce((_, onSuccess) => onSuccess(0, 500, 100, 48));
  fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1)!, 'layout', createLayoutEvent(300));
  // Top 500 + height 48 + margin 32 - viewport 300.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 280, animated: false });
});

describe('keyboard toolbar', () => {
  test("hides with the keyboard on Android's back button", async () => {
    await focusLength();
    hideKeyboard();
    expect(screen.queryByTestId('keyboard-toolbar')).toBeNull();
  });

  test('returns with the keyboard without a new focus event', async () => {
    await focusLength();
    hideKeyboard();
    showKeyboard();
    expect(screen.getByTestId('keyboard-toolbar')).toBeOnTheScreen();
  });

  test('dismisses the keyboard from a length input', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await focusLength();
    dismiss.mockClear();
    await pressControl('Done');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});

test("a field's error is announced when it appears", async () => {
  await renderApp({ path: ATTIC_PATH });
  typeText('Length', 'abc');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(screen.getByRole('alert').props.children);
});
