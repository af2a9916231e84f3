import { createSampleProject } from '../../../dev/samples/sampleRecords';
import { savedCalculationSchema } from './savedCalculation';

test.each([
  [null],
  [[null]],
  [[{ label: 'Area', value: 'None' }]],
  [[{ label: 'Area', value: { value: null, unit: 'sqFt' }, formula: '' }]],
])('steps of %j are invalid', steps => {
  const [calculation] = createSampleProject().calculations;
  expect(savedCalculationSchema.safeParse({ ...calculation, steps }).success).toBe(false);
});
