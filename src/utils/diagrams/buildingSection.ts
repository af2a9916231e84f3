import type { MaterialColor } from '../colors';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { describeCallouts } from './annotations';
import { drawCallouts, type Callout } from './callouts';
import type { Diagram, Shape } from './shapes';

export type BuildingPart = 'wall' | 'floor' | 'kneeWall' | 'slope' | 'ceiling';

/** Dimensions that the job does not include are undefined, and drawn at a typical size. */
export interface BuildingGeometry {
  color: MaterialColor;
  parts: { part: BuildingPart; name: string; rValue: number; isMet: boolean }[];
  wallHeightFt?: number;
  ceilingWidthFt?: number;
  kneeWallHeightFt?: number;
  slopeLengthFt?: number;
  doorKitCount: number;
}

/** Feet from the building's center line and above its slab. */
type Point = [xFt: number, yFt: number];

interface Outline {
  halfWidthFt: number;
  eaveFt: number;
  ridgeFt: number;
  /** The right half of each part that the building has. */
  segments: Partial<Record<BuildingPart, [Point, Point]>>;
}

const SECTION_WIDTH = 190;
const LABEL_X = SECTION_WIDTH + 24;
const MAX_SECTION_HEIGHT = 170;
const CALLOUT_HEIGHT = 20;
const INSULATION_WIDTH = 7;
const TYPICAL_FT = { wallHeight: 9, width: 22, kneeWallHeight: 4, slopeLength: 5, flatWidth: 8 };
/** Rise over run of the drawn roofs. The job's quantities do not depend on the pitch. */
const ROOM_ROOF_RATIO = 10 / 12;
const ATTIC_ROOF_RATIO = 5 / 12;

/** Section through a garage and any room over it, with the insulated parts in the material's color. */
export function drawBuildingSection(geometry: BuildingGeometry, unitSystem: UnitSystem): Diagram {
  const { parts, color, doorKitCount } = geometry;
  const { halfWidthFt, eaveFt, ridgeFt, segments } = measureOutline(geometry);
  const scale = Math.min((SECTION_WIDTH - 20) / (2 * halfWidthFt), (MAX_SECTION_HEIGHT - 20) / ridgeFt);
  const height = Math.max(ridgeFt * scale + 20, (parts.length + 1) * CALLOUT_HEIGHT);
  const groundY = height - 6;
  const getX = (xFt: number): number => SECTION_WIDTH / 2 + xFt * scale;
  const getY = (yFt: number): number => groundY - yFt * scale;
  const traceMirrored = ([[startX, startY], [endX, endY]]: [Point, Point]): string =>
    [1, -1].map(side => `M${getX(side * startX)} ${getY(startY)}L${getX(side * endX)} ${getY(endY)}`).join('');

  const callouts: Callout[] = [];
  let insulatedData = '';
  for (const { part, name, rValue, isMet } of parts) {
    const segment = segments[part] as [Point, Point];
    const [[startX, startY], [endX, endY]] = segment;
    insulatedData += traceMirrored(segment);
    callouts.push({
      x: getX(startY === endY ? endX : (startX + endX) / 2) + INSULATION_WIDTH / 2,
      y: getY((startY + endY) / 2),
      text: `${name} ${formatText(toQuantity(rValue, 'r'), unitSystem)}`,
      color: isMet ? 'text' : 'warning',
    });
  }

  const door = {
    x: getX(-halfWidthFt * 0.62),
    y: getY(eaveFt * 0.76),
    width: halfWidthFt * 1.24 * scale,
    height: eaveFt * 0.76 * scale,
  };
  const panelLines = [1, 2, 3].map(index => `M${door.x} ${door.y + (door.height * index) / 4}h${door.width}`).join('');
  if (doorKitCount > 0) {
    callouts.push({
      x: door.x + door.width,
      y: groundY - door.height / 8,
      text: doorKitCount === 1 ? '1 door kit' : `${doorKitCount} door kits`,
      color: 'text',
    });
  }
  const overhangY = getY(eaveFt) - 7 + (8 * (ridgeFt - eaveFt)) / halfWidthFt;
  const shapes: Shape[] = [
    {
      kind: 'path',
      data: `M${getX(-halfWidthFt)} ${groundY}V${getY(eaveFt)}L${getX(0)} ${getY(ridgeFt)}L${getX(halfWidthFt)} ${getY(eaveFt)}V${groundY}Z`,
      fill: 'control',
    },
    { kind: 'rect', ...door, fill: doorKitCount > 0 ? 'board' : 'border' },
    { kind: 'path', data: panelLines, stroke: 'hatch', strokeWidth: 1, opacity: 0.35 },
    { kind: 'path', data: Object.values(segments).map(traceMirrored).join(''), stroke: 'wood', strokeWidth: 2.5 },
    ...(insulatedData
      ? [{ kind: 'path', data: insulatedData, stroke: color, strokeWidth: INSULATION_WIDTH } as const]
      : []),
    {
      kind: 'path',
      data: `M${getX(-halfWidthFt) - 8} ${overhangY}L${getX(0)} ${getY(ridgeFt) - 7}L${getX(halfWidthFt) + 8} ${overhangY}`,
      stroke: 'roofing',
      strokeWidth: 5,
    },
    { kind: 'rect', x: 0, y: groundY, width: SECTION_WIDTH, height: 5, fill: 'concrete' },
  ];
  return {
    height,
    shapes: [...shapes, ...drawCallouts(callouts, LABEL_X, height)],
    description: describeCallouts('Building section', callouts),
  };
}

