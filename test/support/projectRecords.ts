import {
  createSampleCalculation,
  createSampleProject,
  createSampleRecords,
  SAMPLE_DATE,
} from '../../dev/samples/sampleRecords';
import type { Records } from '../../dev/samples/toStorageEntries';
import type { FormCalculator } from '../../src/utils/calculators/calculator';
import { findCalculator } from '../../src/utils/calculators/registry';
import { createAreaValue } from '../../src/utils/forms/area';
import type { FormValues } from '../../src/utils/forms/fields';
import { createProject, type Project } from '../../src/utils/records/project';

export const PRO_RECORD = { entitlement: { noAds: true, pro: true } };

/** The sample records, with `changes` applied to the current job, "maple". */
export function createMapleRecords(changes: Partial<Project> = {}): Records {
  return { ...createSampleRecords(), 'projects/maple': createSampleProject(changes) };
}

/** The two sample projects and an empty third. */
export function createFreeLimitRecords(): Records {
  return { ...createSampleRecords(), 'projects/barn': createProject('barn', 'Hill Road barn', SAMPLE_DATE) };
}

export function createDraftRecords(calculatorKey: string, values: FormValues): Records {
  const { inputVersion } = findCalculator(calculatorKey) as FormCalculator;
  return {
    [`drafts/${calculatorKey}`]: { id: calculatorKey, inputVersion, values, hazardAnswers: {}, projectId: null },
  };
}

/** 500 sq ft ÷ 14.7 sq ft per bag = 34.01, so 35 bags. */
export function createAtticDraftRecords(): Records {
  return createDraftRecords('attic-blown-in', { area: createAreaValue(500) });
}

/** The sample attic of 69 bags, saved with a vermiculite clearance. */
export function createClearedCalculation() {
  const calculation = createSampleCalculation('attic', 'attic-blown-in', { area: createAreaValue(1000) });
  return { ...calculation, hazardAnswers: { vermiculite: 'cleared' as const, knobAndTube: 'no' as const } };
}

export function createCalculations(count: number) {
  const calculation = createSampleCalculation('attic', 'attic-blown-in', { area: createAreaValue(1000) });
  return Array.from({ length: count }, (_, index) => ({ ...calculation, id: `room-${index}`, label: `Room ${index}` }));
}
