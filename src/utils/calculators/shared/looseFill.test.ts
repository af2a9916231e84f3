import { BUNDLED_MATERIALS } from '../../data/looseFillMaterials';
import { isRealisticWeight } from './looseFill';

test.each(BUNDLED_MATERIALS)(
  'every row of $name is within the weight range of real products',
  ({ fiber, chart, bagWeightLb }) => {
    expect(
      chart.filter(({ rValue, sqFtPerBag }) => !isRealisticWeight(fiber, rValue, bagWeightLb / sqFtPerBag)),
    ).toEqual([]);
  },
);
