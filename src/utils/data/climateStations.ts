import type { ClimateZone } from './climateZones';

export interface ClimateStation {
  name: string;
  /** Both to a base of 65°F. */
  heatingDegreeDays: number;
  coolingDegreeDays: number;
  /** The 99% heating design temperature. */
  designTemperatureF: number;
}

function createStation(
  name: string,
  heatingDegreeDays: number,
  coolingDegreeDays: number,
  designTemperatureF: number,
): ClimateStation {
  return { name, heatingDegreeDays, coolingDegreeDays, designTemperatureF };
}

/** One weather station per zone: TMY3 summaries, and the ASHRAE Handbook for 4B, 6A and 6B. 5C is not verified. */
export const CLIMATE_STATIONS: Record<ClimateZone, ClimateStation> = {
  '1A': createStation('Miami, FL', 140, 4196, 52),
  '2A': createStation('Austin, TX', 1749, 2778, 31),
  '2B': createStation('Phoenix, AZ', 1287, 4190, 41),
  '3A': createStation('Atlanta, GA', 2947, 1514, 25),
  '3B': createStation('Las Vegas, NV', 2329, 3316, 33),
  '3C': createStation('Oakland, CA', 2969, 82, 40),
  '4A': createStation('New York, NY', 4957, 1112, 16),
  '4B': createStation('Albuquerque, NM', 4070, 1348, 21),
  '4C': createStation('Seattle, WA', 4414, 153, 28),
  '5A': createStation('Chicago, IL', 5739, 1174, 4),
  '5B': createStation('Denver, CO', 6220, 756, 7),
  '5C': createStation('Port Angeles, WA', 5900, 30, 29),
  '6A': createStation('Rochester, MN', 7868, 515, -8),
  '6B': createStation('Great Falls, MT', 7470, 326, -9),
  '7': createStation('Duluth, MN', 9177, 198, -11),
  '8': createStation('Fairbanks, AK', 13_026, 38, -38),
};
