import { joinRichText, richText, toQuantity, type RichText } from '../units/quantity';
import { removeFloatError } from '../units/rounding';
import type { AreaField, Field, FormValues } from './fields';

export interface AreaSection {
  operation: 'add' | 'subtract';
  shape: 'rectangle' | 'triangle' | 'known';
  lengthFt: number;
  widthFt: number;
  areaSqFt: number;
  pitch?: number;
}

export interface Area {
  areaSqFt: number;
  /** The arithmetic that gives `areaSqFt`. */
  formula: RichText;
  sections: AreaSection[];
}

export const DEFAULT_AREA_ROWS: FormValues[] = [{}];

const sectionFieldCache = new WeakMap<AreaField, Field[]>();

/** Returns the value of an area field that holds one known area. */
export function createAreaValue(areaSqFt: number): FormValues[] {
  return [{ shape: 'known', areaSqFt }];
}

/** Returns sloped length per unit of horizontal run, for a rise of `pitch` in 12. */
export function getPitchFactor(pitch: number): number {
  return Math.hypot(12, pitch) / 12;
}

/** Returns the fields of one section. The array is cached so that memoized controls keep their props. */
export function getSectionFields(field: AreaField): Field[] {
  const fields = sectionFieldCache.get(field) ?? createSectionFields(field);
  sectionFieldCache.set(field, fields);
  return fields;
}

function createSectionFields({ dimensionLabels = ['Length', 'Width'], hasPitch }: AreaField): Field[] {
  const hasDimensions = ({ shape }: { shape?: unknown }): boolean => shape !== 'known';
  const [lengthLabel, widthLabel] = dimensionLabels;
  return [
    {
      kind: 'choice',
      key: 'operation',
      label: 'Add or subtract',
      defaultValue: 'add',
      options: [
        { value: 'add', label: 'Add' },
        { value: 'subtract', label: 'Subtract' },
      ],
    },
    {
      kind: 'choice',
      key: 'shape',
      label: 'Shape',
      defaultValue: 'rectangle',
      options: [
        { value: 'rectangle', label: `${lengthLabel} × ${widthLabel.toLowerCase()}` },
        { value: 'known', label: 'Total area' },
        { value: 'triangle', label: 'Triangle' },
      ],
    },
    { kind: 'number', key: 'lengthFt', label: lengthLabel, unit: 'ft', isHalfWidth: true, isVisible: hasDimensions },
    { kind: 'number', key: 'widthFt', label: widthLabel, unit: 'ft', isHalfWidth: true, isVisible: hasDimensions },
    {
      kind: 'number',
      key: 'areaSqFt',
      label: 'Total area',
      unit: 'sqFt',
      isVisible: section => !hasDimensions(section),
    },
    {
      kind: 'number',
      key: 'pitch',
      label: 'Roof pitch',
      hint: 'Leave empty if measured on the slope',
      unit: 'pitch',
      layout: 'row',
      isOptional: true,
      min: 0,
      max: 24,
      isVisible: () => hasPitch === true,
    },
  ];
}

export function sumSections(sections: AreaSection[]): Area {
  let totalSqFt = 0;
  const terms = sections.map((section, index) => {
    const { areaSqFt, formula } = measureSection(section);
    if (section.operation === 'subtract') {
      totalSqFt -= areaSqFt;
      return richText`− ${formula}`;
    }
    totalSqFt += areaSqFt;
    return index === 0 ? formula : richText`+ ${formula}`;
  });
  const isSingleKnownArea = sections.length === 1 && sections[0]?.shape === 'known' && !sections[0].pitch;
  return {
    areaSqFt: removeFloatError(totalSqFt),
    formula: isSingleKnownArea ? 'As entered' : joinRichText(terms, ' '),
    sections,
  };
}

function measureSection(section: AreaSection): { areaSqFt: number; formula: RichText } {
  const flat = measureFlatSection(section);
  if (!section.pitch) {
    return flat;
  }
  const pitchFactor = getPitchFactor(section.pitch);
  return {
    areaSqFt: flat.areaSqFt * pitchFactor,
    formula: richText`${flat.formula} × ${toQuantity(pitchFactor, 'factor')} for pitch`,
  };
}

function measureFlatSection({ shape, lengthFt, widthFt, areaSqFt }: AreaSection): {
  areaSqFt: number;
  formula: RichText;
} {
  if (shape === 'known') {
    return { areaSqFt, formula: toQuantity(areaSqFt, 'sqFt') };
  }
  const product = richText`${toQuantity(lengthFt, 'ft')} × ${toQuantity(widthFt, 'ft')}`;
  return shape === 'triangle'
    ? { areaSqFt: (lengthFt * widthFt) / 2, formula: richText`${product} ÷ 2` }
    : { areaSqFt: lengthFt * widthFt, formula: product };
}
