import type { ColorName, MaterialColor } from '../colors';
import { FRAMING_THICKNESS_IN } from '../data/framing';
import { formatText } from '../units/format';
import type { RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { describeCallouts } from './annotations';
import { drawCallouts, type Callout } from './callouts';
import { drawBatt, drawLooseFill, drawSolid, drawSpeckled } from './materialFills';
import type { Box, Diagram, Shape } from './shapes';

export interface SectionLayer {
  /** A film may be 0; every layer is drawn thick enough to see. */
  thicknessIn: number;
  /** Without it the layer is an air space. */
  color?: MaterialColor;
  /** Defaults to solid. */
  texture?: 'solid' | 'batt' | 'loose' | 'speckled';
  /** The callout, about 18 characters at most. Without it the layer has none. */
  label?: RichText;
  detail?: RichText;
  labelColor?: ColorName;
  /** Studs or joists that start at this layer's first face. `depthIn` defaults to the layer's thickness. */
  framing?: { spacingIn: number; depthIn?: number; offsetIn?: number; color?: MaterialColor };
}

export interface LayeredSection {
  /** Starts the text alternative: "Basement wall section". */
  title: string;
  /** A floor's layers run from top to bottom; a wall's from left to right, seen from above. */
  orientation: 'floor' | 'wall';
  layers: SectionLayer[];
  /** Names the spaces before the first layer and after the last: ["Outside", "Inside"]. */
  sideLabels?: [string, string];
}

export interface SectionLayout {
  /** Diagram units per inch. */
  scale: number;
  /** One box per layer. */
  boxes: Box[];
  /** Every stud or joist, by layer and then by position. */
  members: Box[];
}

/** Further parts, drawn over the layers. */
export interface SectionOverlay {
  shapes: Shape[];
  callouts: Callout[];
}

const SECTION_WIDTH = 196;
const LABEL_X = SECTION_WIDTH + 18;
const MAX_FLOOR_DEPTH = 170;
const MIN_WALL_LENGTH = 160;
const MAX_SCALE = 14;
const MIN_LAYER_THICKNESS = 2.5;
const SIDE_LABEL_HEIGHT = 20;
const LEADER_INSET = 6;
const CALLOUT_HEIGHT = 21;
const CALLOUT_DETAIL_HEIGHT = 15;

/** Draws stacked layers to scale, each with its callout. */
export function drawLayeredSection(
  section: LayeredSection,
  unitSystem: UnitSystem,
  createOverlay?: (layout: SectionLayout) => SectionOverlay,
): Diagram {
  const { orientation, layers, sideLabels } = section;
  const calloutsHeight = layers.reduce(
    (sum, { label, detail }) => sum + (label ? CALLOUT_HEIGHT : 0) + (detail ? CALLOUT_DETAIL_HEIGHT : 0),
    0,
  );
  const layout = layOutLayers(section, calloutsHeight);
  const placedLayers = layers.map((layer, index) => ({ layer, box: layout.boxes[index] as Box }));
  const members = placedLayers.flatMap(({ layer, box }) =>
    layOutFraming(layer, box, layout.scale, orientation).map(member => ({ member, color: layer.framing?.color })),
  );
  const memberBoxes = members.map(({ member }) => member);
  const overlay = createOverlay?.({ ...layout, members: memberBoxes });
  const bottomY = Math.max(0, ...layout.boxes.map(box => box.y + box.height));
  const bottomMargin = sideLabels && orientation === 'floor' ? SIDE_LABEL_HEIGHT : 4;
  const height = Math.max(bottomY + bottomMargin, calloutsHeight + (overlay?.callouts.length ?? 0) * CALLOUT_HEIGHT);

  const labeledLayers = placedLayers.filter(({ layer }) => layer.label);
  const layerCallouts = labeledLayers.map(({ layer, box }, index): Callout => ({
    x: orientation === 'floor' ? findLeaderX(box, memberBoxes) : box.x + box.width / 2,
    y: box.y + box.height * (orientation === 'floor' ? 0.5 : (index + 0.4) / labeledLayers.length),
    text: formatText(layer.label ?? '', unitSystem),
    detail: layer.detail && formatText(layer.detail, unitSystem),
    color: layer.labelColor,
  }));
  const callouts = [...layerCallouts, ...(overlay?.callouts ?? [])];
  return {
    height,
    shapes: [
      ...placedLayers.flatMap(({ layer, box }) => drawLayer(layer, box, orientation)),
      ...members.flatMap(({ member, color }) => drawSolid(member, color ?? 'wood')),
      ...(overlay?.shapes ?? []),
      ...drawSideLabels(section, layout.boxes, bottomY),
      ...drawCallouts(callouts, LABEL_X, height),
      ...(orientation === 'wall' ? layerCallouts.map(drawLeaderDot) : []),
    ],
    description: describeCallouts(section.title, callouts),
  };
}

/** Drops the empty layers of a cavity and runs its framing through the rest. */
export function frameCavityLayers(layers: SectionLayer[], framing: SectionLayer['framing']): SectionLayer[] {
  return layers
    .filter(layer => layer.thicknessIn > 0)
    .map((layer, index) => (index === 0 ? { ...layer, framing } : layer));
}

function layOutLayers(
  { orientation, layers, sideLabels }: LayeredSection,
  calloutsHeight: number,
): Omit<SectionLayout, 'members'> {
  const isFloor = orientation === 'floor';
  const top = sideLabels ? SIDE_LABEL_HEIGHT : 4;
  const wallLength = Math.max(MIN_WALL_LENGTH, calloutsHeight);
  const maxDepth = isFloor ? MAX_FLOOR_DEPTH : SECTION_WIDTH;
  const totalIn = layers.reduce((sum, { thicknessIn }) => sum + thicknessIn, 0);
  // One whole bay stays in view.
  const bayIn = Math.max(0, ...layers.map(({ framing }) => framing?.spacingIn ?? 0)) + FRAMING_THICKNESS_IN;
  const scale = Math.min(MAX_SCALE, maxDepth / totalIn, (isFloor ? SECTION_WIDTH : wallLength) / bayIn);

  const thicknesses = layers.map(({ thicknessIn }) => Math.max(MIN_LAYER_THICKNESS, thicknessIn * scale));
  const totalThickness = thicknesses.reduce((sum, thickness) => sum + thickness, 0);
  const fitFactor = Math.min(1, maxDepth / totalThickness);
  let offset = isFloor ? top : (SECTION_WIDTH - totalThickness * fitFactor) / 2;
  const boxes = thicknesses.map((unfittedThickness): Box => {
    const start = offset;
    const thickness = unfittedThickness * fitFactor;
    offset += thickness;
    return isFloor
      ? { x: 0, y: start, width: SECTION_WIDTH, height: thickness }
      : { x: start, y: top, width: thickness, height: wallLength };
  });
  return { scale: scale * fitFactor, boxes };
}

function drawLayer({ color, texture }: SectionLayer, box: Box, orientation: LayeredSection['orientation']): Shape[] {
  if (!color) {
    return [{ kind: 'rect', ...box, fill: 'info', opacity: 0.12 }];
  }
  switch (texture) {
    case 'batt':
      return [
        ...drawBatt(box, color, orientation === 'floor' ? 'horizontal' : 'vertical'),
        { kind: 'rect', ...box, stroke: 'hatch', strokeWidth: 1, opacity: 0.4 },
      ];
    case 'loose':
      return drawLooseFill(box, color);
    case 'speckled':
      return drawSpeckled(box, color);
    default:
      return drawSolid(box, color);
  }
}

function layOutFraming(
  { framing }: SectionLayer,
  box: Box,
  scale: number,
  orientation: LayeredSection['orientation'],
): Box[] {
  if (!framing) {
    return [];
  }
  const isFloor = orientation === 'floor';
  const thickness = FRAMING_THICKNESS_IN * scale;
  const layerDepth = isFloor ? box.height : box.width;
  const depth = framing.depthIn === undefined ? layerDepth : framing.depthIn * scale;
  const lastStart = (isFloor ? box.width : box.height) - thickness;
  const spacing = framing.spacingIn * scale;
  const centeringOffset = ((lastStart + 0.01) % spacing) / 2;
  const members: Box[] = [];
  for (let start = centeringOffset + (framing.offsetIn ?? 0) * scale; start <= lastStart + 0.01; start += spacing) {
    const member = isFloor
      ? { x: box.x + start, y: box.y, width: thickness, height: depth }
      : { x: box.x, y: box.y + start, width: depth, height: thickness };
    members.push(member);
  }
  return members;
}

/** Starts a floor layer's leader near its right edge, but never on a joist. */
function findLeaderX(box: Box, members: Box[]): number {
  const x = box.x + box.width - LEADER_INSET;
  const y = box.y + box.height / 2;
  const joist = members.find(
    member => x < member.x + member.width + 2 && x > member.x && y > member.y && y < member.y + member.height,
  );
  return joist ? joist.x - LEADER_INSET : x;
}

function drawSideLabels({ orientation, sideLabels }: LayeredSection, boxes: Box[], bottomY: number): Shape[] {
  if (!sideLabels) {
    return [];
  }
  const style = { kind: 'text', color: 'secondaryText', fontSize: 12 } as const;
  if (orientation === 'floor') {
    return [
      { ...style, x: 0, y: 13, text: sideLabels[0] },
      { ...style, x: 0, y: bottomY + 16, text: sideLabels[1] },
    ];
  }
  const margin = Math.max(0, (boxes[0]?.x ?? 0) - 44);
  return [
    { ...style, x: margin, y: 13, text: sideLabels[0] },
    { ...style, x: SECTION_WIDTH - margin, y: 13, text: sideLabels[1], anchor: 'end' },
  ];
}

/** In a wall a leader line crosses the layers to its right, so a dot marks the one it names. */
function drawLeaderDot({ x, y }: Callout): Shape {
  return { kind: 'circle', x, y, radius: 2.5, fill: 'text', stroke: 'surface', strokeWidth: 1 };
}
