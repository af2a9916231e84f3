import type { AssemblyType, OPENINGS } from '../../../data/assemblies';
import type { FramingSize } from '../../../data/framing';
import type { Area } from '../../../forms/area';
import type { ExistingInsulationInputs } from '../../shared/commonFields';
import type { ZoneInputs } from '../../shared/zoneField';

export type OpeningType = keyof typeof OPENINGS;
export type SurfaceType = AssemblyType | OpeningType;

export interface SurfaceRow {
  surfaceType: SurfaceType;
  area: Area;
  /** Nominal. The assembly's R follows from it unless `rValue` is typed. */
  insulationR: number;
  rValue?: number;
  /** Set for a surface that faces the ground or a buffer space. */
  outsideF?: number;
  name: string;
}

/** An `existingType` other than "none" rates the attic by depth, in place of `atticR`. */
export interface HouseInputs extends ExistingInsulationInputs {
  /** Along the ridge. */
  lengthFt: number;
  widthFt: number;
  stories: '1' | '1.5' | '2' | '3';
  wallHeightFt: number;
  pitch: number;
  kneeWallHeightFt: number;
  upstairsHeightFt: number;
  rafterSize: FramingSize;
  studSize: '2x4' | '2x6';
  wallType: AssemblyType;
  windowType: OpeningType;
  windowAreaSqFt?: number;
  foundation: 'crawl' | 'basement' | 'slab';
  basementF: number;
  wallR: number;
  atticR: number;
  slopeR: number;
  kneeWallR: number;
  floorR: number;
}

export interface HeatLossInputs extends HouseInputs, ZoneInputs {
  mode: 'surfaces' | 'house';
  surfaces: SurfaceRow[];
  insideF: number;
  /** Overrides the zone's design temperature. */
  designF?: number;
}
