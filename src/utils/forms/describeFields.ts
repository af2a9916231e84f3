import type { CalculationContext } from '../calculators/context';
import { hasEqualContent } from '../hasEqualContent';
import type { RichText } from '../units/quantity';
import { getSectionFields, type Area } from './area';
import type { ChoiceOption, Field, FieldIssue, FieldValue, FormValues, ParsedInputs } from './fields';
import { getChoiceOptions, getRows, parseForm } from './parseForm';

/** Everything a control shows for one visible field. */
export interface FieldView {
  field: Field;
  path: string;
  /** For a choice, toggle or untouched date, the value in effect. */
  value: FieldValue | undefined;
  hint?: RichText;
  error?: RichText;
  prefill?: number;
  options?: ChoiceOption[];
  /** For a list or an area, the visible fields of each row. */
  rows?: FieldView[][];
  areaSqFt?: number;
}

export interface FormState {
  values: FormValues;
  inputs: ParsedInputs;
  issues: FieldIssue[];
  context: CalculationContext;
  /** Marks empty required fields too, once the user has asked for the result. */
  showsEmptyIssues?: boolean;
}

export function describeFields(fields: Field[], form: FormState, pathPrefix = ''): FieldView[] {
  return fields
    .filter(field => field.isVisible?.(form.inputs) !== false)
    .map(field => describeField(field, form, pathPrefix + field.key));
}

/** Compares by content, except for the field definitions, which are constants. */
export function areViewsEqual(first: FieldView, second: FieldView): boolean {
  return (
    first.field === second.field &&
    first.path === second.path &&
    first.value === second.value &&
    first.prefill === second.prefill &&
    first.areaSqFt === second.areaSqFt &&
    hasEqualContent(first.hint, second.hint) &&
    hasEqualContent(first.error, second.error) &&
    hasEqualContent(first.options, second.options) &&
    areViewListsEqual(first.rows?.flat() ?? [], second.rows?.flat() ?? [])
  );
}

export function areViewListsEqual(first: FieldView[], second: FieldView[]): boolean {
  return (
    first.length === second.length && first.every((view, index) => areViewsEqual(view, second[index] as FieldView))
  );
}

function describeField(field: Field, form: FormState, path: string): FieldView {
  const { values, inputs, issues, context } = form;
  const issue = issues.find(candidate => candidate.path === path);
  const guidance = field.getGuidance?.(inputs, context);
  const view: FieldView = {
    field,
    path,
    value: values[field.key],
    hint: guidance?.hint ?? field.hint,
    prefill: guidance?.prefill,
    error: issue && (form.showsEmptyIssues || !issue.isEmpty) ? issue.message : undefined,
  };
  if (field.kind === 'choice') {
    return {
      ...view,
      value: inputs[field.key] as string | undefined,
      options: getChoiceOptions(field, inputs, context),
    };
  }
  if (field.kind === 'toggle' || (field.kind === 'date' && view.value === undefined)) {
    return { ...view, value: inputs[field.key] as boolean | string };
  }
  if (field.kind === 'list' || field.kind === 'area') {
    const rowFields = field.kind === 'list' ? field.fields : getSectionFields(field);
    // A valid list is already parsed; an area, or a list with an issue, is parsed row by row.
    const parsedRows = field.kind === 'list' ? (inputs[field.key] as ParsedInputs[] | undefined) : undefined;
    const rows = getRows(field, view.value).map((rowValues, rowIndex) =>
      describeFields(
        rowFields,
        {
          ...form,
          values: rowValues,
          inputs: parsedRows?.[rowIndex] ?? parseForm(rowFields, rowValues, context).inputs,
        },
        `${path}.${rowIndex}.`,
      ),
    );
    return {
      ...view,
      rows,
      areaSqFt: field.kind === 'area' ? (inputs[field.key] as Area | undefined)?.areaSqFt : undefined,
    };
  }
  return view;
}
