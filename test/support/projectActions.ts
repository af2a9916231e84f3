import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressControl } from './renderApp';

/** Scrolls a calculator to its result, where the bottom bar shows the actions. */
export function scrollToResult() {
  const output = screen.queryByTestId('result-summary') ?? screen.getByTestId('hard-stop');
  fireEvent.scroll(output, {
    nativeEvent: { contentOffset: { y: 2000 }, layoutMeasurement: { height: 700 } },
  });
}

export async function pressAction(name: string) {
  scrollToResult();
  await pressControl(name);
}

/** Dispatches the action of the native header's back button and of the back gesture. */
export async function pressBack() {
  const { navigation } = screen.UNSAFE_root.findAll(({ props }) => props.navigation && props.route).at(-1)!.props;
  act(() => navigation.goBack());
  await advanceTime();
}

export async function clearVermiculite() {
  await pressControl('A professional has cleared it');
  await pressControl(/A licensed professional has removed or cleared/, 'checkbox');
  await pressControl('Confirm and continue');
}
