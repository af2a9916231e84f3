import type { ReactNode } from 'react';
import { Banner } from '../../components/controls/Banner';
import type { QuoteOptions } from '../../utils/records/quoteOptions';
import { formatCents } from '../../utils/units/format';

interface SentTotalBannerProps {
  quote: QuoteOptions;
  totalCents: number;
}

/** Warns while `totalCents` differs from the total that was shared last, whichever edit changed it. */
export function SentTotalBanner({ quote: { sentTotalCents }, totalCents }: SentTotalBannerProps): ReactNode {
  if (sentTotalCents === undefined || sentTotalCents === totalCents) {
    return null;
  }
  const difference = `${formatCents(Math.abs(totalCents - sentTotalCents))} ${totalCents > sentTotalCents ? 'more' : 'less'}`;
  return (
    <Banner
      tone="warning"
      title={`${difference} than the quote you sent`}
      body={`The customer has ${formatCents(sentTotalCents)}. Share the quote again to give them the new total.`}
    />
  );
}
