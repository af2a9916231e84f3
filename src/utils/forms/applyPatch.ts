import type { Field, FieldValue, FormValues } from './fields';

/** Merges `patch` into `values`, and resets each field that depends on a changed key unless `patch` sets it. */
export function applyPatch(fields: Field[], values: FormValues, patch: FormValues): FormValues {
  const nextValues = { ...values, ...patch };
  const changedKeys = Object.keys(patch).filter(key => patch[key] !== (values[key] ?? findDefaultValue(fields, key)));
  for (const field of fields) {
    if (field.resetsOn?.some(key => changedKeys.includes(key)) && !(field.key in patch)) {
      delete nextValues[field.key];
    }
  }
  return nextValues;
}

/** Returns `nextValues` on top of the job assumptions in `previousValues`. Every other previous value is dropped. */
export function replaceValues(fields: Field[], previousValues: FormValues, nextValues: FormValues): FormValues {
  const assumptionKeys = fields.filter(field => field.isJobAssumption).map(field => field.key);
  const assumptions = Object.entries(previousValues).filter(([key]) => assumptionKeys.includes(key));
  return applyPatch(fields, Object.fromEntries(assumptions), nextValues);
}

function findDefaultValue(fields: Field[], key: string): FieldValue | undefined {
  const field = fields.find(candidate => candidate.key === key);
  return field && 'defaultValue' in field ? field.defaultValue : undefined;
}
