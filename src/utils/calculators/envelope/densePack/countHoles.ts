import { richText, toQuantity } from '../../../units/quantity';
import { createBoxLineItem, type BoxedProduct } from '../../shared/packageSizes';
import { countBays, type Takeoff } from '../../shared/packages';
import type { WallRun } from '../../shared/wallRuns';
import type { DensePackInputs } from './fields';

export interface Holes extends Takeoff {
  /** For an unobstructed cavity. */
  holesPerCavity: number;
  holesPerBay: number;
  holeCount: number;
}

/** The pack size is not verified. */
export const WALL_PLUGS: BoxedProduct = { productKey: 'wall-plugs', name: 'Wall plugs', unit: 'pack', stockCount: 50 };

/** Blocking adds one hole to every bay, and an opening adds one to each bay that it divides. */
export function countHoles(
  { method, blockingRowCount, storyCount, spacingIn, openings, plugsPerPack }: DensePackInputs,
  run: WallRun,
): Holes {
  const holesPerCavity = method === 'tube' ? 1 : 2;
  const holesPerBay = (holesPerCavity + blockingRowCount) * storyCount;
  const bays = toQuantity(countBays(run.lengthFt, spacingIn), 'bay');
  const openingHoleCount = openings.reduce((sum, { widthFt, count }) => sum + countBays(widthFt, spacingIn) * count, 0);
  const holeCount = bays.value * holesPerBay + openingHoleCount;
  const methodTerm = method === 'tube' ? '1 for the fill tube' : '2, high and low';
  const storyTerm = blockingRowCount > 0 ? `${methodTerm} + ${blockingRowCount} for blocking` : methodTerm;
  return {
    holesPerCavity,
    holesPerBay,
    holeCount,
    steps: [
      ...run.steps,
      {
        label: 'Stud bays',
        value: bays,
        formula: richText`${toQuantity(run.lengthFt, 'ft')} ÷ ${toQuantity(spacingIn, 'in')}, rounded up`,
      },
      {
        label: 'Holes per bay',
        value: toQuantity(holesPerBay, 'hole'),
        formula: storyCount > 1 ? `(${storyTerm}) × ${storyCount} stories` : storyTerm,
      },
      {
        label: 'Holes to drill',
        value: toQuantity(holeCount, 'hole'),
        formula: richText`${bays} × ${holesPerBay}${openingHoleCount > 0 ? ` + ${openingHoleCount} for bays that an opening divides` : ''}`,
      },
    ],
    lineItems: [
      createBoxLineItem(
        WALL_PLUGS,
        holeCount,
        plugsPerPack,
        richText`${toQuantity(holeCount, 'hole')}; match your bit, often ${toQuantity(2.5, 'fractionIn')}`,
      ),
    ],
  };
}
