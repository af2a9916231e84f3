export const CLIMATE_ZONES = [
  '1A',
  '2A',
  '2B',
  '3A',
  '3B',
  '3C',
  '4A',
  '4B',
  '4C',
  '5A',
  '5B',
  '5C',
  '6A',
  '6B',
  '7',
  '8',
] as const;
export type ClimateZone = (typeof CLIMATE_ZONES)[number];

export function getZoneNumber(zone: ClimateZone): number {
  return Number(zone[0]);
}

/** Returns "zone 5" or "marine zone 4": the moisture letter matters to minimums only in 4C. */
export function getZoneName(zone: ClimateZone): string {
  return zone === '4C' ? 'marine zone 4' : `zone ${getZoneNumber(zone)}`;
}

/** IRC Table R806.5, 2018 to 2024, for zones 1 to 8. The exemption for tile roofs in 2B and 3B is not applied. */
const AIR_IMPERMEABLE_R_BY_ZONE_NUMBER = [5, 5, 5, 15, 20, 25, 30, 35];
const MARINE_4_AIR_IMPERMEABLE_R = 10;

/** Returns the minimum air-impermeable R against the deck of an unvented roof. */
export function getAirImpermeableMinimumR(zone: ClimateZone): number {
  return zone === '4C'
    ? MARINE_4_AIR_IMPERMEABLE_R
    : (AIR_IMPERMEABLE_R_BY_ZONE_NUMBER[getZoneNumber(zone) - 1] as number);
}
