import { dependencies } from '../../../package.json';
import LICENSES from './licenses.json';

test('every dependency has a license entry; dev/generateLicenses.js regenerates them', () => {
  const listedNames = LICENSES.map(({ name }) => name);
  expect(Object.keys(dependencies).filter(name => !listedNames.includes(name))).toEqual([]);
});
