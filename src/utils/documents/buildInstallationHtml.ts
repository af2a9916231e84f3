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
import { HEAT_FLOW_NAMES, type InstalledFoil } from './reflectiveInstallation';

const COLUMNS: Column[] = [
  { heading: 'Part of the house and product' },
  { heading: 'Coverage area', isNumeric: true, widthPt: 80 },
  { heading: 'Installed thickness', isNumeric: true, widthPt: 66 },
  { heading: 'Min. settled thickness', isNumeric: true, widthPt: 76 },
  { heading: 'R-value', isNumeric: true, widthPt: 60 },
  { heading: 'Bags used', isNumeric: true, widthPt: 44 },
];

const FOIL_COLUMNS: Column[] = [
  { heading: 'Part of the house and product' },
  { heading: 'Air spaces', isNumeric: true, widthPt: 60 },
  { heading: 'Thickness of each', isNumeric: true, widthPt: 96 },
  { heading: 'Direction of heat flow', isNumeric: true, widthPt: 80 },
  { heading: 'R-value', isNumeric: true, widthPt: 90 },
];

/** Returns the receipt of 16 CFR 460.17 as a complete HTML document. The rule forbids totals across parts. */
export function buildInstallationHtml(project: Project, record: InstallationRecord, context: DocumentContext): string {
  const rows = record.parts.map(part => renderPart(part, context.unitSystem));
  const foilRows = record.foils.map(foil => renderFoil(foil, context.unitSystem));
  return renderDocument(project, context, {
    title: 'Installation record',
    subtitle: project.quote.number && `For quote no. ${project.quote.number}`,
    facts: renderFact('Date installed', formatDocumentDate(record.installedOn)),
    body: [
      rows.length > 0 &&
        html`<h2>Insulation installed</h2>
          ${renderTable(COLUMNS, rows)}
          <p class="small muted spaced">Settled thickness and bags apply to loose fill.</p>`,
      foilRows.length > 0 &&
        html`<h2>Reflective insulation and foil installed</h2>
          ${renderTable(FOIL_COLUMNS, foilRows)}`,
      html`<p class="small muted spaced">
        Each part of the house is listed separately. Keep this record with your house papers.
      </p>`,
    ],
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
    renderPartName(part),
    formatValue(part.areaSqFt, 'sqFt'),
    formatValue(part.thicknessIn, 'depthIn'),
    formatValue(part.settledThicknessIn, 'depthIn'),
    html`<b>${formatValue(part.rValue, 'r')}</b>`,
    formatValue(part.bagCount, 'number'),
  ]);
}

function renderFoil(foil: InstalledFoil, unitSystem: UnitSystem): Html {
  if (!foil.rating) {
    return renderRow(FOIL_COLUMNS, [renderPartName(foil), '—', '—', '—', 'None claimed']);
  }
  const { airSpacesIn, heatFlow, rValue } = foil.rating;
  return renderRow(FOIL_COLUMNS, [
    renderPartName(foil),
    String(airSpacesIn.length),
    airSpacesIn.map(thicknessIn => html`<p>${formatText(toQuantity(thicknessIn, 'fractionIn'), unitSystem)}</p>`),
    HEAT_FLOW_NAMES[heatFlow],
    html`<b>${formatText(toQuantity(rValue, 'r'), unitSystem)}</b>`,
  ]);
}

function renderPartName({ part, product, calculationLabel }: InstalledPart | InstalledFoil): Html {
  const isLabelRepeated = calculationLabel === part || calculationLabel === product;
  return html`<b>${part}</b>
    <p>${product}</p>
    ${!isLabelRepeated && html`<p class="small muted">${calculationLabel}</p>`}`;
}
