import { getZoneRowIndex, type ClimateZone } from './climateZones';

export const CODE_EDITIONS = [2009, 2012, 2015, 2018, 2021, 2024] as const;
export type CodeEdition = (typeof CODE_EDITIONS)[number];
export const DEFAULT_CODE_EDITION: CodeEdition = 2021;

export const CODE_ASSEMBLIES = ['attic', 'wall', 'floor', 'basement', 'crawl', 'slab'] as const;
export type CodeAssembly = (typeof CODE_ASSEMBLIES)[number];

export const ASSEMBLY_NAMES: Record<CodeAssembly, string> = {
  attic: 'Attic',
  wall: 'Wall',
  floor: 'Floor',
  basement: 'Basement wall',
  crawl: 'Crawl space wall',
  slab: 'Slab edge',
};

/** One way to comply. "13+5ci" is two requirements, not R-18. Both are 0 where nothing is required. */
export interface CodeAlternative {
  cavityR: number;
  continuousR: number;
  /** How far slab-edge insulation extends. */
  slabDepthFt?: number;
}

/** Cells in the order of CODE_ASSEMBLIES, in the code's notation; "@2" is a slab depth in feet. */
type CodeRow = [string, string, string, string, string, string];

/** Rows for zones 1, 2, 3, 4, 5 with marine 4, 6, and 7 with 8. */
type CodeTable = [CodeRow, CodeRow, CodeRow, CodeRow, CodeRow, CodeRow, CodeRow];

/** 2009 IECC Table 402.1.1. */
const TABLE_2009: CodeTable = [
  ['30', '13', '13', '0', '0', '0'],
  ['30', '13', '13', '0', '0', '0'],
  ['30', '13', '19', '5ci or 13', '5ci or 13', '0'],
  ['38', '13', '19', '10ci or 13', '10ci or 13', '10ci@2'],
  ['38', '20 or 13+5ci', '30', '10ci or 13', '10ci or 13', '10ci@2'],
  ['49', '20 or 13+5ci', '30', '15ci or 19', '10ci or 13', '10ci@4'],
  ['49', '21', '38', '15ci or 19', '10ci or 13', '10ci@4'],
];

/** 2012 IECC Table R402.1.1; 2015 and 2018 Table R402.1.2. */
const TABLE_2012: CodeTable = [
  ['30', '13', '13', '0', '0', '0'],
  ['38', '13', '13', '0', '0', '0'],
  ['38', '20 or 13+5ci', '19', '5ci or 13', '5ci or 13', '0'],
  ['49', '20 or 13+5ci', '19', '10ci or 13', '10ci or 13', '10ci@2'],
  ['49', '20 or 13+5ci', '30', '15ci or 19', '15ci or 19', '10ci@2'],
  ['49', '20+5ci or 13+10ci', '30', '15ci or 19', '15ci or 19', '10ci@4'],
  ['49', '20+5ci or 13+10ci', '38', '15ci or 19', '15ci or 19', '10ci@4'],
];

const COLD_WALL = '30 or 20+5ci or 13+10ci or 20ci';
const COLD_FOUNDATION = '15ci or 19 or 13+5ci';

/** 2021 IECC Table R402.1.3, with the erratum that adds the R-30 wall. */
const TABLE_2021: CodeTable = [
  ['30', '13 or 10ci', '13', '0', '0', '0'],
  ['49', '13 or 10ci', '13', '0', '0', '0'],
  ['49', '20 or 13+5ci or 15ci', '19', '5ci or 13', '5ci or 13', '10ci@2'],
  ['60', COLD_WALL, '19', '10ci or 13', '10ci or 13', '10ci@4'],
  ['60', COLD_WALL, '30', COLD_FOUNDATION, COLD_FOUNDATION, '10ci@4'],
  ['60', COLD_WALL, '30', COLD_FOUNDATION, COLD_FOUNDATION, '10ci@4'],
  ['60', COLD_WALL, '38', COLD_FOUNDATION, COLD_FOUNDATION, '10ci@4'],
];

