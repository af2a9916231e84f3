import type { MaterialColor } from '../colors';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawCallouts, type Callout } from './callouts';
import { drawLooseFill } from './materialFills';
import type { Diagram } from './shapes';

export interface DumpsterGeometry {
  sizeCuYd: number;
  /** 0 when the user's own truck, of `sizeCuYd`, hauls it. */
  loadCount: number;
  haulCuYd: number;
  color: MaterialColor;
}

const WIDTH = 200;
/** The height of a 10-yard dumpster's side, and what each further yard adds. */
const BASE_HEIGHT = 64;
const HEIGHT_PER_CU_YD = 1.6;
const MAX_DRAWN_CU_YD = 40;

/** The side of a roll-off dumpster or a truck's bed, filled to its share. */
export function drawDumpsterFill(
  { sizeCuYd, loadCount, haulCuYd, color }: DumpsterGeometry,
  unitSystem: UnitSystem,
): Diagram {
  const fillCuYd = haulCuYd / Math.max(1, loadCount);
  const body = {
    x: 2,
    y: 10,
    width: WIDTH - 4,
    height: BASE_HEIGHT + (Math.min(sizeCuYd, MAX_DRAWN_CU_YD) - 10) * HEIGHT_PER_CU_YD,
  };
  const floorY = body.y + body.height;
  const fillHeight = Math.max(2, (body.height * fillCuYd) / sizeCuYd);
  const height = floorY + 16;
  const ribs = [1, 2, 3, 4].map(index => `M${body.x + (body.width * index) / 5} ${body.y}V${floorY}`).join('');
  const callouts: Callout[] = [
    {
      x: WIDTH,
      y: body.y,
      text: loadCount > 0 ? `${sizeCuYd}-yard dumpster` : 'Your truck',
      detail: loadCount > 1 ? `× ${loadCount} loads` : undefined,
      color: 'text',
    },
    {
      x: WIDTH,
      y: floorY - fillHeight / 2,
      text: `${Math.round((100 * fillCuYd) / sizeCuYd)}% full`,
      detail: formatText(toQuantity(fillCuYd, 'cuYd'), unitSystem),
      color: 'accentText',
    },
  ];
  return {
    height,
    shapes: [
      { kind: 'rect', ...body, fill: 'control' },
      ...drawLooseFill({ ...body, y: floorY - fillHeight, height: fillHeight }, color, true),
      { kind: 'path', data: ribs, stroke: 'secondaryText', strokeWidth: 2, opacity: 0.35 },
      {
        kind: 'path',
        data: `M${body.x} ${body.y}V${floorY}h${body.width}V${body.y}`,
        stroke: 'secondaryText',
        strokeWidth: 4,
      },
      { kind: 'rect', x: 0, y: body.y - 4, width: WIDTH, height: 5, radius: 2, fill: 'secondaryText' },
      { kind: 'circle', x: 28, y: floorY + 8, radius: 7, fill: 'secondaryText' },
      { kind: 'circle', x: WIDTH - 28, y: floorY + 8, radius: 7, fill: 'secondaryText' },
      ...drawCallouts(callouts, WIDTH + 16, height),
    ],
    description: `${callouts.map(({ text }) => text).join(', ')}.`,
  };
}
