import { createAreaValue } from '../../src/utils/forms/area';
import type { CalculatorCases } from './calculatorCase';

export const PERFORMANCE_CASES: CalculatorCases = {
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
