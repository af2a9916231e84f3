import { BATT_DENSITIES_LB_PER_CU_FT, type Batt } from '../../../data/batts';
import type { LevelingInputs } from './levelBays';
import type { AtticLayers } from './planAtticLayers';

function weighBatt({ material, thicknessIn }: Batt): number {
  return (BATT_DENSITIES_LB_PER_CU_FT[material] * thicknessIn) / 12;
}

/** Returns lb per sq ft. Counts the crosswise layer in full, although the joists carry part of it. */
export function weighAtticLayers(
  { first, crosswise, levelingIn }: AtticLayers,
  { levelingLbPerCuFt }: LevelingInputs,
): number {
  return (
    (first ? weighBatt(first.batt) : 0) +
    (crosswise ? weighBatt(crosswise.batt) * crosswise.layerCount : 0) +
    (levelingLbPerCuFt * levelingIn) / 12
  );
}
