import { formatText } from '../units/format';
import { richText, toQuantity, type RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { describeCallouts } from './annotations';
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

const MAX_HEIGHT_ABOVE_GROUND = 156;
const MIN_HEIGHT = 104;
const SOIL_HEIGHT = 22;
const SECTION_WIDTH = 196;
const LABEL_X = SECTION_WIDTH + 18;
const FOUNDATION_IN = 8;
const SILL_IN = 1.5;
const JOIST_IN = 9.25;
const MAX_SCALE = 4;
const MAX_PIER_WIDTH = 70;

/** Section through a foundation wall: the board below its termite gap, and the barrier over the ground and piers. */
export function drawCrawlSection(geometry: CrawlGeometry, unitSystem: UnitSystem): Diagram {
  const { wallHeightIn, termiteGapIn, board, turnUpIn, pierWidthIn } = geometry;
  const totalIn = wallHeightIn + SILL_IN + JOIST_IN;
  const scale = Math.min(MAX_SCALE, MAX_HEIGHT_ABOVE_GROUND / totalIn, MAX_PIER_WIDTH / (pierWidthIn ?? 1));
  const height = Math.max(MIN_HEIGHT, totalIn * scale + SOIL_HEIGHT + 4);
  const groundY = height - SOIL_HEIGHT;
  const getY = (heightIn: number): number => groundY - heightIn * scale;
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
  const linerY = groundY - 1.5;
  const turnUpY = Math.min(getY(turnUpIn), linerY - 2);

  const shapes: Shape[] = [
    ...drawSpeckled({ x: 0, y: groundY, width: SECTION_WIDTH, height: height - groundY }, 'soil'),
    ...drawSpeckled({ x: 0, y: getY(wallHeightIn), width: wallX, height: height - getY(wallHeightIn) }, 'concrete'),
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
      height: height - joist.y - joist.height,
    };
    shapes.push(...drawSpeckled(pier, 'concrete'), {
      kind: 'rect',
      ...pier,
      y: turnUpY,
      height: groundY - turnUpY,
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
    height: height,
    shapes: [
      ...shapes,
      { kind: 'path', data: liner, stroke: 'film', strokeWidth: 3 },
      ...drawCallouts(callouts, LABEL_X, height),
    ],
    description: describeCallouts('Crawl space section', callouts),
  };
}
