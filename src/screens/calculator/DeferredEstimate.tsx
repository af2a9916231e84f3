import { memo, useDeferredValue, type ReactNode } from 'react';
import { EstimateView, type EstimateViewProps } from '../../components/results/EstimateView';
import type { PriceIndex } from '../../utils/pricing/priceLineItems';
import { PricedLineItems } from '../priceBook/PricedLineItems';

type PricedEstimateProps = Omit<EstimateViewProps, 'purchases'> & { prices: PriceIndex };

/** Renders the full result just after the field and the result bar, so that it never delays typing. */
export function DeferredEstimate({ estimate, ...props }: PricedEstimateProps): ReactNode {
  return <PricedEstimate estimate={useDeferredValue(estimate)} {...props} />;
}

const PricedEstimate = memo(function PricedEstimate({ prices, ...props }: PricedEstimateProps): ReactNode {
  return (
    <EstimateView {...props} purchases={<PricedLineItems lineItems={props.estimate.lineItems} prices={prices} />} />
  );
});
