import { z } from 'zod';
import type { MaterialColor } from '../colors';
import { MAX_LIST_ROWS, MAX_NAME_LENGTH } from '../limits';

const chartRowSchema = z.object({
  rValue: z.number().positive(),
  sqFtPerBag: z.number().positive(),
  /** The label's depths. The generic materials have none and use R per inch. */
  installedDepthIn: z.number().positive().optional(),
  settledDepthIn: z.number().positive().optional(),
});

export const looseFillMaterialSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  fiber: z.enum(['cellulose', 'fiberglass', 'mineral-wool']),
  source: z.enum(['generic', 'branded', 'user']),
  /** The edition of a branded chart. */
  edition: z.string().optional(),
  bagWeightLb: z.number().positive(),
  rPerInch: z.number().positive(),
  /** The share of the installed depth that is lost. */
  settlingPct: z.number().min(0).max(50),
  /** Ordered by R-value. */
  chart: z.array(chartRowSchema).min(1).max(MAX_LIST_ROWS),
});

export type ChartRow = z.infer<typeof chartRowSchema>;
export type LooseFillMaterial = z.infer<typeof looseFillMaterialSchema>;
export type Fiber = LooseFillMaterial['fiber'];

export const FIBER_COLORS: Record<Fiber, MaterialColor> = {
  cellulose: 'cellulose',
  fiberglass: 'fiberglass',
  'mineral-wool': 'mineralWool',
};

const STANDARD_R_VALUES = [13, 19, 22, 26, 30, 38, 44, 49, 60];

function createGenericChart(sqFtPerBagValues: number[]): ChartRow[] {
  return sqFtPerBagValues.map((sqFtPerBag, index) => ({ rValue: STANDARD_R_VALUES[index] as number, sqFtPerBag }));
}

function createLabelChart(
  rows: [rValue: number, sqFtPerBag: number, installedDepthIn: number, settledDepthIn?: number][],
): ChartRow[] {
  return rows.map(([rValue, sqFtPerBag, installedDepthIn, settledDepthIn = installedDepthIn]) => ({
    rValue,
    sqFtPerBag,
    installedDepthIn,
    settledDepthIn,
  }));
}