function measureOutline(geometry: BuildingGeometry): Outline {
  const eaveFt = geometry.wallHeightFt ?? TYPICAL_FT.wallHeight;
  const hasRoomAbove = geometry.parts.some(({ part }) => part !== 'wall' && part !== 'ceiling');
  if (!hasRoomAbove) {
    const halfWidthFt = (geometry.ceilingWidthFt ?? TYPICAL_FT.width) / 2;
    return {
      halfWidthFt,
      eaveFt,
      ridgeFt: eaveFt + halfWidthFt * ATTIC_ROOF_RATIO,
      segments: {
        wall: [
          [halfWidthFt, 0],
          [halfWidthFt, eaveFt],
        ],
        ceiling: [
          [0, eaveFt],
          [halfWidthFt, eaveFt],
        ],
      },
    };
  }
  const kneeTopFt = eaveFt + (geometry.kneeWallHeightFt ?? TYPICAL_FT.kneeWallHeight);
  const slopeRunFt = (geometry.slopeLengthFt ?? TYPICAL_FT.slopeLength) / Math.hypot(1, ROOM_ROOF_RATIO);
  const flatEndFt = (geometry.ceilingWidthFt ?? TYPICAL_FT.flatWidth) / 2;
  const kneeXFt = flatEndFt + slopeRunFt;
  const ceilingFt = kneeTopFt + slopeRunFt * ROOM_ROOF_RATIO;
  const halfWidthFt = kneeXFt + (kneeTopFt - eaveFt) / ROOM_ROOF_RATIO;
  return {
    halfWidthFt,
    eaveFt,
    ridgeFt: eaveFt + halfWidthFt * ROOM_ROOF_RATIO,
    segments: {
      wall: [
        [halfWidthFt, 0],
        [halfWidthFt, eaveFt],
      ],
      floor: [
        [0, eaveFt],
        [halfWidthFt, eaveFt],
      ],
      kneeWall: [
        [kneeXFt, eaveFt],
        [kneeXFt, kneeTopFt],
      ],
      slope: [
        [kneeXFt, kneeTopFt],
        [flatEndFt, ceilingFt],
      ],
      ceiling: [
        [0, ceilingFt],
        [flatEndFt, ceilingFt],
      ],
    },
  };
}
