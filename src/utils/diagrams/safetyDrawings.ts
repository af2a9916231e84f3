import { FIXTURE_CLEARANCE_IN } from '../data/flues';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawCallouts } from './callouts';
import { drawLooseFill, drawSolid } from './materialFills';
import type { Diagram, Shape } from './shapes';

const HEIGHT = 128;
const WIDTH = 204;
const LABEL_X = WIDTH + 16;
const CEILING_Y = 112;
const FILL_TOP_Y = 56;

/** A ceiling with loose fill, held back from the middle by a dam on each side. */
function drawDammedCeiling(damX: number): Shape[] {
  const fill = { y: FILL_TOP_Y, width: damX, height: CEILING_Y - FILL_TOP_Y };
  const dam = { y: 34, width: 3, height: CEILING_Y - 34 };
  return [
    ...drawLooseFill({ ...fill, x: 0 }, 'cellulose', true),
    ...drawLooseFill({ ...fill, x: WIDTH - damX }, 'cellulose', true),
    ...drawSolid({ ...dam, x: damX }, 'metal'),
    ...drawSolid({ ...dam, x: WIDTH - damX - dam.width }, 'metal'),
    ...drawSolid({ x: 0, y: CEILING_Y, width: WIDTH, height: 6 }, 'drywall'),
  ];
}

/** A dimension line across each of the two gaps, from `startX` to `endX` and mirrored. */
function drawGaps(startX: number, endX: number, y: number): Shape {
  const traceGap = (x: number): string => `M${x} ${y - 5}v10m0 -5h${endX - startX}m0 -5v10`;
  return { kind: 'path', data: traceGap(startX) + traceGap(WIDTH - endX), stroke: 'accentText', strokeWidth: 1.5 };
}

export function drawFixtureClearance(unitSystem: UnitSystem): Diagram {
  const clearance = formatText(toQuantity(FIXTURE_CLEARANCE_IN, 'in'), unitSystem);
  return {
    height: HEIGHT,
    shapes: [
      ...drawDammedCeiling(50),
      { kind: 'path', data: `M80 ${CEILING_Y}V70q0 -10 10 -10h24q10 0 10 10V${CEILING_Y}Z`, fill: 'metal' },
      {
        kind: 'path',
        data: 'M97 74h10v10l9 20q-14 9 -28 0l9 -20Z',
        fill: 'accent',
        stroke: 'hatch',
        strokeWidth: 0.75,
      },
      ...drawSolid({ x: 74, y: CEILING_Y + 6, width: 56, height: 4 }, 'metal'),
      {
        kind: 'path',
        data: [90, 102, 114].map(x => `M${x} 52q-5 -8 0 -16t0 -16`).join(''),
        stroke: 'danger',
        strokeWidth: 1.5,
      },
      drawGaps(55, 78, 92),
      ...drawCallouts(
        [
          { x: 120, y: 20, text: 'Nothing on top', detail: 'so heat escapes', color: 'text' },
          { x: 149, y: 92, text: `${clearance} clear`, detail: 'on every side', color: 'accentText' },
        ],
        LABEL_X,
        HEIGHT,
      ),
    ],
    description: `A recessed light inside an open-topped enclosure, with ${clearance} of air on each side.`,
  };
}

export function drawFlueDam(unitSystem: UnitSystem): Diagram {
  const damRise = formatText(toQuantity(2, 'in'), unitSystem);
  return {
    height: HEIGHT,
    shapes: [
      ...drawDammedCeiling(54),
      ...drawSolid({ x: 54, y: CEILING_Y - 3, width: 96, height: 3 }, 'metal'),
      ...drawSolid({ x: 86, y: 0, width: 32, height: HEIGHT }, 'metal'),
      { kind: 'path', data: 'M86 22h32m-32 4h32M86 70h32m-32 4h32', stroke: 'hatch', strokeWidth: 1, opacity: 0.35 },
      drawGaps(59, 84, 92),
      ...drawCallouts(
        [
          { x: 150, y: 38, text: 'Metal dam', detail: `${damRise} above the fill`, color: 'text' },
          { x: 145, y: 92, text: 'Open air', detail: 'all the way around', color: 'accentText' },
        ],
        LABEL_X,
        HEIGHT,
      ),
    ],
    description: `A flue inside a sheet metal dam that rises ${damRise} above the insulation, with open air between them.`,
  };
}

export function drawBackdraft(): Diagram {
  const arrow = { kind: 'path', strokeWidth: 2 } as const;
  return {
    height: HEIGHT,
    shapes: [
      { kind: 'path', data: 'M10 124V46L92 12l82 34v78Z', fill: 'control', stroke: 'secondaryText', strokeWidth: 2 },
      ...drawSolid({ x: 38, y: 2, width: 14, height: 66 }, 'metal'),
      { kind: 'path', data: 'M38 68h14l7 8H31Z', fill: 'metal' },
      { kind: 'rect', x: 28, y: 83, width: 34, height: 40, radius: 5, fill: 'concrete' },
      { kind: 'path', data: 'M45 106q9 10 0 13q-9 -3 0 -13Z', fill: 'accent' },
      { ...arrow, data: 'M45 10V56m-4 -6l4 6l4 -6', stroke: 'hatch' },
      { ...arrow, data: 'M56 79q20 2 28 10t32 8m-7 -5l7 5l-7 5', stroke: 'danger' },
      { kind: 'circle', x: 174, y: 62, radius: 10, fill: 'metal' },
      { kind: 'path', data: 'M169 57l10 10m0 -10l-10 10', stroke: 'hatch', strokeWidth: 2 },
      { ...arrow, data: 'M128 62h32m-6 -5l6 5l-6 5', stroke: 'info' },
      ...drawCallouts(
        [
          { x: 186, y: 60, text: 'Exhaust fan', detail: 'pulls air out', color: 'info' },
          { x: 124, y: 97, text: 'Flue gases', detail: 'spill into the room', color: 'danger' },
        ],
        LABEL_X,
        HEIGHT,
      ),
    ],
    description:
      'Backdrafting: an exhaust fan pulls air out of a house, and gases come back down the flue of a water heater.',
  };
}

export function drawAtticFooting(): Diagram {
  const height = 96;
  return {
    height,
    shapes: [
      ...drawLooseFill({ x: 0, y: 56, width: WIDTH, height: 28 }, 'fiberglass', true),
      ...[10, 96, 182].flatMap(x => drawSolid({ x, y: 46, width: 12, height: 38 }, 'wood')),
      ...drawSolid({ x: 0, y: 84, width: WIDTH, height: 6 }, 'drywall'),
      ...drawSolid({ x: 4, y: 39, width: 110, height: 7 }, 'wood'),
      { kind: 'path', data: 'M40 4h20v14q4 6 16 8t12 13H38Z', fill: 'concrete' },
      { kind: 'path', data: 'M38 37h50', stroke: 'roofing', strokeWidth: 4 },
      { kind: 'path', data: 'M137 32l16 16m0 -16l-16 16', stroke: 'danger', strokeWidth: 3 },
      ...drawCallouts(
        [
          { x: 78, y: 16, text: 'Step on a board', detail: 'across the joists', color: 'success' },
          { x: 160, y: 87, text: 'Drywall breaks', detail: 'under your weight', color: 'danger' },
        ],
        LABEL_X,
        height,
      ),
    ],
    description: 'A boot on a board that spans two joists. The insulation between joists rests on drywall alone.',
  };
}
