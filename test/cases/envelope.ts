import { createAreaValue } from '../../src/utils/forms/area';
import type { CalculatorCases } from './calculatorCase';

const WINDOW = { widthFt: 3, heightFt: 4, count: 1 };
const DOOR = { widthFt: 3, heightFt: 80 / 12, count: 1 };

const createWalls = (lengthFt: number, heightFt = 8) => [{ lengthFt, widthFt: heightFt }];

export const ENVELOPE_CASES: CalculatorCases = {
  'attic-batts': {
    createValues: scale => ({ area: [{ lengthFt: 40 * scale, widthFt: 25 }] }),
    extremes: {
      deep: {
        area: createAreaValue(999_999),
        targetR: 120,
        material: 'fiberglass-rolls',
        existingType: 'cellulose',
        existingDepths: [{ depthIn: 8 }],
        framingSize: '2x4',
        eaveLengthFt: 900,
        flues: [{}],
      },
      shallow: { area: createAreaValue(4), targetR: 11, framingSize: '2x12', spacingIn: 12, material: 'mineral-wool' },
      'top-up': {
        area: createAreaValue(1200),
        existingType: 'cellulose',
        existingDepths: [{ depthIn: 3 }],
        framingSize: '2x8',
        spacingIn: 16,
      },
    },
  },
  'wall-batts': {
    createValues: scale => ({ area: createWalls(48 * scale), openings: [{ ...WINDOW, count: 3 }, DOOR] }),
    extremes: {
      tall: {
        area: createWalls(1000, 30),
        openings: [{ widthFt: 16, heightFt: 14, count: 9 }],
        spacingIn: 19.2,
        targetR: 13,
        continuousTargetR: 5,
      },
      narrow: {
        area: createWalls(2.5, 9),
        framingSize: '2x4',
        spacingIn: 6,
        material: 'mineral-wool',
        boardType: 'xps',
      },
    },
  },
  'floor-batts': {
    createValues: scale => ({ area: [{ lengthFt: 40 * scale, widthFt: 25 }] }),
    extremes: {
      deep: {
        area: createAreaValue(999_999),
        framingSize: 'i-16',
        spacingIn: 24,
        targetR: 19,
        boardType: 'polyiso',
        boardThickness: '4',
      },
      shallow: { area: createAreaValue(4), framingSize: '2x6', spacingIn: 12, targetR: 38, spaceBelow: 'garage' },
    },
  },
  'crawl-encapsulation': {
    createValues: scale => ({
      area: [{ lengthFt: 40 * scale, widthFt: 25 }],
      wallHeightFt: 3,
      pierCount: 6,
      ventCount: 4,
    }),
    extremes: {
      tall: {
        area: createAreaValue(250_000),
        perimeterFt: 2400,
        wallHeightFt: 12,
        turnUpIn: 96,
        boardThickness: '0.5',
        pierCount: 400,
      },
      low: { area: [{ lengthFt: 6, widthFt: 4 }], wallHeightFt: 1, termiteGapIn: 6, boardThickness: '4' },
    },
  },
  'basement-walls': {
    createValues: scale => ({ area: createWalls(48 * scale), openings: [{ widthFt: 3, heightFt: 2, count: 2 }] }),
    extremes: {
      thick: {
        area: createAreaValue(99_999),
        boardType: 'polyiso',
        boardThickness: '4',
        framingSize: '2x6',
        spacingIn: 24,
        material: 'mineral-wool',
      },
      unframed: { area: createWalls(4, 3), hasFramedWall: false, boardThickness: '1' },
    },
  },
  'rim-joist': {
    createValues: scale => ({ perimeterFt: 136 * scale, parallelLengthFt: 56 * scale }),
    extremes: {
      deep: {
        perimeterFt: 9999,
        framingSize: 'i-16',
        spacingIn: 24,
        targetR: 45,
        boardType: 'eps',
        boardThickness: '4',
      },
      shallow: { perimeterFt: 3, framingSize: '2x6', spacingIn: 6, targetR: 0, boardThickness: '0.5' },
      'narrow-sheet': { perimeterFt: 136, sheetSize: '2x8' },
      sprayed: { perimeterFt: 136, parallelLengthFt: 56, method: 'closed-cell' },
    },
  },
  'dense-pack': {
    createValues: scale => ({ area: createWalls(48 * scale), openings: [{ ...WINDOW, count: 3 }, DOOR] }),
    extremes: {
      tall: {
        area: createWalls(1000, 18),
        openings: [{ ...WINDOW, count: 60 }],
        method: 'two-hole',
        blockingRowCount: 1,
        storyCount: 2,
        targetR: 20,
      },
      narrow: { area: createWalls(3, 4), fiber: 'fiberglass', densityLbPerCuFt: 1.2, spacingIn: 24 },
    },
  },
  'garage-bonus-room': {
    createValues: scale => ({
      area: createWalls(48 * scale, 9),
      openings: [WINDOW],
      ceilingArea: [{ lengthFt: 24 * scale, widthFt: 22 }],
      doubleDoorCount: 1,
    }),
    extremes: {
      'story-and-a-half': {
        area: createWalls(68, 9),
        floorIncluded: true,
        floorArea: [{ lengthFt: 24, widthFt: 24 }],
        kneeWallIncluded: true,
        kneeWallLengthFt: 48,
        kneeWallHeightFt: 4,
        slopeIncluded: true,
        roomLengthFt: 24,
        slopeLengthFt: 5.5,
        slopeTargetR: 49,
        ceilingArea: [{ lengthFt: 24, widthFt: 7 }],
        singleDoorCount: 2,
      },
      'heavy-ceiling': {
        wallIncluded: false,
        ceilingArea: [{ lengthFt: 24, widthFt: 22 }],
        ceilingFraming: '2x10',
        material: 'mineral-wool',
        spacing: '24',
      },
      'doors-only': { wallIncluded: false, ceilingIncluded: false, singleDoorCount: 1 },
    },
  },
};
