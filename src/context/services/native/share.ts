import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { ShareOutcome, ShareService } from '../services';

/**
 * Android can report `success: false` for a completed share, because the receiving app need not set an
 * activity result. A cancellation cannot be told apart there, so a closed sheet counts as shared.
 */
async function openShareSheet(content: { url: string; type: string } | { message: string }): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...content, failOnCancel: false });
  return success || Platform.OS === 'android' ? 'shared' : 'cancelled';
}

export const nativeShare: ShareService = {
  shareFile: (url, type) => openShareSheet({ url, type }),
  shareText: message => openShareSheet({ message }),
};
