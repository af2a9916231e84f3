import { hasRequirement, type CodeAlternative } from '../data/codeMinimums';
import { formatNumber, formatText } from '../units/format';
import { toQuantity } from '../units/quantity';
import { convertFromUs, type UnitSystem } from '../units/units';

/** Returns a cell in the code's own notation, one alternative per line: "20\nor 13+5ci". */
export function formatCodeCell(alternatives: CodeAlternative[], unitSystem: UnitSystem): string {
  const formatR = (rValue: number): string => formatNumber(convertFromUs(rValue, 'r', unitSystem), 2);
  const lines = alternatives.filter(hasRequirement).map(({ cavityR, continuousR, slabDepthFt }) => {
    const terms = [cavityR > 0 && formatR(cavityR), continuousR > 0 && `${formatR(continuousR)}ci`].filter(Boolean);
    const depth = slabDepthFt === undefined ? '' : `, ${formatText(toQuantity(slabDepthFt, 'ft'), unitSystem)}`;
    return terms.join('+') + depth;
  });
  return lines.join('\nor ') || 'None';
}
