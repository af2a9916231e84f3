import type { Diagram, Shape } from './shapes';

export interface ChecklistItem {
  text: string;
  hasPassed: boolean;
}

const ROW_HEIGHT = 30;
const MARK_RADIUS = 10;

/** A list of tests, each marked with a check or a cross. */
export function drawChecklist(items: ChecklistItem[]): Diagram {
  const shapes = items.flatMap(({ text, hasPassed }, index): Shape[] => {
    const y = (index + 0.5) * ROW_HEIGHT;
    const color = hasPassed ? 'success' : 'danger';
    const mark = hasPassed ? `M5.5 ${y}l3 3.5l6 -7` : `M6 ${y - 4}l8 8m0 -8l-8 8`;
    return [
      { kind: 'circle', x: MARK_RADIUS, y, radius: MARK_RADIUS, fill: color, opacity: 0.18 },
      { kind: 'path', data: mark, stroke: color, strokeWidth: 2 },
      { kind: 'text', x: 30, y: y + 5, text, color: hasPassed ? 'text' : 'danger', fontSize: 15, isBold: !hasPassed },
    ];
  });
  return {
    height: items.length * ROW_HEIGHT,
    shapes,
    description: items.map(({ text, hasPassed }) => `${text}: ${hasPassed ? 'yes' : 'no'}.`).join(' '),
  };
}
