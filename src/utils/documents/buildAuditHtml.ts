import type { CalculationContext } from '../calculators/context';
import type { ComparisonTable, Figure, Notice, Step, Summary } from '../calculators/estimate';
import { collectUnsureAnswers, getHazardNotices } from '../calculators/hazardAnswers';
import { SAVINGS_STATEMENT } from '../calculators/performance/savingsPayback/calculateSavingsPayback';
import type { Project } from '../records/project';
import type { SavedCalculation } from '../records/savedCalculation';
import { formatText } from '../units/format';
import type { UnitSystem } from '../units/units';
import { listAuditAnalyses, listRecommendedWork, recomputeDetails, type RecomputedDetails } from './auditSections';
import {
  formatDocumentDate,
  renderDocument,
  renderFact,
  renderNotice,
  renderRow,
  renderTable,
  type Column,
  type DocumentContext,
} from './documentLayout';
import { html, type Html, type HtmlValue } from './html';
import { renderDiagramSvg } from './renderDiagramSvg';
import { hasDollarAmount, renderScopeOfWork } from './scopeOfWork';

const FINDINGS_PER_ROW = 3;
const CHAIN_COLUMNS: Column[] = [
  { heading: 'Step', widthPt: 150 },
  { heading: 'How' },
  { heading: 'Result', isNumeric: true, widthPt: 116 },
];

/** Returns the audit report as a complete HTML document: the findings, then from a new page every calculation. */
export function buildAuditHtml(
  project: Project,
  calculationContext: CalculationContext,
  context: DocumentContext,
): string {
  const { unitSystem } = context;
  const analyses = listAuditAnalyses(project.calculations);
  const work = listRecommendedWork(project.calculations);
  const entries = [
    ...analyses.map(calculation => ({ title: calculation.label, calculation, isWork: false })),
    ...work.map(calculation => ({ title: `Recommended: ${calculation.label}`, calculation, isWork: true })),
  ];
  const sections = entries.map(({ title, calculation, isWork }, index) => {
    const details = recomputeDetails(calculation, calculationContext, unitSystem);
    const printedDetails = details && isWork ? removeCosts(details) : details;
    return renderSection(`${index + 1}. ${title}`, calculation, printedDetails, unitSystem);
  });
  return renderDocument(project, context, {
    title: 'Insulation audit',
    facts: renderFact('Date', formatDocumentDate(context.today)),
    body: html`<h2>Findings</h2>
      ${renderFindings(analyses, unitSystem)}
      <p class="spaced">${SAVINGS_STATEMENT}</p>
      ${renderOpenHazards(project.calculations, unitSystem)}
      ${
        work.length > 0 &&
        html`<h2>Recommended work</h2>
          ${renderScopeOfWork(work, unitSystem)}`
      }`,
    appendix: html`<section>
      <h2>How these figures were worked out</h2>
      <p class="muted">Each part shows its measurements, its assumptions and every step of the math.</p>
      <ol class="contents spaced">
        ${entries.map(({ title }) => html`<li>${title}</li>`)}
      </ol>
      ${sections}
    </section>`,
  });
}

/** Covers every calculation of the project, including those that the report does not list. */
function renderOpenHazards(calculations: SavedCalculation[], unitSystem: UnitSystem): HtmlValue {
  const notices = getHazardNotices(collectUnsureAnswers(calculations.map(({ hazardAnswers }) => hazardAnswers)));
  return (
    notices.length > 0 &&
    html`<h2>Not yet ruled out</h2>
      ${renderNotices(notices, unitSystem)}`
  );
}

function renderNotices(notices: Notice[], unitSystem: UnitSystem): Html[] {
  return notices.map(({ tone, title, body }) =>
    renderNotice(tone, formatText(title, unitSystem), formatText(body, unitSystem)),
  );
}

/** A takeoff's comparison tables and dollar figures come from the contractor's price book. */
function removeCosts({ diagram, totals, assumptions }: RecomputedDetails): RecomputedDetails {
  const isCostFree = ({ value }: Figure): boolean => !hasDollarAmount(value);
  return { diagram, tables: [], totals: totals.filter(isCostFree), assumptions: assumptions.filter(isCostFree) };
}

function splitIntoRows<Item>(items: Item[], rowLength: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / rowLength) }, (_, rowIndex) =>
    items.slice(rowIndex * rowLength, (rowIndex + 1) * rowLength),
  );
}

