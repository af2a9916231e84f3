import { FRAMING_MEMBERS, type FramingSize } from '../../data/framing';
import { EXISTING_INSULATION, type ExistingInsulationType } from '../../data/existingInsulation';
import type { CodeAssembly } from '../../data/codeMinimums';
import type { ChoiceField, ChoiceOption, ListField, NumberField } from '../../forms/fields';
import { richText, toQuantity } from '../../units/quantity';

/** On-center spacing in inches, as a choice value. */
export type Spacing = '16' | '24';

export interface ExistingInsulationInputs {
  existingType: ExistingInsulationType | 'none';
  existingDepths: { depthIn: number }[];
}

export function createTargetField<Inputs>(
  assembly: CodeAssembly,
  defaultValue: number,
  presets: number[],
): NumberField<Inputs> {
  return {
    kind: 'number',
    key: 'targetR',
    label: 'Target R-value',
    unit: 'r',
    defaultValue,
    presets,
    min: 1,
    max: 120,
    codeLookup: { assembly },
  };
}

export function createWasteField<Inputs>(defaultValue: number): NumberField<Inputs> {
  return {
    kind: 'number',
    key: 'wastePct',
    label: 'Waste',
    unit: 'percent',
    layout: 'row',
    defaultValue,
    min: 0,
    max: 100,
  };
}

export function createCountField<Inputs>(key: string, label: string, defaultValue = 0): NumberField<Inputs> {
  return {
    kind: 'number',
    key,
    label,
    unit: 'number',
    layout: 'stepper',
    isInteger: true,
    defaultValue,
    min: 0,
    max: 999,
  };
}

export function createSpacingField<Inputs>(label: string, defaultValue: Spacing): ChoiceField<Inputs> {
  const options = [16, 24].map(spacingIn => ({
    value: String(spacingIn),
    label: richText`${toQuantity(spacingIn, 'in')} o.c.`,
  }));
  return { kind: 'choice', key: 'spacing', label, defaultValue, options };
}

export function createFramingOptions(sizes: FramingSize[]): ChoiceOption[] {
  return sizes.map(size => ({
    value: size,
    label: FRAMING_MEMBERS[size].name,
    description: richText`${toQuantity(FRAMING_MEMBERS[size].depthIn, 'fractionIn')} deep`,
  }));
}

export function createExistingInsulationFields<Inputs extends ExistingInsulationInputs>(): [
  ChoiceField<Inputs>,
  ListField<Inputs>,
] {
  const typeOptions = Object.entries(EXISTING_INSULATION).map(([value, { name, recognition, color }]) => ({
    value,
    label: name,
    description: recognition,
    color,
  }));
  return [
    {
      kind: 'choice',
      key: 'existingType',
      label: 'Existing insulation',
      defaultValue: 'none',
      options: [{ value: 'none', label: 'None' }, ...typeOptions],
    },
    {
      kind: 'list',
      key: 'existingDepths',
      label: 'Depth readings',
      hint: 'Several readings are averaged',
      rowLabel: 'reading',
      defaultValue: [{}],
      minRowCount: 1,
      fields: [{ kind: 'number', key: 'depthIn', label: 'Existing depth', unit: 'in', min: 0, max: 48 }],
      isVisible: inputs => inputs.existingType !== 'none',
    },
  ];
}
