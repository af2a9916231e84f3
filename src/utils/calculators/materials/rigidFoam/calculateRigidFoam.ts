import { BOARDS, SHEETS } from '../../../data/boards';
import type { SheetLayoutGeometry } from '../../../diagrams/sheetLayout';
import { createAreaValue, type Area } from '../../../forms/area';
import { formatCount } from '../../../units/format';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { Estimate, LineItem, NextStep, Notice, Step } from '../../estimate';
import {
  createBoardAdhesiveLineItem,
  createBoardAnchorLineItem,
  createBoardTapeLineItem,
  createCapFastenerLineItem,
} from '../../shared/boardAccessories';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { getCodeBadge } from '../../shared/codeCheck';
import { describeBoard } from '../../shared/continuousBoard';
import { addWaste, countPackages, createAreaStep } from '../../shared/packages';
import { createSheetLineItem, getBoardName, getStockBoard } from '../../shared/rigidBoard';
import { THERMAL_BARRIER_NOTICE } from '../../shared/sprayFoamTakeoff';
import { measurePerimeterFt } from '../common/footprint';
import { compareBoards, describeStack, suggestCodeStacks } from './alternatives';
import { createBoardStack, POLYISO_DERATE_BELOW_F, POLYISO_DERATE_PCT, type BoardStack } from './boardStack';
import { BOARD_LOCATIONS, isOnMasonry, type RigidFoamInputs } from './inputs';

/** Sheets, tape and fastening for layers of one stock board. Code minimums use the label R, never the derated one. */
export function calculateRigidFoam(
  inputs: RigidFoamInputs,
  context: CalculationContext,
): Estimate<SheetLayoutGeometry> {
  const { area, boardType, sheetSize } = inputs;
  const sheet = SHEETS[sheetSize];
  const location = BOARD_LOCATIONS[inputs.location];
  const board = getStockBoard(boardType, Number(inputs.boardThickness));
  const stack = createBoardStack(boardType, board, Number(inputs.layerCount), inputs.designTemperatureF);
  const { layerCount } = stack;
  const waste = addWaste(area.areaSqFt, inputs.wastePct);
  const layer = countPackages(
    layerCount > 1 ? 'Sheets per layer' : 'Sheets to buy',
    waste.areaSqFt,
    sheet.areaSqFt,
    'sheet',
  );
  const sheets = toQuantity(layer.count * layerCount, 'sheet');
  const labelR = toQuantity(stack.labelR, 'r');
  const designR = toQuantity(stack.designR, 'r');
  const { name } = BOARDS[boardType];
  // The rate per sheet counts half of each outer edge.
  const edgeFt = roundUp((layerCount * measurePerimeterFt(area)) / 2);
  return {
    kind: 'estimate',
    summary: {
      value: sheets,
      caption: richText`of ${describeBoard({ type: boardType, ...board })}`,
      detail: stack.isDerated
        ? richText`${designR} in the cold, ${labelR} label`
        : richText`${labelR} in ${formatCount(layerCount, 'layer')}`,
      badge: getCodeBadge(context, location.assembly, inputs.cavityR, stack.labelR),
    },
    synopsis: richText`${labelR} ${name} · ${toQuantity(area.areaSqFt, 'sqFt')} · ${sheets}`,
    steps: [
      ...createRValueSteps(stack, inputs.designTemperatureF),
      createAreaStep('Area', area),
      ...waste.steps,
      layer.step,
      ...(layerCount > 1
        ? [{ label: 'Sheets to buy', value: sheets, formula: richText`${layer.step.value} × ${layerCount} layers` }]
        : []),
    ],
    totals: [
      { label: 'Label R-value', value: labelR },
      { label: 'At design temperature', value: designR },
      { label: 'Total thickness', value: toQuantity(stack.thicknessIn, 'fractionIn') },
      {
        label: 'Spare board',
        value: toQuantity((layer.count * sheet.areaSqFt - area.areaSqFt) * layerCount, 'sqFt'),
      },
    ],
    lineItems: [
      createSheetLineItem(boardType, board.thicknessIn, sheets.value, sheetSize),
      createBoardTapeLineItem(sheets.value, inputs, edgeFt),
      ...listAttachments(inputs, layer.count, sheets.value),
    ],
    notices: listBoardNotices(inputs, stack),
    tables: [compareBoards(stack, layer.count, inputs, context)],
    suggestions: suggestCodeStacks(stack, inputs, context),
    nextSteps: inputs.location === 'wall' ? [createVaporStep(area, stack)] : undefined,
    installations: [
      {
        part: location.part,
        product: `${getBoardName(boardType, board.thicknessIn)}${layerCount > 1 ? `, ${layerCount} layers` : ''}`,
        areaSqFt: area.areaSqFt,
        rValue: stack.labelR,
        thicknessIn: stack.thicknessIn,
        isFromLabel: true,
      },
    ],
    geometry: {
      ...getDrawnSurface(area),
      sheet,
      boardName: name,
      boardIn: board.thicknessIn,
      layerCount,
      labelR: stack.labelR,
    },
  };
}

