import { dependencies } from '../../../package.json';
import LICENSES from './licenses.json';

test('every dependency has a license entry; npm run build:licenses regenerates them', () => {
  const listedNames = LICENSES.map(({ name }) => name);
  expect(Object.keys(dependencies).filter(name => !listedNames.includes(name))).toEqual([]);
});
