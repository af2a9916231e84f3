export const FIXTURE_CLEARANCE_IN = 3;

export interface Flue {
  name: string;
  clearanceIn: number;
}

/** Clearance to insulation. The listing label governs where it is larger. */
export const FLUES = {
  'b-vent': { name: 'Type B gas vent', clearanceIn: 3 },
  chimney: { name: 'Masonry or listed metal chimney', clearanceIn: 3 },
  'single-wall-gas': { name: 'Single-wall gas pipe', clearanceIn: 6 },
  'type-l': { name: 'Type L oil vent', clearanceIn: 9 },
  unknown: { name: 'Single-wall wood or oil, or unknown', clearanceIn: 18 },
} satisfies Record<string, Flue>;

export type FlueType = keyof typeof FLUES;
