import type { Hazard } from '../data/hazards';
import type { Field, FieldIssue, FormValues, ParsedInputs } from '../forms/fields';
import { parseForm } from '../forms/parseForm';
import type { FormCalculator } from './calculator';
import type { CalculationContext } from './context';
import type { Estimate, Suggestion } from './estimate';
import { addImpliedHazards, getHazardNotices, getStoppingHazards, type HazardAnswers } from './hazardAnswers';

/** Holds no quantities. */
export interface HardStop {
  kind: 'hard-stop';
  hazards: Hazard[];
}

export interface Incomplete {
  kind: 'incomplete';
  /** The first invalid field, else the first empty one. */
  issue: FieldIssue;
  fix?: Suggestion;
}

export type CalculatorResult = Estimate | HardStop | Incomplete;

export interface Evaluation {
  inputs: ParsedInputs;
  issues: FieldIssue[];
  /** The user's answers together with the hazards that the inputs imply. */
  hazardAnswers: HazardAnswers;
  result: CalculatorResult;
}

/** Parses the form, applies the hard stop and calculates. */
export function evaluateCalculator(
  calculator: FormCalculator,
  values: FormValues,
  context: CalculationContext,
  answers: HazardAnswers = {},
): Evaluation {
  const { inputs, issues } = parseForm(calculator.fields, values, context);
  const hazardAnswers = addImpliedHazards(answers, calculator.getImpliedHazards?.(inputs) ?? []);
  const hazards = getStoppingHazards(hazardAnswers);
  if (hazards.length > 0) {
    return { inputs, issues, hazardAnswers, result: { kind: 'hard-stop', hazards } };
  }
  const firstIssue = issues.find(issue => !issue.isEmpty) ?? issues[0];
  if (firstIssue) {
    return { inputs, issues, hazardAnswers, result: { kind: 'incomplete', issue: firstIssue } };
  }

  const outcome = calculator.calculate(inputs, context);
  if (outcome.kind === 'input-error') {
    const { path, message, fix, isEmpty } = outcome;
    const label = findField(calculator.fields, path)?.label ?? calculator.title;
    const issue = { path, label, message, isEmpty };
    return { inputs, issues: [issue], hazardAnswers, result: { kind: 'incomplete', issue, fix } };
  }
  const result: Estimate = {
    ...outcome,
    lineItems: outcome.lineItems.filter(lineItem => lineItem.quantity > 0),
    notices: [...getHazardNotices(hazardAnswers), ...outcome.notices],
  };
  return { inputs, issues, hazardAnswers, result };
}

/** Returns the field at `path`, or the list or area that contains it. */
function findField(fields: Field[], path: string): Field | undefined {
  const [key, , ...rowPath] = path.split('.');
  const field = fields.find(candidate => candidate.key === key);
  return (field?.kind === 'list' && findField(field.fields, rowPath.join('.'))) || field;
}
