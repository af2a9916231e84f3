import type { CalculationContext } from '../calculators/context';
import { MAX_AREA_SQ_FT, MAX_LIST_ROWS, MAX_NAME_LENGTH } from '../limits';
import { parseDate } from '../parsing/parseDate';
import { richText, toQuantity, type RichText } from '../units/quantity';
import { DEFAULT_AREA_ROWS, getSectionFields, sumSections, type AreaSection } from './area';
import type {
  AreaField,
  ChoiceField,
  ChoiceOption,
  Field,
  FieldIssue,
  FieldValue,
  FormValues,
  ListField,
  ParsedInputs,
} from './fields';
import { parseNumberField } from './parseNumberField';

export interface ParsedForm {
  inputs: ParsedInputs;
  issues: FieldIssue[];
}

interface ParseScope {
  context: CalculationContext;
  /** "" at the top level; "key.rowIndex." inside a row. */
  pathPrefix: string;
  issues: FieldIssue[];
}

const NO_ROWS: FormValues[] = [];

/** Parses every field in declaration order and collects all issues. */
export function parseForm(fields: Field[], values: FormValues, context: CalculationContext): ParsedForm {
  const issues: FieldIssue[] = [];
  return { inputs: parseFields(fields, values, { context, pathPrefix: '', issues }), issues };
}

export function getChoiceOptions(
  field: ChoiceField,
  inputs: ParsedInputs,
  context: CalculationContext,
): ChoiceOption[] {
  return field.getOptions?.(inputs, context) ?? field.options ?? [];
}

export function getRows(field: ListField | AreaField, value: FieldValue | undefined): FormValues[] {
  if (Array.isArray(value)) {
    return value;
  }
  return field.kind === 'area' ? DEFAULT_AREA_ROWS : (field.defaultValue ?? NO_ROWS);
}

function parseFields(fields: Field[], values: FormValues, scope: ParseScope): ParsedInputs {
  const inputs: ParsedInputs = {};
  // Toggles come first, so that one can hide a field above it.
  for (const field of fields) {
    if (field.kind === 'toggle') {
      inputs[field.key] = parseField(field, values[field.key], inputs, scope);
    }
  }
  for (const field of fields) {
    inputs[field.key] =
      field.isVisible?.(inputs) === false
        ? parseField(field, undefined, inputs, { ...scope, issues: [] })
        : parseField(field, values[field.key], inputs, scope);
  }
  return inputs;
}

function parseField(field: Field, value: FieldValue | undefined, inputs: ParsedInputs, scope: ParseScope): unknown {
  switch (field.kind) {
    case 'number': {
      const parsed = parseNumberField(field, value);
      return parsed.ok ? parsed.value : reportIssue(field, scope, parsed.message, parsed.isEmpty);
    }
    case 'choice':
      return (
        resolveChoice(field, value, getChoiceOptions(field, inputs, scope.context)) ??
        reportIssue(field, scope, 'Choose one', true)
      );
    case 'toggle':
      return typeof value === 'boolean' ? value : (field.defaultValue ?? false);
    case 'text': {
      const text = typeof value === 'string' ? value.trim() : '';
      return text.length <= MAX_NAME_LENGTH
        ? text
        : reportIssue(field, scope, `Use ${MAX_NAME_LENGTH} characters or fewer`);
    }
    case 'date':
      return typeof value === 'string'
        ? (parseDate(value) ?? reportIssue(field, scope, 'Type a date like 12/31/2025', value === ''))
        : scope.context.today;
    case 'list':
      return parseList(field, value, scope);
    case 'area':
      return parseArea(field, value, scope);
  }
}

function reportIssue(field: Field, scope: ParseScope, message: RichText, isEmpty = false): undefined {
  scope.issues.push({ path: scope.pathPrefix + field.key, label: field.label, message, isEmpty });
  return undefined;
}

function resolveChoice(field: ChoiceField, value: FieldValue | undefined, options: ChoiceOption[]): string | undefined {
  const chosenValue = value ?? field.defaultValue;
  const chosenOption = options.find(option => option.value === chosenValue);
  if (chosenOption || field.defaultValue === undefined) {
    return chosenOption?.value;
  }
  return (options.find(option => option.value === field.defaultValue) ?? options[0])?.value;
}

function parseRows(key: string, rowFields: Field[], rows: FormValues[], scope: ParseScope): ParsedInputs[] {
  return rows.map((row, rowIndex) =>
    parseFields(rowFields, row, { ...scope, pathPrefix: `${scope.pathPrefix}${key}.${rowIndex}.` }),
  );
}

function parseList(field: ListField, value: FieldValue | undefined, scope: ParseScope): unknown {
  const rows = getRows(field, value);
  if (rows.length < (field.minRowCount ?? 0)) {
    return reportIssue(field, scope, `Add at least one ${field.rowLabel}`, true);
  }
  if (rows.length > MAX_LIST_ROWS) {
    return reportIssue(field, scope, `Use ${MAX_LIST_ROWS} rows or fewer`);
  }
  const issueCount = scope.issues.length;
  const parsedRows = parseRows(field.key, field.fields, rows, scope);
  return scope.issues.length === issueCount ? parsedRows : undefined;
}

function parseArea(field: AreaField, value: FieldValue | undefined, scope: ParseScope): unknown {
  const issueCount = scope.issues.length;
  const sections = parseRows(field.key, getSectionFields(field), getRows(field, value), scope);
  if (scope.issues.length > issueCount) {
    return undefined;
  }
  const area = sumSections(sections as unknown as AreaSection[]);
  if (area.areaSqFt < 0.01) {
    return reportIssue(
      field,
      scope,
      sections.length > 1 ? 'The subtracted sections leave no area' : 'This area is too small',
    );
  }
  if (area.areaSqFt > MAX_AREA_SQ_FT) {
    return reportIssue(field, scope, richText`Keep the area to ${toQuantity(MAX_AREA_SQ_FT, 'sqFt')} or less`);
  }
  return area;
}
