import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { PromotionBanner } from './src/components/ads/PromotionBanner';
import { registerWidgets } from './src/components/widgets/widgets';
import { nativeBilling } from './src/context/services/native/billing';
import { nativeClipboard } from './src/context/services/native/clipboard';
import { nativeFiles } from './src/context/services/native/files';
import { nativeHaptics } from './src/context/services/native/haptics';
import { nativeImagePicker } from './src/context/services/native/imagePicker';
import { nativePdf } from './src/context/services/native/pdf';
import { nativeShare } from './src/context/services/native/share';
import type { Services } from './src/context/services/services';

const services: Services = {
  storage: AsyncStorage,
  billing: nativeBilling,
  AdBanner: PromotionBanner,
  files: nativeFiles,
  pdf: nativePdf,
  share: nativeShare,
  imagePicker: nativeImagePicker,
  clipboard: nativeClipboard,
  haptics: nativeHaptics,
  widgets: registerWidgets(),
  clock: { getNow: () => new Date() },
};

registerRootComponent(() => createElement(App, { services }));
