import type { SoundWallConstruction } from '../../../diagrams/soundWall';
import type { Spacing } from '../../shared/commonFields';
import type { DrywallSheetInputs } from '../../shared/drywall';
import type { WallFramingInputs } from '../../shared/wallFraming';
import type { WallRunInputs } from '../../shared/wallRuns';

export interface SoundAssembly extends SoundWallConstruction {
  name: string;
  /** STC belongs to the whole wall; components are never summed. */
  stcRange: [min: number, max: number];
  /** False for a range from general trade knowledge. */
  isVerified: boolean;
}

const PLAIN_WALL = { framing: 'single', drywallLayerCount: 1, isDamped: false, isVerified: false } as const;

/** Wood studs with batts, ordered by STC. */
export const SOUND_ASSEMBLIES = {
  batts: { ...PLAIN_WALL, name: 'Batts only', stcRange: [36, 39], isVerified: true },
  'double-drywall': {
    ...PLAIN_WALL,
    name: 'Double drywall',
    stcRange: [41, 45],
    drywallLayerCount: 2,
    isVerified: true,
  },
  channel: { ...PLAIN_WALL, name: 'Resilient channel', stcRange: [45, 50], decoupling: 'channel' },
  staggered: { ...PLAIN_WALL, name: 'Staggered studs', stcRange: [46, 50], framing: 'staggered' },
  damped: { ...PLAIN_WALL, name: 'Damped double drywall', stcRange: [50, 55], drywallLayerCount: 2, isDamped: true },
  clips: { ...PLAIN_WALL, name: 'Clips and hat channel', stcRange: [53, 60], decoupling: 'clips' },
  'double-stud': { ...PLAIN_WALL, name: 'Double studs', stcRange: [55, 63], framing: 'double' },
} satisfies Record<string, SoundAssembly>;

export const STOCK_CHANNEL_LENGTH_FT = 12;

export type SoundAssemblyKey = keyof typeof SOUND_ASSEMBLIES;

export interface SoundproofingInputs extends WallFramingInputs, WallRunInputs, DrywallSheetInputs {
  assembly: SoundAssemblyKey;
  isBetweenDwellings: boolean;
  /** The far side keeps its drywall. Ignored when the assembly needs new framing. */
  hasFarDrywall: boolean;
  /** One of the two rows of a double-stud wall is already built. */
  hasFirstStudRow: boolean;
  /** Applies to new framing. */
  isOnConcrete: boolean;
  boxCount: number;
  spacing: Spacing;
  /** In inches, as a choice value. */
  drywallThickness: '0.5' | '0.625';
  wastePct: number;
  channelSpacingIn: number;
  channelLengthFt: number;
  channelLapIn: number;
  clipSpacingIn: number;
  compoundTubesPerSheet: number;
  sealantYieldFt: number;
  /** From the bag of batts in hand. */
  packageAreaSqFt?: number;
}

export function formatStcRange({ stcRange: [min, max] }: SoundAssembly): string {
  return `${min}–${max}`;
}
