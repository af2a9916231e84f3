/** Compares two values of plain data by content. Functions compare by reference. */
export function hasEqualContent(first: unknown, second: unknown): boolean {
  return first === second || (typeof first === 'object' && JSON.stringify(first) === JSON.stringify(second));
}
