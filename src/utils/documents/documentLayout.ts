import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { COLORS, type Tone } from '../colors';
import { DISCLAIMER } from '../data/disclaimer';
import { HAZARD_TEXT, HAZARDS } from '../data/hazards';
import type { BusinessProfile } from '../records/businessProfile';
import type { Project } from '../records/project';
import type { UnitSystem } from '../units/units';
import { html, renderMultiline, type Html, type HtmlValue } from './html';
import { STYLESHEET } from './stylesheet';

/** What every document reads besides its project. */
export interface DocumentContext {
  unitSystem: UnitSystem;
  /** The local calendar date, as "yyyy-MM-dd". */
  today: string;
  /** Null without Pro. */
  business: BusinessProfile | null;
}

interface DocumentParts {
  title: string;
  subtitle?: string;
  /** Blocks that follow the customer and the job in the opening row. */
  facts: HtmlValue;
  body: HtmlValue;
  /** Follows the hazard statements, and stays on one page with the disclaimer. */
  closing?: HtmlValue;
  /** Pages that follow the disclaimer. */
  appendix?: HtmlValue;
}

export interface Column {
  heading: string;
  isNumeric?: boolean;
  /** Columns without it share the remaining width. */
  widthPt?: number;
}

/** The web view runs scripts and can reach the network; the policy forbids both. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Wraps a document's own parts in the letterhead, the hazard statements and the disclaimer. */
export function renderDocument(project: Project, { business }: DocumentContext, parts: DocumentParts): string {
  const brand = business && renderBrand(business);
  return html`<!doctype html>
    <html lang="en-US">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <title>${parts.title}: ${project.name}</title>
        <style>
          ${STYLESHEET}
        </style>
      </head>
      <body>
        <header class="row ${brand && 'branded'}">
          ${brand}
          <div class="title">
            <h1>${parts.title}</h1>
            <p class="muted">${parts.subtitle}</p>
          </div>
        </header>
        ${renderTape()}
        <div class="row">
          ${project.customerName.trim() !== '' && renderFact('Prepared for', project.customerName)}
          ${renderFact('Job', project.name, project.jobAddress)} ${parts.facts}
        </div>
        ${parts.body} ${renderClearances(project)}
        <div class="unsplit">
          ${parts.closing}
          <footer>
            <p>${DISCLAIMER}</p>
            ${!brand && html`<p>Prepared with Depthmark</p>`}
          </footer>
        </div>
        ${parts.appendix}
      </body>
    </html>`.source;
}

/** Formats "yyyy-MM-dd" as "Jan 10, 2027". */
export function formatDocumentDate(isoDate: string): string {
  return format(parseISO(isoDate), 'MMM d, yyyy');
}

export function renderFact(label: string, value: string, detail = ''): Html {
  return html`<div>
    <p class="label">${label}</p>
    <p><b>${value}</b></p>
    <p>${renderMultiline(detail)}</p>
  </div>`;
}

export function renderNotice(tone: Tone, title: string, body: string): Html {
  return html`<div class="notice ${tone}">
    <b>${title}</b>
    <p>${renderMultiline(body)}</p>
  </div>`;
}

export function renderTable(columns: Column[], rows: HtmlValue): Html {
  const headings = columns.map(
    ({ heading, isNumeric, widthPt }) =>
      html`<th class="${isNumeric && 'numeric'}" style="${widthPt && `width:${widthPt}pt`}">${heading}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}

export function renderRow(columns: Column[], cells: HtmlValue[]): Html {
  return html`<tr>
    ${cells.map((cell, index) => html`<td class="${columns[index]?.isNumeric && 'numeric'}">${cell}</td>`)}
  </tr>`;
}

/** One signature line and one date line per signer. */
export function renderSignatures(signers: string[]): Html {
  const lines = signers.map(
    signer =>
      html`<p>${signer}</p>
        <p class="date">Date</p>`,
  );
  return html`<div class="row signatures small muted">${lines}</div>`;
}

/** Returns the lines under the business name. */
export function listBusinessDetails({ address, phone, email, licenseNumber }: BusinessProfile): string[] {
  const lines = [address, phone, email, licenseNumber.trim() && `License ${licenseNumber}`];
  return lines.map(line => line.trim()).filter(Boolean);
}

/** Returns null for a profile with nothing to print. */
function renderBrand(business: BusinessProfile): Html | null {
  const { name, logoDataUri } = business;
  const details = listBusinessDetails(business);
  if (logoDataUri === null && name.trim() === '' && details.length === 0) {
    return null;
  }
  return html`${logoDataUri && html`<img class="logo fit" alt="" src="${logoDataUri}" />`}
    <div>
      <p class="business-name">${name}</p>
      ${details.map(detail => html`<p class="small muted">${renderMultiline(detail)}</p>`)}
    </div>`;
}

/** The rule under the letterhead: a tape measure. */
function renderTape(): Html {
  const { accent, onAccent } = COLORS.light;
  const ticks = Array.from({ length: 79 }, (_, index) => `M${(index + 1) * 6.5} 0v${(index + 1) % 4 === 0 ? 6 : 3}`);
  return html`<svg class="tape" viewBox="0 0 520 9" preserveAspectRatio="none" aria-hidden="true">
    <rect width="520" height="9" fill="${accent}" />
    <path d="${ticks.join('')}" stroke="${onAccent}" stroke-width="0.5" />
  </svg>`;
}

/** Covers every calculation of the project, including those that the document does not list. */
function renderClearances({ calculations }: Project): HtmlValue {
  return HAZARDS.map(hazard => {
    const labels = calculations
      .filter(({ hazardAnswers }) => hazardAnswers[hazard] === 'cleared')
      .map(({ label }) => label);
    const title = `Hazard cleared: ${[...new Set(labels)].join(', ')}`;
    return (
      labels.length > 0 &&
      html`<div class="spaced">${renderNotice('info', title, HAZARD_TEXT[hazard].clearanceStatement)}</div>`
    );
  });
}
