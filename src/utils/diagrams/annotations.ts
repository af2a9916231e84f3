import type { ColorName } from '../colors';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { Unit, UnitSystem } from '../units/units';
import type { Callout } from './callouts';
import type { Shape } from './shapes';

export type Point = [x: number, y: number];

const ARROWHEAD_LENGTH = 6;

export function createQuantityFormatter(unitSystem: UnitSystem): (value: number, unit: Unit) => string {
  return (value, unit) => formatText(toQuantity(value, unit), unitSystem);
}

/** Returns SVG path data for straight lines through `points`. */
export function tracePoints(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Draws a line through `points`, of which there are at least two, with a head at the last. */
export function drawFlowArrow(points: Point[], color: ColorName): Shape[] {
  const [[fromX, fromY], [tipX, tipY]] = points.slice(-2) as [Point, Point];
  const angle = Math.atan2(tipY - fromY, tipX - fromX);
  const getHeadPoint = (turn: number, length: number): Point => [
    tipX + length * Math.cos(angle + turn),
    tipY + length * Math.sin(angle + turn),
  ];
  const head = [getHeadPoint(0, 2), getHeadPoint(2.5, ARROWHEAD_LENGTH), getHeadPoint(-2.5, ARROWHEAD_LENGTH)];
  return [
    { kind: 'path', data: tracePoints(points), stroke: color, strokeWidth: 1.75 },
    { kind: 'path', data: `${tracePoints(head)}Z`, fill: color },
  ];
}

/** Returns a diagram's text alternative. */
export function describeCallouts(title: string, callouts: Callout[]): string {
  return `${title}. ${callouts.map(({ text, detail }) => (detail ? `${text}, ${detail}` : text)).join('. ')}.`;
}
