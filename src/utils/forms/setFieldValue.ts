import { applyPatch } from './applyPatch';
import { getSectionFields } from './area';
import type { Field, FieldValue, FormValues } from './fields';
import { getRows } from './parseForm';

/** Returns `values` with the field at `path` ("key" or "key.rowIndex.key") set. Untouched rows keep their references. */
export function setFieldValue(fields: Field[], values: FormValues, path: string, value: FieldValue): FormValues {
  const [key = '', rowIndex, ...rowPath] = path.split('.');
  const field = fields.find(candidate => candidate.key === key);
  if (rowIndex === undefined || (field?.kind !== 'list' && field?.kind !== 'area')) {
    return applyPatch(fields, values, { [key]: value });
  }
  const rowFields = field.kind === 'list' ? field.fields : getSectionFields(field);
  const rows = getRows(field, values[key]).map((row, index) =>
    index === Number(rowIndex) ? setFieldValue(rowFields, row, rowPath.join('.'), value) : row,
  );
  return applyPatch(fields, values, { [key]: rows });
}
