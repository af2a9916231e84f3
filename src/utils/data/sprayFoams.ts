export type FoamType = 'open-cell' | 'closed-cell';

export interface SprayFoam {
  name: string;
  rPerInch: number;
  /** Label yields. The open-cell kit sizes are not verified. */
  smallKitBoardFt: number;
  largeKitBoardFt: number;
  drumSetBoardFt: number;
}

export const SPRAY_FOAMS: Record<FoamType, SprayFoam> = {
  'open-cell': {
    name: 'Open-cell foam',
    rPerInch: 3.7,
    smallKitBoardFt: 450,
    largeKitBoardFt: 1350,
    drumSetBoardFt: 16_000,
  },
  'closed-cell': {
    name: 'Closed-cell foam',
    rPerInch: 6.5,
    smallKitBoardFt: 200,
    largeKitBoardFt: 600,
    drumSetBoardFt: 4_000,
  },
};

export type FoamSupply = 'kits' | 'drums';

/** Share of the label yield lost on site. Not verified. */
export const DEFAULT_YIELD_LOSS_PCT: Record<FoamSupply, number> = { kits: 20, drums: 10 };
