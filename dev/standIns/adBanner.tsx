import type { ReactNode } from 'react';
import { PromotionBanner } from '../../src/components/ads/PromotionBanner';
import type { AdBannerProps } from '../../src/context/services/services';
import { getSwitch } from '../controls/switches';
import { PlaceholderAdBanner } from './PlaceholderAdBanner';

export function PreviewAdBanner(props: AdBannerProps): ReactNode {
  const mode = getSwitch('ad');
  return mode === 'bundled promotions' ? (
    <PromotionBanner {...props} />
  ) : (
    <PlaceholderAdBanner mode={mode} {...props} />
  );
}
