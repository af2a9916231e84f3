import type { Field, FormValues } from './fields';

/** Merges `patch` into `values`, and resets each field that depends on a changed key unless `patch` sets it. */
export function applyPatch(fields: Field[], values: FormValues, patch: FormValues): FormValues {
  const nextValues = { ...values, ...patch };
  for (const field of fields) {
    const hasChangedDependency = field.resetsOn?.some(key => key in patch && patch[key] !== values[key]);
    if (hasChangedDependency && !(field.key in patch)) {
      delete nextValues[field.key];
    }
  }
  return nextValues;
}
