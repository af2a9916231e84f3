import type { DuctSectionGeometry } from '../../../diagrams/ductSection';
import { richText, toQuantity } from '../../../units/quantity';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { ComparisonTable, Estimate, LineItem, Notice } from '../../estimate';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { describeCost } from '../../shared/describeCost';
import { createBoxLineItem } from '../../shared/packageSizes';
import { FIBER_SAFETY_NOTICE } from '../common/fiberSafety';
import { sumBy } from '../common/sumBy';
import { getDuctMinimum, type DuctMinimum } from './ductMinimum';
import {
  CLINCH_STAPLES,
  DUCT_LOCATIONS,
  DUCT_WRAPS,
  getLabeledWrap,
  type DuctInsulationInputs,
  type DuctWrap,
} from './inputs';
import { describeDuctSize, takeOffWrap, type WrapTakeoff } from './takeOffWrap';

const INSTALLED_THICKNESS_RATIO = 0.75;

/** Cut lengths, rolls and tape for runs of sheet metal duct, with the installed R against the code's minimum. */
export function calculateDuctInsulation(
  inputs: DuctInsulationInputs,
  context: CalculationContext,
): Estimate<DuctSectionGeometry> {
  const { codeEdition } = context;
  const wrap = getLabeledWrap(inputs);
  const minimum = getDuctMinimum(inputs, codeEdition);
  const takeoff = takeOffWrap(inputs, wrap);
  const { cuts } = takeoff;
  const meetsCode = wrap.installedR >= minimum.rValue;
  const installedR = toQuantity(wrap.installedR, 'r');
  const rolls = toQuantity(takeoff.rollCount, 'roll');
  const ductFt = sumBy(cuts, ({ run }) => run.lengthFt);
  const pieceCount = sumBy(cuts, cut => cut.pieceCount);
  const surfaceSqFt = roundUp(sumBy(cuts, ({ run, perimeterIn }) => run.lengthFt * perimeterIn) / 12);
  const installedIn = roundToDecimals(wrap.thicknessIn * INSTALLED_THICKNESS_RATIO, 3);
  const { run, perimeterIn, allowanceIn, cutLengthIn } = cuts.reduce((largest, cut) =>
    cut.cutLengthIn > largest.cutLengthIn ? cut : largest,
  );
  const isRound = run.shape === 'round';
  return {
    kind: 'estimate',
    summary: {
      value: rolls,
      caption: 'of duct wrap',
      detail: richText`${installedR} on ${toQuantity(ductFt, 'overviewFt')} of duct`,
      badge: { tone: meetsCode ? 'success' : 'warning', text: `${meetsCode ? 'Meets' : 'Below'} ${codeEdition} IECC` },
    },
    synopsis: richText`${installedR} · ${toQuantity(ductFt, 'ft')} of duct · ${rolls}`,
    steps: [
      {
        label: 'Code minimum',
        value: minimum.rValue > 0 ? toQuantity(minimum.rValue, 'r') : 'None',
        formula: `${codeEdition} IECC, ${DUCT_LOCATIONS[inputs.location].name.toLowerCase()}`,
      },
      {
        label: 'Installed R-value',
        value: installedR,
        formula: richText`${toQuantity(wrap.thicknessIn, 'fractionIn')} wrap, compressed 25%`,
      },
      ...takeoff.steps,
    ],
    totals: [
      { label: 'Duct surface', value: toQuantity(surfaceSqFt, 'sqFt') },
      { label: 'Pieces to cut', value: toQuantity(pieceCount, 'number') },
    ],
    lineItems: [...takeoff.lineItems, ...listAccessories(inputs, takeoff, pieceCount)],
    notices: listDuctNotices(inputs, minimum),
    tables: [compareWraps(inputs, takeoff, minimum, context)],
    suggestions: meetsCode ? undefined : suggestCodeWrap(minimum),
    installations: [
      {
        part: 'Ducts',
        product: `R-${wrap.installedR} duct wrap`,
        areaSqFt: surfaceSqFt,
        rValue: wrap.installedR,
        thicknessIn: installedIn,
        isFromLabel: true,
      },
    ],
    geometry: {
      isRound,
      widthIn: isRound ? run.diameterIn : run.widthIn,
      heightIn: isRound ? run.diameterIn : run.heightIn,
      sizeLabel: describeDuctSize(run),
      isLargestOfSeveral: cuts.length > 1,
      installedIn,
      installedR: wrap.installedR,
      perimeterIn,
      allowanceIn,
      cutLengthIn,
    },
  };
}

