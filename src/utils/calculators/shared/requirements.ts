import type { CodeAssembly } from '../../data/codeMinimums';
import type { NumberField } from '../../forms/fields';
import { joinRichText, richText, toQuantity, type RichText } from '../../units/quantity';
import { isAtLeast } from '../../units/rounding';
import type { CalculationContext } from '../context';
import type { Badge, Estimate, Step, Suggestion } from '../estimate';
import { createTargetStep, describeAlternative, getCodeBadge, meetsAlternative } from './codeCheck';
import { createTargetField } from './commonFields';

/** A target such as "13+5ci": one requirement between the framing and one across it. Either may be 0. */
export interface Requirements {
  targetR: number;
  continuousTargetR: number;
}

export interface InstalledR {
  cavityR: number;
  continuousR: number;
  /** Matters only to a floor's code check. */
  isCavityFull?: boolean;
}

export interface RequirementCheck {
  isMet: boolean;
  /** "R-2 short of target". Undefined when both requirements are met. */
  shortfall?: RichText;
  /** The code verdict, or the shortfall while no zone is set. */
  badge?: Badge;
  targetSteps: Step[];
  /** The sum of cavity and continuous R when both are installed, then any shortfall. */
  achievedSteps: Step[];
}

export function createContinuousTargetField<Inputs>(defaultValue = 0): NumberField<Inputs> {
  return {
    kind: 'number',
    key: 'continuousTargetR',
    label: 'Continuous target',
    hint: 'The “ci” in a code table',
    unit: 'r',
    layout: 'row',
    defaultValue,
    min: 0,
    max: 60,
  };
}

/** The zone lookup fills both fields. */
export function createRequirementFields<Inputs extends Requirements>(
  assembly: CodeAssembly,
  defaults: Requirements,
  presets: number[],
): NumberField<Inputs>[] {
  return [
    {
      ...createTargetField<Inputs>(assembly, defaults.targetR, presets),
      min: 0,
      codeLookup: { assembly, continuousKey: 'continuousTargetR' },
    },
    createContinuousTargetField(defaults.continuousTargetR),
  ];
}

export function meetsRequirements({ targetR, continuousTargetR }: Requirements, installed: InstalledR): boolean {
  return meetsAlternative(
    { cavityR: targetR, continuousR: continuousTargetR },
    installed.cavityR,
    installed.continuousR,
  );
}

/** Returns "R-13 + R-5 continuous". */
export function describeInstalledR(installed: InstalledR): RichText {
  return installed.cavityR + installed.continuousR > 0 ? describeAlternative(installed) : 'No insulation';
}

export function checkRequirements(
  context: CalculationContext,
  assembly: CodeAssembly,
  requirements: Requirements,
  installed: InstalledR,
): RequirementCheck {
  const isMet = meetsRequirements(requirements, installed);
  const shortfall = isMet ? undefined : measureShortfall(requirements, installed);
  const targetStep = createTargetStep(context, assembly, requirements.targetR);
  const continuousStep: Step = {
    label: 'Continuous target',
    value: toQuantity(requirements.continuousTargetR, 'r'),
    formula: 'A second requirement; cavity R does not count toward it',
  };
  return {
    isMet,
    shortfall: shortfall?.text,
    badge:
      getCodeBadge(context, assembly, installed.cavityR, installed.continuousR, installed.isCavityFull) ??
      (shortfall && { tone: 'warning', text: shortfall.text }),
    targetSteps:
      requirements.continuousTargetR > 0 ? [{ ...targetStep, label: 'Cavity target' }, continuousStep] : [targetStep],
    achievedSteps: [
      ...createSumSteps([installed.cavityR, installed.continuousR]),
      ...(shortfall ? [shortfall.step] : []),
    ],
  };
}

/** Undefined when `items` is empty. */
export function createWaysToTarget(requirements: Requirements, items: Suggestion[]): Estimate['suggestions'] {
  const target = describeAlternative({ cavityR: requirements.targetR, continuousR: requirements.continuousTargetR });
  return items.length > 0 ? { title: richText`Ways to reach ${target}`, items } : undefined;
}

/** Adds up the layers. Empty for one layer, whose own step already shows the R achieved. */
export function createSumSteps(layerRValues: number[]): Step[] {
  const terms = layerRValues.filter(rValue => rValue > 0).map(rValue => toQuantity(rValue, 'r'));
  const total = toQuantity(
    terms.reduce((sum, { value }) => sum + value, 0),
    'r',
  );
  return terms.length > 1 ? [{ label: 'R achieved', value: total, formula: joinRichText(terms, ' + ') }] : [];
}

export function createShortfallStep(targetR: number, achievedR: number, label = 'Short of target'): Step {
  return {
    label,
    value: toQuantity(targetR - achievedR, 'r'),
    formula: richText`${toQuantity(targetR, 'r')} target − ${toQuantity(achievedR, 'r')}`,
  };
}

/** Returns the larger of the total and the continuous shortfall. */
function measureShortfall(
  { targetR, continuousTargetR }: Requirements,
  { cavityR, continuousR }: InstalledR,
): { text: RichText; step: Step } {
  if (isAtLeast(cavityR, targetR)) {
    const step = createShortfallStep(continuousTargetR, continuousR, 'Continuous R missing');
    return { step, text: richText`Needs ${step.value} more continuous` };
  }
  const step = createShortfallStep(targetR + continuousTargetR, cavityR + continuousR);
  const targets = richText`${toQuantity(targetR, 'r')} + ${toQuantity(continuousTargetR, 'r')} targets`;
  const formula =
    continuousTargetR > 0 ? richText`${targets} − ${toQuantity(cavityR + continuousR, 'r')}` : step.formula;
  return { step: { ...step, formula }, text: richText`${step.value} short of target` };
}
