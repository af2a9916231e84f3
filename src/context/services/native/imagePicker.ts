import { launchImageLibrary } from 'react-native-image-picker';
import { MAX_LOGO_PIXELS } from '../../../utils/limits';
import type { Services } from '../services';

/** Returns a data URI, because the picker's file is temporary and the iOS container path changes on update. */
async function pickLogo(): Promise<string | null> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    includeBase64: true,
    maxWidth: MAX_LOGO_PIXELS,
    maxHeight: MAX_LOGO_PIXELS,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (errorCode || !asset?.base64) {
    throw new Error(`launchImageLibrary returned no image, errorCode=${errorCode}`);
  }
  return `data:${asset.type === 'image/png' ? 'image/png' : 'image/jpeg'};base64,${asset.base64}`;
}

export const nativeImagePicker: Services['imagePicker'] = { pickLogo };
