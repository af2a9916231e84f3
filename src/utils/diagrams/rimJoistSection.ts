import type { Sheet } from '../data/boards';
import { formatText } from '../units/format';
import { richText, toQuantity, type RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { describeCallouts } from './annotations';
import { drawCallouts, type Callout } from './callouts';
import { drawSolid, drawSpeckled } from './materialFills';
import type { Box, Diagram, Shape } from './shapes';

/** A sheet ripped into full-length strips, each crosscut into pieces. */
export interface CuttingLayout {
  sheet: Sheet;
  pieceWidthIn: number;
  pieceHeightIn: number;
  piecesPerStrip: number;
  stripsPerSheet: number;
}

export interface RimJoistGeometry {
  joistDepthIn: number;
  thicknessIn: number;
  rValue: number;
  productName: RichText;
  /** Present for board; without it the bay holds spray foam. */
  board?: { layerCount: number; edgeGapIn: number; layout: CuttingLayout };
}

const SECTION_WIDTH = 196;
const LABEL_X = SECTION_WIDTH + 18;
const SECTION_HEIGHT = 124;
const FOUNDATION_HEIGHT = 24;
const RIM_IN = 1.5;
const SUBFLOOR_IN = 0.75;
const SHEET_Y = SECTION_HEIGHT + 16;

/** Section along one bay at the rim and, for board, the cuts in one sheet. */
export function drawRimJoistSection(geometry: RimJoistGeometry, unitSystem: UnitSystem): Diagram {
  const { joistDepthIn, thicknessIn, board } = geometry;
  const format = (text: RichText): string => formatText(text, unitSystem);
  const scale = Math.min(10, (SECTION_HEIGHT - FOUNDATION_HEIGHT) / (SUBFLOOR_IN + joistDepthIn + RIM_IN));
  const rimWidth = RIM_IN * scale;
  const sillY = SECTION_HEIGHT - FOUNDATION_HEIGHT - rimWidth;
  const joist: Box = { x: 0, y: sillY - joistDepthIn * scale, width: SECTION_WIDTH, height: joistDepthIn * scale };
  const fill: Box = { ...joist, x: rimWidth, width: thicknessIn * scale };

  const callouts: Callout[] = [
    {
      x: fill.x + fill.width,
      y: fill.y + fill.height * 0.25,
      text: format(richText`${toQuantity(geometry.rValue, 'r')}, ${toQuantity(thicknessIn, 'fractionIn')}`),
      detail: format(geometry.productName),
      color: 'accentText',
    },
    board
      ? { x: fill.x + fill.width, y: sillY - 2, text: 'Foamed edges' }
      : { x: SECTION_WIDTH, y: sillY - 6, text: format(richText`${toQuantity(joistDepthIn, 'fractionIn')} joist`) },
  ];
  if (board) {
    const { pieceWidthIn, pieceHeightIn, piecesPerStrip, stripsPerSheet } = board.layout;
    callouts.push({
      x: SECTION_WIDTH,
      y: SHEET_Y + getSheetHeight(board.layout) / 2.5,
      text: `${piecesPerStrip * stripsPerSheet} per sheet`,
      detail: format(richText`${toQuantity(pieceWidthIn, 'fractionIn')} × ${toQuantity(pieceHeightIn, 'fractionIn')}`),
      color: 'text',
    });
  }
  const height = board ? SHEET_Y + getSheetHeight(board.layout) + 2 : SECTION_HEIGHT;
  return {
    height,
    shapes: [
      { kind: 'rect', ...joist, fill: 'wood', opacity: 0.3 },
      ...drawSolid({ ...joist, y: joist.y - SUBFLOOR_IN * scale, height: SUBFLOOR_IN * scale }, 'wood'),
      ...drawSolid({ ...joist, width: rimWidth }, 'wood'),
      ...drawSolid({ x: 0, y: sillY, width: 5.5 * scale, height: rimWidth }, 'wood'),
      ...drawSpeckled({ x: 0, y: sillY + rimWidth, width: 8 * scale, height: FOUNDATION_HEIGHT }, 'concrete'),
      ...drawSpeckled(fill, 'sprayFoam'),
      ...(board ? drawBoardLayers(fill, board.layerCount, Math.max(2, board.edgeGapIn * scale)) : []),
      ...(board ? drawCuttingLayout(board.layout) : []),
      ...drawCallouts(callouts, LABEL_X, height),
    ],
    description: describeCallouts('Rim joist section', callouts),
  };
}

function drawBoardLayers(fill: Box, layerCount: number, edgeGap: number): Shape[] {
  const width = fill.width / layerCount;
  return Array.from({ length: layerCount }, (_, index) =>
    drawSolid({ x: fill.x + index * width, y: fill.y + edgeGap, width, height: fill.height - 2 * edgeGap }, 'board'),
  ).flat();
}

/** The sheet's length is drawn as wide as the section. */
function getSheetHeight({ sheet }: CuttingLayout): number {
  return (SECTION_WIDTH * sheet.widthFt) / sheet.lengthFt;
}

/** The offcut along two edges stays pale. */
function drawCuttingLayout(layout: CuttingLayout): Shape[] {
  const { sheet, pieceWidthIn, pieceHeightIn, piecesPerStrip, stripsPerSheet } = layout;
  const scale = SECTION_WIDTH / (sheet.lengthFt * 12);
  const width = piecesPerStrip * pieceWidthIn * scale;
  const height = stripsPerSheet * pieceHeightIn * scale;
  let cuts = '';
  for (let index = 1; index <= piecesPerStrip; index += 1) {
    cuts += `M${((width * index) / piecesPerStrip).toFixed(1)} ${SHEET_Y}v${height}`;
  }
  for (let index = 1; index <= stripsPerSheet; index += 1) {
    cuts += `M0 ${(SHEET_Y + (height * index) / stripsPerSheet).toFixed(1)}h${width}`;
  }
  return [
    {
      kind: 'rect',
      x: 0,
      y: SHEET_Y,
      width: SECTION_WIDTH,
      height: getSheetHeight(layout),
      fill: 'board',
      opacity: 0.3,
    },
    { kind: 'rect', x: 0, y: SHEET_Y, width, height, fill: 'board' },
    { kind: 'path', data: cuts, stroke: 'hatch', strokeWidth: 1, opacity: 0.55 },
  ];
}
