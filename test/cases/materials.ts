import { createAreaValue } from '../../src/utils/forms/area';
import type { CalculatorCases } from './calculatorCase';

function createRectangle(lengthFt: number, widthFt: number) {
  return [{ lengthFt, widthFt }];
}

export const MATERIALS_CASES: CalculatorCases = {
  'spray-foam': {
    createValues: scale => ({ area: createRectangle(40 * scale, 8), foamType: 'closed-cell', thicknessIn: 3 }),
    extremes: {
      deep: {
        area: createAreaValue(999_999),
        location: 'attic',
        framingSize: '2x8',
        spacing: '24',
        foamType: 'closed-cell',
        sizing: 'target',
        roofTargetR: 120,
        foamSupply: 'drums',
        covering: 'coating',
      },
      shallow: { area: createAreaValue(4), location: 'floor', framingSize: 'i-16', thicknessIn: 0.25 },
      short: { area: createAreaValue(750), framingSize: '2x4', sizing: 'target' },
      foundation: { area: createAreaValue(750), location: 'basement', foamType: 'closed-cell', thicknessIn: 2 },
    },
  },
  'rigid-foam': {
    createValues: scale => ({ area: createRectangle(30 * scale, 9), boardType: 'polyiso', boardThickness: '1.5' }),
    extremes: {
      large: { area: createRectangle(999, 999), boardType: 'polyiso', boardThickness: '4', layerCount: '3' },
      small: { area: createRectangle(1, 2), boardType: 'eps', boardThickness: '0.5', location: 'basement' },
      'narrow-sheet': { area: createRectangle(70, 9), sheetSize: '2x8', layerCount: '2' },
      layered: { area: createAreaValue(200), layerCount: '2' },
    },
  },
  'mineral-wool': {
    createValues: scale => ({
      area: createRectangle(40 * scale, 8),
      openings: [{ widthFt: 3, heightFt: 4, count: 2 }],
    }),
    extremes: {
      deep: { area: createAreaValue(999_999), location: 'attic', framingSize: 'i-16', spacing: '24' },
      acoustic: { area: createAreaValue(4), location: 'floor', framingSize: '2x12', purpose: 'acoustic' },
    },
  },
  'radiant-barrier': {
    createValues: scale => ({ area: createRectangle(40 * scale, 25), zone: '2A' }),
    extremes: {
      steep: { area: createAreaValue(999_999), pitch: 24, gableCount: 12, zone: '7' },
      flat: { area: createRectangle(6, 4), pitch: 1, gableCount: 0 },
    },
  },
  'vapor-barrier': {
    createValues: scale => ({ area: createRectangle(48 * scale, 20), zone: '6A' }),
    extremes: {
      refused: { area: createAreaValue(900), zone: '2A', retarder: 'polyethylene' },
      foam: { area: createAreaValue(999_999), zone: '8', continuousR: 60, studSize: '2x4' },
      basement: { area: createAreaValue(900), zone: '5A', assembly: 'basement' },
      ceiling: { area: createAreaValue(900), zone: '7', assembly: 'ceiling' },
      floor: { area: createAreaValue(4), zone: '7', assembly: 'floor' },
      roof: { area: createAreaValue(900), zone: '6B', assembly: 'unvented-roof' },
      ground: { area: createAreaValue(900), assembly: 'ground' },
    },
  },
  'attic-ventilation': {
    createValues: scale => ({ area: createRectangle(30 * scale, 20) }),
    extremes: {
      large: { area: createAreaValue(999_999), exhaustType: 'box', intakeType: 'strip', hasVaporRetarder: true },
      wide: { area: createRectangle(50, 40) },
      strip: { area: createRectangle(70, 24), intakeType: 'strip' },
      existing: { area: createRectangle(6, 4), existingExhaustSqIn: 50, existingIntakeSqIn: 900 },
    },
  },
  'duct-insulation': {
    createValues: scale => ({
      runs: [
        { diameterIn: 8, lengthFt: 40 * scale },
        { shape: 'rectangular', widthIn: 16, heightIn: 8, lengthFt: 20 * scale },
      ],
    }),
    extremes: {
      flat: { runs: [{ shape: 'rectangular', widthIn: 60, heightIn: 2, lengthFt: 1000 }], wrapThickness: '1.5' },
      small: { runs: [{ diameterIn: 2, lengthFt: 1 }], location: 'inside' },
    },
  },
  'pipe-insulation': {
    createValues: scale => ({
      runs: [
        { size: '0.75', lengthFt: 40 * scale, elbowCount: 4, teeCount: 2 },
        { size: '0.5', lengthFt: 25 * scale, elbowCount: 3 },
      ],
    }),
    extremes: {
      sizes: {
        runs: ['0.5', '0.75', '1', '1.25', '1.5', '2'].map(size => ({ size, lengthFt: 1000, elbowCount: 999 })),
        pipeKind: 'iron',
        material: 'rubber',
        wallThickness: '1',
      },
      thin: { runs: [{ size: '0.5', lengthFt: 1 }], material: 'fiberglass', wallThickness: '0.375' },
    },
  },
  soundproofing: {
    createValues: scale => ({ area: createRectangle(16 * scale, 8), assembly: 'clips', boxCount: 2 }),
    extremes: {
      double: { area: createAreaValue(999_999), assembly: 'double-stud', spacing: '24', isBetweenDwellings: true },
      staggered: { area: createRectangle(2, 2), assembly: 'staggered', isBetweenDwellings: true },
      damped: { area: createRectangle(16, 8), assembly: 'damped', drywallThickness: '0.625' },
    },
  },
  'air-sealing': {
    createValues: scale => ({ area: createRectangle(40 * scale, 25), lightCount: 6, flueCount: 1, hatchCount: 1 }),
    extremes: {
      everything: {
        area: createAreaValue(999_999),
        lightCount: 999,
        ventCount: 999,
        chaseCount: 99,
        flueCount: 9,
        hatchCount: 9,
        sealsHouse: true,
        windowCount: 999,
        doorCount: 99,
        outletCount: 999,
        baseboardFt: 1000,
        rimJoistFt: 1000,
      },
      outlets: { sealsAttic: false, sealsHouse: true, outletCount: 3 },
    },
  },
};
