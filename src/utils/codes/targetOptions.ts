import { describeAlternative } from '../calculators/shared/codeCheck';
import type { ClimateZone } from '../data/climateZones';
import {
  getCodeAlternatives,
  getEnergyStarAlternatives,
  getEnergyStarTopUpR,
  hasRequirement,
  type CodeAlternative,
  type CodeAssembly,
  type CodeEdition,
} from '../data/codeMinimums';
import { joinRichText, richText, toQuantity, type RichText } from '../units/quantity';

/** A level that the user can choose as a target. */
export interface TargetOption {
  /** Unique within one zone, assembly and edition, and equal for the same level in another. */
  key: string;
  alternative: CodeAlternative;
  label: RichText;
  description: RichText;
}

/** Returns the code's alternatives, followed by ENERGY STAR's. Empty where neither asks for insulation. */
export function listTargetOptions(zone: ClimateZone, assembly: CodeAssembly, edition: CodeEdition): TargetOption[] {
  const createOption = (source: string, alternative: CodeAlternative, detail: RichText): TargetOption => ({
    key: `${source}/${assembly}/${alternative.cavityR}/${alternative.continuousR}`,
    alternative,
    label: describeAlternative(alternative),
    description: richText`${source}: ${detail}`,
  });
  const topUpAdvice = richText`for a bare attic. With ${toQuantity(3, 'in')} to ${toQuantity(4, 'in')} already there, add ${toQuantity(getEnergyStarTopUpR(zone), 'r')}`;
  return [
    ...getCodeAlternatives(zone, assembly, edition)
      .filter(hasRequirement)
      .map(alternative => createOption(`${edition} IECC`, alternative, describePlacement(alternative, assembly))),
    ...getEnergyStarAlternatives(zone, assembly).map(alternative =>
      createOption(
        'ENERGY STAR',
        alternative,
        assembly === 'attic' ? topUpAdvice : describePlacement(alternative, assembly),
      ),
    ),
  ];
}

function describePlacement({ cavityR, continuousR, slabDepthFt }: CodeAlternative, assembly: CodeAssembly): RichText {
  if (slabDepthFt !== undefined) {
    return richText`to a depth of ${toQuantity(slabDepthFt, 'ft')}`;
  }
  if (assembly === 'attic') {
    return 'over the whole ceiling';
  }
  if (continuousR === 0) {
    return 'between the framing';
  }
  return cavityR === 0 ? 'an unbroken layer, such as board' : 'cavity and continuous together';
}

/** Returns the code's short form: "R-13 + R-5 ci", "R-10 ci, 2 ft" or "None". */
export function abbreviateAlternative({ cavityR, continuousR, slabDepthFt }: CodeAlternative): RichText {
  const terms = [
    ...(cavityR > 0 ? [toQuantity(cavityR, 'r')] : []),
    ...(continuousR > 0 ? [richText`${toQuantity(continuousR, 'r')} ci`] : []),
  ];
  const depth = slabDepthFt === undefined ? '' : richText`, ${toQuantity(slabDepthFt, 'ft')}`;
  return terms.length > 0 ? richText`${joinRichText(terms, ' + ')}${depth}` : 'None';
}
