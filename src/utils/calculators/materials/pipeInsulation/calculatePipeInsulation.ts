import { FLUES } from '../../../data/flues';
import type { PipeSectionGeometry } from '../../../diagrams/pipeSection';
import { richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { ComparisonTable, Estimate, Notice, Step } from '../../estimate';
import { describeCost } from '../../shared/describeCost';
import { createPackageSumSteps } from '../../shared/packages';
import { sumBy } from '../common/sumBy';
import {
  FLUE_CLEARANCE_IN,
  getSleeveWall,
  SLEEVE_MATERIALS,
  SLEEVE_WALLS,
  type PipeInsulationInputs,
  type SleeveWall,
} from './inputs';
import { getPipeMinimum, meetsPipeMinimum, type PipeMinimum } from './pipeMinimum';
import {
  countJoints,
  createPipeTapeLineItem,
  groupRuns,
  listSleeveLineItems,
  listSleeveSteps,
  type SizeGroup,
} from './takeOffSleeves';

/** Sleeves, fitting covers and tape by nominal pipe size, with the sleeve against the code's minimum. */
export function calculatePipeInsulation(
  inputs: PipeInsulationInputs,
  context: CalculationContext,
): Estimate<PipeSectionGeometry> {
  const { codeEdition } = context;
  const stockWall = getSleeveWall(inputs.wallThickness);
  const wall = { ...stockWall, rValue: inputs.rValue ?? stockWall.rValue };
  const minimum = getPipeMinimum(inputs.service, codeEdition);
  const meetsCode = meetsPipeMinimum(wall, minimum);
  const groups = groupRuns(inputs);
  const material = SLEEVE_MATERIALS[inputs.material];
  const sleeveCount = sumBy(groups, group => group.sleeveCount);
  const pipeFt = sumBy(groups, group => group.lengthFt);
  const fittingCount = sumBy(groups, ({ elbowCount, teeCount }) => elbowCount + teeCount);
  const sleeves = toQuantity(sleeveCount, 'piece');
  const rValue = toQuantity(wall.rValue, 'r');
  const needsFlueWrap = inputs.isNearFlue && inputs.service !== 'suction' && inputs.material !== 'fiberglass';
  const surfaceSqFt = sumBy(groups, ({ lengthFt, boreIn }) => (lengthFt * Math.PI * boreIn) / 12);
  return {
    kind: 'estimate',
    summary: {
      value: sleeves,
      caption: `of ${material.name.toLowerCase()} sleeve`,
      detail: richText`${rValue} on ${toQuantity(pipeFt, 'overviewFt')} of pipe`,
      badge: minimum && {
        tone: meetsCode ? 'success' : 'warning',
        text: `${meetsCode ? 'Meets' : 'Below'} ${codeEdition} IECC`,
      },
    },
    synopsis: richText`${rValue} · ${toQuantity(pipeFt, 'ft')} of pipe · ${sleeves}`,
    steps: [
      createMinimumStep(minimum, context),
      {
        label: 'Sleeve R-value',
        value: rValue,
        formula: richText`${toQuantity(wall.thicknessIn, 'fractionIn')} wall, ${inputs.rValue === undefined ? 'typical; check the label' : 'from your label'}`,
      },
      ...listSleeveSteps(groups, inputs),
      ...createPackageSumSteps(
        'Sleeves to buy',
        groups.map(group => group.sleeveCount),
        'piece',
      ),
    ],
    totals: [
      { label: 'Elbows and tees', value: toQuantity(fittingCount, 'number') },
      { label: 'Joints to tape', value: toQuantity(sumBy(groups, countJoints), 'number') },
    ],
    lineItems: [
      ...listSleeveLineItems(groups, inputs, wall.thicknessIn),
      createPipeTapeLineItem(groups, wall.thicknessIn, inputs),
      {
        productKey: 'pipe-wrap',
        name: 'Unfaced fiberglass pipe wrap',
        quantity: Number(needsFlueWrap),
        unit: 'roll',
        note: 'For the pipe beside the flue',
      },
    ],
    notices: listPipeNotices(inputs, minimum),
    tables: [compareWalls(inputs, wall, groups, minimum, context)],
    suggestions: meetsCode ? undefined : suggestCodeWall(wall, minimum),
    installations: [
      {
        part: 'Pipes',
        product: `${material.name} pipe sleeve`,
        areaSqFt: roundUp(surfaceSqFt),
        rValue: wall.rValue,
        thicknessIn: wall.thicknessIn,
        isFromLabel: inputs.rValue !== undefined,
      },
    ],
    geometry: {
      pipes: groups.map(({ nominalIn, boreIn, lengthFt }) => ({ nominalIn, boreIn, lengthFt })),
      wallIn: wall.thicknessIn,
      rValue: wall.rValue,
      color: material.color,
      flueClearanceIn: needsFlueWrap ? FLUE_CLEARANCE_IN : undefined,
    },
  };
}

function createMinimumStep(minimum: PipeMinimum | undefined, { codeEdition }: CalculationContext): Step {
  if (!minimum) {
    return { label: 'Code minimum', value: 'None', formula: `${codeEdition} IECC sets none for cold water` };
  }
  return {
    label: 'Code minimum',
    value: minimum.rValue > 0 ? toQuantity(minimum.rValue, 'r') : toQuantity(minimum.thicknessIn, 'fractionIn'),
    formula: richText`${codeEdition} IECC: ${minimum.scope}`,
  };
}

function compareWalls(
  inputs: PipeInsulationInputs,
  selected: SleeveWall,
  groups: SizeGroup[],
  minimum: PipeMinimum | undefined,
  context: CalculationContext,
): ComparisonTable {
  const rows = SLEEVE_WALLS.map(stockWall => {
    const isSelected = stockWall.thicknessIn === selected.thicknessIn;
    const wall = isSelected ? selected : stockWall;
    const lineItems = listSleeveLineItems(groups, inputs, wall.thicknessIn).filter(({ quantity }) => quantity > 0);
    const verdict = meetsPipeMinimum(wall, minimum) ? 'Meets' : 'Below';
    return {
      label: richText`${toQuantity(wall.thicknessIn, 'fractionIn')} wall`,
      isSelected,
      patch: { wallThickness: String(wall.thicknessIn) },
      cells: [toQuantity(wall.rValue, 'r'), minimum ? verdict : '—', describeCost(lineItems, context)],
    };
  });
  return {
    title: 'Compare sleeves',
    columns: ['R-value', 'Code', 'Cost'],
    rows,
    footnote: 'Tap a sleeve to switch. Costs come from your price book.',
  };
}

function suggestCodeWall(selected: SleeveWall, minimum: PipeMinimum | undefined): Estimate['suggestions'] {
  const wall = SLEEVE_WALLS.find(stock => stock.thicknessIn > selected.thicknessIn && meetsPipeMinimum(stock, minimum));
  return (
    wall && {
      title: 'To meet the code',
      items: [
        {
          label: richText`Use a ${toQuantity(wall.thicknessIn, 'fractionIn')} wall`,
          detail: 'The thinnest sleeve that passes',
          value: toQuantity(wall.rValue, 'r'),
          patch: { wallThickness: String(wall.thicknessIn) },
        },
      ],
    }
  );
}

function listPipeNotices({ service, material }: PipeInsulationInputs, minimum: PipeMinimum | undefined): Notice[] {
  const notices: Notice[] = [
    {
      tone: 'warning',
      title: richText`Keep foam ${toQuantity(FLUE_CLEARANCE_IN, 'in')} from a gas flue`,
      body: richText`Foam and rubber burn, so use unfaced fiberglass there. Stay ${toQuantity(FLUES.unknown.clearanceIn, 'in')} from an oil or wood flue, and never cover a draft hood or relief valve.`,
    },
  ];
  if (service === 'heating' && material === 'foam') {
    notices.push({
      tone: 'warning',
      title: 'Boiler pipe can melt foam',
      body: 'Check the sleeve’s temperature rating. Steam pipe needs fiberglass.',
    });
  }
  if (service === 'heating') {
    notices.push({
      tone: 'warning',
      title: 'Old white lagging may be asbestos',
      body: 'Leave chalky or corrugated pipe covering alone until it is tested.',
    });
  }
  if (service === 'cold-water') {
    notices.push({
      tone: 'info',
      title: 'Sleeves only delay freezing',
      body: 'A pipe in a freezing space also needs heat tape or a warmer route. Seal every joint, or it sweats.',
    });
  }
  if (minimum?.isVerified === false) {
    notices.push({
      tone: 'info',
      title: 'Confirm with your code office',
      body: 'The pipe minimum for this edition has not been checked against the code’s own text.',
    });
  }
  return notices;
}
