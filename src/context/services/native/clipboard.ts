import Clipboard from '@react-native-clipboard/clipboard';
import type { Services } from '../services';

export const nativeClipboard: Services['clipboard'] = { copyText: text => Clipboard.setString(text) };
