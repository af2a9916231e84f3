import type { MaterialColor, Tone } from '../colors';
import type { FormValues } from '../forms/fields';
import type { RichText } from '../units/quantity';
import type { PackageUnit } from '../units/units';

export interface Badge {
  tone: Tone;
  text: RichText;
}

export interface Summary {
  /** The one answer: a quantity such as 69 bags, or short text such as "No payback". */
  value: RichText;
  /** Follows the value and its unit: "of cellulose". */
  caption?: RichText;
  /** The second line of the result bar: "Blow to 16.0 in". */
  detail: RichText;
  badge?: Badge;
}

/** One link of the chain. `formula` uses the user's numbers and gives `value`. */
export interface Step {
  label: RichText;
  value: RichText;
  formula: RichText;
}

export interface Figure {
  label: string;
  value: RichText;
}

/** Whole packages of one product. */
export interface LineItem {
  /** Stable across calculators and releases: it links the line to the price book. */
  productKey: string;
  name: string;
  quantity: number;
  unit: PackageUnit;
  /** Lets a price per sq ft convert to this package. */
  packageAreaSqFt?: number;
  /** How the quantity was counted. */
  note?: RichText;
}

export interface Notice {
  tone: Tone;
  title: RichText;
  body: RichText;
}

/** A change to the inputs, applied with one tap. */
export interface Suggestion {
  label: RichText;
  detail: RichText;
  value?: RichText;
  patch: FormValues;
}

export interface ComparisonRow {
  label: RichText;
  color?: MaterialColor;
  cells: RichText[];
  isSelected?: boolean;
  /** Applied when the row is tapped. */
  patch?: FormValues;
}

export interface ComparisonTable {
  title: RichText;
  /** Headings of `cells`. At most four fit a phone. */
  columns: string[];
  rows: ComparisonRow[];
  footnote?: RichText;
}

/** Opens another calculator with inputs filled in from this result. */
export interface NextStep {
  label: string;
  detail: RichText;
  calculatorKey: string;
  values: FormValues;
}

/** One insulated part of the house, for the quote's scope of work and the installation record. */
export interface Installation {
  part: string;
  product: string;
  areaSqFt: number;
  rValue: number;
  thicknessIn: number;
  /** Loose fill only. */
  settledThicknessIn?: number;
  bagCount?: number;
  /** True when R and thickness are a product's printed figures. 16 CFR 460.17 forbids R per inch × inches. */
  isFromLabel: boolean;
}

export interface LaborEstimate {
  basis: 'sqft' | 'hour' | 'bag';
  quantity: number;
  rateDollars: number;
  accessFactor: number;
}

export interface Estimate<Geometry = unknown> {
  kind: 'estimate';
  summary: Summary;
  /** One line for lists and quotes: "R-49 · 1,000 sq ft · 69 bags". */
  synopsis: RichText;
  /** Proposed when saving, in place of the calculator's title. */
  defaultLabel?: string;
  steps: Step[];
  totals: Figure[];
  lineItems: LineItem[];
  notices: Notice[];
  tables?: ComparisonTable[];
  suggestions?: { title: RichText; items: Suggestion[] };
  nextSteps?: NextStep[];
  installations?: Installation[];
  /** Saved as a labor line instead of a calculation. */
  labor?: LaborEstimate;
  /** The argument of the calculator's `drawDiagram`. Never stored. */
  geometry: Geometry;
}

/** Inputs that parse one by one but are impossible together. */
export interface InputError {
  kind: 'input-error';
  /** The field to mark: its key, or "key.rowIndex.key" inside a list. */
  path: string;
  message: RichText;
  fix?: Suggestion;
  /** True when the field is only waiting for a value, which shows as a prompt instead of an error. */
  isEmpty: boolean;
}

export function createInputError(path: string, message: RichText, fix?: Suggestion): InputError {
  return { kind: 'input-error', path, message, fix, isEmpty: false };
}

/** For an optional field that the other inputs make required. */
export function createEmptyInputError(path: string, message: RichText): InputError {
  return { kind: 'input-error', path, message, isEmpty: true };
}
