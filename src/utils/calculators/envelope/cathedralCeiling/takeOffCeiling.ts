import { DEFAULT_YIELD_LOSS_PCT, SPRAY_FOAMS, type FoamType } from '../../../data/sprayFoams';
import { formatText } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { Installation } from '../../estimate';
import { getBattName, takeOffBatts } from '../../shared/battFit';
import { BAFFLE_LENGTH_FT, createBaffleLineItem } from '../../shared/ceilingAccessories';
import { deductFraming, DENSE_PACK_CELLULOSE_LB_PER_CU_FT, takeOffDensePack } from '../../shared/densePackTakeoff';
import { getMaterial } from '../../shared/looseFill';
import { addWaste, type Takeoff } from '../../shared/packages';
import {
  createBoardTapeLineItem,
  createCapFastenerLineItem,
  getBoardName,
  takeOffSheets,
} from '../../shared/rigidBoard';
import { takeOffSprayFoam } from '../../shared/sprayFoamTakeoff';
import type { Bay } from './fillBay';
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
  const takeOffFoam = (foamType: FoamType, thicknessIn: number): Takeoff =>
    takeOffSprayFoam({
      foamType,
      thicknessIn,
      supply: inputs.foamSupply,
      areaSqFt: cavity.areaSqFt,
      yieldLossPct: inputs.yieldLossPct ?? DEFAULT_YIELD_LOSS_PCT[inputs.foamSupply],
    });

  const parts: Takeoff[] = [];
  if (bay.deckFoamIn > 0 || bay.fillRPerInch !== undefined) {
    parts.push({ steps: [cavity.step], lineItems: [] });
  }
  if (bay.deckFoamIn > 0) {
    parts.push(takeOffFoam('closed-cell', bay.deckFoamIn));
  }
  if (isFoam(inputs.material)) {
    parts.push(takeOffFoam(inputs.material, bay.fillDepthIn));
  } else if (inputs.material === 'dense-pack') {
    const waste = addWaste(cavity.areaSqFt, inputs.wastePct);
    const densePack = takeOffDensePack(
      getMaterial(context, 'cellulose'),
      waste.areaSqFt,
      bay.fillDepthIn,
      DENSE_PACK_CELLULOSE_LB_PER_CU_FT,
    );
    parts.push({ steps: [...waste.steps, ...densePack.steps], lineItems: densePack.lineItems });
  } else if (bay.fittedBatt) {
    parts.push(takeOffBatts(bay.fittedBatt.batt, spacingIn, ceiling.areaSqFt, inputs.wastePct));
  }
  if (bay.board) {
    const { steps, lineItems, sheetCount } = takeOffSheets(
      bay.board.type,
      bay.board.thicknessIn,
      ceiling.areaSqFt,
      inputs.boardWastePct,
    );
    parts.push({
      steps,
      lineItems: [...lineItems, createBoardTapeLineItem(sheetCount), createCapFastenerLineItem(sheetCount)],
    });
  }
  if (bay.gapIn > 0 && bay.totalR > 0) {
    parts.push(takeOffBaffles(ceiling, spacingIn, bay.gapIn));
  }
  if (inputs.furringIn > 0) {
    parts.push(takeOffFurring(inputs, ceiling));
  }
  return { steps: parts.flatMap(part => part.steps), lineItems: parts.flatMap(part => part.lineItems) };
}

function takeOffBaffles({ bayCount, slopeLengthFt }: Ceiling, spacingIn: number, gapIn: number): Takeoff {
  const bafflesPerBay = roundUp(slopeLengthFt / BAFFLE_LENGTH_FT);
  const baffleCount = bayCount * bafflesPerBay;
  const formula = richText`${toQuantity(bayCount, 'bay')} × ${bafflesPerBay} per bay, ${toQuantity(BAFFLE_LENGTH_FT, 'ft')} each`;
  return {
    steps: [{ label: 'Baffles', value: toQuantity(baffleCount, 'number'), formula }],
    lineItems: [createBaffleLineItem(baffleCount, spacingIn, gapIn, 'End to end in every bay')],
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
    ...(board
      ? [
          {
            product: getBoardName(board.type, board.thicknessIn),
            rValue: board.rValue,
            thicknessIn: board.thicknessIn,
            isFromLabel: true,
          },
        ]
      : []),
  ];
  return layers.filter(layer => layer.rValue > 0).map(layer => ({ part: 'Cathedral ceiling', areaSqFt, ...layer }));
}
