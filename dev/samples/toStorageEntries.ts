/** Records by storage key: "settings", "projects/<id>". */
export type Records = Record<string, object>;

/** Encodes records as the storage engine stores them. */
export function toStorageEntries(records: Records): Record<string, string> {
  return Object.fromEntries(Object.entries(records).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]));
}
