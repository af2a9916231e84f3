import { z } from 'zod';
import { HAZARD_ANSWERS } from '../calculators/hazardAnswers';
import type { FormValues } from '../forms/fields';

const MAX_NESTING_DEPTH = 4;

function isFormValues(value: unknown, depth = 0): boolean {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return (
    isObject && depth <= MAX_NESTING_DEPTH && Object.values(value).every(fieldValue => isFieldValue(fieldValue, depth))
  );
}

function isFieldValue(value: unknown, depth: number): boolean {
  if (Array.isArray(value)) {
    return value.every(row => isFormValues(row, depth + 1));
  }
  if (typeof value === 'object' && value !== null) {
    const { text, unitSystem } = value as Record<string, unknown>;
    return typeof text === 'string' && (unitSystem === 'us' || unitSystem === 'metric');
  }
  return value === null || typeof value === 'string' || typeof value === 'boolean' || Number.isFinite(value);
}

/** A predicate instead of a recursive union: zod's unions dominate the load time of a large store. */
export const formValuesSchema = z.custom<FormValues>(value => isFormValues(value));

const hazardAnswerSchema = z.enum(HAZARD_ANSWERS).optional();
export const hazardAnswersSchema = z.object({ vermiculite: hazardAnswerSchema, knobAndTube: hazardAnswerSchema });
