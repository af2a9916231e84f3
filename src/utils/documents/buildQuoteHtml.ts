import { calculateProjectTotals, type ProjectTotals } from '../pricing/projectTotals';
import type { QuoteLayout } from '../records/businessProfile';
import type { Project } from '../records/project';
import { formatCents, formatCount, formatNumber, formatText } from '../units/format';
import type { UnitSystem } from '../units/units';
import {
  formatDocumentDate,
  renderDocument,
  renderFact,
  renderRow,
  renderSignatures,
  renderTable,
  type Column,
  type DocumentContext,
} from './documentLayout';
import { html, renderMultiline, type Html } from './html';
import { getExpiryDate } from './quoteIssue';
import { listQuoteGroups, type QuoteLine } from './quoteLines';
import { isWork, renderScopeOfWork } from './scopeOfWork';

export interface TotalRow {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

const ITEM: Column = { heading: 'Item' };
const QUANTITY: Column = { heading: 'Quantity', isNumeric: true, widthPt: 90 };
const RATE: Column = { heading: 'Unit price', isNumeric: true, widthPt: 104 };
const AMOUNT: Column = { heading: 'Amount', isNumeric: true, widthPt: 90 };

/** Returns the customer's quote as a complete HTML document. A quote that was never shared is dated today. */
export function buildQuoteHtml(project: Project, layout: QuoteLayout, context: DocumentContext): string {
  const { number, issuedOn, validDays, terms, hasSignatureLines } = project.quote;
  const totals = calculateProjectTotals(project);
  const date = issuedOn ?? context.today;
  const work = project.calculations.filter(isWork);
  return renderDocument(project, context, {
    title: 'Quote',
    subtitle: number && `No. ${number}`,
    facts: html`${renderFact('Date', formatDocumentDate(date), `Valid until ${formatDocumentDate(getExpiryDate(date, validDays))}`)}
      <div class="fit">
        <div class="highlight numeric">
          <p class="label">Total</p>
          <p class="figure">${formatCents(totals.totalCents)}</p>
        </div>
      </div>`,
    body: [
      work.length > 0 &&
        html`<h2>Scope of work</h2>
          ${renderScopeOfWork(work, context.unitSystem)}`,
      html`<h2>Line items</h2>
        ${renderLineItems(project, layout, context.unitSystem)}`,
      renderTotals(listTotalRows(project, totals, layout), totals.unpricedLineCount),
      terms.trim() !== '' &&
        html`<h2>Terms</h2>
          <p>${renderMultiline(terms)}</p>`,
    ],
    closing:
      hasSignatureLines &&
      html`<h2>Acceptance</h2>
        <p>By signing, the customer accepts the work and the price in this quote.</p>
        ${renderSignatures(['Customer signature', 'Contractor signature'])}`,
  });
}

/** The rows above the total sum to it. The deposit and the balance follow it. */
function listTotalRows({ markupPct, quote }: Project, totals: ProjectTotals, layout: QuoteLayout): TotalRow[] {
  const { costCents, markupCents, discountCents, salesTaxCents, totalCents, depositCents } = totals;
  const formatLabel = (name: string, percent: number): string => `${name} (${formatNumber(percent, 3)}%)`;
  const rows: TotalRow[] =
    layout === 'show-markup'
      ? [
          { label: 'Subtotal', amountCents: costCents },
          { label: formatLabel('Markup', markupPct), amountCents: markupCents },
        ]
      : [{ label: 'Subtotal', amountCents: costCents + markupCents }];
  if (discountCents > 0) {
    rows.push({ label: 'Discount', amountCents: -discountCents });
  }
  if (salesTaxCents > 0) {
    rows.push({ label: formatLabel('Sales tax', quote.taxPct), amountCents: salesTaxCents });
  }
  rows.push({ label: 'Total', amountCents: totalCents, isTotal: true });
  if (depositCents > 0) {
    rows.push(
      { label: formatLabel('Deposit', quote.depositPct), amountCents: depositCents },
      { label: 'Balance', amountCents: totalCents - depositCents },
    );
  }
  return rows;
}

function renderLineItems(project: Project, layout: QuoteLayout, unitSystem: UnitSystem): Html {
  const showsRates = layout === 'show-markup';
  const columns = showsRates ? [ITEM, QUANTITY, RATE, AMOUNT] : [ITEM, QUANTITY, AMOUNT];
  const renderLine = ({ name, quantity, rate = '', rateNote, amountCents }: QuoteLine): Html =>
    renderRow(columns, [
      name,
      formatText(quantity, unitSystem),
      ...(showsRates
        ? [html`${formatText(rate, unitSystem)}${rateNote && html`<p class="small muted">${rateNote}</p>`}`]
        : []),
      amountCents === null ? '—' : formatCents(amountCents),
    ]);
  const rows = listQuoteGroups(project, layout).map(
    ({ title, lines }) =>
      html`<tr class="group">
          <td colspan="${columns.length}">${title}</td>
        </tr>
        ${lines.map(renderLine)}`,
  );
  return renderTable(columns, rows);
}

function renderTotals(rows: TotalRow[], unpricedLineCount: number): Html {
  const unpricedNote = `${formatCount(unpricedLineCount, 'item marked “—” is', 'items marked “—” are')} not priced yet, and not in the total.`;
  const renderTotal = ({ label, amountCents, isTotal }: TotalRow): Html =>
    html`<tr class="${isTotal && 'total'}">
      <td>${label}</td>
      <td class="numeric">${formatCents(amountCents)}</td>
    </tr>`;
  return html`<div class="row spaced unsplit">
    <p class="small muted">${unpricedLineCount > 0 && unpricedNote}</p>
    <table class="totals">
      ${rows.map(renderTotal)}
    </table>
  </div>`;
}
