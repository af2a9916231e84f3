import type { CalculationContext } from '../calculators/context';
import type { MaterialColor } from '../colors';
import type { CodeAssembly } from '../data/codeMinimums';
import type { RichText } from '../units/quantity';
import type { Unit, UnitSystem } from '../units/units';

/** Text as typed, with the unit system it was typed in, so that switching systems changes no measurement. */
export interface TypedText {
  text: string;
  unitSystem: UnitSystem;
}

/** A plain number is a default or an applied suggestion, in US units. Null is an empty field. */
export type FieldValue = TypedText | number | string | boolean | null | FormValues[];

/** Values by field key. An absent key takes the field's default. */
export interface FormValues {
  [key: string]: FieldValue;
}

/** The parsed fields of a form or list row. A field that is empty or invalid is absent. */
export type ParsedInputs = Record<string, unknown>;

export interface FieldGuidance {
  hint?: RichText;
  /** The value that the calculation uses while an optional number field is empty. */
  prefill?: number;
}

interface BaseField<Inputs> {
  key: string;
  label: string;
  hint?: RichText;
  /** Consecutive half-width fields share a row. */
  isHalfWidth?: boolean;
  /** Keys of fields whose change resets this field to its default. */
  resetsOn?: string[];
  /** Holds for the whole job, so a next step that replaces the calculator's draft keeps its value. */
  isJobAssumption?: boolean;
  /** Receives the fields declared earlier and every toggle. A hidden field parses as its default. */
  isVisible?(inputs: Partial<Inputs>): boolean;
  /** Receives every valid field. */
  getGuidance?(inputs: Partial<Inputs>, context: CalculationContext): FieldGuidance;
}

/** Parses to a number in US units, or to undefined when optional and empty. */
export interface NumberField<Inputs = ParsedInputs> extends BaseField<Inputs> {
  kind: 'number';
  /** Replaces a label that names a US unit. */
  metricLabel?: string;
  unit: Unit;
  defaultValue?: number;
  isOptional?: boolean;
  /** Inclusive. Without it the value must be greater than 0. */
  min?: number;
  max?: number;
  /** Replaces the standard message for a value below `min`. */
  minMessage?: RichText;
  isInteger?: boolean;
  /** Shown as chips, followed by "Other". */
  presets?: number[];
  /** "row" puts the label beside the input; "stepper" adds minus and plus buttons. */
  layout?: 'row' | 'stepper';
  /** Adds "Look up my zone". A continuous-insulation requirement goes to `continuousKey`. */
  codeLookup?: { assembly: CodeAssembly; continuousKey?: string };
}

export interface ChoiceOption {
  value: string;
  label: RichText;
  description?: RichText;
  color?: MaterialColor;
}

/** Parses to the chosen option's value. */
export interface ChoiceField<Inputs = ParsedInputs> extends BaseField<Inputs> {
  kind: 'choice';
  options?: ChoiceOption[];
  /** Replaces `options`. Receives the fields declared earlier. */
  getOptions?(inputs: Partial<Inputs>, context: CalculationContext): ChoiceOption[];
  /** Without it the user must choose. When the options exclude it, the first option stands in. */
  defaultValue?: string;
  /** The number of options shown as chips; the rest open in a sheet. Defaults to all of up to four, else none. */
  chipCount?: number;
}

/** Parses to a boolean. */
export interface ToggleField<Inputs = ParsedInputs> extends BaseField<Inputs> {
  kind: 'toggle';
  defaultValue?: boolean;
}

/** Parses to a trimmed string, which may be empty. */
export interface TextField<Inputs = ParsedInputs> extends BaseField<Inputs> {
  kind: 'text';
  placeholder?: string;
}

/** Parses to a calendar date as "yyyy-MM-dd". Defaults to today. */
export interface DateField<Inputs = ParsedInputs> extends BaseField<Inputs> {
  kind: 'date';
}

/** Parses to an `Area`: sections added or subtracted. */
export interface AreaField<Inputs = ParsedInputs> extends BaseField<Inputs> {
  kind: 'area';
  /** Defaults to Length and Width. */
  dimensionLabels?: [string, string];
  /** Offers a roof pitch on each section. */
  hasPitch?: boolean;
}

/** A list row on one line. */
export interface RowSummary {
  /** Defaults to the option chosen in the row's first choice field. */
  title?: string;
  detail: RichText;
  value: RichText;
}

/** Parses to an array with one object per row. */
export interface ListField<Inputs = ParsedInputs> extends BaseField<Inputs> {
  kind: 'list';
  /** Names one row, in lower case: "opening". */
  rowLabel: string;
  fields: Field[];
  defaultValue?: FormValues[];
  minRowCount?: number;
  /** Rows that one tap adds. */
  rowPresets?: { label: string; values: FormValues }[];
  /** Collapses the rows, of which one at a time opens for editing. Returns undefined for an incomplete row. */
  summarizeRow?(row: ParsedInputs): RowSummary | undefined;
  /** Collapsed rows can be dragged and moved. */
  isReorderable?: boolean;
}

export type Field<Inputs = ParsedInputs> =
  | NumberField<Inputs>
  | ChoiceField<Inputs>
  | ToggleField<Inputs>
  | TextField<Inputs>
  | DateField<Inputs>
  | AreaField<Inputs>
  | ListField<Inputs>;

/** One card of a form. */
export interface FieldGroup<Inputs = ParsedInputs> {
  title?: string;
  /** Places the group under "More options". */
  isAdvanced?: boolean;
  fields: Field<Inputs>[];
}

export interface FieldIssue {
  /** The field's key; inside a list or area, "key.rowIndex.key". */
  path: string;
  label: string;
  message: RichText;
  /** True when the field is only waiting for a value. */
  isEmpty: boolean;
}
