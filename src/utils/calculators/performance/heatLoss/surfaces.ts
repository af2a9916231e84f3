import { ASSEMBLIES, OPENINGS, type AssemblyType } from '../../../data/assemblies';
import type { HousePart } from '../../../diagrams/heatLossChart';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import type { Step } from '../../estimate';
import { createAreaStep } from '../../shared/packages';
import { readFramedR } from '../assemblyR';
import type { SurfaceRow, SurfaceType } from './inputs';

export interface Surface extends Omit<SurfaceRow, 'area'> {
  areaSqFt: number;
  /** Set for a surface derived from a house. */
  part?: HousePart;
  /** The field to mark when `outsideF` is impossible. */
  outsidePath?: string;
}

/** Surfaces, with the steps that measure them. */
export interface Envelope {
  surfaces: Surface[];
  steps: Step[];
}

export function isAssembly(surfaceType: SurfaceType): surfaceType is AssemblyType {
  return surfaceType in ASSEMBLIES;
}

export function getSurfaceKind(surfaceType: SurfaceType): { name: string; surfaceName: string } {
  return isAssembly(surfaceType) ? ASSEMBLIES[surfaceType] : OPENINGS[surfaceType];
}

export function getReferenceR(surfaceType: SurfaceType, insulationR: number): number {
  return isAssembly(surfaceType) ? readFramedR(surfaceType, insulationR).rValue : OPENINGS[surfaceType].rValue;
}

export function getSurfaceR({ rValue, surfaceType, insulationR }: Omit<SurfaceRow, 'area' | 'name'>): number {
  return rValue ?? getReferenceR(surfaceType, insulationR);
}

/** Returns "Walls: R-4.3 (wall, vinyl siding, no insulation)". */
export function describeSurfaceR(surface: Surface): RichText {
  const { name, rValue, surfaceType, insulationR } = surface;
  const construction = getSurfaceKind(surfaceType).name.toLowerCase();
  const insulation = insulationR > 0 ? richText`, ${toQuantity(insulationR, 'r')} insulation` : ', no insulation';
  const source =
    rValue === undefined ? richText`${construction}${isAssembly(surfaceType) ? insulation : ''}` : 'your figure';
  return richText`${name}: ${toQuantity(getSurfaceR(surface), 'r')} (${source})`;
}

/** Names each unnamed row after its kind, with its row number where two would share a name. */
export function measureRows(rows: SurfaceRow[]): Envelope {
  const names = rows.map(({ name, surfaceType }) => name || getSurfaceKind(surfaceType).surfaceName);
  const steps: Step[] = [];
  const surfaces = rows.map(({ area, ...row }, index): Surface => {
    const baseName = names[index] as string;
    const name = names.indexOf(baseName) === names.lastIndexOf(baseName) ? baseName : `${baseName} ${index + 1}`;
    steps.push(createAreaStep(`${name}, area`, area));
    return { ...row, name, areaSqFt: area.areaSqFt, outsidePath: `surfaces.${index}.outsideF` };
  });
  return { surfaces, steps };
}