function listAccessories(inputs: DuctInsulationInputs, { cuts, wrapFt }: WrapTakeoff, pieceCount: number): LineItem[] {
  const seamFt = roundUp(wrapFt + pieceCount * inputs.rollWidthFt);
  const jointIn = sumBy(
    cuts,
    ({ run, perimeterIn }) => (roundUp(run.lengthFt / inputs.jointSpacingFt) + 1) * perimeterIn,
  );
  const jointFt = roundUp(jointIn / 12);
  return [
    {
      productKey: 'foil-tape',
      name: 'Foil duct wrap tape',
      quantity: roundUp(seamFt / inputs.tapeRollFt),
      unit: 'roll',
      note: richText`${toQuantity(seamFt, 'ft')} of seams, around and along each piece`,
    },
    createBoxLineItem(
      CLINCH_STAPLES,
      pieceCount * inputs.staplesPerPiece,
      inputs.staplesPerBox,
      `${inputs.staplesPerPiece} per piece`,
    ),
    {
      productKey: 'duct-mastic',
      name: 'Duct mastic, 1 gal',
      quantity: inputs.sealsJoints ? roundUp(jointFt / inputs.masticFtPerPail) : 0,
      unit: 'pail',
      note: richText`${toQuantity(jointFt, 'ft')} of joints, one every ${toQuantity(inputs.jointSpacingFt, 'ft')}`,
    },
  ];
}

function compareWraps(
  inputs: DuctInsulationInputs,
  selected: WrapTakeoff,
  minimum: DuctMinimum,
  context: CalculationContext,
): ComparisonTable {
  const rows = DUCT_WRAPS.map(wrap => {
    const wrapThickness = String(wrap.thicknessIn);
    const isSelected = wrapThickness === inputs.wrapThickness;
    const { rollCount, lineItems } = isSelected ? selected : takeOffWrap(inputs, wrap);
    return {
      label: richText`${toQuantity(wrap.thicknessIn, 'fractionIn')} wrap`,
      isSelected,
      patch: { wrapThickness },
      cells: [
        toQuantity(wrap.installedR, 'r'),
        wrap.installedR >= minimum.rValue ? 'Meets' : 'Below',
        toQuantity(rollCount, 'number'),
        describeCost(lineItems, context),
      ],
    };
  });
  return {
    title: 'Compare wraps',
    columns: ['Installed', 'Code', 'Rolls', 'Cost'],
    rows,
    footnote: 'Tap a wrap to switch. Costs come from your price book.',
  };
}

function suggestCodeWrap(minimum: DuctMinimum): Estimate['suggestions'] {
  const wrap = DUCT_WRAPS.find(({ installedR }) => installedR >= minimum.rValue) as DuctWrap;
  return {
    title: 'To meet the code',
    items: [
      {
        label: richText`Use ${toQuantity(wrap.thicknessIn, 'fractionIn')} wrap`,
        detail: richText`The thinnest that reaches ${toQuantity(minimum.rValue, 'r')} installed`,
        value: toQuantity(wrap.installedR, 'r'),
        patch: { wrapThickness: String(wrap.thicknessIn) },
      },
    ],
  };
}

function listDuctNotices({ location }: DuctInsulationInputs, minimum: DuctMinimum): Notice[] {
  const confirmation: Notice = {
    tone: 'info',
    title: 'Confirm with your code office',
    body: 'The duct minimum for this edition has not been checked against the code’s own text.',
  };
  return [
    ...(minimum.isVerified ? [] : [confirmation]),
    {
      tone: 'info',
      title: 'Seal first, foil side out',
      body: 'Wrap does not stop leaks. Do not pull it tight, and tape every tear, or cold ducts sweat inside it.',
    },
    {
      tone: 'warning',
      title: 'Old white wrap may be asbestos',
      body: 'Leave papery or cloth tape and wrap on old ducts alone until it is tested. Never wrap a flue.',
    },
    FIBER_SAFETY_NOTICE,
    ...(location === 'attic' ? CLEARANCE_NOTICES : []),
  ];
}