/** The generic cellulose and fiberglass charts are medians of six makers' charts; see docs/methods.md. */
export const BUNDLED_MATERIALS: LooseFillMaterial[] = [
  {
    id: 'cellulose',
    name: 'Cellulose',
    fiber: 'cellulose',
    source: 'generic',
    bagWeightLb: 25,
    rPerInch: 3.5,
    settlingPct: 10,
    chart: createGenericChart([68.2, 44.8, 38.3, 31.3, 26.3, 19.6, 16.5, 14.7, 11.7]),
  },
  {
    id: 'fiberglass',
    name: 'Fiberglass',
    fiber: 'fiberglass',
    source: 'generic',
    bagWeightLb: 27.5,
    rPerInch: 2.8,
    settlingPct: 0,
    chart: createGenericChart([160.3, 108.6, 93, 77.7, 66.5, 51.6, 43.7, 38.7, 30.6]),
  },
  {
    id: 'mineral-wool',
    name: 'Mineral wool',
    fiber: 'mineral-wool',
    source: 'generic',
    bagWeightLb: 30,
    rPerInch: 3,
    settlingPct: 0,
    chart: createGenericChart([48.8, 33.4, 28.8, 24.4, 21.1, 16.7, 14.4, 12.9, 10.5]),
  },
  {
    id: 'sanctuary',
    name: 'Greenfiber Sanctuary',
    fiber: 'cellulose',
    source: 'branded',
    edition: 'Rev K, 05/2026',
    bagWeightLb: 25,
    rPerInch: 3.68,
    settlingPct: 7,
    chart: createLabelChart([
      [13, 65.8, 3.9, 3.6],
      [19, 44.2, 5.7, 5.3],
      [22, 38, 6.6, 6.1],
      [30, 25.9, 8.9, 8.3],
      [38, 19, 11.2, 10.4],
      [44, 15.7, 12.9, 12],
      [49, 14.1, 14.3, 13.3],
      [60, 11.6, 17.3, 16.1],
    ]),
  },
  {
    id: 'ins515ld',
    name: 'Greenfiber INS515LD',
    fiber: 'cellulose',
    source: 'branded',
    edition: '03/2015',
    bagWeightLb: 30,
    rPerInch: 3.67,
    settlingPct: 10,
    chart: createLabelChart([
      [13, 84.9, 4.01, 3.61],
      [19, 55.2, 5.88, 5.29],
      [22, 46.6, 6.8, 6.12],
      [26, 38.4, 8.02, 7.22],
      [30, 32.4, 9.22, 8.3],
      [38, 24.4, 11.6, 10.44],
      [44, 20.4, 13.36, 12.03],
      [49, 17.9, 14.82, 13.34],
      [60, 13.8, 17.99, 16.19],
    ]),
  },
  {
    id: 'atticat',
    name: 'Owens Corning AttiCat',
    fiber: 'fiberglass',
    source: 'branded',
    edition: '05/2026',
    bagWeightLb: 27.5,
    rPerInch: 2.88,
    settlingPct: 0,
    chart: createLabelChart([
      [13, 169.8, 5],
      [19, 110.7, 7],
      [22, 94.8, 8],
      [26, 79.3, 9.5],
      [30, 68.5, 10.75],
      [38, 52.6, 13.5],
      [44, 44.6, 15.5],
      [49, 39.9, 17],
      [60, 31.8, 20.5],
    ]),
  },
  {
    id: 'l77',
    name: 'Owens Corning L77',
    fiber: 'fiberglass',
    source: 'branded',
    edition: '05/2026',
    bagWeightLb: 32,
    rPerInch: 2.93,
    settlingPct: 0,
    chart: createLabelChart([
      [13, 184.6, 4.75],
      [19, 125, 7],
      [22, 106.3, 8],
      [26, 89.6, 9.25],
      [30, 77, 10.5],
      [38, 59.9, 13.25],
      [44, 50.7, 15],
      [49, 45, 16.75],
      [60, 35.8, 20],
    ]),
  },
  {
    id: 'jet-stream-ultra',
    name: 'Knauf Jet Stream Ultra',
    fiber: 'fiberglass',
    source: 'branded',
    edition: '05/2025',
    bagWeightLb: 32,
    rPerInch: 2.99,
    settlingPct: 0,
    chart: createLabelChart([
      [13, 175.3, 4.75],
      [19, 119.3, 6.75],
      [22, 102.2, 7.75],
      [26, 85, 9.125],
      [30, 73.3, 10.375],
      [38, 56.2, 13],
      [44, 47.8, 14.875],
      [49, 42.5, 16.375],
      [60, 33.6, 19.75],
    ]),
  },
];

export type WeightRange = [rValue: number, minLbPerSqFt: number, maxLbPerSqFt: number];

/** The spread of real makers' charts. Mineral wool has one known chart, widened by 15% each way. */
export const REAL_WEIGHT_RANGES: Record<Fiber, WeightRange[]> = {
  cellulose: [
    [13, 0.29, 0.52],
    [19, 0.48, 0.76],
    [22, 0.57, 0.87],
    [26, 0.7, 1.03],
    [30, 0.83, 1.19],
    [38, 1.08, 1.51],
    [44, 1.28, 1.83],
    [49, 1.44, 2.13],
    [60, 1.79, 2.74],
  ],
  fiberglass: [
    [13, 0.16, 0.18],
    [19, 0.24, 0.27],
    [22, 0.28, 0.31],
    [26, 0.34, 0.38],
    [30, 0.4, 0.44],
    [38, 0.52, 0.57],
    [44, 0.62, 0.67],
    [49, 0.69, 0.75],
    [60, 0.86, 0.95],
  ],
  'mineral-wool': [
    [13, 0.52, 0.7],
    [30, 1.21, 1.63],
    [60, 2.43, 3.29],
  ],
};
