import { richText, toQuantity } from '../../../units/quantity';
import { isAtLeast, roundUp } from '../../../units/rounding';
import type { Step } from '../../estimate';
import { POLYETHYLENE_ROLLS, takeOffPolyethylene, type SheetingTakeoff } from '../../shared/sheeting';
import { getRectangle, type CrawlInputs } from './fields';
import type { CrawlSpace } from './measureCrawlSpace';

interface StripLayout {
  coveredWidthFt: number;
  stripLengthFt: number;
  stripCount: number;
  jointCount: number;
  pierAreaSqFt: number;
  /** Cut from the rolls, piers included. */
  areaSqFt: number;
}

/** Counts the rolls by area with waste, and on a rectangular floor also by whole strips, and buys the larger count. */
export function takeOffBarrier(inputs: CrawlInputs, crawlSpace: CrawlSpace): SheetingTakeoff {
  const product = { thicknessMil: Number(inputs.thicknessMil), rollSize: inputs.rollSize };
  const { lapIn, wastePct } = inputs;
  const byArea = takeOffPolyethylene({ ...product, areaSqFt: crawlSpace.barrierAreaSqFt, lapIn, wastePct });
  const rectangle = getRectangle(inputs.area);
  if (!rectangle) {
    return byArea;
  }
  const lengthwise = layOutStrips(inputs, crawlSpace, rectangle.lengthFt, rectangle.widthFt);
  const crosswise = layOutStrips(inputs, crawlSpace, rectangle.widthFt, rectangle.lengthFt);
  const layout = crosswise.areaSqFt < lengthwise.areaSqFt ? crosswise : lengthwise;
  const roll = POLYETHYLENE_ROLLS[inputs.rollSize];
  if (isAtLeast(byArea.rollCount * roll.widthFt * roll.lengthFt, layout.areaSqFt)) {
    return byArea;
  }
  const byStrips = takeOffPolyethylene({ ...product, areaSqFt: layout.areaSqFt, lapIn: 0, wastePct: 0 });
  return { ...byStrips, seamFt: byArea.seamFt, steps: [...createStripSteps(inputs, layout), ...byStrips.steps] };
}

/** Full-width strips run `runFt` and up both walls, side by side across `crossFt`. Each joint between rolls takes a lap. */
function layOutStrips(
  { rollSize, lapIn, turnUpIn }: CrawlInputs,
  { pierPerimeterFt }: CrawlSpace,
  runFt: number,
  crossFt: number,
): StripLayout {
  const roll = POLYETHYLENE_ROLLS[rollSize];
  const lapFt = lapIn / 12;
  const turnUpFt = turnUpIn / 12;
  const coveredWidthFt = crossFt + 2 * turnUpFt;
  const stripLengthFt = runFt + 2 * turnUpFt;
  const stripCount = Math.max(1, roundUp((coveredWidthFt - lapFt) / (roll.widthFt - lapFt)));
  const totalLengthFt = stripCount * stripLengthFt;
  const jointCount = Math.max(0, roundUp((totalLengthFt - roll.lengthFt) / (roll.lengthFt - lapFt)));
  const pierAreaSqFt = pierPerimeterFt * turnUpFt;
  const areaSqFt = (totalLengthFt + jointCount * lapFt) * roll.widthFt + pierAreaSqFt;
  return { coveredWidthFt, stripLengthFt, stripCount, jointCount, pierAreaSqFt, areaSqFt };
}

function createStripSteps({ rollSize, lapIn }: CrawlInputs, layout: StripLayout): Step[] {
  const { stripCount, jointCount, pierAreaSqFt } = layout;
  const rollWidth = toQuantity(POLYETHYLENE_ROLLS[rollSize].widthFt, 'ft');
  const lap = toQuantity(lapIn, 'in');
  const strips = richText`${stripCount} × ${toQuantity(layout.stripLengthFt, 'ft')}`;
  const length = jointCount > 0 ? richText`(${strips} + ${jointCount} × ${lap} at roll ends)` : strips;
  const piers = pierAreaSqFt > 0 ? richText` + ${toQuantity(pierAreaSqFt, 'sqFt')} for piers` : '';
  return [
    {
      label: 'Strips',
      value: toQuantity(stripCount, 'number'),
      formula: richText`(${toQuantity(layout.coveredWidthFt, 'ft')} with turn-ups − ${lap}) ÷ (${rollWidth} − ${lap} lap), rounded up`,
    },
    {
      label: 'Cut from the rolls',
      value: toQuantity(layout.areaSqFt, 'sqFt'),
      formula: richText`${length} × ${rollWidth}${piers}`,
    },
  ];
}
