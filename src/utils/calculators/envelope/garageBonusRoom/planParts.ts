import { FRAMING_MEMBERS } from '../../../data/framing';
import type { BuildingPart } from '../../../diagrams/buildingSection';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Figure, InputError, Installation, Notice, Step } from '../../estimate';
import { createEaveBaffleLineItem } from '../../shared/atticAccessories';
import { createBattInstallation, createBattStep, leavesVoid, takeOffBattPackages } from '../../shared/battChoice';
import { checkCeilingLoad } from '../../shared/ceilingLoad';
import { createBoardInstallation, createBoardStep } from '../../shared/continuousBoard';
import { measureNetWall } from '../../shared/openings';
import { createAreaStep, type Takeoff } from '../../shared/packages';
import type { InstalledR } from '../../shared/requirements';
import { takeOffSheets } from '../../shared/rigidBoard';
import { takeOffLeveling } from '../atticBatts/levelBays';
import { createLayerSteps, listAtticInstallations, takeOffAtticLayers } from '../atticBatts/takeOffAtticLayers';
import { weighAtticLayers } from '../atticBatts/weighAtticLayers';
import { fillBay } from '../cathedralCeiling/fillBay';
import { STOCK_FURRING_LENGTH_FT, type CathedralInputs } from '../cathedralCeiling/inputs';
import { measureCeiling } from '../cathedralCeiling/measureCeiling';
import { listInstallations, takeOffCeiling } from '../cathedralCeiling/takeOffCeiling';
import { takeOffSupportWires } from '../floorBatts/supportWires';
import { getPartBoard, PARTS, type GarageInputs } from './inputs';
import { planCeilingLayers, selectPartBatt } from './selectBatts';

export interface PartPlan extends Takeoff, InstalledR {
  kind: 'part';
  part: BuildingPart;
  areaSqFt: number;
  installations: Installation[];
  notices?: Notice[];
  totals?: Figure[];
  /** Baffles that run end to end and are stapled to the deck. */
  baffleCount?: number;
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
      return planCeiling(inputs, context);
  }
}

function planFramedPart(
  part: 'wall' | 'kneeWall' | 'floor',
  inputs: GarageInputs,
  areaSqFt: number,
  areaSteps: Step[],
): PartPlan | InputError {
  const { wastePct } = inputs;
  const spacingIn = Number(inputs.spacing);
  const selected = selectPartBatt(part, inputs);
  if (selected.kind === 'input-error') {
    return selected;
  }
  const { name } = PARTS[part];
  const board = getPartBoard(inputs, part);
  const batts = takeOffBattPackages(selected.batt, areaSqFt, {
    spacingIn,
    wastePct,
    packageAreaSqFt: inputs[`${part}PackageAreaSqFt`],
  });
  const sheets = board && takeOffSheets(board.type, board.thicknessIn, areaSqFt, inputs);
  const wires = part === 'floor' ? takeOffSupportWires(areaSqFt, spacingIn, inputs) : undefined;
  return {
    kind: 'part',
    part,
    areaSqFt,
    cavityR: selected.rValue,
    continuousR: board?.rValue ?? 0,
    isCavityFull: !leavesVoid(selected.batt, FRAMING_MEMBERS[inputs[`${part}Framing`]].depthIn),
    steps: [
      ...areaSteps,
      createBattStep('Batt', selected),
      ...batts.steps,
      ...(wires?.steps ?? []),
      ...(board ? [createBoardStep('Board', board)] : []),
      ...(sheets?.steps ?? []),
    ],
    lineItems: [...batts.lineItems, ...(sheets?.lineItems ?? []), ...(wires?.lineItems ?? [])],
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
    baffleCount: takeoff.baffleCount,
    installations: listInstallations(cathedralInputs, bay, ceiling).map(installation => ({
      ...installation,
      part: PARTS.slope.name,
    })),
  };
}

/** A vented roof with uncompressed batts. The cathedral calculator covers the other assemblies. */
function toCathedralInputs(inputs: GarageInputs): CathedralInputs {
  const board = getPartBoard(inputs, 'slope');
  return {
    ...inputs,
    measuredBy: 'slope',
    ridgeLengthFt: inputs.roomLengthFt,
    targetR: inputs.slopeTargetR,
    rafterSize: inputs.slopeFraming,
    baffleDepthIn: inputs.ventGapIn,
    packageAreaSqFt: inputs.slopePackageAreaSqFt,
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
    furringLengthFt: STOCK_FURRING_LENGTH_FT,
    deckFoamIn: 0,
  };
}

function planCeiling(inputs: GarageInputs, context: CalculationContext): PartPlan {
  const { areaSqFt } = inputs.ceilingArea;
  const spacingIn = Number(inputs.spacing);
  const layers = planCeilingLayers(inputs);
  const takeoff = takeOffAtticLayers(layers, areaSqFt, {
    spacingIn,
    wastePct: inputs.wastePct,
    firstPackageAreaSqFt: inputs.ceilingPackageAreaSqFt,
    crosswisePackageAreaSqFt: inputs.crosswisePackageAreaSqFt,
  });
  const leveling = takeOffLeveling(layers, areaSqFt, spacingIn, inputs, context);
  const load = checkCeilingLoad({
    drywall: inputs.drywall,
    spacingIn,
    addedLbPerSqFt: weighAtticLayers(layers, inputs),
  });
  return {
    kind: 'part',
    part: 'ceiling',
    areaSqFt,
    cavityR: layers.addedR,
    continuousR: 0,
    steps: [createAreaStep('Area', inputs.ceilingArea), ...createLayerSteps(layers), ...takeoff.steps],
    lineItems: [
      ...takeoff.lineItems,
      ...leveling.lineItems,
      createEaveBaffleLineItem(inputs.eaveLengthFt ?? 0, spacingIn),
    ],
    notices: [...load.notices, ...leveling.notices],
    totals: load.totals,
    installations: listAtticInstallations(PARTS.ceiling.name, layers, areaSqFt),
  };
}
