import type { MaterialColor } from '../colors';
import { calculateProjectTotals, getCalculationCents } from '../pricing/projectTotals';
import type { Project } from '../records/project';
import { formatCents, formatCount } from '../units/format';

/** The names of the widgets in app.json. */
export const WIDGET_NAMES = ['CurrentJob', 'Shortcuts'] as const;

export type WidgetName = (typeof WIDGET_NAMES)[number];

export interface MessageContent {
  kind: 'message';
  title: string;
  body: string;
  url: string;
}

export interface JobContent {
  kind: 'job';
  name: string;
  total: string;
  summary: string;
  /** The first calculations, for the wide layout. */
  rows: { label: string; amount: string }[];
  url: string;
}

export interface ShortcutsContent {
  kind: 'shortcuts';
  rows: { label: string; color: MaterialColor; url: string }[][];
  url: string;
}

/** Formatted text only, with no null or undefined: iOS stores it as a property list. `url` opens on a tap. */
export type WidgetContent = MessageContent | JobContent | ShortcutsContent;

export type WidgetSnapshot = Record<WidgetName, WidgetContent>;

const URL_PREFIX = 'depthmark://';
const MAX_JOB_ROWS = 3;

export const SHORTCUT_ROWS: { label: string; color: MaterialColor; calculatorKey: string }[][] = [
  [
    { label: 'Attic blown-in', color: 'cellulose', calculatorKey: 'attic-blown-in' },
    { label: 'Cathedral ceiling', color: 'board', calculatorKey: 'cathedral-ceiling' },
  ],
  [
    { label: 'Wall batts', color: 'fiberglass', calculatorKey: 'wall-batts' },
    { label: 'Spray foam', color: 'sprayFoam', calculatorKey: 'spray-foam' },
  ],
];

const NO_JOB_CONTENT: MessageContent = {
  kind: 'message',
  title: 'No current job',
  body: 'Tap to pick one and see its total here.',
  url: `${URL_PREFIX}projects`,
};

function createLockedContent(title: string): MessageContent {
  return { kind: 'message', title, body: 'Tap to unlock with Depthmark Pro.', url: `${URL_PREFIX}settings` };
}

function createJobContent(project: Project): JobContent {
  const { totalCents, unpricedLineCount } = calculateProjectTotals(project);
  const countText = formatCount(project.calculations.length, 'calculation');
  return {
    kind: 'job',
    name: project.name,
    total: formatCents(totalCents),
    summary: unpricedLineCount > 0 ? `${countText} · ${unpricedLineCount} unpriced` : countText,
    rows: project.calculations.slice(0, MAX_JOB_ROWS).map(calculation => {
      const cents = getCalculationCents(calculation);
      return { label: calculation.label, amount: cents > 0 ? formatCents(cents) : '—' };
    }),
    url: `${URL_PREFIX}project/${encodeURIComponent(project.id)}`,
  };
}

function createShortcutsContent(): ShortcutsContent {
  return {
    kind: 'shortcuts',
    rows: SHORTCUT_ROWS.map(row =>
      row.map(({ label, color, calculatorKey }) => ({ label, color, url: `${URL_PREFIX}calculator/${calculatorKey}` })),
    ),
    url: URL_PREFIX,
  };
}

/** Without Pro the snapshot holds no job data. */
export function createWidgetSnapshot(isPro: boolean, currentProject: Project | undefined): WidgetSnapshot {
  if (!isPro) {
    return { CurrentJob: createLockedContent('Current job'), Shortcuts: createLockedContent('Calculators') };
  }
  return {
    CurrentJob: currentProject ? createJobContent(currentProject) : NO_JOB_CONTENT,
    Shortcuts: createShortcutsContent(),
  };
}
