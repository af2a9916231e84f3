export type UnitSystem = 'us' | 'metric';

export interface UnitNotation {
  prefix?: string;
  suffix?: string;
  /** Replaces `suffix` when the value is exactly 1. */
  singularSuffix?: string;
  minDecimals?: number;
  maxDecimals: number;
  /** Formats as empty text: a conversion factor that is 1 in this unit system. */
  isOmitted?: boolean;
}

export interface UnitDefinition {
  us: UnitNotation;
  /** metric value = US value × `factor` + `offset`. Absent when both systems use the same unit. */
  metric?: UnitNotation & { factor: number; offset?: number };
}

export const METERS_PER_FT = 0.3048;
const MM_PER_IN = 25.4;
export const SQ_M_PER_SQ_FT = METERS_PER_FT ** 2;
export const RSI_PER_R = 0.1761101838;
const CU_M_PER_CU_FT = METERS_PER_FT ** 3;
const LITERS_PER_BOARD_FT = SQ_M_PER_SQ_FT * MM_PER_IN;
const KG_PER_LB = 0.45359237;

function defineUnit(
  suffix: string,
  maxDecimals: number,
  metricSuffix: string,
  metricDecimals: number,
  factor: number,
): UnitDefinition {
  return { us: { suffix, maxDecimals }, metric: { suffix: metricSuffix, maxDecimals: metricDecimals, factor } };
}

function defineCountUnit(singularSuffix: string, suffix = `${singularSuffix}s`): UnitDefinition {
  return { us: { suffix, singularSuffix, maxDecimals: 2 } };
}

const MILLIMETERS = { suffix: 'mm', maxDecimals: 0, factor: MM_PER_IN };

/** What a store sells. */
export const PACKAGE_UNITS = {
  each: defineCountUnit('each', 'each'),
  bag: defineCountUnit('bag'),
  roll: defineCountUnit('roll'),
  sheet: defineCountUnit('sheet'),
  box: defineCountUnit('box', 'boxes'),
  pack: defineCountUnit('pack'),
  kit: defineCountUnit('kit'),
  set: defineCountUnit('set'),
  can: defineCountUnit('can'),
  tube: defineCountUnit('tube'),
  pail: defineCountUnit('pail'),
  piece: defineCountUnit('piece'),
};

