import type { ColorName } from '../colors';
import { DIAGRAM_WIDTH, estimateTextWidth, LABEL_FONT_SIZE, type Shape } from './shapes';

export interface Callout {
  /** The point on the drawing that the leader line starts from. */
  x: number;
  y: number;
  text: string;
  /** A second line, in the secondary color. */
  detail?: string;
  /** Defaults to the secondary color; any other is drawn bold. */
  color?: ColorName;
}

const LINE_HEIGHT = 15;
const CALLOUT_GAP = 4;

/** Draws labels in a column from `labelX`, each as near its point as the others allow, inside `diagramHeight`. */
export function drawCallouts(callouts: Callout[], labelX: number, diagramHeight: number): Shape[] {
  const rows = [...callouts]
    .sort((first, second) => first.y - second.y)
    .map(callout => ({
      callout,
      top: callout.y - LINE_HEIGHT / 2,
      height: callout.detail ? 2 * LINE_HEIGHT : LINE_HEIGHT,
    }));

  let minTop = 0;
  for (const row of rows) {
    row.top = Math.max(row.top, minTop);
    minTop = row.top + row.height + CALLOUT_GAP;
  }
  let maxBottom = diagramHeight;
  for (const row of [...rows].reverse()) {
    row.top = Math.min(row.top, maxBottom - row.height);
    maxBottom = row.top - CALLOUT_GAP;
  }
  return rows.flatMap(({ callout, top }) => drawCallout(callout, labelX, top + LINE_HEIGHT / 2));
}

function drawCallout({ x, y, text, detail, color }: Callout, labelX: number, labelY: number): Shape[] {
  const createLabel = (line: string, baselineY: number, lineColor?: ColorName): Shape => ({
    kind: 'text',
    x: labelX,
    y: baselineY,
    text: line,
    color: lineColor ?? 'secondaryText',
    isBold: lineColor !== undefined,
    fontSize: LABEL_FONT_SIZE * Math.min(1, (DIAGRAM_WIDTH - labelX) / estimateTextWidth(line)),
  });
  const elbowX = Math.max(x, labelX - 13);
  return [
    {
      kind: 'path',
      data: `M${x} ${y}H${elbowX}L${labelX - 4} ${labelY}`,
      stroke: color ?? 'secondaryText',
      strokeWidth: 1,
    },
    createLabel(text, labelY + 4.5, color),
    ...(detail ? [createLabel(detail, labelY + 4.5 + LINE_HEIGHT)] : []),
  ];
}
