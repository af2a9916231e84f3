import type { ColorName } from '../colors';
import { DIAGRAM_WIDTH, estimateTextWidth, type Diagram, type Shape } from './shapes';

export interface BarSegment {
  label: string;
  /** Not negative. */
  amount: number;
  color: ColorName;
}

export interface StackedBar {
  segments: BarSegment[];
}

const BAR_HEIGHT = 22;
const TEXT_ROW_HEIGHT = 20;
const BAR_GAP = 14;
const SWATCH_SIZE = 10;
const MAX_LABEL_LENGTH = 46;

/** Horizontal bars on one scale, each with its legend below. */
export function drawStackedBars(bars: StackedBar[]): Diagram {
  const largestTotal = Math.max(...bars.map(({ segments }) => segments.reduce((sum, { amount }) => sum + amount, 0)));
  const scale = largestTotal > 0 ? DIAGRAM_WIDTH / largestTotal : 0;
  const shapes: Shape[] = [];
  let y = 0;
  for (const { segments } of bars) {
    shapes.push({ kind: 'rect', x: 0, y, width: DIAGRAM_WIDTH, height: BAR_HEIGHT, radius: 4, fill: 'control' });
    let x = 0;
    for (const { amount, color } of segments.filter(segment => segment.amount > 0)) {
      shapes.push({
        kind: 'rect',
        x,
        y,
        width: Math.max(1, amount * scale - 2),
        height: BAR_HEIGHT,
        radius: 4,
        fill: color,
      });
      x += amount * scale;
    }
    const legend = drawLegend(segments, y + BAR_HEIGHT + 6);
    shapes.push(...legend.shapes);
    y = legend.bottomY + BAR_GAP;
  }
  return {
    height: y - BAR_GAP,
    shapes,
    description: bars.map(({ segments }) => `Bar chart: ${segments.map(({ label }) => label).join(', ')}.`).join(' '),
  };
}

function drawLegend(segments: BarSegment[], topY: number): { shapes: Shape[]; bottomY: number } {
  const shapes: Shape[] = [];
  let x = 0;
  let y = topY;
  for (const { label, color } of segments) {
    const text = label.length > MAX_LABEL_LENGTH ? `${label.slice(0, MAX_LABEL_LENGTH - 1)}…` : label;
    const width = SWATCH_SIZE + 5 + estimateTextWidth(text);
    if (x > 0 && x + width > DIAGRAM_WIDTH) {
      x = 0;
      y += TEXT_ROW_HEIGHT;
    }
    shapes.push(
      { kind: 'rect', x, y: y + 3, width: SWATCH_SIZE, height: SWATCH_SIZE, radius: 3, fill: color },
      { kind: 'text', x: x + SWATCH_SIZE + 5, y: y + 13, text, color: 'secondaryText' },
    );
    x += width + 10;
  }
  return { shapes, bottomY: y + TEXT_ROW_HEIGHT - 2 };
}
