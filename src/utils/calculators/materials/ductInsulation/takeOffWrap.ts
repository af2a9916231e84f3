import { joinRichText, richText, toQuantity, type RichText } from '../../../units/quantity';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { LineItem, Step } from '../../estimate';
import type { Takeoff } from '../../shared/packages';
import { addLengthWaste } from '../common/lengthWaste';
import { sumBy } from '../common/sumBy';
import { WRAP_WIDTH_FT, type DuctInsulationInputs, type DuctRun, type DuctWrap } from './inputs';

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

export function describeDuctSize({ shape, diameterIn, widthIn, heightIn }: DuctRun): RichText {
  return shape === 'round'
    ? richText`${toQuantity(diameterIn, 'in')} round`
    : richText`${toQuantity(widthIn, 'in')} × ${toQuantity(heightIn, 'in')}`;
}

export function takeOffWrap(
  { runs, wastePct }: DuctInsulationInputs,
  wrap: DuctWrap,
  rollLengthFt = wrap.rollLengthFt,
): WrapTakeoff {
  const cuts = runs.map(run => planCut(run, wrap));
  const wrapFt = sumBy(cuts, ({ cutLengthIn, pieceCount }) => cutLengthIn * pieceCount) / 12;
  const waste = addLengthWaste(wrapFt, wastePct);
  const rollCount = roundUp(waste.lengthFt / rollLengthFt);
  const terms = cuts.map(
    ({ pieceCount, cutLengthIn }) => richText`${pieceCount} × ${toQuantity(cutLengthIn, 'fractionIn')}`,
  );
  return {
    cuts,
    wrapFt,
    rollCount,
    steps: [
      ...cuts.flatMap(createCutSteps),
      { label: 'Length off the roll', value: toQuantity(wrapFt, 'ft'), formula: joinRichText(terms, ' + ') },
      ...waste.steps,
      {
        label: 'Rolls to buy',
        value: toQuantity(rollCount, 'roll'),
        formula: richText`${toQuantity(waste.lengthFt, 'ft')} ÷ ${toQuantity(rollLengthFt, 'ft')} per roll, rounded up`,
      },
    ],
    lineItems: [createWrapLineItem(wrap, roundToDecimals(rollLengthFt, 1), rollCount)],
  };
}

function planCut(run: DuctRun, wrap: DuctWrap): RunCut {
  const isRound = run.shape === 'round';
  const perimeterIn = isRound ? Math.PI * run.diameterIn : 2 * (run.widthIn + run.heightIn);
  const allowanceIn = isRound ? wrap.roundAllowanceIn : wrap.rectangularAllowanceIn;
  const cutLengthIn = roundUp(perimeterIn + allowanceIn, CUT_INCREMENT_IN);
  return { run, perimeterIn, allowanceIn, cutLengthIn, pieceCount: roundUp(run.lengthFt / WRAP_WIDTH_FT) };
}

function createCutSteps({ run, allowanceIn, cutLengthIn, pieceCount }: RunCut): Step[] {
  const perimeter =
    run.shape === 'round'
      ? richText`π × ${toQuantity(run.diameterIn, 'in')}`
      : richText`2 × (${toQuantity(run.widthIn, 'in')} + ${toQuantity(run.heightIn, 'in')})`;
  return [
    {
      label: richText`Cut for ${describeDuctSize(run)}`,
      value: toQuantity(cutLengthIn, 'fractionIn'),
      formula: richText`${perimeter} + ${toQuantity(allowanceIn, 'fractionIn')} allowance, rounded up`,
    },
    {
      label: 'Pieces',
      value: toQuantity(pieceCount, 'number'),
      formula: richText`${toQuantity(run.lengthFt, 'ft')} of duct ÷ ${toQuantity(WRAP_WIDTH_FT, 'ft')} roll width, rounded up`,
    },
  ];
}

function createWrapLineItem({ thicknessIn, installedR }: DuctWrap, rollLengthFt: number, rollCount: number): LineItem {
  return {
    productKey: `duct-wrap/${thicknessIn}/${rollLengthFt}`,
    name: `R-${installedR} duct wrap, ${thicknessIn} in, ${WRAP_WIDTH_FT} × ${rollLengthFt} ft`,
    quantity: rollCount,
    unit: 'roll',
    packageAreaSqFt: WRAP_WIDTH_FT * rollLengthFt,
  };
}
