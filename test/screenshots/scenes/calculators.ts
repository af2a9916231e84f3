import { createDraftRecord, showResult } from '../../browser/support/actions';
import { CALCULATOR_CASES } from '../../cases';
import type { Scene } from '../scene';

/** Every form calculator: empty, at full length with typical inputs, and its result at each extreme. */
export const scenes: Scene[] = Object.entries(CALCULATOR_CASES).flatMap(([key, { createValues, extremes }]) => {
  const path = `calculator/${key}`;
  return [
    { name: `${key}-empty`, path },
    { name: `${key}-typical`, path, records: createDraftRecord(key, createValues(1)), isFullLength: true },
    ...Object.entries({ result: createValues(1), ...extremes }).map(([name, values]) => ({
      name: `${key}-${name}`,
      path,
      records: createDraftRecord(key, values),
      prepare: showResult,
    })),
  ];
});
