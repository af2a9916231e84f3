import type { Batt } from '../../../data/batts';
import { FRAMING_MEMBERS } from '../../../data/framing';
import type { BuildingPart } from '../../../diagrams/buildingSection';
import type { InputError } from '../../estimate';
import { AUTOMATIC_BATT, selectBatt, type SelectedBatt } from '../../shared/battChoice';
import { findBestBatt } from '../../shared/battFit';
import { planAtticLayers, type AtticLayers } from '../atticBatts/planAtticLayers';
import type { GarageInputs } from './inputs';

export function selectPartBatt(part: 'wall' | 'kneeWall' | 'floor', inputs: GarageInputs): SelectedBatt | InputError {
  const { material, facing } = inputs;
  const framing = { framingSize: inputs[`${part}Framing`], measuredDepthIn: 0, spacingIn: Number(inputs.spacing) };
  return selectBatt(
    { ...framing, material, facing, targetR: inputs[`${part}TargetR`], battId: AUTOMATIC_BATT },
    part === 'floor' ? 'floor' : 'wall',
  );
}

export function planCeilingLayers({ material, facing, ceilingFraming, ceilingTargetR }: GarageInputs): AtticLayers {
  const roomIn = FRAMING_MEMBERS[ceilingFraming].depthIn;
  return planAtticLayers({ product: material, facing, roomIn, rToAdd: ceilingTargetR });
}

/** Returns the batt between a part's framing. It needs the part's target but no measurement. */
export function findPartBatt(part: BuildingPart, inputs: GarageInputs): Batt | undefined {
  if (part === 'ceiling') {
    return planCeilingLayers(inputs).first?.batt;
  }
  if (part === 'slope') {
    const roomIn = FRAMING_MEMBERS[inputs.slopeFraming].depthIn - inputs.ventGapIn;
    return findBestBatt(inputs.material, roomIn, false, inputs.facing)?.batt;
  }
  const selected = selectPartBatt(part, inputs);
  return selected.kind === 'batt' ? selected.batt : undefined;
}
