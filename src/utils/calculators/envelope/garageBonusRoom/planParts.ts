import { FRAMING_MEMBERS } from '../../../data/framing';
import type { BuildingPart } from '../../../diagrams/buildingSection';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { InputError, Installation, Step } from '../../estimate';
import {
  AUTOMATIC_BATT,
  createBattInstallation,
  createBattStep,
  selectBatt,
  takeOffBattPackages,
} from '../../shared/battChoice';
import { createBoardInstallation, createBoardStep, takeOffBoardOnFraming } from '../../shared/continuousBoard';
import { measureNetWall } from '../../shared/openings';
import { createAreaStep, type Takeoff } from '../../shared/packages';
import type { InstalledR } from '../../shared/requirements';
import { planAtticLayers } from '../atticBatts/planAtticLayers';
import { createLayerSteps, listAtticInstallations, takeOffAtticLayers } from '../atticBatts/takeOffAtticLayers';
import { fillBay } from '../cathedralCeiling/fillBay';
import type { CathedralInputs } from '../cathedralCeiling/inputs';
import { measureCeiling } from '../cathedralCeiling/measureCeiling';
import { listInstallations, takeOffCeiling } from '../cathedralCeiling/takeOffCeiling';
import { takeOffSupportWires } from '../floorBatts/supportWires';
import { getPartBoard, PARTS, type GarageInputs } from './inputs';

export interface PartPlan extends Takeoff, InstalledR {
  kind: 'part';
  part: BuildingPart;
  areaSqFt: number;
  installations: Installation[];
}

/** Plans one part with the functions of the calculator for that part. */
export function planPart(part: BuildingPart, inputs: GarageInputs, context: CalculationContext): PartPlan | InputError {
  switch (part) {
    case 'wall': {
      const wall = measureNetWall(inputs);
      if (wall.kind === 'input-error') {
        return wall;
      }
      return planFramedPart(part, inputs, wall.areaSqFt, [createAreaStep('Area', inputs.area), ...wall.steps.slice(1)]);
    }
    case 'kneeWall': {
      const area = toQuantity(inputs.kneeWallLengthFt * inputs.kneeWallHeightFt, 'sqFt');
      const formula = richText`${toQuantity(inputs.kneeWallLengthFt, 'ft')} × ${toQuantity(inputs.kneeWallHeightFt, 'ft')}`;
      return planFramedPart(part, inputs, area.value, [{ label: 'Area', value: area, formula }]);
    }
    case 'floor':
      return planFramedPart(part, inputs, inputs.floorArea.areaSqFt, [createAreaStep('Area', inputs.floorArea)]);
    case 'slope':
      return planSlopes(inputs, context);
    case 'ceiling':
      return planCeiling(inputs);
  }
}

function planFramedPart(
  part: 'wall' | 'kneeWall' | 'floor',
  inputs: GarageInputs,
  areaSqFt: number,
  areaSteps: Step[],
): PartPlan | InputError {
  const { material, facing, wastePct } = inputs;
  const spacingIn = Number(inputs.spacing);
  const framing = { framingSize: inputs[`${part}Framing`], measuredDepthIn: 0, spacingIn };
  const selected = selectBatt(
    { ...framing, material, facing, targetR: inputs[`${part}TargetR`], battId: AUTOMATIC_BATT },
    part === 'floor' ? 'floor' : 'wall',
  );
  if (selected.kind === 'input-error') {
    return selected;
  }
  const { name } = PARTS[part];
  const board = getPartBoard(inputs, part);
  const batts = takeOffBattPackages(selected.batt, areaSqFt, { spacingIn, wastePct });
  const sheets = takeOffBoardOnFraming(board, areaSqFt, inputs.boardWastePct);
  const wires = part === 'floor' ? takeOffSupportWires(areaSqFt, spacingIn, inputs.wireSpacingIn) : undefined;
  return {
    kind: 'part',
    part,
    areaSqFt,
    cavityR: selected.rValue,
    continuousR: board?.rValue ?? 0,
    steps: [
      ...areaSteps,
      createBattStep('Batt', selected),
      ...batts.steps,
      ...(wires?.steps ?? []),
      ...(board ? [createBoardStep('Board', board)] : []),
      ...sheets.steps,
    ],
    lineItems: [...batts.lineItems, ...sheets.lineItems, ...(wires?.lineItems ?? [])],
    installations: [
      createBattInstallation(name, selected, areaSqFt),
      ...(board ? [createBoardInstallation(name, board, areaSqFt)] : []),
    ],
  };
}

