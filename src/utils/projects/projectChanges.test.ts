import { createSampleProject, SAMPLE_DATE } from '../../../dev/samples/sampleRecords';
import { createClearedCalculation } from '../../../test/support/projectRecords';
import { MAX_NAME_LENGTH } from '../limits';
import { projectSchema, type Project } from '../records/project';
import { DEFAULT_QUOTE_OPTIONS } from '../records/quoteOptions';
import {
  createUniqueName,
  duplicateCalculation,
  duplicateProject,
  putCalculation,
  removeCalculation,
  restoreCalculation,
} from './projectChanges';
import { addAllCalculationsToList } from './shoppingList';

function createPurchasedProject(changes: Partial<Project> = {}): Project {
  const project = createSampleProject(changes);
  return { ...project, shoppingItems: addAllCalculationsToList(project).map(item => ({ ...item, isChecked: true })) };
}

test('a unique name takes the lowest free number', () => {
  expect(createUniqueName('Attic', ['Attic', 'Attic 2', 'Attic 4'])).toBe('Attic 3');
});

describe('deleting a calculation', () => {
  test('removes its shopping items', () => {
    expect(removeCalculation(createPurchasedProject(), 'attic').shoppingItems).toEqual([]);
  });

  test('is reversed with its check marks', () => {
    const previous = createPurchasedProject();
    const project = { ...previous, ...removeCalculation(previous, 'attic') };
    expect(restoreCalculation(project, previous, previous.calculations[0]!)).toMatchObject({
      calculations: previous.calculations,
      shoppingItems: previous.shoppingItems,
    });
  });
});

describe('duplicating a calculation', () => {
  test('drops a "no" answer and keeps a "not sure"', () => {
    const original = {
      ...createClearedCalculation(),
      hazardAnswers: { vermiculite: 'no', knobAndTube: 'unsure' } as const,
    };
    const copy = duplicateCalculation(createSampleProject(), original, 'copy', SAMPLE_DATE);
    expect(copy.hazardAnswers).toEqual({ knobAndTube: 'unsure' });
  });

  test('blocks the copy of a cleared one', () => {
    const project = createSampleProject({ calculations: [createClearedCalculation()] });
    const copy = duplicateCalculation(project, project.calculations[0]!, 'copy', SAMPLE_DATE);
    expect(putCalculation(project, copy)).toEqual({ blockedCalculations: [copy] });
  });
});

describe('duplicating a project', () => {
  test('starts a draft without the first job’s quote number, date and actual cost', () => {
    const quote = { ...DEFAULT_QUOTE_OPTIONS, number: '1001', issuedOn: '2027-01-02', taxPct: 6 };
    const project = createSampleProject({ status: 'done', actualCostCents: 100, quote });
    expect(duplicateProject(project, 'copy', SAMPLE_DATE)).toMatchObject({
      name: 'Maple Street attic copy',
      status: 'draft',
      actualCostCents: null,
      quote: { number: '', issuedOn: null, taxPct: 6 },
    });
  });

  test('unchecks the shopping list', () => {
    const { shoppingItems } = duplicateProject(createPurchasedProject(), 'copy', SAMPLE_DATE);
    expect(shoppingItems.map(({ isChecked }) => isChecked)).toEqual([false, false]);
  });

  test('blocks a cleared calculation and takes it off the shopping list', () => {
    const project = createPurchasedProject({ calculations: [createClearedCalculation()] });
    expect(duplicateProject(project, 'copy', SAMPLE_DATE)).toMatchObject({
      calculations: [],
      blockedCalculations: [{ hazardAnswers: { vermiculite: 'yes' } }],
      shoppingItems: [],
    });
  });

  test('keeps the longest name within the limit', () => {
    const project = createSampleProject({ name: 'x'.repeat(MAX_NAME_LENGTH) });
    expect(projectSchema.safeParse(duplicateProject(project, 'copy', SAMPLE_DATE)).success).toBe(true);
  });
});
