export const FUEL_TYPES = ['gas', 'heat-pump', 'electric', 'oil', 'propane'] as const;
export type FuelType = (typeof FUEL_TYPES)[number];

export interface Fuel {
  name: string;
  /** The unit on the bill, singular and plural. */
  unitName: string;
  pluralUnitName: string;
  btuPerUnit: number;
  /** The US residential average of `priceYear`. */
  priceDollars: number;
  priceYear: number;
  /** Absent for a heat pump, which is rated by HSPF. */
  efficiencyPct?: number;
}

export const ELECTRICITY = {
  unitName: 'kWh',
  pluralUnitName: 'kWh',
  btuPerUnit: 3412,
  priceDollars: 0.18,
  priceYear: 2025,
};

/** The Home Energy Score ratings of equipment shipped in 2010. */
export const DEFAULT_HSPF = 7.9;
export const DEFAULT_SEER = 13.8;

/** Heat content from EIA, prices from DOE and EIA, and 2010 equipment. The oil efficiency is not verified. */
export const FUELS: Record<FuelType, Fuel> = {
  gas: {
    name: 'Natural gas',
    unitName: 'therm',
    pluralUnitName: 'therms',
    btuPerUnit: 100_000,
    priceDollars: 1.34,
    priceYear: 2024,
    efficiencyPct: 85,
  },
  'heat-pump': { name: 'Heat pump', ...ELECTRICITY },
  electric: { name: 'Electric furnace or baseboard', ...ELECTRICITY, efficiencyPct: 98 },
  oil: {
    name: 'Heating oil',
    unitName: 'gallon',
    pluralUnitName: 'gallons',
    btuPerUnit: 138_690,
    priceDollars: 3.48,
    priceYear: 2022,
    efficiencyPct: 81,
  },
  propane: {
    name: 'Propane',
    unitName: 'gallon',
    pluralUnitName: 'gallons',
    btuPerUnit: 91_333,
    priceDollars: 2.23,
    priceYear: 2022,
    efficiencyPct: 83,
  },
};
