import type { ColorName } from '../colors';
import { formatCents, formatNumber } from '../units/format';
import { DIAGRAM_WIDTH, estimateTextWidth, LABEL_FONT_SIZE, type Diagram, type Shape, type TextShape } from './shapes';

export interface MarkupGeometry {
  costCents: number;
  /** Negative for a loss. */
  profitCents: number;
  markupPct: number;
  marginPct: number;
}

interface Segment {
  cents: number;
  color: ColorName;
}

/** One ratio of the profit to a whole. */
interface Ratio {
  name: string;
  pct: number;
  wholeLabel: string;
  wholeSegments: Segment[];
}

const COLUMN_GAP = 24;
const COLUMN_WIDTH = (DIAGRAM_WIDTH - COLUMN_GAP) / 2;
const BAR_HEIGHT = 18;
const HEIGHT = 128;

/** Markup and margin side by side as fractions on one scale: the same profit over the cost, and over the price. */
export function drawMarkupComparison({ costCents, profitCents, markupPct, marginPct }: MarkupGeometry): Diagram {
  const priceCents = costCents + profitCents;
  const isLoss = profitCents < 0;
  const scale = COLUMN_WIDTH / Math.max(costCents, priceCents);
  const profit: Segment = { cents: Math.abs(profitCents), color: isLoss ? 'danger' : 'success' };
  const profitLabel = `${formatCents(profit.cents)} ${isLoss ? 'loss' : 'profit'}`;
  const cost: Segment = { cents: costCents, color: 'info' };
  const ratios: Ratio[] = [
    { name: 'markup', pct: markupPct, wholeLabel: `${formatCents(costCents)} cost`, wholeSegments: [cost] },
    {
      name: 'margin',
      pct: marginPct,
      wholeLabel: `${formatCents(priceCents)} price`,
      wholeSegments: isLoss ? [{ ...cost, cents: priceCents }] : [profit, cost],
    },
  ];
  const formatTitle = ({ name, pct }: Ratio): string => `${formatNumber(pct, 2)}% ${name}`;
  const columns = ratios.flatMap((ratio, index): Shape[] => {
    const x = index * (COLUMN_WIDTH + COLUMN_GAP);
    return [
      { ...drawFittedText(formatTitle(ratio), x, 24, 18), color: 'text', isBold: true },
      drawFittedText(profitLabel, x, 50),
      ...drawBar([profit], x, 57, scale),
      { kind: 'line', x1: x, y1: 81, x2: x + COLUMN_WIDTH, y2: 81, stroke: 'secondaryText', strokeWidth: 1.5 },
      ...drawBar(ratio.wholeSegments, x, 87, scale),
      drawFittedText(ratio.wholeLabel, x, 122),
    ];
  });
  return {
    height: HEIGHT,
    shapes: columns,
    description: ratios.map(ratio => `${formatTitle(ratio)}: ${profitLabel} divided by ${ratio.wholeLabel}.`).join(' '),
  };
}

function drawFittedText(text: string, x: number, y: number, maxFontSize = LABEL_FONT_SIZE): TextShape {
  const fontSize = maxFontSize * Math.min(1, COLUMN_WIDTH / estimateTextWidth(text, maxFontSize));
  return { kind: 'text', x, y, text, fontSize, color: 'secondaryText' };
}

function drawBar(segments: Segment[], startX: number, y: number, scale: number): Shape[] {
  const shapes: Shape[] = [];
  let x = startX;
  for (const { cents, color } of segments.filter(segment => segment.cents > 0)) {
    shapes.push({
      kind: 'rect',
      x,
      y,
      width: Math.max(1, cents * scale - 1),
      height: BAR_HEIGHT,
      radius: 3,
      fill: color,
    });
    x += cents * scale;
  }
  return shapes;
}
