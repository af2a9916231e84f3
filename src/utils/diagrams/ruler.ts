import { convertFromUs, type UnitSystem } from '../units/units';
import type { Box, Shape } from './shapes';

const MIN_LABEL_SPACING = 20;

/** Draws a depth marker standing on the bottom of `box`, in inches or centimeters. `scale` is diagram units per inch. */
export function drawRuler(box: Box, scale: number, unitSystem: UnitSystem): Shape[] {
  const isMetric = unitSystem === 'metric';
  const unitHeight = isMetric ? scale / (convertFromUs(1, 'in', 'metric') / 10) : scale;
  const labelIntervals = isMetric ? [5, 10, 20, 50, 100] : [2, 4, 8, 12, 24, 48];
  const labelInterval = labelIntervals.find(interval => interval * unitHeight >= MIN_LABEL_SPACING) ?? 1000;
  const ticksPerLabel = isMetric ? 5 : Math.min(4, labelInterval);
  const tickHeight = (labelInterval * unitHeight) / ticksPerLabel;

  // Metric callouts are in millimeters, so the centimeter scale names its unit.
  const labels: Shape[] = isMetric ? [drawLabel(box, box.y + box.height - 7, 'cm')] : [];
  let ticks = '';
  for (let tickIndex = 1; tickIndex * tickHeight <= box.height - 6; tickIndex += 1) {
    const y = box.y + box.height - tickIndex * tickHeight;
    const hasLabel = tickIndex % ticksPerLabel === 0;
    ticks += `M${box.x + box.width} ${y.toFixed(1)}h${hasLabel ? -9 : -5}`;
    if (hasLabel) {
      labels.push(drawLabel(box, y, String((tickIndex / ticksPerLabel) * labelInterval)));
    }
  }
  return [
    { kind: 'rect', ...box, radius: 2, fill: 'accent' },
    { kind: 'path', data: ticks, stroke: 'onAccent', strokeWidth: 1 },
    ...labels,
  ];
}

function drawLabel(box: Box, centerY: number, text: string): Shape {
  return {
    kind: 'text',
    x: box.x + box.width - 11,
    y: centerY + 3.5,
    text,
    color: 'onAccent',
    fontSize: 10,
    isBold: true,
    anchor: 'end',
  };
}
