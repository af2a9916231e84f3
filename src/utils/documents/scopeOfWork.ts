import type { Installation } from '../calculators/estimate';
import type { SavedCalculation } from '../records/savedCalculation';
import { formatText } from '../units/format';
import { toQuantity, type RichText } from '../units/quantity';
import type { UnitSystem } from '../units/units';
import { renderRow, renderTable, type Column } from './documentLayout';
import { html, type Html } from './html';

const COLUMNS: Column[] = [
  { heading: 'Work' },
  { heading: 'Area', isNumeric: true, widthPt: 82 },
  { heading: 'R-value', isNumeric: true, widthPt: 62 },
  { heading: 'Depth', isNumeric: true, widthPt: 82 },
  { heading: 'Bags', isNumeric: true, widthPt: 46 },
];

/** An analysis, such as heat loss, buys and installs nothing. */
export function isWork({ lineItems, installations }: SavedCalculation): boolean {
  return lineItems.length > 0 || installations.length > 0;
}

/** A dollar amount in a calculation's text is the contractor's cost, which the customer must not see there. */
export function hasDollarAmount(text: RichText): boolean {
  return formatText(text, 'us').includes('$');
}

/** One row per installed layer, and the synopsis of a calculation that installs no insulation. */
export function renderScopeOfWork(calculations: SavedCalculation[], unitSystem: UnitSystem): Html {
  const hasInstallations = calculations.some(({ installations }) => installations.length > 0);
  const rows = calculations.map(({ label, synopsis, installations }) => {
    if (installations.length > 0) {
      return installations.map(installation => renderInstallation(label, installation, unitSystem));
    }
    return html`<tr>
      <td colspan="${hasInstallations ? COLUMNS.length : 1}">
        <b>${label}</b>
        <p class="muted">${!hasDollarAmount(synopsis) && formatText(synopsis, unitSystem)}</p>
      </td>
    </tr>`;
  });
  return renderTable(hasInstallations ? COLUMNS : COLUMNS.slice(0, 1), rows);
}

function renderInstallation(label: string, installation: Installation, unitSystem: UnitSystem): Html {
  const { part, product, areaSqFt, rValue, thicknessIn, settledThicknessIn = thicknessIn, bagCount } = installation;
  const formatDepth = (depthIn: number): string => formatText(toQuantity(depthIn, 'depthIn'), unitSystem);
  const isPartInLabel = label.toLowerCase().includes(part.toLowerCase());
  return renderRow(COLUMNS, [
    html`<b>${label}</b>
      <p class="muted">${isPartInLabel ? product : `${part}: ${product}`}</p>`,
    formatText(toQuantity(areaSqFt, 'sqFt'), unitSystem),
    formatText(toQuantity(rValue, 'r'), unitSystem),
    html`${formatDepth(thicknessIn)}
    ${settledThicknessIn < thicknessIn && html`<p class="small muted">${formatDepth(settledThicknessIn)} settled</p>`}`,
    bagCount !== undefined && formatText(toQuantity(bagCount, 'number'), unitSystem),
  ]);
}
