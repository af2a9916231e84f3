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

export const ZONE_CLIMATES: Record<ClimateZone, string> = {
  '1A': 'Very hot and humid, like Miami',
  '2A': 'Hot and humid, like Austin',
  '2B': 'Hot and dry, like Phoenix',
  '3A': 'Warm and humid, like Atlanta',
  '3B': 'Warm and dry, like Las Vegas',
  '3C': 'Warm marine, like Oakland',
  '4A': 'Mixed and humid, like New York',
  '4B': 'Mixed and dry, like Albuquerque',
  '4C': 'Mixed marine, like Seattle',
  '5A': 'Cool and humid, like Chicago',
  '5B': 'Cool and dry, like Denver',
  '5C': 'Cool marine, like Port Angeles',
  '6A': 'Cold and humid, like Minneapolis',
  '6B': 'Cold and dry, like Great Falls',
  '7': 'Very cold, like Duluth',
  '8': 'Subarctic, like Fairbanks',
};

/** The rows of the code's tables. `zone` is one member of the row. */
export const ZONE_ROWS: { label: string; zone: ClimateZone }[] = [
  { label: '1', zone: '1A' },
  { label: '2', zone: '2A' },
  { label: '3', zone: '3A' },
  { label: '4', zone: '4A' },
  { label: '5, 4C', zone: '5A' },
  { label: '6', zone: '6A' },
  { label: '7, 8', zone: '7' },
];

/** Returns the index in ZONE_ROWS: marine 4 shares the row of zone 5, and zone 8 that of zone 7. */
export function getZoneRowIndex(zone: ClimateZone): number {
  return (zone === '4C' ? 5 : Math.min(getZoneNumber(zone), 7)) - 1;
}
