import Share from 'react-native-share';
import type { ShareOutcome, ShareService } from '../services';

async function openShareSheet(content: { url: string; type: string } | { message: string }): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export const nativeShare: ShareService = {
  shareFile: (url, type) => openShareSheet({ url, type }),
  shareText: message => openShareSheet({ message }),
};
