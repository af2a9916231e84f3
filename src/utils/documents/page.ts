/** US Letter, in points. */
export const PAGE_WIDTH_PT = 612;
export const PAGE_HEIGHT_PT = 792;
export const PAGE_MARGIN_PT = 45;
