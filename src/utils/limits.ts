/** Past a limit the app refuses at once, says why and changes nothing. */
export const MAX_LENGTH_FT = 1_000;
export const MAX_AREA_SQ_FT = 1_000_000;
export const MAX_PRICE_DOLLARS = 1_000_000;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_CALCULATIONS_PER_PROJECT = 200;
export const MAX_LIST_ROWS = 100;
export const MAX_CSV_BYTES = 5 * 1024 * 1024;
export const MAX_CSV_ROWS = 20_000;
export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;
export const MAX_LOGO_PIXELS = 600;
export const FREE_PROJECT_LIMIT = 3;
