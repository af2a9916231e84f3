import type { MaterialColor } from '../colors';
import { formatTradeSize } from '../units/format';
import type { UnitSystem } from '../units/units';
import { createQuantityFormatter } from './annotations';
import { drawHorizontalDimension } from './dimensionLine';
import { drawBatt, drawSolid } from './materialFills';
import { DIAGRAM_WIDTH, type Diagram, type Shape } from './shapes';

interface Pipe {
  nominalIn: number;
  boreIn: number;
  lengthFt: number;
}

export interface PipeSectionGeometry {
  /** Ordered by size. Never empty. */
  pipes: Pipe[];
  wallIn: number;
  rValue: number;
  color: MaterialColor;
  /** Set when the sleeve must stop short of a flue. */
  flueClearanceIn?: number;
}

const MAX_END_DIAMETER = 92;
const SIDE_UNITS_PER_IN = 12;
const FLUE_WIDTH_IN = 3;

/** End views of every pipe size to one scale, above a side view of the largest. */
export function drawPipeSection(geometry: PipeSectionGeometry, unitSystem: UnitSystem): Diagram {
  const { pipes, wallIn, color, flueClearanceIn } = geometry;
  const format = createQuantityFormatter(unitSystem);
  const largest = pipes.at(-1) as Pipe;
  const columnWidth = DIAGRAM_WIDTH / pipes.length;
  const diameter = Math.min(MAX_END_DIAMETER, columnWidth - 8);
  const scale = diameter / (largest.boreIn + 2 * wallIn);
  const centerY = diameter / 2 + 2;
  const ends = pipes.flatMap(({ nominalIn, boreIn, lengthFt }, index): Shape[] => {
    const x = columnWidth * (index + 0.5);
    const radius = (boreIn * scale) / 2;
    const label = { kind: 'text', x, anchor: 'middle', fontSize: pipes.length > 4 ? 11 : 13 } as const;
    return [
      { kind: 'circle', x, y: centerY, radius: radius + wallIn * scale, fill: color },
      { kind: 'line', x1: x, y1: centerY, x2: x, y2: centerY - radius - wallIn * scale, stroke: 'hatch', opacity: 0.5 },
      { kind: 'circle', x, y: centerY, radius, fill: 'wood' },
      { kind: 'circle', x, y: centerY, radius: radius * 0.8, fill: 'info' },
      { ...label, y: diameter + 20, text: formatTradeSize(nominalIn), color: 'text', isBold: true },
      { ...label, y: diameter + 35, text: format(Math.ceil(lengthFt), 'overviewFt'), color: 'secondaryText' },
    ];
  });

  const sleeveText = `${format(geometry.rValue, 'r')} sleeve, ${format(wallIn, 'fractionIn')} wall`;
  const clearanceText = flueClearanceIn === undefined ? undefined : `${format(flueClearanceIn, 'in')} clear`;
  const sideTop = diameter + 68;
  const sideHeight = (largest.boreIn + 2 * wallIn) * SIDE_UNITS_PER_IN;
  return {
    height: sideTop + sideHeight + (clearanceText ? 28 : 4),
    shapes: [
      ...ends,
      { kind: 'text', x: 0, y: sideTop - 8, text: sleeveText, color: 'accentText', isBold: true },
      ...drawSideView(geometry, sideTop, sideHeight, clearanceText),
    ],
    description: `Pipe sections: ${pipes.map(({ nominalIn }) => formatTradeSize(nominalIn)).join(', ')}. ${sleeveText}.${clearanceText ? ` The sleeve stays ${clearanceText} of the flue.` : ''}`,
  };
}

function drawSideView(
  { wallIn, color, flueClearanceIn = 0 }: PipeSectionGeometry,
  y: number,
  height: number,
  clearanceText?: string,
): Shape[] {
  const wall = wallIn * SIDE_UNITS_PER_IN;
  const flueWidth = FLUE_WIDTH_IN * SIDE_UNITS_PER_IN;
  const flueX = DIAGRAM_WIDTH - flueWidth - 1;
  const sleeveEndX = flueX - flueClearanceIn * SIDE_UNITS_PER_IN;
  const sleeveX = 24;
  const shapes: Shape[] = [
    ...drawSolid({ x: 0, y: y + wall, width: DIAGRAM_WIDTH - 1, height: height - 2 * wall }, 'wood'),
    ...drawSolid({ x: sleeveX, y, width: sleeveEndX - sleeveX, height }, color),
    {
      kind: 'rect',
      x: (sleeveX + sleeveEndX) / 2 - 12,
      y: y - 1,
      width: 24,
      height: height + 2,
      radius: 1,
      fill: 'film',
    },
  ];
  if (!clearanceText) {
    return shapes;
  }
  return [
    ...shapes,
    ...drawBatt({ x: sleeveEndX, y, width: flueX - sleeveEndX, height }, 'fiberglass'),
    ...drawSolid({ x: flueX, y: y - 22, width: flueWidth, height: height + 30 }, 'metal'),
    {
      kind: 'text',
      x: flueX + flueWidth / 2,
      y: y + height / 2 + 4,
      text: 'Flue',
      color: 'hatch',
      fontSize: 12,
      isBold: true,
      anchor: 'middle',
    },
    ...drawHorizontalDimension({
      startX: sleeveEndX,
      endX: flueX,
      y: y + height + 8,
      text: clearanceText,
      textPosition: 'below',
    }),
  ];
}
