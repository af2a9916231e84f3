import { SPRAY_FOAMS } from '../../../data/sprayFoams';
import { formatText } from '../../../units/format';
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
import { addWaste, type Takeoff } from '../../shared/packages';
import { takeOffFoamProduct } from '../foamProduct';
import { needsRigidBaffles, type Bay } from './fillBay';
import { isFoam, MATERIAL_NAMES, type CathedralInputs } from './inputs';
import type { Ceiling } from './measureCeiling';

const FURRING_LENGTH_FT = 8;

/** Counts the packages of every layer, then the baffles and furring. */
export function takeOffCeiling(
  inputs: CathedralInputs,
  bay: Bay,
  ceiling: Ceiling,
  context: CalculationContext,
): Takeoff {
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
  parts.push(takeOffBoardOnFraming(bay.board, ceiling.areaSqFt, inputs.boardWastePct));
  if (bay.gapIn > 0 && bay.fillR > 0) {
    parts.push(takeOffBaffles(inputs, bay, ceiling));
  }
  if (inputs.furringIn > 0) {
    parts.push(takeOffFurring(inputs, ceiling));
  }
  return { steps: parts.flatMap(part => part.steps), lineItems: parts.flatMap(part => part.lineItems) };
}

function takeOffBaffles(
  { spacing, baffleLengthFt }: CathedralInputs,
  bay: Bay,
  { bayCount, slopeLengthFt }: Ceiling,
): Takeoff {
  const bafflesPerBay = roundUp(slopeLengthFt / baffleLengthFt);
  const baffleCount = bayCount * bafflesPerBay;
  const formula = richText`${toQuantity(bayCount, 'bay')} × ${bafflesPerBay} per bay, ${toQuantity(baffleLengthFt, 'ft')} each`;
  const type = needsRigidBaffles(bay) ? 'rigid' : 'standard';
  return {
    steps: [{ label: 'Baffles', value: toQuantity(baffleCount, 'number'), formula }],
    lineItems: [createBaffleLineItem(baffleCount, Number(spacing), bay.gapIn, 'End to end in every bay', type)],
  };
}

function takeOffFurring({ furringIn, slopeCount }: CathedralInputs, { bayCount, slopeLengthFt }: Ceiling): Takeoff {
  const rafterCount = bayCount + Number(slopeCount);
  return {
    steps: [],
    lineItems: [
      {
        productKey: `furring/${furringIn}`,
        name: `Furring, ${formatText(toQuantity(furringIn, 'fractionIn'), 'us')} deep, ${FURRING_LENGTH_FT} ft`,
        quantity: roundUp((rafterCount * slopeLengthFt) / FURRING_LENGTH_FT),
        unit: 'piece',
        note: richText`${rafterCount} rafters × ${toQuantity(slopeLengthFt, 'ft')}`,
      },
    ],
  };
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
