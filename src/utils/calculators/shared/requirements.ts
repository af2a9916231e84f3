import type { CodeAssembly } from '../../data/codeMinimums';
import type { NumberField } from '../../forms/fields';
import { richText, toQuantity, type RichText } from '../../units/quantity';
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
}

export interface RequirementCheck {
  isMet: boolean;
  /** "R-2 short of target". Undefined when both requirements are met. */
  shortfall?: RichText;
  /** The code verdict, or the shortfall while no zone is set. */
  badge?: Badge;
  targetSteps: Step[];
  achievedStep: Step;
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
  const shortfall = isMet ? undefined : describeShortfall(requirements, installed);
  const targetStep = createTargetStep(context, assembly, requirements.targetR);
  const continuousStep: Step = {
    label: 'Continuous target',
    value: toQuantity(requirements.continuousTargetR, 'r'),
    formula: 'A second requirement; cavity R does not count toward it',
  };
  return {
    isMet,
    shortfall,
    badge:
      getCodeBadge(context, assembly, installed.cavityR, installed.continuousR) ??
      (shortfall === undefined ? undefined : { tone: 'warning', text: shortfall }),
    targetSteps:
      requirements.continuousTargetR > 0 ? [{ ...targetStep, label: 'Cavity target' }, continuousStep] : [targetStep],
    achievedStep: {
      label: 'R achieved',
      value: toQuantity(installed.cavityR + installed.continuousR, 'r'),
      formula: richText`${describeInstalledR(installed)}: ${shortfall ?? 'reaches the target'}`,
    },
  };
}

/** Undefined when `items` is empty. */
export function createWaysToTarget(requirements: Requirements, items: Suggestion[]): Estimate['suggestions'] {
  const target = describeAlternative({ cavityR: requirements.targetR, continuousR: requirements.continuousTargetR });
  return items.length > 0 ? { title: richText`Ways to reach ${target}`, items } : undefined;
}

function describeShortfall({ targetR, continuousTargetR }: Requirements, installed: InstalledR): RichText {
  const totalShortR = targetR + continuousTargetR - installed.cavityR - installed.continuousR;
  const continuousShortR = continuousTargetR - installed.continuousR;
  return isAtLeast(continuousShortR, totalShortR)
    ? richText`Needs ${toQuantity(continuousShortR, 'r')} more continuous`
    : richText`${toQuantity(totalShortR, 'r')} short of target`;
}
