import { formatCents } from '../units/format';
import type { Diagram } from './shapes';
import { drawStackedBars } from './stackedBars';

/** Estimated and actual cost as a pair of bars on one scale. */
export function drawCostBars({ costCents, actualCostCents }: { costCents: number; actualCostCents: number }): Diagram {
  return drawStackedBars([
    { segments: [{ label: `Estimated cost ${formatCents(costCents)}`, amount: costCents, color: 'info' }] },
    {
      segments: [
        {
          label: `Actual cost ${formatCents(actualCostCents)}`,
          amount: actualCostCents,
          color: actualCostCents > costCents ? 'warning' : 'success',
        },
      ],
    },
  ]);
}
