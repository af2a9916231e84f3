import { formatText } from '../units/format';
import type { Quantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawFlowArrow, type Point } from './annotations';
import { drawGableRoof, layOutGableRoof, ROOF_OVERHANG } from './gableRoof';
import { drawSolid, drawSpeckled } from './materialFills';
import { DIAGRAM_WIDTH, type Diagram, type Shape } from './shapes';

const ROOF = layOutGableRoof({ x: ROOF_OVERHANG + 19, y: 14, width: 264, height: 66 }, 6);
const CEILING_Y = ROOF.floorY + 9.5;
const FLOOR_Y = CEILING_Y + 68;
const GROUND_Y = FLOOR_Y + 26;

const ATTIC_MARKER_Y = ROOF.floorY - 4;
const OUTLINE = { stroke: 'secondaryText', strokeWidth: 1.25 } as const;

interface LeakSiteDrawing {
  marker: Point;
  /** The way the air moves in winter: warm air up into the attic, cold air in below. */
  flow?: 'up' | 'left' | 'right';
  /** Draws the part of the house that is shown only when the job seals it. */
  drawFixture?(): Shape[];
}

const LEAK_SITES = {
  'top-plates': { marker: [163, ATTIC_MARKER_Y], flow: 'up' },
  holes: {
    marker: [140, ATTIC_MARKER_Y],
    flow: 'up',
    drawFixture: () => [{ kind: 'path', data: `M140 ${CEILING_Y}v6q0 6 6 6h14`, ...OUTLINE }],
  },
  lights: {
    marker: [90, ATTIC_MARKER_Y],
    flow: 'up',
    drawFixture: () => [{ kind: 'path', data: `M84 ${CEILING_Y}a6 5 0 0 0 12 0Z`, fill: 'sprayFoam' }],
  },
  vents: {
    marker: [188, ATTIC_MARKER_Y],
    flow: 'up',
    drawFixture: () => drawSolid({ x: 180, y: CEILING_Y - 1, width: 16, height: 4 }, 'metal'),
  },
  chases: {
    marker: [216, ATTIC_MARKER_Y],
    flow: 'up',
    drawFixture: () => [
      { kind: 'rect', x: 207, y: CEILING_Y, width: 18, height: FLOOR_Y - CEILING_Y, ...OUTLINE, isDashed: true },
    ],
  },
  flues: {
    marker: [246, CEILING_Y + 12],
    drawFixture: () => [
      ...drawSolid({ x: 242, y: 26, width: 8, height: FLOOR_Y - 26 }, 'metal'),
      ...drawSolid({ x: 238, y: 22, width: 16, height: 4 }, 'metal'),
    ],
  },
  hatches: {
    marker: [115, ATTIC_MARKER_Y],
    flow: 'up',
    drawFixture: () => drawSolid({ x: 103, y: CEILING_Y - 1, width: 24, height: 4 }, 'wood'),
  },
  windows: { marker: [66, CEILING_Y + 32], flow: 'right' },
  doors: { marker: [118, CEILING_Y + 46], flow: 'right' },
  outlets: {
    marker: [186, FLOOR_Y - 30],
    drawFixture: () => [{ kind: 'rect', x: 183, y: FLOOR_Y - 19, width: 6, height: 9, radius: 1, ...OUTLINE }],
  },
  baseboards: {
    marker: [279, FLOOR_Y - 13],
    flow: 'left',
    drawFixture: () => drawSolid({ x: 252, y: FLOOR_Y - 4, width: 38, height: 4 }, 'drywall'),
  },
  'rim-joist': { marker: [ROOF.left - 2, FLOOR_Y + 12], flow: 'right' },
} satisfies Record<string, LeakSiteDrawing>;

export type LeakSite = keyof typeof LEAK_SITES;

export interface HouseLeaksGeometry {
  leaks: { site: LeakSite; name: string; amount: Quantity }[];
}