function renderFindings(analyses: SavedCalculation[], unitSystem: UnitSystem): Html[] {
  const cards = analyses.map(
    ({ label, summary }) =>
      html`<div class="highlight">
        <p class="label">${label}</p>
        ${renderHeadline(summary, unitSystem)}
      </div>`,
  );
  return splitIntoRows(cards, FINDINGS_PER_ROW).map(row => html`<div class="row findings unsplit">${row}</div>`);
}

function renderHeadline({ value, caption = '', detail, badge }: Summary, unitSystem: UnitSystem): Html {
  return html`<p class="figure">${formatText(value, unitSystem)}</p>
    <p><b>${formatText(caption, unitSystem)}</b></p>
    <p class="muted">${formatText(detail, unitSystem)}</p>
    ${badge && html`<p class="badge ${badge.tone}">${formatText(badge.text, unitSystem)}</p>`}`;
}

function renderSection(
  title: string,
  { label, summary, steps, notices }: SavedCalculation,
  details: RecomputedDetails | null,
  unitSystem: UnitSystem,
): Html {
  const totals = details?.totals.map(
    figure =>
      html`<tr>
        ${renderFigureCells(figure, unitSystem)}
      </tr>`,
  );
  return html`<div class="unsplit">
      <h2 class="section-title">${title}</h2>
      <div class="row">
        <div>
          ${renderHeadline(summary, unitSystem)}
          <table class="pairs spaced">
            ${totals}
          </table>
        </div>
        ${details && html`<div class="fit">${renderDiagramSvg(details.diagram)}</div>`}
      </div>
    </div>
    <h3>The math</h3>
    ${renderChain(steps, unitSystem)} ${details?.tables.map(table => renderComparison(table, unitSystem))}
    ${details && renderAssumptions(details.assumptions, unitSystem)}
    ${
      notices.length > 0 &&
      html`<div class="unsplit">
        <h3>Notes: ${label}</h3>
        ${renderNotices(notices, unitSystem)}
      </div>`
    }`;
}

function renderChain(steps: Step[], unitSystem: UnitSystem): Html {
  const rows = steps.map(({ label, formula, value }) =>
    renderRow(CHAIN_COLUMNS, [
      formatText(label, unitSystem),
      html`<span class="small muted">${formatText(formula, unitSystem)}</span>`,
      html`<b>${formatText(value, unitSystem)}</b>`,
    ]),
  );
  return renderTable(CHAIN_COLUMNS, rows);
}

function renderComparison({ title, columns, rows, footnote = '' }: ComparisonTable, unitSystem: UnitSystem): Html {
  const tableColumns = [{ heading: '' }, ...columns.map(heading => ({ heading, isNumeric: true, widthPt: 90 }))];
  const tableRows = rows.map(({ label, cells }) =>
    renderRow(
      tableColumns,
      [label, ...cells].map(cell => formatText(cell, unitSystem)),
    ),
  );
  return html`<h3>${formatText(title, unitSystem)}</h3>
    ${renderTable(tableColumns, tableRows)}
    <p class="small muted">${formatText(footnote, unitSystem)}</p>`;
}

/** Short figures are set two to a row; the row of a list needs the full width. */
function renderAssumptions(assumptions: Figure[], unitSystem: UnitSystem): Html {
  const isLong = ({ value }: Figure): boolean => formatText(value, unitSystem).length > 48;
  const longRows = assumptions.filter(isLong).map(
    ({ label, value }) =>
      html`<tr>
        <td class="muted">${label}</td>
        <td colspan="3">${formatText(value, unitSystem)}</td>
      </tr>`,
  );
  const shortRows = splitIntoRows(
    assumptions.filter(figure => !isLong(figure)),
    2,
  ).map(
    row =>
      html`<tr>
        ${row.map(figure => renderFigureCells(figure, unitSystem))}
      </tr>`,
  );
  return html`<h3>Measurements and assumptions</h3>
    <table class="pairs">
      <colgroup span="4"></colgroup>
      ${longRows}${shortRows}
    </table>`;
}

function renderFigureCells({ label, value }: Figure, unitSystem: UnitSystem): Html {
  return html`<td class="muted">${label}</td>
    <td>${formatText(value, unitSystem)}</td>`;
}
