import type { UnknownAction } from '@reduxjs/toolkit';
import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { createLink, createPrice } from '../../../test/support/createPrice';
import type { Project } from '../../utils/records/project';
import { deletePrice, savePrice } from './pricesSlice';
import { restoreProject, updateProject } from './projectsSlice';
import { mergeRecords, reduceRootState, type RootState } from './rootReducer';

const CELLULOSE = createPrice('cellulose', { priceDollars: 20, links: [createLink('loose-fill/cellulose/25')] });

function createUnpricedProject(changes: Partial<Project> = {}): Project {
  const project = createSampleProject(changes);
  project.calculations[0].lineItems.forEach(line => (line.unitPriceDollars = null));
  return project;
}

function reduceActions(...actions: UnknownAction[]) {
  return actions.reduce<RootState>(reduceRootState, reduceRootState(undefined, { type: 'initialize' }));
}

const getLinePrices = (state: RootState) =>
  state.projects.maple.calculations[0].lineItems.map(line => line.unitPriceDollars);

describe('a draft’s unpriced lines', () => {
  test('take a saved price', () => {
    expect(getLinePrices(reduceActions(restoreProject(createUnpricedProject()), savePrice(CELLULOSE)))).toEqual([
      20,
      null,
    ]);
  });

  test('take a price from a restored backup', () => {
    const state = reduceActions(
      restoreProject(createUnpricedProject()),
      mergeRecords({ prices: { cellulose: CELLULOSE } }),
    );
    expect(getLinePrices(state)).toEqual([20, null]);
  });

  test('take an existing price when the project returns to draft', () => {
    const state = reduceActions(
      restoreProject(createUnpricedProject({ status: 'quoted' })),
      savePrice(CELLULOSE),
      updateProject({ id: 'maple', changes: { status: 'draft' }, updatedAt: '2027-01-11T00:00:00.000Z' }),
    );
    expect(getLinePrices(state)).toEqual([20, null]);
  });
});

test.each([
  ['a quoted project with unpriced lines', createUnpricedProject({ status: 'quoted' })],
  ['a draft with saved prices', createSampleProject()],
])('a new price keeps the reference of %s', (_description, project) => {
  const state = reduceActions(restoreProject(project));
  expect(reduceRootState(state, savePrice(CELLULOSE)).projects).toBe(state.projects);
});

test('deleting a price leaves the saved lines priced', () => {
  const state = reduceActions(restoreProject(createUnpricedProject()), savePrice(CELLULOSE), deletePrice('cellulose'));
  expect(state.prices).toEqual({});
  expect(getLinePrices(state)).toEqual([20, null]);
});

test('linking a product removes its link from the previous item', () => {
  const { prices } = reduceActions(
    savePrice(createPrice('old', { links: [createLink('tape'), createLink('baffle')] })),
    savePrice(createPrice('new', { links: [createLink('tape')] })),
  );
  expect(prices.old.links).toEqual([createLink('baffle')]);
});

test('saving a price keeps the references of the other items', () => {
  const state = reduceActions(savePrice(CELLULOSE));
  const nextState = reduceRootState(state, savePrice(createPrice('tape', { links: [createLink('tape')] })));
  expect(nextState.prices.cellulose).toBe(state.prices.cellulose);
});
