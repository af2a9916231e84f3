import type { MaterialColor } from '../colors';
import { FRAMING_THICKNESS_IN } from '../data/framing';
import { formatText } from '../units/format';
import { richText, toQuantity, type RichText } from '../units/quantity';
import { roundDown } from '../units/rounding';
import { convertToUs, type UnitSystem } from '../units/units';
import { drawHorizontalDimension, drawVerticalDimension } from './dimensionLine';
import { drawLooseFill } from './materialFills';
import { DIAGRAM_WIDTH, estimateTextWidth, type Box, type Diagram, type Shape } from './shapes';

export interface WallElevationGeometry {
  lengthFt: number;
  heightFt: number;
  spacingIn: number;
  openings: { widthFt: number; heightFt: number; count: number }[];
  color: MaterialColor;
  /** Written over the first bay. */
  bayLabel: RichText;
  /** Present for dense-pack; without it the bays hold batts. */
  drilling?: { holesPerCavity: number; blockingRowCount: number; storyCount: number };
}

const TOP_Y = 26;
const MAX_WALL_HEIGHT = 124;
const MAX_DRAWN_BAYS = 40;
/** The usual height of window and door heads. */
const HEAD_HEIGHT_FT = 80 / 12;
const MIN_PIER_FT = 1.5;
const HOLE_RADIUS = 3;
/** In feet and in meters, so that the label of a cropped wall is a round number. */
const DRAWN_LENGTH_INCREMENTS: Record<UnitSystem, number> = { us: 0.5, metric: 0.1 };

/** Elevation of a framed wall, as much of its length as fits: studs, insulation, openings and drill holes. */
export function drawWallElevation(geometry: WallElevationGeometry, unitSystem: UnitSystem): Diagram {
  const { lengthFt, heightFt, spacingIn, color, drilling } = geometry;
  const heightText = formatText(toQuantity(heightFt, 'overviewFt'), unitSystem);
  const maxWallWidth = DIAGRAM_WIDTH - 16 - estimateTextWidth(heightText);
  const scale = Math.min(MAX_WALL_HEIGHT / heightFt, (maxWallWidth * 12) / (2 * spacingIn));
  const maxDrawnFt = Math.min(maxWallWidth / scale, (MAX_DRAWN_BAYS * spacingIn) / 12);
  const drawnFt = Math.min(
    lengthFt,
    roundDown(maxDrawnFt, convertToUs(DRAWN_LENGTH_INCREMENTS[unitSystem], 'ft', unitSystem)),
  );
  const width = drawnFt * scale;
  const wall: Box = { x: 1 + (maxWallWidth - width) / 2, y: TOP_Y, width, height: heightFt * scale };
  const bottomY = wall.y + wall.height;
  const spacing = (spacingIn / 12) * scale;
  const memberWidth = Math.min(Math.max(1.5, (FRAMING_THICKNESS_IN / 12) * scale), spacing / 2, width / 2);
  const bays = listBays(wall, spacing, memberWidth);
  const openings = placeOpenings(geometry, wall, drawnFt, scale);

  const length = toQuantity(lengthFt, 'overviewFt');
  const lengthText = formatText(
    drawnFt < lengthFt ? richText`${toQuantity(drawnFt, 'overviewFt')} of ${length} shown` : length,
    unitSystem,
  );
  const bayText = formatText(geometry.bayLabel, unitSystem);
  return {
    height: bottomY + 31,
    shapes: [
      ...(drilling ? drawLooseFill(wall, color) : drawBattFaces(wall, bays, color)),
      {
        kind: 'path',
        data: traceFraming(wall, spacing, memberWidth) + (drilling ? traceBlocking(wall, memberWidth, drilling) : ''),
        fill: 'wood',
        stroke: 'soil',
        strokeWidth: 0.75,
      },
      ...openings.flatMap(opening => drawOpening(opening, memberWidth)),
      ...(drilling ? [drawHoles(wall, bays, openings, drilling)] : []),
      ...drawHorizontalDimension({
        startX: wall.x + memberWidth,
        endX: wall.x + Math.min(spacing, width),
        y: TOP_Y - 7,
        text: bayText,
        textPosition: 'above',
        color: 'accentText',
      }),
      ...drawHorizontalDimension({
        startX: wall.x,
        endX: wall.x + width,
        y: bottomY + 9,
        text: lengthText,
        textPosition: 'below',
      }),
      drawVerticalDimension(wall.x + width + 8, wall.y, bottomY),
      {
        kind: 'text',
        x: wall.x + width + 14,
        y: wall.y + wall.height / 2 + 4,
        text: heightText,
        color: 'secondaryText',
      },
    ],
    description: `Wall elevation, ${lengthText}, ${heightText} high. ${bayText}.`,
  };
}

