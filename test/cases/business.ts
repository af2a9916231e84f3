import { createAreaValue } from '../../src/utils/forms/area';
import type { CalculatorCases } from './calculatorCase';

const createUnlistedRow = (name: string, quantity: number) => ({ itemId: 'unlisted', name, quantity });

export const BUSINESS_CASES: CalculatorCases = {
  removal: {
    createValues: scale => ({ area: [{ lengthFt: 40 * scale, widthFt: 25 }], existingDepths: [{ depthIn: 6 }] }),
    extremes: {
      large: {
        area: createAreaValue(12_000),
        existingType: 'cellulose',
        existingDepths: [{ depthIn: 14 }],
        method: 'hand',
      },
      small: { area: createAreaValue(20), existingType: 'fiberglass-batts', existingDepths: [{ depthIn: 1 }] },
    },
  },
  'tax-credit': {
    createValues: scale => ({ materialDollars: 2400 * scale, serviceDate: '2025-10-15' }),
    extremes: {
      ended: { materialDollars: 5000, serviceDate: '2026-01-01', isOwner: false },
      prorated: {
        materialDollars: 999_999,
        serviceDate: '2023-01-01',
        subsidyDollars: 500,
        claimedDollars: 600,
        businessUsePct: 35,
      },
    },
  },
  labor: {
    createValues: scale => ({ area: [{ lengthFt: 40 * scale, widthFt: 25 }], sqFtRateDollars: 0.5, access: '1.25' }),
    extremes: {
      large: { basis: 'hour', hours: 9999, hourRateDollars: 950, access: '1.5' },
      small: { basis: 'bag', bagCount: 1, bagRateDollars: 4 },
    },
  },
  'material-cost': {
    createValues: scale => ({
      rows: [createUnlistedRow('Foil tape', Math.ceil(4 * scale)), createUnlistedRow('Staples', 2)],
    }),
    extremes: {
      long: {
        rows: [createUnlistedRow('Fire-rated expanding foam sealant, gun grade, 24 oz, case of twelve', 9999.5)],
      },
    },
  },
  'markup-margin': {
    createValues: scale => ({ costDollars: 1850 * scale }),
    extremes: {
      large: { costDollars: 999_999, solveFrom: 'margin', marginPct: 95 },
      loss: { costDollars: 500, solveFrom: 'price', priceDollars: 420 },
    },
  },
};
