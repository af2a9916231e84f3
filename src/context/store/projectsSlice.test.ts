import { SAMPLE_DATE } from '../../../dev/samples/sampleRecords';
import { createProject } from '../../utils/records/project';
import { applyEntitlementReport } from './entitlementSlice';
import { selectProject, selectProjectsByRecency } from './projectSelectors';
import { addProject, restoreProject, updateProject } from './projectsSlice';
import { reduceRootState } from './rootReducer';

function createState(projectIds: string[], hasPro: boolean) {
  return projectIds
    .map(id => addProject({ project: createProject(id, id, SAMPLE_DATE), hasPro }))
    .reduce(
      reduceRootState,
      reduceRootState(undefined, applyEntitlementReport({ noAds: false, pro: hasPro, revokedSkus: [] })),
    );
}

test('the reducer refuses a fourth free project', () => {
  expect(Object.keys(createState(['a', 'b', 'c', 'd'], false).projects)).toEqual(['a', 'b', 'c']);
});

test('Pro has no project limit', () => {
  expect(Object.keys(createState(['a', 'b', 'c', 'd'], true).projects)).toHaveLength(4);
});

test('restoring a project ignores the free limit', () => {
  const state = reduceRootState(
    createState(['a', 'b', 'c'], false),
    restoreProject(createProject('d', 'd', SAMPLE_DATE)),
  );
  expect(Object.keys(state.projects)).toHaveLength(4);
});

test('losing Pro keeps every project', () => {
  const state = reduceRootState(
    createState(['a', 'b', 'c', 'd'], true),
    applyEntitlementReport({ noAds: false, pro: false, revokedSkus: ['pro'] }),
  );
  expect(selectProjectsByRecency(state)).toHaveLength(4);
});

test('the last changed project is listed first', () => {
  const action = updateProject({ id: 'b', changes: { markupPct: 5 }, updatedAt: '2027-02-01T00:00:00.000Z' });
  expect(selectProjectsByRecency(reduceRootState(createState(['a', 'b'], false), action))[0]?.id).toBe('b');
});

test('an inherited object key is not a project', () => {
  expect(selectProject(createState([], false), 'constructor')).toBeUndefined();
});
