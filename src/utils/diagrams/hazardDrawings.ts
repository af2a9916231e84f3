import type { Hazard } from '../data/hazards';
import { drawCallouts } from './callouts';
import { drawSolid } from './materialFills';
import type { Diagram, Shape } from './shapes';

const HEIGHT = 112;
const WIDTH = 204;
const LABEL_X = WIDTH + 16;

export function drawHazard(hazard: Hazard): Diagram {
  return hazard === 'vermiculite' ? drawVermiculite() : drawKnobAndTube();
}

function drawVermiculite(): Diagram {
  const granules: Shape[] = [];
  const granuleColors = ['vermiculite', 'concrete', 'cellulose', 'vermiculite', 'sprayFoam'] as const;
  for (let index = 0; index < 5 * 13; index += 1) {
    const row = Math.floor(index / 13);
    const x = 17 + (index % 13) * 13 + ((index * 7) % 4);
    const y = 91 - row * 12 - ((index * 5) % 4);
    granules.push(
      {
        kind: 'rect',
        x,
        y,
        width: 11 + (index % 3),
        height: 11,
        radius: 3.5,
        fill: granuleColors[(index * 3 + row) % granuleColors.length],
      },
      {
        kind: 'path',
        data: index % 2 === 0 ? `M${x + 4} ${y + 2}v7m3.5 0v-7` : `M${x + 2} ${y + 4}h7m0 3h-7`,
        stroke: 'hatch',
        strokeWidth: 1,
        opacity: 0.4,
      },
    );
  }
  return {
    height: HEIGHT,
    shapes: [
      ...granules,
      ...drawSolid({ x: 0, y: 14, width: 16, height: 88 }, 'wood'),
      ...drawSolid({ x: WIDTH - 16, y: 14, width: 16, height: 88 }, 'wood'),
      ...drawSolid({ x: 0, y: 102, width: WIDTH, height: 6 }, 'drywall'),
      ...drawCallouts(
        [
          { x: 172, y: 46, text: 'Pebble-like', detail: 'with fine layers', color: 'text' },
          { x: 176, y: 86, text: 'Gray-brown', detail: 'or silver-gold', color: 'text' },
        ],
        LABEL_X,
        HEIGHT,
      ),
    ],
    description: 'Vermiculite: loose, layered pebbles between two joists.',
  };
}

function drawKnobAndTube(): Diagram {
  const drawRun = (y: number): Shape[] => [
    {
      kind: 'rect',
      x: 152,
      y: y - 5,
      width: 40,
      height: 10,
      radius: 3,
      fill: 'drywall',
      stroke: 'concrete',
      strokeWidth: 1,
    },
    {
      kind: 'path',
      data: `M0 ${y + 2}L36 ${y}Q94 ${y + 10} 152 ${y}M192 ${y}H${WIDTH}`,
      stroke: 'secondaryText',
      strokeWidth: 3,
    },
    { kind: 'circle', x: 36, y, radius: 9, fill: 'drywall', stroke: 'concrete', strokeWidth: 1 },
    { kind: 'circle', x: 36, y, radius: 2.5, fill: 'roofing' },
  ];
  return {
    height: HEIGHT,
    shapes: [
      ...drawSolid({ x: 24, y: 4, width: 24, height: 104 }, 'wood'),
      ...drawSolid({ x: 160, y: 4, width: 24, height: 104 }, 'wood'),
      ...drawRun(32),
      ...drawRun(78),
      { kind: 'text', x: 54, y: 20, text: 'Porcelain knob', color: 'text', isBold: true },
      ...drawCallouts(
        [
          { x: 190, y: 28, text: 'Porcelain tube', detail: 'through the joist', color: 'text' },
          { x: WIDTH, y: 78, text: 'Single wires', detail: 'covered in cloth', color: 'text' },
        ],
        LABEL_X,
        HEIGHT,
      ),
    ],
    description:
      'Knob-and-tube wiring: two single wires on porcelain knobs, passing through porcelain tubes in a joist.',
  };
}
