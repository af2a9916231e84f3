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
    // A quality below 1 also re-encodes an image that needs no downscaling, such as a small WebP.
    quality: 0.9,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  const asset = assets?.[0];
  if (errorCode || !asset?.base64) {
    throw new Error(`launchImageLibrary returned no image, errorCode=${errorCode}`);
  }
  return `data:${getMimeType(asset.base64)};base64,${asset.base64}`;
}

/** Reads the file signature, because the asset's `type` can name the format before re-encoding. */
function getMimeType(base64: string): string {
  if (base64.startsWith('iVBORw0KGg')) {
    return 'image/png';
  }
  if (base64.startsWith('/9j/')) {
    return 'image/jpeg';
  }
  throw new Error(`The picked image is neither PNG nor JPEG, signature=${base64.slice(0, 8)}`);
}

export const nativeImagePicker: Services['imagePicker'] = { pickLogo };
