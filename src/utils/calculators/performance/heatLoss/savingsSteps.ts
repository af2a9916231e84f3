import { ASSEMBLIES, type Assembly, type AssemblyType } from '../../../data/assemblies';
import { getCodeAlternatives } from '../../../data/codeMinimums';
import { FRAMING_MEMBERS } from '../../../data/framing';
import { richText, toQuantity } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { NextStep } from '../../estimate';
import { findBestBatt } from '../../shared/battFit';
import { MIN_VENT_GAP_IN } from '../../shared/ceilingAccessories';
import { getZone } from '../../shared/zoneField';
import { createSavingsNextStep } from '../savingsPayback/nextStep';
import type { HeatLossInputs } from './inputs';
import { getReferenceR, getSurfaceR, isAssembly, type Surface } from './surfaces';

const MAX_SAVINGS_STEP_COUNT = 3;
export const WALL_BATT_R = { '2x4': 13, '2x6': 19 };
/** The dense-pack calculator's cellulose, rounded down to a whole R. */
const DENSE_PACK_R = { '2x4': 12, '2x6': 19 };
const MASONRY_BOARD_R = 10;
/** The targets while no zone is chosen. */
const DEFAULT_TARGET_R = { attic: 49, floor: 19 };

/**
 * Offers the savings of the worst surfaces that insulation can improve. A surface with its own outside temperature
 * is left out, since degree days describe outdoor air.
 */
export function listSavingsSteps(
  rankedSurfaces: Surface[],
  inputs: HeatLossInputs,
  context: CalculationContext,
): NextStep[] {
  return rankedSurfaces
    .flatMap(surface => {
      const { surfaceType } = surface;
      if (!isAssembly(surfaceType) || surface.outsideF !== undefined) {
        return [];
      }
      const afterR = chooseUpgradeR(surface, surfaceType, inputs, context);
      const isImprovement = getReferenceR(surfaceType, afterR) > getSurfaceR(surface);
      return isImprovement ? [createSavingsStep(surface, surfaceType, afterR, inputs)] : [];
    })
    .slice(0, MAX_SAVINGS_STEP_COUNT);
}

/** A cavity takes what fits it, which is dense-pack for a whole house's closed walls; an attic or a floor takes the code minimum. */
function chooseUpgradeR(
  surface: Surface,
  assemblyType: AssemblyType,
  inputs: HeatLossInputs,
  context: CalculationContext,
): number {
  if (assemblyType === 'roof') {
    return findBestBatt('fiberglass', FRAMING_MEMBERS[inputs.rafterSize].depthIn - MIN_VENT_GAP_IN, false)?.rValue ?? 0;
  }
  if (assemblyType === 'attic' || assemblyType === 'floor') {
    const zone = getZone(inputs, context);
    const minimum = zone && getCodeAlternatives(zone, assemblyType, context.codeEdition)[0];
    return minimum?.cavityR ?? DEFAULT_TARGET_R[assemblyType];
  }
  const { ratings }: Assembly = ASSEMBLIES[assemblyType];
  if (ratings.length === 0) {
    return MASONRY_BOARD_R;
  }
  return (surface.part === 'walls' ? DENSE_PACK_R : WALL_BATT_R)[inputs.studSize];
}

/** The savings calculation starts from the same whole-assembly R as the heat loss. */
function createSavingsStep(
  surface: Surface,
  assemblyType: AssemblyType,
  afterR: number,
  { zone }: HeatLossInputs,
): NextStep {
  const { name, areaSqFt, insulationR, rValue } = surface;
  const { bareR } = ASSEMBLIES[assemblyType];
  const before =
    rValue === undefined
      ? { beforeR: insulationR, allowsForFraming: true }
      : { beforeR: Math.max(0, roundToDecimals(rValue - bareR, 2)), bareR: rValue < bareR ? rValue : undefined };
  return createSavingsNextStep(
    `Savings: ${name}`,
    richText`${toQuantity(areaSqFt, 'sqFt')} from ${toQuantity(before.beforeR, 'r')} to ${toQuantity(afterR, 'r')}`,
    areaSqFt,
    { assemblyType, afterR, zone, ...before },
  );
}
