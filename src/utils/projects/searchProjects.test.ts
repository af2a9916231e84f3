import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { searchProjects } from './searchProjects';

const PROJECT = createSampleProject({
  name: 'Attic',
  customerName: 'José O’Neil',
  jobAddress: '4 Elm St',
  notes: 'Dog',
});

test.each(['ATTIC', 'jose', "o'neil", 'elm attic', 'dog', ' '])('%j matches', query => {
  expect(searchProjects([PROJECT], query)).toEqual([PROJECT]);
});

test('every word must match', () => {
  expect(searchProjects([PROJECT], 'attic oak')).toEqual([]);
});
