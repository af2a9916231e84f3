import { joinRichText, richText, toQuantity } from '../../../units/quantity';
import { roundUp } from '../../../units/rounding';
import type { Step } from '../../estimate';
import { POLYETHYLENE_ROLLS, takeOffPolyethylene, type SheetingTakeoff } from '../../shared/sheeting';
import { getRectangle, type CrawlInputs } from './fields';
import type { CrawlSpace } from './measureCrawlSpace';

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
  const byStrips = takeOffPolyethylene({ ...product, areaSqFt: layout.areaSqFt, lapIn: 0, wastePct: 0 });
  return byStrips.rollCount > byArea.rollCount
    ? { ...byStrips, seamFt: byArea.seamFt, steps: [...layout.steps, ...byStrips.steps] }
    : byArea;
}

/** Full-width strips run `runFt` and up both walls, side by side across `crossFt`. Each joint between rolls takes a lap. */
function layOutStrips(
  { rollSize, lapIn, turnUpIn }: CrawlInputs,
  { pierPerimeterFt }: CrawlSpace,
  runFt: number,
  crossFt: number,
): { areaSqFt: number; steps: Step[] } {
  const roll = POLYETHYLENE_ROLLS[rollSize];
  const lapFt = lapIn / 12;
  const turnUpFt = turnUpIn / 12;
  const rollWidth = toQuantity(roll.widthFt, 'ft');
  const lap = toQuantity(lapIn, 'in');
  const coveredWidth = toQuantity(crossFt + 2 * turnUpFt, 'ft');
  const stripLength = toQuantity(runFt + 2 * turnUpFt, 'ft');
  const stripCount = Math.max(1, roundUp((coveredWidth.value - lapFt) / (roll.widthFt - lapFt)));
  const totalLengthFt = stripCount * stripLength.value;
  const jointCount = Math.max(0, roundUp((totalLengthFt - roll.lengthFt) / (roll.lengthFt - lapFt)));
  const pierArea = toQuantity(pierPerimeterFt * turnUpFt, 'sqFt');
  const areaSqFt = (totalLengthFt + jointCount * lapFt) * roll.widthFt + pierArea.value;
  const strips = richText`${stripCount} × ${stripLength}`;
  const length = jointCount > 0 ? richText`(${strips} + ${jointCount} × ${lap} at roll ends)` : strips;
  const terms = [richText`${length} × ${rollWidth}`, ...(pierArea.value > 0 ? [richText`${pierArea} for piers`] : [])];
  return {
    areaSqFt,
    steps: [
      {
        label: 'Strips',
        value: toQuantity(stripCount, 'number'),
        formula: richText`(${coveredWidth} with turn-ups − ${lap}) ÷ (${rollWidth} − ${lap} lap), rounded up`,
      },
      { label: 'Cut from the rolls', value: toQuantity(areaSqFt, 'sqFt'), formula: joinRichText(terms, ' + ') },
    ],
  };
}