/** 2024 IECC Table R402.1.3. */
const TABLE_2024: CodeTable = [
  ['30', '13 or 10ci', '13 or 7+5ci or 10ci', '0', '0', '0'],
  ['38', '13 or 10ci', '13 or 7+5ci or 10ci', '0', '0', '0'],
  ['38', '20 or 13+5ci or 15ci', '19 or 13+5ci or 15ci', '5ci or 13', '5ci or 13', '10ci@2'],
  ['49', COLD_WALL, '19 or 13+5ci or 15ci', '10ci or 13', '10ci or 13', '10ci@3'],
  ['49', COLD_WALL, '30 or 19+7.5ci or 20ci', COLD_FOUNDATION, COLD_FOUNDATION, '10ci@3'],
  ['49', COLD_WALL, '30 or 19+7.5ci or 20ci', COLD_FOUNDATION, COLD_FOUNDATION, '10ci@4'],
  ['49', COLD_WALL, '38 or 19+10ci or 25ci', COLD_FOUNDATION, COLD_FOUNDATION, '10ci@4'],
];

const TABLES: Record<CodeEdition, CodeTable> = {
  2009: TABLE_2009,
  2012: TABLE_2012,
  2015: TABLE_2012,
  2018: TABLE_2012,
  2021: TABLE_2021,
  2024: TABLE_2024,
};

/** Returns every prescriptive alternative, in the order the code prints them. Never empty. */
export function getCodeAlternatives(
  zone: ClimateZone,
  assembly: CodeAssembly,
  edition: CodeEdition,
): CodeAlternative[] {
  const cell = TABLES[edition][getZoneRowIndex(zone)]?.[CODE_ASSEMBLIES.indexOf(assembly)] as string;
  return cell.split(' or ').map(parseAlternative);
}

/** Returns the ceiling minimum, which has one alternative in every edition. */
export function getCeilingMinimumR(zone: ClimateZone, edition: CodeEdition): number {
  return Math.min(...getCodeAlternatives(zone, 'attic', edition).map(({ cavityR }) => cavityR));
}

/** ENERGY STAR's retrofit levels, by zone row. The attic figure is the amount to add to an uninsulated attic. */
const ENERGY_STAR_FOUNDATION = ['', '', '5ci or 13', '10ci or 13', '15ci or 19', '15ci or 19', '15ci or 19'];
const ENERGY_STAR_CELLS: Partial<Record<CodeAssembly, string[]>> = {
  attic: ['30', '49', '49', '60', '60', '60', '60'],
  floor: ['13', '13', '19', '19', '30', '30', '38'],
  basement: ENERGY_STAR_FOUNDATION,
  crawl: ENERGY_STAR_FOUNDATION,
};
const ENERGY_STAR_TOP_UP_R = [25, 38, 38, 49, 49, 49, 49];

/** Returns an empty list where ENERGY STAR lists no level. */
export function getEnergyStarAlternatives(zone: ClimateZone, assembly: CodeAssembly): CodeAlternative[] {
  const cell = ENERGY_STAR_CELLS[assembly]?.[getZoneRowIndex(zone)];
  return cell ? cell.split(' or ').map(parseAlternative) : [];
}

/** Returns the R that ENERGY STAR advises adding to an attic that already has 3 to 4 in. */
export function getEnergyStarTopUpR(zone: ClimateZone): number {
  return ENERGY_STAR_TOP_UP_R[getZoneRowIndex(zone)] as number;
}

export function hasRequirement({ cavityR, continuousR }: CodeAlternative): boolean {
  return cavityR > 0 || continuousR > 0;
}

function parseAlternative(notation: string): CodeAlternative {
  const [rValues = '', slabDepth] = notation.split('@');
  const alternative: CodeAlternative = { cavityR: 0, continuousR: 0 };
  for (const term of rValues.split('+')) {
    alternative[term.endsWith('ci') ? 'continuousR' : 'cavityR'] = parseFloat(term);
  }
  return slabDepth ? { ...alternative, slabDepthFt: Number(slabDepth) } : alternative;
}
