import { SHEETS } from '../../../data/boards';
import { FRAMING_THICKNESS_IN } from '../../../data/framing';
import { SPRAY_FOAMS, type FoamType } from '../../../data/sprayFoams';
import type { RimJoistGeometry } from '../../../diagrams/rimJoistSection';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { removeFloatError, roundDown, roundUp } from '../../../units/rounding';
import type { Step } from '../../estimate';
import { describeBoard, getBoard } from '../../shared/continuousBoard';
import { getFramingMember } from '../../shared/framingFields';
import { countBays, type Takeoff } from '../../shared/packages';
import { createSheetLineItem, getBoardName } from '../../shared/rigidBoard';
import { createSealantLineItem } from '../../shared/sealants';
import { getFoamRPerInch, takeOffFoamProduct } from '../foamProduct';
import type { RimInputs, RimMethod } from './fields';

export interface Rim {
  bayCount: number;
  bayWidthIn: number;
  depthIn: number;
  parallelLengthFt: number;
  areaSqFt: number;
  bayStep: Step;
}

export interface RimFill extends Takeoff {
  rValue: number;
  thicknessIn: number;
  productName: string;
  /** Follows the package count: "2 in XPS". */
  shortName: RichText;
  packages: RichText;
  /** How the target sets the thickness. */
  thicknessStep: Step;
  /** The arithmetic that gives `rValue`. */
  rFormula: RichText;
  board?: RimJoistGeometry['board'];
}

const FOAM_INCREMENT_IN = 0.25;
const MIN_FOAM_IN = 1;

export function measureRim(inputs: RimInputs): Rim {
  const { perimeterFt, parallelLengthFt = 0, spacingIn } = inputs;
  const { depthIn } = getFramingMember(inputs);
  const bayCount = countBays(removeFloatError(perimeterFt - parallelLengthFt), spacingIn);
  const bayWidthIn = spacingIn - FRAMING_THICKNESS_IN;
  const perimeter = toQuantity(perimeterFt, 'ft');
  const run =
    parallelLengthFt > 0 ? richText`(${perimeter} − ${toQuantity(parallelLengthFt, 'ft')} parallel)` : perimeter;
  return {
    bayCount,
    bayWidthIn,
    depthIn,
    parallelLengthFt,
    areaSqFt: ((bayCount * bayWidthIn + parallelLengthFt * 12) * depthIn) / 144,
    bayStep: {
      label: 'Joist bays',
      value: toQuantity(bayCount, 'bay'),
      formula: richText`${run} ÷ ${toQuantity(spacingIn, 'in')}, rounded up`,
    },
  };
}

/** Fills the rim to `targetR` by one method. */
export function fillRim(inputs: RimInputs, rim: Rim, method: RimMethod): RimFill {
  return method === 'board' ? fillWithBoard(inputs, rim) : fillWithFoam(inputs, rim, method);
}

