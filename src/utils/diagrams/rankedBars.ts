import type { ColorName } from '../colors';
import { formatText } from '../units/format';
import type { RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { DIAGRAM_WIDTH, estimateTextWidth, type Diagram, type Shape } from './shapes';

export interface RankedBar {
  label: string;
  /** Sets the bar's length. Not negative. */
  value: number;
  valueText: RichText;
  color: ColorName;
}

export interface Ranking {
  title: RichText;
  /** In rank order. The first is emphasized. */
  bars: RankedBar[];
}

const MAX_BAR_COUNT = 12;
const SECTION_GAP = 14;
const TITLE_HEIGHT = 22;
const ROW_HEIGHT = 38;
const BAR_HEIGHT = 10;
const LABEL_GAP = 8;

export function drawRankings(rankings: Ranking[], unitSystem: UnitSystem): Diagram {
  const emptyDiagram: Diagram = { height: 0, shapes: [], description: '' };
  return rankings.reduce((diagram, ranking) => appendRankedBars(diagram, ranking, unitSystem), emptyDiagram);
}

/** Adds one horizontal bar per item below `diagram`, to a common scale, each under its name and figure. */
export function appendRankedBars(diagram: Diagram, { title, bars }: Ranking, unitSystem: UnitSystem): Diagram {
  const top = diagram.height > 0 ? diagram.height + SECTION_GAP : 0;
  const shownBars = bars
    .slice(0, MAX_BAR_COUNT)
    .map(bar => ({ ...bar, valueText: formatText(bar.valueText, unitSystem) }));
  const maxValue = Math.max(Number.MIN_VALUE, ...shownBars.map(({ value }) => value));
  const titleText = `${formatText(title, unitSystem)}${bars.length > MAX_BAR_COUNT ? `, first ${MAX_BAR_COUNT} of ${bars.length}` : ''}`;

  const barShapes = shownBars.flatMap(({ label, value, valueText, color }, index): Shape[] => {
    const y = top + TITLE_HEIGHT + index * ROW_HEIGHT + 14;
    const isFirst = index === 0;
    const track = { kind: 'rect', x: 0, y: y + 7, height: BAR_HEIGHT, radius: 3 } as const;
    const labelText = truncateText(label, DIAGRAM_WIDTH - estimateTextWidth(valueText) - LABEL_GAP);
    return [
      { kind: 'text', x: 0, y, text: labelText, color: 'text', isBold: isFirst },
      {
        kind: 'text',
        x: DIAGRAM_WIDTH,
        y,
        text: valueText,
        color: isFirst ? 'accentText' : 'text',
        isBold: true,
        anchor: 'end',
      },
      { ...track, width: DIAGRAM_WIDTH, fill: 'control' },
      { ...track, width: Math.max(2, (DIAGRAM_WIDTH * value) / maxValue), fill: color },
    ];
  });
  return {
    height: top + TITLE_HEIGHT + shownBars.length * ROW_HEIGHT - 4,
    shapes: [
      ...diagram.shapes,
      { kind: 'text', x: 0, y: top + 13, text: titleText, color: 'secondaryText' },
      ...barShapes,
    ],
    description:
      `${diagram.description} ${titleText}. ${shownBars.map(({ label, valueText }) => `${label}, ${valueText}`).join('. ')}.`.trim(),
  };
}

function truncateText(text: string, maxWidth: number): string {
  const maxLength = Math.floor(maxWidth / estimateTextWidth('x'));
  const characters = [...text];
  return characters.length <= maxLength
    ? text
    : `${characters
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}
