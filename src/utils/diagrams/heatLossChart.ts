import type { ColorName } from '../colors';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawCallouts, type Callout } from './callouts';
import { appendRankedBars, drawRankings, type Ranking } from './rankedBars';
import type { Diagram, Shape } from './shapes';

export type HousePart = 'walls' | 'windows' | 'attic' | 'slopes' | 'kneeWalls' | 'floor';

/** A gable end, in feet. */
export interface HouseOutline {
  widthFt: number;
  eaveHeightFt: number;
  /** Rise per unit of run. */
  roofSlope: number;
  /** Heights above the eaves. Both are 0 without a half story. */
  kneeWallHeightFt: number;
  ceilingHeightFt: number;
}

export interface HeatLossGeometry {
  ranking: Ranking;
  /** `parts` holds the surfaces that were counted, highest loss first. */
  house?: HouseOutline & { parts: { part: HousePart; rValue: number }[] };
}

/** [distance from the center line, height above the floor], in feet. */
type Point = [number, number];

const SECTION_WIDTH = 170;
const LABEL_X = SECTION_WIDTH + 12;
const MAX_HOUSE_HEIGHT = 150;
/** Leaves room for one callout per part. */
const MIN_HOUSE_HEIGHT = 96;
const MARGIN = 10;
const PART_LABELS: Record<HousePart, string> = {
  walls: 'Walls',
  windows: 'Windows',
  attic: 'Attic floor',
  slopes: 'Slopes',
  kneeWalls: 'Knee walls',
  floor: 'Floor',
};

/** The ranked losses, below a section of the house when the surfaces were derived from one. */
export function drawHeatLoss({ ranking, house }: HeatLossGeometry, unitSystem: UnitSystem): Diagram {
  return house
    ? appendRankedBars(drawHouse(house, unitSystem), ranking, unitSystem)
    : drawRankings([ranking], unitSystem);
}

function drawHouse(house: NonNullable<HeatLossGeometry['house']>, unitSystem: UnitSystem): Diagram {
  const { widthFt, eaveHeightFt, roofSlope, kneeWallHeightFt, ceilingHeightFt } = house;
  const halfWidthFt = widthFt / 2;
  const ridge: Point = [0, eaveHeightFt + halfWidthFt * roofSlope];
  const scale = Math.min((SECTION_WIDTH - 12) / widthFt, MAX_HOUSE_HEIGHT / ridge[1]);
  const floorY = MARGIN + Math.max(MIN_HOUSE_HEIGHT, ridge[1] * scale);
  const height = floorY + MARGIN;
  const windowHalfWidthFt = Math.min(halfWidthFt / 2, 1.5);
  const getX = (offsetFt: number): number => SECTION_WIDTH / 2 + offsetFt * scale;
  const getY = (heightFt: number): number => floorY - heightFt * scale;
  const traceSide = (points: Point[], side: 1 | -1): string =>
    `M${points.map(([offsetFt, heightFt]) => `${getX(side * offsetFt).toFixed(1)} ${getY(heightFt).toFixed(1)}`).join('L')}`;
  const traceBothSides = (points: Point[]): string => traceSide(points, 1) + traceSide(points, -1);

  const sill: Point = [halfWidthFt, 0];
  const eave: Point = [halfWidthFt, eaveHeightFt];
  const kneeBottom: Point = [halfWidthFt - kneeWallHeightFt / roofSlope, eaveHeightFt];
  const kneeTop: Point = [kneeBottom[0], eaveHeightFt + kneeWallHeightFt];
  const ceilingEdge: Point = [halfWidthFt - ceilingHeightFt / roofSlope, eaveHeightFt + ceilingHeightFt];
  const ceilingCenter: Point = [0, ceilingEdge[1]];
  // The first segment of each part carries its callout.
  const segments: Record<HousePart, [Point, Point][]> = {
    walls: [[sill, eave]],
    windows: [
      [
        [windowHalfWidthFt, eaveHeightFt * 0.8],
        [windowHalfWidthFt, eaveHeightFt * 0.45],
      ],
    ],
    attic: [ceilingEdge[0] > 0 ? [ceilingCenter, ceilingEdge] : [kneeBottom, eave], [kneeBottom, eave]],
    slopes: [[kneeTop, ceilingEdge]],
    kneeWalls: [[kneeBottom, kneeTop]],
    floor: [[[0, 0], sill]],
  };

  const heatedSpace = traceBothSides([[0, 0], sill, eave, kneeBottom, kneeTop, ceilingEdge, ceilingCenter]);
  const shapes: Shape[] = [
    { kind: 'path', data: heatedSpace, fill: 'warning', opacity: 0.12 },
    { kind: 'path', data: traceBothSides([eave, ridge]), stroke: 'secondaryText', strokeWidth: 1, isDashed: true },
  ];
  const callouts = house.parts.map(({ part, rValue }, index): Callout => {
    const stroke: ColorName = index === 0 ? 'accent' : 'secondaryText';
    const [start, end] = segments[part][0] as [Point, Point];
    const corners: Point[] = [[0, start[1]], start, end, [0, end[1]]];
    const data = part === 'windows' ? traceBothSides(corners) : segments[part].map(traceBothSides).join('');
    shapes.push({ kind: 'path', data, stroke, strokeWidth: part === 'windows' ? 2 : 4 });
    return {
      x: getX((start[0] + end[0]) / 2),
      y: getY(part === 'walls' ? eaveHeightFt * 0.3 : (start[1] + end[1]) / 2),
      text: `${PART_LABELS[part]}, ${formatText(toQuantity(rValue, 'r'), unitSystem)}`,
      color: index === 0 ? 'accentText' : undefined,
    };
  });
  return {
    height,
    shapes: [...shapes, ...drawCallouts(callouts, LABEL_X, height)],
    description: `House section. ${callouts.map(({ text }) => text).join('. ')}.`,
  };
}