function planSlopes(inputs: GarageInputs, context: CalculationContext): PartPlan | InputError {
  const cathedralInputs = toCathedralInputs(inputs);
  const bay = fillBay(cathedralInputs, context.zone);
  if (bay.kind === 'input-error') {
    return bay;
  }
  const ceiling = measureCeiling(cathedralInputs);
  if (ceiling.kind === 'input-error') {
    return ceiling;
  }
  const takeoff = takeOffCeiling(cathedralInputs, bay, ceiling, context);
  const roomStep: Step = {
    label: 'Room in the rafters',
    value: toQuantity(bay.roomIn, 'fractionIn'),
    formula: richText`${toQuantity(bay.rafterDepthIn, 'fractionIn')} − ${toQuantity(bay.gapIn, 'fractionIn')} vent gap`,
  };
  return {
    kind: 'part',
    part: 'slope',
    areaSqFt: ceiling.areaSqFt,
    cavityR: bay.fillR,
    continuousR: bay.board?.rValue ?? 0,
    steps: [
      ...ceiling.steps,
      roomStep,
      ...(bay.fittedBatt
        ? [createBattStep('Batt', { kind: 'batt', ...bay.fittedBatt, depthIn: bay.fillDepthIn })]
        : []),
      ...(bay.board ? [createBoardStep('Board', bay.board)] : []),
      ...takeoff.steps,
    ],
    lineItems: takeoff.lineItems,
    installations: listInstallations(cathedralInputs, bay, ceiling).map(installation => ({
      ...installation,
      part: PARTS.slope.name,
    })),
  };
}

/** A vented roof with uncompressed batts. The cathedral calculator covers the other assemblies. */
function toCathedralInputs(inputs: GarageInputs): CathedralInputs {
  const { material, spacing, slopeLengthFt, slopeCount, ventGapIn, wastePct, boardWastePct } = inputs;
  const board = getPartBoard(inputs, 'slope');
  return {
    material,
    spacing,
    slopeLengthFt,
    slopeCount,
    ventGapIn,
    wastePct,
    boardWastePct,
    measuredBy: 'slope',
    ridgeLengthFt: inputs.roomLengthFt,
    targetR: inputs.slopeTargetR,
    rafterSize: inputs.slopeFraming,
    baffleDepthIn: ventGapIn,
    boardType: board?.type ?? 'none',
    boardThickness: String(board?.thicknessIn ?? 0),
    roofType: 'vented',
    allowsCompression: false,
    foamSupply: 'kits',
    skylights: [],
    runFt: 0,
    pitch: 0,
    measuredDepthIn: 0,
    furringIn: 0,
    deckFoamIn: 0,
  };
}

function planCeiling(inputs: GarageInputs): PartPlan {
  const { areaSqFt } = inputs.ceilingArea;
  const layers = planAtticLayers({
    product: inputs.material,
    facing: inputs.facing,
    roomIn: FRAMING_MEMBERS[inputs.ceilingFraming].depthIn,
    rToAdd: inputs.ceilingTargetR,
  });
  const takeoff = takeOffAtticLayers(layers, areaSqFt, {
    spacingIn: Number(inputs.spacing),
    wastePct: inputs.wastePct,
  });
  return {
    kind: 'part',
    part: 'ceiling',
    areaSqFt,
    cavityR: layers.addedR,
    continuousR: 0,
    steps: [createAreaStep('Area', inputs.ceilingArea), ...createLayerSteps(layers), ...takeoff.steps],
    lineItems: takeoff.lineItems,
    installations: listAtticInstallations(PARTS.ceiling.name, layers, areaSqFt),
  };
}
