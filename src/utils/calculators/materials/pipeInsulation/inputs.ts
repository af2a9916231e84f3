import type { MaterialColor } from '../../../colors';

export interface PipeSize {
  nominalIn: number;
  /** Outside diameters, which are the sleeve bores to ask for. */
  tubingIn: number;
  ironIn: number;
}

/** Not verified. */
export const PIPE_SIZES: PipeSize[] = [
  { nominalIn: 0.5, tubingIn: 0.625, ironIn: 0.875 },
  { nominalIn: 0.75, tubingIn: 0.875, ironIn: 1.125 },
  { nominalIn: 1, tubingIn: 1.125, ironIn: 1.375 },
  { nominalIn: 1.25, tubingIn: 1.375, ironIn: 1.625 },
  { nominalIn: 1.5, tubingIn: 1.625, ironIn: 1.875 },
  { nominalIn: 2, tubingIn: 2.125, ironIn: 2.375 },
];

export interface SleeveWall {
  thicknessIn: number;
  rValue: number;
}

/** Thinnest first. R-2 at ⅜ in has a source; the others are not verified. */
export const SLEEVE_WALLS: SleeveWall[] = [
  { thicknessIn: 0.375, rValue: 2 },
  { thicknessIn: 0.5, rValue: 3 },
  { thicknessIn: 0.75, rValue: 4.5 },
  { thicknessIn: 1, rValue: 6 },
];

export const SLEEVE_MATERIALS = {
  foam: { name: 'Foam', color: 'concrete', lengthFt: 6 },
  rubber: { name: 'Rubber', color: 'roofing', lengthFt: 6 },
  fiberglass: { name: 'Fiberglass', color: 'fiberglass', lengthFt: 3 },
} satisfies Record<string, { name: string; color: MaterialColor; lengthFt: number }>;

export const PIPE_SERVICES = {
  'hot-water': { name: 'Hot water' },
  heating: { name: 'Heating or chilled water' },
  suction: { name: 'Refrigerant suction line' },
  'cold-water': { name: 'Cold water' },
};

/** Between foam and a water heater's flue. */
export const FLUE_CLEARANCE_IN = 6;

export interface PipeRun {
  /** The nominal size in inches, as a choice value. */
  size: string;
  lengthFt: number;
  elbowCount: number;
  teeCount: number;
}

export interface PipeInsulationInputs {
  runs: PipeRun[];
  pipeKind: 'tubing' | 'iron';
  service: keyof typeof PIPE_SERVICES;
  material: keyof typeof SLEEVE_MATERIALS;
  /** In inches, as a choice value. */
  wallThickness: string;
  isNearFlue: boolean;
  /** Overrides from the sleeve's label. */
  rValue?: number;
  sleeveLengthFt?: number;
  wastePct: number;
  tapeRollFt: number;
  tapeTurnCount: number;
}

export function getSleeveWall(wallThickness: string): SleeveWall {
  const wall = SLEEVE_WALLS.find(({ thicknessIn }) => String(thicknessIn) === wallThickness);
  if (!wall) {
    throw new RangeError(`SLEEVE_WALLS has no wall with wallThickness=${wallThickness}`);
  }
  return wall;
}
