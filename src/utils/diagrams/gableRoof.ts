import { tracePoints, type Point } from './annotations';
import { drawBatt, drawSolid } from './materialFills';
import type { Box, Shape } from './shapes';

export interface GableRoof {
  left: number;
  right: number;
  centerX: number;
  ridgeY: number;
  /** The attic floor, where the slopes meet the walls. */
  floorY: number;
  /** Rise per unit of run. */
  slope: number;
}

export const ROOF_OVERHANG = 12;
const WALL_THICKNESS = 5;
const FLOOR_INSULATION_DEPTH = 7;

/** Fits the largest roof of `pitch` into `box`, standing on its bottom edge. The overhangs extend past it. */
export function layOutGableRoof(box: Box, pitch: number): GableRoof {
  const slope = pitch / 12;
  const halfSpan = Math.min(box.width / 2, box.height / slope);
  const centerX = box.x + box.width / 2;
  const floorY = box.y + box.height;
  return {
    left: centerX - halfSpan,
    right: centerX + halfSpan,
    centerX,
    ridgeY: floorY - halfSpan * slope,
    floorY,
    slope,
  };
}

/** Returns a point on the roof deck: `position` is -1 at the left wall, 0 at the ridge and 1 at the right wall. */
export function getRoofPoint(roof: GableRoof, position: number, drop = 0): Point {
  return [
    roof.centerX + position * (roof.right - roof.centerX),
    roof.ridgeY + Math.abs(position) * (roof.floorY - roof.ridgeY) + drop,
  ];
}

export function traceAttic(roof: GableRoof): string {
  return `${tracePoints([-1, 0, 1].map(position => getRoofPoint(roof, position)))}Z`;
}

/** Draws the attic space, its insulated floor, the walls down to `wallBottomY`, and the roof over them. */
export function drawGableRoof(roof: GableRoof, wallBottomY: number): Shape[] {
  const { left, right, floorY } = roof;
  const overhang = ROOF_OVERHANG / Math.hypot(1, roof.slope);
  const eavePosition = 1 + overhang / (right - roof.centerX);
  const traceSlopes = (drop: number): string =>
    tracePoints([-eavePosition, 0, eavePosition].map(position => getRoofPoint(roof, position, drop)));
  const wall = { y: floorY, width: WALL_THICKNESS, height: wallBottomY - floorY };
  const inner = { x: left + WALL_THICKNESS, width: right - left - 2 * WALL_THICKNESS };
  return [
    { kind: 'path', data: traceAttic(roof), fill: 'control' },
    ...drawBatt({ ...inner, y: floorY, height: FLOOR_INSULATION_DEPTH }, 'cellulose'),
    ...drawSolid({ ...inner, y: floorY + FLOOR_INSULATION_DEPTH, height: 2.5 }, 'drywall'),
    ...drawSolid({ ...wall, x: left }, 'wood'),
    ...drawSolid({ ...wall, x: right - WALL_THICKNESS }, 'wood'),
    { kind: 'path', data: traceSlopes(-1), stroke: 'wood', strokeWidth: 3 },
    { kind: 'path', data: traceSlopes(-1 - 3 * Math.hypot(1, roof.slope)), stroke: 'roofing', strokeWidth: 3.5 },
  ];
}
