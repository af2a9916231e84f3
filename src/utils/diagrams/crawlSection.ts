import { formatText } from '../units/format';
import { richText, toQuantity, type RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { drawCallouts, type Callout } from './callouts';
import { drawVerticalDimension } from './dimensionLine';
import { drawSolid, drawSpeckled } from './materialFills';
import type { Box, Diagram, Shape } from './shapes';

export interface CrawlGeometry {
  wallHeightIn: number;
  termiteGapIn: number;
  board: { thicknessIn: number; label: RichText; rValue: number };
  turnUpIn: number;
  thicknessMil: number;
  /** Undefined without piers. */
  pierWidthIn?: number;
}

const HEIGHT = 184;
const SECTION_WIDTH = 196;
const LABEL_X = SECTION_WIDTH + 18;
const GROUND_Y = HEIGHT - 22;
const FOUNDATION_IN = 8;
const SILL_IN = 1.5;
const JOIST_IN = 9.25;
const MAX_SCALE = 4;

/** Section through a foundation wall: the board below its termite gap, and the barrier over the ground and piers. */
export function drawCrawlSection(geometry: CrawlGeometry, unitSystem: UnitSystem): Diagram {
  const { wallHeightIn, termiteGapIn, board, turnUpIn, pierWidthIn } = geometry;
  const scale = Math.min(MAX_SCALE, (GROUND_Y - 6) / (wallHeightIn + SILL_IN + JOIST_IN), 70 / (pierWidthIn ?? 1));
  const getY = (heightIn: number): number => GROUND_Y - heightIn * scale;
  const format = (text: RichText): string => formatText(text, unitSystem);
  const wallX = FOUNDATION_IN * scale;
  const joist: Box = {
    x: 0,
    y: getY(wallHeightIn + SILL_IN + JOIST_IN),
    width: SECTION_WIDTH,
    height: JOIST_IN * scale,
  };
  const boardBox: Box = {
    x: wallX,
    y: getY(wallHeightIn - termiteGapIn),
    width: Math.max(3, board.thicknessIn * scale),
    height: (wallHeightIn - termiteGapIn) * scale,
  };
  const linerX = boardBox.x + boardBox.width + 1.5;
  const linerY = GROUND_Y - 1.5;
  const turnUpY = Math.min(getY(turnUpIn), linerY - 2);

  const shapes: Shape[] = [
    ...drawSpeckled({ x: 0, y: GROUND_Y, width: SECTION_WIDTH, height: HEIGHT - GROUND_Y }, 'soil'),
    ...drawSpeckled({ x: 0, y: getY(wallHeightIn), width: wallX, height: HEIGHT - getY(wallHeightIn) }, 'concrete'),
    ...drawSolid({ x: 0, y: getY(wallHeightIn + SILL_IN), width: wallX * 0.7, height: SILL_IN * scale }, 'wood'),
    ...drawSolid(joist, 'wood'),
    ...drawSolid(boardBox, 'board'),
  ];
  let liner = `M${linerX} ${turnUpY}V${linerY}H${SECTION_WIDTH}`;
  if (pierWidthIn !== undefined) {
    const width = pierWidthIn * scale;
    const pier: Box = {
      x: SECTION_WIDTH - 26 - width,
      y: joist.y + joist.height,
      width,
      height: HEIGHT - joist.y - joist.height,
    };
    shapes.push(...drawSpeckled(pier, 'concrete'), {
      kind: 'rect',
      ...pier,
      y: turnUpY,
      height: GROUND_Y - turnUpY,
      fill: 'film',
      opacity: 0.55,
    });
    liner += `M${pier.x - 1} ${turnUpY}V${linerY}M${pier.x + width + 1} ${turnUpY}V${linerY}`;
  }

  const boardDetail = richText`${toQuantity(board.rValue, 'r')}, ${toQuantity(wallHeightIn - termiteGapIn, 'in')} high`;
  const callouts: Callout[] = [
    {
      x: linerX - 2,
      y: (boardBox.y + turnUpY) / 2,
      text: format(board.label),
      detail: format(boardDetail),
      color: 'accentText',
    },
    {
      x: SECTION_WIDTH,
      y: linerY,
      text: `${geometry.thicknessMil} mil barrier`,
      detail: format(richText`${toQuantity(turnUpIn, 'in')} up the wall`),
      color: 'text',
    },
  ];
  if (termiteGapIn > 0) {
    shapes.push(drawVerticalDimension(linerX + 4, getY(wallHeightIn), boardBox.y, 'text'));
    callouts.push({
      x: linerX + 8,
      y: (getY(wallHeightIn) + boardBox.y) / 2,
      text: format(richText`${toQuantity(termiteGapIn, 'in')} termite gap`),
      color: 'text',
    });
  }
  return {
    height: HEIGHT,
    shapes: [
      ...shapes,
      { kind: 'path', data: liner, stroke: 'film', strokeWidth: 3 },
      ...drawCallouts(callouts, LABEL_X, HEIGHT),
    ],
    description: `Crawl space section. ${callouts.map(({ text }) => text).join('. ')}.`,
  };
}
