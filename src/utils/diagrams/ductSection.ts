import { formatText } from '../units/format';
import type { RichText } from '../units/quantity';
import { roundToDecimals } from '../units/rounding';
import type { UnitSystem } from '../units/units';
import { createQuantityFormatter, describeCallouts } from './annotations';
import { drawCallouts, type Callout } from './callouts';
import { drawHorizontalDimension } from './dimensionLine';
import { drawBatt } from './materialFills';
import { DIAGRAM_WIDTH, type Diagram, type Paint, type Shape } from './shapes';

export interface DuctSectionGeometry {
  isRound: boolean;
  widthIn: number;
  heightIn: number;
  sizeLabel: RichText;
  isLargestOfSeveral: boolean;
  installedIn: number;
  installedR: number;
  perimeterIn: number;
  allowanceIn: number;
  cutLengthIn: number;
}

const SECTION_WIDTH = 190;
const SECTION_HEIGHT = 132;
const LABEL_X = SECTION_WIDTH + 20;
const STRIP_Y = SECTION_HEIGHT + 30;
const STRIP_HEIGHT = 16;

/** Section through the wrapped duct, above the piece of wrap laid flat. */
export function drawDuctSection(geometry: DuctSectionGeometry, unitSystem: UnitSystem): Diagram {
  const { isRound, widthIn, heightIn, installedIn } = geometry;
  const format = createQuantityFormatter(unitSystem);
  const scale = Math.min(
    (SECTION_WIDTH - 6) / (widthIn + 2 * installedIn),
    (SECTION_HEIGHT - 6) / (heightIn + 2 * installedIn),
  );
  const [centerX, centerY] = [SECTION_WIDTH / 2, SECTION_HEIGHT / 2];
  const [halfWidth, halfHeight, wrap] = [(widthIn * scale) / 2, (heightIn * scale) / 2, installedIn * scale];
  const drawOutline = (offset: number, paint: Paint): Shape =>
    isRound
      ? { kind: 'circle', x: centerX, y: centerY, radius: halfWidth + offset, ...paint }
      : {
          kind: 'rect',
          x: centerX - halfWidth - offset,
          y: centerY - halfHeight - offset,
          width: 2 * (halfWidth + offset),
          height: 2 * (halfHeight + offset),
          radius: offset,
          ...paint,
        };

  const callouts: Callout[] = [
    { x: centerX, y: centerY - halfHeight - wrap, text: 'Foil side out' },
    {
      x: centerX,
      y: centerY,
      text: formatText(geometry.sizeLabel, unitSystem),
      detail: geometry.isLargestOfSeveral ? 'The largest run' : undefined,
      color: 'text',
    },
    {
      x: centerX,
      y: centerY + halfHeight + wrap / 2,
      text: `${format(geometry.installedR, 'r')} wrap`,
      detail: `${format(installedIn, 'fractionIn')} installed`,
      color: 'accentText',
    },
  ];
  const stripWidth = DIAGRAM_WIDTH - 2;
  const perimeterWidth = (stripWidth * geometry.perimeterIn) / geometry.cutLengthIn;
  const strip = { x: 1, y: STRIP_Y, width: stripWidth, height: STRIP_HEIGHT };
  const stripLabel = { kind: 'text', y: STRIP_Y - 6, color: 'secondaryText', fontSize: 12 } as const;
  const cutText = `Cut each piece ${format(geometry.cutLengthIn, 'fractionIn')} long`;
  return {
    height: STRIP_Y + STRIP_HEIGHT + 28,
    shapes: [
      drawOutline(wrap, { fill: 'fiberglass', stroke: 'metal', strokeWidth: Math.min(2.5, wrap / 3) }),
      ...[1, 2].map(ring =>
        drawOutline((wrap * ring) / 3, { stroke: 'hatch', strokeWidth: 1, isDashed: true, opacity: 0.25 }),
      ),
      drawOutline(0, { fill: 'control', stroke: 'metal', strokeWidth: Math.min(3, wrap / 3) }),
      ...drawCallouts(callouts, LABEL_X, SECTION_HEIGHT),
      ...drawBatt(strip, 'fiberglass'),
      {
        kind: 'rect',
        ...strip,
        x: 1 + perimeterWidth,
        width: stripWidth - perimeterWidth,
        fill: 'hatch',
        opacity: 0.3,
      },
      { ...stripLabel, x: 1, text: `${format(roundToDecimals(geometry.perimeterIn, 1), 'in')} around the duct` },
      {
        ...stripLabel,
        x: DIAGRAM_WIDTH - 1,
        anchor: 'end',
        text: `+ ${format(geometry.allowanceIn, 'fractionIn')} allowance`,
      },
      ...drawHorizontalDimension({
        startX: 1,
        endX: DIAGRAM_WIDTH - 1,
        y: STRIP_Y + STRIP_HEIGHT + 8,
        text: cutText,
        textPosition: 'below',
      }),
    ],
    description: `${describeCallouts('Duct section', callouts)} ${cutText}.`,
  };
}
