import { toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { ComparisonTable } from '../../estimate';
import { describeCost } from '../../shared/describeCost';
import { describeRoll, POLYETHYLENE_ROLLS, type PolyethyleneRollSize } from '../../shared/sheeting';
import type { VaporBarrierInputs } from './inputs';
import { takeOffRetarder } from './takeOffRetarder';

/** Shows what each stock roll of polyethylene buys, since a job just over one roll leaves most of another. */
export function compareRollSizes(inputs: VaporBarrierInputs, context: CalculationContext): ComparisonTable {
  const rows = (Object.keys(POLYETHYLENE_ROLLS) as PolyethyleneRollSize[]).map(rollSize => {
    const roll = POLYETHYLENE_ROLLS[rollSize];
    const { packages, lineItems } = takeOffRetarder('polyethylene', { ...inputs, rollSize });
    return {
      label: describeRoll(roll),
      isSelected: rollSize === inputs.rollSize,
      patch: { rollSize },
      cells: [
        toQuantity(packages.value, 'number'),
        toQuantity(packages.value * roll.widthFt * roll.lengthFt, 'sqFt'),
        describeCost(lineItems.slice(0, 1), context),
      ],
    };
  });
  return {
    title: 'Compare roll sizes',
    columns: ['Rolls', 'You buy', 'Cost'],
    rows,
    footnote: 'Tap a size to switch. Costs come from your price book.',
  };
}
