import type { Project } from '../records/project';
import { formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import type { Unit, UnitSystem } from '../units/units';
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
import { html, type Html } from './html';
import type { InstallationRecord, InstalledPart } from './installationForm';

const COLUMNS: Column[] = [
  { heading: 'Part of the house and product' },
  { heading: 'Coverage area', isNumeric: true, widthPt: 80 },
  { heading: 'Installed thickness', isNumeric: true, widthPt: 66 },
  { heading: 'Min. settled thickness', isNumeric: true, widthPt: 76 },
  { heading: 'R-value', isNumeric: true, widthPt: 60 },
  { heading: 'Bags used', isNumeric: true, widthPt: 44 },
];

/** Returns the receipt of 16 CFR 460.17 as a complete HTML document. The rule forbids totals across parts. */
export function buildInstallationHtml(project: Project, record: InstallationRecord, context: DocumentContext): string {
  const rows = record.parts.map(part => renderPart(part, context.unitSystem));
  return renderDocument(project, context, {
    title: 'Installation record',
    subtitle: project.quote.number && `For quote no. ${project.quote.number}`,
    facts: renderFact('Date installed', formatDocumentDate(record.installedOn)),
    body: html`<h2>Insulation installed</h2>
      ${renderTable(COLUMNS, rows)}
      <p class="small muted spaced">
        Each part of the house is listed separately. Settled thickness and bags apply to loose fill. Keep this record
        with your house papers.
      </p>`,
    closing: html`<h2>Installer’s statement</h2>
      <p>
        The insulation listed above was installed at this job. Each R-value and thickness comes from the manufacturer’s
        label or chart. This record is given under the Federal Trade Commission’s R-value Rule, 16 CFR 460.17.
      </p>
      ${renderSignatures(['Installer signature'])}
      <div class="row signatures small muted"><p>Printed name and company</p></div>`,
  });
}

function renderPart(part: InstalledPart, unitSystem: UnitSystem): Html {
  const formatValue = (value: number | undefined, unit: Unit): string =>
    value === undefined ? '—' : formatText(toQuantity(value, unit), unitSystem);
  return renderRow(COLUMNS, [
    html`<b>${part.part}</b>
      <p>${part.product}</p>
      ${part.calculationLabel !== part.part && html`<p class="small muted">${part.calculationLabel}</p>`}`,
    formatValue(part.areaSqFt, 'sqFt'),
    formatValue(part.thicknessIn, 'depthIn'),
    formatValue(part.settledThicknessIn, 'depthIn'),
    html`<b>${formatValue(part.rValue, 'r')}</b>`,
    formatValue(part.bagCount, 'number'),
  ]);
}
