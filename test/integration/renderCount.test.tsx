import { fireEvent } from '@testing-library/react-native';
import * as screenModule from '../../src/components/controls/Screen';
import * as draggableRowModule from '../../src/components/fields/DraggableRow';
import * as inputBoxModule from '../../src/components/fields/InputBox';
import { createDraftRecord } from '../browser/support/actions';
import { getInput, pressControl, renderApp, typeText } from '../support/renderApp';

test('a keystroke re-renders only the field being typed in', async () => {
  const renderInputBox = jest.spyOn(inputBoxModule, 'InputBox');
  await renderApp({ path: 'calculator/attic-blown-in' });
  typeText('Length', '40');
  typeText('Width', '2');
  renderInputBox.mockClear();

  fireEvent.changeText(getInput('Width'), '25');
  expect(renderInputBox.mock.calls.map(([{ label }]) => label)).toEqual(['Width']);
});

test('a keystroke in an open list row renders no closed row', async () => {
  const renderDraggableRow = jest.spyOn(draggableRowModule, 'DraggableRow');
  const records = createDraftRecord('r-value-stack', { layers: [{ rValue: 1 }, { rValue: 2 }, { rValue: 3 }] });
  await renderApp({ path: 'calculator/r-value-stack', records });
  await pressControl(/R-2, layer 2$/);
  renderDraggableRow.mockClear();

  fireEvent.changeText(getInput('R-value'), '25');
  expect(renderDraggableRow.mock.calls.map(([{ index }]) => index)).toEqual([1]);
});

test('a keystroke does not render the screen around the form', async () => {
  const renderScreen = jest.spyOn(screenModule, 'Screen');
  await renderApp({ path: 'calculator/attic-blown-in' });
  typeText('Length', '40');
  typeText('Width', '2');
  expect(renderScreen).toHaveBeenCalled();
  renderScreen.mockClear();

  fireEvent.changeText(getInput('Width'), '25');
  expect(renderScreen).not.toHaveBeenCalled();
});
