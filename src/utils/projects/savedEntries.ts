import type { FormValues } from '../forms/fields';
import type { Project } from '../records/project';
import type { RichText } from '../units/quantity';
import { LABOR_LINE_FORM } from './lineForms';

/** What saving a calculator's result left in a project: a calculation or a labor line. */
export interface SavedEntry {
  project: Project;
  id: string;
  label: string;
  synopsis: RichText;
}

export function findSavedEntry(project: Project | undefined, id: string): SavedEntry | undefined {
  if (!project) {
    return undefined;
  }
  const laborLine = project.laborLines.find(line => line.id === id);
  if (laborLine) {
    return { project, id, label: laborLine.label, synopsis: LABOR_LINE_FORM.describeLine(laborLine).formula };
  }
  const calculation = project.calculations.find(candidate => candidate.id === id);
  return calculation && { project, id, label: calculation.label, synopsis: calculation.synopsis };
}

/** A draft outlives its save, so a later visit can submit the same `values` again. */
export function findEqualCalculation(
  project: Project | undefined,
  calculatorKey: string,
  values: FormValues,
): SavedEntry | undefined {
  const serializedValues = JSON.stringify(values);
  const calculation = project?.calculations.find(
    candidate => candidate.calculatorKey === calculatorKey && JSON.stringify(candidate.values) === serializedValues,
  );
  return calculation && findSavedEntry(project, calculation.id);
}
