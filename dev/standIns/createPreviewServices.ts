import type { Services } from '../../src/context/services/services';
import { PreviewAdBanner } from './adBanner';
import { previewBilling } from './billing';
import { previewFiles } from './files';
import { previewImagePicker } from './imagePicker';
import { previewPdf } from './pdf';
import { previewShare } from './share';
import { previewStorage } from './storage';
import { previewWidgets } from './widgets';

export function createPreviewServices(): Services {
  return {
    storage: previewStorage,
    billing: previewBilling,
    AdBanner: PreviewAdBanner,
    files: previewFiles,
    pdf: previewPdf,
    share: previewShare,
    imagePicker: previewImagePicker,
    clipboard: { copyText: text => void navigator.clipboard.writeText(text) },
    haptics: { play: feedback => console.info(`Haptic feedback: ${feedback}`) },
    widgets: previewWidgets,
    clock: { getNow: () => new Date() },
  };
}