function listBays(wall: Box, spacing: number, memberWidth: number): Box[] {
  const bays: Box[] = [];
  for (let start = 0; start + 3 * memberWidth < wall.width; start += spacing) {
    const width = Math.min(spacing, wall.width - start - memberWidth) - memberWidth;
    bays.push({ ...wall, x: wall.x + start + memberWidth, width: Math.max(0, width) });
  }
  return bays;
}

function traceBox({ x, y, width, height }: Box): string {
  return `M${x.toFixed(1)} ${y.toFixed(1)}h${width.toFixed(1)}v${height.toFixed(1)}h${(-width).toFixed(1)}z`;
}

/** Studs, the end stud, a double top plate and the bottom plate. */
function traceFraming(wall: Box, spacing: number, memberWidth: number): string {
  const plateHeight = Math.min(memberWidth, wall.height / 4);
  let data = '';
  for (let start = 0; start < wall.width - memberWidth; start += spacing) {
    data += traceBox({ ...wall, x: wall.x + start, width: memberWidth });
  }
  return [
    data,
    traceBox({ ...wall, x: wall.x + wall.width - memberWidth, width: memberWidth }),
    traceBox({ ...wall, height: 2 * plateHeight }),
    traceBox({ ...wall, y: wall.y + wall.height - plateHeight, height: plateHeight }),
  ].join('');
}

type Drilling = NonNullable<WallElevationGeometry['drilling']>;

/** Blocking and the plates between stories divide each bay into equal cavities. */
function traceBlocking(wall: Box, memberWidth: number, { blockingRowCount, storyCount }: Drilling): string {
  const cavityCount = (blockingRowCount + 1) * storyCount;
  return Array.from({ length: cavityCount - 1 }, (_, index) =>
    traceBox({ ...wall, y: wall.y + (wall.height * (index + 1)) / cavityCount, height: memberWidth }),
  ).join('');
}

function drawBattFaces(wall: Box, bays: Box[], color: MaterialColor): Shape[] {
  const waveCount = Math.max(1, Math.round(wall.height / 22));
  const halfWave = (wall.height / waveCount / 2).toFixed(2);
  const waves = bays.map(({ x, y, width }) => {
    const swing = (width * 0.7).toFixed(1);
    const wave = `q${swing} ${Number(halfWave) / 2} 0 ${halfWave}q-${swing} ${Number(halfWave) / 2} 0 ${halfWave}`;
    return `M${(x + width / 2).toFixed(1)} ${y}${wave.repeat(waveCount)}`;
  });
  return [
    { kind: 'rect', ...wall, fill: color },
    { kind: 'path', data: waves.join('') || `M${wall.x} ${wall.y}`, stroke: 'hatch', strokeWidth: 1, opacity: 0.2 },
  ];
}

