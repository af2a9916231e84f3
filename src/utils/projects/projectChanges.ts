import { getStoppingHazards, revokeClearances } from '../calculators/hazardAnswers';
import { MAX_CALCULATIONS_PER_PROJECT, MAX_LIST_ROWS, MAX_NAME_LENGTH } from '../limits';
import { createProject, type Project } from '../records/project';
import type { SavedCalculation } from '../records/savedCalculation';
import { addCalculationToList, removeCalculationFromList } from './shoppingList';

export const CALCULATION_LIMIT_MESSAGE = `A project holds up to ${MAX_CALCULATIONS_PER_PROJECT} calculations. Delete one, or use another project.`;
export const LINE_LIMIT_MESSAGE = `A project holds up to ${MAX_LIST_ROWS} of these lines. Delete one, or use another project.`;

/** Replaces the item with the same id, else inserts `item` at `index`. */
export function upsertById<Item extends { id: string }>(items: Item[], item: Item, index = items.length): Item[] {
  return items.some(({ id }) => id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items.slice(0, index), item, ...items.slice(index)];
}

export function removeById<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter(item => item.id !== id);
}

/** Returns `name`, or `name` with the lowest numeric suffix that is not in `existingNames`. */
export function createUniqueName(name: string, existingNames: string[]): string {
  let uniqueName = name;
  for (let number = 2; existingNames.includes(uniqueName); number += 1) {
    uniqueName = appendSuffix(name, ` ${number}`);
  }
  return uniqueName;
}

function appendSuffix(name: string, suffix: string): string {
  return name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}

/** Includes the blocked calculations, last. */
export function listAllCalculations({ calculations, blockedCalculations = [] }: Project): SavedCalculation[] {
  return [...calculations, ...blockedCalculations];
}

export function canAddCalculation(project: Project): boolean {
  return listAllCalculations(project).length < MAX_CALCULATIONS_PER_PROJECT;
}

export function isBlocked({ hazardAnswers }: SavedCalculation): boolean {
  return getStoppingHazards(hazardAnswers).length > 0;
}

export function isOnShoppingList({ shoppingItems }: Project, calculationId: string): boolean {
  return shoppingItems.some(({ quantities }) => calculationId in quantities);
}

/** Adds or replaces `calculation`. If it is already on the shopping list, its quantities there are replaced. */
export function putCalculation(
  project: Project,
  calculation: SavedCalculation,
  { shouldAddToList = false, index }: { shouldAddToList?: boolean; index?: number } = {},
): Partial<Project> {
  const { calculations, blockedCalculations = [], shoppingItems } = project;
  if (isBlocked(calculation)) {
    return { blockedCalculations: upsertById(blockedCalculations, calculation) };
  }
  return {
    calculations: upsertById(calculations, calculation, index),
    blockedCalculations: removeById(blockedCalculations, calculation.id),
    shoppingItems:
      shouldAddToList || isOnShoppingList(project, calculation.id)
        ? addCalculationToList(shoppingItems, calculation.id, calculation.lineItems)
        : shoppingItems,
  };
}

export function removeCalculation(project: Project, calculationId: string): Partial<Project> {
  return {
    calculations: removeById(project.calculations, calculationId),
    blockedCalculations: removeById(project.blockedCalculations ?? [], calculationId),
    shoppingItems: removeCalculationFromList(project.shoppingItems, calculationId),
  };
}

/** Reverses `removeCalculation`, with the position and the check marks that `previous` had. */
export function restoreCalculation(
  project: Project,
  previous: Project,
  calculation: SavedCalculation,
): Partial<Project> {
  const removedItems = previous.shoppingItems.filter(
    ({ productKey, quantities }) =>
      calculation.id in quantities && !project.shoppingItems.some(item => item.productKey === productKey),
  );
  return putCalculation({ ...project, shoppingItems: [...project.shoppingItems, ...removedItems] }, calculation, {
    shouldAddToList: isOnShoppingList(previous, calculation.id),
    index: previous.calculations.indexOf(calculation),
  });
}

/** The copy of a calculation with a cleared hazard is blocked until it is cleared again. */
export function duplicateCalculation(
  project: Project,
  calculation: SavedCalculation,
  id: string,
  now: Date,
): SavedCalculation {
  const labels = listAllCalculations(project).map(({ label }) => label);
  return {
    ...revokeCalculationClearances(calculation),
    id,
    label: createUniqueName(appendSuffix(calculation.label, ' copy'), labels),
    createdAt: now.toISOString(),
  };
}

/** Copies the estimate as a new draft. Quote number, date and sent total, installation record, actual cost and check marks are reset. */
export function duplicateProject(project: Project, id: string, now: Date): Project {
  const copies = listAllCalculations(project).map(revokeCalculationClearances);
  const blockedCalculations = copies.filter(isBlocked);
  const { customerName, jobAddress, notes, markupPct, laborLines, customLines, quote, shoppingItems } = project;
  return {
    ...createProject(id, appendSuffix(project.name, ' copy'), now),
    customerName,
    jobAddress,
    notes,
    markupPct,
    laborLines,
    customLines,
    calculations: copies.filter(copy => !isBlocked(copy)),
    blockedCalculations,
    shoppingItems: blockedCalculations
      .reduce((items, calculation) => removeCalculationFromList(items, calculation.id), shoppingItems)
      .map(item => ({ ...item, isChecked: false })),
    quote: {
      ...quote,
      number: '',
      issuedOn: null,
      sentTotalCents: undefined,
      sentLayout: undefined,
      installation: undefined,
    },
  };
}

function revokeCalculationClearances(calculation: SavedCalculation): SavedCalculation {
  return { ...calculation, hazardAnswers: revokeClearances(calculation.hazardAnswers) };
}
