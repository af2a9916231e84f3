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

function findDefaultValue(fields: Field[], key: string): FieldValue | undefined {
  const field = fields.find(candidate => candidate.key === key);
  return field && 'defaultValue' in field ? field.defaultValue : undefined;
}
