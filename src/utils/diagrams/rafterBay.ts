import type { MaterialColor } from '../colors';
import { FRAMING_THICKNESS_IN } from '../data/framing';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { describeCallouts } from './annotations';
import { drawCallouts, type Callout } from './callouts';
import { drawBatt, drawLooseFill, drawSolid, drawSpeckled } from './materialFills';
import type { Box, Diagram, Shape } from './shapes';

export interface RafterBayGeometry {
  /** Undefined for a measured rafter. */
  rafterName?: string;
  rafterDepthIn: number;
  spacingIn: number;
  furringIn: number;
  gapIn: number;
  deckFoamIn: number;
  roomIn: number;
  fill: { name: string; depthIn: number; rValue: number; color: MaterialColor; isBatt: boolean };
  board?: { name: string; thicknessIn: number };
}

const MAX_SECTION_WIDTH = 200;
const MAX_SECTION_HEIGHT = 180;
const LABEL_X = MAX_SECTION_WIDTH + 18;
const CALLOUT_LINE_HEIGHT = 19;
const ROOFING_IN = 0.5;
const DECK_IN = 0.625;
const DRYWALL_IN = 0.5;
/** A smaller space is closed by the loft of a batt or the overspray of foam. */
const MIN_LABELED_VOID_IN = 0.5;

/** Section across one rafter bay: roofing, deck, vent channel or deck foam, insulation, board and drywall. */
export function drawRafterBay(geometry: RafterBayGeometry, unitSystem: UnitSystem): Diagram {
  const { rafterDepthIn, furringIn, gapIn, deckFoamIn, roomIn, fill, board } = geometry;
  const bayDepthIn = rafterDepthIn + furringIn;
  const boardIn = board?.thicknessIn ?? 0;
  const totalDepthIn = ROOFING_IN + DECK_IN + bayDepthIn + boardIn + DRYWALL_IN;
  const totalWidthIn = geometry.spacingIn + FRAMING_THICKNESS_IN;
  const scale = Math.min(MAX_SECTION_WIDTH / totalWidthIn, MAX_SECTION_HEIGHT / totalDepthIn);
  const width = totalWidthIn * scale;
  const left = (MAX_SECTION_WIDTH - width) / 2;
  const rafterWidth = FRAMING_THICKNESS_IN * scale;
  const formatDepth = (depthIn: number): string => formatText(toQuantity(depthIn, 'fractionIn'), unitSystem);

  /** `topIn` is measured down from the underside of the deck. */
  const getLayer = (topIn: number, depthIn: number): Box => ({
    x: left,
    y: 4 + (ROOFING_IN + DECK_IN + topIn) * scale,
    width,
    height: depthIn * scale,
  });
  const getBayLayer = (topIn: number, depthIn: number): Box => ({
    ...getLayer(topIn, depthIn),
    x: left + rafterWidth,
    width: width - 2 * rafterWidth,
  });
  const pointAt = (box: Box): { x: number; y: number } => ({ x: box.x + box.width - 6, y: box.y + box.height / 2 });

  const shapes: Shape[] = [
    ...drawSolid(getLayer(-DECK_IN - ROOFING_IN, ROOFING_IN), 'roofing'),
    ...drawSolid(getLayer(-DECK_IN, DECK_IN), 'wood'),
    ...drawSolid(getLayer(bayDepthIn + boardIn, DRYWALL_IN), 'drywall'),
  ];
  const callouts: Callout[] = [];
  if (gapIn > 0) {
    const box = getBayLayer(0, gapIn);
    shapes.push(
      { kind: 'rect', ...box, fill: 'info', opacity: 0.25 },
      { kind: 'rect', ...box, y: box.y + box.height - 2, height: 2, fill: 'info' },
    );
    callouts.push({ ...pointAt(box), text: `${formatDepth(gapIn)} vent gap`, detail: 'above a baffle', color: 'info' });
  }
  if (deckFoamIn > 0) {
    const box = getBayLayer(0, deckFoamIn);
    shapes.push(...drawSpeckled(box, 'sprayFoam'));
    callouts.push({ ...pointAt(box), text: `${formatDepth(deckFoamIn)} closed-cell`, color: 'text' });
  }

  // A batt rests on the ceiling in a vented bay; every other fill starts at the layer above it.
  const restsOnCeiling = fill.isBatt && gapIn > 0;
  const fillTopIn = restsOnCeiling ? bayDepthIn - fill.depthIn : gapIn + deckFoamIn;
  const fillBox = getBayLayer(fillTopIn, fill.depthIn);
  if (fill.depthIn > 0) {
    shapes.push(...drawFill(fillBox, fill));
    const text = `${formatText(toQuantity(fill.rValue, 'r'), unitSystem)}, ${formatDepth(fill.depthIn)}`;
    callouts.push({ ...pointAt(fillBox), text, detail: fill.name, color: 'accentText' });
    const voidIn = roomIn - fill.depthIn;
    if (voidIn >= MIN_LABELED_VOID_IN) {
      const voidBox = getBayLayer(restsOnCeiling ? gapIn : fillTopIn + fill.depthIn, voidIn);
      callouts.push({ ...pointAt(voidBox), text: `${formatDepth(voidIn)} empty` });
    }
  } else {
    callouts.push({
      ...pointAt(getBayLayer(gapIn + deckFoamIn, roomIn)),
      text: 'No batt fits',
      detail: `${formatDepth(roomIn)} of room`,
      color: 'warning',
    });
  }

  for (const x of [left, left + width - rafterWidth]) {
    shapes.push(...drawSolid({ ...getLayer(0, rafterDepthIn), x, width: rafterWidth }, 'wood'));
    if (furringIn > 0) {
      const box = { ...getLayer(rafterDepthIn, furringIn), x, width: rafterWidth };
      shapes.push(...drawSolid(box, 'wood'), { kind: 'rect', ...box, fill: 'hatch', opacity: 0.25 });
    }
  }
  const rafterName = geometry.rafterName ?? formatDepth(rafterDepthIn);
  const rafterText = rafterName.endsWith('joist') ? rafterName : `${rafterName} rafter`;
  const framingY = getLayer(bayDepthIn, 0).y - 5;
  callouts.push({
    x: left + width,
    y: framingY,
    text: rafterText,
    detail: furringIn > 0 ? `+ ${formatDepth(furringIn)} furring` : undefined,
  });
  if (board) {
    const box = getLayer(bayDepthIn, boardIn);
    shapes.push(...drawSolid(box, 'board'));
    callouts.push({ ...pointAt(box), text: `${formatDepth(boardIn)} ${board.name}`, color: 'text' });
  }

  const lineCount = callouts.reduce((sum, { detail }) => sum + (detail ? 2 : 1), 0);
  const height = Math.max(totalDepthIn * scale + 8, lineCount * CALLOUT_LINE_HEIGHT);
  return {
    height,
    shapes: [...shapes, ...drawCallouts(callouts, LABEL_X, height)],
    description: describeCallouts('Rafter bay section', callouts),
  };
}

function drawFill(box: Box, { color, isBatt }: RafterBayGeometry['fill']): Shape[] {
  if (isBatt) {
    return drawBatt(box, color);
  }
  return color === 'sprayFoam' ? drawSpeckled(box, color) : drawLooseFill(box, color);
}
