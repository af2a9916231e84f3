import { SPRAY_FOAMS } from '../../../data/sprayFoams';
import { formatTradeSize } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { Installation } from '../../estimate';
import { takeOffBattPackages } from '../../shared/battChoice';
import { getBattName } from '../../shared/battFit';
import { createBaffleLineItem } from '../../shared/ceilingAccessories';
import { createBoardInstallation, takeOffBoardOnFraming } from '../../shared/continuousBoard';
import { getDensePackDensity, getDensePackMaterial } from '../../shared/densePackFields';
import { deductFraming, takeOffDensePack } from '../../shared/densePackTakeoff';
import { createLinearLineItem, type LinearProduct } from '../../shared/packageSizes';
import { addWaste, type Takeoff } from '../../shared/packages';
import { createBayStapleLineItem } from '../../shared/staples';
import { takeOffFoamProduct } from '../foamProduct';
import { needsRigidBaffles, type Bay } from './fillBay';
import { isFoam, MATERIAL_NAMES, STOCK_FURRING_LENGTH_FT, type CathedralInputs } from './inputs';
import type { Ceiling } from './measureCeiling';

/** Counts the packages of every layer, then the baffles, staples and furring. */
export function takeOffCeiling(
  inputs: CathedralInputs,
  bay: Bay,
  ceiling: Ceiling,
  context: CalculationContext,
): Takeoff & { baffleCount: number } {
  const spacingIn = Number(inputs.spacing);
  const cavity = deductFraming(ceiling.areaSqFt, spacingIn);
  const parts: Takeoff[] = [];
  if (bay.deckFoamIn > 0 || bay.fillRPerInch !== undefined) {
    parts.push({ steps: [cavity.step], lineItems: [] });
  }
  if (bay.deckFoamIn > 0) {
    parts.push(takeOffFoamProduct(inputs, 'closed-cell', cavity.areaSqFt, bay.deckFoamIn));
  }
  if (isFoam(inputs.material)) {
    parts.push(takeOffFoamProduct(inputs, inputs.material, cavity.areaSqFt, bay.fillDepthIn));
  } else if (inputs.material === 'dense-pack') {
    const waste = addWaste(cavity.areaSqFt, inputs.wastePct);
    const densePack = takeOffDensePack(
      getDensePackMaterial(inputs, context),
      waste.areaSqFt,
      bay.fillDepthIn,
      getDensePackDensity(inputs),
    );
    parts.push({ steps: [...waste.steps, ...densePack.steps], lineItems: densePack.lineItems });
  } else if (bay.fittedBatt) {
    parts.push(takeOffBattPackages(bay.fittedBatt.batt, ceiling.areaSqFt, { ...inputs, spacingIn }));
  }
  parts.push(takeOffBoardOnFraming(bay.board, ceiling.areaSqFt, inputs));
  const baffles = bay.gapIn > 0 && bay.fillR > 0 ? takeOffBaffles(inputs, bay, ceiling) : undefined;
  const baffleCount = baffles?.baffleCount ?? 0;
  const facedSqFt = bay.fittedBatt?.batt.facing === 'kraft' ? ceiling.areaSqFt : 0;
  const staples = createBayStapleLineItem({ facedSqFt, spacingIn, baffleCount }, inputs);
  parts.push({ steps: baffles?.steps ?? [], lineItems: [...(baffles?.lineItems ?? []), staples] });
  if (inputs.furringIn > 0) {
    parts.push(takeOffFurring(inputs, ceiling));
  }
  return { baffleCount, steps: parts.flatMap(part => part.steps), lineItems: parts.flatMap(part => part.lineItems) };
}

function takeOffBaffles(
  { spacing, baffleLengthFt }: CathedralInputs,
  bay: Bay,
  { bayCount, slopeLengthFt }: Ceiling,
): Takeoff & { baffleCount: number } {
  const bafflesPerBay = roundUp(slopeLengthFt / baffleLengthFt);
  const baffleCount = bayCount * bafflesPerBay;
  const formula = richText`${toQuantity(bayCount, 'bay')} × ${bafflesPerBay} per bay, ${toQuantity(baffleLengthFt, 'ft')} each`;
  const type = needsRigidBaffles(bay) ? 'rigid' : 'standard';
  return {
    baffleCount,
    steps: [{ label: 'Baffles', value: toQuantity(baffleCount, 'number'), formula }],
    lineItems: [createBaffleLineItem(baffleCount, Number(spacing), bay.gapIn, 'End to end in every bay', type)],
  };
}

function takeOffFurring(
  { furringIn, furringLengthFt, slopeCount }: CathedralInputs,
  { bayCount, slopeLengthFt }: Ceiling,
): Takeoff {
  const rafterCount = bayCount + Number(slopeCount);
  const furring: LinearProduct = {
    productKey: `furring/${furringIn}`,
    name: `Furring, ${formatTradeSize(furringIn)} deep`,
    unit: 'piece',
    stockLengthFt: STOCK_FURRING_LENGTH_FT,
  };
  const note = richText`${rafterCount} rafters × ${toQuantity(slopeLengthFt, 'ft')}`;
  const pieceCount = roundUp((rafterCount * slopeLengthFt) / furringLengthFt);
  return { steps: [], lineItems: [createLinearLineItem(furring, pieceCount, furringLengthFt, note)] };
}

export function listInstallations({ material }: CathedralInputs, bay: Bay, { areaSqFt }: Ceiling): Installation[] {
  const { fittedBatt, board } = bay;
  const layers = [
    {
      product: SPRAY_FOAMS['closed-cell'].name,
      rValue: bay.deckFoamR,
      thicknessIn: bay.deckFoamIn,
      isFromLabel: false,
    },
    {
      product: fittedBatt ? getBattName(fittedBatt.batt) : MATERIAL_NAMES[material],
      rValue: bay.fillR,
      thicknessIn: bay.fillDepthIn,
      isFromLabel: fittedBatt?.isCompressed === false,
    },
  ];
  const part = 'Cathedral ceiling';
  return [
    ...layers.filter(layer => layer.rValue > 0).map(layer => ({ part, areaSqFt, ...layer })),
    ...(board ? [createBoardInstallation(part, board, areaSqFt)] : []),
  ];
}
