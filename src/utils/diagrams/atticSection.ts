import type { MaterialColor } from '../colors';
import { FRAMING_THICKNESS_IN, type FramingMember } from '../data/framing';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawCallouts, type Callout } from './callouts';
import { drawBatt, drawLooseFill, drawSolid } from './materialFills';
import { drawRuler } from './ruler';
import type { Box, Diagram, Shape } from './shapes';

export interface AtticGeometry {
  joist: FramingMember;
  spacingIn: number;
  existing?: { depthIn: number; color: MaterialColor; isBatt: boolean };
  added?: { installedDepthIn: number; settledDepthIn: number; color: MaterialColor };
}

const HEIGHT = 152;
const FLOOR_Y = 144;
const SECTION_WIDTH = 204;
const RULER_WIDTH = 28;
const RULER_X = SECTION_WIDTH - RULER_WIDTH - 32;
const LABEL_X = SECTION_WIDTH + 16;
/** Diagram units per inch at which two joists at 24 in on center still show. */
const MAX_SCALE = 7;

/** Section through the attic floor: joists, the old layer, the new layer, its settled line and a ruler. */
export function drawAtticSection(
  { joist, spacingIn, existing, added }: AtticGeometry,
  unitSystem: UnitSystem,
): Diagram {
  const existingDepthIn = existing?.depthIn ?? 0;
  const topIn = existingDepthIn + (added?.installedDepthIn ?? 0);
  const scale = Math.min(MAX_SCALE, (FLOOR_Y - 20) / Math.max(topIn, joist.depthIn));
  const getY = (depthIn: number): number => FLOOR_Y - depthIn * scale;
  const getLayerBox = (bottomIn: number, depthIn: number): Box => ({
    x: 0,
    y: getY(bottomIn + depthIn),
    width: SECTION_WIDTH,
    height: depthIn * scale,
  });
  const formatDepth = (depthIn: number): string => formatText(toQuantity(depthIn, 'depthIn'), unitSystem);

  const shapes: Shape[] = [];
  const callouts: Callout[] = [];
  if (added) {
    shapes.push(...drawLooseFill(getLayerBox(existingDepthIn, added.installedDepthIn), added.color, true));
    callouts.push({
      x: RULER_X + RULER_WIDTH,
      y: getY(topIn),
      text: `Blow to ${formatDepth(topIn)}`,
      color: 'accentText',
    });
  }
  if (existing) {
    const box = getLayerBox(0, existing.depthIn);
    shapes.push(...(existing.isBatt ? drawBatt(box, existing.color) : drawLooseFill(box, existing.color)), {
      kind: 'rect',
      ...box,
      fill: 'hatch',
      opacity: 0.16,
    });
    callouts.push({ x: SECTION_WIDTH, y: box.y, text: `Existing ${formatDepth(existing.depthIn)}`, color: 'text' });
  }
  if (added && added.settledDepthIn < added.installedDepthIn) {
    const settledIn = existingDepthIn + added.settledDepthIn;
    const y = getY(settledIn);
    shapes.push({
      kind: 'line',
      x1: 0,
      y1: y,
      x2: SECTION_WIDTH,
      y2: y,
      stroke: 'text',
      strokeWidth: 1.5,
      isDashed: true,
    });
    callouts.push({ x: SECTION_WIDTH, y, text: `Settles to ${formatDepth(settledIn)}`, color: 'text' });
  }
  const joistWidth = FRAMING_THICKNESS_IN * scale;
  for (let x = SECTION_WIDTH - joistWidth - 10; x >= 0; x -= spacingIn * scale) {
    shapes.push(...drawSolid({ x, y: getY(joist.depthIn), width: joistWidth, height: joist.depthIn * scale }, 'wood'));
  }
  callouts.push({
    x: SECTION_WIDTH - 10,
    y: getY(Math.min(joist.depthIn, existing?.depthIn ?? Infinity) / 2),
    text: `${joist.name} joists`,
  });

  const rulerTopY = getY(Math.max(topIn, joist.depthIn)) - 19;
  return {
    height: HEIGHT,
    shapes: [
      ...shapes,
      ...drawSolid({ x: 0, y: FLOOR_Y, width: SECTION_WIDTH, height: 5 }, 'drywall'),
      ...drawRuler({ x: RULER_X, y: rulerTopY, width: RULER_WIDTH, height: FLOOR_Y - rulerTopY }, scale, unitSystem),
      ...drawCallouts(callouts, LABEL_X, HEIGHT),
    ],
    description: `Attic section. ${callouts.map(({ text }) => text).join('. ')}.`,
  };
}
