import type { ReactNode } from 'react';
import { Text } from '../../components/controls/Text';
import type { ProjectTotals } from '../../utils/pricing/projectTotals';
import { formatCount } from '../../utils/units/format';

/** Goes beside a variance, which unpriced lines overstate. */
export function UnpricedEstimateNote({ totals: { unpricedLineCount } }: { totals: ProjectTotals }): ReactNode {
  return (
    unpricedLineCount > 0 && (
      <Text variant="caption" color="warning">
        {`The estimate leaves out ${formatCount(unpricedLineCount, 'unpriced line')}.`}
      </Text>
    )
  );
}
