import Clipboard from '@react-native-clipboard/clipboard';
import { nativeClipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ __esModule: true, default: { setString: jest.fn() } }));

test('copies the text unchanged', () => {
  nativeClipboard.copyText('[ ] Cellulose: 69 bags\n');
  expect(Clipboard.setString).toHaveBeenCalledWith('[ ] Cellulose: 69 bags\n');
});
