import type { MaterialColor } from '../colors';
import type { Box, Shape } from './shapes';

const TEXTURE_PAINT = { stroke: 'hatch', strokeWidth: 1, opacity: 0.28 } as const;

/** A flat, outlined block: wood, drywall, board or metal. */
export function drawSolid(box: Box, color: MaterialColor): Shape[] {
  return [
    { kind: 'rect', ...box, fill: color },
    { kind: 'rect', ...box, ...TEXTURE_PAINT },
  ];
}

/** Loose fill or dense-pack. `hasOpenTop` draws the uneven surface of an open blow. */
export function drawLooseFill(box: Box, color: MaterialColor, hasOpenTop = false): Shape[] {
  const body: Shape = hasOpenTop
    ? { kind: 'path', data: traceScallopedBox(box), fill: color }
    : { kind: 'rect', ...box, fill: color };
  return [body, { kind: 'path', data: scatterMarks(box, 'q2.5 -3 5 0'), ...TEXTURE_PAINT }];
}

/** Spray foam, or concrete with its aggregate. */
export function drawSpeckled(box: Box, color: MaterialColor): Shape[] {
  return [
    { kind: 'rect', ...box, fill: color },
    { kind: 'path', data: scatterMarks(box, 'a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0 -3 0'), ...TEXTURE_PAINT },
  ];
}

/** The draftsman's looped batt symbol. The loops span the batt's thickness and repeat along `direction`. */
export function drawBatt(box: Box, color: MaterialColor, direction: 'horizontal' | 'vertical' = 'horizontal'): Shape[] {
  const isHorizontal = direction === 'horizontal';
  const length = isHorizontal ? box.width : box.height;
  const thickness = isHorizontal ? box.height : box.width;
  const loopCount = Math.max(1, Math.round(length / Math.min(18, Math.max(8, thickness / 2.5))));
  const loopWidth = length / loopCount;
  const inset = Math.min(3, thickness / 6);
  const formatPoint = (along: number, across: number): string =>
    isHorizontal
      ? `${(box.x + along).toFixed(1)} ${(box.y + across).toFixed(1)}`
      : `${(box.x + across).toFixed(1)} ${(box.y + along).toFixed(1)}`;

  const near = inset;
  const far = thickness - inset;
  let data = `M${formatPoint(0, far)}`;
  for (let loopIndex = 0; loopIndex < loopCount; loopIndex += 1) {
    const start = loopIndex * loopWidth;
    data += `C${formatPoint(start + loopWidth, far)} ${formatPoint(start - loopWidth / 2, near)} ${formatPoint(start + loopWidth / 2, near)}`;
    data += `C${formatPoint(start + loopWidth * 1.5, near)} ${formatPoint(start, far)} ${formatPoint(start + loopWidth, far)}`;
  }
  return [
    { kind: 'rect', ...box, fill: color },
    { kind: 'path', data, ...TEXTURE_PAINT, opacity: 0.35 },
  ];
}

function traceScallopedBox({ x, y, width, height }: Box): string {
  const scallopCount = Math.max(1, Math.round(width / 22));
  const scallopWidth = width / scallopCount;
  const rise = Math.min(4, height / 2);
  const scallops = `q${scallopWidth / 2} ${-rise * 1.5} ${scallopWidth} 0`.repeat(scallopCount);
  return `M${x} ${y + height}V${y + rise / 2}${scallops}V${y + height}Z`;
}

/** Repeats a relative path on a jittered grid. The jitter is a function of the cell, so redraws are identical. */
function scatterMarks({ x, y, width, height }: Box, mark: string): string {
  const cellWidth = 19;
  const cellHeight = 14;
  let data = '';
  for (let row = 0; (row + 1) * cellHeight <= height; row += 1) {
    for (let column = 0; (column + 1) * cellWidth <= width + 6; column += 1) {
      const jitter = (row * 31 + column * 17 + row * column * 7) % 23;
      data += `M${Math.round(x + 1 + column * cellWidth + (jitter % 8))} ${Math.round(y + height - 3 - row * cellHeight - (jitter % 7))}${mark}`;
    }
  }
  return data || `M${x} ${y}`;
}