const MARKER_RADIUS = 8;
const LEGEND_Y = GROUND_Y + 20;
const LEGEND_ROW_HEIGHT = 21;
const LEGEND_COLUMN_WIDTH = 172;

/** Section through a typical house, with the fixture, airflow, numbered marker and legend entry of each leak of the job. */
export function drawHouseLeaks({ leaks }: HouseLeaksGeometry, unitSystem: UnitSystem): Diagram {
  const labels = leaks.map(({ name, amount }) => `${name}, ${formatText(amount, unitSystem)}`);
  const rowCount = Math.ceil(leaks.length / 2);
  const marks = leaks.flatMap(({ site }, index): Shape[] => {
    const { marker, flow, drawFixture }: LeakSiteDrawing = LEAK_SITES[site];
    const x = MARKER_RADIUS + 1 + Math.floor(index / rowCount) * LEGEND_COLUMN_WIDTH;
    const y = LEGEND_Y + (index % rowCount) * LEGEND_ROW_HEIGHT;
    return [
      ...(drawFixture?.() ?? []),
      ...(flow ? drawAirflow(marker, flow) : []),
      ...drawMarker(marker, index + 1),
      ...drawMarker([x, y], index + 1),
      { kind: 'text', x: x + MARKER_RADIUS + 5, y: y + 4, text: labels[index] as string, color: 'text', fontSize: 12 },
    ];
  });
  return {
    height: LEGEND_Y + (rowCount - 0.5) * LEGEND_ROW_HEIGHT,
    shapes: [...drawHouse(), ...marks],
    description: `House section with its leaks marked. ${labels.join('. ')}.`,
  };
}

function drawAirflow([x, y]: Point, flow: 'up' | 'left' | 'right'): Shape[] {
  const tips: Record<typeof flow, Point> = { up: [x, y - 21], left: [x - 22, y], right: [x + 28, y] };
  return drawFlowArrow([[x, y], tips[flow]], flow === 'up' ? 'warning' : 'info');
}

function drawMarker([x, y]: Point, number: number): Shape[] {
  return [
    { kind: 'circle', x, y, radius: MARKER_RADIUS, fill: 'accent', stroke: 'onAccent', strokeWidth: 1 },
    {
      kind: 'text',
      x,
      y: y + 3.8,
      text: String(number),
      color: 'onAccent',
      fontSize: 11,
      isBold: true,
      anchor: 'middle',
    },
  ];
}

function drawHouse(): Shape[] {
  const { left, right } = ROOF;
  const roomHeight = FLOOR_Y - CEILING_Y;
  const foundation = { y: FLOOR_Y + 8, width: 10, height: GROUND_Y - FLOOR_Y - 8 };
  return [
    { kind: 'rect', x: 0, y: GROUND_Y - 10, width: DIAGRAM_WIDTH, height: 10, radius: 2, fill: 'soil' },
    { kind: 'rect', x: left, y: CEILING_Y, width: right - left, height: GROUND_Y - CEILING_Y - 3, fill: 'control' },
    ...drawGableRoof(ROOF, FLOOR_Y),
    ...drawSolid({ x: left, y: FLOOR_Y, width: right - left, height: 8 }, 'wood'),
    ...drawSpeckled({ ...foundation, x: left }, 'concrete'),
    ...drawSpeckled({ ...foundation, x: right - foundation.width }, 'concrete'),
    ...drawSolid({ x: 160, y: CEILING_Y, width: 6, height: roomHeight }, 'drywall'),
    { kind: 'rect', x: 50, y: CEILING_Y + 16, width: 32, height: 32, fill: 'board' },
    { kind: 'path', data: `M50 ${CEILING_Y + 16}h32v32h-32Zm16 0v32m-16 -16h32`, stroke: 'drywall', strokeWidth: 2 },
    { kind: 'rect', x: 105, y: FLOOR_Y - 55, width: 26, height: 55, ...OUTLINE },
  ];
}
