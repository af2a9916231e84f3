import { ASSEMBLIES } from '../../../data/assemblies';
import { getCeilingMinimumR } from '../../../data/codeMinimums';
import { FRAMING_MEMBERS } from '../../../data/framing';
import { createAreaValue } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { NextStep } from '../../estimate';
import { getZone } from '../../shared/zoneField';
import type { HeatLossInputs } from './inputs';
import type { HouseEnvelope } from './measureHouse';
import { WALL_BATT_R } from './savingsSteps';

/** Opens the calculators for a whole house's walls, knee walls, slopes and attic with the derived areas. */
export function listTakeoffSteps(
  { surfaces, halfStory }: HouseEnvelope,
  inputs: HeatLossInputs,
  context: CalculationContext,
): NextStep[] {
  const {
    existingType,
    existingDepths,
    kneeWallHeightFt,
    lengthFt,
    rafterSize,
    studSize,
    wallHeightFt,
    wallType,
    zone,
  } = inputs;
  const walls = surfaces.find(({ part }) => part === 'walls');
  const attic = surfaces.find(({ part }) => part === 'attic');
  const hasWallCavities = ASSEMBLIES[wallType].ratings.length > 0;
  const nextSteps: NextStep[] = [];
  if (walls?.insulationR === 0 && hasWallCavities) {
    nextSteps.push({
      label: 'Dense-pack the walls',
      detail: richText`Bags and holes for ${toQuantity(walls.areaSqFt, 'sqFt')} of empty ${FRAMING_MEMBERS[studSize].name} wall`,
      calculatorKey: 'dense-pack',
      values: { area: createAreaValue(walls.areaSqFt), wallHeightFt, framingSize: studSize },
    });
  }
  if (surfaces.some(({ part, insulationR }) => part === 'kneeWalls' && insulationR === 0)) {
    nextSteps.push({
      label: 'Insulate the knee walls',
      detail: `Batts between ${FRAMING_MEMBERS[studSize].name} studs`,
      calculatorKey: 'wall-batts',
      values: {
        area: [{ lengthFt: 2 * lengthFt, widthFt: kneeWallHeightFt }],
        framingSize: studSize,
        targetR: WALL_BATT_R[studSize],
      },
    });
  }
  if (halfStory && halfStory.slopeSqFt > 0) {
    const { slopeLengthFt } = halfStory;
    const codeZone = getZone(inputs, context);
    const target = codeZone && { targetR: getCeilingMinimumR(codeZone, context.codeEdition) };
    nextSteps.push({
      label: 'Insulate the slopes',
      detail: `What fits between ${FRAMING_MEMBERS[rafterSize].name} rafters, with a vent gap`,
      calculatorKey: 'cathedral-ceiling',
      values: { measuredBy: 'slope', ridgeLengthFt: lengthFt, slopeLengthFt, slopeCount: '2', rafterSize, ...target },
    });
  }
  if (attic) {
    nextSteps.push({
      label: 'Measure and top up the attic',
      detail: richText`Existing R and the gap to code on ${toQuantity(attic.areaSqFt, 'sqFt')}`,
      calculatorKey: 'existing-r',
      values: {
        area: createAreaValue(attic.areaSqFt),
        zone,
        ...(existingType === 'none' ? {} : { existingType, existingDepths }),
      },
    });
  }
  return nextSteps;
}
