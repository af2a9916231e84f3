import type { ShareOutcome, ShareService } from '../../src/context/services/services';
import { getSwitch } from '../controls/switches';
import { createFileUri } from './files';

async function downloadFile(uri: string): Promise<ShareOutcome> {
  const mode = getSwitch('share');
  if (mode === 'fails') {
    throw new Error('Simulated share sheet failure');
  }
  if (mode === 'cancelled') {
    return 'cancelled';
  }
  const [href, fileName = ''] = uri.split('#');
  Object.assign(document.createElement('a'), { href, download: decodeURIComponent(fileName) }).click();
  return 'shared';
}

/** Downloads what the phone would share. */
export const previewShare: ShareService = {
  shareFile: downloadFile,
  shareText: text => downloadFile(createFileUri('shared.txt', text)),
};
