import { FRAMING_MEMBERS, FRAMING_THICKNESS_IN, type FramingMember, type FramingSize } from '../../data/framing';
import type { Field } from '../../forms/fields';
import { richText, toQuantity } from '../../units/quantity';
import type { Step } from '../estimate';
import { createFramingOptions } from './commonFields';

export interface FramingInputs {
  framingSize: FramingSize | 'measured';
  measuredDepthIn: number;
  spacingIn: number;
}

const MIN_SPACING_IN = 4;
/** Leaves a bay that the widest common batt, 23 in, still fills. */
const MAX_SPACING_IN = 24.5;

const MEASURED_OPTION = {
  value: 'measured',
  label: 'Measured',
  description: 'Type the depth of old or built-up framing',
};

interface FramingFieldOptions {
  member: 'Stud' | 'Joist';
  /** The first three are chips. */
  sizes: FramingSize[];
  defaultSize: FramingSize;
  defaultSpacingIn?: number;
  /** Framing that the job buys is stock lumber, never a measured depth. */
  isNewFraming?: boolean;
}

/** The member's size, its measured depth, and a spacing that can be typed. */
export function createFramingFields<Inputs extends FramingInputs>({
  member,
  sizes,
  defaultSize,
  defaultSpacingIn = 16,
  isNewFraming = false,
}: FramingFieldOptions): Field<Inputs>[] {
  return [
    {
      kind: 'choice',
      key: 'framingSize',
      label: `${member} size`,
      defaultValue: defaultSize,
      chipCount: Math.min(3, sizes.length),
      options: [...createFramingOptions(sizes), ...(isNewFraming ? [] : [MEASURED_OPTION])],
    },
    {
      kind: 'number',
      key: 'measuredDepthIn',
      label: `${member} depth`,
      unit: 'in',
      layout: 'row',
      min: 2,
      max: 24,
      isVisible: inputs => inputs.framingSize === 'measured',
    },
    {
      kind: 'number',
      key: 'spacingIn',
      label: `${member} spacing`,
      hint: 'Center to center',
      unit: 'in',
      defaultValue: defaultSpacingIn,
      presets: [12, 16, 24],
      min: MIN_SPACING_IN,
      max: MAX_SPACING_IN,
      minMessage: richText`A ${member.toLowerCase()} is itself ${toQuantity(FRAMING_THICKNESS_IN, 'fractionIn')} thick, so this leaves no bay to fill. Type ${toQuantity(MIN_SPACING_IN, 'in')} or more.`,
    },
  ];
}

export function getFramingMember({ framingSize, measuredDepthIn }: Omit<FramingInputs, 'spacingIn'>): FramingMember {
  return framingSize === 'measured' ? { name: 'Measured', depthIn: measuredDepthIn } : FRAMING_MEMBERS[framingSize];
}

export function createDepthStep(label: string, inputs: FramingInputs): Step {
  const { name, depthIn } = getFramingMember(inputs);
  return {
    label,
    value: toQuantity(depthIn, 'fractionIn'),
    formula: inputs.framingSize === 'measured' ? 'As measured' : `${name}, actual size`,
  };
}
