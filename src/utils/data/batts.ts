export const BATT_MATERIALS = ['fiberglass', 'mineral-wool'] as const;
export type BattMaterial = (typeof BATT_MATERIALS)[number];

export const BATT_MATERIAL_NAMES: Record<BattMaterial, string> = {
  fiberglass: 'Fiberglass',
  'mineral-wool': 'Mineral wool',
};

/** For the load on a ceiling. Not verified. */
export const BATT_DENSITIES_LB_PER_CU_FT: Record<BattMaterial, number> = { fiberglass: 0.75, 'mineral-wool': 2 };

export type BattFacing = 'kraft' | 'unfaced';

export interface BattPackage {
  widthIn: number;
  areaSqFt: number;
}

export interface Batt {
  id: string;
  material: BattMaterial;
  /** Without the R-value: "high-density fiberglass batts". */
  name: string;
  rValue: number;
  thicknessIn: number;
  facing: BattFacing;
  unit: 'bag' | 'roll';
  /** Packages for framing at 16 and 24 in on center. */
  narrow: BattPackage;
  wide: BattPackage;
  /** [cavity depth in inches, R-value] from CertainTeed's compression chart. */
  compressionChart?: [number, number][];
}

type BattRow = [
  id: string,
  rValue: number,
  thicknessIn: number,
  narrowWidthIn: number,
  narrowSqFt: number,
  wideWidthIn: number,
  wideSqFt: number,
];

const R19_COMPRESSION_CHART: [number, number][] = [
  [3.5, 14],
  [5.5, 18],
];

const COMPRESSION_CHARTS: Record<string, [number, number][]> = {
  'fiberglass-r19': R19_COMPRESSION_CHART,
  'fiberglass-r19-roll': R19_COMPRESSION_CHART,
  'fiberglass-r21': [[3.5, 15]],
  'fiberglass-r30c': [
    [5.5, 22],
    [7.25, 27],
  ],
  'fiberglass-r30': [
    [5.5, 21],
    [7.25, 26],
    [9.25, 29],
  ],
  'fiberglass-r38c': [
    [7.25, 30],
    [9.25, 36],
  ],
  'fiberglass-r38': [
    [7.25, 28],
    [9.25, 33],
    [11.25, 37],
  ],
};

function createBatts(material: BattMaterial, name: string, rows: BattRow[]): Batt[] {
  return rows.map(([id, rValue, thicknessIn, narrowWidthIn, narrowSqFt, wideWidthIn, wideSqFt]) => ({
    id,
    material,
    name,
    rValue,
    thicknessIn,
    facing: material === 'fiberglass' ? 'kraft' : 'unfaced',
    unit: 'bag',
    narrow: { widthIn: narrowWidthIn, areaSqFt: narrowSqFt },
    wide: { widthIn: wideWidthIn, areaSqFt: wideSqFt },
    compressionChart: COMPRESSION_CHARTS[id],
  }));
}

/** Owens Corning fact sheet of 05/2026, and ROCKWOOL Comfortbatt. Ordered by R, then thickness. */
export const BATTS: Batt[] = [
  ...createBatts('fiberglass', 'fiberglass batts', [
    ['fiberglass-r11', 11, 3.5, 15, 125.94, 23, 193.1],
    ['fiberglass-r13', 13, 3.5, 15, 125.94, 23, 148.54],
    ['fiberglass-r15', 15, 3.5, 15, 67.81, 23, 103.98],
    ['fiberglass-r19', 19, 6.25, 15, 77.5, 23, 118.83],
    ['fiberglass-r21', 21, 5.5, 15, 67.81, 23, 89.13],
    ['fiberglass-r30', 30, 9.5, 16, 58.67, 24, 88],
    ['fiberglass-r38', 38, 12, 16, 42.67, 24, 64],
    ['fiberglass-r49', 49, 14, 16, 32, 24, 48],
  ]),
  ...createBatts('fiberglass', 'high-density fiberglass batts', [
    ['fiberglass-r30c', 30, 8.25, 15.5, 56.83, 23.75, 79.17],
    ['fiberglass-r38c', 38, 10.25, 15.5, 41.33, 23.75, 63.33],
  ]),
  ...createBatts('mineral-wool', 'mineral wool batts', [
    ['mineral-wool-r15', 15, 3.5, 15.25, 59.7, 23, 60.1],
    ['mineral-wool-r23', 23, 5.5, 15.25, 39.8, 23, 37.5],
    ['mineral-wool-r30', 30, 7.25, 15.25, 29.9, 23, 30],
    ['mineral-wool-r38', 38, 9.5, 15.25, 19.9, 23, 22.5],
  ]),
].sort((first, second) => first.rValue - second.rValue || first.thicknessIn - second.thicknessIn);

/** The fact sheet's unfaced R-30 bag. The other unfaced bags are taken to match the faced ones, which is not verified. */
const UNFACED_R30_PACKAGES = { narrow: { widthIn: 16, areaSqFt: 53.33 }, wide: { widthIn: 24, areaSqFt: 80 } };

function removeFacing(batt: Batt): Batt {
  return {
    ...batt,
    ...(batt.id === 'fiberglass-r30' && UNFACED_R30_PACKAGES),
    id: `${batt.id}-unfaced`,
    name: `unfaced ${batt.name}`,
    facing: 'unfaced',
  };
}

/** BATTS without facing, in the same order. Mineral wool never has one. */
export const UNFACED_BATTS: Batt[] = BATTS.map(batt => (batt.facing === 'kraft' ? removeFacing(batt) : batt));

/** Unfaced attic rolls, ordered by R. The R-25 roll is not verified, and the R-19 is sized as the faced roll. */
export const ATTIC_ROLLS: Batt[] = createBatts('fiberglass', 'unfaced fiberglass roll', [
  ['fiberglass-r19-roll', 19, 6.25, 15, 48.96, 23, 75.07],
  ['fiberglass-r25-roll', 25, 8, 15, 22.5, 23, 34.5],
  ['fiberglass-r30-roll', 30, 9, 15, 31.25, 23, 47.92],
]).map(roll => ({
  ...roll,
  facing: 'unfaced',
  unit: 'roll',
}));
