import { formatCount } from '../units/format';
import { roundToDecimals } from '../units/rounding';
import type { UnitSystem } from '../units/units';
import { createQuantityFormatter, describeCallouts, drawFlowArrow, tracePoints } from './annotations';
import { drawCallouts, type Callout } from './callouts';
import { drawHorizontalDimension } from './dimensionLine';
import { drawGableRoof, getRoofPoint, layOutGableRoof, ROOF_OVERHANG, traceAttic } from './gableRoof';
import type { Diagram, Shape } from './shapes';

export interface RadiantRoofGeometry {
  spanFt: number;
  pitch: number;
  gableCount: number;
  /** Courses of foil from eave to ridge. */
  courseCount: number;
}

const ROOF_WIDTH = 186;
const MAX_RISE = 100;
const SKY_HEIGHT = 52;
const LABEL_X = 226;
/** More laps than this would merge into a dotted line. */
const MAX_MARKED_COURSES = 12;

/** Section through the roof at its pitch, with the foil under the rafters and the sun's heat turned back. */
export function drawRadiantRoof(geometry: RadiantRoofGeometry, unitSystem: UnitSystem): Diagram {
  const { spanFt, pitch, gableCount, courseCount } = geometry;
  const format = createQuantityFormatter(unitSystem);
  const rise = Math.min(MAX_RISE, (ROOF_WIDTH * pitch) / 24);
  const roof = layOutGableRoof({ x: ROOF_OVERHANG + 1, y: SKY_HEIGHT, width: ROOF_WIDTH, height: rise }, pitch);
  const foilDrop = Math.min(8 * Math.hypot(1, roof.slope), rise / 3);
  const foilEnd = 1 - foilDrop / rise;
  const wallBottomY = roof.floorY + 22;
  const height = wallBottomY + 30;

  const foil = [-1, 1].flatMap((side): Shape[] => [
    {
      kind: 'path',
      data: tracePoints([0.04, foilEnd].map(position => getRoofPoint(roof, side * position, foilDrop))),
      stroke: 'accentText',
      strokeWidth: 2.5,
    },
    ...Array.from({ length: courseCount <= MAX_MARKED_COURSES ? courseCount - 1 : 0 }, (_, index): Shape => {
      const [x, y] = getRoofPoint(roof, (side * foilEnd * (index + 1)) / courseCount, foilDrop);
      return { kind: 'circle', x, y, radius: 2.5, fill: 'accentText' };
    }),
  ]);
  const rays = [-0.62, -0.25].flatMap(position => {
    const [x, y] = getRoofPoint(roof, position, foilDrop - 2);
    const start: [number, number] = [24 + (x - 24) * 0.35, 18 + (y - 18) * 0.35];
    return drawFlowArrow([start, [x, y], [x + 4, y - 30]], 'warning');
  });

  const [pitchX, pitchY] = getRoofPoint(roof, 0.15, -5);
  const [foilX, foilY] = getRoofPoint(roof, 0.45, foilDrop);
  const callouts: Callout[] = [
    {
      x: pitchX,
      y: pitchY,
      text: `${format(pitch, 'pitch')} pitch`,
      detail: `${format(roundToDecimals((spanFt * pitch) / 24, 2), 'overviewFt')} rise`,
    },
    {
      x: foilX,
      y: foilY,
      text: 'Foil on rafters',
      detail: `${formatCount(courseCount, 'row')} a slope`,
      color: 'accentText',
    },
    { x: roof.right - 14, y: roof.floorY + 4, text: 'No foil here' },
  ];
  const gable: Shape = { kind: 'path', data: traceAttic(roof), fill: 'accent', opacity: 0.14 };
  const gableText = gableCount > 0 ? `, foil on ${formatCount(gableCount, 'gable')}` : '';
  return {
    height,
    shapes: [
      { kind: 'circle', x: 24, y: 18, radius: 16, fill: 'accent', opacity: 0.2 },
      { kind: 'circle', x: 24, y: 18, radius: 10, fill: 'accent' },
      ...drawGableRoof(roof, wallBottomY),
      ...(gableCount > 0 ? [gable] : []),
      ...foil,
      ...rays,
      ...drawHorizontalDimension({
        startX: roof.left,
        endX: roof.right,
        y: wallBottomY + 8,
        text: `${format(spanFt, 'overviewFt')} span${gableText}`,
        textPosition: 'below',
      }),
      ...drawCallouts(callouts, LABEL_X, height),
    ],
    description: describeCallouts('Roof section', callouts),
  };
}
