import { createAreaValue } from '../../src/utils/forms/area';
import type { CalculatorCases } from './calculatorCase';

export const CORE_CASES: CalculatorCases = {
  'attic-blown-in': {
    createValues: scale => ({ area: [{ lengthFt: 40 * scale, widthFt: 25 }] }),
    extremes: {
      deep: {
        area: createAreaValue(999_999),
        targetR: 110,
        existingType: 'fiberglass-batts',
        existingDepths: [{ depthIn: 16 }],
        joistSize: '2x12',
        spacing: '16',
        eaveLengthFt: 900,
        lightCount: 99,
        hatchCount: 2,
        flues: [{}],
      },
      shallow: {
        area: createAreaValue(4),
        targetR: 3,
        existingType: 'cellulose',
        existingDepths: [{ depthIn: 0.5 }],
        joistSize: '2x4',
      },
      inverse: { area: createAreaValue(1000), hasBags: true, bagsOnHand: 40 },
    },
  },
  'cathedral-ceiling': {
    createValues: scale => ({ ridgeLengthFt: 20 * scale, slopeLengthFt: 12 }),
    extremes: {
      deep: {
        ridgeLengthFt: 200,
        slopeLengthFt: 40,
        rafterSize: 'i-16',
        furringIn: 12,
        material: 'dense-pack',
        boardType: 'polyiso',
        boardThickness: '4',
        spacing: '24',
      },
      shallow: { ridgeLengthFt: 4, slopeLengthFt: 3, rafterSize: '2x4', targetR: 19 },
    },
  },
};
