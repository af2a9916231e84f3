/** [nominal R of the insulation, R of the whole assembly with framing and air films]. */
export type AssemblyRating = [insulationR: number, assemblyR: number];

export interface Assembly {
  name: string;
  /** Names a surface in a ranking. */
  surfaceName: string;
  /** The R of the assembly with no insulation. */
  bareR: number;
  /** Ordered by insulation. Empty for masonry, whose insulation is continuous and adds in full. */
  ratings: AssemblyRating[];
}

function createWall(name: string, bareR: number, ratings: AssemblyRating[] = []): Assembly {
  return { name, surfaceName: 'Wall', bareR, ratings };
}

function rateWall(r11: number, r13: number, r19: number, r21: number): AssemblyRating[] {
  return [
    [11, r11],
    [13, r13],
    [19, r19],
    [21, r21],
  ];
}

/**
 * Home Energy Score effective R-value tables. Insulated stucco and brick veneer are the vinyl wall shifted by the
 * difference in bare R. The knee wall (parallel path, 23% framing) and poured concrete are derived from layer values.
 */
export const ASSEMBLIES = {
  attic: {
    name: 'Attic floor',
    surfaceName: 'Attic floor',
    bareR: 2.2,
    ratings: [
      [11, 10.9],
      [13, 12.2],
      [19, 19.2],
      [21, 21.3],
      [30, 30.3],
      [38, 38.5],
      [49, 50],
      [60, 58.8],
    ],
  },
  roof: {
    name: 'Sloped ceiling',
    surfaceName: 'Sloped ceiling',
    bareR: 3.7,
    ratings: [
      [11, 13.9],
      [13, 15.4],
      [19, 21.3],
      [21, 22.7],
      [30, 31.3],
    ],
  },
  'vinyl-wall': createWall('Wall, vinyl siding', 4.3, rateWall(11.2, 12, 16.4, 17.2)),
  'wood-wall': createWall('Wall, wood siding', 5, rateWall(11.9, 12.8, 17.2, 18.2)),
  'stucco-wall': createWall('Wall, stucco', 3.6, rateWall(10.5, 11.3, 15.7, 16.5)),
  'veneer-wall': createWall('Wall, brick veneer', 5.1, rateWall(12, 12.8, 17.2, 18)),
  'brick-wall': createWall('Wall, solid brick', 3.3),
  'block-wall': createWall('Wall, concrete block', 4.4),
  'knee-wall': { ...createWall('Knee wall', 1.8, rateWall(10.3, 11.2, 15.3, 16.6)), surfaceName: 'Knee wall' },
  floor: {
    name: 'Framed floor',
    surfaceName: 'Floor',
    bareR: 5.9,
    ratings: [
      [11, 15.6],
      [13, 17.2],
      [19, 22.2],
      [21, 23.8],
      [30, 31.3],
      [38, 37],
    ],
  },
  foundation: {
    name: 'Concrete foundation wall',
    surfaceName: 'Foundation wall',
    bareR: 1.5,
    ratings: [],
  },
} satisfies Record<string, Assembly>;

export type AssemblyType = keyof typeof ASSEMBLIES;
export const ASSEMBLY_TYPES = Object.keys(ASSEMBLIES) as AssemblyType[];

/** Whole-unit R, frame included. Not verified. */
export const OPENINGS = {
  'double-pane': { name: 'Windows, double pane', surfaceName: 'Windows', rValue: 1.8 },
  'single-pane': { name: 'Windows, single pane', surfaceName: 'Windows', rValue: 1.05 },
  'low-e': { name: 'Windows, low-e', surfaceName: 'Windows', rValue: 3.1 },
  'wood-door': { name: 'Door, solid wood', surfaceName: 'Door', rValue: 2 },
  'insulated-door': { name: 'Door, insulated', surfaceName: 'Door', rValue: 5 },
};
