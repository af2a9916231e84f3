import type { Sheet } from '../data/boards';
import { formatCount } from '../units/format';
import { roundDown, roundToDecimals, roundUp } from '../units/rounding';
import type { UnitSystem } from '../units/units';
import { createQuantityFormatter } from './annotations';
import { drawHorizontalDimension } from './dimensionLine';
import { drawSolid } from './materialFills';
import { DIAGRAM_WIDTH, type Box, type Diagram, type Shape } from './shapes';

export interface SheetLayoutGeometry {
  lengthFt: number;
  heightFt: number;
  sheet: Sheet;
  boardName: string;
  boardIn: number;
  layerCount: number;
  labelR: number;
}

/** A larger surface is cropped, so that single sheets stay visible. */
const MAX_DRAWN_LENGTH_FT = 64;
const MAX_DRAWN_HEIGHT_FT = 32;
const MAX_SURFACE_HEIGHT = 130;
const EDGE_WIDTH = 120;
const EDGE_UNITS_PER_IN = 6;

/** Elevation of upright sheets with the cut ones shaded, above an edge view of the layers. */
export function drawSheetLayout(geometry: SheetLayoutGeometry, unitSystem: UnitSystem): Diagram {
  const { lengthFt, heightFt, sheet, boardIn, layerCount } = geometry;
  const format = createQuantityFormatter(unitSystem);
  const drawnLengthFt = Math.min(lengthFt, MAX_DRAWN_LENGTH_FT);
  const drawnHeightFt = Math.min(heightFt, MAX_DRAWN_HEIGHT_FT);
  const scale = Math.min((DIAGRAM_WIDTH - 2) / drawnLengthFt, MAX_SURFACE_HEIGHT / drawnHeightFt);
  const width = drawnLengthFt * scale;
  const surface = { x: (DIAGRAM_WIDTH - width) / 2, y: 2, width, height: drawnHeightFt * scale };
  const bottomY = surface.y + surface.height;

  const wholeCount = roundDown(lengthFt / sheet.widthFt) * roundDown(heightFt / sheet.lengthFt);
  const cutCount = roundUp(lengthFt / sheet.widthFt) * roundUp(heightFt / sheet.lengthFt) - wholeCount;
  const size = `${format(roundToDecimals(lengthFt, 1), 'overviewFt')} × ${format(roundToDecimals(heightFt, 1), 'overviewFt')}`;
  const isCropped = drawnLengthFt < lengthFt || drawnHeightFt < heightFt;
  const layoutText = isCropped
    ? `One corner of ${size}`
    : `${size}: ${format(wholeCount, 'number')} whole, ${formatCount(cutCount, 'cut piece')}`;
  const stackText = `${format(geometry.labelR, 'r')} ${geometry.boardName}`;
  const layersText = `${layerCount > 1 ? `${layerCount} layers of ` : ''}${format(boardIn, 'fractionIn')}${layerCount > 1 ? ', seams offset' : ' thick'}`;

  const edgeHeight = boardIn * layerCount * EDGE_UNITS_PER_IN;
  const rowHeight = Math.max(edgeHeight, 32);
  const middleY = bottomY + 38 + rowHeight / 2;
  return {
    height: middleY + rowHeight / 2 + 2,
    shapes: [
      ...drawSheets(surface, sheet, scale, layerCount > 1),
      ...drawHorizontalDimension({
        startX: surface.x,
        endX: surface.x + width,
        y: bottomY + 8,
        text: layoutText,
        textPosition: 'below',
      }),
      ...drawEdge(middleY - edgeHeight / 2, boardIn * EDGE_UNITS_PER_IN, layerCount),
      { kind: 'text', x: EDGE_WIDTH + 12, y: middleY - 3, text: stackText, color: 'accentText', isBold: true },
      { kind: 'text', x: EDGE_WIDTH + 12, y: middleY + 12, text: layersText, color: 'secondaryText' },
    ],
    description: `Sheet layout. ${layoutText}. ${stackText}, ${layersText}.`,
  };
}

function drawSheets(surface: Box, sheet: Sheet, scale: number, hasInnerLayer: boolean): Shape[] {
  const { x, y, width, height } = surface;
  const sheetWidth = sheet.widthFt * scale;
  const sheetHeight = sheet.lengthFt * scale;
  const wholeWidth = roundDown(width / sheetWidth) * sheetWidth;
  const cutHeight = Math.max(0, height - roundDown(height / sheetHeight) * sheetHeight);
  const traceSeams = (offset: number): string => {
    let data = `M${x} ${y}`;
    for (let seamX = offset * sheetWidth; seamX < width - 0.5; seamX += sheetWidth) {
      data += `M${(x + seamX).toFixed(1)} ${y}v${height.toFixed(1)}`;
    }
    for (let seamY = offset * sheetHeight; seamY < height - 0.5; seamY += sheetHeight) {
      data += `M${x} ${(y + height - seamY).toFixed(1)}h${width.toFixed(1)}`;
    }
    return data;
  };
  const cutPaint = { kind: 'rect', fill: 'hatch', opacity: 0.24 } as const;
  const innerSeams: Shape = { kind: 'path', data: traceSeams(0.5), stroke: 'hatch', isDashed: true, opacity: 0.3 };
  return [
    ...drawSolid(surface, 'board'),
    { ...cutPaint, x, y, width: wholeWidth, height: cutHeight },
    { ...cutPaint, x: x + wholeWidth, y, width: Math.max(0, width - wholeWidth), height },
    ...(hasInnerLayer ? [innerSeams] : []),
    { kind: 'path', data: traceSeams(1), stroke: 'surface', strokeWidth: 1.5 },
  ];
}

function drawEdge(top: number, layerHeight: number, layerCount: number): Shape[] {
  return Array.from({ length: layerCount }, (_, index) => {
    const y = top + index * layerHeight;
    const seamX = (EDGE_WIDTH * (index % 2 === 0 ? 2 : 1)) / 3;
    return [
      ...drawSolid({ x: 1, y, width: seamX - 2, height: layerHeight }, 'board'),
      ...drawSolid({ x: seamX, y, width: EDGE_WIDTH - seamX, height: layerHeight }, 'board'),
    ];
  }).flat();
}