/** Each sheet is ripped into full-length strips. A strip lines a parallel run, or is crosscut into bay pieces. */
function fillWithBoard(inputs: RimInputs, { bayCount, bayWidthIn, depthIn, parallelLengthFt }: Rim): RimFill {
  const { edgeGapIn, boardWastePct, sheetSize, targetR } = inputs;
  const board = getBoard(inputs.boardType, inputs.boardThickness);
  const layerCount = Math.max(1, roundUp(targetR / board.rValue));
  const pieceWidth = toQuantity(removeFloatError(bayWidthIn - 2 * edgeGapIn), 'fractionIn');
  const pieceHeight = toQuantity(removeFloatError(depthIn - 2 * edgeGapIn), 'fractionIn');
  const sheet = SHEETS[sheetSize];
  const piecesPerStrip = roundDown((sheet.lengthFt * 12) / pieceWidth.value);
  const stripsPerSheet = roundDown((sheet.widthFt * 12) / pieceHeight.value);
  const bayStripCount = roundUp((bayCount * layerCount) / piecesPerStrip);
  const parallelStripCount = roundUp((parallelLengthFt * layerCount) / sheet.lengthFt);
  const strips = toQuantity(bayStripCount + parallelStripCount, 'number');
  const stripsWithWaste = toQuantity(strips.value * (1 + boardWastePct / 100), 'number');
  const sheets = toQuantity(roundUp(stripsWithWaste.value / stripsPerSheet), 'sheet');
  const layerSeamFt = (bayCount * 2 * (bayWidthIn + depthIn)) / 12 + 2 * parallelLengthFt;
  const seam = toQuantity(layerSeamFt * layerCount, 'ft');
  const parallelLength = toQuantity(parallelLengthFt, 'ft');
  const timesLayers = layerCount > 1 ? ` × ${layerCount} layers` : '';
  const layerSeams = richText`${toQuantity(bayCount, 'bay')} × 2 × (${toQuantity(bayWidthIn, 'fractionIn')} + ${toQuantity(depthIn, 'fractionIn')})${parallelLengthFt > 0 ? richText` + 2 × ${parallelLength}` : ''}`;

  const steps: Step[] = [
    {
      label: 'Pieces per sheet',
      value: toQuantity(piecesPerStrip * stripsPerSheet, 'piece'),
      formula: richText`${stripsPerSheet} strips ${pieceHeight} high × ${piecesPerStrip} pieces ${pieceWidth} wide`,
    },
    {
      label: 'Strips for the bays',
      value: toQuantity(bayStripCount, 'number'),
      formula: richText`${toQuantity(bayCount, 'bay')}${timesLayers} ÷ ${piecesPerStrip} per strip, rounded up`,
    },
  ];
  if (parallelLengthFt > 0) {
    const formula = richText`${parallelLength}${timesLayers} ÷ ${toQuantity(sheet.lengthFt, 'ft')}, rounded up`;
    steps.push({ label: 'Strips for parallel runs', value: toQuantity(parallelStripCount, 'number'), formula });
  }
  if (boardWastePct > 0) {
    steps.push({
      label: 'With waste',
      value: stripsWithWaste,
      formula: richText`${strips} strips + ${toQuantity(boardWastePct, 'percent')}`,
    });
  }
  steps.push(
    {
      label: 'Board to buy',
      value: sheets,
      formula: richText`${stripsWithWaste} strips ÷ ${stripsPerSheet} per sheet, rounded up`,
    },
    {
      label: 'Edges to foam',
      value: seam,
      formula: layerCount > 1 ? richText`(${layerSeams})${timesLayers}` : layerSeams,
    },
  );
  return {
    rValue: removeFloatError(board.rValue * layerCount),
    rFormula: richText`${layerCount} × ${toQuantity(board.rValue, 'r')}`,
    thicknessIn: board.thicknessIn * layerCount,
    productName: getBoardName(board.type, board.thicknessIn),
    shortName: describeBoard(board),
    packages: sheets,
    thicknessStep: {
      label: 'Layers of board',
      value: toQuantity(layerCount, 'number'),
      formula:
        targetR > 0
          ? richText`${toQuantity(targetR, 'r')} ÷ ${toQuantity(board.rValue, 'r')} for ${describeBoard(board)}, rounded up`
          : 'One layer seals the rim',
    },
    steps,
    lineItems: [
      createSheetLineItem(board.type, board.thicknessIn, sheets.value, sheetSize),
      createSealantLineItem('foam-can', seam.value, inputs.canYieldFt),
    ],
    board: {
      layerCount,
      edgeGapIn,
      layout: {
        sheet,
        pieceWidthIn: pieceWidth.value,
        pieceHeightIn: pieceHeight.value,
        piecesPerStrip,
        stripsPerSheet,
      },
    },
  };
}

function fillWithFoam(inputs: RimInputs, rim: Rim, foamType: FoamType): RimFill {
  const { name } = SPRAY_FOAMS[foamType];
  const rPerInch = getFoamRPerInch(inputs, foamType);
  const targetThicknessIn = roundUp(roundUp(inputs.targetR, 0.1) / rPerInch, FOAM_INCREMENT_IN);
  const thicknessIn = Math.max(MIN_FOAM_IN, targetThicknessIn);
  const { steps, lineItems } = takeOffFoamProduct(inputs, foamType, rim.areaSqFt, thicknessIn);
  const bays = richText`${toQuantity(rim.bayCount, 'bay')} × ${toQuantity(rim.bayWidthIn, 'fractionIn')}`;
  const length = rim.parallelLengthFt > 0 ? richText`(${bays} + ${toQuantity(rim.parallelLengthFt, 'ft')})` : bays;
  const areaStep: Step = {
    label: 'Rim area',
    value: toQuantity(rim.areaSqFt, 'sqFt'),
    formula: richText`${length} × ${toQuantity(rim.depthIn, 'fractionIn')}`,
  };
  return {
    rValue: roundDown(thicknessIn * rPerInch, 0.1),
    thicknessIn,
    rFormula: richText`${toQuantity(thicknessIn, 'fractionIn')} × ${toQuantity(rPerInch, 'rPerIn')}, rounded down`,
    productName: name,
    shortName: name.toLowerCase(),
    packages: toQuantity(
      lineItems.reduce((sum, { quantity }) => sum + quantity, 0),
      inputs.foamSupply === 'kits' ? 'kit' : 'set',
    ),
    thicknessStep: {
      label: 'Foam thickness',
      value: toQuantity(thicknessIn, 'fractionIn'),
      formula:
        targetThicknessIn < MIN_FOAM_IN
          ? 'The thinnest pass'
          : richText`${toQuantity(inputs.targetR, 'r')} ÷ ${toQuantity(rPerInch, 'rPerIn')}, up to the next ${toQuantity(FOAM_INCREMENT_IN, 'fractionIn')}`,
    },
    steps: [areaStep, ...steps],
    lineItems,
  };
}
