import type { ColorName } from '../colors';
import { DIAGRAM_WIDTH, estimateTextWidth, type Diagram, type Shape } from './shapes';

export interface BarSegment {
  label: string;
  /** Not negative. */
  amount: number;
  color: ColorName;
}

const BAR_HEIGHT = 22;
const TEXT_ROW_HEIGHT = 20;
const SWATCH_SIZE = 10;
const MAX_LABEL_LENGTH = 46;

/** One horizontal bar, divided in proportion to `segments`, with its legend below. */
export function drawStackedBar(segments: BarSegment[]): Diagram {
  const total = segments.reduce((sum, { amount }) => sum + amount, 0);
  const bar = { kind: 'rect', y: 0, height: BAR_HEIGHT, radius: 4 } as const;
  const shapes: Shape[] = [{ ...bar, x: 0, width: DIAGRAM_WIDTH, fill: 'control' }];
  let x = 0;
  for (const { amount, color } of segments.filter(segment => segment.amount > 0)) {
    const width = (DIAGRAM_WIDTH * amount) / total;
    shapes.push({ ...bar, x, width: Math.max(1, width - 2), fill: color });
    x += width;
  }
  const legend = drawLegend(segments, BAR_HEIGHT + 6);
  return {
    height: legend.bottomY,
    shapes: [...shapes, ...legend.shapes],
    description: `Bar chart: ${segments.map(({ label }) => label).join(', ')}.`,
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
