import { formatNumber, formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import { DIAGRAM_WIDTH, type Diagram, type Shape } from './shapes';

export interface BreakEvenGeometry {
  /** Per year. Zero or negative never pays back. */
  savingDollars: number;
  /** Undefined while the cost is unknown. */
  netCostDollars?: number;
}

const HEIGHT = 196;
const PLOT_TOP = 46;
const PLOT_BOTTOM = 170;
const PLOT_RIGHT = DIAGRAM_WIDTH - 2;
const PLOT_LEFT = 2;
const HORIZONS_YEARS = [5, 10, 20, 30, 50, 100];
const DEFAULT_HORIZON_YEARS = 20;
const YEAR_TICK_COUNT = 5;

/** The cumulative saving as a rising line against the cost, with a mark where they cross. */
export function drawBreakEven({ savingDollars, netCostDollars }: BreakEvenGeometry): Diagram {
  const paybackYears = savingDollars > 0 && netCostDollars !== undefined ? netCostDollars / savingDollars : undefined;
  const horizonYears = chooseHorizonYears(paybackYears);
  const finalDollars = Math.max(0, savingDollars) * horizonYears;
  const scaleDollars = Math.max(finalDollars, netCostDollars ?? 0, 1);
  const getX = (years: number): number => PLOT_LEFT + (years / horizonYears) * (PLOT_RIGHT - PLOT_LEFT);
  const getY = (dollars: number): number => PLOT_BOTTOM - (dollars / scaleDollars) * (PLOT_BOTTOM - PLOT_TOP);
  const finalY = getY(finalDollars);

  const savedText = `${formatDollars(finalDollars)} saved in ${horizonYears} years`;
  const descriptions = [savedText];
  const shapes: Shape[] = [
    ...drawYearAxis(horizonYears, getX),
    {
      kind: 'path',
      data: `M${PLOT_LEFT} ${PLOT_BOTTOM}L${PLOT_RIGHT} ${finalY}V${PLOT_BOTTOM}Z`,
      fill: 'success',
      opacity: 0.12,
    },
    { kind: 'line', x1: PLOT_LEFT, y1: PLOT_BOTTOM, x2: PLOT_RIGHT, y2: finalY, stroke: 'success', strokeWidth: 2.5 },
    {
      kind: 'text',
      x: PLOT_RIGHT,
      y: 14,
      text: savedText,
      color: savingDollars > 0 ? 'success' : 'secondaryText',
      isBold: true,
      anchor: 'end',
    },
  ];
  if (netCostDollars !== undefined) {
    const costY = getY(netCostDollars);
    const costText = `Cost ${formatDollars(netCostDollars)}`;
    descriptions.push(costText);
    shapes.push({
      kind: 'line',
      x1: PLOT_LEFT,
      y1: costY,
      x2: PLOT_RIGHT,
      y2: costY,
      stroke: 'text',
      strokeWidth: 1.5,
      isDashed: true,
    });
    if (paybackYears !== undefined && paybackYears <= horizonYears) {
      const x = getX(paybackYears);
      const text = `Breaks even in ${formatText(toQuantity(paybackYears, 'year'), 'us')}`;
      const isInLeftHalf = x < DIAGRAM_WIDTH / 2;
      descriptions.push(text);
      shapes.push(
        { kind: 'path', data: `M${x} ${costY}L${PLOT_RIGHT} ${finalY}V${costY}Z`, fill: 'success', opacity: 0.28 },
        { kind: 'line', x1: x, y1: 24, x2: x, y2: PLOT_BOTTOM, stroke: 'accentText', strokeWidth: 1 },
        { kind: 'circle', x, y: costY, radius: 5.5, fill: 'accentText', stroke: 'surface', strokeWidth: 2 },
        {
          kind: 'text',
          x: x + (isInLeftHalf ? 6 : -6),
          y: 35,
          text,
          color: 'accentText',
          isBold: true,
          anchor: isInLeftHalf ? 'start' : 'end',
        },
      );
    }
    shapes.push(drawCostLabel(costText, costY));
  }
  return { height: HEIGHT, shapes, description: `Cumulative saving. ${descriptions.join('. ')}.` };
}

/** Leaves room to the right of the break-even point. */
function chooseHorizonYears(paybackYears?: number): number {
  if (paybackYears === undefined) {
    return DEFAULT_HORIZON_YEARS;
  }
  return HORIZONS_YEARS.find(years => years >= paybackYears * 1.4) ?? Math.max(...HORIZONS_YEARS);
}

/** The label stays clear of the saving line: at the left under a high cost line, at the right over a low one. */
function drawCostLabel(text: string, costY: number): Shape {
  const isHigh = costY < (PLOT_TOP + PLOT_BOTTOM) / 2;
  const label = { kind: 'text', text, color: 'text', isBold: true } as const;
  return isHigh
    ? { ...label, x: PLOT_LEFT + 4, y: costY + 17 }
    : { ...label, x: PLOT_RIGHT - 4, y: costY - 7, anchor: 'end' };
}

function drawYearAxis(horizonYears: number, getX: (years: number) => number): Shape[] {
  const shapes: Shape[] = [
    {
      kind: 'line',
      x1: PLOT_LEFT,
      y1: PLOT_BOTTOM,
      x2: PLOT_RIGHT,
      y2: PLOT_BOTTOM,
      stroke: 'border',
      strokeWidth: 1.5,
    },
    { kind: 'text', x: PLOT_LEFT, y: HEIGHT - 7, text: 'Year 0', color: 'secondaryText' },
  ];
  for (let tickIndex = 1; tickIndex <= YEAR_TICK_COUNT; tickIndex += 1) {
    const years = (horizonYears * tickIndex) / YEAR_TICK_COUNT;
    const x = getX(years);
    const anchor = tickIndex === YEAR_TICK_COUNT ? 'end' : 'middle';
    shapes.push(
      { kind: 'line', x1: x, y1: PLOT_BOTTOM, x2: x, y2: PLOT_BOTTOM + 5, stroke: 'border', strokeWidth: 1.5 },
      { kind: 'text', x, y: HEIGHT - 7, text: formatNumber(years, 0), color: 'secondaryText', anchor },
    );
  }
  return shapes;
}

function formatDollars(dollars: number): string {
  return formatText(toQuantity(dollars, 'wholeDollars'), 'us');
}
