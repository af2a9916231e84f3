import type { ColorName } from '../colors';
import { DIAGRAM_WIDTH, estimateTextWidth, type Shape } from './shapes';

interface HorizontalDimension {
  startX: number;
  endX: number;
  y: number;
  text: string;
  textPosition: 'above' | 'below';
  color?: ColorName;
}

/** A line with end ticks, and its label centered on it as far as the diagram's edges allow. */
export function drawHorizontalDimension({ startX, endX, y, text, textPosition, color }: HorizontalDimension): Shape[] {
  const halfTextWidth = estimateTextWidth(text) / 2;
  const centerX = Math.min((startX + endX) / 2, DIAGRAM_WIDTH - halfTextWidth);
  const isClipped = centerX < halfTextWidth;
  return [
    {
      kind: 'path',
      data: `M${startX} ${y - 3}v6M${startX} ${y}H${endX}M${endX} ${y - 3}v6`,
      stroke: color ?? 'secondaryText',
      strokeWidth: 1,
    },
    {
      kind: 'text',
      x: isClipped ? 0 : centerX,
      y: textPosition === 'above' ? y - 7 : y + 16,
      text,
      color: color ?? 'secondaryText',
      isBold: color !== undefined,
      anchor: isClipped ? 'start' : 'middle',
    },
  ];
}

export function drawVerticalDimension(
  x: number,
  topY: number,
  bottomY: number,
  color: ColorName = 'secondaryText',
): Shape {
  return {
    kind: 'path',
    data: `M${x - 3} ${topY}h6M${x} ${topY}V${bottomY}M${x - 3} ${bottomY}h6`,
    stroke: color,
    strokeWidth: 1,
  };
}