function createRValueSteps(stack: BoardStack, designTemperatureF: number): Step[] {
  const labelR = toQuantity(stack.labelR, 'r');
  const temperature = toQuantity(designTemperatureF, 'degF');
  const threshold = toQuantity(POLYISO_DERATE_BELOW_F, 'degF');
  const labelStep: Step = {
    label: 'Label R-value',
    value: labelR,
    formula: richText`${describeStack(stack)} ${BOARDS[stack.boardType].name} at ${toQuantity(stack.board.rValue, 'r')} a sheet`,
  };
  const derateStep: Step = {
    label: 'Cold-weather R-value',
    value: toQuantity(stack.designR, 'r'),
    formula: stack.isDerated
      ? richText`${labelR} − ${toQuantity(POLYISO_DERATE_PCT, 'percent')}, as ${temperature} is below ${threshold}`
      : richText`No loss, as ${temperature} is not below ${threshold}`,
  };
  return stack.boardType === 'polyiso' ? [labelStep, derateStep] : [labelStep];
}

/** Every layer is glued, but one set of fasteners passes through them all. */
function listAttachments(inputs: RigidFoamInputs, sheetsPerLayer: number, sheetCount: number): LineItem[] {
  const createFasteners = isOnMasonry(inputs) ? createBoardAnchorLineItem : createCapFastenerLineItem;
  return [
    ...(inputs.attachment === 'fasteners' ? [] : [createBoardAdhesiveLineItem(sheetCount, inputs)]),
    ...(inputs.attachment === 'adhesive' ? [] : [createFasteners(sheetsPerLayer, inputs)]),
  ];
}

function createVaporStep({ areaSqFt }: Area, { labelR }: BoardStack): NextStep {
  return {
    label: 'Check the vapor barrier',
    detail: 'Foam outside changes what may go inside',
    calculatorKey: 'vapor-barrier',
    values: { area: createAreaValue(areaSqFt), assembly: 'wall', continuousR: labelR },
  };
}

function listBoardNotices({ location, cavityR }: RigidFoamInputs, stack: BoardStack): Notice[] {
  const notices: Notice[] = [];
  if (stack.layerCount > 1) {
    notices.push({
      tone: 'info',
      title: 'Stagger the seams',
      body: richText`Offset each layer by half a sheet and tape every one. Fasteners must pass through all ${toQuantity(stack.thicknessIn, 'fractionIn')}.`,
    });
  }
  if (stack.boardType === 'polyiso' && location === 'basement') {
    notices.push({
      tone: 'warning',
      title: 'Keep polyiso dry',
      body: 'It takes up water. Use it on the inside face only, clear of the slab, and never against soil.',
    });
  }
  if (location === 'wall' && cavityR > 0) {
    notices.push({
      tone: 'warning',
      title: 'No polyethylene inside this wall',
      body: 'With foam outside, the wall must dry inward. The vapor barrier calculator shows what your zone allows.',
    });
  }
  return [...notices, THERMAL_BARRIER_NOTICE, ...(location === 'ceiling' ? CLEARANCE_NOTICES : [])];
}

/** Returns the first added rectangle, or else a wall one sheet high with the same area. */
function getDrawnSurface({ areaSqFt, sections }: Area): { lengthFt: number; heightFt: number } {
  const rectangle = sections.find(({ operation, shape }) => operation === 'add' && shape === 'rectangle');
  const heightFt = Math.min(8, Math.sqrt(areaSqFt));
  return rectangle
    ? { lengthFt: rectangle.lengthFt, heightFt: rectangle.widthFt }
    : { lengthFt: areaSqFt / heightFt, heightFt };
}
