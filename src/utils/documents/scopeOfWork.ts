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
  { heading: 'R-value', isNumeric: true, widthPt: 66 },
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

/** A heading with the synopsis per calculation, followed by one row per installed layer. */
export function renderScopeOfWork(calculations: SavedCalculation[], unitSystem: UnitSystem): Html {
  const columns = calculations.some(({ installations }) => installations.length > 0) ? COLUMNS : COLUMNS.slice(0, 1);
  const rows = calculations.map(({ label, synopsis, installations }) => [
    html`<tr class="${installations.length > 0 && 'group'}">
      <td colspan="${columns.length}">
        <b>${label}</b>
        <span class="synopsis muted">${!hasDollarAmount(synopsis) && formatText(synopsis, unitSystem)}</span>
      </td>
    </tr>`,
    installations.map(installation => renderInstallation(installation, unitSystem)),
  ]);
  return renderTable(columns, rows);
}

function renderInstallation(installation: Installation, unitSystem: UnitSystem): Html {
  const { part, product, areaSqFt, rValue, thicknessIn, settledThicknessIn = thicknessIn, bagCount } = installation;
  const formatDepth = (depthIn: number): string => formatText(toQuantity(depthIn, 'depthIn'), unitSystem);
  return renderRow(COLUMNS, [
    `${part}: ${product}`,
    formatText(toQuantity(areaSqFt, 'sqFt'), unitSystem),
    formatText(toQuantity(rValue, 'r'), unitSystem),
    html`${formatDepth(thicknessIn)}
    ${settledThicknessIn < thicknessIn && html`<p class="small muted">${formatDepth(settledThicknessIn)} settled</p>`}`,
    bagCount !== undefined && formatText(toQuantity(bagCount, 'number'), unitSystem),
  ]);
}