/** Unit names are part of the storage format: add freely, but rename only with a migration. */
export const UNITS = {
  ...PACKAGE_UNITS,
  number: { us: { maxDecimals: 3 } },
  /** An irrational multiplier, with enough decimals that the product can be checked by hand. */
  factor: { us: { maxDecimals: 5 } },
  percent: { us: { suffix: '%', maxDecimals: 2 } },
  /** Sales tax rates have three decimals: 8.875%. */
  taxPercent: { us: { suffix: '%', maxDecimals: 3 } },
  dollars: { us: { prefix: '$', minDecimals: 2, maxDecimals: 2 } },
  wholeDollars: { us: { prefix: '$', maxDecimals: 0 } },
  unitDollars: { us: { prefix: '$', minDecimals: 2, maxDecimals: 4 } },
  dollarsPerSqFt: {
    us: { prefix: '$', suffix: 'per sq ft', minDecimals: 2, maxDecimals: 4 },
    metric: { prefix: '$', suffix: 'per m²', minDecimals: 2, maxDecimals: 4, factor: 1 / SQ_M_PER_SQ_FT },
  },
  dollarsPerSqFtPerR: {
    us: { prefix: '$', suffix: 'per sq ft per R', minDecimals: 3, maxDecimals: 4 },
    metric: {
      prefix: '$',
      suffix: 'per m² per RSI',
      minDecimals: 2,
      maxDecimals: 2,
      factor: 1 / SQ_M_PER_SQ_FT / RSI_PER_R,
    },
  },
  hour: defineCountUnit('hour'),
  year: { us: { suffix: 'years', singularSuffix: 'year', maxDecimals: 1 } },
  bay: defineCountUnit('bay'),
  hole: defineCountUnit('hole'),
  /** Roof rise per 12 of run. */
  pitch: { us: { suffix: 'in 12', maxDecimals: 2 } },
  boardFt: { us: { suffix: 'board ft', maxDecimals: 1 } },
  /** Follows area × thickness, with the value 1. Sq ft × in is board feet already; m² × mm is liters. */
  boardFtDivisor: {
    us: { maxDecimals: 0, isOmitted: true },
    metric: { prefix: ' ÷ ', suffix: 'L per board ft', maxDecimals: 2, factor: LITERS_PER_BOARD_FT },
  },
  /** Follows area × depth, with the value 12: inches per foot, or millimeters per meter. */
  depthDivisor: {
    us: { prefix: ' ÷ ', suffix: 'in per ft', maxDecimals: 0 },
    metric: { prefix: ' ÷ ', suffix: 'mm per m', maxDecimals: 0, factor: 1000 / 12 },
  },
  /** Follows heat flow × hours, with the value 1. BTU/h × h is BTU already; W × h is Wh. */
  kilowattHourDivisor: {
    us: { maxDecimals: 0, isOmitted: true },
    metric: { prefix: ' ÷ ', suffix: 'Wh per kWh', maxDecimals: 0, factor: 1000 },
  },
  /** Follows an amount of electricity in BTU, which metric mode shows in kWh already. */
  btuPerKilowattHourDivisor: {
    us: { prefix: ' ÷ ', suffix: 'BTU per kWh', maxDecimals: 0 },
    metric: { maxDecimals: 0, isOmitted: true, factor: 1 },
  },
  /** In metric, whole feet and inches show exactly, so that a count of bays or pieces can be checked by hand. */
  ft: defineUnit('ft', 2, 'm', 4, METERS_PER_FT),
  in: defineUnit('in', 3, 'mm', 1, MM_PER_IN),
  /** A length in a summary or a diagram, which no arithmetic depends on. */
  overviewFt: defineUnit('ft', 2, 'm', 2, METERS_PER_FT),
  /** Inches written as a ruler reading: "14.0 in". */
  depthIn: { us: { suffix: 'in', minDecimals: 1, maxDecimals: 3 }, metric: MILLIMETERS },
  /** Inches written as a lumber size where the value is in eighths: "8¼ in". */
  fractionIn: { us: { suffix: 'in', maxDecimals: 3 }, metric: MILLIMETERS },
  sqFt: defineUnit('sq ft', 2, 'm²', 2, SQ_M_PER_SQ_FT),
  sqIn: defineUnit('sq in', 1, 'cm²', 0, 6.4516),
  sqInPerFt: defineUnit('sq in per ft', 1, 'cm² per m', 0, 6.4516 / METERS_PER_FT),
  sqInPerSqFt: defineUnit('sq in per sq ft', 0, 'cm² per m²', 0, 6.4516 / SQ_M_PER_SQ_FT),
  cuFt: defineUnit('cu ft', 1, 'm³', 3, CU_M_PER_CU_FT),
  cuYd: defineUnit('cu yd', 1, 'm³', 2, 27 * CU_M_PER_CU_FT),
  lb: defineUnit('lb', 2, 'kg', 1, KG_PER_LB),
  lbPerSqFt: defineUnit('lb per sq ft', 2, 'kg/m²', 1, KG_PER_LB / SQ_M_PER_SQ_FT),
  lbPerCuFt: defineUnit('lb per cu ft', 2, 'kg/m³', 1, KG_PER_LB / CU_M_PER_CU_FT),
  sqFtPerBag: defineUnit('sq ft/bag', 2, 'm²/bag', 3, SQ_M_PER_SQ_FT),
  sqFtPerHour: defineUnit('sq ft/h', 0, 'm²/h', 1, SQ_M_PER_SQ_FT),
  bagsPerThousandSqFt: defineUnit('per 1,000 sq ft', 1, 'per 100 m²', 1, 0.1 / SQ_M_PER_SQ_FT),
  r: { us: { prefix: 'R-', maxDecimals: 2 }, metric: { prefix: 'RSI ', maxDecimals: 2, factor: RSI_PER_R } },
  rPerIn: defineUnit('R per in', 2, 'RSI per mm', 4, RSI_PER_R / MM_PER_IN),
  u: {
    us: { prefix: 'U ', minDecimals: 3, maxDecimals: 3 },
    metric: { prefix: 'U ', suffix: 'W/m²K', minDecimals: 3, maxDecimals: 3, factor: 1 / RSI_PER_R },
  },
  degF: {
    us: { suffix: '°F', maxDecimals: 1 },
    metric: { suffix: '°C', maxDecimals: 1, factor: 5 / 9, offset: -160 / 9 },
  },
  /** A temperature difference. */
  deltaF: defineUnit('°F', 1, '°C', 1, 5 / 9),
  degreeDays: defineUnit('°F·days', 0, '°C·days', 0, 5 / 9),
  btuPerHour: defineUnit('BTU/h', 0, 'W', 0, 0.29307107),
  btuPerHourF: defineUnit('BTU/h·°F', 2, 'W/°C', 2, 0.29307107 * 1.8),
  btu: defineUnit('BTU', 0, 'kWh', 2, 0.00029307107),
} satisfies Record<string, UnitDefinition>;

export type Unit = keyof typeof UNITS;
export type PackageUnit = keyof typeof PACKAGE_UNITS;

export function getUnitNotation(unit: Unit, unitSystem: UnitSystem): UnitNotation {
  const definition: UnitDefinition = UNITS[unit];
  return (unitSystem === 'metric' && definition.metric) || definition.us;
}

export function convertFromUs(usValue: number, unit: Unit, unitSystem: UnitSystem): number {
  const { metric }: UnitDefinition = UNITS[unit];
  return unitSystem === 'metric' && metric ? usValue * metric.factor + (metric.offset ?? 0) : usValue;
}

export function convertToUs(value: number, unit: Unit, unitSystem: UnitSystem): number {
  const { metric }: UnitDefinition = UNITS[unit];
  return unitSystem === 'metric' && metric ? (value - (metric.offset ?? 0)) / metric.factor : value;
}

export function isLengthUnit(unit: Unit): boolean {
  return unit === 'ft' || unit === 'in' || unit === 'depthIn' || unit === 'fractionIn';
}
