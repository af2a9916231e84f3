import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../components/controls/Banner';
import type { Tone } from '../../utils/colors';

const NOTICES = {
  purchased: { tone: 'success', title: 'Purchase complete', body: 'Thank you. It works offline too.' },
  alreadyOwned: { tone: 'success', title: 'You already own this', body: 'It is unlocked, with no new charge.' },
  restored: { tone: 'success', title: 'Purchases restored', body: 'Everything you bought is unlocked.' },
  restoredNoAds: { tone: 'info', title: 'Ad removal restored', body: 'This store account has not bought Pro.' },
  nothingToRestore: {
    tone: 'info',
    title: 'Nothing to restore',
    body: 'Check that this device is signed in to the store account you bought with.',
  },
  cancelled: { tone: 'info', title: 'Purchase canceled', body: 'You were not charged.' },
  pending: {
    tone: 'info',
    title: 'Waiting for approval',
    body: 'It unlocks by itself once the payment goes through. You can keep working.',
  },
  refused: {
    tone: 'danger',
    title: 'The store declined the purchase',
    body: 'Check the payment method and purchase settings of your store account, then try again.',
  },
  offline: {
    tone: 'warning',
    title: 'Connect to complete purchase',
    body: 'The store needs a signal. Everything else works offline.',
  },
  restoreOffline: {
    tone: 'warning',
    title: 'Connect to restore purchases',
    body: 'The store needs a signal. Everything else works offline.',
  },
  unavailable: {
    tone: 'warning',
    title: 'The store is not available',
    body: 'Check that you are signed in to your store account, then try again.',
  },
} satisfies Record<string, { tone: Tone; title: string; body: string }>;

export type NoticeKey = keyof typeof NOTICES;

export function PurchaseNotice({ noticeKey }: { noticeKey: NoticeKey }): ReactNode {
  const notice = NOTICES[noticeKey];
  useEffect(() => AccessibilityInfo.announceForAccessibility(notice.title), [notice]);
  return <Banner {...notice} />;
}