/** Spreads openings along the drawn length: one of each size first, then repeats in proportion to that length. */
function placeOpenings(
  { openings, lengthFt, heightFt }: WallElevationGeometry,
  wall: Box,
  drawnFt: number,
  scale: number,
): Box[] {
  const repeats = openings.flatMap(opening => {
    const drawnCount = Math.min(MAX_DRAWN_BAYS, Math.round((opening.count * drawnFt) / lengthFt));
    return Array.from({ length: Math.max(0, drawnCount - 1) }, () => opening);
  });
  let solidFt = drawnFt;
  const drawnOpenings: typeof openings = [];
  for (const opening of [...openings, ...repeats]) {
    const minSolidFt = drawnOpenings.length === 0 ? 0 : (drawnOpenings.length + 1) * MIN_PIER_FT;
    if (solidFt - opening.widthFt >= minSolidFt && opening.heightFt <= heightFt) {
      drawnOpenings.push(opening);
      solidFt -= opening.widthFt;
    }
  }
  const pierFt = solidFt / (drawnOpenings.length + 1);
  let endFt = 0;
  return drawnOpenings.map(opening => {
    const startFt = endFt + pierFt;
    const headFt = Math.max(opening.heightFt, Math.min(HEAD_HEIGHT_FT, heightFt * 0.85));
    endFt = startFt + opening.widthFt;
    return {
      x: wall.x + startFt * scale,
      y: wall.y + (heightFt - headFt) * scale,
      width: opening.widthFt * scale,
      height: opening.heightFt * scale,
    };
  });
}

function drawOpening(box: Box, memberWidth: number): Shape[] {
  return [
    { kind: 'rect', ...box, fill: 'surface', stroke: 'wood', strokeWidth: memberWidth * 1.5 },
    { kind: 'rect', ...box, fill: 'info', opacity: 0.16 },
  ];
}

/** One hole per cavity, and the method's second hole in the top one. A bay at an opening is drilled above and below it. */
function drawHoles(
  wall: Box,
  bays: Box[],
  openings: Box[],
  { holesPerCavity, blockingRowCount, storyCount }: Drilling,
): Shape {
  const holeCount = (holesPerCavity + blockingRowCount) * storyCount;
  const cavityCount = (blockingRowCount + 1) * storyCount;
  const fullBayYs = Array.from({ length: cavityCount }, (_, cavityIndex) => {
    const fractions = holesPerCavity === 2 && cavityIndex % (blockingRowCount + 1) === 0 ? [0.3, 0.7] : [0.6];
    return fractions.map(fraction => wall.y + (wall.height * (cavityIndex + fraction)) / cavityCount);
  }).flat();
  const radius = Math.min(HOLE_RADIUS, wall.height / holeCount / 2.5, (bays[0]?.width ?? 0) / 2.5).toFixed(1);
  const circle = `m-${radius} 0a${radius} ${radius} 0 1 0 ${2 * Number(radius)} 0a${radius} ${radius} 0 1 0 -${2 * Number(radius)} 0`;
  const bottomY = wall.y + wall.height;
  const holes = bays.flatMap(bay => {
    const x = bay.x + bay.width / 2;
    const opening = openings.find(box => x > box.x - HOLE_RADIUS && x < box.x + box.width + HOLE_RADIUS);
    if (!opening) {
      return fullBayYs.map(y => `M${x.toFixed(1)} ${y.toFixed(1)}${circle}`);
    }
    const sillY = opening.y + opening.height;
    const shortCavities = [
      [wall.y, opening.y],
      [sillY, bottomY],
    ] as const;
    const shortYs = shortCavities
      .filter(([top, bottom]) => bottom - top > 12)
      .map(([top, bottom]) => (top + bottom) / 2);
    const upperYs = storyCount > 1 ? fullBayYs.filter(y => y < opening.y - 8) : [];
    return [...upperYs, ...shortYs.filter(y => upperYs.length === 0 || y > sillY)].map(
      y => `M${x.toFixed(1)} ${y.toFixed(1)}${circle}`,
    );
  });
  return {
    kind: 'path',
    data: holes.join('') || `M${wall.x} ${wall.y}`,
    fill: 'accent',
    stroke: 'hatch',
    strokeWidth: 1,
  };
}
