import { fireEvent } from '@testing-library/react-native';
import * as inputBoxModule from '../../src/components/fields/InputBox';
import { getInput, renderApp, typeText } from '../support/renderApp';

test('a keystroke re-renders only the field being typed in', async () => {
  const renderInputBox = jest.spyOn(inputBoxModule, 'InputBox');
  await renderApp({ path: 'calculator/attic-blown-in' });
  typeText('Length', '40');
  typeText('Width', '2');
  renderInputBox.mockClear();

  fireEvent.changeText(getInput('Width'), '25');
  expect(renderInputBox.mock.calls.map(([{ label }]) => label)).toEqual(['Width']);
});
