export type BattMaterial = 'fiberglass' | 'mineral-wool';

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

const COMPRESSION_CHARTS: Record<string, [number, number][]> = {
  'fiberglass-r19': [
    [3.5, 14],
    [5.5, 18],
  ],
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
