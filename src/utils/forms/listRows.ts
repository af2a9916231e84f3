import type { FieldView } from './describeFields';
import type { ParsedInputs } from './fields';
import { parseNumberField } from './parseNumberField';

export function moveRow<Row>(rows: Row[], fromIndex: number, toIndex: number): Row[] {
  const movedRows = [...rows];
  movedRows.splice(toIndex, 0, ...movedRows.splice(fromIndex, 1));
  return movedRows;
}

/** Returns the index at which a dragged row lands. It passes a neighbor once it has covered half of that row's height. */
export function getDropIndex(rowHeights: number[], fromIndex: number, translationY: number): number {
  const direction = Math.sign(translationY);
  let remainingDistance = Math.abs(translationY);
  let dropIndex = fromIndex;
  let neighborHeight = rowHeights[dropIndex + direction];
  while (neighborHeight !== undefined && remainingDistance > neighborHeight / 2) {
    remainingDistance -= neighborHeight;
    dropIndex += direction;
    neighborHeight = rowHeights[dropIndex + direction];
  }
  return dropIndex;
}

/** Returns the values in effect of a row's visible fields. An area has only its `areaSqFt`. */
export function readRowInputs(views: FieldView[]): ParsedInputs {
  return Object.fromEntries(views.map(view => [view.field.key, readInput(view)]));
}

export function hasRowError(views: FieldView[]): boolean {
  return views.some(({ error, rows = [] }) => error !== undefined || rows.some(hasRowError));
}

function readInput({ field, value, areaSqFt }: FieldView): unknown {
  if (field.kind === 'number') {
    const parsed = parseNumberField(field, value);
    return parsed.ok ? parsed.value : undefined;
  }
  if (field.kind === 'area') {
    return areaSqFt === undefined ? undefined : { areaSqFt };
  }
  return value;
}
