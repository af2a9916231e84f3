import type { PayloadAction } from '@reduxjs/toolkit';

export type Collection<Item> = Record<string, Item>;

/** Case reducer: adds a record, or replaces the one with the same id. */
export function putRecord<Item extends { id: string }>(
  collection: Collection<Item>,
  { payload }: PayloadAction<Item>,
): void {
  collection[payload.id] = payload;
}

/** Case reducer: deletes the record whose id is the payload. */
export function deleteRecord<Item>(collection: Collection<Item>, { payload }: PayloadAction<string>): void {
  delete collection[payload];
}
