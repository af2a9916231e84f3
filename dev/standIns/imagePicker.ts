import type { Services } from '../../src/context/services/services';
import { MAX_LOGO_PIXELS } from '../../src/utils/limits';
import { chooseFile } from './files';

export const previewImagePicker: Services['imagePicker'] = {
  async pickLogo() {
    const file = await chooseFile('image/*');
    if (file === null) {
      return null;
    }
    const image = await createImageBitmap(file);
    const scale = Math.min(1, MAX_LOGO_PIXELS / Math.max(image.width, image.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: image.width * scale,
      height: image.height * scale,
    });
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png');
  },
};
