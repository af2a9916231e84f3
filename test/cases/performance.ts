import { createAreaValue } from '../../src/utils/forms/area';
import type { FormValues } from '../../src/utils/forms/fields';
import type { CalculatorCases } from './calculatorCase';

export const WALL_LAYERS: FormValues[] = [
  { materialId: 'vinyl-siding' },
  { materialId: 'xps' },
  { materialId: 'osb' },
  { materialId: 'fiberglass-batt', stockId: 'fiberglass-r13' },
  { materialId: 'drywall' },
];

export const CAPE_HOUSE: FormValues = {
  mode: 'house',
  lengthFt: 34,
  widthFt: 26,
  stories: '1.5',
  atticR: 11,
  zone: '5A',
};

const PRICE_ROWS: FormValues[] = [
  { materialId: 'cellulose', priceDollars: 14.98 },
  { materialId: 'fiberglass', priceDollars: 52 },
  { materialId: 'fiberglass-batts', productKey: 'batt/fiberglass-r38/24', priceDollars: 89 },
  { materialId: 'xps', productKey: 'board/xps/2', priceDollars: 48 },
];

export const PERFORMANCE_CASES: CalculatorCases = {
  'r-value-stack': {
    createValues: scale => ({ layers: [{ rValue: scale }, ...WALL_LAYERS], hasFraming: true }),
    extremes: {
      typed: { layers: [{ rValue: 13 }, { rValue: 5 }] },
      attic: {
        layers: [{ materialId: 'blown-cellulose', depthIn: 48 }, { materialId: 'drywall' }],
        hasFraming: true,
        use: 'ceiling',
        framingDepthIn: 5.5,
      },
      many: { layers: [...WALL_LAYERS, ...WALL_LAYERS, ...WALL_LAYERS] },
    },
  },
  'heat-loss': {
    createValues: scale => ({
      zone: '5A',
      surfaces: [
        { area: createAreaValue(1000 * scale), insulationR: 19 },
        { surfaceType: 'wood-wall', area: [{ lengthFt: 40 * scale, widthFt: 24 }] },
        { surfaceType: 'floor', area: createAreaValue(1000 * scale), outsideF: 55 },
        { surfaceType: 'double-pane', area: createAreaValue(150 * scale) },
      ],
    }),
    extremes: {
      house: CAPE_HOUSE,
      tower: { ...CAPE_HOUSE, stories: '3', widthFt: 14, foundation: 'slab' },
      ranch: { ...CAPE_HOUSE, stories: '1', widthFt: 60, foundation: 'crawl' },
      many: {
        zone: '8',
        surfaces: Array.from({ length: 14 }, (_, index) => ({
          name: 'The long north wall of the addition behind the garage',
          area: createAreaValue(999_999 / 3 ** index),
          rValue: 0.5,
        })),
      },
    },
  },
  'cost-per-r': {
    createValues: scale => ({ area: createAreaValue(1000 * scale), priceRows: PRICE_ROWS }),
    extremes: {
      limited: {
        area: createAreaValue(999_999),
        maxDepthIn: 9,
        priceRows: [...PRICE_ROWS, { materialId: 'closed-cell', priceDollars: 899 }],
      },
      unpriced: { area: createAreaValue(1000), maxDepthIn: 9 },
      single: { area: createAreaValue(4), priceRows: PRICE_ROWS.slice(0, 1) },
    },
  },
  'existing-r': {
    createValues: scale => ({
      area: [{ lengthFt: 40 * scale, widthFt: 25 }],
      existingType: 'loose-fiberglass',
      existingDepths: [{ depthIn: 7 }, { depthIn: 9 }],
      gapPct: 2,
      hatchType: 'hatch',
      zone: '5A',
    }),
    extremes: {
      deep: {
        area: createAreaValue(999_999),
        existingType: 'cellulose',
        existingDepths: [{ depthIn: 48 }],
        zone: '1A',
      },
      bare: { area: createAreaValue(10), existingType: 'none' },
    },
  },
  'savings-payback': {
    createValues: scale => ({
      area: createAreaValue(1000 * scale),
      beforeR: 11,
      afterR: 49,
      costDollars: 900 * scale,
      zone: '5A',
    }),
    extremes: {
      quick: {
        area: createAreaValue(999_999),
        beforeR: 0,
        afterR: 60,
        costDollars: 1_000_000,
        rebateDollars: 500,
        zone: '8',
        fuelType: 'heat-pump',
        hasCooling: true,
      },
      slow: { area: createAreaValue(100), beforeR: 49, afterR: 60, costDollars: 2000, zone: '1A' },
      none: { area: createAreaValue(1000), beforeR: 38, afterR: 19, costDollars: 900, zone: '5A' },
      'no-cost': { area: createAreaValue(1000), beforeR: 11, afterR: 49, zone: '5A' },
    },
  },
};
