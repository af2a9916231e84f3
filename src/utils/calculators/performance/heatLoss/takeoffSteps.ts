import { ASSEMBLIES } from '../../../data/assemblies';
import { FRAMING_MEMBERS } from '../../../data/framing';
import { createAreaValue } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import type { NextStep } from '../../estimate';
import type { HeatLossInputs } from './inputs';
import type { HouseEnvelope } from './measureHouse';

/** Opens the calculators for a whole house's walls, slopes and attic with the derived areas. */
export function listTakeoffSteps({ surfaces, halfStory }: HouseEnvelope, inputs: HeatLossInputs): NextStep[] {
  const { existingType, existingDepths, lengthFt, rafterSize, studSize, wallHeightFt, wallType, zone } = inputs;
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
  if (halfStory && halfStory.slopeSqFt > 0) {
    const { slopeLengthFt } = halfStory;
    nextSteps.push({
      label: 'Insulate the slopes',
      detail: `What fits between ${FRAMING_MEMBERS[rafterSize].name} rafters, with a vent gap`,
      calculatorKey: 'cathedral-ceiling',
      values: { measuredBy: 'slope', ridgeLengthFt: lengthFt, slopeLengthFt, slopeCount: '2', rafterSize },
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
