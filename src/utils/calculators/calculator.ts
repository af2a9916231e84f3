import type { Hazard } from '../data/hazards';
import type { Diagram } from '../diagrams/shapes';
import type { Field, FieldGroup, ParsedInputs } from '../forms/fields';
import type { UnitSystem } from '../units/units';
import type { CalculationContext } from './context';
import type { Estimate, InputError } from './estimate';

export type CategoryKey = 'envelope' | 'materials' | 'performance' | 'business';

export type CalculatorIconName =
  | 'wind'
  | 'triangle'
  | 'layers-2'
  | 'columns-3'
  | 'rows-3'
  | 'shield'
  | 'brick-wall'
  | 'panel-top'
  | 'drill'
  | 'warehouse'
  | 'spray-can'
  | 'square-stack'
  | 'mountain'
  | 'sun'
  | 'droplets'
  | 'fan'
  | 'air-vent'
  | 'cylinder'
  | 'volume-x'
  | 'paint-bucket'
  | 'layers'
  | 'map-pin'
  | 'thermometer'
  | 'piggy-bank'
  | 'scale'
  | 'ruler'
  | 'trash'
  | 'landmark'
  | 'hammer'
  | 'package'
  | 'percent'
  | 'file-text'
  | 'list-checks'
  | 'chart-column';

/** What lists and search show. */
export interface CalculatorListing {
  /** Part of deep links and stored data. */
  key: string;
  category: CategoryKey;
  title: string;
  description: string;
  icon: CalculatorIconName;
  /** Further words that search matches. */
  keywords: string[];
}

export interface CalculatorDefinition<Inputs, Geometry> extends CalculatorListing {
  /** Raise it when a field's key or meaning changes, and migrate the stored values. */
  inputVersion: number;
  groups: FieldGroup<Inputs>[];
  /** Asks the vermiculite and knob-and-tube questions, and stops on a yes. */
  asksHazards?: boolean;
  /** Returns the hazards that the inputs themselves declare. */
  getImpliedHazards?(inputs: Partial<Inputs>): Hazard[];
  calculate(inputs: Inputs, context: CalculationContext): Estimate<Geometry> | InputError;
  drawDiagram(geometry: Geometry, unitSystem: UnitSystem): Diagram;
}

export interface FormCalculator extends CalculatorDefinition<ParsedInputs, unknown> {
  kind: 'form';
  /** The fields of all groups, in order. */
  fields: Field[];
}

/** A calculator with its own screen instead of a form. */
export interface ToolCalculator extends CalculatorListing {
  kind: 'tool';
}

export type Calculator = FormCalculator | ToolCalculator;

/** Erases the input and geometry types, so that one registry and one screen serve every calculator. */
export function defineCalculator<Inputs, Geometry>(definition: CalculatorDefinition<Inputs, Geometry>): FormCalculator {
  const erased = definition as unknown as CalculatorDefinition<ParsedInputs, unknown>;
  return { ...erased, kind: 'form', fields: erased.groups.flatMap(group => group.fields) };
}
