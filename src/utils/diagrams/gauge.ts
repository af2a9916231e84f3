import type { ColorName, MaterialColor } from '../colors';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import { roundDown, roundUp } from '../units/rounding';
import type { UnitSystem } from '../units/units';
import { DIAGRAM_WIDTH, type Diagram, type Shape } from './shapes';

export interface GaugeGeometry {
  rValue: number;
  /** The R of the layer without its weak spots. */
  layerR: number;
  /** Undefined while no zone is chosen. */
  minimumR?: number;
  color: MaterialColor;
}

interface LegendEntry {
  text: string;
  color: ColorName;
  opacity?: number;
}

const CENTER_X = DIAGRAM_WIDTH / 2;
const CENTER_Y = 130;
const RADIUS = 100;
const BAND_WIDTH = 26;
const SCALE_STEP_R = 10;
/** The highest ceiling minimum of any zone. */
const DEFAULT_SCALE_R = 60;
const LEGEND_TOP = CENTER_Y + 30;
const LEGEND_ROW_HEIGHT = 22;

/** A half-circle dial that fills to the R-value found, with a mark at the code minimum. */
export function drawGauge({ rValue, layerR, minimumR, color }: GaugeGeometry, unitSystem: UnitSystem): Diagram {
  const scaleR = roundUp(Math.max(rValue, layerR, minimumR ?? DEFAULT_SCALE_R) * 1.1, SCALE_STEP_R);
  const formatR = (value: number): string => formatText(toQuantity(value, 'r'), unitSystem);
  const drawBand = (fromR: number, toR: number, stroke: ColorName, opacity?: number): Shape => ({
    kind: 'path',
    data: `M${formatPoint(fromR / scaleR, RADIUS)}A${RADIUS} ${RADIUS} 0 0 1 ${formatPoint(toR / scaleR, RADIUS)}`,
    stroke,
    strokeWidth: BAND_WIDTH,
    opacity,
  });

  const shapes: Shape[] = [drawBand(0, scaleR, 'control'), drawBand(0, rValue, color)];
  const legend: LegendEntry[] = [{ text: `As found, ${formatR(rValue)}`, color }];
  if (layerR > rValue) {
    shapes.push(drawBand(rValue, layerR, color, 0.35));
    legend.push({ text: `Without weak spots, ${formatR(layerR)}`, color, opacity: 0.35 });
  }
  let ticks = '';
  for (let tickR = SCALE_STEP_R; tickR < scaleR; tickR += SCALE_STEP_R) {
    ticks += traceRadial(tickR / scaleR, RADIUS - BAND_WIDTH / 2 - 9, RADIUS - BAND_WIDTH / 2 - 4);
  }
  shapes.push({ kind: 'path', data: ticks, stroke: 'secondaryText', strokeWidth: 1 });
  if (minimumR !== undefined) {
    const data = traceRadial(minimumR / scaleR, RADIUS - BAND_WIDTH / 2 - 9, RADIUS + BAND_WIDTH / 2 + 9);
    shapes.push({ kind: 'path', data, stroke: 'accentText', strokeWidth: 4 });
    legend.push({ text: `Code minimum, ${formatR(minimumR)}`, color: 'accentText' });
  }
  const headline = minimumR === undefined ? formatR(rValue) : `${roundDown((100 * rValue) / minimumR)}%`;
  const caption = minimumR === undefined ? 'as found' : 'of the minimum';
  const label = { kind: 'text', anchor: 'middle', color: 'secondaryText' } as const;
  return {
    height: LEGEND_TOP + legend.length * LEGEND_ROW_HEIGHT,
    shapes: [
      ...shapes,
      { ...label, x: CENTER_X, y: CENTER_Y - 24, text: headline, color: 'text', fontSize: 30, isBold: true },
      { ...label, x: CENTER_X, y: CENTER_Y - 4, text: caption },
      { ...label, x: CENTER_X - RADIUS, y: CENTER_Y + 17, text: formatR(0) },
      { ...label, x: CENTER_X + RADIUS, y: CENTER_Y + 17, text: formatR(scaleR) },
      ...legend.flatMap(drawLegendEntry),
    ],
    description: `R-value gauge. ${legend.map(({ text }) => text).join('. ')}.`,
  };
}

/** `fraction` runs from 0 at the left end of the dial to 1 at the right. */
function formatPoint(fraction: number, radius: number): string {
  const angle = Math.PI * fraction;
  return `${(CENTER_X - radius * Math.cos(angle)).toFixed(1)} ${(CENTER_Y - radius * Math.sin(angle)).toFixed(1)}`;
}

function traceRadial(fraction: number, innerRadius: number, outerRadius: number): string {
  return `M${formatPoint(fraction, innerRadius)}L${formatPoint(fraction, outerRadius)}`;
}

function drawLegendEntry({ text, color, opacity }: LegendEntry, index: number): Shape[] {
  const x = CENTER_X - RADIUS + 24;
  const y = LEGEND_TOP + index * LEGEND_ROW_HEIGHT + 4;
  return [
    { kind: 'rect', x, y, width: 12, height: 12, radius: 3, fill: color, opacity },
    { kind: 'text', x: x + 19, y: y + 10.5, text, color: 'text' },
  ];
}
