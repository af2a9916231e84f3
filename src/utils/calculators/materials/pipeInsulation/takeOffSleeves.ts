import { formatTradeSize } from '../../../units/format';
import { joinRichText, richText, toQuantity } from '../../../units/quantity';
import { roundToDecimals, roundUp } from '../../../units/rounding';
import type { LineItem, Step } from '../../estimate';
import { addLengthWaste } from '../common/lengthWaste';
import { sumBy } from '../common/sumBy';
import { PIPE_SIZES, SLEEVE_MATERIALS, type PipeInsulationInputs } from './inputs';

/** All runs of one nominal size. */
export interface SizeGroup {
  nominalIn: number;
  boreIn: number;
  runLengthsFt: number[];
  lengthFt: number;
  sleeveCount: number;
  elbowCount: number;
  teeCount: number;
}

function getSleeveLengthFt({ sleeveLengthFt, material }: PipeInsulationInputs): number {
  return sleeveLengthFt ?? SLEEVE_MATERIALS[material].lengthFt;
}

/** Merges runs of one size, since offcuts of one run serve the next. Ordered by size. */
export function groupRuns(inputs: PipeInsulationInputs): SizeGroup[] {
  return PIPE_SIZES.flatMap(({ nominalIn, tubingIn, ironIn }) => {
    const runs = inputs.runs.filter(({ size }) => Number(size) === nominalIn);
    const lengthFt = sumBy(runs, run => run.lengthFt);
    const group = {
      nominalIn,
      boreIn: inputs.pipeKind === 'iron' ? ironIn : tubingIn,
      runLengthsFt: runs.map(run => run.lengthFt),
      lengthFt,
      sleeveCount: roundUp((lengthFt * (1 + inputs.wastePct / 100)) / getSleeveLengthFt(inputs)),
      elbowCount: sumBy(runs, run => run.elbowCount),
      teeCount: sumBy(runs, run => run.teeCount),
    };
    return runs.length > 0 ? [group] : [];
  });
}

export function listSleeveSteps(groups: SizeGroup[], inputs: PipeInsulationInputs): Step[] {
  return groups.flatMap(({ nominalIn, runLengthsFt, lengthFt, sleeveCount }) => {
    const size = formatTradeSize(nominalIn);
    const waste = addLengthWaste(lengthFt, inputs.wastePct);
    const runLengths = runLengthsFt.map(runFt => toQuantity(runFt, 'ft'));
    return [
      {
        label: `${size} pipe`,
        value: toQuantity(lengthFt, 'ft'),
        formula: runLengths.length > 1 ? joinRichText(runLengths, ' + ') : 'As entered',
      },
      ...waste.steps,
      {
        label: `${size} sleeves`,
        value: toQuantity(sleeveCount, 'piece'),
        formula: richText`${toQuantity(waste.lengthFt, 'ft')} ÷ ${toQuantity(getSleeveLengthFt(inputs), 'ft')} per sleeve, rounded up`,
      },
    ];
  });
}

/** Sleeves and fitting covers are keyed by bore, because one bore fits tubing and the iron pipe a size below. */
export function listSleeveLineItems(groups: SizeGroup[], inputs: PipeInsulationInputs, wallIn: number): LineItem[] {
  const { material } = inputs;
  const lengthFt = roundToDecimals(getSleeveLengthFt(inputs), 1);
  return groups.flatMap(({ nominalIn, boreIn, sleeveCount, elbowCount, teeCount }): LineItem[] => {
    const key = `${material}/${boreIn}/${wallIn}`;
    const size = `${formatTradeSize(boreIn)} bore, ${formatTradeSize(wallIn)} wall`;
    const { name } = SLEEVE_MATERIALS[material];
    const note = `For ${formatTradeSize(nominalIn)} pipe`;
    return [
      {
        productKey: `pipe-sleeve/${key}/${lengthFt}`,
        name: `${name} ${lengthFt} ft sleeve, ${size}`,
        quantity: sleeveCount,
        unit: 'piece',
        note,
      },
      { productKey: `pipe-elbow/${key}`, name: `${name} elbow, ${size}`, quantity: elbowCount, unit: 'each', note },
      { productKey: `pipe-tee/${key}`, name: `${name} tee, ${size}`, quantity: teeCount, unit: 'each', note },
    ];
  });
}

/** One joint ends each sleeve, two each elbow and three each tee. */
export function countJoints({ sleeveCount, elbowCount, teeCount }: SizeGroup): number {
  return sleeveCount + 2 * elbowCount + 3 * teeCount;
}

export function createPipeTapeLineItem(
  groups: SizeGroup[],
  wallIn: number,
  { tapeRollFt, tapeTurnCount }: PipeInsulationInputs,
): LineItem {
  const tapeIn = sumBy(groups, group => countJoints(group) * tapeTurnCount * Math.PI * (group.boreIn + 2 * wallIn));
  const tapeFt = roundUp(tapeIn / 12);
  return {
    productKey: 'pipe-tape',
    name: 'Pipe insulation tape',
    quantity: roundUp(tapeFt / tapeRollFt),
    unit: 'roll',
    note: richText`${toQuantity(tapeFt, 'ft')}, at ${tapeTurnCount} ${tapeTurnCount === 1 ? 'turn' : 'turns'} a joint`,
  };
}
