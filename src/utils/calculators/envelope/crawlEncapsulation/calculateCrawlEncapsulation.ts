import type { CrawlGeometry } from '../../../diagrams/crawlSection';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { ComparisonTable, Estimate, InputError, Notice } from '../../estimate';
import { createBoardAnchorLineItem, createBoardTapeLineItem } from '../../shared/boardAccessories';
import {
  createBoardInstallation,
  createBoardStep,
  describeBoard,
  getBoard,
  suggestBoards,
} from '../../shared/continuousBoard';
import { describeCost } from '../../shared/describeCost';
import { checkRequirements, createWaysToTarget } from '../../shared/requirements';
import { takeOffSheets } from '../../shared/rigidBoard';
import {
  createSheetingTapeLineItem,
  describeRoll,
  POLYETHYLENE_ROLLS,
  type PolyethyleneRollSize,
} from '../../shared/sheeting';
import { COMBUSTION_NOTICE, FOAM_COVER_NOTICE, WATER_NOTICE } from '../notices';
import { createPinLineItem } from './barrierPins';
import type { CrawlInputs } from './fields';
import { measureCrawlSpace, type CrawlSpace } from './measureCrawlSpace';
import { takeOffBarrier } from './takeOffBarrier';

const CRAWL_NOTICES: Notice[] = [
  WATER_NOTICE,
  COMBUSTION_NOTICE,
  FOAM_COVER_NOTICE,
  {
    tone: 'info',
    title: 'A sealed crawl space must be dried',
    body: 'Plan on a dehumidifier, an exhaust fan or air from the house, and test for radon. Confirm with your code office.',
  },
  {
    tone: 'info',
    title: 'The termite gap is a local rule',
    body: richText`${toQuantity(3, 'in')} is common, and some states ask for ${toQuantity(6, 'in')}. Confirm with your code office and your termite warranty.`,
  },
];

/** Board on the foundation walls and a sealed barrier over the ground (IRC R408.3). */
export function calculateCrawlEncapsulation(
  inputs: CrawlInputs,
  context: CalculationContext,
): Estimate<CrawlGeometry> | InputError {
  const crawlSpace = measureCrawlSpace(inputs);
  if (crawlSpace.kind === 'input-error') {
    return crawlSpace;
  }

  const { perimeterFt, pierPerimeterFt, boardAreaSqFt, barrierAreaSqFt } = crawlSpace;
  const thicknessMil = Number(inputs.thicknessMil);
  const board = getBoard(inputs.boardType, inputs.boardThickness);
  const requirements = { targetR: inputs.targetR, continuousTargetR: 0 };
  const check = checkRequirements(context, 'crawl', requirements, { cavityR: 0, continuousR: board.rValue });
  const sheets = takeOffSheets(board.type, board.thicknessIn, boardAreaSqFt, inputs);
  const barrier = takeOffBarrier(inputs, crawlSpace);
  const rollWidth = toQuantity(POLYETHYLENE_ROLLS[inputs.rollSize].widthFt, 'ft');
  const jointCount = barrier.rollCount - 1;
  const edgeFt = perimeterFt + pierPerimeterFt;
  const tapeLength = toQuantity(barrier.seamFt + edgeFt + jointCount * rollWidth.value, 'ft');
  const sheetCount = toQuantity(sheets.sheetCount, 'sheet');
  const rollCount = toQuantity(barrier.rollCount, 'roll');
  return {
    kind: 'estimate',
    summary: {
      value: sheetCount,
      caption: richText`of ${describeBoard(board)}`,
      detail: check.shortfall ?? richText`And ${rollCount} of ground barrier`,
      badge: check.badge,
    },
    synopsis: richText`${toQuantity(board.rValue, 'r')} walls · ${toQuantity(inputs.area.areaSqFt, 'sqFt')} · ${sheetCount}, ${rollCount}`,
    steps: [
      ...check.targetSteps,
      createBoardStep('Board on the walls', board),
      ...check.achievedSteps,
      ...crawlSpace.boardSteps,
      ...sheets.steps,
      ...crawlSpace.barrierSteps,
      ...barrier.steps,
      {
        label: 'Length of laps',
        value: toQuantity(barrier.seamFt, 'ft'),
        formula: richText`${toQuantity(barrierAreaSqFt, 'sqFt')} ÷ (${rollWidth} − ${toQuantity(inputs.lapIn, 'in')} lap)`,
      },
      {
        label: 'Seams to tape',
        value: tapeLength,
        formula: richText`${toQuantity(barrier.seamFt, 'ft')} of laps + ${toQuantity(edgeFt, 'ft')} of edges${jointCount > 0 ? richText` + ${jointCount} × ${rollWidth} at roll ends` : ''}`,
      },
    ],
    totals: [
      { label: 'Board area', value: toQuantity(boardAreaSqFt, 'sqFt') },
      { label: 'Barrier area', value: toQuantity(barrierAreaSqFt, 'sqFt') },
    ],
    lineItems: [
      ...sheets.lineItems,
      createBoardAnchorLineItem(sheets.sheetCount, inputs),
      createBoardTapeLineItem(sheets.sheetCount, inputs),
      ...barrier.lineItems,
      createSheetingTapeLineItem(tapeLength.value, inputs),
      createPinLineItem(perimeterFt, inputs),
      {
        productKey: 'crawl-vent-cover',
        name: 'Foundation vent cover',
        quantity: inputs.ventCount,
        unit: 'each',
        note: 'One per vent',
      },
    ],
    notices: CRAWL_NOTICES,
    suggestions: check.isMet
      ? undefined
      : createWaysToTarget(requirements, suggestBoards(requirements, 0, 'on the walls')),
    tables: [compareRolls(inputs, crawlSpace, context)],
    nextSteps: [
      {
        label: 'Insulate the rim joist',
        detail: richText`The same ${toQuantity(perimeterFt, 'ft')} perimeter, above the wall board`,
        calculatorKey: 'rim-joist',
        values: { perimeterFt },
      },
    ],
    installations: [createBoardInstallation('Crawl space walls', board, boardAreaSqFt)],
    geometry: {
      wallHeightIn: inputs.wallHeightFt * 12,
      termiteGapIn: inputs.termiteGapIn,
      turnUpIn: inputs.turnUpIn,
      thicknessMil,
      board: { thicknessIn: board.thicknessIn, rValue: board.rValue, label: describeBoard(board) },
      pierWidthIn: inputs.pierCount > 0 ? inputs.pierWidthIn : undefined,
    },
  };
}

function compareRolls(inputs: CrawlInputs, crawlSpace: CrawlSpace, context: CalculationContext): ComparisonTable {
  const rows = (Object.keys(POLYETHYLENE_ROLLS) as PolyethyleneRollSize[]).map(rollSize => {
    const roll = POLYETHYLENE_ROLLS[rollSize];
    const { rollCount, lineItems } = takeOffBarrier({ ...inputs, rollSize }, crawlSpace);
    return {
      label: describeRoll(roll),
      isSelected: rollSize === inputs.rollSize,
      patch: { rollSize },
      cells: [
        toQuantity(rollCount, 'number'),
        toQuantity(rollCount * roll.widthFt * roll.lengthFt, 'sqFt'),
        describeCost(lineItems, context),
      ],
    };
  });
  return {
    title: 'Compare roll sizes',
    columns: ['Rolls', 'Area bought', 'Cost'],
    rows,
    footnote: 'Tap a size to switch. Costs come from your price book.',
  };
}
