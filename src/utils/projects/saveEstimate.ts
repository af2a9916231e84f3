import type { FormCalculator } from '../calculators/calculator';
import type { CalculationContext } from '../calculators/context';
import { evaluateCalculator } from '../calculators/evaluateCalculator';
import type { HazardAnswers } from '../calculators/hazardAnswers';
import type { FormValues } from '../forms/fields';
import type { Project } from '../records/project';
import { listAllCalculations, putCalculation, upsertById } from './projectChanges';
import { createSavedCalculation, restoreContext } from './savedCalculations';

export interface EstimateToSave {
  /** The id of an existing calculation or labor line replaces it. */
  id: string;
  label: string;
  now: Date;
  calculator: FormCalculator;
  values: FormValues;
  hazardAnswers: HazardAnswers;
  context: CalculationContext;
  shouldAddToList: boolean;
}

/**
 * Returns the changes that store a calculator's result in `project`: a labor line for a labor estimate,
 * else a calculation. A replaced calculation keeps its prices, and its answer to each hazard that
 * `hazardAnswers` omits.
 */
export function saveEstimate(project: Project, request: EstimateToSave): Partial<Project> {
  const { id, label, calculator, values, shouldAddToList } = request;
  const previous = listAllCalculations(project).find(calculation => calculation.id === id);
  const context = previous
    ? { ...request.context, prices: restoreContext(previous, request.context).prices }
    : request.context;
  const evaluation = evaluateCalculator(calculator, values, context, {
    ...previous?.hazardAnswers,
    ...request.hazardAnswers,
  });
  const estimate = evaluation.result;
  if (estimate.kind !== 'estimate') {
    throw new Error(`Cannot save a result with kind=${estimate.kind} from calculator=${calculator.key}`);
  }
  if (estimate.labor) {
    return { laborLines: upsertById(project.laborLines, { id, label, ...estimate.labor }) };
  }
  const now = previous ? new Date(previous.createdAt) : request.now;
  const calculation = createSavedCalculation({ id, label, now, calculator, values, evaluation, estimate, context });
  return putCalculation(project, calculation, { shouldAddToList });
}
