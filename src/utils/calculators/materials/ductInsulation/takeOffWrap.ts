import { joinRichText, richText, toQuantity, type RichText } from '../../../units/quantity';
import { roundDown, roundToDecimals, roundUp } from '../../../units/rounding';
import type { LineItem, Step } from '../../estimate';
import { getSizedProductKey } from '../../shared/packageSizes';
import type { Takeoff } from '../../shared/packages';
import { addLengthWaste } from '../common/lengthWaste';
import { sumBy } from '../common/sumBy';
import { STOCK_WRAP_WIDTH_FT, type DuctInsulationInputs, type DuctRun, type DuctWrap } from './inputs';

const CUT_INCREMENT_IN = 0.5;

/** The pieces that wrap one run. Each is cut across the roll and covers the roll's width of duct. */
export interface RunCut {
  run: DuctRun;
  perimeterIn: number;
  allowanceIn: number;
  cutLengthIn: number;
  pieceCount: number;
}

export interface WrapTakeoff extends Takeoff {
  cuts: RunCut[];
  /** Roll length used, before waste. */
  wrapFt: number;
  rollCount: number;
}

interface RollCount {
  count: number;
  formula: RichText;
}

export function describeDuctSize({ shape, diameterIn, widthIn, heightIn }: DuctRun): RichText {
  return shape === 'round'
    ? richText`${toQuantity(diameterIn, 'in')} round`
    : richText`${toQuantity(widthIn, 'in')} × ${toQuantity(heightIn, 'in')}`;
}

export function takeOffWrap({ runs, wastePct, rollWidthFt }: DuctInsulationInputs, wrap: DuctWrap): WrapTakeoff {
  const { rollLengthFt } = wrap;
  const cuts = runs.map(run => planCut(run, wrap, rollWidthFt));
  const wrapFt = sumBy(cuts, ({ cutLengthIn, pieceCount }) => cutLengthIn * pieceCount) / 12;
  const waste = addLengthWaste(wrapFt, wastePct);
  const byLength = {
    count: roundUp(waste.lengthFt / rollLengthFt),
    formula: richText`${toQuantity(waste.lengthFt, 'ft')} ÷ ${toQuantity(rollLengthFt, 'ft')} per roll, rounded up`,
  };
  const byPieces = countRollsByPieces(cuts, rollLengthFt);
  const isLimitedByPieces = byPieces.count > byLength.count;
  const rollCount = Math.max(byLength.count, byPieces.count);
  const terms = cuts.map(
    ({ pieceCount, cutLengthIn }) => richText`${pieceCount} × ${toQuantity(cutLengthIn, 'fractionIn')}`,
  );
  return {
    cuts,
    wrapFt,
    rollCount,
    steps: [
      ...cuts.flatMap(cut => createCutSteps(cut, rollWidthFt)),
      { label: 'Length off the roll', value: toQuantity(wrapFt, 'ft'), formula: joinRichText(terms, ' + ') },
      ...waste.steps,
      ...(isLimitedByPieces
        ? [createRollStep('Rolls by length', byLength), createRollStep('Rolls, in whole pieces', byPieces)]
        : [createRollStep('Rolls to buy', byLength)]),
    ],
    lineItems: [createWrapLineItem(wrap, rollWidthFt, rollCount)],
  };
}

/** The end of a roll that is shorter than a cut is lost, which on a large duct can exceed the waste allowance. */
function countRollsByPieces(cuts: RunCut[], rollLengthFt: number): RollCount {
  const countPiecesPerRoll = ({ cutLengthIn }: RunCut): number => roundDown((rollLengthFt * 12) / cutLengthIn);
  const terms = cuts.map(cut => `${cut.pieceCount} ÷ ${countPiecesPerRoll(cut)} per roll`);
  return {
    count: roundUp(sumBy(cuts, cut => cut.pieceCount / countPiecesPerRoll(cut))),
    formula: `${terms.join(' + ')}, rounded up`,
  };
}

function createRollStep(label: string, { count, formula }: RollCount): Step {
  return { label, value: toQuantity(count, 'roll'), formula };
}

function planCut(run: DuctRun, wrap: DuctWrap, rollWidthFt: number): RunCut {
  const isRound = run.shape === 'round';
  const perimeterIn = isRound ? Math.PI * run.diameterIn : 2 * (run.widthIn + run.heightIn);
  const allowanceIn = isRound ? wrap.roundAllowanceIn : wrap.rectangularAllowanceIn;
  const cutLengthIn = roundUp(perimeterIn + allowanceIn, CUT_INCREMENT_IN);
  return { run, perimeterIn, allowanceIn, cutLengthIn, pieceCount: roundUp(run.lengthFt / rollWidthFt) };
}

function createCutSteps({ run, allowanceIn, cutLengthIn, pieceCount }: RunCut, rollWidthFt: number): Step[] {
  const perimeter =
    run.shape === 'round'
      ? richText`π × ${toQuantity(run.diameterIn, 'in')}`
      : richText`2 × (${toQuantity(run.widthIn, 'in')} + ${toQuantity(run.heightIn, 'in')})`;
  return [
    {
      label: richText`Cut for ${describeDuctSize(run)}`,
      value: toQuantity(cutLengthIn, 'fractionIn'),
      formula: richText`${perimeter} + ${toQuantity(allowanceIn, 'fractionIn')} allowance, up to the next ${toQuantity(CUT_INCREMENT_IN, 'fractionIn')}`,
    },
    {
      label: 'Pieces',
      value: toQuantity(pieceCount, 'number'),
      formula: richText`${toQuantity(run.lengthFt, 'ft')} of duct ÷ ${toQuantity(rollWidthFt, 'ft')} roll width, rounded up`,
    },
  ];
}

function createWrapLineItem(wrap: DuctWrap, rollWidthFt: number, rollCount: number): LineItem {
  const { thicknessIn, installedR } = wrap;
  const widthFt = roundToDecimals(rollWidthFt, 1);
  const lengthFt = roundToDecimals(wrap.rollLengthFt, 1);
  return {
    productKey: getSizedProductKey(`duct-wrap/${thicknessIn}/${lengthFt}`, widthFt, STOCK_WRAP_WIDTH_FT),
    name: `R-${installedR} duct wrap, ${thicknessIn} in, ${widthFt} × ${lengthFt} ft`,
    quantity: rollCount,
    unit: 'roll',
    packageAreaSqFt: widthFt * lengthFt,
  };
}
