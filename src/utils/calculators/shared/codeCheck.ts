import { getZoneName } from '../../data/climateZones';
import {
  getCodeAlternatives,
  type CodeAlternative,
  type CodeAssembly,
  type CodeEdition,
} from '../../data/codeMinimums';
import { joinRichText, richText, toQuantity, type RichText } from '../../units/quantity';
import { isAtLeast } from '../../units/rounding';
import type { CalculationContext } from '../context';
import type { Badge, Step } from '../estimate';

/** Returns "R-13 + R-5 continuous", or "No minimum". */
export function describeAlternative({ cavityR, continuousR }: CodeAlternative): RichText {
  const terms: RichText[] = [];
  if (cavityR > 0) {
    terms.push(toQuantity(cavityR, 'r'));
  }
  if (continuousR > 0) {
    terms.push(richText`${toQuantity(continuousR, 'r')} continuous`);
  }
  return terms.length > 0 ? joinRichText(terms, ' + ') : 'No minimum';
}

/** Continuous insulation beyond its own requirement counts toward the cavity's; never the reverse. */
export function meetsAlternative(alternative: CodeAlternative, cavityR: number, continuousR: number): boolean {
  return (
    isAtLeast(continuousR, alternative.continuousR) &&
    isAtLeast(cavityR + continuousR, alternative.cavityR + alternative.continuousR)
  );
}

/** Through 2018 a floor also complies when its insulation fills the joist cavity at R-19 or more. */
function isFullFloorAllowed(codeEdition: CodeEdition, cavityR: number): boolean {
  return codeEdition <= 2018 && isAtLeast(cavityR, 19);
}

/** Says whether the insulation meets the minimum of the user's zone. Undefined while no zone is set. */
export function getCodeBadge(
  { zone, codeEdition }: CalculationContext,
  assembly: CodeAssembly,
  cavityR: number,
  continuousR = 0,
  isCavityFull = false,
): Badge | undefined {
  if (zone === null) {
    return undefined;
  }
  const requirement = `${getZoneName(zone)}, ${codeEdition} IECC`;
  const meetsMinimum =
    getCodeAlternatives(zone, assembly, codeEdition).some(alternative =>
      meetsAlternative(alternative, cavityR, continuousR),
    ) ||
    (assembly === 'floor' && isCavityFull && isFullFloorAllowed(codeEdition, cavityR));
  return meetsMinimum
    ? { tone: 'success', text: `Meets ${requirement}` }
    : { tone: 'warning', text: `Below ${requirement}` };
}

/** The first step of a chain: the target, beside the zone's minimum when a zone is set. */
export function createTargetStep(
  { zone, codeEdition }: CalculationContext,
  assembly: CodeAssembly,
  targetR: number,
): Step {
  const step = { label: 'Target R-value', value: toQuantity(targetR, 'r') };
  if (zone === null) {
    return { ...step, formula: 'Your target' };
  }
  const minimum = joinRichText(getCodeAlternatives(zone, assembly, codeEdition).map(describeAlternative), ' or ');
  return { ...step, formula: richText`${codeEdition} IECC, ${getZoneName(zone)}: ${minimum}` };
}
