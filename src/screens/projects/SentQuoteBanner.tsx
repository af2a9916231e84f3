import type { ReactNode } from 'react';
import { Banner } from '../../components/controls/Banner';
import { hasScopeChanged } from '../../utils/documents/quoteScope';
import type { Project } from '../../utils/records/project';
import { formatCents } from '../../utils/units/format';

interface SentQuoteBannerProps {
  project: Project;
  totalCents: number;
}

/** Warns while `totalCents` or the scope differs from the quote that was shared last, whichever edit changed it. */
export function SentQuoteBanner({ project, totalCents }: SentQuoteBannerProps): ReactNode {
  const { sentTotalCents } = project.quote;
  if (sentTotalCents !== undefined && sentTotalCents !== totalCents) {
    const difference = `${formatCents(Math.abs(totalCents - sentTotalCents))} ${totalCents > sentTotalCents ? 'more' : 'less'}`;
    return (
      <Banner
        tone="warning"
        title={`${difference} than the quote you sent`}
        body={`The customer has ${formatCents(sentTotalCents)}. Share the quote again to give them the new total.`}
      />
    );
  }
  return (
    hasScopeChanged(project) && (
      <Banner
        tone="warning"
        title="Changed since you sent the quote"
        body="The total is the same, but the work or the terms are not. Share the quote again to bring the customer up to date."
      />
    )
  );
}
